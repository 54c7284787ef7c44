import { type Store, configureStore } from "@reduxjs/toolkit";
import { type Database, alignDatabase } from "../models/database";
import type { KeyValueStorage } from "../models/services/services";
import { TaskQueue } from "../utils/TaskQueue";
import { memoizeByReference } from "../utils/memoize";
import { type Result, createFailure, createSuccess } from "../utils/result";
import { browsingSlice } from "./browsingSlice";
import { stagedSlice } from "./changes";
import { committedSlice } from "./committedSlice";
import { Repository, type RepositoryServices } from "./persistence/Repository";
import { type LoadFailure, loadDatabase } from "./persistence/loadDatabase";
import { createPersistAdapter } from "./persistence/persistAdapter";
import type { AppDispatch, Persistence, RootState } from "./types";
import { undoSlice } from "./undoSlice";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

// Android can remount the app while a write is running, so every store on a storage shares a queue.
export const getTaskQueue = memoizeByReference((_storage: KeyValueStorage) => new TaskQueue());

const createStore = async (
  database: Database,
  repository: Repository,
  queue: TaskQueue,
): Promise<AppStore> => {
  const adapter = createPersistAdapter(stagedSlice.reducer, database, (staged, onProgress) =>
    staged.players.length > 0 ? repository.write(staged, onProgress) : repository.erase(),
  );
  const persistence: Persistence = { queue, repository, flushStaged: adapter.flush };
  const store = configureStore({
    reducer: {
      database: committedSlice.reducer,
      staged: adapter.reducer,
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
  await adapter.rehydrate(store);
  return store;
};

/** Reads everything before the store exists, so that a failed read can never lead to a write. */
export const openStore = (services: RepositoryServices): Promise<Result<AppStore, LoadFailure>> => {
  const queue = getTaskQueue(services.storage);
  const loadStore = async () => {
    const repository = new Repository(services);
    const loaded = await loadDatabase(repository.primary);
    if (!loaded.ok) return loaded;
    await repository.resumeWork(loaded.value).catch(services.reportError);
    const database = await alignDatabase(loaded.value);
    if (database !== loaded.value) await repository.write(database).catch(services.reportError);
    return createSuccess(await createStore(database, repository, queue));
  };
  return queue.enqueue(loadStore).catch((cause) => {
    services.reportError(cause);
    return createFailure({ kind: "unreadable", cause });
  });
};
