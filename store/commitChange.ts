import { DOCUMENT_NAMES, type Database } from "../models/database";
import { assertWithinLimits } from "../models/rules/capacity";
import { findIntegrityViolation } from "../models/rules/integrity";
import type { ProgressListener } from "../utils/progress";
import { type Change, changes } from "./changes";
import { changeCommitted } from "./committedSlice";
import type { AppThunk } from "./types";

/** Computes a change from the current database, which cannot change in the meantime. */
export type ChangeBuilder = (database: Database) => Promise<Change>;

const assertIntegrity = (previous: Database, next: Database) => {
  const hasChangedDocuments = DOCUMENT_NAMES.some((name) => previous[name] !== next[name]);
  if (!hasChangedDocuments || next.players.length === 0) return;
  const violation = findIntegrityViolation(next, previous);
  if (violation) throw new Error(`Change causes ${violation.code} at ${violation.path.join(".")}`);
};

/**
 * The only way to change the database. Resolves once the change is in storage and on screen, or
 * rejects with both as they were.
 */
export const commitChange =
  (source: Change | ChangeBuilder, onProgress?: ProgressListener): AppThunk<Promise<void>> =>
  (dispatch, getState, persistence) =>
    persistence.queue.enqueue(async () => {
      const previous = getState().database;
      const change = typeof source === "function" ? await source(previous) : source;
      dispatch(change);
      const { _persist, ...database } = getState().staged;
      try {
        assertIntegrity(previous, database);
        assertWithinLimits(database, previous);
        await persistence.flushStaged(onProgress);
      } catch (error) {
        // Without this, redux-persist would write the failed change along with the next one.
        dispatch(changes.databaseReplaced(previous));
        await persistence.flushStaged();
        throw error;
      }
      dispatch(changeCommitted({ previous, database, change }));
    });

/** A promise for the end of the changes that are being committed, if there are any. */
export const getPendingChanges =
  (): AppThunk<Promise<void> | undefined> =>
  (_dispatch, _getState, { queue }) =>
    queue.pending;
