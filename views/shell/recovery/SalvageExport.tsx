import { AppText, Button, ShareIcon, layout } from "../../../components";
import { translate } from "../../../i18n";
import { writeBackup } from "../../../transfer/writeBackup";
import { scaleProgress } from "../../../utils/progress";
import { useFileExport } from "../../transfer/useFileExport";
import type { useSalvage } from "./useSalvage";

export const SalvageExport = ({ getSalvage, summary }: ReturnType<typeof useSalvage>) => {
  const { exportFile, exportSheet } = useFileExport();
  const exportSalvage = () =>
    exportFile(async (onProgress) => {
      const { database } = await getSalvage(scaleProgress(onProgress, 0, 0.6));
      return writeBackup(database, Date.now(), scaleProgress(onProgress, 0.6, 1));
    });

  return (
    <>
      <Button icon={ShareIcon} label={translate("recovery.export")} onPress={exportSalvage} />
      {summary !== undefined && (
        <AppText variant="detail" tone="secondary" style={layout.centredText}>
          {summary}
        </AppText>
      )}
      {exportSheet}
    </>
  );
};
