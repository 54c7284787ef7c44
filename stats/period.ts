import {
  type DayNumber,
  type TimeRange,
  addDays,
  getCalendarRange,
  getDayNumber,
  getDayNumberStart,
} from "../utils/calendar";

export const RELATIVE_PERIODS = ["today", "last7Days", "last30Days", "all"] as const;
export type RelativePeriod = (typeof RELATIVE_PERIODS)[number];

/** Both days are included. */
export interface CustomPeriod {
  firstDay: DayNumber;
  lastDay: DayNumber;
}

export type Period = RelativePeriod | CustomPeriod;

export const ALL_TIME: TimeRange = { start: -Infinity, end: Infinity };

const DAY_COUNTS = { today: 1, last7Days: 7, last30Days: 30 };

export const getPeriodRange = (period: Period, now: number): TimeRange => {
  if (period === "all") return ALL_TIME;
  if (typeof period === "object") {
    return {
      start: getDayNumberStart(period.firstDay),
      end: getDayNumberStart(period.lastDay + 1),
    };
  }
  return { start: addDays(now, 1 - DAY_COUNTS[period]), end: addDays(now, 1) };
};

export const toCustomPeriod = ({ start, end }: TimeRange): CustomPeriod => ({
  firstDay: getDayNumber(start),
  lastDay: getDayNumber(end - 1),
});

export const intersectRanges = (left: TimeRange, right: TimeRange): TimeRange => ({
  start: Math.max(left.start, right.start),
  end: Math.min(left.end, right.end),
});

/** The season that contains `now`, and the one before it. */
export const getRecentSeasons = (
  now: number,
): Record<"thisSeason" | "lastSeason", CustomPeriod> => {
  const getSeason = (time: number) => toCustomPeriod(getCalendarRange(time, "season"));
  return {
    thisSeason: getSeason(now),
    lastSeason: getSeason(getCalendarRange(now, "season").start - 1),
  };
};
