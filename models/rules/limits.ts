import { FIELD_SPECS } from "../entities/matchFields";

/** In graphemes, after trimming. */
export const MAX_TEXT_LENGTHS = {
  player: 20,
  preset: 20,
  rules: 30,
  stages: 40,
  weapons: 40,
  gear: 40,
  lobbies: 30,
  tags: 30,
  stageNote: 500,
} as const;

export const MIN_TIMESTAMP = 0;
export const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

// These keep each document below the largest value that Android can read.
export const MAX_ITEMS_PER_LIST = 3000;
export const MAX_ALIASES_PER_ITEM = 8;
export const MAX_PRESETS = 2000;
export const MAX_STAGE_NOTES = 1000;
export const MAX_STORED_VALUE_BYTES = 2_000_000;

export const MAX_MATCHES = 200_000;
export const MAX_FINGERPRINTS_LENGTH = 160;
export const MAX_FILE_MEGABYTES = 128;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export const MAX_ARCHIVE_GIGABYTES = 2;
export const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_GIGABYTES * 1024 ** 3;
/** For one zip entry, one gzip member or one workbook. */
export const MAX_UNPACKED_MEGABYTES = 64;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * 1024 * 1024;
// Leaves room for rows that are left out, and bounds the memory that a wrong file can take.
export const MAX_IMPORT_ROWS = 1.25 * MAX_MATCHES;

/** The limits that a change can run into, with the number that their message shows. */
export const CAPACITY_LIMITS = {
  tooManyMatches: MAX_MATCHES,
  tooManyItems: MAX_ITEMS_PER_LIST,
  tooManyTags: FIELD_SPECS.tagIds.maxCount,
  tooManyPresets: MAX_PRESETS,
  tooManyStageNotes: MAX_STAGE_NOTES,
  listTooLarge: MAX_STORED_VALUE_BYTES / 1e6,
  backupTooLarge: MAX_FILE_MEGABYTES,
};
export type CapacityLimit = keyof typeof CAPACITY_LIMITS;
