import { createLayout, findHeader } from "../../tables/detectLayout";
import type { TableLayout, TableRow } from "../../tables/table";

// The five cells after the Unix time repeat it as local year, month, day, hour and minute.
const IKALOG_HEADINGS = ["Timestamp", "", "", "", "", "", "Stage", "Rule", "Outcome"];
const TIME_CELLS_PATTERN = /^\d{10}(\.\d+)?,\d{4}(,\d{1,2}){4},/;

/** IkaLog writes CSV without a header. Returns undefined for any other table. */
export const detectIkaLogLayout = (rows: TableRow[]): TableLayout | undefined => {
  const firstRow = findHeader(rows)?.row;
  const isIkaLog = firstRow && TIME_CELLS_PATTERN.test(firstRow.cells.join(","));
  return isIkaLog ? createLayout(IKALOG_HEADINGS, firstRow.line, rows) : undefined;
};
