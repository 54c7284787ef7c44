import { type ReactNode, createContext, use, useCallback, useState } from "react";
import { View } from "react-native";
import { layout } from "../../../components";
import { type ProgressListener, TASK_CANCELLED } from "../../../utils/progress";
import { ProgressOverlay, type ProgressOverlayProps } from "./ProgressOverlay";

type ProgressRunner = <Value>(
  label: string,
  task: (onProgress: ProgressListener) => Promise<Value>,
  /** A cancelled task rejects with `TASK_CANCELLED`. Only a task that changes nothing may allow it. */
  options?: { isCancellable: boolean },
) => Promise<Value>;

const ProgressContext = createContext<ProgressRunner | null>(null);

/** Returns a function that runs a long task behind a progress bar, with all input blocked. */
export const useProgressRunner = (): ProgressRunner => {
  const runWithProgress = use(ProgressContext);
  if (!runWithProgress) throw new Error("useProgressRunner requires a ProgressHost");
  return runWithProgress;
};

export const ProgressHost = ({ children }: { children: ReactNode }) => {
  const [progress, setProgress] = useState<ProgressOverlayProps>();
  const runWithProgress = useCallback<ProgressRunner>(async (label, task, options) => {
    let isFinished = false;
    let onCancel: (() => void) | undefined;
    // Settles even if the task hangs and never reaches another checkpoint.
    const cancellation = new Promise<never>((_resolve, reject) => {
      if (options?.isCancellable) onCancel = () => reject(TASK_CANCELLED);
    });
    const reportProgress = (fraction: number) => {
      if (isFinished) throw TASK_CANCELLED;
      setProgress({ label, fraction, onCancel });
    };
    reportProgress(0);
    return Promise.race([task(reportProgress), cancellation]).finally(() => {
      isFinished = true;
      setProgress(undefined);
    });
  }, []);

  return (
    <ProgressContext value={runWithProgress}>
      <View
        collapsable={false}
        style={layout.fill}
        testID="coverableLayer"
        aria-hidden={progress !== undefined}
      >
        {children}
      </View>
      {progress && <ProgressOverlay {...progress} />}
    </ProgressContext>
  );
};
