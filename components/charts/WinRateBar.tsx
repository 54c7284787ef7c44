import { StyleSheet, View } from "react-native";
import { Line, Rect, Svg } from "react-native-svg";
import { AppText } from "../text/AppText";
import { layout, useIsLargeText, usePalette } from "../theme/theme";

interface WinRateBarProps {
  label: string;
  countText: string;
  rateText: string;
  spokenSummary: string;
  /** `rate`, `lower` and `upper` are fractions from 0 to 1. */
  rate: number;
  lower: number;
  upper: number;
  /** Fades the bar, for a rate from few matches. */
  isTentative: boolean;
}

const HEIGHT = 18;
const BAR_TOP = 3;
const BAR_HEIGHT = 12;
const MIDDLE = HEIGHT / 2;

const formatPercent = (fraction: number) => `${fraction * 100}%`;

export const WinRateBar = ({
  label,
  countText,
  rateText,
  spokenSummary,
  rate,
  lower,
  upper,
  isTentative,
}: WinRateBarProps) => {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const barShape = { y: BAR_TOP, height: BAR_HEIGHT, rx: 3 };
  const whisker = { stroke: palette.text, strokeWidth: 1.5 };
  return (
    <View accessible role="img" aria-label={spokenSummary} style={styles.bar}>
      <View style={isLargeText ? layout.wrappingRow : layout.row}>
        <AppText variant="detail" maxLines={1} style={isLargeText ? styles.fullWidth : layout.fill}>
          {label}
        </AppText>
        <AppText variant="caption" tone="secondary" style={layout.tabularFigures}>
          {countText}
        </AppText>
        <AppText variant="label" style={layout.tabularFigures}>
          {rateText}
        </AppText>
      </View>
      <Svg width="100%" height={HEIGHT}>
        <Rect {...barShape} width="100%" fill={palette.separator} />
        <Rect
          {...barShape}
          width={formatPercent(rate)}
          fill={rate >= 0.5 ? palette.accent : palette.lose}
          opacity={isTentative ? 0.3 : 0.65}
        />
        <Line
          x1="50%"
          x2="50%"
          y1={0}
          y2={HEIGHT}
          stroke={palette.secondary}
          strokeDasharray="2 2"
        />
        <Line
          {...whisker}
          x1={formatPercent(lower)}
          x2={formatPercent(upper)}
          y1={MIDDLE}
          y2={MIDDLE}
        />
        {[lower, upper].map((bound, index) => (
          <Line
            key={index}
            {...whisker}
            x1={formatPercent(bound)}
            x2={formatPercent(bound)}
            y1={MIDDLE - 3.5}
            y2={MIDDLE + 3.5}
          />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { paddingVertical: 3 },
  fullWidth: { width: "100%" },
});
