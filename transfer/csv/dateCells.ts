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

export type DateCell = { timestamp: number } | { readings: DateReadings; clock: ClockTime | null };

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

/** Parses a time of day in an ISO, English or Japanese spelling. */
export const parseClockCell = (text: string): ClockTime | undefined =>
  parseClockTime(text) ??
  parseClockTime(
    normalizeName(text)
      .replace(/^(\d{2})(\d{2})(\d{2})(?!\d)/, "$1:$2:$3")
      .replace(/時(\d{1,2})分?/, (_, minute: string) => `:${minute.padStart(2, "0")} `)
      .replace(/ (\d{1,2})秒/, (_, second: string) => `:${second.padStart(2, "0")}`)
      .replace(/^午前 ?(\S+) ?/, "$1 am")
      .replace(/^午後 ?(\S+) ?/, "$1 pm")
      .replace(/jst$/, "+09:00"),
  );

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

/** Returns undefined if `text` is not a valid date in any order. */
export const parseDateCell = (text: string): DateCell | undefined => {
  const cell = normalizeName(text).replace(WEEKDAY_PATTERN, "");
  if (UNIX_SECONDS_PATTERN.test(cell)) return { timestamp: Math.round(Number(cell) * 1000) };
  if (UNIX_MILLISECONDS_PATTERN.test(cell)) return { timestamp: Number(cell) };

  const [readings, rest = ""] = splitDate(cell) ?? [];
  if (!readings || !DATE_ORDERS.some((order) => readings[order])) return undefined;
  if (rest === "") return { readings, clock: null };
  const clock = parseClockCell(rest.replace(/^(t|,? at |,? ?)/, ""));
  return clock && { readings, clock };
};

const isSameDate = (left: CalendarDate | undefined, right: CalendarDate | undefined) =>
  left?.year === right?.year && left?.month === right?.month && left?.day === right?.day;

/** The orders that the column of `cells` may be in. More than one means that the user must say. */
export const inferDateOrders = (cells: (DateCell | undefined)[]): DateOrder[] => {
  const column = cells.flatMap((cell) => (cell && "readings" in cell ? [cell.readings] : []));
  const orders = DATE_ORDERS.filter((order) => column.every((readings) => readings[order]));
  if (orders.length === 0) {
    // The column contradicts itself, so offer each order that some cell needs.
    const decisiveCells = column.filter((readings) =>
      DATE_ORDERS.some((order) => !readings[order]),
    );
    return DATE_ORDERS.filter((order) => decisiveCells.some((readings) => readings[order]));
  }
  const doOrdersAgree = column.every((readings) =>
    orders.every((order) => isSameDate(readings[order], readings[orders[0]])),
  );
  return doOrdersAgree ? [orders[0]] : orders;
};

const isLocalMidnight = ({ hour, minute, second, millisecond, offsetMinutes }: ClockTime) =>
  hour + minute + second + millisecond === 0 && offsetMinutes === null;

/** Whether the column's times are only the "00:00:00" that spreadsheets append to plain dates. */
export const hasOnlyMidnightClocks = (cells: (DateCell | undefined)[]): boolean =>
  cells.length > 1 &&
  cells.every((cell) => !cell || ("clock" in cell && (!cell.clock || isLocalMidnight(cell.clock))));
