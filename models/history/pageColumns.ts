import type { DayNumber } from "../../utils/calendar";
import { getRunningTotals } from "../../utils/collections";
import type { Match } from "../entities/entities";
import { type FieldRecord, NO_ITEMS, createFieldRecord } from "../entities/matchFields";

export const ID_LENGTH = 36;

/** A dictionary-encoded column: the value of a row is `ids[indexes[row]]`. */
export interface ItemColumn {
  /** Each distinct value in the column, once. */
  ids: (string | null)[];
  indexes: number[];
}

/** The rows' items in one sequence. Those of a row run from `starts[row]` up to `starts[row + 1]`. */
export interface ItemsColumn extends ItemColumn {
  starts: number[];
}

export interface PageColumns extends FieldRecord<
  ItemColumn,
  ItemsColumn,
  (number | null)[],
  (string | null)[]
> {
  /** The ids of all rows, concatenated. */
  matchIds: string;
  playedAt: number[];
  playedOn: (DayNumber | null)[];
  /** `createdAt - playedAt`, which is usually 0. */
  createdOffsets: number[];
  /** `updatedAt - createdAt`, which is usually 0. */
  updatedOffsets: number[];
  /** 1 for a win and 0 for a loss, so that a sum counts wins. */
  wins: number[];
  fingerprints: (string | null)[];
}

export type ColumnName = keyof PageColumns;

/** One function per column, each of which takes `Input`. */
export type ColumnFactories<Input> = { [Name in ColumnName]: (input: Input) => PageColumns[Name] };

const createItemColumn = (values: (string | null)[]): ItemColumn => {
  const indexById = new Map<string | null, number>();
  const indexes = values.map((id) => {
    const index = indexById.get(id) ?? indexById.size;
    if (index === indexById.size) indexById.set(id, index);
    return index;
  });
  return { ids: Array.from(indexById.keys()), indexes };
};

const createItemsColumn = (values: (readonly string[])[]): ItemsColumn => ({
  ...createItemColumn(NO_ITEMS.concat(...values)),
  starts: [0].concat(getRunningTotals(values.map((ids) => ids.length))),
});

export const COLUMN_BUILDERS: ColumnFactories<readonly Match[]> = {
  matchIds: (matches) => matches.map((match) => match.id).join(""),
  playedAt: (matches) => matches.map((match) => match.playedAt),
  playedOn: (matches) => matches.map((match) => match.playedOn),
  createdOffsets: (matches) => matches.map((match) => match.createdAt - match.playedAt),
  updatedOffsets: (matches) => matches.map((match) => match.updatedAt - match.createdAt),
  wins: (matches) => matches.map((match) => (match.outcome === "win" ? 1 : 0)),
  fingerprints: (matches) => matches.map((match) => match.fingerprints),
  ...createFieldRecord({
    item: (field) => (matches: readonly Match[]) =>
      createItemColumn(matches.map((match) => match[field])),
    items: (field) => (matches: readonly Match[]) =>
      createItemsColumn(matches.map((match) => match[field])),
    number: (field) => (matches: readonly Match[]) => matches.map((match) => match[field]),
    text: (field) => (matches: readonly Match[]) => matches.map((match) => match[field]),
  }),
};

export const COLUMN_NAMES = Object.keys(COLUMN_BUILDERS) as ColumnName[];

export const isItemsColumn = (column: ItemColumn): column is ItemsColumn => "starts" in column;

const joinItemColumns = (first: ItemColumn, second: ItemColumn): ItemColumn | ItemsColumn => {
  const ids = first.ids.concat(second.ids.filter((id) => !first.ids.includes(id)));
  const indexes = first.indexes.concat(
    second.indexes.map((index) => ids.indexOf(second.ids[index])),
  );
  if (!isItemsColumn(first) || !isItemsColumn(second)) return { ids, indexes };
  const laterStarts = second.starts.slice(1).map((start) => first.indexes.length + start);
  return { ids, indexes, starts: first.starts.concat(laterStarts) };
};

/** The rows of `first` followed by those of `second`, which must be a column of the same name. */
export const joinColumns = (first: PageColumns[ColumnName], second: PageColumns[ColumnName]) => {
  if (typeof first === "string") return first + second;
  return Array.isArray(first)
    ? (first as unknown[]).concat(second)
    : joinItemColumns(first, second as ItemColumn);
};

export const readItems = ({ ids, indexes, starts }: ItemsColumn, row: number): readonly string[] =>
  starts[row] === starts[row + 1]
    ? NO_ITEMS
    : indexes.slice(starts[row], starts[row + 1]).map((index) => ids[index] as string);
