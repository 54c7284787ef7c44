import { StyleSheet, View } from "react-native";
import { AppText } from "../text/AppText";
import { usePalette } from "../theme/display";
import { layout } from "../theme/theme";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export const ProgressBar = ({ label, fraction }: ProgressBarProps) => {
  const palette = usePalette();
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.stack}
    >
      <View style={layout.row}>
        <AppText variant="strong" style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="detail" tone="secondary" style={layout.tabularFigures}>
          {percent}%
        </AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: palette.separator }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
