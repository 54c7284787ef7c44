import type { Database } from "../../models/database";
import { MAX_FILE_BYTES } from "../../models/rules/limits";
import { type FileError, FileRefusal, catchRefusal } from "../../models/services/fileErrors";
import type { PickedFile } from "../../models/services/services";
import type { ProgressListener } from "../../utils/progress";
import type { Result } from "../../utils/result";
import { parseJson } from "../../utils/text";
import { identifyJson } from "../battles/identifyJson";
import { openFile } from "../bytes/byteStream";
import { detectFileKind } from "../bytes/fileKind";
import { decodeUtf8 } from "../bytes/textStream";
import { readBackup } from "./readBackup";

/** Reads `file` and then disposes of it. A file that belongs elsewhere is refused by its kind. */
export const readBackupFile = (
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<Result<Database, FileError>> =>
  catchRefusal(async () => {
    const source = await openFile(file, MAX_FILE_BYTES, { code: "tooLarge" });
    const { kind } = await detectFileKind(source);
    if (kind === "workbook") throw new FileRefusal({ code: "isWorkbook" });
    if (kind === "zip" || kind === "gzip") throw new FileRefusal({ code: "isArchive" });

    const text = decodeUtf8(await source.readBytes(0, source.byteCount));
    if (!/\S/.test(text)) throw new FileRefusal({ code: "empty" });
    const result = await readBackup(text, onProgress);
    if (result.ok) return result.value;
    const contentCode = result.error.code === "notBackup" && identifyJson(parseJson(text));
    throw new FileRefusal(
      contentCode === "isBattles" || contentCode === "isSalmonRun"
        ? { code: contentCode }
        : result.error,
    );
  }).finally(() => file.dispose());
