import { formatDateRange, formatLabelled, translate } from "../../i18n";
import {
  CATALOGUE_LISTS,
  type Catalogue,
  type CatalogueList,
  findItem,
} from "../../models/entities/catalogue";
import type { ItemIds, MatchFilter } from "../../stats/filter";
import type { Period } from "../../stats/period";
import { getDayNumberStart } from "../../utils/calendar";

export const formatPeriod = (period: Period): string =>
  typeof period === "string"
    ? translate(`filter.${period}`)
    : formatDateRange(getDayNumberStart(period.firstDay), getDayNumberStart(period.lastDay));

export const listItemNames = (catalogue: Catalogue, list: CatalogueList, ids: ItemIds): string[] =>
  ids.map(
    (id) =>
      findItem(catalogue[list], id)?.name ??
      formatLabelled(translate(`listItem.${list}`), translate("common.notSet")),
  );

/** The name of every value that `filter` selects. */
export const listFilterValues = (catalogue: Catalogue, filter: MatchFilter): string[] => [
  ...CATALOGUE_LISTS.flatMap((list) => listItemNames(catalogue, list, filter[list])),
  ...listItemNames(catalogue, "gear", filter.requiredGear),
  ...(filter.period === "all" ? [] : [formatPeriod(filter.period)]),
];
