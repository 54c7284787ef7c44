import { HOUR_MS } from "../../../utils/calendar";

// A time without a date counts from day zero of the workbook's 1900 or 1904 date system.
const EPOCH_1900 = Date.UTC(1899, 11, 30);
const EPOCH_1904 = Date.UTC(1904, 0, 1);
const MIN_DATE = Date.UTC(1905, 0, 1);
// Fewer than a double holds, so that a formula's 2143.4999999999995 is 2143.5.
const SIGNIFICANT_DIGITS = 14;

/** A workbook's dates are wall-clock times, which the library returns as if they were UTC. */
const formatWallClock = (date: Date): string => {
  const time = Math.round(date.getTime() / 1000) * 1000;
  const [day, clock = ""] = (new Date(time).toJSON() ?? "").slice(0, 19).split("T");
  if (time < MIN_DATE) {
    const hours = Math.floor((time - (time < EPOCH_1904 ? EPOCH_1900 : EPOCH_1904)) / HOUR_MS);
    return hours + clock.slice(2);
  }
  return clock === "00:00:00" ? day : `${day} ${clock}`.trim();
};

/** The cell as a CSV file would hold it. */
export const formatWorkbookCell = (value: unknown): string => {
  if (value instanceof Date) return formatWallClock(value);
  return String(
    typeof value === "number" ? Number(value.toPrecision(SIGNIFICANT_DIGITS)) : (value ?? ""),
  );
};
