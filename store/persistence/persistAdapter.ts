import type { Reducer, Store } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { type Persistor, persistReducer, persistStore } from "redux-persist";
import type { Database } from "../../models/database";
import type { ProgressListener } from "../../utils/progress";
import { STORAGE_VERSION } from "./codecs/envelope";

/** Has redux-persist rehydrate the slice of `reducer` from `database`, and write it with `writeDatabase`. */
export const createPersistAdapter = (
  reducer: Reducer<Database>,
  database: Database,
  writeDatabase: (database: Database, onProgress?: ProgressListener) => Promise<void>,
) => {
  let persistor: Persistor;
  let storedDatabase = database;
  let onWriteProgress: ProgressListener | undefined;
  let lastWrite: Promise<void> | undefined;

  const writeIfChanged = async (staged: Database) => {
    if (shallowEqual(staged, storedDatabase)) return;
    await writeDatabase(staged, onWriteProgress);
    storedDatabase = staged;
  };

  const getStoredState = async () => ({
    ...database,
    _persist: { version: STORAGE_VERSION, rehydrated: true },
  });
  const config = {
    key: "staged",
    version: STORAGE_VERSION,
    // Storage needs the objects themselves, to find the changed ones by reference.
    serialize: false,
    // With a timeout, a slow rehydration would continue with the empty state and write it.
    timeout: 0,
    getStoredState,
    storage: {
      getItem: getStoredState,
      setItem: async (_key: string, { _persist, ...staged }: Database & { _persist: unknown }) => {
        lastWrite = writeIfChanged(staged);
        // redux-persist would swallow the error, so `flush` passes it on instead.
        await lastWrite.catch(() => undefined);
      },
      removeItem: () => Promise.reject(new Error("Commit EMPTY_DATABASE instead of purging")),
    },
  };

  /** Writes the slice, and rejects if the write fails. */
  const flush = async (onProgress?: ProgressListener) => {
    onWriteProgress = onProgress;
    lastWrite = undefined;
    await persistor.flush();
    await lastWrite;
  };

  const rehydrate = async (store: Store) => {
    await new Promise<void>((resolve) => {
      persistor = persistStore(store, null, resolve);
    });
    // Drains the write that redux-persist schedules after rehydration, which finds no change.
    await flush();
  };

  return { reducer: persistReducer(config, reducer), rehydrate, flush };
};
