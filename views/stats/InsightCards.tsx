import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, OutcomeMark, SPACING, layout } from "../../components";
import { formatHour, listWeekdayNames, translate } from "../../i18n";
import { getInsights } from "../../stats/insights";
import { DAY_PARTS, HOURS_PER_PART } from "../../stats/timePatterns";
import type { PeriodTotals } from "../../stats/totals";
import { COMPARISON_WINDOW_SIZE } from "../../stats/trend";
import { useClockSettings } from "../common/clock";
import type { FilteredMatches } from "../filters/useFilteredMatches";
import { ComparisonCard } from "./ComparisonCard";
import { StatsCard } from "./StatsCard";

interface InsightCardsProps {
  matches: FilteredMatches;
  days: PeriodTotals[] | undefined;
}

export const InsightCards = memo(function InsightCards({ matches, days }: InsightCardsProps) {
  useClockSettings();
  const { recentWindows, sequence, dayParts, weekdays } = getInsights(
    matches.history,
    matches.selection,
    days,
  );
  return (
    <View style={styles.cards}>
      {recentWindows && (
        <ComparisonCard
          title={translate("insights.improving")}
          groups={(["latest", "previous"] as const).map((window) => ({
            label: translate(`insights.${window}`, { count: COMPARISON_WINDOW_SIZE }),
            totals: recentWindows[window],
          }))}
        />
      )}
      <ComparisonCard
        title={translate("insights.afterLossesTitle")}
        groups={[
          { label: translate("insights.afterLosses"), totals: sequence.afterTwoLosses },
          { label: translate("insights.otherMatches"), totals: sequence.otherMatches },
        ]}
        footnote={translate("count.sessions", { count: sequence.sessionCount })}
      />
      <ComparisonCard
        title={translate("insights.timeOfDay")}
        groups={DAY_PARTS.map((part, index) => ({
          label: translate("common.annotated", {
            name: translate(`insights.${part}`),
            annotation: [index, index + 1]
              .map((bound) => formatHour(bound * HOURS_PER_PART))
              .join("–"),
          }),
          totals: dayParts[index],
        }))}
      />
      <ComparisonCard
        title={translate("insights.weekday")}
        groups={listWeekdayNames("weekday").map((label, index) => ({
          label,
          totals: weekdays[index],
        }))}
      />
      <StatsCard title={translate("insights.streaks")}>
        <View style={[layout.wrappingRow, styles.streaks]}>
          <View style={layout.row}>
            <OutcomeMark isWin size={24} />
            <AppText variant="title">
              {translate("count.wins", { count: sequence.longestWinStreak })}
            </AppText>
          </View>
          <View style={layout.row}>
            <OutcomeMark isWin={false} size={24} />
            <AppText variant="title">
              {translate("count.losses", { count: sequence.longestLossStreak })}
            </AppText>
          </View>
        </View>
      </StatsCard>
    </View>
  );
});

const styles = StyleSheet.create({
  cards: { paddingTop: SPACING.small },
  streaks: { columnGap: SPACING.section },
});
