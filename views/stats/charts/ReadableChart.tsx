import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, TrendChart, type TrendChartProps, layout } from "../../../components";
import { translate } from "../../../i18n";

interface ReadableChartProps extends Pick<
  TrendChartProps,
  "points" | "domain" | "valueRange" | "formatValue" | "getAxisLabel"
> {
  /** What is charted, for a screen reader. */
  measure: string;
  describePoint: (index: number) => { title: string; detail: string };
}

/** A line chart under a readout of the touched point, which starts as the last one. */
export const ReadableChart = ({ measure, describePoint, ...chartProps }: ReadableChartProps) => {
  const { points, formatValue, getAxisLabel } = chartProps;
  const [selectedPosition, setSelectedPosition] = useState<number>();
  const lastIndex = points.length - 1;
  const touchedIndex = points.findIndex((point) => point.position === selectedPosition);
  const selectedIndex = touchedIndex < 0 ? lastIndex : touchedIndex;
  const { title, detail } = describePoint(selectedIndex);
  const values = points.map((point) => point.value);

  return (
    <>
      <View style={[layout.wrappingRow, layout.spaceBetween, styles.readout]}>
        <AppText variant="label" style={layout.shrink}>
          {title}
        </AppText>
        <AppText variant="detail" style={[layout.tabularFigures, layout.shrink]}>
          {detail}
        </AppText>
      </View>
      <TrendChart
        {...chartProps}
        selectedIndex={selectedIndex}
        spokenSummary={translate("stats.chartSummary", {
          measure,
          range: `${getAxisLabel(0)} – ${getAxisLabel(lastIndex)}`,
          min: formatValue(Math.min(...values)),
          max: formatValue(Math.max(...values)),
          latest: formatValue(values[lastIndex]),
        })}
        onSelect={(index) => setSelectedPosition(points[index].position)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  readout: { rowGap: 0 },
});
