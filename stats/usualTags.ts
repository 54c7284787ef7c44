import { type Catalogue, sortItemsByName } from "../models/entities/catalogue";
import type { CatalogueItem, Match } from "../models/entities/entities";
import type { MatchHistory } from "../models/history/matchHistory";
import { selectAllMatches } from "./selection";
import { getTotalsByItem } from "./totals";

const USUAL_TAG_COUNT = 6;
const RECENT_PAGE_COUNT = 2;

/**
 * The tags to offer for `match`: the most used lately, then any others that it has. Its own do not
 * count towards the order, so that tagging it moves nothing.
 */
export const listUsualTags = (
  catalogue: Catalogue,
  history: MatchHistory,
  match: Match,
): CatalogueItem[] => {
  const totalsById = getTotalsByItem(selectAllMatches(history.slice(-RECENT_PAGE_COUNT)), "tags");
  const countUses = ({ id }: CatalogueItem) =>
    (totalsById.get(id)?.matchCount ?? 0) - Number(match.tagIds.includes(id));
  return sortItemsByName(catalogue.tags)
    .filter((tag) => !tag.archived)
    .sort((left, right) => countUses(right) - countUses(left))
    .filter((tag, index) => index < USUAL_TAG_COUNT || match.tagIds.includes(tag.id));
};
