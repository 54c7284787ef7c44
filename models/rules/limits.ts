import type { Metric } from "../entities/entities";

/** The version of both the stored data and the backup file. */
export const SCHEMA_VERSION = 1;

/** In graphemes, after trimming. */
export const MAX_TEXT_LENGTHS = {
  player: 20,
  preset: 20,
  rules: 30,
  stages: 40,
  weapons: 40,
  gear: 40,
  note: 200,
} as const;

export const MAX_METRIC_VALUES: Record<Metric, number> = {
  splats: 99,
  assists: 99,
  deaths: 99,
  specials: 99,
  points: 9999,
};

export const MIN_TIMESTAMP = 0;
export const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

/** Keeps each catalogue document far below the largest value that Android can read. */
export const MAX_ITEMS_PER_LIST = 3000;

export const MAX_IMPORTED_MATCHES = 200_000;
export const MAX_FILE_MEGABYTES = 128;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
