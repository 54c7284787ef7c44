import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { ShareIcon } from "../../components";
import { translate } from "../../i18n";
import type { ExportFile } from "../../models/services/services";
import type { ProgressListener } from "../../utils/progress";
import { useProgressRunner } from "../common/saving/ProgressHost";
import { useServices } from "../common/services";
import { AlertSheet } from "../common/sheets/AlertSheet";

/** Builds a file and shares it. There is no success message: a cancelled share looks the same. */
export const useFileExport = () => {
  const { files } = useServices();
  const runWithProgress = useProgressRunner();
  // Android throws if the share sheet is opened twice.
  const isExportingRef = useRef(false);
  const [failure, setFailure] = useState<"sharingUnavailable" | "exportFailed">();

  // A share sheet that has handed over to another app does not always report its end.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") isExportingRef.current = false;
    });
    return () => subscription.remove();
  }, []);

  const exportFile = async (buildFile: (onProgress: ProgressListener) => Promise<ExportFile>) => {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    try {
      if (await files.isSharingAvailable()) {
        await files.shareFile(await runWithProgress(translate("transfer.exporting"), buildFile));
      } else {
        setFailure("sharingUnavailable");
      }
    } catch {
      setFailure("exportFailed");
    } finally {
      isExportingRef.current = false;
    }
  };

  const exportSheet = failure && (
    <AlertSheet
      icon={ShareIcon}
      title={translate(`transfer.${failure}Title`)}
      message={translate(`transfer.${failure}Message`)}
      onClose={() => setFailure(undefined)}
    />
  );
  return { exportFile, exportSheet };
};
