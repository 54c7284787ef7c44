import { AppText, Card, ErrorMessage, RowGroup } from "../../components";
import { formatMatchCount, joinList, translate } from "../../i18n";
import type { PlannedRow } from "../../transfer/import/planImport";
import { addDays } from "../../utils/calendar";
import { groupItems } from "../../utils/collections";
import { StaticMatchRow } from "../common/StaticMatchRow";
import { useToday } from "../common/clock";
import { describeFileError } from "../transfer/fileMessages";
import type { ImportPreview } from "./useImportPreview";

const REJECTION_KINDS = ["draw", "exemptedLoss", "disconnection", "other"] as const;

const getRejectionKind = ({ source }: PlannedRow) =>
  REJECTION_KINDS.find((kind) => kind === source.rejection?.reason) ?? "other";

const summarizeRejections = (rows: PlannedRow[]) => {
  const groups = groupItems(rows, getRejectionKind);
  const counts = REJECTION_KINDS.map((kind) => {
    const group = groups.get(kind);
    return group && translate(`rejectionCount.${kind}`, { count: group.length });
  });
  return translate("common.annotated", {
    name: translate("import.leftOut", { rows: translate("count.rows", { count: rows.length }) }),
    annotation: joinList(counts),
  });
};

/** What the import would do, with its first matches as examples. */
export const ImportSummary = ({ preview }: { preview: ImportPreview }) => {
  const tomorrow = addDays(useToday(), 1);
  const { plan, addedRows, updatedRows, rowsByStatus, opened, error } = preview;
  if (error) return <ErrorMessage message={describeFileError(error)} />;
  if (plan.rows.length === 0) {
    const hasEmptySheet = preview.sheets.readings.some((reading) => reading.rows?.length === 0);
    return hasEmptySheet && <ErrorMessage message={describeFileError({ code: "noRows" })} />;
  }

  const knownRows = rowsByStatus.get("known");
  const rejectedRows = rowsByStatus.get("rejected");
  const futureCount = addedRows.filter((row) => row.values.playedAt >= tomorrow).length;
  const warningCount = addedRows.filter((row) => row.source.warnings.length > 0).length;
  const refusedCount = opened.refusedFiles.length;
  const remarks = [
    updatedRows.length > 0 &&
      translate("import.toUpdate", { matches: formatMatchCount(updatedRows.length) }),
    knownRows && translate("import.known", { matches: formatMatchCount(knownRows.length) }),
    rejectedRows && summarizeRejections(rejectedRows),
    refusedCount > 0 &&
      translate("import.leftOut", { rows: translate("import.files", { count: refusedCount }) }),
    warningCount > 0 && translate("import.unreadableCells", { count: warningCount }),
    futureCount > 0 && translate("import.future", { matches: formatMatchCount(futureCount) }),
  ].filter((remark) => typeof remark === "string");

  return (
    <RowGroup>
      <Card>
        <AppText role="heading" variant="title" tone="accent">
          {translate("import.toAdd", { matches: formatMatchCount(addedRows.length) })}
        </AppText>
        {remarks.map((remark) => (
          <AppText key={remark} variant="detail" tone="secondary">
            {remark}
          </AppText>
        ))}
      </Card>
      {addedRows.slice(0, 2).map((row, index) => (
        <StaticMatchRow key={index} catalogue={preview.catalogue} match={row.values} />
      ))}
    </RowGroup>
  );
};
