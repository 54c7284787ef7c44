import { formatLabelled, translate } from "../../i18n";
import { CAPACITY_LIMITS, type CapacityLimit, MAX_FILE_MEGABYTES } from "../../models/rules/limits";
import { type FileError, formatPath } from "../../models/services/fileErrors";
import type { RejectedRow } from "../../transfer/csv/parseRecord";
import type { CsvQuestion } from "../../transfer/csv/readCsv";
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
    case "unbalancedQuote":
      return translate("fileError.unbalancedQuote", error);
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

export const describeCsvQuestion = (question: CsvQuestion): string =>
  question.code === "missingColumn"
    ? translate("csv.missingColumn", { field: translate(`field.${question.field}`) })
    : translate(`csv.${question.code}`);

export const describeRejectedRow = ({ line, reason, cell }: RejectedRow): string => {
  const summary = formatLabelled(translate("csv.line", { line }), translate(`rejection.${reason}`));
  if (!cell?.value || reason === "draw" || reason === "exemptedLoss") return summary;
  const annotation = formatLabelled(translate(`field.${cell.field}`), cell.value);
  return translate("common.annotated", { name: summary, annotation });
};
