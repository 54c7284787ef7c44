import { type Catalogue, findFieldItem, getSortedFieldItems } from "../models/entities/catalogue";
import type { CatalogueItem, ReferenceField } from "../models/entities/entities";
import { getRowCount, readReference } from "../models/history/MatchPage";
import type { MatchHistory } from "../models/history/matchHistory";

// Looking only at the newest pages keeps the cost independent of the history's length.
const RECENT_PAGE_COUNT = 2;

/** The unarchived items for `field`: the recently used ones first, then the rest by name. */
export const listPickerOptions = (
  catalogue: Catalogue,
  history: MatchHistory,
  field: ReferenceField,
): CatalogueItem[] => {
  const recentIds = new Set<string | null>();
  for (const page of history.slice(-RECENT_PAGE_COUNT).reverse()) {
    for (let row = getRowCount(page) - 1; row >= 0; row--) {
      recentIds.add(readReference(page.references[field], row));
    }
  }
  const recentItems = Array.from(recentIds).flatMap(
    (id) => findFieldItem(catalogue, field, id) ?? [],
  );
  const otherItems = getSortedFieldItems(catalogue, field).filter(
    (item) => !recentIds.has(item.id),
  );
  return [...recentItems, ...otherItems].filter((item) => !item.archived);
};
