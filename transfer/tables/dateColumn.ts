// What can only be told from a whole column of dates.
import { DAY_MS, type DayNumber } from "../../utils/calendar";
import { sumValues } from "../../utils/collections";
import type { CalendarDate, ClockTime } from "../../utils/timestamp";
import { type CalendarCell, DATE_ORDERS, type DateOrder } from "./dateCells";

export const toDayNumber = ({ year, month, day }: CalendarDate): DayNumber =>
  Date.UTC(year, month - 1, day) / DAY_MS;

const isSameDate = (left: CalendarDate | undefined, right: CalendarDate | undefined) =>
  left?.year === right?.year && left?.month === right?.month && left?.day === right?.day;

const countSpannedDays = (cells: CalendarCell[], order: DateOrder) => {
  const days = cells
    .flatMap(({ readings }) => readings[order] ?? [])
    .map(toDayNumber)
    .sort((left, right) => left - right);
  return days[days.length - 1] - days[0];
};

const MAX_TYPO_FRACTION = 0.1;
const MIN_SPAN_RATIO = 3;

/** Whether only a typo may speak against `order`: without a few cells, it brings the dates much closer together. */
const isPlausibleDespiteTypos = (
  cells: CalendarCell[],
  order: DateOrder,
  validOrder: DateOrder,
) => {
  const readableCells = cells.filter(({ readings }) => readings[order]);
  return (
    cells.length - readableCells.length <= Math.max(1, MAX_TYPO_FRACTION * cells.length) &&
    MIN_SPAN_RATIO * countSpannedDays(readableCells, order) <
      countSpannedDays(readableCells, validOrder)
  );
};

/** The orders that the column may be in. More than one means that the user must say. */
export const inferDateOrders = (cells: CalendarCell[]): DateOrder[] => {
  const orders = DATE_ORDERS.filter((order) => cells.every(({ readings }) => readings[order]));
  if (orders.length === 0) {
    // The column contradicts itself, so offer each order that some cell needs.
    const decisiveCells = cells.filter(({ readings }) =>
      DATE_ORDERS.some((order) => !readings[order]),
    );
    return DATE_ORDERS.filter((order) => decisiveCells.some(({ readings }) => readings[order]));
  }
  if (orders.length === 1) {
    return DATE_ORDERS.filter(
      (order) => order === orders[0] || isPlausibleDespiteTypos(cells, order, orders[0]),
    );
  }
  const doOrdersAgree = cells.every(({ readings }) =>
    orders.every((order) => isSameDate(readings[order], readings[orders[0]])),
  );
  return doOrdersAgree ? [orders[0]] : orders;
};

const isLocalMidnight = ({ hour, minute, second, millisecond, offsetMinutes }: ClockTime) =>
  hour + minute + second + millisecond === 0 && offsetMinutes === null;

/** Whether the column's times are only the "00:00:00" that spreadsheets append to plain dates. */
export const hasOnlyMidnightClocks = (cells: CalendarCell[]): boolean =>
  cells.length > 1 &&
  cells.every(({ clock }) => clock === null || (clock && isLocalMidnight(clock)));

const HALF_YEAR_MONTHS = 6;

/** The year of each cell that lacks one: that of the row above, moved on where the year turns. */
export const inferYears = (
  cells: CalendarCell[],
  order: DateOrder,
  firstYear: number,
): Map<CalendarCell, number> => {
  const years = new Map<CalendarCell, number>();
  if (cells.every((cell) => cell.hasYear)) return years;
  const entries = cells.flatMap((cell) =>
    cell.readings[order] ? [{ cell, ...cell.readings[order] }] : [],
  );
  const steps = entries.map(({ month, day }, index) => {
    const previous = entries[Math.max(index - 1, 0)];
    return {
      direction: Math.sign(month - previous.month || day - previous.day),
      isLong: Math.abs(month - previous.month) > HALF_YEAR_MONTHS,
    };
  });
  const direction =
    sumValues(steps.map((step) => (step.isLong ? -step.direction : step.direction))) < 0 ? -1 : 1;

  let year = firstYear;
  entries.forEach((entry, index) => {
    if (entry.cell.hasYear) year = entry.year;
    else if (steps[index].isLong && steps[index].direction !== direction) year += direction;
    years.set(entry.cell, year);
  });
  return years;
};
