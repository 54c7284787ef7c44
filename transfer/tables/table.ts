import type { ProgressListener } from "../../utils/progress";
import type { ColumnMapping } from "./headings";

export interface TableRow {
  /** Trimmed. */
  cells: string[];
  /** The line on which the row starts, from 1. */
  line: number;
  /** Why the cells may not line up with the headings. */
  defect?: "unbalancedQuote" | "extraCells";
}

export interface TableLayout {
  /** One per column. All are empty if the table has no header. */
  headings: string[];
  /** The first non-empty value of each column. */
  examples: string[];
  firstDataLine: number;
  detectedColumns: ColumnMapping;
}

export interface Table extends TableLayout {
  forEachRow(onRow: (row: TableRow) => void, onProgress?: ProgressListener): Promise<void>;
}

/** A CSV file, or one sheet of a workbook. */
export interface TableSheet {
  fileName: string;
  /** Only a workbook's sheets have one. */
  sheetName?: string;
  loadTable(onProgress?: ProgressListener): Promise<Table>;
}

export const isBlankRow = (row: TableRow): boolean => row.cells.every((cell) => cell === "");

export const getSheetTitle = (sheet: TableSheet): string => sheet.sheetName ?? sheet.fileName;
