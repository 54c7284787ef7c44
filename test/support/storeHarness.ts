import { commitChange } from "../../store/commitChange";
import { openStore } from "../../store/openStore";
import { flattenDatabase, unwrapResult } from "./databases";
import { createStorageServices, reportError } from "./testServices";

export const tryOpenStore = (storage) => openStore(createStorageServices(storage));

/** Opens the app's store on `storage`, as a start of the app does, and lets the replica catch up. */
export const openTestStore = async (storage) => {
  const { store, wasRestored } = unwrapResult(await tryOpenStore(storage));
  const { replica } = store.dispatch((_dispatch, _getState, { repository }) => repository);
  const runThunk = async (thunk) => {
    const isCommitted = await store.dispatch(thunk).then(
      () => true,
      (error) => {
        reportError(error);
        return false;
      },
    );
    await replica.sync();
    return isCommitted;
  };
  /** Resolves to true, false or "crashed". */
  const run = (thunk) => Promise.race([runThunk(thunk), storage.crashed]);

  await replica.sync();
  return {
    store,
    wasRestored,
    run,
    commit: (change) => run(commitChange(change)),
    getDatabase: () => store.getState().database,
    getContent: () => flattenDatabase(store.getState().database),
    getRestorePoints: replica.restorePoints.getValue,
  };
};
