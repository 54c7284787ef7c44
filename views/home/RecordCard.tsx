import { StyleSheet } from "react-native";
import { AppText, Card, useIsLargeText } from "../../components";
import { formatLabelled, joinList } from "../../i18n";
import type { WinRecord } from "../../stats/winRecord";
import { describeRecord, formatOutcomeCounts, formatWinRate } from "../common/figures";

interface RecordCardProps {
  title: string;
  record: WinRecord;
  remark?: string;
}

export const RecordCard = ({ title, record, remark }: RecordCardProps) => {
  const isLargeText = useIsLargeText();
  return (
    <Card
      accessible
      role="group"
      aria-label={formatLabelled(title, joinList([describeRecord(record), remark]))}
      style={[styles.card, isLargeText && styles.fullWidth]}
    >
      <AppText variant="caption" tone="secondary">
        {title}
      </AppText>
      <AppText variant="title">{formatWinRate(record)}</AppText>
      <AppText variant="caption">{formatOutcomeCounts(record)}</AppText>
      {remark !== undefined && (
        <AppText variant="caption" tone="secondary">
          {remark}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 0, gap: 0 },
  fullWidth: { flexBasis: "100%" },
});
