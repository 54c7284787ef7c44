import { Fragment, type ReactNode, useEffect, useState } from "react";
import { shallowEqual, useStore } from "react-redux";
import { getPendingChanges } from "../../store/commitChange";
import { selectDocuments } from "../../store/selectors";
import type { RootState } from "../../store/types";
import { undoDismissed } from "../../store/undoSlice";
import { useClockSettings } from "../common/clock";
import { useIsPreloaded } from "../common/preloading";
import { useAppDispatch } from "../common/storeHooks";

interface Opening {
  /** True if what the form was mounted with has changed since, or may be about to. */
  isOutdated: boolean;
  pendingChanges?: Promise<void>;
}

/** Ensures that a form starts from the data that is current when it opens, even if it was preloaded. */
export const FormGate = ({ children }: { children: ReactNode }) => {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const isPreloaded = useIsPreloaded();
  const clockSettings = useClockSettings();
  const readFormInputs = () => ({ documents: selectDocuments(store.getState()), clockSettings });
  const [mountedInputs] = useState(readFormInputs);
  const [opening, setOpening] = useState<Opening>();

  if (!isPreloaded && !opening) {
    const pendingChanges = dispatch(getPendingChanges());
    const hasChanged = !shallowEqual(readFormInputs(), mountedInputs);
    setOpening({ isOutdated: hasChanged || pendingChanges !== undefined, pendingChanges });
  }

  useEffect(() => {
    if (opening?.pendingChanges)
      opening.pendingChanges.then(() => setOpening({ isOutdated: true }));
    else if (opening) dispatch(undoDismissed());
  }, [dispatch, opening]);

  if (opening?.pendingChanges) return null;
  return <Fragment key={opening?.isOutdated ? "remounted" : "initial"}>{children}</Fragment>;
};
