import { type Catalogue, compareItemNames, findDimensionItem } from "../models/entities/catalogue";
import type { CatalogueItem } from "../models/entities/entities";
import type { Dimension, GearSlot } from "../models/entities/matchFields";
import { memoizeByValue } from "../utils/memoize";
import { type MatchSelection, narrowSelection } from "./selection";
import { type Verdict, getVerdicts } from "./significance";
import { type Totals, getTotalsByItem } from "./totals";
import { compareWinRates, getWinRecord, hasEnoughMatches, sumWinRecords } from "./winRecord";

export interface ItemTotals {
  item: CatalogueItem;
  totals: Totals;
  verdict: Verdict;
}

export interface Ranking {
  /** Those with a clear verdict first, and otherwise the most played first. */
  items: ItemTotals[];
  /** The matches that have no item of the dimension. */
  notSet: Totals | undefined;
}

const VERDICT_ORDER = { stronger: 0, weaker: 1, unclear: 2 };

const compareByMatches = (left: ItemTotals, right: ItemTotals) =>
  right.totals.matchCount - left.totals.matchCount || compareItemNames(left.item, right.item);

const selectMatchesWithOpponents = (selection: MatchSelection) =>
  narrowSelection(selection, ({ page, rows }) => {
    const { starts } = page.getColumn("opponentWeaponIds");
    const keptRows: number[] = [];
    for (const row of rows) if (starts[row + 1] > starts[row]) keptRows.push(row);
    return keptRows;
  });

/** Compares each item only with the matches that record the same field. */
const judgeItems = (
  selection: MatchSelection,
  dimension: Dimension,
  rows: Omit<ItemTotals, "verdict">[],
): Verdict[] => {
  // Tags are chosen after the result.
  if (dimension === "tags") return rows.map(() => "unclear");
  const getTotal = memoizeByValue((slot: GearSlot | undefined) =>
    dimension === "opponents"
      ? getWinRecord(selectMatchesWithOpponents(selection))
      : sumWinRecords(rows.filter(({ item }) => item.slot === slot).map(({ totals }) => totals)),
  );
  return getVerdicts(
    rows.map(({ item, totals }) => ({ record: totals, total: getTotal(item.slot) })),
  );
};

export const rankItems = (
  selection: MatchSelection,
  catalogue: Catalogue,
  dimension: Dimension,
): Ranking => {
  const totalsById = getTotalsByItem(selection, dimension);
  const rows = Array.from(totalsById).flatMap(([id, totals]) => {
    const item = findDimensionItem(catalogue, dimension, id);
    return item ? [{ item, totals }] : [];
  });
  const verdicts = judgeItems(selection, dimension, rows);
  return {
    items: rows
      .map((row, index) => ({ ...row, verdict: verdicts[index] }))
      .sort(
        (left, right) =>
          VERDICT_ORDER[left.verdict] - VERDICT_ORDER[right.verdict] ||
          compareByMatches(left, right),
      ),
    notSet: totalsById.get(null),
  };
};

export const sortMostPlayedFirst = (items: ItemTotals[]): ItemTotals[] =>
  [...items].sort(compareByMatches);

/** Items with too few matches follow all the others. */
export const sortBestFirst = (items: ItemTotals[]): ItemTotals[] =>
  [...items].sort(
    (left, right) =>
      Number(hasEnoughMatches(right.totals)) - Number(hasEnoughMatches(left.totals)) ||
      compareWinRates(right.totals, left.totals) ||
      compareByMatches(left, right),
  );

/** The highest and lowest win rate among the items with enough matches, if those differ. */
export const findExtremes = (
  items: ItemTotals[],
): Record<"best" | "worst", ItemTotals> | undefined => {
  const candidates = sortBestFirst(items.filter(({ totals }) => hasEnoughMatches(totals)));
  const worst = candidates.find(
    ({ totals }) => compareWinRates(totals, candidates[candidates.length - 1].totals) === 0,
  );
  return worst && worst !== candidates[0] ? { best: candidates[0], worst } : undefined;
};
