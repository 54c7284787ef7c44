import { z } from "zod";
import { METRICS, REFERENCE_FIELDS } from "../../models/entities";
import { MAX_METRIC_VALUES } from "../../models/limits";
import { MAX_PAGE_ROWS } from "../../models/matchHistory";
import { ID_LENGTH, type MatchPage, freezePage } from "../../models/matchPage";
import { isValidTimestamp } from "../../models/validation";
import { createRecord } from "../../utils/collections";

// A column of small integers is stored as one character per row: "0" for 0, "1" for 1, and so on
// up the code points, with "/" for null. Hermes reads that twice as fast as a JSON array.
const ZERO_CODE = "0".charCodeAt(0);
const NULL_CODE = "/".charCodeAt(0);

const encodeColumn = (values: (number | null)[]): string =>
  String.fromCharCode(...values.map((value) => (value === null ? NULL_CODE : ZERO_CODE + value)));

const decodeNullableColumn = (text: string, rowCount: number, max: number): (number | null)[] => {
  if (text.length !== rowCount) {
    throw new RangeError(`Column has ${text.length} values, expected rowCount ${rowCount}`);
  }
  const values = new Array<number | null>(rowCount);
  for (let row = 0; row < rowCount; row++) {
    const code = text.charCodeAt(row);
    if (code < NULL_CODE || code > ZERO_CODE + max) {
      throw new RangeError(`Value ${code - ZERO_CODE} at row ${row} is outside 0..${max}`);
    }
    values[row] = code === NULL_CODE ? null : code - ZERO_CODE;
  }
  return values;
};

const decodeColumn = (text: string, rowCount: number, max: number): number[] => {
  if (text.includes(String.fromCharCode(NULL_CODE))) {
    throw new TypeError("Required column contains null");
  }
  return decodeNullableColumn(text, rowCount, max) as number[];
};

// Zod checks only the shape. Checking each value with it would take seconds on a long history.
const createArraySchema = <Item>() => z.custom<Item[]>(Array.isArray);

const storedPageSchema = z.object({
  playerId: z.string(),
  matchIds: z.string(),
  playedAt: createArraySchema<number>(),
  createdOffsets: createArraySchema<number>(),
  updatedOffsets: createArraySchema<number>(),
  wins: z.string(),
  dateOnly: z.string(),
  references: z.object(
    createRecord(REFERENCE_FIELDS, () =>
      z.object({ ids: createArraySchema<string | null>(), indexes: z.string() }),
    ),
  ),
  metrics: z.object(createRecord(METRICS, () => z.string())),
  notes: z.record(z.string(), z.string().optional()),
});
type StoredPage = z.infer<typeof storedPageSchema>;

const hasValidTimes = ({ playedAt, createdOffsets, updatedOffsets }: StoredPage): boolean => {
  let previousTime = playedAt[0];
  for (let row = 0; row < playedAt.length; row++) {
    const time = playedAt[row];
    const isValidRow =
      typeof time === "number" &&
      time >= previousTime &&
      typeof createdOffsets[row] === "number" &&
      typeof updatedOffsets[row] === "number";
    if (!isValidRow) return false;
    previousTime = time;
  }
  return isValidTimestamp(playedAt[0]) && isValidTimestamp(previousTime);
};

const MATCH_IDS_PATTERN = /^(?:[\da-fA-F]{8}(?:-[\da-fA-F]{4}){3}-[\da-fA-F]{12})+$/;

const hasValidRows = (stored: StoredPage): boolean =>
  stored.playedAt.length <= MAX_PAGE_ROWS &&
  stored.matchIds.length === stored.playedAt.length * ID_LENGTH &&
  MATCH_IDS_PATTERN.test(stored.matchIds) &&
  !stored.references.stageId.ids.includes(null) &&
  hasValidTimes(stored);

export const encodePage = (page: MatchPage): string => {
  const stored: StoredPage = {
    ...page,
    wins: encodeColumn(page.wins),
    dateOnly: encodeColumn(page.dateOnly),
    references: createRecord(REFERENCE_FIELDS, (field) => ({
      ids: page.references[field].ids,
      indexes: encodeColumn(page.references[field].indexes),
    })),
    metrics: createRecord(METRICS, (metric) => encodeColumn(page.metrics[metric])),
  };
  return JSON.stringify(stored);
};

/** Returns undefined if `text` is damaged. The caller checks that the references resolve. */
export const decodePage = (text: string): MatchPage | undefined => {
  try {
    const stored = storedPageSchema.parse(JSON.parse(text));
    if (!hasValidRows(stored)) return undefined;
    const rowCount = stored.playedAt.length;
    return freezePage({
      ...stored,
      wins: decodeColumn(stored.wins, rowCount, 1),
      dateOnly: decodeColumn(stored.dateOnly, rowCount, 1),
      references: createRecord(REFERENCE_FIELDS, (field) => {
        const { ids, indexes } = stored.references[field];
        return { ids, indexes: decodeColumn(indexes, rowCount, ids.length - 1) };
      }),
      metrics: createRecord(METRICS, (metric) =>
        decodeNullableColumn(stored.metrics[metric], rowCount, MAX_METRIC_VALUES[metric]),
      ),
    });
  } catch {
    return undefined;
  }
};
