import { findPartitionIndex } from "../../utils/collections";
import { type ProgressListener, processInBatches, scaleProgress } from "../../utils/progress";
import { compareText } from "../../utils/text";
import type { Match, ReferenceField } from "../entities/entities";
import {
  type MatchPage,
  createPage,
  createReferenceColumn,
  findMatchRow,
  freezePage,
  getRowCount,
  readMatch,
  readMatches,
} from "./MatchPage";

/**
 * One player's matches, as sorted pages that do not overlap. Every operation keeps the untouched
 * pages by reference, which is how storage and caches detect what changed.
 */
export type MatchHistory = MatchPage[];

export const MAX_PAGE_ROWS = 250;
// Bounds a page's stored size even if every note is as long as possible.
const MAX_PAGE_NOTE_CODE_UNITS = 60_000;

/** Oldest first. The id breaks ties, so that the order never depends on insertion order. */
export const compareMatches = (left: Match, right: Match): number =>
  left.playedAt - right.playedAt ||
  left.createdAt - right.createdAt ||
  compareText(left.id, right.id);

const splitIntoChunks = (matches: readonly Match[], maxRows = MAX_PAGE_ROWS): Match[][] => {
  const chunks: Match[][] = [];
  let chunk: Match[] | undefined;
  let noteCodeUnits = 0;
  for (const match of matches) {
    if (!chunk || chunk.length >= maxRows || noteCodeUnits > MAX_PAGE_NOTE_CODE_UNITS) {
      chunk = [];
      chunks.push(chunk);
      noteCodeUnits = 0;
    }
    chunk.push(match);
    noteCodeUnits += match.note?.length ?? 0;
  }
  return chunks;
};

const replacePage = (history: MatchHistory, pageIndex: number, chunks: Match[][]): MatchHistory =>
  history.slice(0, pageIndex).concat(chunks.map(createPage), history.slice(pageIndex + 1));

/** Adds one or more `matches`, in any order. Rebuilds the pages from the oldest of them on. */
export const insertMatches = async (
  history: MatchHistory,
  matches: readonly Match[],
  onProgress?: ProgressListener,
): Promise<MatchHistory> => {
  const oldestTime = matches.reduce((min, match) => Math.min(min, match.playedAt), Infinity);
  const firstLaterIndex = findPartitionIndex(history, (page) => page.playedAt[0] >= oldestTime);
  const pages = history.slice(0, Math.max(firstLaterIndex - 1, 0));
  const laterMatches = [...matches];
  await processInBatches(
    history.slice(pages.length),
    (page) => laterMatches.push(...readMatches(page)),
    scaleProgress(onProgress, 0, 0.3),
    1,
  );
  await processInBatches(
    splitIntoChunks(laterMatches.sort(compareMatches)),
    (chunk) => pages.push(createPage(chunk)),
    scaleProgress(onProgress, 0.3, 1),
    1,
  );
  return pages;
};

export const countMatches = (pages: MatchPage[]): number =>
  pages.reduce((count, page) => count + getRowCount(page), 0);

export const insertMatch = (history: MatchHistory, match: Match): MatchHistory => {
  if (history.length === 0) return [createPage([match])];
  const isAfterMatch = (other: Match) => compareMatches(other, match) > 0;
  const nextPageIndex = findPartitionIndex(history, (page) => isAfterMatch(readMatch(page, 0)));
  const pageIndex = Math.max(nextPageIndex - 1, 0);
  const matches = readMatches(history[pageIndex]);
  const row = findPartitionIndex(matches, isAfterMatch);
  const isAppended = pageIndex === history.length - 1 && row === matches.length;
  matches.splice(row, 0, match);
  // An append leaves a full page behind. Other overflows split in half, to leave room nearby.
  const splitsInHalf = matches.length > MAX_PAGE_ROWS && !isAppended;
  const maxRows = splitsInHalf ? Math.ceil(matches.length / 2) : MAX_PAGE_ROWS;
  return replacePage(history, pageIndex, splitIntoChunks(matches, maxRows));
};

const locateMatch = (history: MatchHistory, matchId: string) => {
  // Recent matches are the most likely to be opened or undone.
  for (let pageIndex = history.length - 1; pageIndex >= 0; pageIndex--) {
    const row = findMatchRow(history[pageIndex], matchId);
    if (row >= 0) return { pageIndex, row };
  }
  return undefined;
};

export const findMatch = (history: MatchHistory, matchId: string): Match | undefined => {
  const location = locateMatch(history, matchId);
  return location && readMatch(history[location.pageIndex], location.row);
};

export const removeMatch = (history: MatchHistory, matchId: string): MatchHistory => {
  const location = locateMatch(history, matchId);
  if (!location) return history;
  const matches = readMatches(history[location.pageIndex]);
  matches.splice(location.row, 1);
  return replacePage(history, location.pageIndex, splitIntoChunks(matches));
};

export const replaceReference = (
  history: MatchHistory,
  field: ReferenceField,
  sourceId: string,
  targetId: string,
): MatchHistory =>
  history.map((page) => {
    const { ids, indexes } = page.references[field];
    if (!ids.includes(sourceId)) return page;
    const values = indexes.map((index) => (ids[index] === sourceId ? targetId : ids[index]));
    const references = { ...page.references, [field]: createReferenceColumn(values) };
    return freezePage({ ...page, references });
  });

/** The ids of the catalogue items that any match in `pages` holds in one of `fields`. */
export const collectReferencedIds = (pages: MatchPage[], fields: readonly ReferenceField[]) => {
  const referencedIds = new Set<string>();
  for (const page of pages) {
    for (const field of fields) {
      for (const id of page.references[field].ids) {
        if (id !== null) referencedIds.add(id);
      }
    }
  }
  return referencedIds;
};
