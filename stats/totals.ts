import { type CatalogueList, FIELDS_BY_LIST } from "../models/entities/catalogue";
import { MAX_PAGE_ROWS } from "../models/history/matchHistory";
import { type CalendarUnit, type TimeRange, getCalendarRange } from "../utils/calendar";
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
  const { wins } = page;
  const { splats, deaths } = page.metrics;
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

const SINGLE_GROUP_INDEXES = Array.from({ length: MAX_PAGE_ROWS }, () => 0);

export const getTotals = (selection: MatchSelection): Totals => {
  const groups = [createTotals()];
  for (const slice of selection) accumulateSlice(slice, groups, SINGLE_GROUP_INDEXES);
  return groups[0];
};

/**
 * Totals by item id. The key null holds the matches without a rule or weapon. For gear, a match
 * counts once for each piece that it records.
 */
export const getTotalsByItem = (selection: MatchSelection, list: CatalogueList) => {
  const totalsById = new Map<string | null, Totals>();
  const getItemTotals = memoizeByValue<string | null, Totals>(createTotals, totalsById);
  for (const slice of selection) {
    for (const field of FIELDS_BY_LIST[list]) {
      const { ids, indexes } = slice.page.references[field];
      accumulateSlice(slice, ids.map(getItemTotals), indexes);
    }
  }
  totalsById.forEach((totals, id) => {
    if (totals.matchCount === 0 || (list === "gear" && id === null)) totalsById.delete(id);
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
