import { useMemo, useReducer } from "react";
import { StyleSheet, View } from "react-native";
import { Button, ChartColumnIcon, RowList, SPACING, Segments } from "../../components";
import { translate } from "../../i18n";
import { EMPTY_FILTER, type MatchFilter, isFilterActive } from "../../stats/filter";
import { TABLE_METRICS, getTableAverage, getTotals } from "../../stats/totals";
import { type StatsTab, browsingChanged, listStatsTabs } from "../../store/browsingSlice";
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
import { COLLAPSED_LISTS, DEFAULT_TAB_OPTIONS, type TabOptions } from "./tabOptions";

const mergeOptions = (options: TabOptions, update: Partial<TabOptions>) => ({
  ...options,
  ...update,
});

export const StatsScreen = () => {
  const dispatch = useAppDispatch();
  const tab = useFocusedSelector((state) => state.browsing.statsTab);
  const filter = useFocusedSelector((state) => state.browsing.statsFilter);
  const matches = useFilteredMatches(filter);
  const [options, updateOptions] = useReducer(mergeOptions, DEFAULT_TAB_OPTIONS);
  const totals = useMemo(() => getTotals(matches.selection), [matches.selection]);

  const rows = useMemo(() => {
    if (matches.selection.length === 0) return [];
    return tab === "periods"
      ? createPeriodTabRows(matches, options, updateOptions)
      : createItemTabRows(matches, tab, options, updateOptions);
  }, [matches, tab, options]);

  const setFilter = (statsFilter: MatchFilter) => dispatch(browsingChanged({ statsFilter }));
  const hasItemFilter = isFilterActive({ ...filter, period: "all" });
  // The period has its own control, so it is cleared only once nothing else is left to clear.
  const clearFilter = () =>
    setFilter({ ...EMPTY_FILTER, period: hasItemFilter ? filter.period : "all" });
  const selectTab = (statsTab: StatsTab) => {
    updateOptions(COLLAPSED_LISTS);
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
    >
      <RowList header={header} rows={rows} scrollResetKey={filter} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  clear: { marginVertical: -SPACING.small },
  header: { gap: SPACING.small, paddingBottom: SPACING.small },
});
