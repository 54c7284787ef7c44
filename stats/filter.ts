import type { Outcome } from "../models/entities/entities";
import {
  DIMENSIONS,
  type Dimension,
  FIELDS_BY_DIMENSION,
  type ReferenceField,
  isMultiValued,
} from "../models/entities/matchFields";
import type { MatchHistory } from "../models/history/matchHistory";
import { isItemsColumn } from "../models/history/pageColumns";
import { createRecord, dropDuplicates } from "../utils/collections";
import { memoizeByReference } from "../utils/memoize";
import { normalizeSearchText } from "../utils/text";
import { type Period, getPeriodRange } from "./period";
import { type MatchSelection, type PageSlice, narrowSelection, selectTimeRange } from "./selection";

/** Catalogue item ids. Null stands for "not set". */
export type ItemIds = (string | null)[];

export interface DimensionItem {
  dimension: Dimension;
  id: string | null;
}

/** A match passes if, for every dimension that has ids, it has one of them. */
export interface MatchFilter extends Record<Dimension, ItemIds> {
  /** Items that a match must have besides one of their dimension's ids. */
  requiredItems: DimensionItem[];
  outcome: Outcome | null;
  /** Text that the note must contain. */
  noteQuery: string;
  period: Period;
}

export const EMPTY_FILTER: MatchFilter = {
  ...createRecord(DIMENSIONS, () => []),
  requiredItems: [],
  outcome: null,
  noteQuery: "",
  period: "all",
};

export const isFilterActive = (filter: MatchFilter): boolean =>
  filter.period !== "all" ||
  filter.outcome !== null ||
  filter.noteQuery !== "" ||
  filter.requiredItems.length > 0 ||
  DIMENSIONS.some((dimension) => filter[dimension].length > 0);

/** A filter for the matches that pass `filter` and have the given item. */
export const narrowFilter = (
  filter: MatchFilter,
  { dimension, id }: DimensionItem,
): MatchFilter => {
  // A match with several items can have `id`, and pass `filter` through another one.
  const isAdditional =
    isMultiValued(dimension) && filter[dimension].length > 0 && !filter[dimension].includes(id);
  if (!isAdditional) return { ...filter, [dimension]: [id] };
  return {
    ...filter,
    requiredItems: dropDuplicates([...filter.requiredItems, { dimension, id }], (item) => item.id),
  };
};

/** Those of `rows` whose `field` has one of `ids`. */
const filterRowsByField = (
  { page, rows }: PageSlice,
  field: ReferenceField,
  ids: Set<string | null>,
): number[] => {
  const column = page.getColumn(field);
  const { indexes } = column;
  const isIncluded = column.ids.map((id) => ids.has(id));
  const keptRows: number[] = [];
  if (!isIncluded.includes(true)) return keptRows;
  if (!isItemsColumn(column)) {
    for (const row of rows) if (isIncluded[indexes[row]]) keptRows.push(row);
    return keptRows;
  }
  const { starts } = column;
  for (const row of rows) {
    for (let position = starts[row]; position < starts[row + 1]; position++) {
      if (!isIncluded[indexes[position]]) continue;
      keptRows.push(row);
      break;
    }
  }
  return keptRows;
};

const mergeSortedRows = (left: number[], right: number[]): number[] => {
  const rows: number[] = [];
  let rightIndex = 0;
  for (const row of left) {
    while (rightIndex < right.length && right[rightIndex] <= row) {
      if (right[rightIndex] < row) rows.push(right[rightIndex]);
      rightIndex++;
    }
    rows.push(row);
  }
  return rows.concat(right.slice(rightIndex));
};

/** Keeps the matches that have one of `ids`. An empty `ids` keeps every match. */
export const filterByItems = (
  selection: MatchSelection,
  dimension: Dimension,
  ids: ItemIds,
): MatchSelection => {
  if (ids.length === 0) return selection;
  const idSet = new Set(ids);
  return narrowSelection(selection, (slice) =>
    FIELDS_BY_DIMENSION[dimension]
      .map((field) => filterRowsByField(slice, field, idSet))
      .reduce(mergeSortedRows),
  );
};

const filterByOutcome = (selection: MatchSelection, outcome: Outcome | null) => {
  if (outcome === null) return selection;
  const expectedFlag = outcome === "win" ? 1 : 0;
  return narrowSelection(selection, ({ page, rows }) => {
    const wins = page.getColumn("wins");
    return rows.filter((row) => wins[row] === expectedFlag);
  });
};

const getNoteSearchKeys = memoizeByReference((notes: (string | null)[]) =>
  notes.map((note) => note && normalizeSearchText(note)),
);

const filterByNote = (selection: MatchSelection, query: string) => {
  const queryKey = normalizeSearchText(query);
  if (queryKey === "") return selection;
  return narrowSelection(selection, ({ page, rows }) => {
    const searchKeys = getNoteSearchKeys(page.getColumn("note"));
    return rows.filter((row) => searchKeys[row]?.includes(queryKey));
  });
};

export const applyFilter = (
  history: MatchHistory,
  filter: MatchFilter,
  now: number,
): MatchSelection => {
  let selection = selectTimeRange(history, getPeriodRange(filter.period, now));
  for (const dimension of DIMENSIONS)
    selection = filterByItems(selection, dimension, filter[dimension]);
  for (const { dimension, id } of filter.requiredItems)
    selection = filterByItems(selection, dimension, [id]);
  return filterByNote(filterByOutcome(selection, filter.outcome), filter.noteQuery);
};
