import { type Catalogue, compareItemNames, findDimensionItem } from "../models/entities/catalogue";
import type { CatalogueItem } from "../models/entities/entities";
import type { Dimension } from "../models/entities/matchFields";
import type { MatchSelection } from "./selection";
import { type Totals, getTotalsByItem } from "./totals";
import { MIN_SAMPLE_SIZE, type WinRecord, getWilsonInterval } from "./winRecord";

export const SORT_ORDERS = ["matches", "winRate", "name"] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface ItemTotals {
  item: CatalogueItem;
  totals: Totals;
}

export interface Ranking {
  ranked: ItemTotals[];
  /** In the win-rate order, the items with too few matches to rank. Otherwise empty. */
  unranked: ItemTotals[];
  /** The matches that have no item of the dimension. */
  notSet: Totals | undefined;
}

const compareByName = (left: ItemTotals, right: ItemTotals) =>
  compareItemNames(left.item, right.item);

const compareByMatches = (left: ItemTotals, right: ItemTotals) =>
  right.totals.matchCount - left.totals.matchCount || compareByName(left, right);

// Cross-multiplication compares the exact rates.
const compareByWinRate = (left: ItemTotals, right: ItemTotals) =>
  right.totals.winCount * left.totals.matchCount - left.totals.winCount * right.totals.matchCount ||
  compareByMatches(left, right);

export const hasEnoughMatches = ({ totals }: { totals: WinRecord }) =>
  totals.matchCount >= MIN_SAMPLE_SIZE;

export const rankItems = (
  selection: MatchSelection,
  catalogue: Catalogue,
  dimension: Dimension,
  order: SortOrder,
): Ranking => {
  const totalsById = getTotalsByItem(selection, dimension);
  const notSet = totalsById.get(null);
  const rows: ItemTotals[] = [];
  totalsById.forEach((totals, id) => {
    const item = findDimensionItem(catalogue, dimension, id);
    if (item) rows.push({ item, totals });
  });
  if (order === "winRate") {
    return {
      ranked: rows.filter(hasEnoughMatches).sort(compareByWinRate),
      unranked: rows.filter((row) => !hasEnoughMatches(row)).sort(compareByMatches),
      notSet,
    };
  }
  const compareRows = order === "name" ? compareByName : compareByMatches;
  return { ranked: rows.sort(compareRows), unranked: [], notSet };
};

/**
 * Among the rows with enough matches, the one with the highest lower bound and the one with the
 * lowest upper bound. Returns undefined unless they are two different rows.
 */
export const findExtremes = <Row extends { totals: WinRecord }>(rows: Row[]) => {
  const candidates = rows
    .filter(hasEnoughMatches)
    .map((row) => ({ row, interval: getWilsonInterval(row.totals) }));
  let strongest = candidates[0];
  let weakest = candidates[0];
  for (const candidate of candidates) {
    if (candidate.interval.lower > strongest.interval.lower) strongest = candidate;
    if (candidate.interval.upper < weakest.interval.upper) weakest = candidate;
  }
  return strongest === weakest ? undefined : { strongest: strongest.row, weakest: weakest.row };
};
