import { useState } from "react";
import { CircleCheckIcon, DownloadIcon } from "../../components";
import { formatMatchCount, joinList, joinSentences, translate } from "../../i18n";
import { type Database, countAllMatches } from "../../models/database";
import type { ProgressListener } from "../../utils/progress";
import { useProgressRunner } from "../common/saving/ProgressHost";
import { useServices } from "../common/services";
import { AlertSheet } from "../common/sheets/AlertSheet";
import { ConfirmationSheet } from "../common/sheets/ConfirmationSheet";
import { useFileReader } from "./useFileReader";

export const describeContents = (database: Database) => ({
  matches: formatMatchCount(countAllMatches(database)),
  names: joinList(database.players.map((player) => player.name)),
});

/** `replacementWarning` says what the import will replace. It is null if there is nothing. */
export const useBackupImport = (
  replacementWarning: string | null,
  replaceDatabase: (database: Database, onProgress: ProgressListener) => Promise<void>,
) => {
  const runWithProgress = useProgressRunner();
  const { file, chooseFile, clearFile, errorSheet } = useFileReader(useServices().readBackup);

  const [importedContents, setImportedContents] = useState<ReturnType<typeof describeContents>>();

  const successSheet = importedContents && (
    <AlertSheet
      icon={CircleCheckIcon}
      title={translate("transfer.importedTitle")}
      message={translate("transfer.importedMessage", importedContents)}
      onClose={() => setImportedContents(undefined)}
    />
  );
  const confirmationSheet = file && (
    <ConfirmationSheet
      icon={DownloadIcon}
      title={translate("transfer.importTitle")}
      message={joinSentences([
        translate("transfer.importContents", describeContents(file.content)),
        replacementWarning,
      ])}
      confirmLabel={translate("transfer.import")}
      confirmVariant={replacementWarning === null ? "primary" : "danger"}
      onConfirm={() =>
        runWithProgress(translate("transfer.saving"), (onProgress) =>
          replaceDatabase(file.content, onProgress),
        )
      }
      onSuccess={() => setImportedContents(describeContents(file.content))}
      onClose={clearFile}
    />
  );
  return { importBackup: chooseFile, importSheet: confirmationSheet ?? successSheet ?? errorSheet };
};
