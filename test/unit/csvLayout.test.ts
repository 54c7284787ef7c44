import * as fc from "fast-check";
import { TRANSLATIONS } from "../../i18n";
import { forEachLine } from "../../transfer/bytes/textStream";
import { detectLayout } from "../../transfer/tables/detectLayout";
import { HEADING_KEYS, TABLE_FIELDS, normalizeHeading } from "../../transfer/tables/headings";
import { readTable } from "../support/importHarness";

const ROWS = [
  ["result", "stage", "kills", "date", "note"],
  ["win", "Pier 9", "12", "2026-03-14 20:00", 'a, "b"; c'],
  ["lose", "うみねこ港", "", "2026-03-14 20:06", "two\nlines"],
];

const quoteCell = (cell) => `"${cell.replaceAll('"', '""')}"`;

const formatRows = ({
  delimiter = ",",
  space = "",
  lineEnd = "\n",
  prefix = "",
  suffix = "",
  quotesAll = false,
  rowGap = "",
  reversesColumns = false,
}) => {
  const formatCell = (cell) => (quotesAll || /[",;\n]/.test(cell) ? quoteCell(cell) : cell);
  const lines = ROWS.map((row) =>
    (reversesColumns ? row.toReversed() : row).map(formatCell).join(delimiter + space),
  );
  return (prefix + lines.join(`\n${rowGap}`) + suffix).replaceAll("\n", lineEnd);
};

const mapHeadings = (...lines) => {
  const source = detectLayout(
    lines.map((text, index) => ({
      cells: text.split(",").map((cell) => cell.trim()),
      line: index + 1,
    })),
  );
  return Object.fromEntries(
    Object.entries(source.detectedColumns).map(([field, column]) => [
      field,
      source.headings[column],
    ]),
  );
};

test("any ordinary way of saving gives the same matches as the clean file", async () => {
  const expected = await readTable(formatRows({}));
  expect(expected.matches.map((match) => match.fields.note)).toEqual(['a, "b"; c', "two\nlines"]);
  const layoutArbitrary = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t"),
    space: fc.constantFrom("", " "),
    lineEnd: fc.constantFrom("\n", "\r\n", "\r"),
    prefix: fc.constantFrom("", "\uFEFF", "My matches, 2026\n\n", "Result, stage\n"),
    suffix: fc.constantFrom("", "\n", " ", "\n\n \n"),
    rowGap: fc.constantFrom("", "\n"),
    quotesAll: fc.boolean(),
    reversesColumns: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(layoutArbitrary, async (layout) => {
      expect(await readTable(formatRows(layout))).toEqual(expected);
    }),
    { numRuns: 200 },
  );
});

describe("headings", () => {
  test.each([
    [
      "everyday",
      " RESULT ,Map,Mode,Kills",
      { outcome: "RESULT", stageId: "Map", ruleId: "Mode", splats: "Kills" },
    ],
    [
      "Japanese",
      "勝敗,ｽﾃｰｼﾞ,ブキ,日時",
      { outcome: "勝敗", stageId: "ｽﾃｰｼﾞ", weaponId: "ブキ", playedAt: "日時" },
    ],
    [
      "stat.ink",
      "special_weapon,main_weapon,kill_or_assist,kill,death,special,inked,end_at,start_at",
      {
        weaponId: "main_weapon",
        splats: "kill",
        deaths: "death",
        specials: "special",
        points: "inked",
        splatsWithAssists: "kill_or_assist",
        playedAt: "start_at",
      },
    ],
    [
      "SplatNet 2",
      "other_team_result,my_team_result,kill_count,special,special_count,start_time",
      {
        outcome: "my_team_result",
        splats: "kill_count",
        specials: "special_count",
        playedAt: "start_time",
      },
    ],
    [
      "ikaWidget 2",
      "win,stage,stageName,gameMode,gameRule,playerWeaponName,playerClothesName,alpha1Kill,playerKill,playerPaintPoint",
      {
        outcome: "win",
        stageId: "stageName",
        ruleId: "gameRule",
        weaponId: "playerWeaponName",
        clothingId: "playerClothesName",
        splats: "playerKill",
        points: "playerPaintPoint",
      },
    ],
  ])("%s headings are recognised, and the more exact one wins", (_name, headings, expected) => {
    expect(mapHeadings(headings)).toEqual(expected);
  });

  test("separate Win and Loss columns are not taken as the outcome", () => {
    expect(mapHeadings("Date,Stage,Win,Loss")).not.toHaveProperty("outcome");
  });

  test("dates and results are found by their values", () => {
    expect(mapHeadings("Ergebnis,Map,Datum,KO", "Win,Pier,2026-03-14,yes")).toEqual({
      outcome: "Ergebnis",
      stageId: "Map",
      playedAt: "Datum",
    });
  });

  test("a file without headings loses no row", async () => {
    const options = { columns: { outcome: 0, stageId: 1, playedAt: 2 } };
    expect(
      (await readTable("win,Pier 9,2026-03-14\nlose,Pier 9,2026-03-14", options)).matches,
    ).toHaveLength(2);
  });
});

test("a file of 650 columns keeps its rows and line numbers across chunks", async () => {
  const filler = ',"x, y"'.repeat(646);
  const createRow = (index) =>
    `${index === 59 ? "draw" : "win"},Pier 9,${1.7e9 + index},"a\nb"${filler}`;
  const { matches, rejectedRows } = await readTable(
    [
      `result,stage,date,note${filler}`,
      ...Array.from({ length: 60 }, (_, index) => createRow(index)),
    ].join("\n"),
  );
  expect(matches).toHaveLength(59);
  expect(rejectedRows).toMatchObject([{ line: 120 }]);
});

test.each(['"Bb ""', '"B,"b"', '"gg" they said', '"unclosed', '5" ruler'])(
  "the stray quote in %s costs no row",
  async (cell) => {
    const rows = ['"Aa"', cell, '"Cc"'].map(
      (name, index) => `win, Pier, 2026-03-14, ${name}, ${index}`,
    );
    const { matches } = await readTable(["result,stage,date,other,kills", ...rows].join("\n"));
    expect(matches.map((match) => match.fields.splats)).toEqual([0, 1, 2]);
  },
);

test("formulas beside the data are not reported", async () => {
  expect(
    (await readTable("Date,Stage,Result,Month\n2026-03-14,Pier,Win,3\n,,,12")).rejectedRows,
  ).toEqual([]);
});

test("lines are the same however the bytes are split into chunks", () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: fc.constantFrom("a", "あ", "🦑", "\r", "\n") }),
      fc.integer({ min: 1, max: 5 }),
      async (text, size) => {
        const bytes = Buffer.from(text);
        const stream = async (onChunk) => {
          for (let offset = 0; offset < bytes.length; offset += size)
            onChunk(bytes.subarray(offset, offset + size));
        };
        const lines = [];
        await forEachLine(stream, (line) => lines.push(line));
        expect(lines).toEqual(text.split(/\r\n|\r|\n/));
      },
    ),
  ));

test.each(Object.keys(TRANSLATIONS))("each field's label in %s is a known heading", (language) => {
  const labels = TRANSLATIONS[language].field;
  const unknownFields = TABLE_FIELDS.filter(
    (field) => !HEADING_KEYS[field].includes(normalizeHeading(labels[field])),
  );
  expect(unknownFields).toEqual([]);
});
