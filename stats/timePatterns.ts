import { DAY_MS, HOUR_MS, type TimeRange, getWeekdayIndex, setTimeOfDay } from "../utils/calendar";
import type { MatchSelection } from "./selection";
import type { PeriodTotals } from "./totals";
import { type WinRecord, addWinRecord, createWinRecord } from "./winRecord";

/** The four six-hour parts of a local day, from midnight. */
export const DAY_PARTS = ["night", "morning", "afternoon", "evening"] as const;
export const HOURS_PER_PART = 6;

const getPartEnd = (day: TimeRange, partIndex: number): number => {
  if (partIndex === DAY_PARTS.length - 1) return day.end;
  const hour = (partIndex + 1) * HOURS_PER_PART;
  const hasClockChange = day.end - day.start !== DAY_MS;
  return hasClockChange ? setTimeOfDay(day.start, hour) : day.start + hour * HOUR_MS;
};

/**
 * Records in the order of `DAY_PARTS`, without date-only matches.
 * `days` must be the daily totals of `selection`.
 */
export const getRecordsByDayPart = (selection: MatchSelection, days: PeriodTotals[]) => {
  const records = DAY_PARTS.map(createWinRecord);
  let dayIndex = 0;
  let partEnd = -Infinity;
  let record = records[0];
  for (const { page, rows } of selection) {
    const playedAt = page.getColumn("playedAt");
    const wins = page.getColumn("wins");
    const playedOn = page.getColumn("playedOn");
    for (const row of rows) {
      if (playedOn[row] !== null) continue;
      const time = playedAt[row];
      if (time >= partEnd) {
        while (time >= days[dayIndex].range.end) dayIndex++;
        for (let partIndex = 0; time >= partEnd; partIndex++) {
          partEnd = getPartEnd(days[dayIndex].range, partIndex);
          record = records[partIndex];
        }
      }
      record.matchCount++;
      record.winCount += wins[row];
    }
  }
  return records;
};

/** Records from Monday to Sunday. */
export const getRecordsByWeekday = (days: PeriodTotals[]): WinRecord[] => {
  const records = Array.from({ length: 7 }, createWinRecord);
  for (const day of days) addWinRecord(records[getWeekdayIndex(day.range.start)], day.totals);
  return records;
};
