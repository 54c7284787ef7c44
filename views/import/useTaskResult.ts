import { useEffect, useState } from "react";
import { type FileError, catchRefusal } from "../../models/services/fileErrors";
import { type ProgressListener, TASK_CANCELLED } from "../../utils/progress";
import { type Result, createFailure } from "../../utils/result";
import { useServices } from "../common/services";

type Task<Value> = (onProgress: ProgressListener) => Promise<Value>;

/** Runs `task` whenever it changes. While it runs, `result` is still the previous task's. */
export const useTaskResult = <Value>(task: Task<Value>) => {
  const { reportError } = useServices();
  const [finished, setFinished] = useState<{
    task: Task<Value>;
    result: Result<Value, FileError>;
  }>();
  const [progress, setProgress] = useState<{ task: Task<Value>; fraction: number }>();

  useEffect(() => {
    let isCancelled = false;
    const reportProgress = (fraction: number) => {
      if (isCancelled) throw TASK_CANCELLED;
      setProgress({ task, fraction });
    };
    catchRefusal(() => task(reportProgress))
      .catch((error) => {
        if (error !== TASK_CANCELLED) reportError(error);
        return createFailure({ code: "unreadable" });
      })
      .then((result) => {
        if (!isCancelled) setFinished({ task, result });
      });
    return () => {
      isCancelled = true;
    };
  }, [task, reportError]);

  const result = finished?.result;
  return {
    value: result?.ok ? result.value : undefined,
    error: result?.ok === false ? result.error : undefined,
    isRunning: finished?.task !== task,
    fraction: progress?.task === task ? progress.fraction : 0,
  };
};
