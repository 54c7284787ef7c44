import { memo } from "react";
import { View } from "react-native";
import { AppText, Card, MatchSummary, RowGroup, SectionHeading } from "../../components";
import { formatMatchCount, joinList, translate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import { type ImportPlan, addPlannedItems } from "../../transfer/csv/importPlan";
import type { RejectedRow } from "../../transfer/csv/parseRecord";
import { addDays } from "../../utils/calendar";
import { groupItems } from "../../utils/collections";
import { useToday } from "../common/clock";
import { formatPlayedTime } from "../common/labels";
import { describeMatch, getMatchSummary } from "../common/matchText";
import { describeRejectedRow } from "../transfer/fileMessages";

interface ImportSummaryProps {
  catalogue: Catalogue;
  plan: ImportPlan;
  rejectedRows: RejectedRow[];
}

const PREVIEW_MATCH_COUNT = 3;

const getRejectionKind = ({ reason }: RejectedRow) =>
  reason === "draw" || reason === "exemptedLoss" ? reason : "other";

const summarizeRejections = (rows: RejectedRow[]) => {
  const groups = groupItems(rows, getRejectionKind);
  const counts = (["draw", "exemptedLoss", "other"] as const).map((kind) => {
    const group = groups.get(kind);
    return group && translate(`rejectionCount.${kind}`, { count: group.length });
  });
  return translate("common.annotated", {
    name: translate("csv.leftOut", { rows: translate("count.rows", { count: rows.length }) }),
    annotation: joinList(counts),
  });
};

export const ImportSummary = memo(function ImportSummary({
  catalogue,
  plan,
  rejectedRows,
}: ImportSummaryProps) {
  const tomorrow = addDays(useToday(), 1);
  const { newMatches, knownMatchCount } = plan;
  const plannedCatalogue = addPlannedItems(catalogue, plan);
  const futureCount = newMatches.filter((match) => match.playedAt >= tomorrow).length;
  const firstProblem = rejectedRows.find((row) => getRejectionKind(row) === "other");
  const remarks = [
    knownMatchCount > 0 && translate("csv.known", { matches: formatMatchCount(knownMatchCount) }),
    rejectedRows.length > 0 && summarizeRejections(rejectedRows),
    firstProblem !== undefined && describeRejectedRow(firstProblem),
    futureCount > 0 && translate("csv.future", { matches: formatMatchCount(futureCount) }),
  ].filter((remark) => remark !== false);

  return (
    <View>
      <Card>
        <AppText role="heading" variant="heading">
          {translate("csv.toAdd", { matches: formatMatchCount(newMatches.length) })}
        </AppText>
        {remarks.map((remark) => (
          <AppText key={remark} variant="detail" tone="secondary">
            {remark}
          </AppText>
        ))}
      </Card>
      {newMatches.length > 0 && <SectionHeading title={translate("csv.firstMatches")} />}
      <RowGroup>
        {newMatches.slice(0, PREVIEW_MATCH_COUNT).map((match, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={describeMatch(plannedCatalogue, match)}
          >
            <MatchSummary
              {...getMatchSummary(plannedCatalogue, match)}
              time={formatPlayedTime(match)}
              hasLongTime
            />
          </View>
        ))}
      </RowGroup>
    </View>
  );
});
