import { isBlankCell, isErrorCell, parseOutcomeCell } from "./cells";
import { detectColumns } from "./detectColumns";
import { countKnownHeadings } from "./headings";
import type { TableLayout, TableRow } from "./table";

export const MAX_SAMPLE_ROWS = 200;
const MAX_HEADER_POSITION = 50;
// One known heading is not enough, because "win" is also a value.
const MIN_KNOWN_HEADINGS = 2;
// No title has this many, so the search can stop.
const CERTAIN_HEADING_COUNT = 5;

const countFilledCells = (row: TableRow) => row.cells.filter((cell) => cell !== "").length;

/** The row with the most known headings or, failing that, the first row that has several cells. */
export const findHeader = (rows: TableRow[]) => {
  let header: { row: TableRow; knownHeadingCount: number; filledCellCount: number } | undefined;
  for (const row of rows
    .filter((candidate) => countFilledCells(candidate) >= 2)
    .slice(0, MAX_HEADER_POSITION)) {
    const count = countKnownHeadings(row.cells);
    const knownHeadingCount = count >= MIN_KNOWN_HEADINGS ? count : 0;
    if (!header || knownHeadingCount > header.knownHeadingCount)
      header = { row, knownHeadingCount, filledCellCount: countFilledCells(row) };
    if (count >= CERTAIN_HEADING_COUNT) break;
  }
  return header;
};

export const createLayout = (
  headings: string[],
  firstDataLine: number,
  rows: TableRow[],
): TableLayout => {
  const dataRows = rows.filter((row) => row.line >= firstDataLine);
  const samples = headings.map((heading, column) =>
    dataRows
      .map((row) => row.cells[column] ?? "")
      .filter((cell) => cell !== heading && !isBlankCell(cell) && !isErrorCell(cell)),
  );
  return {
    headings,
    examples: samples.map((cells) => cells[0] ?? ""),
    firstDataLine,
    detectedColumns: detectColumns(headings, samples),
  };
};

/** `rows` are the first of the table. */
export const detectLayout = (rows: TableRow[]): TableLayout => {
  const header = findHeader(rows);
  if (!header) return createLayout([], 1, []);
  const { cells, line } = header.row;
  const isDataRow = header.knownHeadingCount === 0 && cells.some(parseOutcomeCell);
  return isDataRow
    ? createLayout(
        cells.map(() => ""),
        line,
        rows,
      )
    : createLayout(cells, line + 1, rows);
};
