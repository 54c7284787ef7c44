import { getLanguageTag } from "./locale";

const DATE_OPTIONS = { year: "numeric", month: "short", day: "numeric" } as const;
const TIME_OPTIONS = { hour: "numeric", minute: "2-digit" } as const;

const DATE_STYLES = {
  time: TIME_OPTIONS,
  hour: { hour: "numeric" },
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

export interface ClockSettings {
  /** Changes with the device's time zone. */
  timeZoneKey: string;
  /** Null if the device does not say, which leaves it to the locale. */
  uses24HourClock: boolean | null;
}

let clockSettings: ClockSettings = { timeZoneKey: "", uses24HourClock: null };

/** Returns the same object for as long as the settings are the same. */
export const applyClockSettings = (settings: ClockSettings): ClockSettings => {
  if (JSON.stringify(settings) !== JSON.stringify(clockSettings)) {
    clockSettings = settings;
    formatters.clear();
  }
  return clockSettings;
};

const createFormatter = (options: Intl.DateTimeFormatOptions) => {
  const { uses24HourClock } = clockSettings;
  const hourCycle = uses24HourClock ? "h23" : "h12";
  return new Intl.DateTimeFormat(getLanguageTag(), {
    ...options,
    ...(uses24HourClock !== null && { hourCycle }),
  });
};

export const formatDate = (time: number, style: keyof typeof DATE_STYLES): string => {
  const key = `${getLanguageTag()}:${style}`;
  const formatter = formatters.get(key) ?? createFormatter(DATE_STYLES[style]);
  formatters.set(key, formatter);
  return formatter.format(time);
};

export const formatHour = (hour: number): string =>
  formatDate(new Date(2024, 0, 1, hour).getTime(), "hour");

export const is24HourClock = (): boolean =>
  clockSettings.uses24HourClock ?? formatHour(13).includes("13");

export const formatDateRange = (firstDay: number, lastDay: number): string =>
  Array.from(new Set([formatDate(firstDay, "date"), formatDate(lastDay, "date")])).join(" – ");

/** From Monday to Sunday. */
export const listWeekdayNames = (style: "weekday" | "shortWeekday"): string[] =>
  // 1 January 2024 was a Monday.
  Array.from({ length: 7 }, (_, index) =>
    formatDate(new Date(2024, 0, 1 + index).getTime(), style),
  );
