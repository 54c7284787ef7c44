import { METRICS, REFERENCE_FIELDS } from "../../models/entities";
import { MAX_METRIC_VALUES, MAX_TIMESTAMP, MIN_TIMESTAMP } from "../../models/limits";
import { MAX_PAGE_ROWS } from "../../models/matchHistory";
import { ID_LENGTH, type MatchPage, freezePage, getRowCount } from "../../models/matchPage";
import { memoizeByValue } from "../../utils/memoize";

// A stored page is the JSON of its `MatchPage`. It is checked with plain loops, because a schema
// library would take seconds at start-up on a long history.

/** These columns are usually all zeros, and are then left out. */
const OPTIONAL_COLUMNS = ["createdOffsets", "updatedOffsets", "dateOnly"] as const;

const getZeroColumn = memoizeByValue((rowCount: number) =>
  Array.from({ length: rowCount }, () => 0),
);

const isValidColumn = (
  values: unknown[],
  rowCount: number,
  min: number,
  max: number,
  allowsNull = false,
): boolean => {
  for (const value of values) {
    const isValid =
      typeof value === "number" ? value >= min && value <= max : value === null && allowsNull;
    if (!isValid) return false;
  }
  return values.length === rowCount;
};

const isValidTimeColumn = (times: unknown[]): boolean => {
  let previousTime = MIN_TIMESTAMP;
  for (const time of times) {
    if (typeof time !== "number" || time < previousTime) return false;
    previousTime = time;
  }
  return previousTime <= MAX_TIMESTAMP && times.length > 0 && times.length <= MAX_PAGE_ROWS;
};

/** Throws a TypeError if `page` lacks a required member. */
const isValidPage = (page: MatchPage): boolean => {
  const rowCount = getRowCount(page);
  const { references, metrics, createdOffsets, updatedOffsets, dateOnly } = page;
  return (
    isValidTimeColumn(page.playedAt) &&
    page.matchIds.length === rowCount * ID_LENGTH &&
    isValidColumn(page.wins, rowCount, 0, 1) &&
    (!dateOnly || isValidColumn(dateOnly, rowCount, 0, 1)) &&
    [createdOffsets, updatedOffsets].every(
      (offsets) => !offsets || isValidColumn(offsets, rowCount, -MAX_TIMESTAMP, MAX_TIMESTAMP),
    ) &&
    !references.stageId.ids.includes(null) &&
    REFERENCE_FIELDS.every((field) =>
      isValidColumn(references[field].indexes, rowCount, 0, references[field].ids.length - 1),
    ) &&
    METRICS.every((metric) =>
      isValidColumn(metrics[metric], rowCount, 0, MAX_METRIC_VALUES[metric], true),
    ) &&
    Object.values(page.notes).every((note) => typeof note === "string")
  );
};

export const encodePage = (page: MatchPage): string => {
  const storedPage: Partial<MatchPage> = { ...page };
  for (const name of OPTIONAL_COLUMNS) {
    if (page[name].every((value) => value === 0)) storedPage[name] = undefined;
  }
  return JSON.stringify(storedPage);
};

/** Returns undefined if `text` is damaged. The caller checks that the references resolve. */
export const decodePage = (text: string): MatchPage | undefined => {
  try {
    const page: MatchPage = JSON.parse(text);
    if (!isValidPage(page)) return undefined;
    for (const name of OPTIONAL_COLUMNS) page[name] ||= getZeroColumn(getRowCount(page));
    return freezePage(page);
  } catch {
    return undefined;
  }
};
