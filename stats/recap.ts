import type { Catalogue } from "../models/entities/catalogue";
import type { Match } from "../models/entities/entities";
import type { Dimension } from "../models/entities/matchFields";
import type { MatchHistory } from "../models/history/matchHistory";
import type { TimeRange } from "../utils/calendar";
import { filterByItems } from "./filter";
import { type PowerSeriesKey, listPowerSeries, subtractPowers } from "./power";
import { rankItems, sortMostPlayedFirst } from "./ranking";
import {
  type MatchSelection,
  listNewestMatches,
  listWins,
  narrowSelection,
  selectTimeRange,
} from "./selection";
import { getWinRecord } from "./winRecord";

export interface PowerChange extends PowerSeriesKey {
  power: number;
  /** Undefined if there is nothing to compare with. */
  change?: number;
}

const getMatchScore = ({ splats, assists, deaths }: Match) =>
  (splats ?? 0) + (assists ?? 0) / 2 - (deaths ?? 0);

/** Among the matches that record splats: a win before a loss, and then the highest score. */
const findBestMatch = (selection: MatchSelection): Match | undefined =>
  listNewestMatches(selection, Infinity)
    .filter((match) => match.splats !== null)
    .sort(
      (left, right) =>
        Number(right.outcome === "win") - Number(left.outcome === "win") ||
        getMatchScore(right) - getMatchScore(left),
    )
    .at(0);

/** From the last reading before `range` or, without one, from the first within it. */
const listPowerChanges = (
  history: MatchHistory,
  range: TimeRange,
  selection: MatchSelection,
): PowerChange[] =>
  listPowerSeries(selection).map(({ lobbyId, ruleId, readings }) => {
    const earlierMatches = filterByItems(
      selectTimeRange(history, { start: -Infinity, end: range.start }),
      "lobbies",
      [lobbyId],
    );
    const [earlierSeries] = listPowerSeries(filterByItems(earlierMatches, "rules", [ruleId]));
    const first = earlierSeries?.readings.at(-1) ?? readings[0];
    const last = readings[readings.length - 1];
    return {
      lobbyId,
      ruleId,
      power: last.power,
      change: first === last ? undefined : subtractPowers(last.power, first.power),
    };
  });

const selectTimedMatches = (selection: MatchSelection) =>
  narrowSelection(selection, ({ page, rows }) =>
    rows.filter((row) => page.getColumn("playedOn")[row] === null),
  );

export const getRecap = (
  catalogue: Catalogue,
  history: MatchHistory,
  range: TimeRange,
  kind: "day" | "session",
) => {
  const matchesInRange = selectTimeRange(history, range);
  const selection = kind === "day" ? matchesInRange : selectTimedMatches(matchesInRange);
  const listItems = (dimension: Dimension) =>
    sortMostPlayedFirst(rankItems(selection, catalogue, dimension).items);
  return {
    record: getWinRecord(selection),
    wins: listWins(selection),
    stages: listItems("stages"),
    weapons: listItems("weapons"),
    bestMatch: findBestMatch(selection),
    powerChanges: listPowerChanges(history, range, selection),
  };
};

export type Recap = ReturnType<typeof getRecap>;
