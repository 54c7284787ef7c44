import { getWeekdayIndex } from "../../utils/calendar";
import { memoizeByReference } from "../../utils/memoize";
import {
  type MatchSelection,
  type PageSlice,
  joinSelections,
  narrowSelection,
  splitByTime,
} from "../selection";
import { type WinRecord, addWinRecord, createWinRecord, getWinRecord } from "../winRecord";
import type { Split } from "./split";

/** The four six-hour parts of a local day, from midnight. */
export const DAY_PARTS = ["night", "morning", "afternoon", "evening"] as const;
export const HOURS_PER_PART = 6;
const DAYS_PER_WEEK = 7;

/** The matches of one part of one day. */
interface DayPartBucket {
  part: number;
  weekday: number;
  selection: MatchSelection;
  record: WinRecord;
}

/** From `time` to the end of its part of the day. */
const getDayPartRange = (time: number) => {
  const date = new Date(time);
  const part = Math.floor(date.getHours() / HOURS_PER_PART);
  const weekday = getWeekdayIndex(date);
  return { part, weekday, start: time, end: date.setHours((part + 1) * HOURS_PER_PART, 0, 0, 0) };
};

// Local times are slow to compute, so both splits share them.
const listBuckets = memoizeByReference((allMatches: MatchSelection): DayPartBucket[] =>
  splitByTime(allMatches, getDayPartRange).map(({ range: { part, weekday }, selection }) => ({
    part,
    weekday,
    selection,
    record: getWinRecord(selection),
  })),
);

const splitBuckets = (
  buckets: DayPartBucket[],
  key: "part" | "weekday",
  groupCount: number,
): Split => {
  const records = Array.from({ length: groupCount }, createWinRecord);
  for (const bucket of buckets) addWinRecord(records[bucket[key]], bucket.record);
  const selectGroup = (index: number) =>
    joinSelections(
      buckets.filter((bucket) => bucket[key] === index).map((bucket) => bucket.selection),
    );
  return { records, selectGroup };
};

const hasDateOnlyRows = ({ page }: PageSlice) => page.header.hasDateOnlyRows;

const dropDateOnlyMatches = (bucket: DayPartBucket): DayPartBucket => {
  if (!bucket.selection.some(hasDateOnlyRows)) return bucket;
  const selection = narrowSelection(bucket.selection, ({ page, rows }) => {
    const playedOn = page.getColumn("playedOn");
    return rows.filter((row) => playedOn[row] === null);
  });
  return { ...bucket, selection, record: getWinRecord(selection) };
};

/** In the order of `DAY_PARTS`, without date-only matches. */
export const splitByDayPart = (selection: MatchSelection): Split =>
  splitBuckets(listBuckets(selection).map(dropDateOnlyMatches), "part", DAY_PARTS.length);

/** From Monday to Sunday. */
export const splitByWeekday = (selection: MatchSelection): Split =>
  splitBuckets(listBuckets(selection), "weekday", DAYS_PER_WEEK);
