import { type Catalogue, type CatalogueList, findItem } from "../models/entities/catalogue";
import type { MatchHistory } from "../models/history/matchHistory";
import type { ItemIds } from "./filter";
import { rankItems } from "./ranking";
import { selectAllMatches } from "./selection";

/** The items that `history` has, most played first, followed by the rest of `selectedIds`. */
export const listFilterOptions = (
  history: MatchHistory,
  catalogue: Catalogue,
  list: CatalogueList,
  selectedIds: ItemIds,
) => {
  const { ranked, notSet } = rankItems(selectAllMatches(history), catalogue, list, "matches");
  const countsById = new Map<string | null, number>(
    ranked.map(({ item, totals }) => [item.id, totals.matchCount]),
  );
  for (const id of selectedIds) {
    if (!countsById.has(id)) countsById.set(id, id === null ? (notSet?.matchCount ?? 0) : 0);
  }
  return Array.from(countsById, ([id, matchCount]) => ({
    id,
    item: findItem(catalogue[list], id),
    matchCount,
  }));
};
