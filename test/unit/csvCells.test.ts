import { DAY_MS } from "../../utils/calendar";
import { readCsvText } from "../support/csvHarness";

const readRow = ({ result = "win", stage = "Pier 9", date = "2026-03-14", points = "" }) =>
  readCsvText(`result\tstage\tdate\tpoints\n${result}\t${stage}\t${date}\t${points}`);

const readDates = (dates, options = {}) =>
  readCsvText(["result,stage,date", ...dates.map((date) => `win,A,${date}`)].join("\n"), options);

describe("outcomes", () => {
  test.each(["win", "W", "Victory", "1", "１", "勝ち", "勝利", "○"])(
    "%s is a win",
    async (result) => {
      expect((await readRow({ result })).matches).toMatchObject([{ outcome: "win" }]);
    },
  );

  test.each(["lose", "LOSS", "l", "defeat", "0", "負け", "敗北", "×"])(
    "%s is a loss",
    async (result) => {
      expect((await readRow({ result })).matches).toMatchObject([{ outcome: "lose" }]);
    },
  );
});

test.each([
  ["draw", { result: "draw" }],
  ["exemptedLoss", { result: "exempted_lose" }],
  ["unknownOutcome", { result: "disconnect" }],
  ["unknownOutcome", { result: "" }],
  ["missingStage", { stage: "" }],
  ["textTooLong", { stage: "x".repeat(41) }],
  ["invalidDate", { date: "2026-02-30" }],
  ["invalidDate", { date: "2026-03-14 25:00" }],
  ["serialDate", { date: "46095" }],
  ["invalidDate", { date: "" }],
  ["invalidNumber", { points: "1.5" }],
  ["invalidNumber", { points: "-1" }],
  ["invalidNumber", { points: "10000" }],
  ["extraCells", { points: "1\t2" }],
])("a row is left out as %s for %j", async (reason, cells) => {
  expect(await readRow(cells)).toMatchObject({ matches: [], rejectedRows: [{ line: 2, reason }] });
});

test.each([
  ["12.0", 12],
  ["12,0", 12],
  ["１２", 12],
  ["1,234", 1234],
  ["1234p", 1234],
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
    "Saturday, March 14th, 2026 at 9:05 pm",
  ])("%s is 21:05 on 14 March in New York", async (date) => {
    expect((await readRow({ date })).matches).toMatchObject([
      { playedAt: Date.UTC(2026, 2, 15, 1, 5), playedOn: null },
    ]);
  });

  test("a separate time column completes the date", async () => {
    const { matches } = await readCsvText("date,time,result,stage\n2026-03-14,21:05,win,A");
    expect(matches[0].playedAt).toBe(Date.UTC(2026, 2, 15, 1, 5));
  });

  test("a column that is all midnight holds plain dates, whose identical rows are not repeats", async () => {
    const { matches } = await readDates(["2026-03-14 00:00:00", "2026-03-14 00:00:00"]);
    expect(matches[1]).toMatchObject({ playedOn: Date.UTC(2026, 2, 14) / DAY_MS, isRepeat: false });
  });

  test("one midnight among other times is a time", async () => {
    expect(
      (await readDates(["2026-03-14 00:00", "2026-03-14 00:05"])).matches[0].playedOn,
    ).toBeNull();
  });

  test("a column of match durations is not a time of day", async () => {
    const { matches } = await readCsvText(
      "日付,時間,勝敗,ステージ\n2026-03-14,3:00,勝ち,A\n2026-03-14,5:12,負け,A",
    );
    expect(matches).toMatchObject([
      { playedOn: Date.UTC(2026, 2, 14) / DAY_MS },
      { playedOn: Date.UTC(2026, 2, 14) / DAY_MS },
    ]);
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
    [["26/03/14"], ["dayFirst", "yearFirst"]],
  ])("%j asks for one of %j", async (dates, possibleDateOrders) => {
    expect(await readDates(dates)).toMatchObject({
      question: { code: "ambiguousDates" },
      possibleDateOrders,
      matches: [],
    });
  });
});
