import { AppText, Button, FileXIcon, ShareIcon, layout } from "../../../components";
import { translate } from "../../../i18n";
import { writeBackup } from "../../../transfer/backup/writeBackup";
import { formatIsoDate } from "../../../utils/calendar";
import { scaleProgress } from "../../../utils/progress";
import { useFileExport } from "../../transfer/useFileExport";
import { describeRecovery, type useRecovery } from "./useRecovery";

export const RecoveryExport = ({ readRecovery, recovery }: ReturnType<typeof useRecovery>) => {
  const { exportFile, exportSheet } = useFileExport();
  const exportReadableData = () =>
    exportFile(async (onProgress) => {
      const { database } = await readRecovery(scaleProgress(onProgress, 0, 0.6));
      return writeBackup(database, Date.now(), scaleProgress(onProgress, 0.6, 1));
    });
  const exportCorruptTexts = () =>
    exportFile(async () => ({
      name: `blotbook-${formatIsoDate(Date.now())}-unreadable.json`,
      mimeType: "application/json",
      text: JSON.stringify(recovery?.corruptTexts, null, 1),
    }));

  return (
    <>
      <Button icon={ShareIcon} label={translate("recovery.export")} onPress={exportReadableData} />
      {recovery && Object.keys(recovery.corruptTexts).length > 0 && (
        <Button
          icon={FileXIcon}
          label={translate("recovery.exportCorrupt")}
          onPress={exportCorruptTexts}
        />
      )}
      {recovery && (
        <AppText variant="detail" tone="secondary" style={layout.centredText}>
          {describeRecovery(recovery)}
        </AppText>
      )}
      {exportSheet}
    </>
  );
};
