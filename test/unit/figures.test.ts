import * as fc from "fast-check";
import { getAllPages } from "../../models/database";
import { getStageBriefing } from "../../stats/briefing";
import { chooseBands } from "../../stats/patterns/metricBands";
import { listPickerOptions } from "../../stats/pickerOptions";
import { getRecap } from "../../stats/recap";
import { selectAllMatches } from "../../stats/selection";
import { listSessionRanges } from "../../stats/sessions";
import { createAverage, getTotalsByPeriod } from "../../stats/totals";
import { getTrend } from "../../stats/trend";
import { getWilsonInterval } from "../../stats/winRecord";
import { MINUTE_MS, addDays, getCalendarRange } from "../../utils/calendar";
import { formatAverage, formatWilsonRange, formatWinRate } from "../../views/common/figures";
import { getNextSort, sortEntries } from "../../views/stats/table/tableSort";
import { describeMatches } from "../support/backupBuilder";
import { buildDatabase } from "../support/databases";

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
});

test("sorting by win rate includes small samples", () => {
  const entries = [
    { totals: { winCount: 7, matchCount: 10 } },
    { totals: { winCount: 3, matchCount: 3 } },
  ];
  expect(sortEntries(entries, getNextSort(undefined, "winRate"))).toEqual([entries[1], entries[0]]);
});

test.each([
  [
    [10, 20, 30, 25, 5],
    [1, 2, Infinity],
  ],
  [
    [0, 9, 0, 9],
    [1, Infinity],
  ],
  [[0, 0], [Infinity]],
])("the counts %j are cut into even bands that end at %j", (counts, expected) => {
  expect(chooseBands(counts).map((band) => band.max)).toEqual(expected);
});

describe("what to bring", () => {
  const describeWeapon = (weapon, outcomes, setup) =>
    describeMatches(outcomes, { weapon, stage: "Pier", rule: "Zones", ...setup });

  test.each([
    ["ruleAndStage", {}],
    ["rule", { stage: "Dock" }],
    ["all", { rule: "Tower" }],
  ])("uses the scope %s when the second weapon was played with %j", async (scope, setup) => {
    const database = await buildDatabase({
      matches: [
        ...describeWeapon("Lucky", "WWW"),
        ...describeWeapon("Brush", "WL".repeat(5)),
        ...describeWeapon("Roller", "WWWWL".repeat(2), setup),
      ],
    });
    const briefing = getStageBriefing(
      database,
      getAllPages(database),
      database.rules[0].id,
      database.stages[0].id,
    );
    expect([briefing.scope, briefing.weapons.map(({ item }) => item.name)]).toEqual([
      scope,
      ["Roller", "Brush", "Lucky"],
    ]);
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

test("a session's recap crosses midnight, and leaves out a match without a time", async () => {
  const midnight = new Date(2026, 2, 15).getTime();
  const database = await buildDatabase({
    matches: [-90, -20, 5, 20].map((minutes) => ({
      playedAt: midnight + minutes * MINUTE_MS,
      ...(minutes === 5 && { dateOnly: true, playedOn: "2026-03-15" }),
    })),
  });
  const history = getAllPages(database);
  const ranges = listSessionRanges(history, getCalendarRange(midnight, "day"));
  expect(
    ranges.map((range) => getRecap(database, history, range, "session").record.matchCount),
  ).toEqual([2]);
});
