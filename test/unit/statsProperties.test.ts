import { DIMENSIONS } from "../../models/entities/matchFields";
import { readMatch } from "../../models/history/matchPage";
import { EMPTY_FILTER, applyFilter, narrowFilter } from "../../stats/filter";
import { listHistoryEntries } from "../../stats/historyEntries";
import { getHomeSummary } from "../../stats/homeSummary";
import { createUsageCounter } from "../../stats/itemUsage";
import { METRICS, getMetricAverage, getSplatsPerDeath } from "../../stats/metrics";
import { PATTERN_NAMES, getPattern } from "../../stats/patterns/patterns";
import { getLongestStreaks } from "../../stats/patterns/streaks";
import { getCurrentPower, listPowerSeries } from "../../stats/power";
import { listNewestMatches } from "../../stats/selection";
import { getStageRuleGrid } from "../../stats/stageRuleGrid";
import { getTotals, getTotalsByItem, getTotalsByPeriod } from "../../stats/totals";
import { listRollingWindows } from "../../stats/trend";
import { getWinRecord } from "../../stats/winRecord";
import { HOUR_MS, getDayStart } from "../../utils/calendar";
import { groupItems } from "../../utils/collections";
import { checkStatsProperty, countRecord, getDayNumber, listItemIds } from "../support/statsCases";

const listValues = (matches, metric) =>
  matches.map((match) => match[metric]).filter((value) => value !== null);
const sumValues = (matches, metric) =>
  listValues(matches, metric).reduce((sum, value) => sum + value, 0);

const roundQuotient = (numerator, denominator, scale) =>
  denominator === 0 ? null : Math.round((numerator * scale) / denominator) / scale;

const countTotals = (matches) => ({
  ...countRecord(matches),
  splatSum: sumValues(matches, "splats"),
  splatSampleSize: listValues(matches, "splats").length,
  deathSum: sumValues(matches, "deaths"),
  deathSampleSize: listValues(matches, "deaths").length,
});

const splitSessions = (matches) => {
  const sessions = [];
  for (const match of matches.filter((other) => other.playedOn === null)) {
    const previous = sessions.at(-1)?.at(-1);
    if (previous && match.playedAt - previous.playedAt <= HOUR_MS) sessions.at(-1).push(match);
    else sessions.push([match]);
  }
  return sessions;
};

test("a filter selects the same matches as the reference", () =>
  checkStatsProperty(({ selection, matches }) => {
    expect(
      listNewestMatches(selection, 1000)
        .reverse()
        .map((match) => match.id),
    ).toEqual(matches.map((match) => match.id));
  }));

test("overall totals equal the reference", () =>
  checkStatsProperty(({ selection, matches }) =>
    expect(getTotals(selection)).toEqual(countTotals(matches)),
  ));

test.each(DIMENSIONS)("totals by %s equal the reference", (dimension) =>
  checkStatsProperty(({ selection, matches }) => {
    const ids = new Set(matches.flatMap((match) => listItemIds(match, dimension)));
    const expected = Array.from(ids, (id) => [
      id,
      countTotals(matches.filter((match) => listItemIds(match, dimension).includes(id))),
    ]);
    expect(getTotalsByItem(selection, dimension)).toEqual(new Map(expected));
  }),
);

test.each([
  ["day", getDayNumber],
  // 1 January 1970 was a Thursday.
  ["week", (time) => Math.floor((getDayNumber(time) + 3) / 7)],
  ["month", (time) => new Date(time).getMonth()],
])("totals by %s equal the reference", (unit, getKey) =>
  checkStatsProperty(({ selection, matches }) => {
    const expected = Array.from(
      groupItems(matches, (match) => getKey(match.playedAt)).values(),
      countTotals,
    );
    expect(getTotalsByPeriod(selection, unit).map((period) => period.totals)).toEqual(expected);
  }),
);

test("the five averages equal the reference", () =>
  checkStatsProperty(({ selection, matches }) => {
    for (const metric of METRICS) {
      const sampleSize = listValues(matches, metric).length;
      expect(getMetricAverage(selection, metric)).toEqual({
        value: roundQuotient(sumValues(matches, metric), sampleSize, 10),
        sampleSize,
      });
    }
  }));

