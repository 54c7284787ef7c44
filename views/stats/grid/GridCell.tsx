import { StyleSheet, View } from "react-native";
import { AppText, LARGE_FONT_SCALE, Touchable, usePalette } from "../../../components";
import { formatLabelled } from "../../../i18n";
import { type WinRecord, getLossCount, hasEnoughMatches } from "../../../stats/winRecord";
import { describeRecord, formatWinRate } from "../../common/figures";

interface GridCellProps {
  label: string;
  record: WinRecord | undefined;
  onPress: () => void;
}

// Text keeps its contrast up to this opacity.
const MAX_TINT_OPACITY = 0.5;
// The distance from 50% at which the tint is deepest.
const FULL_TINT_DISTANCE = 0.3;

export const GridCell = ({ label, record, onPress }: GridCellProps) => {
  const palette = usePalette();
  if (!record)
    return <View style={[styles.cell, styles.empty, { backgroundColor: palette.card }]} />;

  const distance = record.winCount / record.matchCount - 0.5;
  const depth =
    Math.min(Math.abs(distance) / FULL_TINT_DISTANCE, 1) * (hasEnoughMatches(record) ? 1 : 0.5);
  return (
    <Touchable
      aria-label={formatLabelled(label, describeRecord(record))}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: palette.card }]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          {
            opacity: depth * MAX_TINT_OPACITY,
            backgroundColor: distance > 0 ? palette.accent : palette.loseInk,
          },
        ]}
      />
      <AppText variant="label" maxFontSizeMultiplier={LARGE_FONT_SCALE} style={styles.rate}>
        {formatWinRate(record)}
      </AppText>
      <AppText
        variant="tiny"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >{`${record.winCount}–${getLossCount(record)}`}</AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    overflow: "hidden",
  },
  empty: { opacity: 0.4 },
  rate: { fontSize: 13 },
});
