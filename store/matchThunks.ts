import { type Database, getActivePlayer, getHistory } from "../models/database";
import { type MatchDraft, createDefaultDraft } from "../models/drafts/matchDraft";
import type { Match, MatchValues, Outcome } from "../models/entities/entities";
import { listNewestMatches, selectTimeRange } from "../stats/selection";
import { getCalendarRange } from "../utils/calendar";
import { changes } from "./changes";
import type { LogOptions } from "./changes/matches";
import { commitChange, getPendingChanges } from "./commitChange";
import type { AppThunk } from "./types";
import { undoOffered } from "./undoSlice";

/**
 * Sets the times of `match` so that it sorts after the matches that were entered before it: all of
 * its day's if it is date-only, and otherwise those with its `playedAt`.
 */
const placeInEntryOrder = (database: Database, match: Match): Match => {
  const now = Math.max(match.updatedAt, match.playedAt);
  const end =
    match.playedOn !== null
      ? Math.min(getCalendarRange(match.playedAt, "day").end, now + 1)
      : match.playedAt + 1;
  const history = getHistory(database, match.playerId);
  const [previous] = listNewestMatches(selectTimeRange(history, { start: match.playedAt, end }), 1);
  if (!previous) return match;
  const createdAt = Math.max(match.createdAt, previous.createdAt + 1);
  return {
    ...match,
    playedAt: previous.playedAt,
    createdAt,
    updatedAt: Math.max(match.updatedAt, createdAt),
  };
};

/** Adds `match`, and offers Undo once it is in storage. */
export const logMatch =
  (match: Match, options?: LogOptions): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(
      commitChange(async (database) =>
        changes.matchAdded({ match: placeInEntryOrder(database, match), ...options }),
      ),
    );
    dispatch(undoOffered({ kind: "match", match }));
  };

export const editMatch = (previous: Match, values: MatchValues): AppThunk<Promise<void>> =>
  commitChange(async (database) => {
    const match = { ...previous, ...values, updatedAt: Date.now() };
    return changes.matchEdited({
      match: match.playedAt === previous.playedAt ? match : placeInEntryOrder(database, match),
      previousPlayerId: previous.playerId,
    });
  });

/** The draft for a held button, made once a pending switch of player has been committed. */
export const getDefaultDraft =
  (outcome: Outcome, stageId: string | undefined): AppThunk<Promise<MatchDraft>> =>
  async (dispatch, getState) => {
    await dispatch(getPendingChanges());
    const { database } = getState();
    return createDefaultDraft(database, getActivePlayer(database), outcome, stageId);
  };
