import type { DayNumber } from "../../utils/calendar";
import { memoizeByValue } from "../../utils/memoize";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import { type Match, OUTCOMES } from "../entities/entities";
import {
  FIELD_SPECS,
  type MultiItemField,
  NO_ITEMS,
  createFieldRecord,
} from "../entities/matchFields";
import { MAX_FINGERPRINTS_LENGTH } from "./limits";
import { isValidId, isValidNumber, parseOptionalText } from "./validation";

/** Returns undefined for an invalid value. An absent value arrives as null. */
type ValueParser<Value> = (value: unknown) => Value | undefined;

const allowNull =
  <Value>(parseValue: ValueParser<Value>): ValueParser<Value | null> =>
  (value) =>
    value === null ? null : parseValue(value);

const createTextParser = (maxLength: number) =>
  allowNull((value) => {
    const text = typeof value === "string" ? parseOptionalText(value, maxLength) : undefined;
    return text?.ok ? text.value : undefined;
  });

/**
 * Returns a function that checks one untrusted match, and fails with the name of the first invalid
 * member. It does without a schema library, which would dominate the time of a large import.
 */
export const createMatchParser = (
  parseTime: ValueParser<number>,
  parseDay: ValueParser<DayNumber>,
) => {
  // References recur, so each distinct one is checked only once.
  const parseReference = memoizeByValue((value: unknown) => (isValidId(value) ? value : undefined));

  const createItemsParser = (field: MultiItemField): ValueParser<readonly string[]> => {
    const { maxCount, allowsDuplicates } = FIELD_SPECS[field];
    return (value) => {
      if (value === null) return NO_ITEMS;
      if (!Array.isArray(value) || value.length > maxCount || !value.every(parseReference))
        return undefined;
      return allowsDuplicates || new Set(value).size === value.length ? value : undefined;
    };
  };

  const parsers: { [Member in keyof Match]: ValueParser<Match[Member]> } = {
    id: (value) => (isValidId(value) ? value : undefined),
    playerId: parseReference,
    playedAt: parseTime,
    playedOn: allowNull(parseDay),
    outcome: (value) => OUTCOMES.find((outcome) => outcome === value),
    ...createFieldRecord({
      item: () => allowNull(parseReference),
      items: createItemsParser,
      number: (field) =>
        allowNull((value) => (isValidNumber(value, FIELD_SPECS[field]) ? value : undefined)),
      text: (field) => createTextParser(FIELD_SPECS[field].maxLength),
    }),
    stageId: parseReference,
    fingerprints: createTextParser(MAX_FINGERPRINTS_LENGTH),
    createdAt: parseTime,
    updatedAt: parseTime,
  };
  const members = Object.keys(parsers) as (keyof Match)[];

  return (entry: unknown): Result<Match, keyof Match> => {
    const input: Partial<Record<keyof Match, unknown>> = Object(entry);
    const match: typeof input = {};
    for (const member of members) {
      const value = parsers[member](input[member] ?? null);
      if (value === undefined) return createFailure(member);
      match[member] = value;
    }
    return createSuccess(match as Match);
  };
};
