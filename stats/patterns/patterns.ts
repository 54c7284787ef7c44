import type { MatchHistory } from "../../models/history/matchHistory";
import { sumValues } from "../../utils/collections";
import { type MatchSelection, countSelection, sliceSelection } from "../selection";
import { type Verdict, getPartitionVerdicts } from "../significance";
import { MIN_SAMPLE_SIZE } from "../winRecord";
import { splitByMetric } from "./metricBands";
import { type Split, createSplit } from "./split";
import { splitByPrecedingLosses } from "./streaks";
import { splitByDayPart, splitByWeekday } from "./timeGroups";

export const COMPARISON_WINDOW_SIZE = 100;

export const PATTERN_NAMES = [
  "deaths",
  "splats",
  "improving",
  "afterLosses",
  "timeOfDay",
  "weekday",
] as const;
export type PatternName = (typeof PATTERN_NAMES)[number];

type PatternSplit = Split & Partial<ReturnType<typeof splitByMetric>>;

export interface Pattern extends PatternSplit {
  name: PatternName;
  /** One per group. */
  verdicts: Verdict[];
  /** The fewest further matches with which the groups could be compared. */
  missingMatchCount: number;
}

/** The newest window of matches, and the one before it. */
const splitRecentWindows = (selection: MatchSelection) => {
  const latestStart = countSelection(selection) - COMPARISON_WINDOW_SIZE;
  return [
    sliceSelection(selection, latestStart),
    sliceSelection(selection, latestStart - COMPARISON_WINDOW_SIZE, latestStart),
  ];
};

const SPLITTERS: Record<
  PatternName,
  (selection: MatchSelection, history: MatchHistory) => PatternSplit
> = {
  deaths: (selection) => splitByMetric(selection, "deaths"),
  splats: (selection) => splitByMetric(selection, "splats"),
  improving: (selection) => createSplit(splitRecentWindows(selection)),
  afterLosses: (selection, history) => createSplit(splitByPrecedingLosses(history, selection)),
  timeOfDay: splitByDayPart,
  weekday: splitByWeekday,
};

export const getPattern = (
  name: PatternName,
  history: MatchHistory,
  selection: MatchSelection,
): Pattern => {
  const split = SPLITTERS[name](selection, history);
  const { records } = split;
  const requiredSize = name === "improving" ? COMPARISON_WINDOW_SIZE : MIN_SAMPLE_SIZE;
  const [largest, secondLargest = 0] = records
    .map((record) => record.matchCount)
    .sort((left, right) => right - left);
  return {
    ...split,
    name,
    verdicts: getPartitionVerdicts(records),
    missingMatchCount: sumValues(
      [largest, secondLargest].map((size) => Math.max(requiredSize - size, 0)),
    ),
  };
};
