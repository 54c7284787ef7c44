import { FIELD_SPECS } from "../../models/entities/matchFields";
import { getRunningTotals, repeatValue, sumValues } from "../../utils/collections";
import { type MatchSelection, narrowSelection } from "../selection";
import { type TableMetric, createAverage } from "../totals";
import { type WinRecord, getLossCount, sumWinRecords } from "../winRecord";

export interface MetricBand {
  /** Both are included. The last band's `max` is infinite. */
  min: number;
  max: number;
}

/** The number of wins and matches for each value of `metric`. */
const getHistogram = (selection: MatchSelection, metric: TableMetric): WinRecord[] => {
  const valueCount = FIELD_SPECS[metric].max + 1;
  // Each value's losses and then its wins, so that a match takes one increment.
  const counts = repeatValue(0, 2 * valueCount);
  for (const { page, rows } of selection) {
    const values = page.getColumn(metric);
    const wins = page.getColumn("wins");
    for (const row of rows) {
      const value = values[row];
      if (value !== null) counts[2 * value + wins[row]]++;
    }
  }
  return Array.from({ length: valueCount }, (_, value) => ({
    matchCount: counts[2 * value] + counts[2 * value + 1],
    winCount: counts[2 * value + 1],
  }));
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

const selectBand = (selection: MatchSelection, metric: TableMetric, { min, max }: MetricBand) =>
  narrowSelection(selection, ({ page, rows }) => {
    const values = page.getColumn(metric);
    return rows.filter((row) => values[row] !== null && values[row] >= min && values[row] <= max);
  });

export const splitByMetric = (selection: MatchSelection, metric: TableMetric) => {
  const histogram = getHistogram(selection, metric);
  const bands = chooseBands(histogram.map((record) => record.matchCount));

  const getAverage = (counts: number[]) =>
    createAverage(sumValues(counts.map((count, value) => count * value)), sumValues(counts));
  return {
    bands,
    averages: {
      win: getAverage(histogram.map((record) => record.winCount)),
      lose: getAverage(histogram.map(getLossCount)),
    },
    records: bands.map(({ min, max }) => sumWinRecords(histogram.slice(min, max + 1))),
    selectGroup: (index: number) => selectBand(selection, metric, bands[index]),
  };
};
