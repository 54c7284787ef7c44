import { useEffect, useState } from "react";
import { ArchiveRestoreIcon, Button, SectionHeading, TrashIcon } from "../../../components";
import { joinSentences, translate } from "../../../i18n";
import { type Database, EMPTY_DATABASE } from "../../../models/database";
import type { LoadFailure } from "../../../store/persistence/loadDatabase";
import type { RestoreCause } from "../../../store/persistence/manifest";
import { type ProgressListener, scaleProgress } from "../../../utils/progress";
import { useProgressRunner } from "../../common/saving/ProgressHost";
import { useServices } from "../../common/services";
import { ConfirmationSheet } from "../../common/sheets/ConfirmationSheet";
import { useBackupImport } from "../../transfer/useBackupImport";
import { FailureLayout } from "./FailureLayout";
import { RecoveryExport } from "./RecoveryExport";
import { describeRecovery, useRecovery } from "./useRecovery";

interface RecoveryScreenProps {
  failure: LoadFailure;
  onReload: () => void;
}

export const RecoveryScreen = ({ failure, onReload }: RecoveryScreenProps) => {
  const { reportError } = useServices();
  const runWithProgress = useProgressRunner();
  const { readRecovery, recovery } = useRecovery();
  const [confirmation, setConfirmation] = useState<"keep" | "restart">();
  const closeConfirmation = () => setConfirmation(undefined);

  // After a failed read, nothing more is read unasked: iOS hides each key that fails to read.
  useEffect(() => {
    if (failure.kind === "corrupt")
      runWithProgress(translate("recovery.checking"), readRecovery).catch(reportError);
  }, [failure, readRecovery, runWithProgress, reportError]);

  /** Without `replacement`, keeps what can be read. */
  const replaceDatabase = async (
    replacement: Database | undefined,
    onProgress: ProgressListener,
    cause: RestoreCause,
  ) => {
    const { repository, database } = await readRecovery(scaleProgress(onProgress, 0, 0.5));
    await repository.withRestorePoint(cause, database, () =>
      repository.write(replacement ?? database, scaleProgress(onProgress, 0.5, 1)),
    );
    await repository.replica.sync();
    onReload();
  };
  const { importBackup, importSheet } = useBackupImport(
    translate("transfer.importReplacesCorrupt"),
    replaceDatabase,
  );

  const requestKeep = async () => {
    await runWithProgress(translate("recovery.checking"), readRecovery);
    setConfirmation("keep");
  };
  const keepReadableData = () =>
    runWithProgress(translate("transfer.saving"), (onProgress) =>
      replaceDatabase(undefined, onProgress, { kind: "keep" }),
    );

  if (failure.kind === "newerVersion") return <FailureLayout {...failure} onRetry={onReload} />;
  return (
    <FailureLayout {...failure} onRetry={onReload}>
      <RecoveryExport readRecovery={readRecovery} recovery={recovery} />
      <SectionHeading title={translate("recovery.lastResorts")} />
      <Button label={translate("recovery.keep")} onPress={() => requestKeep().catch(reportError)} />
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
          message={joinSentences([
            recovery && describeRecovery(recovery),
            translate("recovery.keepMessage"),
          ])}
          confirmLabel={translate("recovery.keepConfirm")}
          onConfirm={keepReadableData}
          onClose={closeConfirmation}
        />
      )}
      {confirmation === "restart" && (
        <ConfirmationSheet
          icon={TrashIcon}
          title={translate("recovery.restartTitle")}
          message={translate("recovery.restartMessage")}
          confirmLabel={translate("recovery.restart")}
          onConfirm={() =>
            runWithProgress(translate("transfer.saving"), (onProgress) =>
              replaceDatabase(EMPTY_DATABASE, onProgress, { kind: "restart" }),
            )
          }

          onClose={closeConfirmation}
        />
      )}
    </FailureLayout>
  );
};
