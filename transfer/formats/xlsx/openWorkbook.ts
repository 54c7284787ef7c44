import { strToU8, zipSync } from "fflate";
import readExcelFile from "read-excel-file/universal";
import { FileRefusal } from "../../../models/services/fileErrors";
import type { ByteSource } from "../../../models/services/services";
import { type ProgressListener, processInBatches } from "../../../utils/progress";
import type { ZipEntry } from "../../bytes/zipDirectory";
import { assertReadableEntries, readZipEntry } from "../../bytes/zipEntry";
import { MAX_SAMPLE_ROWS, detectLayout } from "../../tables/detectLayout";
import { type Table, type TableSheet, isBlankRow } from "../../tables/table";
import { formatWorkbookCell } from "./formatWorkbookCell";

type WorkbookParts = Record<string, Uint8Array>;

const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const SHARED_PART_PATH =
  /^xl\/(workbook|styles\d*|sharedStrings\d*)\.xml$|^xl\/_rels\/workbook\.xml\.rels$/i;

const parseParts = async (parts: WorkbookParts) => {
  try {
    // The library inflates large parts in a `Worker`, which a phone lacks, so it gets them stored.
    return await readExcelFile(zipSync(parts, { level: 0 }));
  } catch {
    throw new FileRefusal({ code: "corruptArchive" });
  }
};

/** A worksheet whose only cell holds `index`. */
const createPlaceholderSheet = (index: number) =>
  strToU8(
    `<worksheet><sheetData><row r="1"><c r="A1"><v>${index}</v></c></row></sheetData></worksheet>`,
  );

const createTable = (data: unknown[][]): Table => {
  const rows = data
    .map((values, index) => ({ cells: values.map(formatWorkbookCell), line: index + 1 }))
    .filter((row) => !isBlankRow(row));
  return {
    ...detectLayout(rows.slice(0, MAX_SAMPLE_ROWS)),
    forEachRow: (onRow, onProgress) => processInBatches(rows, onRow, onProgress),
  };
};

/** Lists the sheets of a workbook. A sheet is unpacked only when it is loaded. */
export const openWorkbook = async (
  fileName: string,
  source: ByteSource,
  entries: ZipEntry[],
): Promise<TableSheet[]> => {
  const worksheets = entries.filter((entry) => WORKSHEET_PATH.test(entry.path));
  const sharedParts = entries.filter((entry) => SHARED_PART_PATH.test(entry.path));
  assertReadableEntries([...worksheets, ...sharedParts]);

  const parts: WorkbookParts = {};
  for (const entry of sharedParts) parts[entry.path] = await readZipEntry(source, entry);
  // The library does not say which part holds which sheet. The placeholders' cells do.
  worksheets.forEach((entry, index) => (parts[entry.path] = createPlaceholderSheet(index)));

  return (await parseParts(parts)).flatMap(({ sheet: sheetName, data }, position) => {
    // A chart on a sheet of its own has no data.
    if (!data) return [];
    const entry = worksheets[Number(data[0][0])];
    let table: Table | undefined;
    const loadTable = async (onProgress?: ProgressListener) => {
      table ??= createTable(
        (
          await parseParts({
            ...parts,
            [entry.path]: await readZipEntry(source, entry, onProgress),
          })
        )[position].data,
      );
      return table;
    };
    return [{ fileName, sheetName, loadTable }];
  });
};
