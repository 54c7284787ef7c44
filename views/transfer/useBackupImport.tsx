import { DownloadIcon } from "../../components";
import { formatMatchCount, joinList, joinSentences, translate } from "../../i18n";
import { type Database, countAllMatches } from "../../models/database";
import type { RestoreCause } from "../../store/persistence/manifest";
import { readBackupFile } from "../../transfer/backup/readBackupFile";
import type { ProgressListener } from "../../utils/progress";
import { createExcerpt } from "../../utils/text";
import { useProgressRunner } from "../common/saving/ProgressHost";
import { ConfirmationSheet } from "../common/sheets/ConfirmationSheet";
import { useFileReader } from "./useFileReader";

export const describeContents = (database: Database) => ({
  matches: formatMatchCount(countAllMatches(database)),
  names: joinList(database.players.map((player) => player.name)),
});

/** `replacementWarning` says what the import will replace. It is null if there is nothing. */
export const useBackupImport = (
  replacementWarning: string | null,
  replaceDatabase: (
    database: Database,
    onProgress: ProgressListener,
    cause: RestoreCause,
  ) => Promise<void>,
) => {
  const runWithProgress = useProgressRunner();
  const { file, chooseFile, clearFile, errorSheet } = useFileReader(
    ([pickedFile], onProgress) => readBackupFile(pickedFile, onProgress),
    { multiple: false },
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
          replaceDatabase(file.content, onProgress, {
            kind: "import",
            name: createExcerpt(file.name),
          }),
        )
      }

      onClose={clearFile}
    />
  );
  return { importBackup: chooseFile, importSheet: confirmationSheet ?? errorSheet };
};
