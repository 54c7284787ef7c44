import * as fc from "fast-check";
import { createRandom } from "../../dev/random";
import { getHistory } from "../../models/database";
import { DIMENSIONS, getDimensionList } from "../../models/entities/matchFields";
import { applyFilter } from "../../stats/filter";
import { METRICS } from "../../stats/metrics";
import { DAY_MS, MINUTE_MS } from "../../utils/calendar";
import { createRecord } from "../../utils/collections";
import { buildDatabase, listMatches } from "./databases";

const GAPS_IN_MINUTES = [0, 5, 5, 5, 5, 60, 61, 300, 1440];

export const listItemIds = (match, dimension) =>
  ({
    rules: [match.ruleId],
    stages: [match.stageId],
    weapons: [match.weaponId],
    gear: [match.headId, match.clothingId, match.shoesId].filter(Boolean),
    lobbies: [match.lobbyId],
    tags: match.tagIds,
    opponents: match.opponentWeaponIds,
  })[dimension];

/** The number of local calendar days from 1970 to `time`. */
export const getDayNumber = (time) => {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
};

export const countRecord = (matches) => ({
  matchCount: matches.length,
  winCount: matches.filter((match) => match.outcome === "win").length,
});

const isInPeriod = (time, period, now) => {
  if (period === "all") return true;
  const day = getDayNumber(time);
  if (period.firstDay) return day >= period.firstDay && day <= period.lastDay;
  const age = getDayNumber(now) - day;
  return age >= 0 && age < { today: 1, last7Days: 7, last30Days: 30 }[period];
};

const generateCase = async (seed, matchCount) => {
  const random = createRandom(seed);
  // Both months lead up to a daylight-saving change.
  let now = Date.UTC(2026, random.pickItem([2, 9]), 1);
  const pickName = () => random.pickItem(["A", "B", "C", undefined]);
  const database = await buildDatabase({
    matches: Array.from({ length: matchCount }, () => ({
      playedAt: (now += random.pickItem(GAPS_IN_MINUTES) * MINUTE_MS),
      dateOnly: random.nextFraction() < 0.1,
      outcome: random.pickItem(["win", "lose"]),
      stage: pickName() ?? "D",
      ...createRecord(["rule", "weapon", "head", "clothing", "shoes", "lobby"], pickName),
      tags: ["A", "B", "C"].filter(() => random.nextFraction() < 0.3),
      opponents: Array.from({ length: 4 }, pickName).filter(Boolean),
      note: random.pickItem([null, "Lag spike", "ラグ"]),
      power: random.pickItem([null, null, random.nextInteger(30_000) / 10]),
      ...createRecord(METRICS, () => random.pickItem([null, 0, random.nextInteger(100)])),
    })),
  });

  const pickIds = (dimension, chance) =>
    random.nextFraction() < chance
      ? database[getDimensionList(dimension)]
          .filter(() => random.nextFraction() < 0.5)
          .map((item) => item.id)
      : [];
  const filter = {
    ...createRecord(DIMENSIONS, (dimension) => pickIds(dimension, 0.2)),
    requiredItems: ["gear", "opponents"].flatMap((dimension) =>
      pickIds(dimension, 0.1)
        .slice(0, 1)
        .map((id) => ({ dimension, id })),
    ),
    outcome: random.pickItem([null, null, null, "lose"]),
    noteQuery: random.pickItem(["", "", "", "SPIKE"]),
    period: random.pickItem([
      "all",
      "all",
      "today",
      "last7Days",
      "last30Days",
      { firstDay: getDayNumber(now) - 40, lastDay: getDayNumber(now) - 1 },
    ]),
  };

  const allMatches = listMatches(database);
  const history = getHistory(database, database.players[0].id);
  const hasAnyId = (match, dimension, ids) =>
    ids.length === 0 || listItemIds(match, dimension).some((id) => ids.includes(id));
  const matches = allMatches.filter(
    (match) =>
      isInPeriod(match.playedAt, filter.period, now) &&
      [null, match.outcome].includes(filter.outcome) &&
      (filter.noteQuery === "" || match.note === "Lag spike") &&
      filter.requiredItems.every(({ dimension, id }) => hasAnyId(match, dimension, [id])) &&
      DIMENSIONS.every((dimension) => hasAnyId(match, dimension, filter[dimension])),
  );
  return {
    database,
    history,
    allMatches,
    filter,
    now,
    matches,
    selection: applyFilter(history, filter, now),
  };
};

/**
 * Runs `check` on random histories, filters and time zones. `matches` is the filter's result by a
 * plain reference, and `selection` is the app's.
 */
export const checkStatsProperty = (check) =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.constantFrom(0, 1, 30, 260, 520),
      fc.constantFrom("America/New_York", "Asia/Tokyo", "Europe/Berlin", "Australia/Lord_Howe"),
      async (seed, matchCount, zone) => {
        globalThis.setTimeZone(zone);
        check(await generateCase(seed, matchCount));
      },
    ),
  );