test("splats per death uses only matches that have both", () =>
  checkStatsProperty(({ selection, matches }) => {
    const sample = matches.filter((match) => match.splats !== null && match.deaths !== null);
    const ratio = roundQuotient(sumValues(sample, "splats"), sumValues(sample, "deaths"), 100);
    expect(getSplatsPerDeath(selection)).toEqual({ ratio, sampleSize: sample.length });
  }));

test("the stage by rule grid equals the reference", () =>
  checkStatsProperty(({ database, selection, matches }) => {
    const grid = getStageRuleGrid(selection);
    for (const stage of database.stages) {
      for (const ruleId of [null, ...database.rules.map((rule) => rule.id)]) {
        const expected = countRecord(
          matches.filter((match) => match.stageId === stage.id && match.ruleId === ruleId),
        );
        expect(grid.get(stage.id)?.get(ruleId) ?? countRecord([])).toEqual(expected);
      }
    }
  }));

test("records by time of day equal the reference, without date-only matches", () =>
  checkStatsProperty(({ history, selection, matches }) => {
    const getPart = (match) =>
      match.playedOn !== null ? null : Math.floor(new Date(match.playedAt).getHours() / 6);
    const expected = [0, 1, 2, 3].map((part) =>
      countRecord(matches.filter((match) => getPart(match) === part)),
    );
    expect(getPattern("timeOfDay", history, selection).records).toEqual(expected);
  }));

test("records by weekday equal the reference", () =>
  checkStatsProperty(({ history, selection, matches }) => {
    const expected = [1, 2, 3, 4, 5, 6, 0].map((weekday) =>
      countRecord(matches.filter((match) => new Date(match.playedAt).getDay() === weekday)),
    );
    expect(getPattern("weekday", history, selection).records).toEqual(expected);
  }));

test("the record after two losses follows the unfiltered sessions", () =>
  checkStatsProperty(({ history, selection, matches, allMatches }) => {
    const sessions = splitSessions(allMatches);
    const afterLosses = sessions.flatMap((session) =>
      session.filter(
        (_, index) =>
          session[index - 1]?.outcome === "lose" && session[index - 2]?.outcome === "lose",
      ),
    );
    expect(getPattern("afterLosses", history, selection).records).toEqual([
      countRecord(matches.filter((match) => afterLosses.includes(match))),
      countRecord(
        matches.filter((match) => match.playedOn === null && !afterLosses.includes(match)),
      ),
    ]);
  }));

test("a filter does not splice streaks", () =>
  checkStatsProperty(({ history, selection, matches, allMatches }) => {
    const letters = allMatches
      .map((match) => (matches.includes(match) ? match.outcome[0] : " "))
      .join("");
    const measureLongestRun = (pattern) =>
      Math.max(0, ...(letters.match(pattern) ?? []).map((run) => run.length));
    expect(getLongestStreaks(history, selection)).toEqual({
      win: measureLongestRun(/w+/g),
      lose: measureLongestRun(/l+/g),
    });
  }));

test("the last 100 matches are compared with the 100 before", () =>
  checkStatsProperty(({ history, selection, matches }) => {
    expect(getPattern("improving", history, selection)).toMatchObject({
      records: [countRecord(matches.slice(-100)), countRecord(matches.slice(-200, -100))],
      missingMatchCount: Math.max(200 - matches.length, 0),
    });
  }));

test("the bands of deaths hold the matches within their bounds", () =>
  checkStatsProperty(({ history, selection, matches }) => {
    const { bands, records } = getPattern("deaths", history, selection);
    expect(records).toEqual(
      bands.map(({ min, max }) =>
        countRecord(
          matches.filter(({ deaths }) => deaths !== null && deaths >= min && deaths <= max),
        ),
      ),
    );
  }));

test.each(PATTERN_NAMES)(
  "each group of the pattern %s selects the matches that it counts",
  (name) =>
    checkStatsProperty(({ history, selection }) => {
      const { records, selectGroup } = getPattern(name, history, selection);
      expect(
        records.map((_, index) => countRecord(listNewestMatches(selectGroup(index), 1000))),
      ).toEqual(records);
    }),
);

test("each point of the rolling line covers the 50 matches up to it", () =>
  checkStatsProperty(({ selection, matches }) => {
    const windows = listRollingWindows(selection);
    expect(windows.at(-1)?.matchNumber ?? 0).toBe(matches.length);
    expect(windows.map(({ record }) => record)).toEqual(
      windows.map(({ matchNumber }) => countRecord(matches.slice(0, matchNumber).slice(-50))),
    );
  }));

