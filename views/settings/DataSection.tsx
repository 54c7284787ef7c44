import { router } from "expo-router";
import { useMemo, useState } from "react";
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
import { type Database, EMPTY_DATABASE, countAllMatches, getAllPages } from "../../models/database";
import { countMatchesCreatedSince } from "../../stats/matchDifference";
import { selectAllMatches } from "../../stats/selection";
import { changes } from "../../store/changes";
import { commitMajorChange } from "../../store/commitChange";
import type { RestorePoint } from "../../store/persistence/manifest";
import { writeBackup } from "../../transfer/backup/writeBackup";
import { writeCsv } from "../../transfer/formats/csv/writeCsv";
import { useToday } from "../common/clock";
import { formatRelativeDay } from "../common/labels";
import { useServices } from "../common/services";
import { ConfirmationSheet } from "../common/sheets/ConfirmationSheet";
import { ImportedSheet } from "../common/sheets/ImportedSheet";
import { useAppDispatch, useCommitChange, useDatabase } from "../common/storeHooks";
import { describeContents, useBackupImport } from "../transfer/useBackupImport";
import { useFileExport } from "../transfer/useFileExport";
import { RestorePointsSection } from "./RestorePointsSection";

const describeLastBackup = (database: Database, today: number) => {
  const { lastBackupAt } = database.preferences;
  if (lastBackupAt === undefined) return translate("settings.neverExported");
  return translate("settings.lastExported", {
    day: formatRelativeDay(lastBackupAt, today),
    matches: formatMatchCount(countMatchesCreatedSince(database, lastBackupAt)),
  });
};

export const DataSection = () => {
  const dispatch = useAppDispatch();
  const { files, reportError } = useServices();
  const database = useDatabase();
  const commitChange = useCommitChange();
  const [isDeleting, setIsDeleting] = useState(false);
  const [importPoint, setImportPoint] = useState<RestorePoint>();
  const { exportFile, exportSheet } = useFileExport();
  const { importBackup, importSheet } = useBackupImport(
    translate("transfer.importReplaces", describeContents(database)),
    async (backup, onProgress, cause) =>
      setImportPoint(
        await dispatch(commitMajorChange(cause, changes.databaseReplaced(backup), onProgress)),
      ),
  );
  const matchCount = countAllMatches(database);

  const today = useToday();
  const backupStatus = useMemo(() => describeLastBackup(database, today), [database, today]);

  const exportBackup = async () => {
    const lastBackupAt = Date.now();
    const isShared = await exportFile((onProgress) =>
      writeBackup(database, lastBackupAt, onProgress),
    );
    // The export has succeeded even if storage is too full to record it.
    if (isShared) commitChange(changes.preferencesChanged({ lastBackupAt })).catch(reportError);
  };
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
          subtitle={backupStatus}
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
          title={translate("import.title")}
          subtitle={translate("settings.importCsvHint")}
          onPress={() => router.navigate("/import")}
        />
      </RowGroup>
      <RestorePointsSection />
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
      {importPoint && (
        <ImportedSheet
          title={translate("transfer.importedTitle")}
          message={translate("transfer.importedMessage", describeContents(database))}
          point={importPoint}
          onClose={() => setImportPoint(undefined)}
        />
      )}
    </>
  );
};
