import { type CalendarUnit, type TimeRange, addDays, getCalendarRange } from "../utils/calendar";
import { sumValues } from "../utils/collections";
import type { MatchSelection } from "./selection";
import { type PeriodTotals, TABLE_METRICS, type Totals, getTableAverage } from "./totals";
import { MIN_SAMPLE_SIZE, type WinRecord, getWinRate } from "./winRecord";

export const TREND_MEASURES = ["winRate", ...TABLE_METRICS] as const;
export type TrendMeasure = (typeof TREND_MEASURES)[number];

export const MAX_CHART_DAYS = 366;
export const MAX_CHART_POINTS = 200;
export const ROLLING_WINDOW_SIZE = 50;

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

export interface RollingWindow {
  /** Of the window's last match, from 1. */
  matchNumber: number;
  record: WinRecord;
}

/** Evenly spaced windows that end with the newest match. A short history's start before they are full. */
export const listRollingWindows = (selection: MatchSelection): RollingWindow[] => {
  const sliceWins = selection.map(({ page, rows }) => {
    const pageWins = page.getColumn("wins");
    return rows.length === pageWins.length ? pageWins : rows.map((row) => pageWins[row]);
  });
  const wins = ([] as number[]).concat(...sliceWins);
  const firstNumber =
    wins.length >= ROLLING_WINDOW_SIZE + MIN_SAMPLE_SIZE ? ROLLING_WINDOW_SIZE : 1;
  const step = Math.ceil((wins.length - firstNumber + 1) / MAX_CHART_POINTS);
  const windows: RollingWindow[] = [];
  for (let matchNumber = wins.length; matchNumber >= firstNumber; matchNumber -= step) {
    const windowWins = wins.slice(Math.max(matchNumber - ROLLING_WINDOW_SIZE, 0), matchNumber);
    windows.push({
      matchNumber,
      record: { matchCount: windowWins.length, winCount: sumValues(windowWins) },
    });
  }
  return windows.reverse();
};
