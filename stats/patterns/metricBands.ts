import { FIELD_SPECS } from "../../models/entities/matchFields";
import { getRunningTotals, sumValues } from "../../utils/collections";
import { type MatchSelection, partitionSelection } from "../selection";
import { type TableMetric, createAverage } from "../totals";
import { type WinRecord, createWinRecord, getLossCount } from "../winRecord";

export interface MetricBand {
  /** Both are included. The last band's `max` is infinite. */
  min: number;
  max: number;
}

/** The number of wins and matches for each value of `metric`. */
const getHistogram = (selection: MatchSelection, metric: TableMetric): WinRecord[] => {
  const records = Array.from({ length: FIELD_SPECS[metric].max + 1 }, createWinRecord);
  for (const { page, rows } of selection) {
    const values = page.getColumn(metric);
    const wins = page.getColumn("wins");
    for (const row of rows) {
      const value = values[row];
      if (value === null) continue;
      records[value].matchCount++;
      records[value].winCount += wins[row];
    }
  }
  return records;
};

/** Up to three non-empty bands, with the least sum of squared sizes. Outcomes play no part in the choice. */
export const chooseBands = (counts: number[]): MetricBand[] => {
  const countsUpTo = getRunningTotals(counts);
  const total = sumValues(counts);
  const possibleCuts = Array.from(counts.keys())
    .filter((value) => counts[value] > 0)
    .slice(0, -1);
  const cutPairs = possibleCuts.flatMap((low, index) =>
    possibleCuts.slice(index + 1).map((high) => [low, high]),
  );
  const getImbalance = ([low, high]: number[]) =>
    countsUpTo[low] ** 2 +
    (countsUpTo[high] - countsUpTo[low]) ** 2 +
    (total - countsUpTo[high]) ** 2;
  const cuts = cutPairs.reduce(
    (best, pair) => (getImbalance(pair) < getImbalance(best) ? pair : best),
    cutPairs[0] ?? possibleCuts,
  );
  return [...cuts, Infinity].map((max, index) => ({
    min: index === 0 ? 0 : cuts[index - 1] + 1,
    max,
  }));
};

export const splitByMetric = (selection: MatchSelection, metric: TableMetric) => {
  const histogram = getHistogram(selection, metric);
  const bands = chooseBands(histogram.map((record) => record.matchCount));
  const bandIndexes = histogram.map((_, value) => bands.findIndex((band) => value <= band.max));
  const getAverage = (counts: number[]) =>
    createAverage(sumValues(counts.map((count, value) => count * value)), sumValues(counts));
  return {
    bands,
    averages: {
      win: getAverage(histogram.map((record) => record.winCount)),
      lose: getAverage(histogram.map(getLossCount)),
    },
    groups: partitionSelection(selection, bands.length, ({ page, rows }, rowsByGroup) => {
      const values = page.getColumn(metric);
      for (const row of rows) {
        const value = values[row];
        if (value !== null) rowsByGroup[bandIndexes[value]].push(row);
      }
    }),
  };
};
