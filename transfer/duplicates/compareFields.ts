import type { MatchValues } from "../../models/entities/entities";
import { type FieldValue, NUMBER_FIELDS, isBlankValue } from "../../models/entities/matchFields";
import {
  FINGERPRINT_FIELDS,
  type FingerprintField,
  isTableFingerprint,
} from "../import/fingerprint";
import type { Candidate, ComparedField, Counterpart, Pairing } from "./counterpart";

// Fewer equal numbers than this can be a coincidence.
const MIN_IDENTIFYING_NUMBERS = 3;
// Tools name lobbies differently, and give the power from either before or after a battle.
const TOOL_SPECIFIC_FIELDS: ComparedField[] = ["lobbyId", "power"];

const isSameValue = (left: FieldValue, right: FieldValue) =>
  left === right ||
  (Array.isArray(left) &&
    Array.isArray(right) &&
    [...left].sort().join() === [...right].sort().join());

/** Compares `fields`, and calls the two known if none conflicts. A blank conflicts with nothing. */
export const compareFields = (
  candidate: Candidate,
  counterpart: Counterpart,
  fields: readonly FingerprintField[] = FINGERPRINT_FIELDS,
): Pairing => {
  const conflicts: ComparedField[] = [];
  const additions: ComparedField[] = [];
  let cost = 0;
  for (const field of fields) {
    const value = candidate.values[field];
    const storedValue = counterpart.values[field];
    if (isSameValue(value, storedValue)) continue;
    cost++;
    if (isBlankValue(value)) continue;
    if (isBlankValue(storedValue)) additions.push(field);
    else if (isTableFingerprint(candidate.fingerprint) || !TOOL_SPECIFIC_FIELDS.includes(field))
      conflicts.push(field);
  }
  return {
    counterpart,
    status: conflicts.length > 0 ? "changed" : "known",
    conflicts,
    additions,
    cost: cost + conflicts.length * FINGERPRINT_FIELDS.length,
  };
};

export const haveIdentifyingNumbers = (left: MatchValues, right: MatchValues): boolean =>
  NUMBER_FIELDS.filter((field) => left[field] !== null && left[field] === right[field]).length >=
  MIN_IDENTIFYING_NUMBERS;

const MAX_CORRECTED_FIELDS = 2;

/** For two matches of one day without a time: whether one may be a correction of the other. */
export const isPlausibleCorrection = (
  { conflicts }: Pairing,
  allowsOtherStage: boolean,
): boolean =>
  conflicts.includes("stageId")
    ? allowsOtherStage && conflicts.length === 1
    : conflicts.length <= MAX_CORRECTED_FIELDS;
