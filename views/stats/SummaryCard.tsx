import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Card, SPACING, layout } from "../../components";
import { formatMatchCount, joinList } from "../../i18n";
import type { WinRecord } from "../../stats/winRecord";
import { describeRecord, formatOutcomeCounts, formatWinRate } from "../common/figures";

interface SummaryCardProps {
  record: WinRecord;
  figures: { label: string; value: string }[];
  children?: ReactNode;
}

export const SummaryCard = ({ record, figures, children }: SummaryCardProps) => (
  <Card
    accessible
    role="group"
    aria-label={joinList([
      describeRecord(record),
      ...figures.map(({ label, value }) => `${label} ${value}`),
    ])}
    style={styles.card}
  >
    <View style={styles.line}>
      <AppText variant="figure" tone="accent">
        {formatWinRate(record)}
      </AppText>
      <View style={layout.shrink}>
        <AppText variant="strong">{formatMatchCount(record.matchCount)}</AppText>
        <AppText variant="caption" tone="secondary">
          {formatOutcomeCounts(record)}
        </AppText>
      </View>
    </View>
    {record.matchCount > 0 && (
      <View style={styles.line}>
        {figures.map(({ label, value }) => (
          <AppText key={label} variant="caption" tone="secondary" style={layout.shrink}>
            {label} <AppText variant="caption">{value}</AppText>
          </AppText>
        ))}
      </View>
    )}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.tight, paddingVertical: SPACING.small },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.section,
  },
});
