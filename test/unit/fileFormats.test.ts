import * as fc from "fast-check";
import { gzipSync, strToU8, zipSync } from "fflate";
import { createSplatNet3Detail, generateBattles } from "../../dev/sampleFiles/sampleBattles";
import { EXPORT_WRITERS } from "../../dev/sampleFiles/sampleExports";
import { createWorkbook, createZip } from "../../dev/sampleFiles/sampleWorkbook";
import { MAX_UNPACKED_BYTES } from "../../models/rules/limits";
import { readBackupFile } from "../../transfer/backup/readBackupFile";
import { openFiles } from "../../transfer/import/openFiles";
import { getSheetTitle } from "../../transfer/tables/table";
import { TASK_CANCELLED } from "../../utils/progress";
import { createTestFile } from "../support/TestFiles";
import { buildBackup } from "../support/backupBuilder";
import { buildDatabase } from "../support/databases";
import { importFile, listStatuses, openContent, readContent } from "../support/importHarness";

const [BATTLE] = generateBattles(1);
const DETAIL = createSplatNet3Detail(BATTLE);

const wrapDetail = (update = {}) =>
  JSON.stringify({ data: { vsHistoryDetail: { ...DETAIL, ...update } } });
const getRefusalCode = async (content) => (await openContent(content)).error?.code;

describe.each(Object.keys(EXPORT_WRITERS))("%s", (format) => {
  const battles = generateBattles(205);

  test("gives every battle", async () => {
    const listDetails = ({ splats }) =>
      format === "IkaLog"
        ? {}
        : {
            splats,
            assists: 2,
            deaths: 4,
            points: 900,
            weaponId: "Roller X",
            lobbyId: "X Battle",
            power: 2143.5,
            opponentWeaponIds: ["Brush", "Longshot"],
          };
    expect((await readContent(EXPORT_WRITERS[format](battles))).matches).toMatchObject(
      battles.map((battle) => ({
        playedAt: battle.startedAt,
        outcome: battle.isWin ? "win" : "lose",
        fields: { stageId: battle.stage, ruleId: "Zone Control", ...listDetails(battle) },
      })),
    );
  });

  test("adds nothing to the same battles from another tool", async () => {
    const database = await importFile(await buildDatabase(), EXPORT_WRITERS["s3s zip"](battles));
    expect(new Set(await listStatuses(database, EXPORT_WRITERS[format](battles)))).toEqual(
      new Set(["known"]),
    );
  });
});

describe("SplatNet 3", () => {
  test("one battle under the ids of two listings is a duplicate", async () => {
    const files = { a: wrapDetail(), b: wrapDetail(createSplatNet3Detail(BATTLE, "XMATCH")) };
    expect(await listStatuses(await buildDatabase(), files)).toEqual(["new", "duplicate"]);
  });

  test.each([
    ["DRAW", "draw"],
    ["EXEMPTED_LOSE", "exemptedLoss"],
  ])("%s is left out", async (judgement, reason) => {
    expect((await readContent(wrapDetail({ judgement }))).rejectedRows).toMatchObject([{ reason }]);
  });

  test("a disconnection is a loss without numbers", async () => {
    const text = wrapDetail({
      judgement: "DEEMED_LOSE",
      myTeam: { players: [{ isMyself: true, result: null }] },
    });
    expect((await readContent(text)).matches).toMatchObject([
      { outcome: "lose", fields: { splats: null } },
    ]);
  });

  test("six opponents are left blank", async () => {
    const text = wrapDetail({ otherTeams: Array(3).fill(DETAIL.otherTeams[0]) });
    expect((await readContent(text)).matches).toMatchObject([
      { fields: { opponentWeaponIds: [] }, warnings: [] },
    ]);
  });
});

