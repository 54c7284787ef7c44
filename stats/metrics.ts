import { listFieldsWith } from "../models/entities/matchFields";
import type { MatchSelection } from "./selection";
import { type Average, createAverage } from "./totals";
import { divideAndRound } from "./winRecord";

/** The numbers that describe one match alone, so that their average means something. */
export const METRICS = [...listFieldsWith({ section: "counts" }), "points"] as const;
export type Metric = (typeof METRICS)[number];

export const getMetricAverage = (selection: MatchSelection, metric: Metric): Average => {
  let sum = 0;
  let sampleSize = 0;
  for (const { page, rows } of selection) {
    const values = page.getColumn(metric);
    for (const row of rows) {
      const value = values[row];
      if (value === null) continue;
      sum += value;
      sampleSize++;
    }
  }
  return createAverage(sum, sampleSize);
};

/** Total splats over total deaths, to two decimal places, in the matches that record both. */
export const getSplatsPerDeath = (selection: MatchSelection) => {
  let splatSum = 0;
  let deathSum = 0;
  let sampleSize = 0;
  for (const { page, rows } of selection) {
    const splats = page.getColumn("splats");
    const deaths = page.getColumn("deaths");
    for (const row of rows) {
      const splatCount = splats[row];
      const deathCount = deaths[row];
      if (splatCount === null || deathCount === null) continue;
      splatSum += splatCount;
      deathSum += deathCount;
      sampleSize++;
    }
  }
  return { ratio: divideAndRound(splatSum, deathSum, 2), sampleSize };
};
