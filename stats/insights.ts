import type { MatchHistory } from "../models/history/matchHistory";
import type { MatchSelection } from "./selection";
import { getSequenceStats } from "./sequence";
import { getRecordsByDayPart, getRecordsByWeekday } from "./timePatterns";
import { type PeriodTotals, getTotalsByPeriod } from "./totals";
import { compareRecentWindows } from "./trend";

/** The figures of the cards under By Period. Pass `days` if the daily totals are at hand. */
export const getInsights = (
  history: MatchHistory,
  selection: MatchSelection,
  days: PeriodTotals[] = getTotalsByPeriod(selection, "day"),
) => ({
  recentWindows: compareRecentWindows(selection),
  sequence: getSequenceStats(history, selection),
  dayParts: getRecordsByDayPart(selection, days),
  weekdays: getRecordsByWeekday(days),
});
