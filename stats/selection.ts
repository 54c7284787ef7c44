import type { Match } from "../models/entities/entities";
import {
  type MatchPage,
  getRowSequence,
  listMatchIds,
  readMatches,
} from "../models/history/matchPage";
import type { TimeRange } from "../utils/calendar";
import { findPartitionIndex, groupItems, sumValues } from "../utils/collections";

/** Some rows of a page, in ascending order. Never empty. */
export interface PageSlice {
  page: MatchPage;
  rows: readonly number[];
}

/** A subset of a history, oldest first. Every statistic takes one as its input. */
export type MatchSelection = readonly PageSlice[];

export const selectAllMatches = (pages: readonly MatchPage[]): MatchSelection =>
  pages.map((page) => ({ page, rows: getRowSequence(page.header.rowCount) }));

/** Keeps the rows that `getRows` returns for each slice. */
export const narrowSelection = (
  selection: MatchSelection,
  getRows: (slice: PageSlice) => readonly number[],
): MatchSelection =>
  selection
    .map((slice) => ({ page: slice.page, rows: getRows(slice) }))
    .filter((slice) => slice.rows.length > 0);

/** Finds the matches of `history` within `range` by binary search. */
export const selectTimeRange = (
  history: readonly MatchPage[],
  { start, end }: TimeRange,
): MatchSelection => {
  const pages = history.slice(
    findPartitionIndex(history, (page) => page.header.lastPlayedAt >= start),
    findPartitionIndex(history, (page) => page.header.firstPlayedAt >= end),
  );
  return narrowToRange(selectAllMatches(pages), { start, end });
};

/** Up to `limit` matches of `selection`, newest first. */
export const listNewestMatches = (selection: MatchSelection, limit: number): Match[] => {
  const matches: Match[] = [];
  for (let index = selection.length - 1; index >= 0 && matches.length < limit; index--) {
    const { page, rows } = selection[index];
    const newestRows = rows.slice(matches.length - limit).reverse();
    matches.push(...readMatches(page, newestRows));
  }
  return matches;
};

export interface TimeBucket<Range extends TimeRange> {
  range: Range;
  selection: PageSlice[];
}

/** Splits `selection` into the ranges of `getRange`, which is called once per non-empty range. */
export const splitByTime = <Range extends TimeRange>(
  selection: MatchSelection,
  getRange: (time: number) => Range,
): TimeBucket<Range>[] => {
  const buckets: TimeBucket<Range>[] = [];
  let bucket: TimeBucket<Range> | undefined;
  for (const { page, rows } of selection) {
    const playedAt = page.getColumn("playedAt");
    let startIndex = 0;
    while (startIndex < rows.length) {
      const time = playedAt[rows[startIndex]];
      if (!bucket || time >= bucket.range.end) {
        bucket = { range: getRange(time), selection: [] };
        buckets.push(bucket);
      }
      const rangeEnd = bucket.range.end;
      let endIndex = startIndex + 1;
      while (endIndex < rows.length && playedAt[rows[endIndex]] < rangeEnd) endIndex++;
      bucket.selection.push({ page, rows: rows.slice(startIndex, endIndex) });
      startIndex = endIndex;
    }
  }
  return buckets;
};

export const countSelection = (selection: MatchSelection): number =>
  sumValues(selection.map((slice) => slice.rows.length));

/** The matches from position `start` up to `end`, counted from the oldest. */
export const sliceSelection = (
  selection: MatchSelection,
  start: number,
  end = Infinity,
): MatchSelection => {
  let offset = 0;
  return narrowSelection(selection, ({ rows }) => {
    const keptRows = rows.slice(Math.max(start - offset, 0), Math.max(end - offset, 0));
    offset += rows.length;
    return keptRows;
  });
};

export const listWins = (selection: MatchSelection): boolean[] =>
  selection.flatMap(({ page, rows }) => rows.map((row) => page.getColumn("wins")[row] === 1));

export const narrowToRange = (
  selection: MatchSelection,
  { start, end }: TimeRange,
): MatchSelection =>
  narrowSelection(selection, ({ page, rows }) => {
    const { firstPlayedAt, lastPlayedAt } = page.header;
    if (firstPlayedAt >= end || lastPlayedAt < start) return [];
    if (firstPlayedAt >= start && lastPlayedAt < end) return rows;
    const playedAt = page.getColumn("playedAt");
    return rows.filter((row) => playedAt[row] >= start && playedAt[row] < end);
  });

export const listSelectionIds = (selection: MatchSelection): string[] =>
  selection.flatMap(({ page, rows }) => listMatchIds(page, rows));

/** Each of `selections` must be later than the one before it. */
export const joinSelections = (selections: MatchSelection[]): MatchSelection =>
  Array.from(
    groupItems(selections.flat(), (slice) => slice.page),
    ([page, slices]) => ({ page, rows: slices.flatMap((slice) => slice.rows) }),
  );
