import { strToU8, zipSync } from "fflate";
import { DAY_MS } from "../../utils/calendar";
import { memoizeByValue } from "../../utils/memoize";

/** A `Date` is written as its UTC wall clock. */
type WorkbookCell = string | number | Date | { error: string };

const SERIAL_OF_1970 = 25_569;
const RELATION_TYPES = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

export const createZip = (texts: Record<string, string>): Uint8Array =>
  zipSync(
    Object.fromEntries(
      Object.entries(texts).map(([entryPath, text]) => [entryPath, strToU8(text)]),
    ),
  );

/** A minimal XLSX file. Every string has a phonetic reading, as in a Japanese workbook. */
export const createWorkbook = (sheets: Record<string, WorkbookCell[][]>): Uint8Array => {
  const strings: string[] = [];
  const getStringIndex = memoizeByValue((text: string) => strings.push(text) - 1);
  const formatCell = (cell: WorkbookCell, address: string) => {
    if (typeof cell === "string")
      return `<c r="${address}" t="s"><v>${getStringIndex(cell)}</v></c>`;
    if (typeof cell === "number") return `<c r="${address}"><v>${cell}</v></c>`;
    if ("error" in cell) return `<c r="${address}" t="e"><v>${cell.error}</v></c>`;
    return `<c r="${address}" s="1"><v>${cell.getTime() / DAY_MS + SERIAL_OF_1970}</v></c>`;
  };
  const formatRow = (cells: WorkbookCell[], index: number) =>
    `<row r="${index + 1}">${cells.map((cell, column) => formatCell(cell, String.fromCharCode(65 + column) + (index + 1))).join("")}</row>`;
  const formatRelation = (id: string, type: string, target: string) =>
    `<Relationship Id="${id}" Type="${RELATION_TYPES}/${type}" Target="${target}"/>`;

  const names = Object.keys(sheets);
  const worksheets = names.map((name, index) => [
    `xl/worksheets/sheet${index}.xml`,
    `<worksheet><sheetData>${sheets[name].map(formatRow).join("")}</sheetData></worksheet>`,
  ]);
  const relations = [
    ...names.map((_, index) =>
      formatRelation(`r${index}`, "worksheet", `worksheets/sheet${index}.xml`),
    ),
    ...["styles", "sharedStrings"].map((part) => formatRelation(part, part, `${part}.xml`)),
  ];
  return createZip({
    ...Object.fromEntries(worksheets.reverse()),
    "xl/workbook.xml": `<workbook><sheets>${names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`).join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${relations.join("")}</Relationships>`,
    "xl/styles.xml":
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    "xl/sharedStrings.xml": `<sst>${strings.map((text) => `<si><t>${text}</t><rPh><t>ヨミ</t></rPh></si>`).join("")}</sst>`,
  });
};
