import { area, curveMonotoneX, line } from "d3-shape";
import { useMemo, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { Circle, Defs, Line, LinearGradient, Path, Stop, Svg } from "react-native-svg";
import { AppText } from "../text/AppText";
import { SPACING, layout, usePalette } from "../theme/theme";

interface TrendPoint {
  time: number;
  value: number;
}

interface TrendChartProps {
  /** Oldest first. */
  points: TrendPoint[];
  domain: [number, number];
  maxValue: number;
  selectedIndex: number;
  spokenSummary: string;
  formatValue: (value: number) => string;
  formatTime: (time: number) => string;
  onSelect: (index: number) => void;
}

const HEIGHT = 168;
const INSET = 8;
const AXIS_WIDTH = 36;
const GRID_FRACTIONS = [1, 0.5, 0];
// Markers that are closer than this on average would cover the line.
const MIN_MARKER_SPACING = 7;

export const TrendChart = ({
  points,
  domain,
  maxValue,
  selectedIndex,
  spokenSummary,
  formatValue,
  formatTime,
  onSelect,
}: TrendChartProps) => {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [start, end] = domain;

  const { positions, linePath, areaPath } = useMemo(() => {
    const coordinates = points.map(({ time, value }): [number, number] => [
      INSET + (end === start ? 0.5 : (time - start) / (end - start)) * (width - 2 * INSET),
      INSET + (1 - value / maxValue) * (HEIGHT - 2 * INSET),
    ]);
    return {
      positions: coordinates,
      linePath: line().curve(curveMonotoneX)(coordinates) ?? "",
      areaPath:
        area()
          .curve(curveMonotoneX)
          .y0(HEIGHT - INSET)(coordinates) ?? "",
    };
  }, [points, start, end, maxValue, width]);

  const selectNearestPoint = ({ nativeEvent }: GestureResponderEvent) => {
    const distances = positions.map(([x]) => Math.abs(x - nativeEvent.locationX));
    onSelect(distances.indexOf(Math.min(...distances)));
  };

  const isDense = points.length * MIN_MARKER_SPACING > width;
  const [selectedX, selectedY] = positions[selectedIndex];
  const timeLabels = Array.from(new Set([start, (start + end) / 2, end].map(formatTime)));

  return (
    <View accessible role="img" aria-label={spokenSummary}>
      <View style={styles.plotRow}>
        <View style={styles.valueAxis}>
          {GRID_FRACTIONS.map((fraction) => (
            <AppText key={fraction} variant="caption" tone="secondary" maxFontSizeMultiplier={1.1}>
              {formatValue(fraction * maxValue)}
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
              <LinearGradient id="trendFill" x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={palette.accent} stopOpacity={0.35} />
                <Stop offset="1" stopColor={palette.accent} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            {GRID_FRACTIONS.map((fraction) => {
              const y = INSET + fraction * (HEIGHT - 2 * INSET);
              return (
                <Line
                  key={fraction}
                  x1={0}
                  x2={width}
                  y1={y}
                  y2={y}
                  stroke={palette.muted}
                  strokeOpacity={0.6}
                  strokeDasharray="4 4"
                />
              );
            })}
            <Path d={areaPath} fill="url(#trendFill)" />
            <Path
              d={linePath}
              fill="none"
              stroke={palette.accent}
              strokeWidth={isDense ? 1.25 : 3}
              strokeLinejoin="round"
            />
            {!isDense &&
              positions.map(([x, y], index) => (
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
      <View style={[styles.timeAxis, timeLabels.length > 1 && layout.spaceBetween]}>
        {timeLabels.map((label) => (
          <AppText key={label} variant="caption" tone="secondary" maxFontSizeMultiplier={1.1}>
            {label}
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
  timeAxis: {
    flexDirection: "row",
    justifyContent: "center",
    marginLeft: AXIS_WIDTH,
    marginTop: SPACING.tight,
  },
});
