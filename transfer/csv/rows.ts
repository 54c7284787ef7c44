import Papa from "papaparse";
import type { FileError } from "../../models/services/fileErrors";
import { type ProgressListener, createCheckpoint } from "../../utils/progress";

export interface CsvRow {
  /** Trimmed. */
  cells: string[];
  /** The line on which the row starts, from 1. */
  line: number;
  /** The offset in the parsed text at which the row starts. */
  offset: number;
  hasUnbalancedQuote: boolean;
}

const WINDOW_LENGTH = 64 * 1024;
// Only an unclosed quote makes a real row this long.
const MAX_ROW_LENGTH = 16 * WINDOW_LENGTH;

export const isBlankRow = (row: CsvRow): boolean => row.cells.every((cell) => cell === "");

/** Papa Parse sees a quote as the start of a quoted cell only directly after a delimiter. */
export const removeSpacesBeforeQuotes = (text: string, delimiter: string): string =>
  text.includes(' "')
    ? text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "gm"), "$1$2")
    : text;

/** Parses `text`, whose line ends must be "\n". */
export const parseRows = (text: string, delimiter: string, firstLine = 1): CsvRow[] => {
  const rows: CsvRow[] = [];
  let line = firstLine;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step: ({ data, errors, meta }) => {
      const cells = data.map((cell) => cell.trim());
      rows.push({ cells, line, offset, hasUnbalancedQuote: errors.length > 0 });
      line += text.slice(offset, meta.cursor).split("\n").length - 1;
      offset = meta.cursor;
    },
  });
  return rows;
};

/**
 * Calls `processRow` for each row of `text` until it returns an error. Parses one window of text
 * at a time, so that a file with hundreds of columns is never in memory as cells.
 */
export const processRows = async (
  text: string,
  delimiter: string,
  processRow: (row: CsvRow) => FileError | undefined,
  onProgress?: ProgressListener,
): Promise<FileError | undefined> => {
  const yieldIfDue = createCheckpoint(onProgress);
  let start = 0;
  let line = 1;
  let windowLength = WINDOW_LENGTH;
  while (true) {
    const end = start + windowLength;
    const rows = parseRows(text.slice(start, end), delimiter, line);
    const cutRow = end < text.length ? rows.pop() : undefined;
    for (const row of rows) {
      const error = processRow(row);
      if (error) return error;
    }
    if (!cutRow) return undefined;
    start += cutRow.offset;
    line = cutRow.line;
    windowLength = rows.length === 0 ? 2 * windowLength : WINDOW_LENGTH;
    if (windowLength > MAX_ROW_LENGTH) return { code: "unbalancedQuote", line };
    await yieldIfDue(start / text.length);
  }
};
