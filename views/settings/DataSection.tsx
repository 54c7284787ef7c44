import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import {
  ActionRow,
  Button,
  DownloadIcon,
  FileSpreadsheetIcon,
  RowGroup,
  SPACING,
  SectionHeading,
  ShareIcon,
  TrashIcon,
} from "../../components";
import { formatMatchCount, translate } from "../../i18n";
import { EMPTY_DATABASE, countAllMatches, getAllPages } from "../../models/database";
import { selectAllMatches } from "../../stats/selection";
import { changes } from "../../store/changes";
import { writeBackup } from "../../transfer/backup/writeBackup";
import { writeCsv } from "../../transfer/csv/writeCsv";
import { useServices } from "../common/services";
import { ConfirmationSheet } from "../common/sheets/ConfirmationSheet";
import { useCommitChange, useDatabase } from "../common/storeHooks";
import { describeContents, useBackupImport } from "../transfer/useBackupImport";
import { useFileExport } from "../transfer/useFileExport";

export const DataSection = () => {
  const { files } = useServices();
  const database = useDatabase();
  const commitChange = useCommitChange();
  const [isDeleting, setIsDeleting] = useState(false);
  const { exportFile, exportSheet } = useFileExport();
  const { importBackup, importSheet } = useBackupImport(
    translate("transfer.importReplaces", describeContents(database)),
    (backup, onProgress) => commitChange(changes.databaseReplaced(backup), onProgress),
  );
  const matchCount = countAllMatches(database);

  const exportBackup = () =>
    exportFile((onProgress) => writeBackup(database, Date.now(), onProgress));
  const exportCsv = () =>
    exportFile((onProgress) =>
      writeCsv(database, selectAllMatches(getAllPages(database)), Date.now(), onProgress),
    );

  return (
    <>
      <SectionHeading title={translate("settings.backup")} />
      <RowGroup>
        <ActionRow
          icon={ShareIcon}
          title={translate("transfer.exportBackup")}
          subtitle={translate("settings.exportBackupHint")}
          onPress={exportBackup}
        />
        <ActionRow
          icon={DownloadIcon}
          title={translate("transfer.importBackup")}
          subtitle={translate("settings.importBackupHint")}
          onPress={importBackup}
        />
      </RowGroup>
      <SectionHeading title={translate("settings.spreadsheets")} />
      <RowGroup>
        <ActionRow
          icon={ShareIcon}
          title={translate("transfer.exportCsv")}
          subtitle={translate("settings.exportCsvHint")}
          disabled={matchCount === 0}
          onPress={exportCsv}
        />
        <ActionRow
          icon={FileSpreadsheetIcon}
          title={translate("csv.title")}
          subtitle={translate("settings.importCsvHint")}
          onPress={() => router.navigate("/import-csv")}
        />
      </RowGroup>
      <View style={{ paddingTop: SPACING.section }}>
        <RowGroup>
          <ActionRow
            icon={TrashIcon}
            tone="danger"
            title={translate("settings.deleteAll")}
            onPress={() => setIsDeleting(true)}
          />
        </RowGroup>
      </View>
      {/* An export error replaces the confirmation until it is dismissed. */}
      {isDeleting && !exportSheet && (
        <ConfirmationSheet
          icon={TrashIcon}
          title={translate("settings.deleteAllTitle")}
          message={translate("settings.deleteAllMessage", {
            players: translate("count.players", { count: database.players.length }),
            matches: formatMatchCount(matchCount),
            presets: translate("count.presets", { count: database.presets.length }),
          })}
          confirmLabel={translate("settings.deleteAll")}
          onConfirm={() => commitChange(changes.databaseReplaced(EMPTY_DATABASE))}
          onSuccess={() => files.deleteCachedFiles()}
          onClose={() => setIsDeleting(false)}
        >
          <Button
            icon={ShareIcon}
            label={translate("settings.exportFirst")}
            onPress={exportBackup}
          />
        </ConfirmationSheet>
      )}
      {exportSheet}
      {importSheet}
    </>
  );
};
