import { MAX_MATCHES } from "../../models/rules/limits";
import type { FileError } from "../../models/services/fileErrors";
import { formatIsoDate, getDayNumberStart } from "../../utils/calendar";
import { createRecord } from "../../utils/collections";
import { type ProgressListener, processInBatches, scaleProgress } from "../../utils/progress";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import { type DateOrder, hasOnlyMidnightClocks, inferDateOrders, parseDateCell } from "./dateCells";
import { CSV_FIELDS, type ColumnMapping, type CsvField, REQUIRED_CSV_FIELDS } from "./headings";
import type { CsvSource } from "./openCsv";
import { type CsvMatch, type CsvRecord, type RejectedRow, createRecordParser } from "./parseRecord";
import { type CsvRow, isBlankRow, processRows } from "./rows";

export interface CsvOptions {
  columns: ColumnMapping;
  /** The user's answer, if the date column has more than one possible order. */
  dateOrder?: DateOrder;
  /** The date of every match, if there is no date column. */
  fallbackDay?: number;
}

/** What the user must answer before the file can be read without guessing. */
export type CsvQuestion =
  { code: "missingColumn"; field: CsvField } | { code: "missingDate" } | { code: "ambiguousDates" };

export interface CsvReading {
  /** While there is a question, `matches` and `rejectedRows` are empty. */
  question?: CsvQuestion;
  possibleDateOrders: DateOrder[];
  matches: CsvMatch[];
  rejectedRows: RejectedRow[];
}

// Leaves room for rows that are left out, and bounds the memory that a wrong file can take.
const MAX_ROW_COUNT = 1.25 * MAX_MATCHES;

const readRecords = async (
  source: CsvSource,
  { columns, fallbackDay }: CsvOptions,
  onProgress?: ProgressListener,
): Promise<Result<CsvRecord[], FileError>> => {
  const fallbackDate =
    fallbackDay === undefined ? "" : formatIsoDate(getDayNumberStart(fallbackDay));
  const records: CsvRecord[] = [];
  const rowKeys = new Set<string>();
  const addRow = (row: CsvRow): FileError | undefined => {
    const { line } = row;
    if (line < source.firstDataLine || isBlankRow(row)) return undefined;
    if (row.hasUnbalancedQuote) return { code: "unbalancedQuote", line };
    if (records.length >= MAX_ROW_COUNT) return { code: "tooManyMatches" };

    const cells = createRecord(CSV_FIELDS, (field) => {
      const column = columns[field];
      return column === undefined ? "" : (row.cells[column] ?? "");
    });
    const rowKey = row.cells.join("\0");
    records.push({
      line,
      cells,
      dateCell: parseDateCell(columns.playedAt === undefined ? fallbackDate : cells.playedAt),
      hasExtraCells: row.cells.slice(source.headings.length).some((cell) => cell !== ""),
      equalsEarlierRow: rowKeys.has(rowKey),
    });
    rowKeys.add(rowKey);
    return undefined;
  };

  const error = await processRows(source.text, source.delimiter, addRow, onProgress);
  if (error) return createFailure(error);
  return records.length > 0 ? createSuccess(records) : createFailure({ code: "noRows" });
};

const createQuestion = (question: CsvQuestion, possibleDateOrders: DateOrder[] = []) =>
  createSuccess<CsvReading>({ question, possibleDateOrders, matches: [], rejectedRows: [] });

export const readCsv = async (
  source: CsvSource,
  options: CsvOptions,
  now: number,
  onProgress?: ProgressListener,
): Promise<Result<CsvReading, FileError>> => {
  const missingField = REQUIRED_CSV_FIELDS.find((field) => options.columns[field] === undefined);
  if (missingField) return createQuestion({ code: "missingColumn", field: missingField });
  if (options.columns.playedAt === undefined && options.fallbackDay === undefined) {
    return createQuestion({ code: "missingDate" });
  }

  const records = await readRecords(source, options, scaleProgress(onProgress, 0, 0.7));
  if (!records.ok) return records;

  const dateCells = records.value.map((record) => record.dateCell);
  const possibleDateOrders = inferDateOrders(dateCells);
  const dateOrder = possibleDateOrders.length === 1 ? possibleDateOrders[0] : options.dateOrder;
  if (!dateOrder) return createQuestion({ code: "ambiguousDates" }, possibleDateOrders);

  const parseRecord = createRecordParser(
    { order: dateOrder, ignoresClocks: hasOnlyMidnightClocks(dateCells) },
    now,
  );
  const matches: CsvMatch[] = [];
  const rejectedRows: RejectedRow[] = [];
  const addRecord = (record: CsvRecord) => {
    const result = parseRecord(record);
    if (result.ok) matches.push(result.value);
    else rejectedRows.push(result.error);
  };
  await processInBatches(records.value, addRecord, scaleProgress(onProgress, 0.7, 1));
  if (matches.length > MAX_MATCHES) return createFailure({ code: "tooManyMatches" });
  return createSuccess({ possibleDateOrders, matches, rejectedRows });
};
