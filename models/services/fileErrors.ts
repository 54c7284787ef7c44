import type { IntegrityViolation } from "../rules/integrity";
import type { CapacityLimit } from "../rules/limits";

/** Why a backup or a spreadsheet was refused. */
export type FileError =
  | { code: "unreadable" | "tooLarge" | "notUtf8" | "empty" }
  | { code: CapacityLimit }
  | { code: "notBackup" | "truncatedJson" | "notSpreadsheet" | "noRows" }
  | { code: "malformedJson"; detail: string }
  | { code: "newerVersion"; version: number }
  | { code: "unbalancedQuote"; line: number }
  | { code: "missingValue"; path: IntegrityViolation["path"] }
  | { code: "invalidValue" | "invalidTime"; path: IntegrityViolation["path"]; value: string }
  | IntegrityViolation;

/** Formats ["matches", 2, "stageId"] as "matches[2].stageId". */
export const formatPath = (path: IntegrityViolation["path"]): string =>
  path.reduce<string>((text, key) => {
    if (typeof key === "number") return `${text}[${key}]`;
    return text === "" ? key : `${text}.${key}`;
  }, "");
