import { findPartitionIndex } from "../../utils/collections";
import { type ProgressListener, processInBatches, scaleProgress } from "../../utils/progress";
import { compareText } from "../../utils/text";
import type { Match } from "../entities/entities";
import { type CatalogueList, listFieldsOfList } from "../entities/matchFields";
import {
  type MatchPage,
  appendToPage,
  createPage,
  findMatchRow,
  listMatchIds,
  readMatch,
  readMatches,
} from "./matchPage";

/**
 * One player's matches, as sorted pages that do not overlap. Every operation keeps the untouched
 * pages by reference, which is how storage and caches detect what changed.
 */
export type MatchHistory = MatchPage[];

export const MAX_PAGE_ROWS = 250;
// A new page has room to spare, so that a backdated match seldom splits it.
const NEW_PAGE_ROWS = 225;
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

const MIN_PAGE_ROWS = MAX_PAGE_ROWS / 4;

/** Joins each nearly empty page with a neighbour that has room for its rows. */
const mergeSmallPages = (history: MatchHistory): MatchHistory => {
  const pages: MatchHistory = [];
  for (const page of history) {
    const previousRowCount = pages[pages.length - 1]?.header.rowCount ?? MAX_PAGE_ROWS;
    const { rowCount } = page.header;
    if (
      previousRowCount + rowCount > MAX_PAGE_ROWS ||
      Math.min(previousRowCount, rowCount) >= MIN_PAGE_ROWS
    ) {
      pages.push(page);
      continue;
    }
    const chunks = splitIntoChunks([...readMatches(pages[pages.length - 1]), ...readMatches(page)]);
    // Long notes can fill a page that has few rows.
    if (chunks.length > 1) pages.push(page);
    else pages[pages.length - 1] = createPage(chunks[0]);
  }
  return pages;
};

/** Adds one or more `matches`, in any order. Rebuilds the pages from the oldest of them on. */
export const insertMatches = async (
  history: MatchHistory,
  matches: readonly Match[],
  onProgress?: ProgressListener,
): Promise<MatchHistory> => {
  const oldestTime = matches.reduce((min, match) => Math.min(min, match.playedAt), Infinity);
  const firstLaterIndex = findPartitionIndex(
    history,
    (page) => page.header.firstPlayedAt >= oldestTime,
  );
  const pages = history.slice(0, Math.max(firstLaterIndex - 1, 0));
  const laterMatches = [...matches];
  await processInBatches(
    history.slice(pages.length),
    (page) => laterMatches.push(...readMatches(page)),
    scaleProgress(onProgress, 0, 0.3),
    1,
  );
  await processInBatches(
    splitIntoChunks(laterMatches.sort(compareMatches), NEW_PAGE_ROWS),
    (chunk) => pages.push(createPage(chunk)),
    scaleProgress(onProgress, 0.3, 1),
    1,
  );
  return pages;
};

export const countMatches = (pages: MatchPage[]): number =>
  pages.reduce((count, page) => count + page.header.rowCount, 0);

const hasRoomForRow = (page: MatchPage) =>
  page.header.rowCount < MAX_PAGE_ROWS &&
  page.getColumn("note").join("").length <= MAX_PAGE_NOTE_CODE_UNITS;

export const insertMatch = (history: MatchHistory, match: Match): MatchHistory => {
  if (history.length === 0) return [createPage([match])];
  const isAfterMatch = (other: Match) => compareMatches(other, match) > 0;
  // Reading a row decodes its whole page, so only a tie does that.
  const nextPageIndex = findPartitionIndex(history, (page) =>
    page.header.firstPlayedAt === match.playedAt
      ? isAfterMatch(readMatch(page, 0))
      : page.header.firstPlayedAt > match.playedAt,
  );
  const pageIndex = Math.max(nextPageIndex - 1, 0);
  const page = history[pageIndex];
  if (match.playedAt > page.header.lastPlayedAt && hasRoomForRow(page))
    return history.map((other) => (other === page ? appendToPage(page, match) : other));

  const matches = readMatches(page);
  const row = findPartitionIndex(matches, isAfterMatch);
  const isAppended = pageIndex === history.length - 1 && row === matches.length;
  matches.splice(row, 0, match);
  // An overflow that is not an append splits the page in half, to leave room nearby.
  const splitRow = isAppended ? NEW_PAGE_ROWS : Math.ceil(matches.length / 2);
  const maxRows = matches.length > MAX_PAGE_ROWS ? splitRow : MAX_PAGE_ROWS;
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
  return mergeSmallPages(replacePage(history, location.pageIndex, splitIntoChunks(matches)));
};

/** Rebuilds the pages that `isAffected` accepts. `rewriteMatches` must keep the matches' order. */
export const rewritePages = async (
  history: MatchHistory,
  isAffected: (page: MatchPage) => boolean,
  rewriteMatches: (matches: Match[]) => Match[],
  onProgress?: ProgressListener,
): Promise<MatchHistory> => {
  const pages: MatchHistory = [];
  const rewritePage = (page: MatchPage) =>
    isAffected(page) ? splitIntoChunks(rewriteMatches(readMatches(page))).map(createPage) : [page];
  await processInBatches(history, (page) => pages.push(...rewritePage(page)), onProgress, 1);
  return mergeSmallPages(pages);
};

export const removeMatches = async (
  history: MatchHistory,
  matchIds: ReadonlySet<string>,
  onProgress?: ProgressListener,
): Promise<MatchHistory> =>
  matchIds.size === 0
    ? history
    : rewritePages(
        history,
        (page) => listMatchIds(page).some((id) => matchIds.has(id)),
        (matches) => matches.filter((match) => !matchIds.has(match.id)),
        onProgress,
      );

export const isItemInPage = (page: MatchPage, list: CatalogueList, itemId: string): boolean =>
  listFieldsOfList(list).some((field) => page.getColumn(field).ids.includes(itemId));
