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

/** The days of `range` that also belong to `period`. */
export const intersectPeriod = (period: Period, range: TimeRange, now: number): CustomPeriod => {
  const { start, end } = getPeriodRange(period, now);
  return {
    firstDay: getDayNumber(Math.max(start, range.start)),
    lastDay: getDayNumber(Math.min(end, range.end) - 1),
  };
};

/** The season that contains `now`, and the one before it. */
export const getRecentSeasons = (
  now: number,
): Record<"thisSeason" | "lastSeason", CustomPeriod> => {
  const getSeason = (time: number) => intersectPeriod("all", getCalendarRange(time, "season"), now);
  return {
    thisSeason: getSeason(now),
    lastSeason: getSeason(getCalendarRange(now, "season").start - 1),
  };
};
