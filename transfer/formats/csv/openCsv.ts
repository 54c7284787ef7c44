import { FileRefusal } from "../../../models/services/fileErrors";
import type { ByteSource } from "../../../models/services/services";
import { CHUNK_BYTES, streamBytes } from "../../bytes/byteStream";
import { createUtf8Decoder, forEachLine, splitLines } from "../../bytes/textStream";
import { MAX_SAMPLE_ROWS, detectLayout, findHeader } from "../../tables/detectLayout";
import type { Table, TableLayout, TableRow, TableSheet } from "../../tables/table";
import { detectIkaLogLayout } from "../ikalog/detectIkaLogLayout";
import { CsvRowParser } from "./CsvRowParser";

const DELIMITERS = [",", ";", "\t", "|"];

const parseSample = (lines: string[], delimiter: string): TableRow[] => {
  const rows: TableRow[] = [];
  const parser = new CsvRowParser(delimiter, (row) => rows.push(row));
  for (const line of lines) parser.addLine(line);
  parser.finish();
  return rows;
};

/** Takes the delimiter that gives the most known headings or, failing that, the most cells. */
const detectDelimiter = (lines: string[]) =>
  DELIMITERS.flatMap((delimiter) => {
    const rows = lines.some((line) => line.includes(delimiter))
      ? parseSample(lines, delimiter)
      : [];
    const header = findHeader(rows);
    return header ? [{ ...header, delimiter, rows }] : [];
  })
    .sort(
      (left, right) =>
        right.knownHeadingCount - left.knownHeadingCount ||
        right.filledCellCount - left.filledCellCount,
    )
    .at(0);

/** A stray quote or delimiter does harm only if it moves cells out of their columns. */
const checkRowWidth = (
  row: TableRow,
  { headings, detectedColumns }: TableLayout,
  delimiter: string,
): TableRow => {
  const { cells, line } = row;
  const lastColumn = headings.length - 1;
  if (cells.length === headings.length) return { cells, line };
  if (row.defect || !cells.slice(headings.length).some(Boolean)) return row;
  if (detectedColumns.note !== lastColumn) return { cells, line, defect: "extraCells" };
  return {
    cells: [
      ...cells.slice(0, lastColumn),
      cells.slice(lastColumn).filter(Boolean).join(`${delimiter} `),
    ],
    line,
  };
};

/** Reads only the start of the file. Its rows are streamed from `source` when they are needed. */
export const openCsv = async (fileName: string, source: ByteSource): Promise<TableSheet> => {
  const isLast = source.byteCount <= CHUNK_BYTES;
  const sample = createUtf8Decoder()(await source.readBytes(0, CHUNK_BYTES), { isLast });
  if (sample.includes("\0")) throw new FileRefusal({ code: "notUtf8" });
  if (isLast && !/\S/.test(sample)) throw new FileRefusal({ code: "empty" });
  const detected = detectDelimiter(splitLines(sample).slice(0, MAX_SAMPLE_ROWS));
  if (!detected) throw new FileRefusal({ code: "notSpreadsheet" });

  const { delimiter, rows } = detected;
  const tableLayout = detectIkaLogLayout(rows) ?? detectLayout(rows);
  const table: Table = {
    ...tableLayout,
    async forEachRow(onRow, onProgress) {
      const parser = new CsvRowParser(delimiter, (row) =>
        onRow(checkRowWidth(row, tableLayout, delimiter)),
      );
      await forEachLine(streamBytes(source), (line) => parser.addLine(line), onProgress);
      parser.finish();
    },
  };
  return { fileName, loadTable: async () => table };
};
