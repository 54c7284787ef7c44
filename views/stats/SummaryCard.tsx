import { StyleSheet, View } from "react-native";
import { AppText, Card, SPACING, layout } from "../../components";
import { formatMatchCount, joinList } from "../../i18n";
import type { WinRecord } from "../../stats/winRecord";
import { describeRecord, formatOutcomeCounts, formatWinRate } from "../common/figures";

interface SummaryCardProps {
  record: WinRecord;
  figures: { label: string; value: string }[];
}

export const SummaryCard = ({ record, figures }: SummaryCardProps) => (
  <Card
    accessible
    role="group"
    aria-label={joinList([
      describeRecord(record),
      ...figures.map(({ label, value }) => `${label} ${value}`),
    ])}
  >
    <View style={[layout.wrappingRow, styles.record]}>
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
      <View>
        {figures.map(({ label, value }) => (
          <View key={label} style={[layout.wrappingRow, layout.spaceBetween, styles.figure]}>
            <AppText variant="detail" tone="secondary">
              {label}
            </AppText>
            <AppText variant="detail" style={[layout.tabularFigures, layout.shrink]}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    )}
  </Card>
);

const styles = StyleSheet.create({
  record: { columnGap: SPACING.section, rowGap: 0 },
  figure: { rowGap: 0, paddingVertical: 2 },
});
