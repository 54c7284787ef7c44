import { type Store, configureStore } from "@reduxjs/toolkit";
import type { Database } from "../models/database";
import type { TaskQueue } from "../utils/TaskQueue";
import { type Result, createFailure, createSuccess } from "../utils/result";
import { browsingSlice } from "./browsingSlice";
import { stagedSlice } from "./changes";
import { committedSlice } from "./committedSlice";
import { Repository, type RepositoryServices } from "./persistence/Repository";
import { type LoadFailure, loadDatabase } from "./persistence/loadDatabase";
import { createPersistAdapter } from "./persistence/persistAdapter";
import { getTaskQueue } from "./persistence/storageQueues";
import type { AppDispatch, Persistence, RootState } from "./types";
import { undoSlice } from "./undoSlice";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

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
export const openStore = (
  services: RepositoryServices,
): Promise<Result<{ store: AppStore; wasRestored: boolean }, LoadFailure>> => {
  const queue = getTaskQueue(services.storage);
  const loadStore = async () => {
    const repository = new Repository(services);
    const loaded = await loadDatabase(repository, services.hashText);
    if (!loaded.ok) return loaded;
    await repository.reconcile(loaded.value).catch(services.reportError);
    const store = await createStore(loaded.value.database, repository, queue);
    return createSuccess({ store, wasRestored: loaded.value.source === "replica" });
  };
  return queue.enqueue(loadStore).catch((cause) => {
    services.reportError(cause);
    return createFailure({ kind: "unreadable", cause });
  });
};
