import { formatLabelled, joinList, translate } from "../../i18n";
import {
  CAPACITY_LIMITS,
  type CapacityLimit,
  MAX_ARCHIVE_GIGABYTES,
  MAX_FILE_MEGABYTES,
  MAX_UNPACKED_MEGABYTES,
} from "../../models/rules/limits";
import { type FileError, formatPath } from "../../models/services/fileErrors";
import type { RowOrigin, RowProblem } from "../../transfer/import/sourceRow";
import type { TableField } from "../../transfer/tables/headings";
import type { TimeQuestion } from "../../transfer/tables/parseTimes";
import { createExcerpt } from "../../utils/text";
import { describeLimit } from "../common/saving/describeLimit";

const isCapacityError = (error: FileError): error is { code: CapacityLimit } =>
  error.code in CAPACITY_LIMITS;

export const describeFileError = (error: FileError): string => {
  if (isCapacityError(error)) return describeLimit(error.code);
  switch (error.code) {
    case "tooLarge":
      return translate("fileError.tooLarge", { max: MAX_FILE_MEGABYTES });
    case "malformedJson":
      return translate("fileError.malformedJson", error);
    case "newerVersion":
      return translate("fileError.newerVersion", error);
    case "archiveTooLarge":
      return translate("fileError.archiveTooLarge", { max: MAX_ARCHIVE_GIGABYTES });
    case "entryTooLarge":
    case "invalidGzipSize":
      return translate(`fileError.${error.code}`, { max: MAX_UNPACKED_MEGABYTES });
    case "invalidValue":
    case "invalidTime":
      return translate(`fileError.${error.code}`, {
        path: formatPath(error.path),
        value: error.value,
      });
    case "missingValue":
    case "duplicateValue":
    case "brokenReference":
    case "missingFirstPlayer":
      return translate(`fileError.${error.code}`, { path: formatPath(error.path) });
    default:
      return translate(`fileError.${error.code}`);
  }
};

export const describeMissingColumn = (field: TableField): string =>
  translate("question.missingColumn", { field: translate(`field.${field}`) });

export const describeTimeQuestion = (question: TimeQuestion): string =>
  question.code === "day"
    ? translate("question.day")
    : translate(`question.${question.code}`, { example: createExcerpt(question.example) });

export const describeOrigin = ({ name, line }: RowOrigin, namesFile: boolean): string =>
  joinList([
    (namesFile || line === undefined) && createExcerpt(name),
    line !== undefined && translate("import.line", { line }),
  ]);

export const describeProblem = ({ reason, cell }: RowProblem): string => {
  const name = translate(`problem.${reason}`);
  if (!cell?.value || (cell.field === "outcome" && reason !== "unknownOutcome")) return name;
  return translate("common.annotated", {
    name,
    annotation: formatLabelled(translate(`field.${cell.field}`), cell.value),
  });
};
