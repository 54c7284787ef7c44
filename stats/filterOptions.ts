import { type Catalogue, findDimensionItem } from "../models/entities/catalogue";
import type { Dimension } from "../models/entities/matchFields";
import type { MatchHistory } from "../models/history/matchHistory";
import type { ItemIds } from "./filter";
import { rankItems, sortMostPlayedFirst } from "./ranking";
import { selectAllMatches } from "./selection";

/** The items that `history` has, most played first, followed by the rest of `selectedIds`. */
export const listFilterOptions = (
  history: MatchHistory,
  catalogue: Catalogue,
  dimension: Dimension,
  selectedIds: ItemIds,
) => {
  const { items, notSet } = rankItems(selectAllMatches(history), catalogue, dimension);
  const countsById = new Map<string | null, number>(
    sortMostPlayedFirst(items).map(({ item, totals }) => [item.id, totals.matchCount]),
  );
  for (const id of selectedIds) {
    if (!countsById.has(id)) countsById.set(id, id === null ? (notSet?.matchCount ?? 0) : 0);
  }
  return Array.from(countsById, ([id, matchCount]) => ({
    id,
    item: findDimensionItem(catalogue, dimension, id),
    matchCount,
  }));
};
