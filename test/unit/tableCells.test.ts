import { DAY_MS, formatDayNumber } from "../../utils/calendar";
import { readTable } from "../support/importHarness";

const readRow = ({ result = "win", stage = "Pier 9", date = "2026-03-14", points = "" }) =>
  readTable(`result\tstage\tdate\tpoints\n${result}\t${stage}\t${date}\t${points}`);

const readDates = (dates, options = {}) =>
  readTable(["result,stage,date", ...dates.map((date) => `win,A,${date}`)].join("\n"), options);

const listDays = ({ matches }) => matches.map((match) => formatDayNumber(match.playedOn));

describe("outcomes", () => {
  test.each([
    "win",
    "W",
    "Victory",
    "1",
    "１",
    "勝ち",
    "勝利",
    "○",
    "Win-OT",
    "KO勝ち",
    "W 100-45",
  ])("%s is a win", async (result) => {
    expect((await readRow({ result })).matches).toMatchObject([{ outcome: "win" }]);
  });

  test.each(["lose", "LOSS", "l", "defeat", "0", "負け", "敗北", "×", "x", "Loss (KO)"])(
    "%s is a loss",
    async (result) => {
      expect((await readRow({ result })).matches).toMatchObject([{ outcome: "lose" }]);
    },
  );
});

test.each([
  ["draw", { result: "draw" }],
  ["exemptedLoss", { result: "exempted_lose" }],
  ["disconnection", { result: "回線落ち" }],
  ["unknownOutcome", { result: "-1" }],
  ["missingStage", { stage: "?" }],
  ["unknownOutcome", { result: "" }],
  ["missingStage", { stage: "" }],
  ["textTooLong", { stage: "x".repeat(41) }],
  ["invalidDate", { date: "2026-02-30" }],

  ["serialDate", { date: "46095" }],

  ["extraCells", { points: "1\t2" }],
])("a row is left out as %s for %j", async (reason, cells) => {
  expect(await readRow(cells)).toMatchObject({ matches: [], rejectedRows: [{ line: 2, reason }] });
});

test.each([
  ["invalidNumber", { points: "1.5" }],
  ["invalidNumber", { points: "10000" }],
  ["invalidTime", { date: "2026-03-14 31:00" }],
])("an optional cell is blank, with the warning %s, for %j", async (reason, cells) => {
  expect((await readRow(cells)).matches).toMatchObject([
    { playedOn: expect.any(Number), fields: { points: null }, warnings: [{ reason }] },
  ]);
});

test("an unknown result word is asked about, and read as answered", async () => {
  const text = "result,stage,date\nWni,A,2026-03-14\nWNI,A,2026-03-14";
  expect(await readTable(text)).toMatchObject({ unknownWords: ["Wni"], matches: [] });
  expect((await readTable(text, { outcomeWords: new Map([["wni", "win"]]) })).matches).toHaveLength(
    2,
  );
});

test.each([
  ["Splats", "9<3>", { splats: 6, assists: 3 }],
  ["Splats", "6(2)", { splats: 4, assists: 2 }],
  ["K,D,A", "9,4,3", { splats: 9, deaths: 4, assists: 3 }],
  ["Kills,k+a", "5,7", { splats: 5, assists: 2 }],
  ["Special", "Big Wave", { specials: null }],
  ["X Power (after),X Power", ",2100.5", { power: 2100.5 }],
  ["Enemy weapon 1,Enemy weapon 2", "Brush,Brush", { opponentWeaponIds: ["Brush", "Brush"] }],
  ["Note", "close, then lag", { note: "close, then lag" }],
])("the columns %s with %s give %j", async (headings, cells, fields) => {
  const { matches } = await readTable(
    `result,stage,date,${headings}\nwin,Pier,2026-03-14,${cells}`,
  );
  expect(matches).toMatchObject([{ fields, warnings: [] }]);
});

test.each([
  ["12.0", 12],
  ["12,0", 12],
  ["１２", 12],
  ["1,234", 1234],
  ["1234p", 1234],
  ["1.234E+03", 1234],
  ["0", 0],
  ["N/A", null],
])("the number %s is %s", async (points, expected) => {
  expect((await readRow({ points })).matches[0].fields.points).toBe(expected);
});

