import { type Result, createFailure, createSuccess } from "../../utils/result";
import { isWithinLength, normalizeName, parseWholeNumber } from "../../utils/text";
import { MAX_TEXT_LENGTHS, MAX_TIMESTAMP, MIN_TIMESTAMP } from "./limits";

// The rules for single values, shared by forms and file readers.

export type InputError =
  | { code: "required" | "duplicateName" | "duplicatePlayer" | "futureTime" | "missingMeridiem" }
  | { code: "tooLong" | "outOfRange" | "listFull"; max: number };

/** The rule for stored text. */
export const parseText = (text: string, maxLength: number): Result<string, InputError> => {
  const name = text.trim();
  if (name === "") return createFailure({ code: "required" });
  if (!isWithinLength(name, maxLength)) return createFailure({ code: "tooLong", max: maxLength });
  return createSuccess(name);
};

/** The rule for a new or changed name, which must also be visible. */
export const parseName = (text: string, maxLength: number): Result<string, InputError> =>
  normalizeName(text) === "" ? createFailure({ code: "required" }) : parseText(text, maxLength);

export const parseNote = (text: string): Result<string | null, InputError> =>
  text.trim() === "" ? createSuccess(null) : parseText(text, MAX_TEXT_LENGTHS.note);

/** Blank text is null, never 0. */
export const parseOptionalNumber = (
  text: string,
  max: number,
): Result<number | null, InputError> => {
  if (text.trim() === "") return createSuccess(null);
  const value = parseWholeNumber(text, max);
  return value === undefined ? createFailure({ code: "outOfRange", max }) : createSuccess(value);
};

export const isValidTimestamp = (value: unknown): value is number =>
  typeof value === "number" && value >= MIN_TIMESTAMP && value <= MAX_TIMESTAMP;

const UUID_PATTERN =
  /^[0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12}$/;

export const isValidId = (value: unknown): value is string =>
  typeof value === "string" && UUID_PATTERN.test(value);
