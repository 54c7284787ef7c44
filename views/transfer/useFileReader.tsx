import { useRef, useState } from "react";
import { FileXIcon } from "../../components";
import { translate } from "../../i18n";
import { callDevice } from "../../models/errors";
import type { FileError } from "../../models/services/fileErrors";
import type { PickedFile } from "../../models/services/services";
import { type ProgressListener, TASK_CANCELLED } from "../../utils/progress";
import type { Result } from "../../utils/result";
import { useProgressRunner } from "../common/saving/ProgressHost";
import { useServices } from "../common/services";
import { AlertSheet } from "../common/sheets/AlertSheet";
import { describeFileError } from "./fileMessages";

type FileReader<Content> = (
  files: PickedFile[],
  onProgress: ProgressListener,
) => Promise<Result<Content, FileError>>;

/** Lets the user pick files, and reads them with `readFiles`. `errorSheet` explains a refusal. */
export const useFileReader = <Content,>(
  readFiles: FileReader<Content>,
  options: { multiple: boolean },
) => {
  const { files, reportError } = useServices();
  const runWithProgress = useProgressRunner();
  // The system picker throws if it is opened twice.
  const isPickingRef = useRef(false);
  const [file, setFile] = useState<{ name: string; content: Content }>();
  const [error, setError] = useState<FileError>();

  const chooseFile = async () => {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    try {
      const pickedFiles = await callDevice("Picking files", () => files.pickFiles(options));
      if (pickedFiles.length === 0) return;
      const result = await runWithProgress(
        translate("transfer.reading"),
        (onProgress) => readFiles(pickedFiles, onProgress),
        { isCancellable: true },
      );
      if (result.ok) setFile({ name: pickedFiles[0].name, content: result.value });
      else setError(result.error);
    } catch (cause) {
      if (cause === TASK_CANCELLED) return;
      reportError(cause);
      setError({ code: "unreadable" });
    } finally {
      isPickingRef.current = false;
    }
  };

  const errorSheet = error && (
    <AlertSheet
      icon={FileXIcon}
      title={translate("fileError.title")}
      message={describeFileError(error)}
      onClose={() => setError(undefined)}
    />
  );
  return { file, chooseFile, clearFile: () => setFile(undefined), errorSheet };
};
