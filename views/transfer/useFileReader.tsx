import { useRef, useState } from "react";
import { FileXIcon } from "../../components";
import { translate } from "../../i18n";
import { callDevice } from "../../models/errors";
import type { FileError } from "../../models/services/fileErrors";
import { readFileText } from "../../transfer/fileText";
import { type ProgressListener, TASK_CANCELLED } from "../../utils/progress";
import type { Result } from "../../utils/result";
import { useProgressRunner } from "../common/saving/ProgressHost";
import { useServices } from "../common/services";
import { AlertSheet } from "../common/sheets/AlertSheet";
import { describeFileError } from "./fileMessages";

type TextParser<Content> = (
  text: string,
  onProgress: ProgressListener,
) => Result<Content, FileError> | Promise<Result<Content, FileError>>;

/** Picks a file and parses it with `parseText`. `errorSheet` explains a refusal. */
export const useFileReader = <Content,>(parseText: TextParser<Content>) => {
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
      const pickedFile = await callDevice("Picking a file", () => files.pickFile());
      if (!pickedFile) return;
      const result = await runWithProgress(
        translate("transfer.reading"),
        async (onProgress) => {
          const text = await readFileText(pickedFile);
          return text.ok ? parseText(text.value, onProgress) : text;
        },
        { isCancellable: true },
      );
      if (result.ok) setFile({ name: pickedFile.name, content: result.value });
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
