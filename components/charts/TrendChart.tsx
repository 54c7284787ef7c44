import { area, curveMonotoneX, line } from "d3-shape";
import { useId, useMemo, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { Circle, Defs, LinearGradient, Path, Stop, Svg } from "react-native-svg";
import { AppText } from "../text/AppText";
import { useContentWidth, usePalette } from "../theme/display";
import { estimateTextWidth } from "../theme/estimateTextWidth";
import { SPACING, typography } from "../theme/theme";

export interface ChartPoint {
  /** A time or a match number. */
  position: number;
  value: number;
}

export interface TrendChartProps {
  /** In ascending order of position, and never empty. */
  points: ChartPoint[];
  /** The positions at the ends of the axis. Defaults to those of the first and last point. */
  domain?: [number, number];
  valueRange: [number, number];
  selectedIndex: number;
  spokenSummary: string;
  formatValue: (value: number) => string;
  getAxisLabel: (index: number) => string;
  onSelect: (index: number) => void;
}

const HEIGHT = 148;
const INSET = 8;
const AXIS_WIDTH = 38;
const AXIS_FONT_SCALE = 1.1;
const GRID_FRACTIONS = [1, 0.5, 0];
// Markers that are closer than this on average would cover the line.
const MIN_MARKER_SPACING = 7;

const findNearestIndex = (offsets: number[], x: number) => {
  const distances = offsets.map((offset) => Math.abs(offset - x));
  return distances.indexOf(Math.min(...distances));
};

/** Labels for the last, first and most central point, each under its point and without overlap. */
const placeAxisLabels = (offsets: number[], width: number, getText: (index: number) => string) => {
  const labels: { text: string; x: number; left: number; width: number }[] = [];
  for (const index of [offsets.length - 1, 0, findNearestIndex(offsets, width / 2)]) {
    const text = getText(index);
    const textWidth =
      estimateTextWidth(text, typography.caption.fontSize * AXIS_FONT_SCALE) + SPACING.small;
    const left = Math.max(
      Math.min(offsets[index] - textWidth / 2, width + INSET - textWidth),
      -AXIS_WIDTH,
    );
    const hasRoom = labels.every(
      (other) =>
        other.text !== text && (left >= other.left + other.width || left + textWidth <= other.left),
    );
    if (hasRoom) labels.push({ text, x: offsets[index], left, width: textWidth });
  }
  return labels;
};

export const TrendChart = ({
  points,
  domain,
  valueRange: [minValue, maxValue],
  selectedIndex,
  spokenSummary,
  formatValue,
  getAxisLabel,
  onSelect,
}: TrendChartProps) => {
  const palette = usePalette();
  const gradientId = useId().replace(/\W/g, "");
  // Starting from the plot's width inside a card saves drawing it twice.
  const [width, setWidth] = useState(useContentWidth() - 2 * SPACING.row - AXIS_WIDTH);
  const [start, end] = domain ?? [points[0].position, points[points.length - 1].position];

  const { coordinates, linePath, areaPath } = useMemo(() => {
    const pairs = points.map(({ position, value }): [number, number] => [
      INSET + (end === start ? 0.5 : (position - start) / (end - start)) * (width - 2 * INSET),
      INSET + ((maxValue - value) / (maxValue - minValue)) * (HEIGHT - 2 * INSET),
    ]);
    return {
      coordinates: pairs,
      linePath: line().curve(curveMonotoneX)(pairs) ?? "",
      areaPath:
        area()
          .curve(curveMonotoneX)
          .y0(HEIGHT - INSET)(pairs) ?? "",
    };
  }, [points, start, end, minValue, maxValue, width]);

  const offsets = coordinates.map(([x]) => x);
  const selectNearestPoint = ({ nativeEvent }: GestureResponderEvent) =>
    onSelect(findNearestIndex(offsets, nativeEvent.locationX));
  const isDense = points.length * MIN_MARKER_SPACING > width;
  const [selectedX, selectedY] = coordinates[selectedIndex];
  const axisLabels = placeAxisLabels(offsets, width, getAxisLabel);
  const guidePath = GRID_FRACTIONS.map(
    (fraction) => `M0 ${INSET + fraction * (HEIGHT - 2 * INSET)}H${width}`,
  ).join("");
  const tickPath = axisLabels.map(({ x }) => `M${x} ${HEIGHT - INSET}V${HEIGHT}`).join("");
  const textProps = {
    variant: "caption",
    tone: "secondary",
    maxFontSizeMultiplier: AXIS_FONT_SCALE,
  } as const;

  return (
    <View accessible role="img" aria-label={spokenSummary}>
      <View style={styles.plotRow}>
        <View style={styles.valueAxis}>
          {GRID_FRACTIONS.map((fraction) => (
            <AppText key={fraction} {...textProps}>
              {formatValue(minValue + fraction * (maxValue - minValue))}
            </AppText>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectNearestPoint}
          onResponderMove={selectNearestPoint}
        >
          <Svg width={width} height={HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={palette.accent} stopOpacity={0.35} />
                <Stop offset="1" stopColor={palette.accent} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={guidePath} stroke={palette.muted} strokeOpacity={0.6} strokeDasharray="4 4" />
            <Path d={tickPath} stroke={palette.muted} />
            <Path d={areaPath} fill={`url(#${gradientId})`} />
            <Path
              d={linePath}
              fill="none"
              stroke={palette.accent}
              strokeWidth={isDense ? 1.5 : 3}
              strokeLinejoin="round"
            />
            {!isDense &&
              coordinates.map(([x, y], index) => (
                <Circle
                  key={index}
                  cx={x}
                  cy={y}
                  r={3}
                  fill={palette.card}
                  stroke={palette.accent}
                  strokeWidth={2}
                />
              ))}
            <Circle
              cx={selectedX}
              cy={selectedY}
              r={5.5}
              fill={palette.card}
              stroke={palette.text}
              strokeWidth={2.5}
            />
          </Svg>
        </View>
      </View>
      <View style={styles.positionAxis}>
        {axisLabels.map(({ text, left, width: labelWidth }) => (
          <AppText
            key={text}
            {...textProps}
            style={[styles.axisLabel, { left, width: labelWidth }]}
          >
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  plotRow: { flexDirection: "row", height: HEIGHT },
  valueAxis: { width: AXIS_WIDTH, justifyContent: "space-between" },
  plot: { flex: 1, pointerEvents: "box-only" },
  positionAxis: { height: 18, marginLeft: AXIS_WIDTH },
  axisLabel: { position: "absolute", textAlign: "center" },
});
