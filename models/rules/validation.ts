import { type Result, createFailure, createSuccess } from "../../utils/result";
import { isWithinLength, normalizeName } from "../../utils/text";
import type { NumberSpec } from "../entities/matchFields";
import { MAX_TIMESTAMP, MIN_TIMESTAMP } from "./limits";

// The rules for single values, shared by forms and file readers.

export type InputError =
  | { code: "required" | "duplicateName" | "duplicatePlayer" | "futureTime" | "missingMeridiem" }
  | { code: "tooLong" | "tooMany" | "listFull"; max: number }
  | { code: "outOfRange" | "decimalOutOfRange"; min: number; max: number };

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

export const parseOptionalText = (
  text: string,
  maxLength: number,
): Result<string | null, InputError> =>
  text.trim() === "" ? createSuccess(null) : parseText(text, maxLength);

export const isValidNumber = (
  value: unknown,
  { min, max, decimalPlaces }: NumberSpec,
): value is number => {
  const scale = 10 ** decimalPlaces;
  return (
    typeof value === "number" &&
    value >= min &&
    value <= max &&
    Math.round(value * scale) / scale === value
  );
};

const DECIMAL_PATTERN = /^(-?\d+)(?:[.,](\d*))?$/;

/** Reads ASCII or full-width digits, and cuts off surplus decimals. Blank text is null, never 0. */
export const parseOptionalNumber = (
  text: string,
  spec: NumberSpec,
): Result<number | null, InputError> => {
  if (text.trim() === "") return createSuccess(null);
  const { min, max, decimalPlaces } = spec;
  const [, whole, decimals] = DECIMAL_PATTERN.exec(normalizeName(text)) ?? [];
  // Adding 0 turns -0 into 0.
  const value = Number(`${whole}.${decimals?.slice(0, decimalPlaces) ?? ""}`) + 0;
  if (isValidNumber(value, spec) && (decimalPlaces > 0 || decimals === undefined))
    return createSuccess(value);
  return createFailure({ code: decimalPlaces > 0 ? "decimalOutOfRange" : "outOfRange", min, max });
};

export const isValidTimestamp = (value: unknown): value is number =>
  typeof value === "number" && value >= MIN_TIMESTAMP && value <= MAX_TIMESTAMP;

const UUID_PATTERN =
  /^[0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12}$/;

export const isValidId = (value: unknown): value is string =>
  typeof value === "string" && UUID_PATTERN.test(value);
