import { MINUTE_MS } from "./calendar";

// `Date` is not trusted to parse: Hermes rolls invalid dates over and reads other formats than V8.

export interface CalendarDate {
  year: number;
  /** From 1 to 12. */
  month: number;
  day: number;
}

export interface ClockTime {
  hour: number;
  minute: number;
  second: number;
  millisecond: number;
  /** Minutes east of UTC, or null for local time. */
  offsetMinutes: number | null;
}

const CLOCK_PATTERN = /^(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,](\d+))?)? ?(?:([ap])\.?m\.?)? ?(.*)$/i;
const OFFSET_PATTERN = /^(?:utc|gmt)?([+-])([01]?\d|2[0-3])(?::?([0-5]\d))?$/i;
const ISO_PATTERN = /^(\d{4})-(\d{2})-(\d{2})[T ](.+)$/i;

/** Returns null for empty text, and undefined for text that is not a UTC offset. */
const parseOffsetMinutes = (text: string): number | null | undefined => {
  if (text === "") return null;
  if (/^(z|utc|gmt)$/i.test(text)) return 0;
  const parts = OFFSET_PATTERN.exec(text);
  if (!parts) return undefined;
  const minutes = Number(parts[2]) * 60 + Number(parts[3] ?? 0);
  return parts[1] === "-" ? -minutes : minutes;
};

/** Parses a time of day such as "21:05", "9:05 PM" or "21:05:30.250+09:00". */
export const parseClockTime = (text: string): ClockTime | undefined => {
  const parts = CLOCK_PATTERN.exec(text);
  if (!parts) return undefined;
  const [, hourText, minuteText, secondText = "0", fraction = "", meridiem, zone] = parts;
  const minute = Number(minuteText);
  const second = Number(secondText);
  const offsetMinutes = parseOffsetMinutes(zone);
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23) || minute > 59 || second > 59) return undefined;
  if (offsetMinutes === undefined) return undefined;
  if (meridiem) hour = (hour % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0);
  const millisecond = Number(fraction.padEnd(3, "0").slice(0, 3));
  return { hour, minute, second, millisecond, offsetMinutes };
};

export const isValidDate = ({ year, month, day }: CalendarDate): boolean =>
  year >= 1000 &&
  month >= 1 &&
  month <= 12 &&
  day >= 1 &&
  Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);

export const createTimestamp = ({ year, month, day }: CalendarDate, clock: ClockTime): number => {
  const { hour, minute, second, millisecond, offsetMinutes } = clock;
  return offsetMinutes === null
    ? new Date(year, month - 1, day, hour, minute, second, millisecond).getTime()
    : Date.UTC(year, month - 1, day, hour, minute, second, millisecond) - offsetMinutes * MINUTE_MS;
};

/** Parses an ISO 8601 date and time that has a UTC offset. A space may replace the "T". */
export const parseIsoTimestamp = (text: string): number | undefined => {
  // Text that survives a round trip is in the one format that every engine parses the same way.
  const nativeDate = new Date(text);
  if (nativeDate.toJSON() === text) return nativeDate.getTime();

  const parts = ISO_PATTERN.exec(text);
  if (!parts) return undefined;
  const date = { year: Number(parts[1]), month: Number(parts[2]), day: Number(parts[3]) };
  const clock = parseClockTime(parts[4]);
  if (!clock || clock.offsetMinutes === null || !isValidDate(date)) return undefined;
  return createTimestamp(date, clock);
};
