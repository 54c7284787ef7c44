import { normalizeName } from "../../utils/text";
import {
  type CalendarDate,
  type ClockTime,
  isValidDate,
  parseClockTime,
} from "../../utils/timestamp";

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a cell means under each order in which it is valid. */
export type DateReadings = Partial<Record<DateOrder, CalendarDate>>;

export interface CalendarCell {
  /** Without `hasYear`, these are in `PLACEHOLDER_YEAR`. */
  readings: DateReadings;
  hasYear: boolean;
  /** Null if the cell has no time, and undefined if its time cannot be read. */
  clock: ClockTime | null | undefined;
}

export type DateCell = { timestamp: number } | CalendarCell;

// A leap year, so that 29 February is valid.
export const PLACEHOLDER_YEAR = 2000;

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );

const UNIX_SECONDS_PATTERN = /^\d{9,10}(\.\d+)?$/;
const UNIX_MILLISECONDS_PATTERN = /^\d{13}$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? | ?\([月火水木金土日]\)/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})(?!\d)日?(.*)$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})(?!\d)(.*)$/;
const NUMERIC_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{1,2})(?!\d)(.*)$/;
const DAY_AND_NAME_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]{3,})[-/., ]+(\d{4}|\d{2})(?![\d:])(.*)$/;
const NAME_AND_DAY_PATTERN =
  /^([a-z]{3,})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d{2})(?![\d:])(.*)$/;

const YEARLESS_PATTERNS: [RegExp, string][] = [
  [/^\d{1,2}月 ?\d{1,2}日?/, `${PLACEHOLDER_YEAR}年$&`],
  [/^(\d{1,2}[-/.]\d{1,2})\.?(?= |$)/, `$1/${PLACEHOLDER_YEAR}`],
  [
    /^(\d{1,2}[a-z]{0,2}[-. ]*[a-z]{3,}|[a-z]{3,}[-. ]+\d{1,2}[a-z]{0,2})(?=[ ,]|$)/,
    `$1 ${PLACEHOLDER_YEAR}`,
  ],
];

// A late evening's log may count on past midnight, as in "24:05".
const LATE_HOUR_PATTERN = /^2[4-9](?=:)/;

const normalizeClockText = (text: string) =>
  normalizeName(text)
    .replace(/^(\d{2})(\d{2})(\d{2})(?!\d)/, "$1:$2:$3")
    .replace(/^(\d{1,2})[.h](\d{2})(?![\d.])/, "$1:$2")
    .replace(/^(\d{1,2}) ?([ap]\.?m)/, "$1:00 $2")
    .replace(/時(\d{0,2})分?/, (_, minute: string) => `:${minute.padStart(2, "0")} `)
    .replace(/ (\d{1,2})秒/, (_, second: string) => `:${second.padStart(2, "0")}`)
    .replace(/^(?:午前|上午) ?(\S+) ?/, "$1 am")
    .replace(/^(?:午後|下午) ?(\S+) ?/, "$1 pm")
    .replace(/jst$/, "+09:00");

/** Parses a time of day in an ISO, English or Japanese spelling. Its hour can be up to 29. */
export const parseClockCell = (text: string): ClockTime | undefined => {
  const plainClock = parseClockTime(text);
  if (plainClock) return plainClock;
  const normalizedText = normalizeClockText(text);
  const lateHour = LATE_HOUR_PATTERN.exec(normalizedText)?.[0];
  const clock = parseClockTime(normalizedText.replace(LATE_HOUR_PATTERN, "23"));
  return clock && lateHour ? { ...clock, hour: Number(lateHour) } : clock;
};

const createDate = (year: string, month: string | number, day: string) => {
  const date = {
    year: Number(year) + (year.length === 2 ? 2000 : 0),
    month: Number(month),
    day: Number(day),
  };
  return isValidDate(date) ? date : undefined;
};

const createNamedDate = (year: string, monthName: string, day: string) =>
  createDate(year, MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1, day);

const createFixedReadings = (date: CalendarDate | undefined): DateReadings => ({
  dayFirst: date,
  monthFirst: date,
  yearFirst: date,
});

/** Splits `cell` into the readings of its date and the text after the date. */
const splitDate = (cell: string): [DateReadings, string] | undefined => {
  let parts = YEAR_FIRST_PATTERN.exec(cell) ?? COMPACT_PATTERN.exec(cell);
  if (parts) return [createFixedReadings(createDate(parts[1], parts[2], parts[3])), parts[4]];
  parts = DAY_AND_NAME_PATTERN.exec(cell);
  if (parts) return [createFixedReadings(createNamedDate(parts[3], parts[2], parts[1])), parts[4]];
  parts = NAME_AND_DAY_PATTERN.exec(cell);
  if (parts) return [createFixedReadings(createNamedDate(parts[3], parts[1], parts[2])), parts[4]];
  parts = NUMERIC_PATTERN.exec(cell);
  if (!parts) return undefined;
  const [, first, second, third, rest] = parts;
  const readings = {
    dayFirst: createDate(third, second, first),
    monthFirst: createDate(third, first, second),
    yearFirst: createDate(first, second, third),
  };
  return [readings, rest];
};

const splitYearlessDate = (cell: string) => {
  const replacement = YEARLESS_PATTERNS.find(([pattern]) => pattern.test(cell));
  return replacement && splitDate(cell.replace(...replacement));
};

/** Returns undefined if `text` is not a valid date in any order. */
export const parseDateCell = (text: string): DateCell | undefined => {
  const cell = normalizeName(text)
    .replace(WEEKDAY_PATTERN, "")
    .replace(/^(\d+)_(\d+)_/, "$1/$2/");
  if (UNIX_SECONDS_PATTERN.test(cell)) return { timestamp: Math.round(Number(cell) * 1000) };
  if (UNIX_MILLISECONDS_PATTERN.test(cell)) return { timestamp: Number(cell) };

  const fullDate = splitDate(cell);
  const [readings, rest = ""] = fullDate ?? splitYearlessDate(cell) ?? [];
  if (!readings || !DATE_ORDERS.some((order) => readings[order])) return undefined;
  const clock = rest === "" ? null : parseClockCell(rest.replace(/^([t_]|,? at |,? ?)/, ""));
  if (clock === undefined && !/^[t, ]/.test(rest)) return undefined;
  return { readings, hasYear: fullDate !== undefined, clock };
};
