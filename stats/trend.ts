import type { Match } from "../models/entities/entities";
import { type CalendarUnit, type TimeRange, addDays, getCalendarRange } from "../utils/calendar";
import { type MatchSelection, listNewestMatches } from "./selection";
import { type PeriodTotals, TABLE_METRICS, type Totals, getTableAverage } from "./totals";
import { type WinRecord, getWinRate } from "./winRecord";

export const TREND_MEASURES = ["winRate", ...TABLE_METRICS] as const;
export type TrendMeasure = (typeof TREND_MEASURES)[number];

export const MAX_CHART_DAYS = 366;
export const COMPARISON_WINDOW_SIZE = 100;

export interface Trend {
  /** The start times of the first and last day, week or month on the axis. */
  domain: [number, number];
  points: { position: number; value: number; totals: Totals }[];
  /** True if the axis was cut to the last `MAX_CHART_DAYS` days. */
  isTruncated: boolean;
}

/** `periods` must be non-empty. An open end of `range` closes at the first or last one. */
export const getTrend = (
  periods: PeriodTotals[],
  range: TimeRange,
  unit: CalendarUnit,
  measure: TrendMeasure,
): Trend => {
  const start = Number.isFinite(range.start) ? range.start : periods[0].range.start;
  const end = Number.isFinite(range.end) ? range.end : periods[periods.length - 1].range.end;
  const earliestStart = unit === "day" ? addDays(end, -MAX_CHART_DAYS) : -Infinity;
  const domainStart = getCalendarRange(Math.max(start, earliestStart), unit).start;

  const points: Trend["points"] = [];
  for (const period of periods) {
    if (period.range.start < domainStart) continue;
    const { totals } = period;
    const value =
      measure === "winRate" ? getWinRate(totals) : getTableAverage(totals, measure).value;
    if (value !== null) points.push({ position: period.range.start, value, totals });
  }
  return {
    domain: [domainStart, getCalendarRange(end - 1, unit).start],
    points,
    isTruncated: start < earliestStart,
  };
};

const countOutcomes = (matches: Match[]): WinRecord => ({
  matchCount: matches.length,
  winCount: matches.filter((match) => match.outcome === "win").length,
});

/** The records of the newest window of matches and the one before, if both are full. */
export const compareRecentWindows = (selection: MatchSelection) => {
  const matches = listNewestMatches(selection, 2 * COMPARISON_WINDOW_SIZE);
  if (matches.length < 2 * COMPARISON_WINDOW_SIZE) return undefined;
  return {
    latest: countOutcomes(matches.slice(0, COMPARISON_WINDOW_SIZE)),
    previous: countOutcomes(matches.slice(COMPARISON_WINDOW_SIZE)),
  };
};
