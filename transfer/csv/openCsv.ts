import type { FileError } from "../../models/services/fileErrors";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import { parseOutcomeCell } from "./cells";
import { parseClockCell } from "./dateCells";
import { type ColumnMapping, type CsvField, matchHeadings } from "./headings";
import { type CsvRow, isBlankRow, parseRows, removeSpacesBeforeQuotes } from "./rows";

/** A CSV file whose delimiter and header are known. */
export interface CsvSource {
  text: string;
  delimiter: string;
  /** One per column. All are empty if the file has no header. */
  headings: string[];
  /** The first non-empty value of each column. */
  examples: string[];
  firstDataLine: number;
  detectedColumns: ColumnMapping;
}

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 64 * 1024;
const MAX_SAMPLE_ROWS = 50;
// One known heading is not enough, because "win" is also a value.
const MIN_KNOWN_HEADINGS = 2;

// Blank, or minutes and seconds up to the length of a match with overtime.
const DURATION_PATTERN = /^([0-6]:\d\d)?$/;

interface HeaderCandidate {
  delimiter: string;
  /** The candidate row, followed by the rest of the sample. */
  rows: CsvRow[];
  knownHeadingCount: number;
  filledCellCount: number;
}

const listHeaderCandidates = (sample: string, delimiter: string): HeaderCandidate[] => {
  const rows = parseRows(removeSpacesBeforeQuotes(sample, delimiter), delimiter)
    .filter((row) => !isBlankRow(row))
    .slice(0, MAX_SAMPLE_ROWS);
  return rows
    .map((row, index) => ({
      delimiter,
      rows: rows.slice(index),
      knownHeadingCount: new Set(Object.values(matchHeadings(row.cells))).size,
      filledCellCount: row.cells.filter((cell) => cell !== "").length,
    }))
    .filter((candidate) => candidate.filledCellCount >= 2);
};

/** The row with the most known headings or, failing that, the first row that has several cells. */
const findHeader = (text: string): HeaderCandidate | undefined => {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidateLists = DELIMITERS.map((delimiter) => listHeaderCandidates(sample, delimiter));
  const [recognisedCandidate] = candidateLists
    .flat()
    .filter((candidate) => candidate.knownHeadingCount >= MIN_KNOWN_HEADINGS)
    .sort((left, right) => right.knownHeadingCount - left.knownHeadingCount);
  const [widestCandidate] = candidateLists
    .flatMap((candidates) => candidates.slice(0, 1))
    .sort((left, right) => right.filledCellCount - left.filledCellCount);
  return recognisedCandidate ?? widestCandidate;
};

export const openCsv = (fileText: string): Result<CsvSource, FileError> => {
  if (/^\s*(\[\s*)?\{/.test(fileText)) return createFailure({ code: "notSpreadsheet" });
  // Files that were joined together have byte-order marks in the middle, too.
  const text = fileText.replace(/\r\n?/g, "\n").replaceAll("\uFEFF", "");
  const header = findHeader(text);
  if (!header) return createFailure({ code: "notSpreadsheet" });

  const { delimiter, rows } = header;
  const { cells, line, hasUnbalancedQuote } = rows[0];
  if (cells.some((cell) => cell.includes("\0"))) return createFailure({ code: "notUtf8" });
  if (hasUnbalancedQuote) return createFailure({ code: "unbalancedQuote", line });
  const hasHeader = header.knownHeadingCount >= MIN_KNOWN_HEADINGS || !cells.some(parseOutcomeCell);
  const headings = hasHeader ? cells : cells.map(() => "");
  const dataRows = hasHeader ? rows.slice(1) : rows;
  const examples = headings.map(
    (_, column) => dataRows.find((row) => row.cells[column])?.cells[column] ?? "",
  );

  // A heading such as "time" can mean a timestamp, a time of day or a duration. Its values tell which.
  const isCompatibleColumn = (field: CsvField, column: number) => {
    const isClock = parseClockCell(examples[column]) !== undefined;
    if (field === "playedAt") return !isClock;
    if (field !== "timeOfDay" || examples[column] === "") return true;
    return isClock && !dataRows.every((row) => DURATION_PATTERN.test(row.cells[column] ?? ""));
  };
  const detectedColumns = matchHeadings(headings, isCompatibleColumn);
  if (detectedColumns.timeOfDay === detectedColumns.playedAt) delete detectedColumns.timeOfDay;

  return createSuccess({
    text: removeSpacesBeforeQuotes(`${text}\n`, delimiter),
    delimiter,
    headings,
    examples,
    firstDataLine: hasHeader ? line + 1 : line,
    detectedColumns,
  });
};