describe("times", () => {
  test.each([
    "2026-03-15T01:05:00Z",
    "2026-03-15T10:05:00.000+09:00",
    "2026-03-15 10:05 JST",
    "20260315T010500Z",
    "1773536700",
    "1773536700000",
    "2026-03-14 21:05",
    "2026/3/14 21:05:00",
    "２０２６年３月１４日(土) 21時5分",
    "2026/03/14 午後9:05",
    "14/03/2026 21:05",
    "14.03.2026 21:05",
    "3/14/26 9:05 PM",
    "14-Mar-26 21:05",
    "03_14_2026 21.05",
    "Saturday, March 14th, 2026 at 9:05 pm",
  ])("%s is 21:05 on 14 March in New York", async (date) => {
    expect((await readRow({ date })).matches).toMatchObject([
      { playedAt: Date.UTC(2026, 2, 15, 1, 5), playedOn: null },
    ]);
  });

  test("a separate time column completes the date", async () => {
    const { matches } = await readTable("date,time,result,stage\n2026-03-14,21:05,win,A");
    expect(matches[0].playedAt).toBe(Date.UTC(2026, 2, 15, 1, 5));
  });

  test("a column that is all midnight holds plain dates, whose identical rows are not duplicates", async () => {
    const { matches } = await readDates(["2026-03-14 00:00:00", "2026-03-14 00:00:00"]);
    expect(matches[1]).toMatchObject({
      playedOn: Date.UTC(2026, 2, 14) / DAY_MS,
      isDuplicate: false,
    });
  });

  test("one midnight among other times is a time", async () => {
    expect(
      (await readDates(["2026-03-14 00:00", "2026-03-14 00:05"])).matches[0].playedOn,
    ).toBeNull();
  });

  test("times that may be lengths of matches are asked about", async () => {
    const text = "日付,時間,勝敗,ステージ\n2026-03-14,03:00,勝ち,A";
    expect((await readTable(text)).questions).toMatchObject([{ code: "timeMeaning" }]);
    expect(listDays(await readTable(text, { timeMeaning: "duration" }))).toEqual(["2026-03-14"]);
  });

  test("24:05 is on the next day", async () => {
    expect((await readDates(["2026-03-14 24:05"])).matches[0].playedAt).toBe(
      new Date(2026, 2, 15, 0, 5).getTime(),
    );
  });

  test("a date that is written once holds for the rows below it", async () => {
    expect(listDays(await readDates(["2026-03-14", "", "2026-03-15"]))).toEqual([
      "2026-03-14",
      "2026-03-14",
      "2026-03-15",
    ]);
  });

  test("a date on a row of its own is a heading", async () => {
    const reading = await readTable(
      "date,stage,result\n14th March 2026,,\nTeam A,Pier,win\nTeam B,Dock,loss",
    );
    expect([listDays(reading), reading.rejectedRows]).toEqual([["2026-03-14", "2026-03-14"], []]);
  });

  test("a gap in a column that repeats its dates is not filled", async () => {
    expect(
      (await readDates(["2026-03-14", "2026-03-14", "", "2026-03-15"])).rejectedRows,
    ).toMatchObject([{ line: 4 }]);
  });

  test.each([
    [
      ["12/30", "12月31日", "Jan 2"],
      ["2025-12-30", "2025-12-31", "2026-01-02"],
    ],
    [
      ["1/13", "1/2", "12/31"],
      ["2025-01-13", "2025-01-02", "2024-12-31"],
    ],
  ])("%j from 2025 on turns the year", async (dates, expected) => {
    expect((await readDates(dates)).questions).toMatchObject([{ code: "year" }]);
    expect(listDays(await readDates(dates, { year: 2025 }))).toEqual(expected);
  });

  test("a date without a time is date-only, at local noon", async () => {
    expect((await readRow({})).matches).toMatchObject([
      { playedAt: Date.UTC(2026, 2, 14, 16), playedOn: Date.UTC(2026, 2, 14) / DAY_MS },
    ]);
  });

  test("one decisive date settles the order of the whole column", async () => {
    const { matches } = await readDates(["03/04/2026", "13/04/2026"]);
    expect(new Date(matches[0].playedAt).getMonth()).toBe(3);
  });

  test("dates that mean the same in either order need no question", async () => {
    expect((await readDates(["03/03/2026"])).matches).toHaveLength(1);
  });

  test.each([
    [
      ["03/04/2026", "05/04/2026"],
      ["dayFirst", "monthFirst"],
    ],
    [
      ["13/04/2026", "04/13/2026"],
      ["dayFirst", "monthFirst"],
    ],
    [
      ["11/2/2026", "11/3/2026", "13/11/2026"],
      ["dayFirst", "monthFirst"],
    ],
    [["26/03/14"], ["dayFirst", "yearFirst"]],
  ])("%j asks for one of %j", async (dates, orders) => {
    expect(await readDates(dates)).toMatchObject({
      questions: [{ code: "dateOrder", orders }],
      matches: [],
    });
  });
});
