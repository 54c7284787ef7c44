import { MAX_ARCHIVE_BYTES, MAX_FILE_BYTES } from "../../models/rules/limits";
import { type FileError, FileRefusal, catchRefusal } from "../../models/services/fileErrors";
import type { PickedFile } from "../../models/services/services";
import { groupItems } from "../../utils/collections";
import { type ProgressListener, processInSequence } from "../../utils/progress";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import { readBattleArchive } from "../battles/readBattleArchive";
import { readBattleJson } from "../battles/readBattleJson";
import { openFile, streamBytes } from "../bytes/byteStream";
import { detectFileKind } from "../bytes/fileKind";
import { streamGzip } from "../bytes/gzip";
import { openCsv } from "../formats/csv/openCsv";
import { openWorkbook } from "../formats/xlsx/openWorkbook";
import { REQUIRED_TABLE_FIELDS } from "../tables/headings";
import type { TableSheet } from "../tables/table";
import { type Fingerprint, getFingerprintPart } from "./fingerprint";
import type { SourceRow } from "./sourceRow";

export interface OpenedFiles {
  fileNames: string[];
  /** One list for each format of battles. */
  battleSources: SourceRow[][];
  sheets: TableSheet[];
  /** Every CSV file, and the first sheet with matches of each workbook. */
  defaultSheets: TableSheet[];
  refusedFiles: { name: string; error: FileError }[];
  /** Releases the files that `sheets` read from. */
  dispose(): void;
}

type FileContent = { battles: SourceRow[] } | { sheets: TableSheet[]; defaultSheet: TableSheet };

const findSheetWithMatches = async (sheets: TableSheet[], onProgress?: ProgressListener) => {
  for (const sheet of sheets) {
    const { detectedColumns, examples } = await sheet.loadTable(onProgress);
    if (REQUIRED_TABLE_FIELDS.every((field) => examples[detectedColumns[field] ?? -1]))
      return sheet;
  }
  return undefined;
};

const readContent = async (
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<FileContent> => {
  const source = await openFile(file, MAX_ARCHIVE_BYTES, { code: "archiveTooLarge" });
  const detected = await detectFileKind(source);
  if (detected.kind === "zip")
    return { battles: await readBattleArchive(source, detected.entries, onProgress) };
  if (detected.kind === "gzip")
    return { battles: await readBattleJson(file.name, streamGzip(source), onProgress) };

  if (source.byteCount > MAX_FILE_BYTES) throw new FileRefusal({ code: "tooLarge" });
  if (detected.kind === "json")
    return { battles: await readBattleJson(file.name, streamBytes(source), onProgress) };
  const sheets =
    detected.kind === "workbook"
      ? await openWorkbook(file.name, source, detected.entries)
      : [await openCsv(file.name, source)];
  if (sheets.length === 0) throw new FileRefusal({ code: "empty" });
  return { sheets, defaultSheet: (await findSheetWithMatches(sheets, onProgress)) ?? sheets[0] };
};

const groupBattles = (battles: SourceRow[]): SourceRow[][] => {
  const fingerprints = new Set<Fingerprint>();
  const rows = battles.map((row) => {
    const isDuplicate = fingerprints.has(row.fingerprint);
    fingerprints.add(row.fingerprint);
    return { ...row, isDuplicate };
  });
  return Array.from(
    groupItems(rows, (row) => getFingerprintPart(row.fingerprint, "format")).values(),
  );
};

/** Works out what each file is. Fails only if every file is refused. */
export const openFiles = async (
  files: PickedFile[],
  onProgress?: ProgressListener,
): Promise<Result<OpenedFiles, FileError>> => {
  const opened: OpenedFiles = {
    fileNames: files.map((file) => file.name),
    battleSources: [],
    sheets: [],
    defaultSheets: [],
    refusedFiles: [],
    dispose: () => files.forEach((file) => file.dispose()),
  };
  const battleLists: SourceRow[][] = [];
  const addFile = async (file: PickedFile, onFileProgress?: ProgressListener) => {
    const content = await catchRefusal(() => readContent(file, onFileProgress));
    if (!content.ok) {
      opened.refusedFiles.push({ name: file.name, error: content.error });
      file.dispose();
    } else if ("battles" in content.value) {
      battleLists.push(content.value.battles);
      file.dispose();
    } else {
      opened.sheets.push(...content.value.sheets);
      opened.defaultSheets.push(content.value.defaultSheet);
    }
  };

  try {
    await processInSequence(files, addFile, onProgress);
  } catch (error) {
    opened.dispose();
    throw error;
  }
  if (opened.refusedFiles.length === files.length)
    return createFailure(opened.refusedFiles[0].error);
  return createSuccess({ ...opened, battleSources: groupBattles(battleLists.flat()) });
};
