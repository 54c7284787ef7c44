import { compareItemNames } from "../../../models/entities/catalogue";
import type { CatalogueItem } from "../../../models/entities/entities";
import type { Verdict } from "../../../stats/significance";
import type { Totals } from "../../../stats/totals";
import { compareWinRates, getLossCount } from "../../../stats/winRecord";
import type { Subject } from "../subjects";

export interface TableEntry {
  subject: Subject;
  totals: Totals;
  verdict: Verdict;
  /** Absent for a period and for "Not set". */
  item?: CatalogueItem;
}

export const FIGURE_COLUMNS = ["matches", "wins", "losses", "winRate"] as const;
export type SortColumn = "name" | (typeof FIGURE_COLUMNS)[number];

export interface TableSort {
  column: SortColumn;
  direction: "ascending" | "descending";
}

const getStart = ({ subject }: TableEntry) => ("range" in subject ? subject.range.start : 0);

const COMPARATORS: Record<SortColumn, (left: TableEntry, right: TableEntry) => number> = {
  name: (left, right) =>
    left.item && right.item
      ? compareItemNames(left.item, right.item)
      : getStart(left) - getStart(right),
  matches: (left, right) => left.totals.matchCount - right.totals.matchCount,
  wins: (left, right) => left.totals.winCount - right.totals.winCount,
  losses: (left, right) => getLossCount(left.totals) - getLossCount(right.totals),
  winRate: (left, right) => compareWinRates(left.totals, right.totals),
};

/** Without `sort`, the entries keep their order. */
export const sortEntries = (entries: TableEntry[], sort: TableSort | undefined): TableEntry[] => {
  if (!sort) return entries;
  const sign = sort.direction === "ascending" ? 1 : -1;
  return [...entries].sort(
    (left, right) =>
      sign * COMPARATORS[sort.column](left, right) ||
      COMPARATORS.matches(right, left) ||
      COMPARATORS.name(left, right),
  );
};

/** A first tap puts names in order or the largest figure first. Another reverses that. */
export const getNextSort = (current: TableSort | undefined, column: SortColumn): TableSort => {
  const isAscending =
    current?.column === column ? current.direction === "descending" : column === "name";
  return { column, direction: isAscending ? "ascending" : "descending" };
};
