import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText, ChevronDownIcon, Chip } from "../../../components";
import { formatDate, formatLabelled, translate } from "../../../i18n";
import { type PowerSeries, findPeakReading, listPowerSeries } from "../../../stats/power";
import { MAX_CHART_POINTS } from "../../../stats/trend";
import { formatPower } from "../../common/figures";
import { SearchPicker } from "../../common/forms/SearchPicker";
import { formatPowerSeries } from "../../common/matchText";
import type { FilteredMatches } from "../../filters/useFilteredMatches";
import { StatsCard } from "../StatsCard";
import { ReadableChart } from "./ReadableChart";

const AXIS_STEP = 50;

const PowerChart = ({ series: { readings: allReadings } }: { series: PowerSeries }) => {
  const peak = findPeakReading(allReadings);
  const step = Math.ceil(allReadings.length / MAX_CHART_POINTS);
  const points = allReadings.flatMap((reading, position) =>
    reading === peak || (allReadings.length - 1 - position) % step === 0
      ? { position, value: reading.power }
      : [],
  );
  const getTime = (index: number) => allReadings[points[index].position].playedAt;
  const minValue =
    Math.floor(Math.min(...points.map((point) => point.value)) / AXIS_STEP) * AXIS_STEP;
  const maxValue = Math.max(Math.ceil(peak.power / AXIS_STEP) * AXIS_STEP, minValue + AXIS_STEP);
  return (
    <>
      <AppText variant="label" tone="accent">
        {translate("power.peak", {
          power: formatPower(peak.power),
          date: formatDate(peak.playedAt, "date"),
        })}
      </AppText>
      <ReadableChart
        measure={translate("field.power")}
        points={points}
        valueRange={[minValue, maxValue]}
        formatValue={String}
        getAxisLabel={(index) => formatDate(getTime(index), "date")}
        describePoint={(index) => ({
          title: formatDate(getTime(index), "date"),
          detail: formatPower(points[index].value),
        })}
      />
    </>
  );
};

export const PowerCard = ({ matches: { database, selection } }: { matches: FilteredMatches }) => {
  const allSeries = useMemo(() => listPowerSeries(selection), [selection]);
  const [selectedName, setSelectedName] = useState<string>();
  const [isPicking, setIsPicking] = useState(false);
  const names = allSeries.map((series) => formatPowerSeries(database, series));
  const index = Math.max(
    names.findIndex((name) => name === selectedName),
    0,
  );

  return (
    <StatsCard title={translate("field.power")}>
      {allSeries.length === 0 ? (
        <AppText tone="secondary">{translate("stats.chartEmpty")}</AppText>
      ) : (
        <>
          <Chip
            label={names[index]}
            aria-label={formatLabelled(translate("power.series"), names[index])}
            icon={ChevronDownIcon}
            isOn={false}
            isRaised
            wrapsLabel
            onPress={() => setIsPicking(true)}
            style={styles.series}
          />
          <PowerChart key={names[index]} series={allSeries[index]} />
        </>
      )}
      {isPicking && (
        <SearchPicker
          label={translate("power.series")}
          options={names.map((name) => ({ value: name, title: name }))}
          selectedValue={names[index]}
          onSelect={setSelectedName}
          onClose={() => setIsPicking(false)}
        />
      )}
    </StatsCard>
  );
};

const styles = StyleSheet.create({
  series: { alignSelf: "flex-start", maxWidth: "100%" },
});
