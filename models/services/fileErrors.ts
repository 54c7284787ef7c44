import { type Result, createFailure, createSuccess } from "../../utils/result";
import { DeviceError, ExpectedError } from "../errors";
import type { IntegrityViolation } from "../rules/integrity";
import type { CapacityLimit } from "../rules/limits";

/** Why a file was refused. */
export type FileError =
  | { code: "unreadable" | "tooLarge" | "notUtf8" | "empty" }
  | { code: CapacityLimit }
  | { code: "notBackup" | "truncatedJson" | "notSpreadsheet" | "noRows" }
  | { code: "malformedJson"; detail: string }
  | { code: "newerVersion"; version: number }
  | {
      code:
        | "archiveTooLarge"
        | "entryTooLarge"
        | "corruptArchive"
        | "invalidGzipSize"
        | "unsupportedArchive";
    }
  | { code: "isBackup" | "isWorkbook" | "isArchive" | "isBattles" | "isSalmonRun" }
  | { code: "isPhoto" | "isPdf" | "isOtherSpreadsheet" | "noBattles" | "noBattlesInArchive" }
  | { code: "missingValue"; path: IntegrityViolation["path"] }
  | { code: "invalidValue" | "invalidTime"; path: IntegrityViolation["path"]; value: string }
  | IntegrityViolation;

/** Ends the reading of a file from within a stream's callback. */
export class FileRefusal extends ExpectedError {
  constructor(readonly reason: FileError) {
    super(`File was refused with code ${reason.code}`);
  }
}

export const catchRefusal = async <Value>(
  read: () => Promise<Value>,
): Promise<Result<Value, FileError>> => {
  try {
    return createSuccess(await read());
  } catch (error) {
    if (error instanceof FileRefusal) return createFailure(error.reason);
    if (error instanceof DeviceError) return createFailure({ code: "unreadable" });
    throw error;
  }
};

/** Formats ["matches", 2, "stageId"] as "matches[2].stageId". */
export const formatPath = (path: IntegrityViolation["path"]): string =>
  path.reduce<string>((text, key) => {
    if (typeof key === "number") return `${text}[${key}]`;
    return text === "" ? key : `${text}.${key}`;
  }, "");
