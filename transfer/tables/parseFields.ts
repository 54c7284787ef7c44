import { parseItemName } from "../../models/entities/catalogue";
import {
  BLANK_FIELD_VALUES,
  FIELD_SPECS,
  type FieldValue,
  type FieldValues,
  MATCH_FIELDS,
  type MatchField,
  type ReferenceField,
  createFieldRecord,
  getFieldSpec,
} from "../../models/entities/matchFields";
import { parseOptionalText } from "../../models/rules/validation";
import { memoizeByValue } from "../../utils/memoize";
import { createExcerpt, truncateText } from "../../utils/text";
import type { RowProblem, SourceRow } from "../import/sourceRow";
import { isErrorCell, parseListCell, parseNumberCell, unescapeTextCell } from "./cells";

const NO_WARNINGS: readonly RowProblem[] = [];

const parseNameCell = (field: ReferenceField, text: string) => {
  const name = parseItemName(field, text);
  return name.ok && !isErrorCell(text) ? name.value : undefined;
};

const describeCellProblem = (field: MatchField, text: string): RowProblem => {
  const cell = { field, value: createExcerpt(text) };
  if (FIELD_SPECS[field].kind === "number") return { reason: "invalidNumber", cell };
  if (text !== "" && !isErrorCell(text)) return { reason: "textTooLong", cell };
  return { reason: field === "stageId" ? "missingStage" : "invalidText", cell };
};

/**
 * Returns a parser for the cells of one file, which parses each distinct value only once. An
 * unreadable optional cell becomes a blank with a warning. Only the stage can reject a row.
 */
export const createFieldsParser = () => {
  const parsers = createFieldRecord({
    item: (field) => memoizeByValue((text: string) => parseNameCell(field, unescapeTextCell(text))),
    items: (field) => {
      const parseEntry = memoizeByValue((name: string) => parseItemName(field, name).ok);
      return (text: string) => {
        const names = parseListCell(unescapeTextCell(text));
        return names.length <= FIELD_SPECS[field].maxCount &&
          names.every(parseEntry) &&
          !isErrorCell(text)
          ? names
          : undefined;
      };
    },
    number: (field) => memoizeByValue((text: string) => parseNumberCell(text, FIELD_SPECS[field])),
    text: (field) => (text: string) => {
      const value = parseOptionalText(unescapeTextCell(text), FIELD_SPECS[field].maxLength);
      return value.ok ? value.value : undefined;
    },
  });

  return (
    cells: Record<MatchField, string>,
  ): Pick<SourceRow, "fields" | "warnings" | "rejection"> => {
    const fields: Record<MatchField, FieldValue> = { ...BLANK_FIELD_VALUES };
    let warnings = NO_WARNINGS;
    for (const field of MATCH_FIELDS) {
      const text = cells[field];
      if (text === "") continue;
      const value = parsers[field](text);
      const spec = getFieldSpec(field);
      if (value !== undefined) fields[field] = value;
      else if (spec.kind === "text")
        fields[field] = truncateText(text.slice(0, 2 * spec.maxLength), spec.maxLength);
      if (value === undefined && field !== "stageId")
        warnings = [...warnings, describeCellProblem(field, text)];
    }
    const rejection =
      fields.stageId === null ? describeCellProblem("stageId", cells.stageId) : undefined;
    return { fields: fields as FieldValues, warnings, rejection };
  };
};
