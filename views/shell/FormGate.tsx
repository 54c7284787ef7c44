import { Fragment, type ReactNode, useEffect, useState } from "react";
import { shallowEqual, useStore } from "react-redux";
import { getPendingChanges } from "../../store/commitChange";
import { selectDocuments } from "../../store/selectors";
import type { RootState } from "../../store/types";
import { undoDismissed } from "../../store/undoSlice";
import { useClockSettings } from "../common/clock";
import { useIsPreloaded } from "../common/preloading";
import { useAppDispatch } from "../common/storeHooks";

/**
 * Ensures that a form starts from the data that is current when it opens: it waits for pending
 * changes, and is remounted if it was preloaded with older data. Opening also ends the offer of Undo.
 */
export const FormGate = ({ children }: { children: ReactNode }) => {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const isPreloaded = useIsPreloaded();
  const clockSettings = useClockSettings();
  const readFormInputs = () => ({ documents: selectDocuments(store.getState()), clockSettings });
  const [mountedInputs] = useState(readFormInputs);
  const [status, setStatus] = useState<"unopened" | "waiting" | "open">("unopened");
  const [formKey, setFormKey] = useState(0);

  if (status === "unopened" && !isPreloaded) {
    setStatus(dispatch(getPendingChanges()) ? "waiting" : "open");
    if (!shallowEqual(readFormInputs(), mountedInputs)) setFormKey(formKey + 1);
  }

  useEffect(() => {
    if (status === "waiting")
      Promise.resolve(dispatch(getPendingChanges())).then(() => setStatus("open"));
    if (status === "open") dispatch(undoDismissed());
  }, [dispatch, status]);

  return status !== "waiting" && <Fragment key={formKey}>{children}</Fragment>;
};
