import { type Store, configureStore } from "@reduxjs/toolkit";
import { type Persistor, persistReducer, persistStore } from "redux-persist";
import type { Database } from "../models/database";
import { SCHEMA_VERSION } from "../models/rules/limits";
import type { KeyValueStorage } from "../models/services/services";
import { TaskQueue } from "../utils/TaskQueue";
import { memoizeByReference } from "../utils/memoize";
import type { ProgressListener } from "../utils/progress";
import { type Result, createSuccess } from "../utils/result";
import { browsingSlice } from "./browsingSlice";
import { stagedSlice } from "./changes";
import { committedSlice } from "./committedSlice";
import { StorageEngine } from "./persistence/StorageEngine";
import { trackFailedReads } from "./persistence/failedReads";
import { type LoadFailure, loadDatabase } from "./persistence/loadDatabase";
import type { AppDispatch, Persistence, RootState } from "./types";
import { undoSlice } from "./undoSlice";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

// Android can remount the app while a write is running, so every store on a storage shares a queue.
const getTaskQueue = memoizeByReference((_storage: KeyValueStorage) => new TaskQueue());

const createStore = async (
  database: Database,
  engine: StorageEngine,
  queue: TaskQueue,
): Promise<AppStore> => {
  let persistor: Persistor;
  let onWriteProgress: ProgressListener | undefined;
  let lastWrite: Promise<void> | undefined;

  const persistence: Persistence = {
    queue,
    flushStaged: async (onProgress) => {
      onWriteProgress = onProgress;
      lastWrite = undefined;
      await persistor.flush();
      // `flush` resolves even if the write fails.
      await lastWrite;
    },
  };

  const getStoredState = async () => ({
    ...database,
    _persist: { version: SCHEMA_VERSION, rehydrated: true },
  });
  const stagedReducer = persistReducer(
    {
      key: stagedSlice.name,
      version: SCHEMA_VERSION,
      // The engine needs the objects themselves, to find changed pages by reference.
      serialize: false,
      // With a timeout, a slow rehydration would continue with the empty state and write it.
      timeout: 0,
      getStoredState,
      storage: {
        getItem: getStoredState,
        setItem: async (_key: string, staged: Database) => {
          // redux-persist mutates `staged` for its next write, and the engine keeps what it is given.
          lastWrite = engine.write({ ...staged }, onWriteProgress);
          await lastWrite.catch(() => undefined);
        },
        removeItem: () => Promise.reject(new Error("Commit EMPTY_DATABASE instead of purging")),
      },
    },
    stagedSlice.reducer,
  );

  const store = configureStore({
    reducer: {
      database: committedSlice.reducer,
      staged: stagedReducer,
      undo: undoSlice.reducer,
      browsing: browsingSlice.reducer,
    },
    preloadedState: { database },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: persistence },
        // Both development checks traverse every match on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  await new Promise<void>((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  // Drains the write that redux-persist schedules after rehydration. The engine finds no change.
  await persistence.flushStaged();
  return store;
};

/** Reads everything before the store exists, so that a failed read can never lead to a write. */
export const openStore = (
  deviceStorage: KeyValueStorage,
): Promise<Result<AppStore, LoadFailure>> => {
  const storage = trackFailedReads(deviceStorage);
  const queue = getTaskQueue(storage);
  return queue.enqueue(async () => {
    const loaded = await loadDatabase(storage);
    if (!loaded.ok) return loaded;
    const engine = new StorageEngine(storage, loaded.value.snapshot);
    // If this fails, the engine tries again before its first write.
    await engine.finishErasure().catch(() => undefined);
    return createSuccess(await createStore(loaded.value.database, engine, queue));
  });
};
