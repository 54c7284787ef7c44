import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Chip, SPACING, TrendChart, layout } from "../../components";
import { formatDate, formatDateRange, joinDetails, translate } from "../../i18n";
import { getPeriodRange } from "../../stats/period";
import { type PeriodTotals, getTableAverage } from "../../stats/totals";
import { MAX_CHART_DAYS, TREND_MEASURES, type TrendMeasure, getTrend } from "../../stats/trend";
import { type CalendarUnit, DAY_MS } from "../../utils/calendar";
import {
  formatAverage,
  formatPercentage,
  formatShortRecord,
  formatWinRate,
} from "../common/figures";
import type { FilteredMatches } from "../filters/useFilteredMatches";
import { describeSubject } from "./subjects";

interface TrendCardProps {
  matches: FilteredMatches;
  periods: PeriodTotals[];
  unit: CalendarUnit;
}

// A longer axis is labelled with months and years instead of days.
const MAX_DAY_LABEL_SPAN_MS = 180 * DAY_MS;

export const TrendCard = ({
  matches: { database, filter, today },
  periods,
  unit,
}: TrendCardProps) => {
  const [measure, setMeasure] = useState<TrendMeasure>("winRate");
  const [selectedTime, setSelectedTime] = useState<number>();
  const { domain, points, isTruncated } = useMemo(
    () => getTrend(periods, getPeriodRange(filter.period, today), unit, measure),
    [periods, filter.period, today, unit, measure],
  );

  const renderChart = () => {
    const isWinRate = measure === "winRate";
    const values = points.map((point) => point.value);
    const formatPoint = (value: number) => (isWinRate ? formatPercentage(value) : value.toFixed(1));
    const selected =
      points.find((point) => point.time === selectedTime) ?? points[points.length - 1];
    const hasDayLabels = unit !== "month" && domain[1] - domain[0] <= MAX_DAY_LABEL_SPAN_MS;
    return (
      <>
        <View style={[layout.wrappingRow, layout.spaceBetween, styles.readout]}>
          <AppText variant="label">
            {describeSubject(database, { unit, start: selected.time }).name}
          </AppText>
          <AppText variant="detail" style={[layout.tabularFigures, layout.shrink]}>
            {joinDetails([
              formatShortRecord(selected.totals),
              isWinRate
                ? formatWinRate(selected.totals)
                : formatAverage(getTableAverage(selected.totals, measure)),
            ])}
          </AppText>
        </View>
        <TrendChart
          points={points}
          domain={domain}
          // An even maximum makes the middle grid line a whole number.
          maxValue={isWinRate ? 100 : 2 * Math.ceil(Math.max(...values, 1) / 2)}
          selectedIndex={points.indexOf(selected)}
          spokenSummary={translate("stats.chartSummary", {
            measure: translate(`stats.${measure}`),
            range: formatDateRange(...domain),
            min: formatPoint(Math.min(...values)),
            max: formatPoint(Math.max(...values)),
            latest: formatPoint(values[values.length - 1]),
          })}
          formatValue={(value) => (isWinRate ? `${value}%` : String(value))}
          formatTime={(time) => formatDate(time, hasDayLabels ? "monthAndDay" : "yearAndMonth")}
          onSelect={(index) => setSelectedTime(points[index].time)}
        />
      </>
    );
  };

  return (
    <Card style={styles.card}>
      <View role="radiogroup" style={styles.measures}>
        {TREND_MEASURES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={translate(`stats.${option}`)}
            isOn={option === measure}
            onPress={() => setMeasure(option)}
          />
        ))}
      </View>
      {points.length > 0 ? (
        renderChart()
      ) : (
        <AppText tone="secondary">{translate("stats.chartEmpty")}</AppText>
      )}
      {isTruncated && (
        <AppText variant="caption" tone="secondary">
          {translate("stats.chartTruncated", { count: MAX_CHART_DAYS })}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.small },
  measures: { flexDirection: "row", flexWrap: "wrap" },
  readout: { rowGap: 0 },
});
