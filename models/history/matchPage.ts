import { createRecord } from "../../utils/collections";
import { memoizeByValue } from "../../utils/memoize";
import type { Match } from "../entities/entities";
import {
  type FieldValue,
  MULTI_ITEM_FIELDS,
  type MatchField,
  PLAIN_VALUE_FIELDS,
  SINGLE_ITEM_FIELDS,
} from "../entities/matchFields";
import { estimateColumnsBackupBytes } from "./backupSize";
import {
  COLUMN_BUILDERS,
  COLUMN_NAMES,
  type ColumnName,
  ID_LENGTH,
  type PageColumns,
  joinColumns,
  readItems,
} from "./pageColumns";

/** What is known about a page without reading any of its columns. */
export interface PageHeader {
  playerId: string;
  rowCount: number;
  firstPlayedAt: number;
  lastPlayedAt: number;
  hasDateOnlyRows: boolean;
  /** An upper bound on the size of the rows in a backup. */
  backupBytes: number;
}

type ColumnLoader = <Name extends ColumnName>(name: Name) => PageColumns[Name];

/**
 * An immutable, non-empty run of one player's matches, oldest first, held as columns. Statistics
 * read the columns directly, so a `Match` object exists only for a row that is shown or changed.
 */
export interface MatchPage {
  header: PageHeader;
  getColumn: ColumnLoader;
}

/** Immer skips frozen objects, so a shallow freeze keeps it from traversing the page. */
const freezePage = (page: MatchPage): MatchPage => Object.freeze(page);

/** Loads each column on first use, so that start-up decodes only what Home shows. */
export const createLazyPage = (header: PageHeader, loadColumn: ColumnLoader): MatchPage => {
  const columns: Partial<PageColumns> = {};
  return freezePage({ header, getColumn: (name) => (columns[name] ??= loadColumn(name)) });
};

const createPageOfColumns = (
  playerId: string,
  buildColumn: (name: ColumnName) => unknown,
): MatchPage => {
  const columns = createRecord(COLUMN_NAMES, buildColumn) as PageColumns;
  const header = {
    playerId,
    rowCount: columns.playedAt.length,
    firstPlayedAt: columns.playedAt[0],
    lastPlayedAt: columns.playedAt[columns.playedAt.length - 1],
    hasDateOnlyRows: columns.playedOn.some((day) => day !== null),
    backupBytes: estimateColumnsBackupBytes(columns),
  };
  return freezePage({ header, getColumn: (name) => columns[name] });
};

/** `matches` must be non-empty, sorted, and belong to one player. */
export const createPage = (matches: readonly Match[]): MatchPage =>
  createPageOfColumns(matches[0].playerId, (name) => COLUMN_BUILDERS[name](matches));

/** Equal to rebuilding `page` with `match` as its last row, without reading the other rows. */
export const appendToPage = (page: MatchPage, match: Match): MatchPage =>
  createPageOfColumns(match.playerId, (name) =>
    joinColumns(page.getColumn(name), COLUMN_BUILDERS[name]([match])),
  );

export const getRowSequence = memoizeByValue((length: number): readonly number[] =>
  Array.from({ length }, (_, row) => row),
);

/** Fills the matches in a column at a time, which is several times faster than a row at a time. */
export const readMatches = (
  page: MatchPage,
  rows = getRowSequence(page.header.rowCount),
): Match[] => {
  const matchIds = page.getColumn("matchIds");
  const playedAt = page.getColumn("playedAt");
  const playedOn = page.getColumn("playedOn");
  const wins = page.getColumn("wins");
  const fingerprints = page.getColumn("fingerprints");
  const createdOffsets = page.getColumn("createdOffsets");
  const updatedOffsets = page.getColumn("updatedOffsets");
  const matches = rows.map(
    (row): Omit<Match, MatchField> & Partial<Record<MatchField, FieldValue>> => ({
      id: matchIds.slice(row * ID_LENGTH, (row + 1) * ID_LENGTH),
      playerId: page.header.playerId,
      playedAt: playedAt[row],
      playedOn: playedOn[row],
      outcome: wins[row] === 1 ? "win" : "lose",
      fingerprints: fingerprints[row],
      createdAt: playedAt[row] + createdOffsets[row],
      updatedAt: playedAt[row] + createdOffsets[row] + updatedOffsets[row],
    }),
  );

  for (const field of SINGLE_ITEM_FIELDS) {
    const { ids, indexes } = page.getColumn(field);
    for (let index = 0; index < rows.length; index++)
      matches[index][field] = ids[indexes[rows[index]]];
  }
  for (const field of MULTI_ITEM_FIELDS) {
    const column = page.getColumn(field);
    for (let index = 0; index < rows.length; index++)
      matches[index][field] = readItems(column, rows[index]);
  }
  for (const field of PLAIN_VALUE_FIELDS) {
    const values = page.getColumn(field);
    for (let index = 0; index < rows.length; index++) matches[index][field] = values[rows[index]];
  }
  return matches as Match[];
};

export const readMatch = (page: MatchPage, row: number): Match => readMatches(page, [row])[0];

/** Returns -1 if `page` does not hold `matchId`. */
export const findMatchRow = (page: MatchPage, matchId: string): number => {
  // The hyphen positions of a UUID prevent a hit that spans two ids.
  const offset = matchId.length === ID_LENGTH ? page.getColumn("matchIds").indexOf(matchId) : -1;
  return offset % ID_LENGTH === 0 ? offset / ID_LENGTH : -1;
};

export const listMatchIds = (
  page: MatchPage,
  rows = getRowSequence(page.header.rowCount),
): string[] =>
  rows.map((row) => page.getColumn("matchIds").slice(row * ID_LENGTH, (row + 1) * ID_LENGTH));
