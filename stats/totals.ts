import { type Dimension, FIELDS_BY_DIMENSION, isMultiValued } from "../models/entities/matchFields";
import { MAX_PAGE_ROWS } from "../models/history/matchHistory";
import { type ItemsColumn, isItemsColumn } from "../models/history/pageColumns";
import { type CalendarUnit, type TimeRange, getCalendarRange } from "../utils/calendar";
import { repeatValue } from "../utils/collections";
import { memoizeByValue } from "../utils/memoize";
import { type MatchSelection, type PageSlice, splitByTime } from "./selection";
import { type WinRecord, divideAndRound } from "./winRecord";

/** The sums behind one row of a statistics table. */
export interface Totals extends WinRecord {
  splatSum: number;
  splatSampleSize: number;
  deathSum: number;
  deathSampleSize: number;
}

export interface Average {
  /** Rounded to one decimal place, or null if no match records the metric. */
  value: number | null;
  sampleSize: number;
}

export interface PeriodTotals {
  range: TimeRange;
  totals: Totals;
}

export const TABLE_METRICS = ["splats", "deaths"] as const;
export type TableMetric = (typeof TABLE_METRICS)[number];

const createTotals = (): Totals => ({
  matchCount: 0,
  winCount: 0,
  splatSum: 0,
  splatSampleSize: 0,
  deathSum: 0,
  deathSampleSize: 0,
});

/** Adds each row of `slice` to `groups[groupIndexes[row]]`. */
const accumulateSlice = ({ page, rows }: PageSlice, groups: Totals[], groupIndexes: number[]) => {
  const wins = page.getColumn("wins");
  const splats = page.getColumn("splats");
  const deaths = page.getColumn("deaths");
  for (const row of rows) {
    const totals = groups[groupIndexes[row]];
    totals.matchCount++;
    totals.winCount += wins[row];
    const splatCount = splats[row];
    if (splatCount !== null) {
      totals.splatSum += splatCount;
      totals.splatSampleSize++;
    }
    const deathCount = deaths[row];
    if (deathCount !== null) {
      totals.deathSum += deathCount;
      totals.deathSampleSize++;
    }
  }
};

/** Adds each row of `slice` to the group of each of its items. A call per item would double the time on Hermes. */
const accumulateItemLists = (
  { page, rows }: PageSlice,
  groups: Totals[],
  { starts, indexes }: ItemsColumn,
) => {
  if (indexes.length === 0) return;
  const wins = page.getColumn("wins");
  const splats = page.getColumn("splats");
  const deaths = page.getColumn("deaths");
  // A match counts once for an item that it has twice.
  const lastRows = repeatValue(-1, groups.length);
  for (const row of rows) {
    let position = starts[row];
    const end = starts[row + 1];
    if (position === end) continue;
    const isWin = wins[row] === 1;
    const splatCount = splats[row];
    const deathCount = deaths[row];
    for (; position < end; position++) {
      const index = indexes[position];
      if (lastRows[index] === row) continue;
      lastRows[index] = row;
      const totals = groups[index];
      totals.matchCount++;
      if (isWin) totals.winCount++;
      if (splatCount !== null) {
        totals.splatSum += splatCount;
        totals.splatSampleSize++;
      }
      if (deathCount !== null) {
        totals.deathSum += deathCount;
        totals.deathSampleSize++;
      }
    }
  }
};

const SINGLE_GROUP_INDEXES = Array.from({ length: MAX_PAGE_ROWS }, () => 0);

export const getTotals = (selection: MatchSelection): Totals => {
  const groups = [createTotals()];
  for (const slice of selection) accumulateSlice(slice, groups, SINGLE_GROUP_INDEXES);
  return groups[0];
};

/**
 * Totals by item id. Where a match can have several items, it counts once for each. Otherwise the
 * key null holds the matches that have none.
 */
export const getTotalsByItem = (selection: MatchSelection, dimension: Dimension) => {
  const totalsById = new Map<string | null, Totals>();
  const getItemTotals = memoizeByValue<string | null, Totals>(createTotals, totalsById);
  for (const slice of selection) {
    for (const field of FIELDS_BY_DIMENSION[dimension]) {
      const column = slice.page.getColumn(field);
      const groups = column.ids.map(getItemTotals);
      if (isItemsColumn(column)) accumulateItemLists(slice, groups, column);
      else accumulateSlice(slice, groups, column.indexes);
    }
  }
  if (isMultiValued(dimension)) totalsById.delete(null);
  totalsById.forEach((totals, id) => {
    if (totals.matchCount === 0) totalsById.delete(id);
  });
  return totalsById;
};

/** Totals of each local day, week or month that has a match, oldest first. */
export const getTotalsByPeriod = (selection: MatchSelection, unit: CalendarUnit): PeriodTotals[] =>
  splitByTime(selection, (time) => getCalendarRange(time, unit)).map((bucket) => ({
    range: bucket.range,
    totals: getTotals(bucket.selection),
  }));

export const createAverage = (sum: number, sampleSize: number): Average => ({
  value: divideAndRound(sum, sampleSize),
  sampleSize,
});

export const getTableAverage = (totals: Totals, metric: TableMetric): Average =>
  metric === "splats"
    ? createAverage(totals.splatSum, totals.splatSampleSize)
    : createAverage(totals.deathSum, totals.deathSampleSize);
