import { formatDateRange, formatLabelled, translate } from "../../i18n";
import { type Catalogue, findDimensionItem } from "../../models/entities/catalogue";
import { DIMENSIONS, type Dimension } from "../../models/entities/matchFields";
import type { DimensionItem, ItemIds, MatchFilter } from "../../stats/filter";
import type { Period } from "../../stats/period";
import { getDayNumberStart } from "../../utils/calendar";

export const formatPeriod = (period: Period): string =>
  typeof period === "string"
    ? translate(`filter.${period}`)
    : formatDateRange(getDayNumberStart(period.firstDay), getDayNumberStart(period.lastDay));

export const formatDimensionItem = (
  catalogue: Catalogue,
  { dimension, id }: DimensionItem,
): string => {
  const name = findDimensionItem(catalogue, dimension, id)?.name;
  if (name === undefined)
    return formatLabelled(translate(`dimension.${dimension}`), translate("common.notSet"));
  return dimension === "opponents" ? translate("filter.againstWeapon", { name }) : name;
};

export const listItemNames = (catalogue: Catalogue, dimension: Dimension, ids: ItemIds): string[] =>
  ids.map((id) => formatDimensionItem(catalogue, { dimension, id }));

/** The name of every value that `filter` selects. */
export const listFilterValues = (catalogue: Catalogue, filter: MatchFilter): string[] => [
  ...DIMENSIONS.flatMap((dimension) => listItemNames(catalogue, dimension, filter[dimension])),
  ...filter.requiredItems.map((item) => formatDimensionItem(catalogue, item)),
  ...(filter.period === "all" ? [] : [formatPeriod(filter.period)]),
];
