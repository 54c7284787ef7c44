import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Chip, SPACING } from "../../../components";
import { formatDate, joinDetails, translate } from "../../../i18n";
import { intersectRanges } from "../../../stats/period";
import { type PeriodTotals, getTableAverage } from "../../../stats/totals";
import { MAX_CHART_DAYS, TREND_MEASURES, type TrendMeasure, getTrend } from "../../../stats/trend";
import {
  type CalendarUnit,
  DAY_MS,
  type TimeRange,
  getCalendarRange,
} from "../../../utils/calendar";
import { formatAverage, formatShortRecord, formatWinRate } from "../../common/figures";
import { formatPeriodSubject } from "../subjects";
import { ReadableChart } from "./ReadableChart";

interface TrendCardProps {
  filterRange: TimeRange;
  periods: PeriodTotals[];
  unit: CalendarUnit;
}

// On a longer axis, a label needs its year.
const MAX_SHORT_LABEL_SPAN_MS = 180 * DAY_MS;

export const TrendCard = ({ filterRange, periods, unit }: TrendCardProps) => {
  const [measure, setMeasure] = useState<TrendMeasure>("winRate");
  const { domain, points, isTruncated } = useMemo(
    () => getTrend(periods, filterRange, unit, measure),
    [periods, filterRange, unit, measure],
  );
  const isWinRate = measure === "winRate";
  const dayStyle = domain[1] - domain[0] <= MAX_SHORT_LABEL_SPAN_MS ? "monthAndDay" : "date";
  // An even maximum makes the middle grid line a whole number.
  const maxValue = isWinRate
    ? 100
    : 2 * Math.ceil(Math.max(...points.map((point) => point.value), 1) / 2);

  const describePoint = (index: number) => {
    const { position, totals } = points[index];
    return {
      title: formatPeriodSubject({
        unit,
        range: intersectRanges(getCalendarRange(position, unit), filterRange),
      }),
      detail: joinDetails([
        formatShortRecord(totals),
        isWinRate ? formatWinRate(totals) : formatAverage(getTableAverage(totals, measure)),
      ]),
    };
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
        <ReadableChart
          measure={translate(`stats.${measure}`)}
          points={points}
          domain={domain}
          valueRange={[0, maxValue]}
          formatValue={(value) => (isWinRate ? `${value}%` : String(value))}
          getAxisLabel={(index) =>
            formatDate(
              Math.max(points[index].position, filterRange.start),
              unit === "day" || unit === "week" ? dayStyle : "yearAndMonth",
            )
          }
          describePoint={describePoint}
        />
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
  card: { marginTop: SPACING.small, gap: SPACING.tight, paddingTop: SPACING.small },
  measures: { flexDirection: "row", flexWrap: "wrap" },
});
