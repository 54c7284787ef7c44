import type { Outcome } from "../models/entities/entities";
import type { MatchHistory } from "../models/history/matchHistory";
import { MINUTE_MS } from "../utils/calendar";
import type { WinRecord } from "./winRecord";

/** A longer gap between two matches ends a play session. */
export const MAX_SESSION_GAP_MS = 60 * MINUTE_MS;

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
