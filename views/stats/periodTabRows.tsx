import { StyleSheet } from "react-native";
import {
  Button,
  ChevronDownIcon,
  type ListRow,
  SPACING,
  Segments,
  createSingleRow,
} from "../../components";
import { translate } from "../../i18n";
import { isFieldTracked } from "../../models/entities/tracking";
import { listNewestMatches } from "../../stats/selection";
import { getTotalsByPeriod } from "../../stats/totals";
import { MIN_SAMPLE_SIZE } from "../../stats/winRecord";
import { CALENDAR_UNITS } from "../../utils/calendar";
import type { FilteredMatches } from "../filters/useFilteredMatches";
import { InsightCards } from "./InsightCards";
import { createBarChartRows } from "./barChartRows";
import { PowerCard } from "./charts/PowerCard";
import { TrendCard } from "./charts/TrendCard";
import type { TabOptions, TabOptionsUpdater } from "./tabOptions";
import { createEntryRows, createTableHeaderRow } from "./tableRows";

// The cards below the table would be out of reach after years of days.
const COLLAPSED_PERIOD_COUNT = 60;
const INSIGHTS_ROW_KEY = "insights";

/** The rows of By Period, below the summary. */
export const createPeriodTabRows = (
  matches: FilteredMatches,
  { unit, showsAllBars, showsAllPeriods }: TabOptions,
  updateOptions: TabOptionsUpdater,
): ListRow[] => {
  const periods = getTotalsByPeriod(matches.selection, unit);
  const entries = periods
    .map(({ range, totals }) => ({ subject: { unit, start: range.start }, totals }))
    .reverse();
  const tableEntries = showsAllPeriods ? entries : entries.slice(0, COLLAPSED_PERIOD_COUNT);
  const hasInsights =
    listNewestMatches(matches.selection, MIN_SAMPLE_SIZE).length === MIN_SAMPLE_SIZE;

  return [
    createSingleRow("unit", () => (
      <Segments
        values={CALENDAR_UNITS}
        selectedValue={unit}
        getLabel={(option) => translate(`stats.${option}`)}
        onSelect={(option) => updateOptions({ unit: option })}
        style={styles.units}
      />
    )),
    createSingleRow("trend", () => <TrendCard matches={matches} periods={periods} unit={unit} />),
    isFieldTracked(matches.player, "power") &&
      createSingleRow("power", () => <PowerCard matches={matches} />),
    ...createBarChartRows(matches.database, entries, showsAllBars, () =>
      updateOptions({ showsAllBars: !showsAllBars }),
    ),
    hasInsights &&
      createSingleRow("insightsLink", (list) => (
        <Button
          icon={ChevronDownIcon}
          label={translate("insights.title")}
          onPress={() => list.scrollToRow(INSIGHTS_ROW_KEY)}
          style={styles.link}
        />
      )),
    createTableHeaderRow(translate(`stats.${unit}`)),
    ...createEntryRows(matches, tableEntries),
    tableEntries.length < entries.length &&
      createSingleRow("morePeriods", () => (
        <Button
          variant="plain"
          label={translate("stats.showEarlier")}
          onPress={() => updateOptions({ showsAllPeriods: true })}
        />
      )),
    hasInsights &&
      createSingleRow(INSIGHTS_ROW_KEY, () => (
        <InsightCards matches={matches} days={unit === "day" ? periods : undefined} />
      )),
  ].filter((row) => row !== false);
};

const styles = StyleSheet.create({
  units: { marginBottom: SPACING.small },
  link: { marginTop: SPACING.small },
});
