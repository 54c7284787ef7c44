import { alignDatabase } from "../models/database";
import { type MatchDifference, compareDatabases } from "../stats/matchDifference";
import type { Observable } from "../utils/Observable";
import type { ProgressListener } from "../utils/progress";
import { changes } from "./changes";
import { commitChange, commitMajorChange } from "./commitChange";
import type { RestorePoint } from "./persistence/manifest";
import type { AppThunk } from "./types";
import { undoDismissed, undoStatusChanged } from "./undoSlice";

export const getRestorePoints =
  (): AppThunk<Observable<RestorePoint[]>> =>
  (_dispatch, _getState, { repository }) =>
    repository.replica.restorePoints;

/** What restoring `point` would do to today's matches. */
export const previewRestore =
  (point: RestorePoint, onProgress?: ProgressListener): AppThunk<Promise<MatchDifference>> =>
  async (_dispatch, getState, { repository }) =>
    compareDatabases(
      getState().database,
      await repository.replica.readRestorePoint(point),
      onProgress,
    );

export const restoreDatabase =
  (point: RestorePoint, onProgress?: ProgressListener): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { repository }) => {
    const readPoint = async () =>
      changes.databaseReplaced(
        await alignDatabase(await repository.replica.readRestorePoint(point)),
      );
    await dispatch(commitMajorChange({ kind: "restore" }, readPoint, onProgress));
  };

export const acceptUndoOffer = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { undo } = getState();
  if (!undo || undo.status === "pending") return;
  // Timers pause in the background, so the toast can outlast its timeout.
  if (undo.status === "offered" && Date.now() > undo.expiresAt) {
    dispatch(undoDismissed());
    return;
  }
  const { target } = undo;
  dispatch(undoStatusChanged({ target, status: "pending" }));
  await dispatch(
    target.kind === "match"
      ? commitChange(changes.matchDeleted(target.match))
      : restoreDatabase(target.point),
  ).catch((error) => {
    dispatch(undoStatusChanged({ target, status: "failed" }));
    throw error;
  });
};
