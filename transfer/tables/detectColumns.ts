import { NUMBER_FIELDS, REFERENCE_FIELDS } from "../../models/entities/matchFields";
import { groupItems } from "../../utils/collections";
import { normalizeName } from "../../utils/text";
import { parseOutcomeCell } from "./cells";
import { parseClockCell, parseDateCell } from "./dateCells";
import {
  type ColumnMapping,
  HEADING_KEYS,
  TABLE_FIELDS,
  type TableField,
  countKnownHeadings,
  listFieldColumns,
  normalizeHeading,
} from "./headings";
import type { TableLayout } from "./table";

type CellPredicate = (text: string) => boolean;

const isNumeric: CellPredicate = (text) => /^[-\d.,]+$/.test(text);
const isTimeOfDay: CellPredicate = (text) => parseClockCell(text) !== undefined;

/** Whether a cell is of the kind that `field` holds. */
const getKindPredicate = (field: TableField): CellPredicate => {
  if (field === "outcome") return (text) => parseOutcomeCell(text) !== undefined;
  if (field === "playedAt")
    return (text) => !isTimeOfDay(text) && parseDateCell(text) !== undefined;
  if (field === "timeOfDay") return isTimeOfDay;
  const isCount =
    field === "splatsWithAssists" ||
    field === "playerSlot" ||
    NUMBER_FIELDS.some((other) => other === field);
  return isCount ? (text) => /^[-−]?\d/.test(normalizeName(text)) : (text) => !isNumeric(text);
};

/** For a column whose heading fits but whose values do not: whether to use it and report its rows. */
const getFallbackPredicate = (field: TableField): CellPredicate => {
  if (field === "playedAt")
    return (text) =>
      text.length >= 5 && /\d/.test(text) && !/^\d+:/.test(text) && !isTimeOfDay(text);
  const acceptsAnyText = ["outcome", "player", "note", ...REFERENCE_FIELDS].includes(field);
  return () => acceptsAnyText;
};

/** The fields whose values identify them under any heading. Numbers and yes or no could be anything. */
const DISTINCTIVE_VALUES: Partial<Record<TableField, CellPredicate>> = {
  outcome: (text) =>
    !isNumeric(text) &&
    !/^(true|false|yes|no)$/i.test(text) &&
    parseOutcomeCell(text) !== undefined,
  playedAt: (text) => !/^\d+([-.]\d+)?$/.test(text) && parseDateCell(text) !== undefined,
};
const MIN_DISTINCTIVE_FRACTION = 0.8;

/** `samples` holds the first non-blank cells of each column. */
export const detectColumns = (headings: string[], samples: string[][]): ColumnMapping => {
  const keys = headings.map(normalizeHeading);
  const freeColumns = new Set(keys.keys());
  // Beside a "loss" column, "win" holds only half of the outcome, or a count.
  const lossColumn = keys.findIndex((key) => /^los([est]|ses)$/.test(key));
  if (lossColumn >= 0)
    [lossColumn, keys.indexOf("win"), keys.indexOf("won")].forEach((column) =>
      freeColumns.delete(column),
    );

  const mapping: ColumnMapping = {};
  const assignColumn = (field: TableField, column: number | undefined) => {
    if (column === undefined) return;
    mapping[field] = column;
    freeColumns.delete(column);
  };
  const findDistinctiveColumn = (field: TableField) => {
    const isDistinctive = DISTINCTIVE_VALUES[field];
    return (
      isDistinctive &&
      Array.from(freeColumns).find((column) => {
        const cells = samples[column].slice(0, 10);
        const hasOwnMeaning = countKnownHeadings([headings[column]]) > 0;
        return (
          !hasOwnMeaning &&
          cells.filter(isDistinctive).length / cells.length >= MIN_DISTINCTIVE_FRACTION
        );
      })
    );
  };

  const columnsByKey = groupItems(Array.from(keys.keys()), (column) => keys[column]);
  for (const field of TABLE_FIELDS) {
    const candidates = HEADING_KEYS[field]
      .flatMap((key) => columnsByKey.get(key) ?? [])
      .filter((column) => freeColumns.has(column));
    assignColumn(
      field,
      candidates.find((column) => samples[column].some(getKindPredicate(field))) ??
        candidates.find((column) => samples[column].some(getFallbackPredicate(field))) ??
        findDistinctiveColumn(field) ??
        candidates.find((column) => samples[column].length === 0),
    );
  }
  if (mapping.splats !== undefined && mapping.assists !== undefined)
    delete mapping.splatsWithAssists;
  return mapping;
};

/** The headings of the columns that hold values but feed no field. */
export const listUnusedHeadings = (
  { headings, examples }: TableLayout,
  columns: ColumnMapping,
): string[] => {
  const usedColumns = new Set(
    TABLE_FIELDS.flatMap((field) => listFieldColumns(headings, columns, field)),
  );
  return headings.filter(
    (heading, column) => heading !== "" && examples[column] !== "" && !usedColumns.has(column),
  );
};
