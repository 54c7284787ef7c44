import { useRef, useState, useSyncExternalStore } from "react";
import { Observable } from "../../../utils/Observable";
import { useServices } from "../services";

export interface SaveFailure {
  /** Identifies the `useSaveAction` that started the write. */
  action: object;
  error: unknown;
}

// Shared by all screens, so that an error is gone once another save starts anywhere.
const lastFailure = new Observable<SaveFailure | undefined>(undefined);

/** Runs one write at a time, and tracks and reports its failure. */
export const useSaveAction = () => {
  const { reportError } = useServices();
  // A ref, because a second tap can arrive before the next render.
  const pendingSaveRef = useRef<Promise<boolean>>(undefined);
  const [action] = useState({});
  const failure = useSyncExternalStore(lastFailure.subscribe, () =>
    lastFailure.getValue()?.action === action ? lastFailure.getValue() : undefined,
  );

  /** Runs `write` even if an earlier one is still running, and resolves to whether it succeeded. */
  const trackSave = (write: () => Promise<unknown>): Promise<boolean> => {
    lastFailure.setValue(undefined);
    return write().then(
      () => true,
      (error) => {
        reportError(error);
        lastFailure.setValue({ action, error });
        return false;
      },
    );
  };

  /** Resolves to false if `write` fails or an earlier write is still running. */
  const runSave = async (write: () => Promise<unknown>): Promise<boolean> => {
    if (pendingSaveRef.current) return false;
    pendingSaveRef.current = trackSave(write).finally(() => {
      pendingSaveRef.current = undefined;
    });
    return pendingSaveRef.current;
  };
  return { runSave, trackSave, failure, getPendingSave: () => pendingSaveRef.current };
};
