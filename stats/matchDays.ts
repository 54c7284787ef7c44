import type { Match } from "../models/entities/entities";
import { getCalendarRange, getDayStart } from "../utils/calendar";
import { findPartitionIndex } from "../utils/collections";
import { type MatchSelection, listNewestMatches, splitByTime } from "./selection";
import { type WinRecord, getWinRecord } from "./winRecord";

export interface MatchDay {
  dayStart: number;
  /** Of the whole day, even if `matches` holds only a part of it. */
  record: WinRecord;
  matches: Match[];
}

/** The newest `limit` matches of `selection`, grouped by local day, newest first. */
export const listMatchDays = (selection: MatchSelection, limit: number): MatchDay[] => {
  const matches = listNewestMatches(selection, limit);
  if (matches.length === 0) return [];
  const firstDay = getDayStart(matches[matches.length - 1].playedAt);
  const firstSliceIndex = findPartitionIndex(
    selection,
    ({ page, rows }) => page.getColumn("playedAt")[rows[rows.length - 1]] >= firstDay,
  );
  const days = splitByTime(selection.slice(firstSliceIndex), (time) =>
    getCalendarRange(time, "day"),
  )
    .filter((day) => day.range.start >= firstDay)
    .reverse();

  let endIndex = 0;
  return days.map((day) => {
    const record = getWinRecord(day.selection);
    const startIndex = endIndex;
    endIndex += record.matchCount;
    return { dayStart: day.range.start, record, matches: matches.slice(startIndex, endIndex) };
  });
};
