import { type Catalogue, findFieldItem, getSortedFieldItems } from "../models/entities/catalogue";
import type { CatalogueItem } from "../models/entities/entities";
import type { ReferenceField } from "../models/entities/matchFields";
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
    const { ids, indexes } = page.getColumn(field);
    for (let position = indexes.length - 1; position >= 0; position--)
      recentIds.add(ids[indexes[position]]);
  }
  const recentItems = Array.from(recentIds).flatMap(
    (id) => findFieldItem(catalogue, field, id) ?? [],
  );
  const otherItems = getSortedFieldItems(catalogue, field).filter(
    (item) => !recentIds.has(item.id),
  );
  return [...recentItems, ...otherItems].filter((item) => !item.archived);
};
