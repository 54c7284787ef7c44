import { distance } from "fastest-levenshtein";
import { normalizeSearchText } from "../../utils/text";
import { getSearchKey } from "./catalogue";
import type { CatalogueItem } from "./entities";

const CHARACTERS_PER_TYPO = 4;
const MIN_QUERY_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 2;

/** The items whose names are within a few typos of `name`, the nearest first. */
export const findSimilarItems = (items: CatalogueItem[], name: string): CatalogueItem[] => {
  const key = normalizeSearchText(name);
  if (key.length < MIN_QUERY_LENGTH) return [];
  const maxDistance = Math.max(Math.floor(key.length / CHARACTERS_PER_TYPO), 1);
  return items
    .map((item) => ({ item, editCount: distance(key, getSearchKey(item)) }))
    .filter(({ editCount }) => editCount <= maxDistance)
    .sort((left, right) => left.editCount - right.editCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ item }) => item);
};
