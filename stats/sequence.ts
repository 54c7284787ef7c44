import type { Outcome } from "../models/entities/entities";
import type { MatchHistory } from "../models/history/matchHistory";
import { MINUTE_MS } from "../utils/calendar";
import type { MatchSelection } from "./selection";
import { type WinRecord, createWinRecord } from "./winRecord";

/** A longer gap between two matches ends a play session. */
export const MAX_SESSION_GAP_MS = 60 * MINUTE_MS;

export interface SequenceStats {
  /** The number of play sessions that contain a selected match. */
  sessionCount: number;
  afterTwoLosses: WinRecord;
  otherMatches: WinRecord;
  longestWinStreak: number;
  longestLossStreak: number;
}

/**
 * Counts the matches of `selection` by their position in the whole `history`, so that a filter
 * cannot join matches that were not consecutive: an unselected match ends a streak, and still
 * counts as one of the two losses before a selected match. Date-only matches are in no session.
 */
export const getSequenceStats = (
  history: MatchHistory,
  selection: MatchSelection,
): SequenceStats => {
  const selectedRowsByPage = new Map(selection.map((slice) => [slice.page, slice.rows]));
  const afterTwoLosses = createWinRecord();
  const otherMatches = createWinRecord();
  let sessionCount = 0;
  let longestWinStreak = 0;
  let longestLossStreak = 0;
  let winStreak = 0;
  let lossStreak = 0;
  let sessionLossStreak = 0;
  let isSessionCounted = false;
  let sessionEnd = -Infinity;

  for (const page of history) {
    const playedAt = page.getColumn("playedAt");
    const wins = page.getColumn("wins");
    const playedOn = page.getColumn("playedOn");
    const selectedRows = selectedRowsByPage.get(page) ?? [];
    let selectedIndex = 0;
    for (let row = 0; row < wins.length; row++) {
      const win = wins[row];
      const isSelected = selectedIndex < selectedRows.length && selectedRows[selectedIndex] === row;
      if (isSelected) selectedIndex++;

      winStreak = isSelected && win === 1 ? winStreak + 1 : 0;
      lossStreak = isSelected && win === 0 ? lossStreak + 1 : 0;
      if (winStreak > longestWinStreak) longestWinStreak = winStreak;
      if (lossStreak > longestLossStreak) longestLossStreak = lossStreak;
      if (playedOn[row] !== null) continue;

      const time = playedAt[row];
      if (time > sessionEnd) {
        sessionLossStreak = 0;
        isSessionCounted = false;
      }
      if (isSelected) {
        const record = sessionLossStreak >= 2 ? afterTwoLosses : otherMatches;
        record.matchCount++;
        record.winCount += win;
        if (!isSessionCounted) sessionCount++;
        isSessionCounted = true;
      }
      sessionLossStreak = win === 1 ? 0 : sessionLossStreak + 1;
      sessionEnd = time + MAX_SESSION_GAP_MS;
    }
  }
  return { sessionCount, afterTwoLosses, otherMatches, longestWinStreak, longestLossStreak };
};

export interface CurrentSession {
  record: WinRecord;
  streak: { outcome: Outcome; length: number };
}

/** The `wins` values of the play session that is in progress at `now`, newest first. */
const listCurrentSessionWins = (history: MatchHistory, now: number): number[] => {
  const sessionWins: number[] = [];
  let laterTime = now;
  for (let pageIndex = history.length - 1; pageIndex >= 0; pageIndex--) {
    const playedAt = history[pageIndex].getColumn("playedAt");
    const wins = history[pageIndex].getColumn("wins");
    const playedOn = history[pageIndex].getColumn("playedOn");
    for (let row = playedAt.length - 1; row >= 0; row--) {
      if (laterTime - playedAt[row] > MAX_SESSION_GAP_MS) return sessionWins;
      // `now` may lag behind a match that was just saved, so only the far future is skipped.
      if (playedOn[row] !== null || playedAt[row] > now + MAX_SESSION_GAP_MS) continue;
      sessionWins.push(wins[row]);
      laterTime = playedAt[row];
    }
  }
  return sessionWins;
};

export const getCurrentSession = (
  history: MatchHistory,
  now: number,
): CurrentSession | undefined => {
  const wins = listCurrentSessionWins(history, now);
  if (wins.length === 0) return undefined;
  const streakEnd = wins.findIndex((win) => win !== wins[0]);
  return {
    record: { matchCount: wins.length, winCount: wins.filter((win) => win === 1).length },
    streak: {
      outcome: wins[0] === 1 ? "win" : "lose",
      length: streakEnd < 0 ? wins.length : streakEnd,
    },
  };
};
