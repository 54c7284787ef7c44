import CRC32 from "crc-32";
import { MAX_IMPORT_ROWS } from "../../models/rules/limits";
import { FileRefusal } from "../../models/services/fileErrors";
import { createRecord } from "../../utils/collections";
import type { ProgressListener } from "../../utils/progress";
import { formatListCell } from "./cells";
import { parseDateCell } from "./dateCells";
import { type ColumnMapping, TABLE_FIELDS, type TableField, listFieldColumns } from "./headings";
import { type Table, type TableRow, isBlankRow } from "./table";

/** The cells of one row that feed a field. A field without a column has an empty cell. */
export interface TableRecord extends Pick<TableRow, "line" | "defect"> {
  cells: Record<TableField, string>;
  /** Of every cell of the row, the unused ones included. */
  rowHash: number;
}

const BLANK_CELLS = createRecord(TABLE_FIELDS, () => "");

/** False for a date heading, or for formulas beside or below the data. */
const describesMatch = ({ cells }: TableRecord) =>
  cells.outcome !== "" || cells.stageId !== "" || cells.weaponId !== "";

const isPlainDate = (text: string) => {
  const cell = parseDateCell(text);
  return cell !== undefined && "clock" in cell && cell.clock === null;
};

/** Gives a date to the rows below it, if it is a heading or the sheet writes each date only once. */
const fillDatesDown = (records: TableRecord[]) => {
  const dates = records.filter(describesMatch).map((record) => record.cells.playedAt);
  const repetitionCount = dates.filter(
    (date, index) => date !== "" && date === dates[index - 1],
  ).length;
  const writesDatesOnce = dates.filter((date) => date === "").length > repetitionCount;

  let current: { date: string; isHeading: boolean } | undefined;
  for (const record of records) {
    const date = record.cells.playedAt;
    const isHeading = !describesMatch(record);
    // Below a heading, the column may hold labels such as the other team's name.
    const isLabel = current?.isHeading && !/\d\D+\d|\d{5}/.test(date) && !parseDateCell(date);
    if (date === "" || isLabel) record.cells.playedAt = current?.date ?? "";
    else
      current =
        (isHeading || writesDatesOnce) && isPlainDate(date) ? { date, isHeading } : undefined;
  }
};

export const readRecords = async (
  table: Table,
  columns: ColumnMapping,
  onProgress?: ProgressListener,
): Promise<TableRecord[]> => {
  const { headings, firstDataLine } = table;
  const sources = TABLE_FIELDS.map((field) => ({
    field,
    fieldColumns: listFieldColumns(headings, columns, field),
  })).filter(({ fieldColumns }) => fieldColumns.length > 0);
  // In V8 a substring keeps its whole chunk of the file alive, so each distinct cell is copied.
  const copies = new Map<string, string>();
  const internText = (text: string) => {
    let copy = copies.get(text);
    if (copy === undefined) {
      copy = ` ${text}`.slice(1);
      copies.set(copy, copy);
    }
    return copy;
  };

  const records: TableRecord[] = [];
  const addRow = (row: TableRow) => {
    const isHeader = headings.every((heading, column) => row.cells[column] === heading);
    if (row.line < firstDataLine || isHeader || isBlankRow(row)) return;
    if (records.length >= MAX_IMPORT_ROWS) throw new FileRefusal({ code: "tooManyMatches" });
    const cells = { ...BLANK_CELLS };
    for (const { field, fieldColumns } of sources) {
      const text =
        fieldColumns.length === 1
          ? row.cells[fieldColumns[0]]
          : formatListCell(fieldColumns.map((column) => row.cells[column]).filter(Boolean));
      if (text) cells[field] = internText(text);
    }
    records.push({
      line: row.line,
      defect: row.defect,
      cells,
      rowHash: CRC32.str(row.cells.join("\0")),
    });
  };
  await table.forEachRow(addRow, onProgress);
  fillDatesDown(records);
  return records.filter(describesMatch);
};
