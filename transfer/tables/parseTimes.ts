import type { PlayedTime } from "../../models/entities/entities";
import { createDateOnlyTime } from "../../models/history/playedTime";
import { isValidTimestamp } from "../../models/rules/validation";
import { type DayNumber, formatDayNumber } from "../../utils/calendar";
import { type ProgressListener, processInBatches } from "../../utils/progress";
import { createExcerpt } from "../../utils/text";
import { type CalendarDate, createTimestamp, isValidDate } from "../../utils/timestamp";
import type { ProblemReason, RowProblem } from "../import/sourceRow";
import { isBlankCell } from "./cells";
import {
  type CalendarCell,
  type DateCell,
  type DateOrder,
  PLACEHOLDER_YEAR,
  parseClockCell,
  parseDateCell,
} from "./dateCells";
import { hasOnlyMidnightClocks, inferDateOrders, inferYears, toDayNumber } from "./dateColumn";
import type { TableRecord } from "./readRecords";

export const TIME_MEANINGS = ["timeOfDay", "duration"] as const;

export interface TimeAnswers {
  dateOrder?: DateOrder;
  /** Of the first row, if its date has none. */
  year?: number;
  /** Of every row, if the table has no dates. */
  day?: DayNumber;
  timeMeaning?: (typeof TIME_MEANINGS)[number];
}

/** A question that is named after the member of `TimeAnswers` that answers it. */
export type TimeQuestion =
  | { code: "day" }
  | { code: "year" | "timeMeaning"; example: string }
  | { code: "dateOrder"; example: string; orders: DateOrder[] };

export interface ParsedTime {
  time: PlayedTime | null;
  /** Rejects the row if `time` is null, and is otherwise a warning. */
  problem?: RowProblem;
}

// Minutes and seconds up to the length of a match with overtime, also as a spreadsheet saves them.
const DURATION_PATTERN = /^(0?[0-7]:\d\d(:00)?|0?0:0[0-7]:\d\d)$/;
// Spreadsheets count days from either 1900 or 1904, and the file does not say which.
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;

const isCalendarCell = (cell: DateCell | undefined): cell is CalendarCell =>
  cell !== undefined && "readings" in cell;

const createProblem = (
  reason: ProblemReason,
  record: TableRecord,
  field: "playedAt" | "timeOfDay",
): RowProblem => ({
  reason,
  cell: { field, value: createExcerpt(record.cells[field]) },
});

const combineDateAndClock = (
  record: TableRecord,
  date: CalendarDate | undefined,
  ownClock: CalendarCell["clock"],
  usesTimeColumn: boolean,
  now: number,
): ParsedTime => {
  const { playedAt: dateText, timeOfDay: timeText } = record.cells;
  const readsTimeColumn = ownClock === null && usesTimeColumn && !isBlankCell(timeText);
  const clock = readsTimeColumn ? parseClockCell(timeText) : ownClock;
  const time =
    date &&
    isValidDate(date) &&
    (clock
      ? { playedAt: createTimestamp(date, clock), playedOn: null }
      : createDateOnlyTime(toDayNumber(date), now));
  if (!time || !isValidTimestamp(time.playedAt)) {
    return {
      time: null,
      problem: createProblem(
        SERIAL_DATE_PATTERN.test(dateText) ? "serialDate" : "invalidDate",
        record,
        "playedAt",
      ),
    };
  }
  return {
    time,
    problem:
      clock === undefined
        ? createProblem("invalidTime", record, readsTimeColumn ? "timeOfDay" : "playedAt")
        : undefined,
  };
};

/** Lists the questions that the dates and times raise. `parseTime` is there once all are answered. */
export const createTimeParser = async (
  records: TableRecord[],
  answers: TimeAnswers,
  now: number,
  onProgress?: ProgressListener,
) => {
  const example = records.find((record) => record.cells.playedAt !== "")?.cells.playedAt;
  const commonCell =
    example === undefined && answers.day !== undefined
      ? parseDateCell(formatDayNumber(answers.day))
      : undefined;
  const dateCells: (DateCell | undefined)[] = [];
  await processInBatches(
    records,
    (record) => dateCells.push(commonCell ?? parseDateCell(record.cells.playedAt)),
    onProgress,
  );

  const calendarCells = dateCells.filter(isCalendarCell);
  const orders = inferDateOrders(calendarCells);
  const ignoresOwnClocks = hasOnlyMidnightClocks(calendarCells);
  const needsTimeColumn =
    example === undefined || ignoresOwnClocks || calendarCells.some((cell) => cell.clock === null);
  const timeTexts = records
    .map((record) => record.cells.timeOfDay)
    .filter((text) => /\d/.test(text));

  const questions: TimeQuestion[] = [];
  if (example === undefined) questions.push({ code: "day" });
  if (example && orders.length > 1) questions.push({ code: "dateOrder", example, orders });
  if (example && calendarCells[0]?.hasYear === false) questions.push({ code: "year", example });
  if (
    needsTimeColumn &&
    timeTexts.length > 0 &&
    timeTexts.every((text) => DURATION_PATTERN.test(text))
  ) {
    questions.push({ code: "timeMeaning", example: timeTexts[0] });
  }
  if (questions.some(({ code }) => answers[code] === undefined)) return { questions };

  const order = (orders.length > 1 && answers.dateOrder) || orders[0];
  const years = inferYears(calendarCells, order, answers.year ?? PLACEHOLDER_YEAR);
  const parseTime = (index: number): ParsedTime => {
    const cell = dateCells[index];
    if (cell && "timestamp" in cell) return { time: { playedAt: cell.timestamp, playedOn: null } };
    const reading = cell?.readings[order];
    const date = cell && reading && { ...reading, year: years.get(cell) ?? reading.year };
    return combineDateAndClock(
      records[index],
      date,
      ignoresOwnClocks ? null : cell?.clock,
      answers.timeMeaning !== "duration",
      now,
    );
  };
  return { questions, parseTime };
};
