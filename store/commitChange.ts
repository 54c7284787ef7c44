import { DOCUMENT_NAMES, type Database } from "../models/database";
import { assertWithinLimits } from "../models/rules/capacity";
import { findIntegrityViolation } from "../models/rules/integrity";
import { type ProgressListener, scaleProgress } from "../utils/progress";
import { type Change, changes } from "./changes";
import { changeCommitted } from "./committedSlice";
import type { RestoreCause, RestorePoint } from "./persistence/manifest";
import type { AppThunk } from "./types";
import { undoOffered } from "./undoSlice";

/** Computes a change from the current database, which cannot change in the meantime. */
export type ChangeBuilder = (database: Database, onProgress?: ProgressListener) => Promise<Change>;

const assertIntegrity = (previous: Database, next: Database) => {
  const hasChangedDocuments = DOCUMENT_NAMES.some((name) => previous[name] !== next[name]);
  if (!hasChangedDocuments || next.players.length === 0) return;
  const violation = findIntegrityViolation(next, previous);
  if (violation) throw new Error(`Change causes ${violation.code} at ${violation.path.join(".")}`);
};

const writeChange =
  (source: Change | ChangeBuilder, onProgress?: ProgressListener): AppThunk<Promise<void>> =>
  async (dispatch, getState, { flushStaged }) => {
    const previous = getState().database;
    const isBuilder = typeof source === "function";
    const change = isBuilder ? await source(previous, scaleProgress(onProgress, 0, 0.5)) : source;
    dispatch(change);
    const { _persist, ...database } = getState().staged;
    try {
      assertIntegrity(previous, database);
      assertWithinLimits(database, previous);
      await flushStaged(scaleProgress(onProgress, isBuilder ? 0.5 : 0, 1));
    } catch (error) {
      // Without this, redux-persist would write the failed change along with the next one.
      dispatch(changes.databaseReplaced(previous));
      await flushStaged();
      throw error;
    }
    dispatch(changeCommitted({ previous, database, change }));
  };

/** Resolves once the change is in storage and on screen, or rejects with both as they were. */
export const commitChange =
  (source: Change | ChangeBuilder, onProgress?: ProgressListener): AppThunk<Promise<void>> =>
  (dispatch, _getState, { queue }) =>
    queue.enqueue(() => dispatch(writeChange(source, onProgress)));

/** Like `commitChange`, but first takes a restore point, which the toast then offers as Undo. */
export const commitMajorChange =
  (
    cause: RestoreCause,
    source: Change | ChangeBuilder,
    onProgress?: ProgressListener,
  ): AppThunk<Promise<RestorePoint>> =>
  (dispatch, getState, { queue, repository }) =>
    queue.enqueue(async () => {
      const point = await repository.withRestorePoint(cause, getState().database, () =>
        dispatch(writeChange(source, onProgress)),
      );
      dispatch(undoOffered({ kind: "restorePoint", point }));
      return point;
    });

/** A promise for the end of the changes that are being committed, if there are any. */
export const getPendingChanges =
  (): AppThunk<Promise<void> | undefined> =>
  (_dispatch, _getState, { queue }) =>
    queue.pending;
