import { type ReactNode, createContext, use, useCallback, useState } from "react";
import { View } from "react-native";
import { getInertProps, layout } from "../../components";
import type { ProgressListener } from "../../utils/progress";
import { ProgressOverlay } from "./ProgressOverlay";

type ProgressRunner = <Value>(
  label: string,
  task: (onProgress: ProgressListener) => Promise<Value>,
) => Promise<Value>;

const ProgressContext = createContext<ProgressRunner | null>(null);

/** Returns a function that runs a long task behind a progress bar, with all input blocked. */
export const useProgressRunner = (): ProgressRunner => {
  const runWithProgress = use(ProgressContext);
  if (!runWithProgress) throw new Error("useProgressRunner requires a ProgressHost");
  return runWithProgress;
};

export const ProgressHost = ({ children }: { children: ReactNode }) => {
  const [progress, setProgress] = useState<{ label: string; fraction: number }>();
  const runWithProgress = useCallback<ProgressRunner>(async (label, task) => {
    setProgress({ label, fraction: 0 });
    try {
      return await task((fraction) => setProgress({ label, fraction }));
    } finally {
      setProgress(undefined);
    }
  }, []);

  return (
    <ProgressContext value={runWithProgress}>
      <View collapsable={false} style={layout.fill} {...getInertProps(progress !== undefined)}>
        {children}
      </View>
      {progress && <ProgressOverlay {...progress} />}
    </ProgressContext>
  );
};
