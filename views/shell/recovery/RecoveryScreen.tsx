import { useEffect, useState } from "react";
import { ArchiveRestoreIcon, Button, SectionHeading, TrashIcon } from "../../../components";
import { joinSentences, translate } from "../../../i18n";
import { type Database, EMPTY_DATABASE } from "../../../models/database";
import type { LoadFailure } from "../../../store/persistence/loadDatabase";
import type { ProgressListener } from "../../../utils/progress";
import { useProgressRunner } from "../../common/saving/ProgressHost";
import { useServices } from "../../common/services";
import { ConfirmationSheet } from "../../common/sheets/ConfirmationSheet";
import { useBackupImport } from "../../transfer/useBackupImport";
import { FailureLayout } from "./FailureLayout";
import { SalvageExport } from "./SalvageExport";
import { useSalvage } from "./useSalvage";

interface RecoveryScreenProps {
  failure: LoadFailure;
  onReload: () => void;
}

export const RecoveryScreen = ({ failure, onReload }: RecoveryScreenProps) => {
  const { files } = useServices();
  const runWithProgress = useProgressRunner();
  const { getSalvage, summary } = useSalvage();
  const [confirmation, setConfirmation] = useState<"keep" | "restart">();
  const closeConfirmation = () => setConfirmation(undefined);

  // After a failed read, nothing more is read unasked: iOS hides each key that fails to read.
  useEffect(() => {
    if (failure === "damaged") runWithProgress(translate("recovery.checking"), getSalvage);
  }, [failure, getSalvage, runWithProgress]);

  const replaceDatabase = async (database: Database, onProgress?: ProgressListener) => {
    const { engine } = await getSalvage(onProgress);
    await engine.write(database, onProgress);
    onReload();
    return true;
  };
  const { importBackup, importSheet } = useBackupImport(
    translate("transfer.importReplacesDamaged"),
    replaceDatabase,
  );

  const requestKeep = async () => {
    await runWithProgress(translate("recovery.checking"), getSalvage);
    setConfirmation("keep");
  };
  const keepSalvage = () =>
    runWithProgress(translate("transfer.saving"), async (onProgress) =>
      replaceDatabase((await getSalvage()).database, onProgress),
    );

  if (failure === "newerVersion") return <FailureLayout failure={failure} onRetry={onReload} />;
  return (
    <FailureLayout failure={failure} onRetry={onReload}>
      <SalvageExport getSalvage={getSalvage} summary={summary} />
      <SectionHeading title={translate("recovery.lastResorts")} />
      <Button label={translate("recovery.keep")} onPress={() => requestKeep().catch(onReload)} />
      <Button label={translate("transfer.importBackup")} onPress={importBackup} />
      <Button
        variant="secondaryDanger"
        label={translate("recovery.restart")}
        onPress={() => setConfirmation("restart")}
      />
      {importSheet}
      {confirmation === "keep" && (
        <ConfirmationSheet
          icon={ArchiveRestoreIcon}
          title={translate("recovery.keepTitle")}
          message={joinSentences([summary, translate("recovery.keepMessage")])}
          confirmLabel={translate("recovery.keepConfirm")}
          onConfirm={keepSalvage}
          onClose={closeConfirmation}
        />
      )}
      {confirmation === "restart" && (
        <ConfirmationSheet
          icon={TrashIcon}
          title={translate("recovery.restartTitle")}
          message={translate("recovery.restartMessage")}
          confirmLabel={translate("settings.deleteAll")}
          onConfirm={() =>
            runWithProgress(translate("transfer.saving"), (onProgress) =>
              replaceDatabase(EMPTY_DATABASE, onProgress),
            )
          }
          onSuccess={() => files.deleteCachedFiles()}
          onClose={closeConfirmation}
        />
      )}
    </FailureLayout>
  );
};
