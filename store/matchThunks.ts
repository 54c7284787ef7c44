import { getHistory } from "../models/database";
import type { Match, Preset } from "../models/entities";
import type { MatchHistory } from "../models/matchHistory";
import { listNewestMatches, selectTimeRange } from "../stats/selection";
import { changes } from "./changes";
import { commitChange } from "./commitChange";
import type { AppThunk } from "./types";
import { UNDO_TIMEOUT_MS, undoDismissed, undoOffered, undoStatusChanged } from "./undoSlice";

/** Raises `createdAt` if needed, so that `match` sorts after the matches with its `playedAt`. */
const orderAfterTies = (history: MatchHistory, match: Match): Match => {
  const ties = selectTimeRange(history, { start: match.playedAt, end: match.playedAt + 1 });
  const [lastTie] = listNewestMatches(ties, 1);
  if (!lastTie || lastTie.createdAt < match.createdAt) return match;
  return { ...match, createdAt: lastTie.createdAt + 1, updatedAt: lastTie.createdAt + 1 };
};

/** Adds `match`, and offers Undo once it is in storage. */
export const logMatch =
  (match: Match, preset?: Preset): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const { id, playerId, outcome } = match;
    const isSaved = await dispatch(
      commitChange(async (database) =>
        changes.matchAdded({
          match: orderAfterTies(getHistory(database, playerId), match),
          preset,
        }),
      ),
    );
    if (isSaved) dispatch(undoOffered({ id, playerId, outcome, savedAt: Date.now() }));
    return isSaved;
  };

export const undoLoggedMatch = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { undo } = getState();
  if (!undo || undo.status === "pending") return;
  const { id, playerId } = undo;
  // Timers pause in the background, so the toast can outlast its timeout.
  if (undo.status === "offered" && Date.now() - undo.savedAt > UNDO_TIMEOUT_MS) {
    dispatch(undoDismissed(id));
    return;
  }
  dispatch(undoStatusChanged({ id, status: "pending" }));
  const isUndone = await dispatch(commitChange(changes.matchDeleted({ id, playerId })));
  if (!isUndone) dispatch(undoStatusChanged({ id, status: "failed" }));
};
