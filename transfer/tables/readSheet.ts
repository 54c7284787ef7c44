import { dropDuplicates } from "../../utils/collections";
import { type ProgressListener, processInBatches, scaleProgress } from "../../utils/progress";
import { normalizeName } from "../../utils/text";
import type { SourceRow } from "../import/sourceRow";
import { isBlankCell, isErrorCell, parseOutcomeCell } from "./cells";
import { type ColumnMapping, REQUIRED_TABLE_FIELDS, type TableField } from "./headings";
import { type OutcomeWords, createRecordParser } from "./parseRecord";
import { type TimeAnswers, type TimeQuestion, createTimeParser } from "./parseTimes";
import { type TableRecord, readRecords } from "./readRecords";
import type { Table, TableSheet } from "./table";

export interface SheetAnswers extends TimeAnswers {
  /** Replaces the detected columns. */
  columns?: ColumnMapping;
  outcomeWords?: OutcomeWords;
}

export interface SheetReading {
  sheet: TableSheet;
  table: Table;
  answers: SheetAnswers;
  columns: ColumnMapping;
  /** A required field that has no column. */
  missingField?: TableField;
  /** The answered ones included. */
  questions: TimeQuestion[];
  /** Result words that only the user can interpret. Until then, their rows are left out. */
  unknownWords: string[];
  /** Undefined until the sheet can be read without guessing. */
  rows?: SourceRow[];
}

// An answer that changes no column does not need the file to be read again.
const latestRecords = new WeakMap<Table, { columns: ColumnMapping; records: TableRecord[] }>();

const listUnknownWords = (records: TableRecord[]) => {
  const words = new Set(
    records
      .filter(({ cells, defect }) => cells.stageId !== "" && !defect)
      .map(({ cells }) => cells.outcome),
  );
  return dropDuplicates(Array.from(words), normalizeName).filter(
    (word) => !isBlankCell(word) && !isErrorCell(word) && !parseOutcomeCell(word),
  );
};

export const findMissingField = (columns: ColumnMapping) =>
  REQUIRED_TABLE_FIELDS.find((field) => columns[field] === undefined);

export const readSheet = async (
  sheet: TableSheet,
  answers: SheetAnswers,
  now: number,
  onProgress?: ProgressListener,
): Promise<SheetReading> => {
  const table = await sheet.loadTable();
  const columns = answers.columns ?? table.detectedColumns;
  const reading = {
    sheet,
    table,
    answers,
    columns,
    missingField: findMissingField(columns),
    questions: [],
    unknownWords: [],
  };
  if (reading.missingField) return reading;

  const cached = latestRecords.get(table);
  const records =
    cached?.columns === columns
      ? cached.records
      : await readRecords(table, columns, scaleProgress(onProgress, 0, 0.5));
  latestRecords.set(table, { columns, records });
  if (records.length === 0) return { ...reading, rows: [] };

  const { questions, parseTime } = await createTimeParser(
    records,
    answers,
    now,
    scaleProgress(onProgress, 0.5, 0.7),
  );
  if (!parseTime) return { ...reading, questions };

  const parseRecord = createRecordParser(sheet, answers.outcomeWords);
  const rows: SourceRow[] = [];
  await processInBatches(
    records,
    (record, index) => rows.push(parseRecord(record, parseTime(index))),
    scaleProgress(onProgress, 0.7, 1),
  );
  return { ...reading, questions, unknownWords: listUnknownWords(records), rows };
};
