import type { Match, Rotation } from "../models/entities/entities";
import { getRotationStageIds } from "../models/entities/rotation";
import type { MatchHistory } from "../models/history/matchHistory";
import type { MatchPage } from "../models/history/matchPage";
import { MINUTE_MS, getCalendarRange, getDayStart } from "../utils/calendar";
import { findPartitionIndex } from "../utils/collections";
import { memoizeByReference } from "../utils/memoize";
import { filterByItems } from "./filter";
import { listNewestMatches, listWins, selectAllMatches, selectTimeRange } from "./selection";
import { MAX_SESSION_GAP_MS, getCurrentSession } from "./sessions";
import { addWinRecord, createWinRecord, getWinRecord } from "./winRecord";

const RECENT_MATCH_COUNT = 5;

// Records are cached per page, so that a save recounts only the page that it changed.
const getPageCounters = memoizeByReference((rotation: Rotation) => {
  const ruleIds = rotation.ruleId === null ? [] : [rotation.ruleId];
  return getRotationStageIds(rotation).map((stageId) =>
    memoizeByReference((page: MatchPage) => {
      const onStage = filterByItems(selectAllMatches([page]), "stages", [stageId]);
      return getWinRecord(filterByItems(onStage, "rules", ruleIds));
    }),
  );
});

/** The record on each stage of `rotation` under its rule, or under any rule if it has none. */
const getRotationRecords = (history: MatchHistory, rotation: Rotation) =>
  getPageCounters(rotation).map((countPage) => {
    const record = createWinRecord();
    for (const page of history) addWinRecord(record, countPage(page));
    return record;
  });

/** The newest matches. Those that lie ahead of the clock only fill the places that are left. */
const listRecentMatches = (history: MatchHistory, now: number): Match[] => {
  // `now` lags behind the clock by up to a minute.
  const end = now + MINUTE_MS;
  const pastPageCount = findPartitionIndex(history, (page) => page.header.firstPlayedAt >= end);
  // No page is empty, so the newest N matches are within the last N pages.
  const pages = history.slice(Math.max(pastPageCount - RECENT_MATCH_COUNT, 0));
  const pastMatches = listNewestMatches(
    selectTimeRange(pages, { start: -Infinity, end }),
    RECENT_MATCH_COUNT,
  );
  const futureMatches = listNewestMatches(
    selectTimeRange(pages, { start: end, end: Infinity }),
    RECENT_MATCH_COUNT - pastMatches.length,
  );
  return [...futureMatches, ...pastMatches];
};

/** Every figure that Home shows. */
export const getHomeSummary = (
  history: MatchHistory,
  rotation: Rotation,
  now: number,
  today = getDayStart(now),
) => {
  const todaysMatches = selectTimeRange(history, getCalendarRange(today, "day"));
  const todaysWins = listWins(todaysMatches);
  const session = getCurrentSession(history, now);
  return {
    recentMatches: listRecentMatches(history, now),
    today: getWinRecord(todaysMatches),
    session,
    /** Today's results, or the session's if it began before midnight. */
    stripWins: session && session.wins.length > todaysWins.length ? session.wins : todaysWins,
    stageRecords: getRotationRecords(history, rotation),
  };
};

export type HomeSummary = ReturnType<typeof getHomeSummary>;

/** The one of `matches` that was saved last, unless that was longer ago than a play session's gap. */
export const findJustLoggedMatch = (matches: Match[], now: number): Match | undefined =>
  matches
    .filter((match) => Math.abs(now - match.createdAt) <= MAX_SESSION_GAP_MS)
    .sort((left, right) => right.createdAt - left.createdAt)
    .at(0);
