import { useRef, useState, useSyncExternalStore } from "react";
import { Observable } from "../../../utils/Observable";

// Shared by all screens, so that an error is gone once another save starts anywhere.
const failedAction = new Observable<object | undefined>(undefined);

/** Runs one write at a time and tracks whether the last one failed. */
export const useSaveAction = () => {
  // A ref, because a second tap can arrive before the next render.
  const pendingSaveRef = useRef<Promise<boolean>>(undefined);
  const [action] = useState({});
  const hasFailed = useSyncExternalStore(
    failedAction.subscribe,
    () => failedAction.getValue() === action,
  );

  /** Runs `write` even if an earlier one is still running. */
  const trackSave = async (write: () => Promise<boolean>): Promise<boolean> => {
    failedAction.setValue(undefined);
    const isSaved = await write().catch(() => false);
    if (!isSaved) failedAction.setValue(action);
    return isSaved;
  };

  /** Resolves to false if `write` fails or an earlier write is still running. */
  const runSave = async (write: () => Promise<boolean>): Promise<boolean> => {
    if (pendingSaveRef.current) return false;
    pendingSaveRef.current = trackSave(write).finally(() => {
      pendingSaveRef.current = undefined;
    });
    return pendingSaveRef.current;
  };
  return { runSave, trackSave, hasFailed, getPendingSave: () => pendingSaveRef.current };
};
