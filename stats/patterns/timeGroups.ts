import { getWeekdayIndex } from "../../utils/calendar";
import { memoizeByReference } from "../../utils/memoize";
import { type MatchSelection, type PageSlice, narrowSelection, splitByTime } from "../selection";

/** The four six-hour parts of a local day, from midnight. */
export const DAY_PARTS = ["night", "morning", "afternoon", "evening"] as const;
export const HOURS_PER_PART = 6;

const DAYS_PER_WEEK = 7;

/** From `time` to the end of its part of the day. */
const getDayPartRange = (time: number) => {
  const date = new Date(time);
  const part = Math.floor(date.getHours() / HOURS_PER_PART);
  return {
    part,
    weekday: getWeekdayIndex(date),
    start: time,
    end: date.setHours((part + 1) * HOURS_PER_PART, 0, 0, 0),
  };
};

// Local times are slow to compute, so both splits share them.
const getDayPartBuckets = memoizeByReference((selection: MatchSelection) =>
  splitByTime(selection, getDayPartRange),
);

const groupBuckets = (
  selection: MatchSelection,
  key: "part" | "weekday",
  groupCount: number,
): MatchSelection[] => {
  const groups = Array.from({ length: groupCount }, (): PageSlice[] => []);
  for (const bucket of getDayPartBuckets(selection)) {
    const slices = groups[bucket.range[key]];
    for (const { page, rows } of bucket.selection) {
      const lastSlice: PageSlice | undefined = slices[slices.length - 1];
      if (lastSlice?.page === page) lastSlice.rows = lastSlice.rows.concat(rows);
      else slices.push({ page, rows });
    }
  }
  return groups;
};

const dropDateOnlyMatches = (selection: MatchSelection) =>
  selection.some(({ page }) => page.header.hasDateOnlyRows)
    ? narrowSelection(selection, ({ page, rows }) => {
        const playedOn = page.getColumn("playedOn");
        return page.header.hasDateOnlyRows ? rows.filter((row) => playedOn[row] === null) : rows;
      })
    : selection;

/** In the order of `DAY_PARTS`, without date-only matches. */
export const splitByDayPart = (selection: MatchSelection): MatchSelection[] =>
  groupBuckets(selection, "part", DAY_PARTS.length).map(dropDateOnlyMatches);

/** From Monday to Sunday. */
export const splitByWeekday = (selection: MatchSelection): MatchSelection[] =>
  groupBuckets(selection, "weekday", DAYS_PER_WEEK);
