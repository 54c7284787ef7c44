import * as fc from "fast-check";
import { getAllPages } from "../../models/database";
import { listPickerOptions } from "../../stats/pickerOptions";
import { findExtremes, rankItems } from "../../stats/ranking";
import { selectAllMatches } from "../../stats/selection";
import { createAverage, getTotalsByPeriod } from "../../stats/totals";
import { getTrend } from "../../stats/trend";
import { getWilsonInterval, isClearlyHigher } from "../../stats/winRecord";
import { addDays } from "../../utils/calendar";
import { formatAverage, formatWilsonRange, formatWinRate } from "../../views/common/figures";
import { describeMatches } from "../support/backupBuilder";
import { buildDatabase } from "../support/databases";

const createRecord = (winCount, matchCount) => ({ winCount, matchCount });

describe("rounding", () => {
  test.each([
    [23, 80, "28.8%"],
    [3, 4, "75.0%"],
    [0, 1, "0.0%"],
    [0, 0, "—"],
  ])("%i wins of %i is %s", (winCount, matchCount, expected) => {
    expect(formatWinRate({ winCount, matchCount })).toBe(expected);
  });

  test("an average of exactly 7.35 rounds up", () => {
    expect(formatAverage(createAverage(147, 20))).toBe("avg 7.4 (n=20)");
  });
});

describe("Wilson ranges", () => {
  test.each([
    [3, 3, "43.9–100%"],
    [36, 60, "47.4–71.4%"],
    [0, 3, "0–56.1%"],
  ])("%i of %i is %s", (winCount, matchCount, expected) => {
    expect(formatWilsonRange({ winCount, matchCount })).toBe(expected);
  });

  test("each bound is 1.96 standard errors from the observed rate", () =>
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 500 }),
        fc.integer({ min: 1, max: 500 }),
        (winCount, lossCount) => {
          const matchCount = winCount + lossCount;
          for (const bound of Object.values(getWilsonInterval({ winCount, matchCount }))) {
            expect(
              Math.abs(winCount / matchCount - bound) /
                Math.sqrt((bound * (1 - bound)) / matchCount),
            ).toBeCloseTo(1.96, 3);
          }
        },
      ),
    ));

  test.each([
    [createRecord(55, 101), createRecord(159, 375), false],
    [createRecord(70, 100), createRecord(40, 100), true],
  ])("%j against %j is a clear difference: %s", (record, other, expected) => {
    expect(isClearlyHigher(record, other)).toBe(expected);
  });
});

describe("ranking", () => {
  test.each([
    ["matches", ["Busy", "Strong", "a lucky one"], []],
    ["winRate", ["Strong", "Busy"], ["a lucky one"]],
    ["name", ["a lucky one", "Busy", "Strong"], []],
  ])("sorted by %s", async (order, ranked, unranked) => {
    const database = await buildDatabase({
      matches: [
        ...describeMatches("WWW", { stage: "a lucky one" }),
        ...describeMatches("WWWWWWWLLL", { stage: "Strong" }),
        ...describeMatches("WL".repeat(8), { stage: "Busy" }),
      ],
    });
    const ranking = rankItems(selectAllMatches(getAllPages(database)), database, "stages", order);
    const listNames = (rows) => rows.map((row) => row.item.name);
    expect([listNames(ranking.ranked), listNames(ranking.unranked)]).toEqual([ranked, unranked]);
  });

  test("the strongest row has the highest lower bound, not the highest rate", () => {
    const rows = [createRecord(8, 10), createRecord(70, 100), createRecord(30, 100)].map(
      (totals) => ({ totals }),
    );
    expect(findExtremes(rows)).toEqual({ strongest: rows[1], weakest: rows[2] });
  });

  test("one row is never both the strongest and the weakest", () => {
    expect(
      findExtremes([createRecord(5, 10), createRecord(50, 100)].map((totals) => ({ totals }))),
    ).toBeUndefined();
  });
});

describe("the daily chart", () => {
  const getDailyTrend = async (dayOffsets) => {
    const lastDay = new Date(2026, 5, 10).getTime();
    const database = await buildDatabase({
      matches: dayOffsets.map((offset) => ({ playedAt: addDays(lastDay, offset) })),
    });
    const days = getTotalsByPeriod(selectAllMatches(getAllPages(database)), "day");
    return getTrend(days, { start: -Infinity, end: Infinity }, "day", "winRate");
  };

  test("has no point for a day without matches", async () => {
    expect((await getDailyTrend([-5, 0])).points.map((point) => point.value)).toEqual([100, 100]);
  });

  test("shows 366 days whole", async () => {
    expect(await getDailyTrend([-365, 0])).toMatchObject({ isTruncated: false, points: [{}, {}] });
  });

  test("drops the 367th day", async () => {
    expect(await getDailyTrend([-366, 0])).toMatchObject({ isTruncated: true, points: [{}] });
  });
});

test("a picker lists recently used items first, then the rest by name", async () => {
  const database = await buildDatabase({
    items: [{ stage: "b" }, { stage: "A" }],
    matches: ["Z", "Y", "Z"].map((stage) => ({ stage })),
  });
  expect(
    listPickerOptions(database, getAllPages(database), "stageId").map((item) => item.name),
  ).toEqual(["Z", "Y", "A", "b"]);
});
