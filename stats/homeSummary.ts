import type { Rotation } from "../models/entities";
import type { MatchHistory } from "../models/matchHistory";
import type { MatchPage } from "../models/matchPage";
import { getRotationStageIds } from "../models/rotation";
import { getCalendarRange } from "../utils/calendar";
import { memoizeByReference } from "../utils/memoize";
import { filterByItems } from "./filter";
import { listNewestMatches, selectAllMatches, selectTimeRange } from "./selection";
import { getCurrentSession } from "./sequence";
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

/** Every figure that Home shows. */
export const getHomeSummary = (history: MatchHistory, rotation: Rotation, now: number) => {
  // No page is empty, so the newest N matches are within the last N pages.
  const newestPages = selectAllMatches(history.slice(-RECENT_MATCH_COUNT));
  return {
    recentMatches: listNewestMatches(newestPages, RECENT_MATCH_COUNT),
    today: getWinRecord(selectTimeRange(history, getCalendarRange(now, "day"))),
    session: getCurrentSession(history, now),
    stageRecords: getRotationRecords(history, rotation),
  };
};
