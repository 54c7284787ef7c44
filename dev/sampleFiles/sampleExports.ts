import { gzipSync, strToU8 } from "fflate";
import {
  type SampleBattle,
  createSplatNet2Result,
  createSplatNet3Detail,
  createStatInkBattle,
} from "./sampleBattles";
import { createWorkbook, createZip } from "./sampleWorkbook";

/** `padding` is added to each battle, to give the file a realistic size. */
type ExportWriter = (battles: SampleBattle[], padding?: unknown) => Uint8Array;

const BATTLES_PER_GZIP_MEMBER = 200;

const encodeJson = (value: unknown) => strToU8(JSON.stringify(value));

const createFolderWriter =
  (folder: string, wrapDetail: (detail: object) => object): ExportWriter =>
  (battles, padding) =>
    createZip(
      Object.fromEntries(
        battles.map((battle, index) => [
          `${folder}/${index}.json`,
          JSON.stringify(wrapDetail({ ...createSplatNet3Detail(battle), padding })),
        ]),
      ),
    );

const writeStatInkExport: ExportWriter = (battles, padding) => {
  const lines = battles.map(
    (battle) => `${JSON.stringify({ ...createStatInkBattle(battle), padding })}\n`,
  );
  const members = Array.from({ length: Math.ceil(lines.length / BATTLES_PER_GZIP_MEMBER) }, () =>
    gzipSync(strToU8(lines.splice(0, BATTLES_PER_GZIP_MEMBER).join(""))),
  );
  return Uint8Array.from(members.flatMap((member) => Array.from(member)));
};

const listTableRows = (battles: SampleBattle[]) => [
  [
    "Timestamp",
    "Result",
    "Stage",
    "Rule",
    "Lobby",
    "Weapon",
    "Splats",
    "Assists",
    "Deaths",
    "Specials",
    "Points",
    "Power",
    "Opponents",
  ],
  ...battles.map(({ startedAt, isWin, stage, splats }) => [
    ...[startedAt / 1000, isWin ? "Win" : "Loss", stage, "Zone Control", "X Battle", "Roller X"],
    ...[splats, 2, 4, 1, 900, 2143.5, "Brush; Longshot"],
  ]),
];

export const EXPORT_WRITERS = {
  "Conch Bay zip": createFolderWriter("battles", (vsHistoryDetail) => ({ vsHistoryDetail })),
  "Conch Bay JSON": (battles, padding) =>
    encodeJson({
      battles: battles.map((battle) => ({
        vsHistoryDetail: createSplatNet3Detail(battle),
        padding,
      })),
      coops: [],
    }),
  "s3s zip": createFolderWriter("exports/results", (vsHistoryDetail) => ({
    data: { vsHistoryDetail },
  })),
  "s3s results.json": (battles, padding) =>
    encodeJson(
      battles.map((battle) => ({
        data: { vsHistoryDetail: createSplatNet3Detail(battle), padding },
      })),
    ),
  "s3si.ts zip": createFolderWriter("export", (detail) => ({ type: "VS", data: { detail } })),
  "stat.ink": writeStatInkExport,
  "SplatNet 2": (battles, padding) =>
    encodeJson({
      summary: {},
      results: battles.map((battle) => ({ ...createSplatNet2Result(battle), padding })),
    }),
  CSV: (battles) => strToU8(listTableRows(battles).join("\r\n")),
  XLSX: (battles) => createWorkbook({ Log: listTableRows(battles) }),
  IkaLog: (battles) =>
    strToU8(
      battles
        .map(
          ({ startedAt, stage, isWin }) =>
            `${startedAt / 1000},2026,03,14,21,05,${stage},Zone Control,${isWin ? "勝ち" : "負け"}\n`,
        )
        .join(""),
    ),
} satisfies Record<string, ExportWriter>;
