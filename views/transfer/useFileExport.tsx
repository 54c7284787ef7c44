import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { ShareIcon } from "../../components";
import { joinSentences, translate } from "../../i18n";
import { LimitError, callDevice } from "../../models/errors";
import type { ExportFile } from "../../models/services/services";
import type { ProgressListener } from "../../utils/progress";
import { useProgressRunner } from "../common/saving/ProgressHost";
import { describeLimit } from "../common/saving/describeLimit";
import { useServices } from "../common/services";
import { AlertSheet } from "../common/sheets/AlertSheet";

/** Builds a file and shares it. There is no success message: a cancelled share looks the same. */
export const useFileExport = () => {
  const { files, reportError } = useServices();
  const runWithProgress = useProgressRunner();
  // Android throws if the share sheet is opened twice.
  const isExportingRef = useRef(false);
  const [failure, setFailure] = useState<{ title: string; message: string }>();

  // A share sheet that has handed over to another app does not always report its end.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") isExportingRef.current = false;
    });
    return () => subscription.remove();
  }, []);

  /** Resolves to whether the share sheet opened. */
  const exportFile = async (buildFile: (onProgress: ProgressListener) => Promise<ExportFile>) => {
    if (isExportingRef.current) return false;
    isExportingRef.current = true;
    try {
      if (await files.isSharingAvailable()) {
        const file = await runWithProgress(translate("transfer.exporting"), buildFile);
        await callDevice(`Sharing ${file.name}`, () => files.shareFile(file));
        return true;
      }
      setFailure({
        title: translate("transfer.sharingUnavailableTitle"),
        message: translate("transfer.sharingUnavailableMessage"),
      });
    } catch (error) {
      reportError(error);
      const message =
        error instanceof LimitError
          ? joinSentences([describeLimit(error.limit), translate("transfer.exportOverLimit")])
          : translate("transfer.exportFailedMessage");
      setFailure({ title: translate("transfer.exportFailedTitle"), message });
    } finally {
      isExportingRef.current = false;
    }
    return false;
  };

  const exportSheet = failure && (
    <AlertSheet icon={ShareIcon} {...failure} onClose={() => setFailure(undefined)} />
  );
  return { exportFile, exportSheet };
};
