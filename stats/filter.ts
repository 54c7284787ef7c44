import { CATALOGUE_LISTS, type CatalogueList, FIELDS_BY_LIST } from "../models/entities/catalogue";
import type { MatchHistory } from "../models/history/matchHistory";
import { type Period, getPeriodRange } from "./period";
import { type MatchSelection, type PageSlice, selectTimeRange } from "./selection";

/** Catalogue item ids. Null stands for "not set". */
export type ItemIds = (string | null)[];

/** A match passes if, for every non-empty list, it has one of that list's ids. */
export interface MatchFilter extends Record<CatalogueList, ItemIds> {
  /** Gear that a match must have in addition to one of `gear`. */
  requiredGear: ItemIds;
  period: Period;
}

export const EMPTY_FILTER: MatchFilter = {
  rules: [],
  stages: [],
  weapons: [],
  gear: [],
  requiredGear: [],
  period: "all",
};

export const isFilterActive = (filter: MatchFilter): boolean =>
  filter.period !== "all" ||
  filter.requiredGear.length > 0 ||
  CATALOGUE_LISTS.some((list) => filter[list].length > 0);

/** A filter for the matches that pass `filter` and have the item `id`. */
export const narrowFilter = (
  filter: MatchFilter,
  list: CatalogueList,
  id: string | null,
): MatchFilter => {
  // A match has three pieces of gear, so it can have `id` and pass `filter` through another one.
  const isAdditionalGear = list === "gear" && filter.gear.length > 0 && !filter.gear.includes(id);
  return isAdditionalGear
    ? { ...filter, requiredGear: Array.from(new Set([...filter.requiredGear, id])) }
    : { ...filter, [list]: [id] };
};

const filterSlice = ({ page, rows }: PageSlice, list: CatalogueList, ids: Set<string | null>) => {
  let keptRows: number[] = [];
  for (const field of FIELDS_BY_LIST[list]) {
    const { indexes, ids: columnIds } = page.references[field];
    const isIncluded = columnIds.map((id) => ids.has(id));
    if (!isIncluded.includes(true)) continue;
    // Merges the rows that match this column with those that matched an earlier one.
    const earlierRows = keptRows;
    let earlierIndex = 0;
    keptRows = [];
    for (const row of rows) {
      const wasKept = earlierIndex < earlierRows.length && earlierRows[earlierIndex] === row;
      if (wasKept) earlierIndex++;
      if (wasKept || isIncluded[indexes[row]]) keptRows.push(row);
    }
  }
  return { page, rows: keptRows };
};

/** Keeps the matches that have one of `ids`. An empty `ids` keeps every match. */
export const filterByItems = (
  selection: MatchSelection,
  list: CatalogueList,
  ids: ItemIds,
): MatchSelection => {
  if (ids.length === 0) return selection;
  const idSet = new Set(ids);
  return selection
    .map((slice) => filterSlice(slice, list, idSet))
    .filter((slice) => slice.rows.length > 0);
};

export const applyFilter = (
  history: MatchHistory,
  filter: MatchFilter,
  now: number,
): MatchSelection => {
  let selection = selectTimeRange(history, getPeriodRange(filter.period, now));
  for (const list of CATALOGUE_LISTS) selection = filterByItems(selection, list, filter[list]);
  for (const id of filter.requiredGear) selection = filterByItems(selection, "gear", [id]);
  return selection;
};
