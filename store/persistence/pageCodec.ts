import { METRICS, REFERENCE_FIELDS } from "../../models/entities/entities";
import { ID_LENGTH, type MatchPage, freezePage } from "../../models/history/MatchPage";
import { MAX_PAGE_ROWS } from "../../models/history/matchHistory";
import { MAX_METRIC_VALUES, MAX_TIMESTAMP, MIN_TIMESTAMP } from "../../models/rules/limits";
import { createRecord } from "../../utils/collections";
import { decodeColumn, encodeColumn } from "./columnCodec";

// Pages are checked with plain loops, because zod would take seconds at start-up on a long history.

const createStoredPage = (page: MatchPage) => ({
  ...page,
  createdOffsets: encodeColumn(page.createdOffsets),
  updatedOffsets: encodeColumn(page.updatedOffsets),
  wins: encodeColumn(page.wins),
  dateOnly: encodeColumn(page.dateOnly),
  references: createRecord(REFERENCE_FIELDS, (field) => {
    const { ids, indexes } = page.references[field];
    return { ids, indexes: encodeColumn(indexes) };
  }),
  metrics: createRecord(METRICS, (metric) => encodeColumn(page.metrics[metric])),
});
type StoredPage = ReturnType<typeof createStoredPage>;

const isValidTimeColumn = (times: unknown[]): boolean => {
  let previousTime = MIN_TIMESTAMP;
  for (const time of times) {
    if (typeof time !== "number" || time < previousTime) return false;
    previousTime = time;
  }
  return previousTime <= MAX_TIMESTAMP && times.length > 0 && times.length <= MAX_PAGE_ROWS;
};

const hasValidRows = ({ playedAt, matchIds, references, notes }: StoredPage): boolean =>
  isValidTimeColumn(playedAt) &&
  matchIds.length === playedAt.length * ID_LENGTH &&
  !references.stageId.ids.includes(null) &&
  Object.values(notes).every((note) => typeof note === "string");

export const encodePage = (page: MatchPage): string => JSON.stringify(createStoredPage(page));

/** Returns undefined if `text` is damaged. The caller checks that the references resolve. */
export const decodePage = (text: string): MatchPage | undefined => {
  try {
    const stored: StoredPage = JSON.parse(text);
    if (!hasValidRows(stored)) return undefined;
    const rowCount = stored.playedAt.length;
    return freezePage({
      ...stored,
      createdOffsets: decodeColumn(stored.createdOffsets, rowCount, -MAX_TIMESTAMP, MAX_TIMESTAMP),
      updatedOffsets: decodeColumn(stored.updatedOffsets, rowCount, -MAX_TIMESTAMP, MAX_TIMESTAMP),
      wins: decodeColumn(stored.wins, rowCount, 0, 1),
      dateOnly: decodeColumn(stored.dateOnly, rowCount, 0, 1),
      references: createRecord(REFERENCE_FIELDS, (field) => {
        const { ids, indexes } = stored.references[field];
        return { ids, indexes: decodeColumn(indexes, rowCount, 0, ids.length - 1) };
      }),
      metrics: createRecord(METRICS, (metric) =>
        decodeColumn(stored.metrics[metric], rowCount, 0, MAX_METRIC_VALUES[metric], true),
      ),
    });
  } catch {
    return undefined;
  }
};