test("opening a row shows the same record as the row", () =>
  checkStatsProperty(({ history, selection, filter, now }) => {
    for (const dimension of DIMENSIONS) {
      for (const [id, totals] of getTotalsByItem(selection, dimension)) {
        expect(
          getTotals(applyFilter(history, narrowFilter(filter, { dimension, id }), now)),
        ).toEqual(totals);
      }
    }
  }));

test("History lists whole days, newest first", () =>
  checkStatsProperty(({ selection, matches }) => {
    const start = getDayStart(matches.slice(-25)[0]?.playedAt);
    const entries = listHistoryEntries(selection, 25).filter((entry) => entry.type === "match");
    expect(entries.map(({ page, row }) => readMatch(page, row))).toEqual(
      matches.filter((match) => match.playedAt >= start).reverse(),
    );
  }));

test("a run's heading has the rule and the record of the rows below it", () =>
  checkStatsProperty(({ selection }) => {
    const entries = [...listHistoryEntries(selection, 25), { type: "day" }];
    entries.forEach((entry, index) => {
      if (entry.type !== "run") return;
      const end = entries.findIndex(
        (other, position) => position > index && other.type !== "match",
      );
      const matches = entries.slice(index + 1, end).map(({ page, row }) => readMatch(page, row));
      expect([countRecord(matches), new Set(matches.map((match) => match.ruleId))]).toEqual([
        entry.record,
        new Set([entry.ruleId]),
      ]);
    });
  }));

test("Home agrees with History and Stats", () =>
  checkStatsProperty(({ history, allMatches, now }) => {
    const { ruleId = null, stageId = null } = allMatches[0] ?? {};
    const getFilteredRecord = (filter) =>
      getWinRecord(applyFilter(history, { ...EMPTY_FILTER, ...filter }, now));
    expect(getHomeSummary(history, { ruleId, stageId, secondStageId: null }, now)).toMatchObject({
      recentMatches: allMatches.slice(-5).reverse(),
      today: getFilteredRecord({ period: "today" }),
      stageRecords: stageId
        ? [getFilteredRecord({ stages: [stageId], rules: ruleId ? [ruleId] : [] })]
        : [],
    });
  }));

test("Home's play session is the last one, if it ended within 60 minutes", () =>
  checkStatsProperty(({ history, allMatches, now }) => {
    const session = splitSessions(allMatches).at(-1);
    const expected =
      session && now - session.at(-1).playedAt <= HOUR_MS ? countRecord(session) : undefined;
    expect(
      getHomeSummary(history, { ruleId: null, stageId: null, secondStageId: null }, now).session
        ?.record,
    ).toEqual(expected);
  }));

test("each lobby and rule has its own power series", () =>
  checkStatsProperty(({ selection, matches }) => {
    const getKey = ({ lobbyId, ruleId }) => `${lobbyId}:${ruleId}`;
    const groups = groupItems(
      matches.filter((match) => match.power !== null),
      getKey,
    );
    expect(
      new Map(
        listPowerSeries(selection).map((series) => [
          getKey(series),
          listValues(series.readings, "power"),
        ]),
      ),
    ).toEqual(new Map(Array.from(groups, ([key, group]) => [key, listValues(group, "power")])));
  }));

test("the current power is the last of its series, with the change since the one before", () =>
  checkStatsProperty(({ history, allMatches }) => {
    const { lobbyId = null, ruleId = null } = allMatches[0] ?? {};
    const series = allMatches.filter(
      (match) => match.lobbyId === lobbyId && match.ruleId === ruleId,
    );
    const [power, previous] = listValues(series, "power").reverse();
    const expected = {
      matchId: series.at(-1)?.id,
      power,
      change: previous === undefined ? undefined : expect.closeTo(power - previous),
    };
    expect(getCurrentPower(history, { lobbyId, ruleId }) ?? {}).toEqual(expected);
  }));

test("a weapon's usage counts each match once, as the player's or an opponent's", () =>
  checkStatsProperty(({ database, allMatches }) => {
    const countUsage = createUsageCounter(database, "weapons");
    for (const { id } of database.weapons) {
      expect(countUsage(id)).toBe(
        allMatches.filter((match) => [match.weaponId, ...match.opponentWeaponIds].includes(id))
          .length,
      );
    }
  }));
