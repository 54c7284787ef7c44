import { router } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  ChartColumnIcon,
  LabelledAction,
  LayoutGridIcon,
  LightbulbIcon,
  RowList,
  SPACING,
  Segments,
} from "../../components";
import { translate } from "../../i18n";
import type { MatchHistory } from "../../models/history/matchHistory";
import { EMPTY_FILTER, type MatchFilter, isFilterActive } from "../../stats/filter";
import { TABLE_METRICS, getTableAverage, getTotals } from "../../stats/totals";
import { type StatsTab, browsingChanged, listStatsTabs } from "../../store/browsingSlice";
import type { CalendarUnit } from "../../utils/calendar";
import { NoMatches } from "../common/NoMatches";
import { Screen } from "../common/Screen";
import { formatAverage } from "../common/figures";
import { useAppDispatch, useFocusedSelector } from "../common/storeHooks";
import { FilterStrip } from "../filters/FilterStrip";
import { PeriodSelector } from "../filters/PeriodSelector";
import { useFilteredMatches } from "../filters/useFilteredMatches";
import { SummaryCard } from "./SummaryCard";
import { createItemTabRows } from "./itemTabRows";
import { createPeriodTabRows } from "./periodTabRows";
import type { TableSort } from "./table/tableSort";

/** Every match has a stage, but a new player may have no rule yet. */
const getDefaultTab = (history: MatchHistory): StatsTab =>
  history.length === 0 || history.some((page) => page.getColumn("ruleId").ids.some(Boolean))
    ? "rules"
    : "stages";

export const StatsScreen = () => {
  const dispatch = useAppDispatch();
  const chosenTab = useFocusedSelector((state) => state.browsing.statsTab);
  const filter = useFocusedSelector((state) => state.browsing.statsFilter);
  const matches = useFilteredMatches(filter);
  const tab = chosenTab ?? getDefaultTab(matches.history);
  const [sort, setSort] = useState<TableSort>();
  const [unit, setUnit] = useState<CalendarUnit>("day");
  const totals = useMemo(() => getTotals(matches.selection), [matches.selection]);

  const rows = useMemo(() => {
    if (matches.selection.length === 0) return [];
    const sortState = { sort, onSort: setSort };
    return tab === "periods"
      ? createPeriodTabRows(matches, unit, setUnit, sortState)
      : createItemTabRows(matches, tab, sortState);
  }, [matches, tab, sort, unit]);

  const setFilter = (statsFilter: MatchFilter) => dispatch(browsingChanged({ statsFilter }));
  const hasItemFilter = isFilterActive({ ...filter, period: "all" });
  // The period has its own control, so it is cleared only once nothing else is left to clear.
  const clearFilter = () =>
    setFilter({ ...EMPTY_FILTER, period: hasItemFilter ? filter.period : "all" });
  const selectTab = (statsTab: StatsTab) => {
    if (statsTab === "periods" || tab === "periods") setSort(undefined);
    dispatch(browsingChanged({ statsTab }));
  };

  const header = (
    <View style={styles.header}>
      <Segments
        values={listStatsTabs(matches.player)}
        selectedValue={tab}
        getLabel={(option) => translate(`stats.${option}`)}
        onSelect={selectTab}
      />
      <PeriodSelector
        period={filter.period}
        onChange={(period) => setFilter({ ...filter, period })}
      />
      <FilterStrip filter={filter} hasAllChips={false} onChange={setFilter} />
      {totals.matchCount > 0 && hasItemFilter && (
        <Button
          variant="plain"
          label={translate("filter.clear")}
          onPress={clearFilter}
          style={styles.clear}
        />
      )}
      <SummaryCard
        record={totals}
        figures={TABLE_METRICS.map((metric) => ({
          label: translate(`field.${metric}`),
          value: formatAverage(getTableAverage(totals, metric)),
        }))}
      />
      {totals.matchCount === 0 && (
        <NoMatches
          icon={ChartColumnIcon}
          hasHistory={matches.history.length > 0}
          onClearFilter={clearFilter}
        />
      )}
    </View>
  );

  return (
    <Screen
      kind="tab"
      title={translate("tabs.stats")}
      subtitle={matches.database.players.length > 1 ? matches.player.name : undefined}
      actions={
        matches.history.length > 0 && (
          <>
            <LabelledAction
              icon={LayoutGridIcon}
              label={translate("stats.grid")}
              onPress={() => router.navigate("/stage-by-rule")}
            />
            <LabelledAction
              icon={LightbulbIcon}
              label={translate("insights.title")}
              onPress={() => router.navigate("/patterns")}
            />
          </>
        )
      }
    >
      <RowList header={header} rows={rows} scrollResetKey={filter} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  clear: { marginVertical: -SPACING.small },
  header: { gap: SPACING.small, paddingBottom: SPACING.small },
});
