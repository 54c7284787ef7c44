import { commitChange } from "../../store/commitChange";
import { openStore } from "../../store/openStore";
import { flattenDatabase, unwrapResult } from "./databases";
import { createStorageServices, reportError } from "./testServices";

export const tryOpenStore = (storage) => openStore(createStorageServices(storage));

const commitAndReport = (store, change) =>
  store.dispatch(commitChange(change)).then(
    () => true,
    (error) => {
      reportError(error);
      return false;
    },
  );

/** Opens the app's store on `storage`, as a start of the app does. */
export const openTestStore = async (storage) => {
  const store = unwrapResult(await tryOpenStore(storage));
  return {
    store,
    getDatabase: () => store.getState().database,
    getContent: () => flattenDatabase(store.getState().database),
    /** Resolves to true, false or "crashed". */
    commit: (change) => Promise.race([commitAndReport(store, change), storage.crashed]),
  };
};
