import dayjs from "dayjs";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds. `start` is inclusive and `end` is exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

export const CALENDAR_UNITS = ["day", "week", "month", "season"] as const;
export type CalendarUnit = (typeof CALENDAR_UNITS)[number];

/** The local weekday of `date`, from 0 for Monday to 6 for Sunday. */
export const getWeekdayIndex = (date: Date): number => (date.getDay() + 6) % 7;

/**
 * The local day, week (from Monday), month or season that contains `time`. This runs for every
 * day of a history, so it uses `Date`, which is ten times faster than dayjs on Hermes.
 */
export const getCalendarRange = (time: number, unit: CalendarUnit): TimeRange => {
  const date = new Date(time);
  const year = date.getFullYear();
  const month = date.getMonth();
  if (unit === "season") {
    // Seasons start in March, June, September and December.
    const firstMonth = month - ((month + 1) % 3);
    return {
      start: new Date(year, firstMonth).getTime(),
      end: new Date(year, firstMonth + 3).getTime(),
    };
  }
  if (unit === "month") {
    return { start: new Date(year, month).getTime(), end: new Date(year, month + 1).getTime() };
  }
  const firstDay = date.getDate() - (unit === "week" ? getWeekdayIndex(date) : 0);
  const dayCount = unit === "week" ? 7 : 1;
  return {
    start: new Date(year, month, firstDay).getTime(),
    end: new Date(year, month, firstDay + dayCount).getTime(),
  };
};

export const getDayStart = (time: number): number => getCalendarRange(time, "day").start;

/** The start of the local day that is `dayCount` calendar days after the day of `time`. */
export const addDays = (time: number, dayCount: number): number =>
  getDayStart(dayjs(time).hour(12).add(dayCount, "day").valueOf());

/** A calendar date, as days since 1 January 1970. Unlike a time, it is the same in every zone. */
export type DayNumber = number;

/** The local date of `time`. */
export const getDayNumber = (time: number): DayNumber =>
  Math.floor((time - new Date(time).getTimezoneOffset() * MINUTE_MS) / DAY_MS);

/** The time at which `day` starts in the local zone. */
export const getDayNumberStart = (day: DayNumber): number => new Date(1970, 0, 1 + day).getTime();

/** YYYY-MM-DD */
export const formatDayNumber = (day: DayNumber): string =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);

export const setTimeOfDay = (time: number, hour: number, minute = 0): number =>
  new Date(time).setHours(hour, minute, 0, 0);

/** The local time of `time` in ISO 8601, with its UTC offset. */
export const formatLocalIsoTime = (time: number): string => {
  const offsetMs = -new Date(time).getTimezoneOffset() * MINUTE_MS;
  const offset =
    (offsetMs < 0 ? "-" : "+") + new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return new Date(time + offsetMs).toISOString().replace(/(\.000)?Z/, offset);
};

/** The local date of `time` as YYYY-MM-DD. */
export const formatIsoDate = (time: number): string => formatLocalIsoTime(time).slice(0, 10);
