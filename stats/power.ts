import type { Rotation } from "../models/entities/entities";
import type { MatchHistory } from "../models/history/matchHistory";
import { type MatchPage, readMatch } from "../models/history/matchPage";
import { memoizeByReference } from "../utils/memoize";
import { filterByItems } from "./filter";
import { type MatchSelection, selectAllMatches } from "./selection";

/** Each lobby and rule has a power of its own. */
export type PowerSeriesKey = Pick<Rotation, "lobbyId" | "ruleId">;

export interface PowerReading {
  playedAt: number;
  power: number;
}

export interface PowerSeries extends PowerSeriesKey {
  /** Oldest first, and never empty. */
  readings: PowerReading[];
}

/** The most recently played series first. */
export const listPowerSeries = (selection: MatchSelection): PowerSeries[] => {
  const seriesByKey = new Map<string, PowerSeries>();
  for (const { page, rows } of selection) {
    const powers = page.getColumn("power");
    const playedAt = page.getColumn("playedAt");
    const lobbies = page.getColumn("lobbyId");
    const rules = page.getColumn("ruleId");
    let series: PowerSeries | undefined;
    for (const row of rows) {
      const power = powers[row];
      if (power === null) continue;
      const lobbyId = lobbies.ids[lobbies.indexes[row]];
      const ruleId = rules.ids[rules.indexes[row]];
      if (series?.lobbyId !== lobbyId || series.ruleId !== ruleId) {
        const key = `${lobbyId}:${ruleId}`;
        series = seriesByKey.get(key) ?? { lobbyId, ruleId, readings: [] };
        seriesByKey.set(key, series);
      }
      series.readings.push({ playedAt: playedAt[row], power });
    }
  }
  const getLastTime = ({ readings }: PowerSeries) => readings[readings.length - 1].playedAt;
  return Array.from(seriesByKey.values()).sort(
    (left, right) => getLastTime(right) - getLastTime(left),
  );
};

export const subtractPowers = (left: number, right: number): number =>
  Math.round((left - right) * 10) / 10;

export const findPeakReading = (readings: PowerReading[]): PowerReading =>
  readings.reduce((peak, reading) => (reading.power > peak.power ? reading : peak));

export interface CurrentPower {
  /** The newest match of the series, which a new power belongs to. */
  matchId: string;
  power?: number;
  /** Since the reading before. */
  change?: number;
}

// Cached per page, so that a save searches only the page that it changed.
const getSeriesReader = memoizeByReference(({ lobbyId, ruleId }: PowerSeriesKey) =>
  memoizeByReference((page: MatchPage) => {
    const [slice] = filterByItems(
      filterByItems(selectAllMatches([page]), "rules", [ruleId]),
      "lobbies",
      [lobbyId],
    );
    const rows = slice?.rows ?? [];
    return {
      lastRow: rows.at(-1),
      powers: rows.flatMap((row) => page.getColumn("power")[row] ?? []),
    };
  }),
);

/** Undefined until the series has a match. */
export const getCurrentPower = (
  history: MatchHistory,
  key: PowerSeriesKey,
): CurrentPower | undefined => {
  const readSeries = getSeriesReader(key);
  let matchId: string | undefined;
  let powers: number[] = [];
  for (let index = history.length - 1; index >= 0 && powers.length < 2; index--) {
    const { lastRow, powers: pagePowers } = readSeries(history[index]);
    if (lastRow === undefined) continue;
    matchId ??= readMatch(history[index], lastRow).id;
    powers = pagePowers.concat(powers);
  }
  const [power, previous] = powers.reverse();
  const change = powers.length > 1 ? subtractPowers(power, previous) : undefined;
  return matchId === undefined ? undefined : { matchId, power, change };
};
