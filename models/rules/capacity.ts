import { sumValues } from "../../utils/collections";
import { memoizeByReference } from "../../utils/memoize";
import { countUtf8Bytes } from "../../utils/text";
import {
  DOCUMENT_NAMES,
  type Database,
  type DocumentName,
  type Documents,
  EMPTY_DATABASE,
  countAllMatches,
  getAllPages,
} from "../database";
import { CATALOGUE_LISTS } from "../entities/matchFields";
import { LimitError } from "../errors";
import {
  type CapacityLimit,
  MAX_FILE_BYTES,
  MAX_ITEMS_PER_LIST,
  MAX_MATCHES,
  MAX_PRESETS,
  MAX_STAGE_NOTES,
  MAX_STORED_VALUE_BYTES,
} from "./limits";

// In a backup, each entry's time is text, which is this much longer than its number.
const TIME_TEXT_EXTRA_BYTES = 26;
// A document's name and, in storage, its checksum and version.
const DOCUMENT_OVERHEAD_BYTES = 128;

const getDocumentBytes = memoizeByReference(
  (content: Documents[DocumentName]) =>
    countUtf8Bytes(JSON.stringify(content)) +
    DOCUMENT_OVERHEAD_BYTES +
    (Array.isArray(content) ? content.length * TIME_TEXT_EXTRA_BYTES : 0),
);

/** An upper bound on the size of the backup of `database`. */
export const estimateBackupBytes = (database: Database): number =>
  sumValues(DOCUMENT_NAMES.map((name) => getDocumentBytes(database[name]))) +
  sumValues(getAllPages(database).map((page) => page.header.backupBytes));

/** The fraction of each limit that `database` uses. */
type DatabaseLimit = Exclude<CapacityLimit, "tooManyTags">;

const USAGE_MEASURES: Record<DatabaseLimit, (database: Database) => number> = {
  tooManyMatches: (database) => countAllMatches(database) / MAX_MATCHES,
  tooManyItems: (database) =>
    Math.max(...CATALOGUE_LISTS.map((list) => database[list].length)) / MAX_ITEMS_PER_LIST,
  tooManyPresets: (database) => database.presets.length / MAX_PRESETS,
  tooManyStageNotes: (database) => database.stageNotes.length / MAX_STAGE_NOTES,
  listTooLarge: (database) =>
    Math.max(...DOCUMENT_NAMES.map((name) => getDocumentBytes(database[name]))) /
    MAX_STORED_VALUE_BYTES,
  backupTooLarge: (database) => estimateBackupBytes(database) / MAX_FILE_BYTES,
};

/** Data that an earlier release let past a limit may stay there, as long as it does not grow. */
export const findExceededLimit = (
  database: Database,
  previous = EMPTY_DATABASE,
): CapacityLimit | undefined =>
  (Object.keys(USAGE_MEASURES) as DatabaseLimit[]).find((limit) => {
    const usage = USAGE_MEASURES[limit](database);
    return usage > 1 && usage > USAGE_MEASURES[limit](previous);
  });

export const assertWithinLimits = (database: Database, previous?: Database) => {
  const limit = findExceededLimit(database, previous);
  if (limit) throw new LimitError(limit);
};
