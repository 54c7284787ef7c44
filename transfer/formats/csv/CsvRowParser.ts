import Papa from "papaparse";
import type { TableRow } from "../../tables/table";

// A quoted cell that spans more lines than this is taken to lack its closing quote.
const MAX_LINES_PER_ROW = 250;

/** Assembles lines into rows, so that a stray quotation mark affects its own line alone. */
export class CsvRowParser {
  private pendingLines: string[] = [];
  private nextRowLine = 1;
  private readonly spacedQuotePattern: RegExp;
  private readonly lenientCellPattern: RegExp;

  constructor(
    private readonly delimiter: string,
    private readonly onRow: (row: TableRow) => void,
  ) {
    this.spacedQuotePattern = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*(?:"|$))`, "g");
    this.lenientCellPattern = new RegExp(`(?: *"(.*?)" *|([^${delimiter}]*))[${delimiter}]`, "g");
  }

  addLine(rawLine: string): void {
    // Files that were joined together have byte-order marks in the middle, too.
    const line = rawLine.startsWith("\uFEFF") ? rawLine.slice(1) : rawLine;
    this.pendingLines.push(line);
    if (line.includes('"')) this.parseQuotedRow();
    else if (this.pendingLines.length === 1) this.emitRow(line.split(this.delimiter));
    if (this.pendingLines.length > MAX_LINES_PER_ROW) this.recoverFirstLine();
  }

  finish(): void {
    while (this.pendingLines.length > 0) this.recoverFirstLine();
  }

  private emitRow(cells: string[], defect?: TableRow["defect"]) {
    const line = this.nextRowLine;
    this.nextRowLine += this.pendingLines.length;
    this.pendingLines = [];
    this.onRow({ cells: cells.map((cell) => cell.trim()), line, defect });
  }

  private parseQuotedRow() {
    const text = this.pendingLines.join("\n");
    // Papa Parse sees a quote as the start of a quoted cell only directly after a delimiter.
    const compactText = text.includes(' "') ? text.replace(this.spacedQuotePattern, "$1$2") : text;
    const { data, errors } = Papa.parse<string[]>(`${compactText}\n`, {
      delimiter: this.delimiter,
      newline: "\n",
    });
    if (errors.length === 0) this.emitRow(data[0]);
    else if (errors.some((error) => error.code === "InvalidQuotes")) this.recoverFirstLine();
  }

  /** Reads the first pending line as a row in which only a quote before a delimiter closes a cell. */
  private recoverFirstLine() {
    const laterLines = this.pendingLines.splice(1);
    const cells = (this.pendingLines[0] + this.delimiter).matchAll(this.lenientCellPattern);
    this.emitRow(
      Array.from(cells, ([, quoted, plain]) => quoted?.replaceAll('""', '"') ?? plain),
      "unbalancedQuote",
    );
    for (const line of laterLines) this.addLine(line);
  }
}
