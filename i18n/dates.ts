import { getLanguageTag } from "./translate";

const DATE_OPTIONS = { year: "numeric", month: "short", day: "numeric" } as const;
const TIME_OPTIONS = { hour: "numeric", minute: "2-digit" } as const;

const DATE_STYLES = {
  time: TIME_OPTIONS,
  date: DATE_OPTIONS,
  dateAndTime: { ...DATE_OPTIONS, ...TIME_OPTIONS },
  dateAndWeekday: { ...DATE_OPTIONS, weekday: "short" },
  monthAndDay: { month: "short", day: "numeric" },
  yearAndMonth: { year: "numeric", month: "short" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Creating a formatter is slow. Each one keeps the time zone in which it was created.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** The UTC offsets of January and July, which change if the device's time zone does. */
const getTimeZoneKey = () =>
  [0, 6].map((month) => new Date(2025, month).getTimezoneOffset()).join();

export const formatDate = (time: number, style: keyof typeof DATE_STYLES): string => {
  const key = `${getLanguageTag()}:${style}:${getTimeZoneKey()}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(getLanguageTag(), DATE_STYLES[style]);
  formatters.set(key, formatter);
  return formatter.format(time);
};

export const formatDateRange = (firstDay: number, lastDay: number): string =>
  Array.from(new Set([formatDate(firstDay, "date"), formatDate(lastDay, "date")])).join(" – ");

/** From Monday to Sunday. */
export const listWeekdayNames = (style: "weekday" | "shortWeekday"): string[] =>
  // 1 January 2024 was a Monday.
  Array.from({ length: 7 }, (_, index) =>
    formatDate(new Date(2024, 0, 1 + index).getTime(), style),
  );
