import { AppText } from "../../components";
import { translate } from "../../i18n";
import { findExtremes, hasEnoughMatches } from "../../stats/ranking";
import { type WinRecord, isClearlyHigher } from "../../stats/winRecord";
import { RecordBar } from "./RecordBar";
import { StatsCard } from "./StatsCard";

interface ComparisonCardProps {
  title: string;
  groups: { label: string; totals: WinRecord }[];
  footnote?: string;
}

/** Renders nothing unless at least two groups have enough matches to compare. */
export const ComparisonCard = ({ title, groups, footnote }: ComparisonCardProps) => {
  if (groups.filter(hasEnoughMatches).length < 2) return null;
  const extremes = findExtremes(groups);
  const verdict =
    extremes && isClearlyHigher(extremes.strongest.totals, extremes.weakest.totals)
      ? translate("insights.difference", {
          higher: extremes.strongest.label,
          lower: extremes.weakest.label,
        })
      : translate("insights.noDifference");

  return (
    <StatsCard title={title}>
      <AppText variant="label" tone="accent">
        {verdict}
      </AppText>
      {groups.map(
        ({ label, totals }) =>
          totals.matchCount > 0 && <RecordBar key={label} label={label} record={totals} />,
      )}
      {footnote !== undefined && (
        <AppText variant="caption" tone="secondary">
          {footnote}
        </AppText>
      )}
    </StatsCard>
  );
};