describe("archives", () => {
  test("entries that are not battles are ignored", async () => {
    const zip = createZip({
      "battles/1.json.json": wrapDetail(),
      "coops/1.json": "{",
      "__MACOSX/._1.json": "\0",
      "overview.json": "[",
      "a.json": '{"type":"SUMMARY"}',
    });
    expect(await readContent(zip)).toMatchObject({ matches: [{}], rejectedRows: [] });
  });

  test("an entry that is not JSON costs one row", async () => {
    expect(await readContent(createZip({ "1.json": "{", "2.json": wrapDetail() }))).toMatchObject({
      matches: [{}],
      rejectedRows: [{ reason: "invalidBattle" }],
    });
  });

  describe.each(["Conch Bay zip", "stat.ink", "XLSX"])("%s", (format) => {
    const bytes = EXPORT_WRITERS[format](generateBattles(2));

    test("is refused wherever it is truncated", async () => {
      for (let length = 4; length < bytes.length; length++) {
        expect(await getRefusalCode(bytes.subarray(0, length))).toMatch(
          /corruptArchive|invalidGzipSize/,
        );
      }
    });

    test("gives no wrong value for any flipped bit", async () => {
      const expected = (await readContent(bytes)).matches;
      await fc.assert(
        fc.asyncProperty(
          fc.integer({ min: 4, max: bytes.length - 1 }),
          fc.nat(7),
          async (offset, bit) => {
            const corruptBytes = bytes.map((byte, index) =>
              index === offset ? byte ^ (1 << bit) : byte,
            );
            const matches = (await getRefusalCode(corruptBytes))
              ? []
              : (await readContent(corruptBytes)).matches;
            expect(expected).toEqual(expect.arrayContaining(matches));
          },
        ),
      );
    });
  });

  test("a gzip file that is truncated within a later member is refused", async () => {
    const member = EXPORT_WRITERS["stat.ink"]([BATTLE]).fill(0, 4, 8);
    for (let length = 1; length < member.length; length++) {
      expect(
        await getRefusalCode(Buffer.concat([member, member.subarray(0, length)])),
      ).toBeDefined();
    }
  });

  test("an entry past the limit is refused by its declared size", async () => {
    const zip = Buffer.from(createZip({ "1.json": wrapDetail() }));
    zip.writeUInt32LE(MAX_UNPACKED_BYTES + 1, zip.lastIndexOf("PK\x01\x02") + 24);
    expect(await getRefusalCode(zip)).toBe("entryTooLarge");
  });

  test("an entry that outgrows its declared size is refused", async () => {
    const zip = Buffer.from(zipSync({ "1.json": new Uint8Array(1e6) }));
    zip.writeUInt32LE(10, zip.lastIndexOf("PK\x01\x02") + 24);
    expect(await getRefusalCode(zip)).toBe("corruptArchive");
  });

  test("cancelling disposes of every file", async () => {
    const createSlowFile = () => {
      const file = createTestFile(wrapDetail());
      return {
        ...file,
        open: () => new Promise((resolve) => setTimeout(resolve, 50)).then(file.open),
        dispose: jest.fn(),
      };
    };
    const files = [createSlowFile(), createSlowFile()];
    const cancelTask = () => {
      throw TASK_CANCELLED;
    };
    await expect(openFiles(files, cancelTask)).rejects.toBe(TASK_CANCELLED);
    expect(files[1].dispose).toHaveBeenCalled();
  });
});

describe("workbooks", () => {
  const HEADINGS = ["Date", "Time", "Stage", "Result", "Splats"];

  test("the default sheet is the first that holds matches", async () => {
    const log = [HEADINGS, ["2026-03-14", "", "Pier", "Win"]];
    const { value } = await openContent(
      createWorkbook({ Cover: [["My log"]], Template: [HEADINGS], March: log, April: log }),
    );
    expect(value.defaultSheets.map(getSheetTitle)).toEqual(["March"]);
  });

  test("dates and times are the local wall clock", async () => {
    const row = [
      new Date("2026-03-14Z"),
      new Date("1899-12-30T21:05Z"),
      "さんばし",
      "Win",
      { error: "#REF!" },
    ];
    expect((await readContent(createWorkbook({ Log: [HEADINGS, row] }))).matches).toMatchObject([
      {
        playedAt: new Date(2026, 2, 14, 21, 5).getTime(),
        fields: { stageId: "さんばし", splats: null },
      },
    ]);
  });
});

describe("refusals", () => {
  test.each([
    ["isBackup", JSON.stringify(buildBackup(), null, 2)],
    ["isSalmonRun", '{"data":{"coopHistoryDetail":{}}}'],
    ["isSalmonRun", createZip({ "coops/1.json": "{}" })],
    ["isSalmonRun", gzipSync(strToU8('{"uuid":"a","golden_eggs":3}\n'))],
    ["isPhoto", Buffer.from("\xff\xd8\xff\xe0", "latin1")],
    ["isOtherSpreadsheet", createZip({ "content.xml": "" })],
    ["noBattlesInArchive", createZip({ "log.csv": "result,stage" })],
    ["noBattles", "[]"],
    ["truncatedJson", wrapDetail().slice(0, -9)],
    ["notSpreadsheet", "Only prose\non two lines"],
    ["notUtf8", Buffer.from("result,stage\n", "utf16le")],
  ])("adding matches refuses with %s", async (code, content) => {
    expect(await getRefusalCode(content)).toBe(code);
  });

  test.each([
    ["isWorkbook", "XLSX"],
    ["isArchive", "stat.ink"],
    ["isBattles", "s3s results.json"],
  ])("importing a backup refuses with %s for %s", async (code, format) => {
    expect((await readBackupFile(createTestFile(EXPORT_WRITERS[format]([BATTLE])))).error).toEqual({
      code,
    });
  });

  test("one refused file among several is only left out", async () => {
    expect((await openContent({ battle: wrapDetail(), empty: "" })).value).toMatchObject({
      battleSources: [[{}]],
      refusedFiles: [{ name: "empty" }],
    });
  });
});
