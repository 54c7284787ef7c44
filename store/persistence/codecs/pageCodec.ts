// A page's body is a JSON array with one element on each line: the header, and then the columns.
import type { Match } from "../../../models/entities/entities";
import {
  type MatchPage,
  type PageHeader,
  createLazyPage,
  createPage,
  readMatches,
} from "../../../models/history/matchPage";
import { COLUMN_NAMES, type ColumnName } from "../../../models/history/pageColumns";
import { createMatchParser } from "../../../models/rules/matchParser";
import { isValidTimestamp } from "../../../models/rules/validation";
import { DAY_MS } from "../../../utils/calendar";
import { COLUMN_CODECS } from "./columnCodec";
import { BODY_START, hasEnvelope } from "./envelope";
import { readLegacyPageRows } from "./legacyPage";

interface StoredHeader extends PageHeader {
  /** Where each column starts and ends, counted from the end of the header's line. */
  columnRanges: Partial<Record<ColumnName, [number, number]>>;
}

const SEPARATOR = ",\n";

const encodeColumn = <Name extends ColumnName>(page: MatchPage, name: Name) =>
  COLUMN_CODECS[name].encode(page.getColumn(name));

export const encodePage = (page: MatchPage): string => {
  const header: StoredHeader = { ...page.header, columnRanges: {} };
  const lines: string[] = [];
  let offset = 0;
  for (const name of COLUMN_NAMES) {
    const column = encodeColumn(page, name);
    if (column === undefined) continue;
    const json = JSON.stringify(column);
    header.columnRanges[name] = [offset, offset + json.length];
    offset += json.length + SEPARATOR.length;
    lines.push(json);
  }
  return `[${[JSON.stringify(header), ...lines].join(SEPARATOR)}]`;
};

/** Throws if the header is corrupt. A column is parsed on first use, and the checksum vouches for it. */
const decodeCurrentPage = (text: string): MatchPage => {
  const headerEnd = text.indexOf(SEPARATOR);
  const columnsStart = headerEnd + SEPARATOR.length;
  const header: StoredHeader = JSON.parse(text.slice(BODY_START + "[".length, headerEnd));
  return createLazyPage(header, (name) => {
    const range = header.columnRanges[name];
    return COLUMN_CODECS[name].decode(
      range && text.slice(columnsStart + range[0], columnsStart + range[1]),
      header.rowCount,
    );
  });
};

/** The rows of a page of any format, unchecked. Throws if not even its structure can be read. */
const readPageRows = (text: string): unknown[] =>
  hasEnvelope(text) ? readMatches(decodeCurrentPage(text)) : readLegacyPageRows(text);

/** Checks every value, for a page that has no checksum or fails it. An invalid row is undefined. */
export const decodeUncheckedMatches = (text: string): (Match | undefined)[] => {
  const parseMatch = createMatchParser(
    (time) => (isValidTimestamp(time) ? time : undefined),
    (day) =>
      typeof day === "number" && isValidTimestamp(day * DAY_MS) ? Math.floor(day) : undefined,
  );
  try {
    return readPageRows(text)
      .map(parseMatch)
      .map((match) => (match.ok ? match.value : undefined));
  } catch {
    return [undefined];
  }
};

/** Returns undefined if a format 1 page is corrupt. A later one must have passed its checksum. */
export const decodePage = (text: string): MatchPage | undefined => {
  if (hasEnvelope(text)) return decodeCurrentPage(text);
  const matches = decodeUncheckedMatches(text);
  if (matches.length === 0 || !matches.every((match) => match !== undefined)) return undefined;
  return matches.every((match, row) => row === 0 || matches[row - 1].playedAt <= match.playedAt)
    ? createPage(matches)
    : undefined;
};
