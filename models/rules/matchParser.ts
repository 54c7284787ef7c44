import { createRecord } from "../../utils/collections";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import { METRICS, type Match, OUTCOMES, REFERENCE_FIELDS } from "../entities/entities";
import { MAX_METRIC_VALUES } from "./limits";
import { isValidId, parseNote } from "./validation";

/** Returns undefined for an invalid value. An absent value arrives as null. */
type ValueParser<Value> = (value: unknown) => Value | undefined;

const createMetricParser =
  (max: number): ValueParser<number | null> =>
  (value) => {
    if (value === null) return null;
    return typeof value === "number" && Number.isInteger(value) && value >= 0 && value <= max
      ? value
      : undefined;
  };

const parseFlag: ValueParser<boolean> = (value) =>
  typeof value === "boolean" || value === null ? value === true : undefined;

const parseNoteValue: ValueParser<string | null> = (value) => {
  if (value === null) return null;
  const note = typeof value === "string" ? parseNote(value) : undefined;
  return note?.ok ? note.value : undefined;
};

/**
 * Returns a function that checks one untrusted match, and fails with the name of the first invalid
 * field. It does without zod, which is five times slower at this on Hermes.
 */
export const createMatchParser = (parseTime: ValueParser<number>) => {
  // References repeat, so each distinct one is checked only once.
  const validReferences = new Set<unknown>();
  const parseReference: ValueParser<string> = (value) => {
    if (!validReferences.has(value)) {
      if (!isValidId(value)) return undefined;
      validReferences.add(value);
    }
    return value as string;
  };
  const parseOptionalReference = (value: unknown) =>
    value === null ? null : parseReference(value);

  const parsers: { [Field in keyof Match]: ValueParser<Match[Field]> } = {
    id: (value) => (isValidId(value) ? value : undefined),
    playerId: parseReference,
    playedAt: parseTime,
    dateOnly: parseFlag,
    outcome: (value) => OUTCOMES.find((outcome) => outcome === value),
    ...createRecord(REFERENCE_FIELDS, () => parseOptionalReference),
    stageId: parseReference,
    ...createRecord(METRICS, (metric) => createMetricParser(MAX_METRIC_VALUES[metric])),
    note: parseNoteValue,
    createdAt: parseTime,
    updatedAt: parseTime,
  };
  const fields = Object.keys(parsers) as (keyof Match)[];

  return (entry: unknown): Result<Match, keyof Match> => {
    const input: Partial<Record<keyof Match, unknown>> = Object(entry);
    const match: typeof input = {};
    for (const field of fields) {
      const value = parsers[field](input[field] ?? null);
      if (value === undefined) return createFailure(field);
      match[field] = value;
    }
    return createSuccess(match as Match);
  };
};
