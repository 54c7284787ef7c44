import { useRef, useState } from "react";

/** Runs one write at a time and tracks whether the last one failed. */
export const useSaveAction = () => {
  // A ref, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  /** Resolves to false if `write` fails or an earlier write is still running. */
  const runSave = async (write: () => Promise<boolean>): Promise<boolean> => {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setHasFailed(false);
    const isSaved = await write().catch(() => false);
    isRunningRef.current = false;
    setHasFailed(!isSaved);
    return isSaved;
  };
  return { runSave, hasFailed, clearFailure: () => setHasFailed(false) };
};
