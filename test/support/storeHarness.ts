import { commitChange } from "../../store/commitChange";
import { openStore } from "../../store/openStore";
import { flattenDatabase, unwrapResult } from "./databases";

/** Opens the app's store on `storage`, as a start of the app does. */
export const openTestStore = async (storage) => {
  const store = unwrapResult(await openStore(storage));
  return {
    store,
    getDatabase: () => store.getState().database,
    getContent: () => flattenDatabase(store.getState().database),
    /** Resolves to true, false or "crashed". */
    commit: (change) => Promise.race([store.dispatch(commitChange(change)), storage.crashed]),
  };
};
