import type { CurrentSetup, Outcome } from "../models/entities/entities";
import type { MatchHistory } from "../models/history/matchHistory";
import { DAY_MS, MINUTE_MS, type TimeRange } from "../utils/calendar";
import { selectTimeRange } from "./selection";
import type { WinRecord } from "./winRecord";

/** A longer gap between two matches ends a play session. */
export const MAX_SESSION_GAP_MS = 60 * MINUTE_MS;

export interface CurrentSession {
  record: WinRecord;
  /** Oldest first. */
  wins: boolean[];
  streak: { outcome: Outcome; length: number };
  lastPlayedAt: number;
}

/** The matches of the play session that is in progress at `now`, newest first. */
const listCurrentResults = (history: MatchHistory, now: number) => {
  const results: { playedAt: number; isWin: boolean }[] = [];
  let laterTime = now;
  for (let pageIndex = history.length - 1; pageIndex >= 0; pageIndex--) {
    const playedAt = history[pageIndex].getColumn("playedAt");
    const wins = history[pageIndex].getColumn("wins");
    const playedOn = history[pageIndex].getColumn("playedOn");
    for (let row = playedAt.length - 1; row >= 0; row--) {
      if (laterTime - playedAt[row] > MAX_SESSION_GAP_MS) return results;
      // `now` may lag behind a match that was just saved, so only the far future is skipped.
      if (playedOn[row] !== null || playedAt[row] > now + MAX_SESSION_GAP_MS) continue;
      laterTime = playedAt[row];
      results.push({ playedAt: laterTime, isWin: wins[row] === 1 });
    }
  }
  return results;
};

export const getCurrentSession = (
  history: MatchHistory,
  now: number,
): CurrentSession | undefined => {
  const results = listCurrentResults(history, now);
  if (results.length === 0) return undefined;
  const [latest] = results;
  const wins = results.map((result) => result.isWin).reverse();
  const streakEnd = results.findIndex((result) => result.isWin !== latest.isWin);
  return {
    record: { matchCount: wins.length, winCount: wins.filter(Boolean).length },
    wins,
    streak: {
      outcome: latest.isWin ? "win" : "lose",
      length: streakEnd < 0 ? wins.length : streakEnd,
    },
    lastPlayedAt: latest.playedAt,
  };
};

/** The play sessions that have a match in `day`. Each is whole, even across midnight. */
export const listSessionRanges = (history: MatchHistory, day: TimeRange): TimeRange[] => {
  const ranges: TimeRange[] = [];
  for (const { page, rows } of selectTimeRange(history, {
    start: day.start - DAY_MS,
    end: day.end + DAY_MS,
  })) {
    for (const row of rows) {
      if (page.getColumn("playedOn")[row] !== null) continue;
      const time = page.getColumn("playedAt")[row];
      const current = ranges.at(-1);
      if (current && time < current.end + MAX_SESSION_GAP_MS) current.end = time + 1;
      else ranges.push({ start: time, end: time + 1 });
    }
  }
  return ranges.filter((range) => range.start < day.end && range.end > day.start);
};

/** Whether a whole session's gap has passed since `setup` was saved, with no session in progress. */
export const isSetupStale = (
  setup: CurrentSetup,
  session: CurrentSession | undefined,
  now: number,
): boolean =>
  setup.stageId !== null && session === undefined && now - setup.updatedAt > MAX_SESSION_GAP_MS;
