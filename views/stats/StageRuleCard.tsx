import { memo } from "react";
import { AppText, RateGrid, type RateGridCell } from "../../components";
import { formatLabelled, joinList, translate } from "../../i18n";
import type { CatalogueItem } from "../../models/entities/entities";
import { type ItemTotals, rankItems } from "../../stats/ranking";
import { getStageRuleGrid } from "../../stats/stageRuleGrid";
import { type WinRecord, createWinRecord, getLossCount } from "../../stats/winRecord";
import { describeRecord, formatWinRate } from "../common/figures";
import { getRuleColor } from "../common/labels";
import type { FilteredMatches } from "../filters/useFilteredMatches";
import { StatsCard } from "./StatsCard";

interface StageRuleCardProps {
  matches: FilteredMatches;
  stages: ItemTotals[];
}

// The grid is not virtualised. These bounds are above the game's numbers of stages and rules.
const MAX_STAGE_COUNT = 40;
const MAX_RULE_COUNT = 24;

const createCell = (label: string, record: WinRecord = createWinRecord()): RateGridCell => {
  const cell = {
    rateText: formatWinRate(record),
    spokenSummary: formatLabelled(label, describeRecord(record)),
  };
  if (record.matchCount === 0) return { ...cell, countText: "", fill: "card" };
  const fill = record.winCount >= getLossCount(record) ? "accentTint" : "loseTint";
  return {
    ...cell,
    countText: translate("count.winsOfMatches", {
      wins: record.winCount,
      matches: record.matchCount,
    }),
    fill,
  };
};

export const StageRuleCard = memo(function StageRuleCard({
  matches: { database, selection },
  stages,
}: StageRuleCardProps) {
  const ruleRanking = rankItems(selection, database, "rules", "matches");
  if (ruleRanking.ranked.length === 0) return null;

  const allRules: (CatalogueItem | undefined)[] = ruleRanking.ranked.map((row) => row.item);
  if (ruleRanking.notSet) allRules.push(undefined);
  const columns = allRules.slice(0, MAX_RULE_COUNT).map((rule) => ({
    id: rule?.id ?? null,
    label: rule?.name ?? translate("common.notSet"),
    color: getRuleColor(database, rule?.id),
  }));

  const grid = getStageRuleGrid(selection);
  const rows = [...stages]
    .sort((left, right) => right.totals.matchCount - left.totals.matchCount)
    .slice(0, MAX_STAGE_COUNT)
    .map(({ item }) => ({
      label: item.name,
      cells: columns.map((column) =>
        createCell(joinList([item.name, column.label]), grid.get(item.id)?.get(column.id)),
      ),
    }));

  return (
    <StatsCard title={translate("stats.grid")}>
      {(rows.length < stages.length || columns.length < allRules.length) && (
        <AppText variant="caption" tone="secondary">
          {translate("stats.gridTruncated", { stages: rows.length, rules: columns.length })}
        </AppText>
      )}
      <RateGrid columns={columns} rows={rows} />
    </StatsCard>
  );
});
