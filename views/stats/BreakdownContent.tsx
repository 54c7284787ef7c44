import { router } from "expo-router";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { AppText, Button, ListIcon, RowList, Segments, layout } from "../../components";
import { joinDetails, translate } from "../../i18n";
import { CATALOGUE_LISTS } from "../../models/catalogue";
import { METRICS } from "../../models/entities";
import { getMetricAverage, getSplatsPerDeath } from "../../stats/metrics";
import { type SortOrder, rankItems } from "../../stats/ranking";
import type { MatchSelection } from "../../stats/selection";
import { getWinRecord } from "../../stats/winRecord";
import { browsingChanged } from "../../store/browsingSlice";
import { listFilterValues } from "../filters/filterLabels";
import { useFilteredMatches } from "../filters/useFilteredMatches";
import { Screen } from "../shared/Screen";
import { useToday } from "../shared/clock";
import { NO_VALUE, formatAverage, formatWilsonRange } from "../shared/figures";
import { useAppDispatch } from "../shared/storeHooks";
import { SortControl } from "./SortControl";
import { SummaryCard } from "./SummaryCard";
import { type Breakdown, describeSubject, getBreakdownFilter } from "./subjects";
import { createItemTableRows, getRankingEntries } from "./tableRows";

const formatSplatsPerDeath = (selection: MatchSelection) => {
  const { ratio, sampleSize } = getSplatsPerDeath(selection);
  if (sampleSize === 0) return NO_VALUE;
  return translate("stats.sample", { value: ratio?.toFixed(2) ?? NO_VALUE, count: sampleSize });
};

const getSummary = (selection: MatchSelection) => {
  const record = getWinRecord(selection);
  if (record.matchCount === 0) return { record, figures: [] };
  const figures = [
    { label: translate("stats.likelyWinRate"), value: formatWilsonRange(record) },
    ...METRICS.map((metric) => ({
      label: translate(`field.${metric}`),
      value: formatAverage(getMetricAverage(selection, metric)),
    })),
    { label: translate("stats.splatsPerDeath"), value: formatSplatsPerDeath(selection) },
  ];
  return { record, figures };
};

export const BreakdownContent = ({ breakdown }: { breakdown: Breakdown }) => {
  const { subject, parentFilter } = breakdown;
  const dispatch = useAppDispatch();
  const today = useToday();
  const filter = useMemo(() => getBreakdownFilter(breakdown, today), [breakdown, today]);
  const matches = useFilteredMatches(filter);
  const otherLists = CATALOGUE_LISTS.filter(
    (other) => !("list" in subject) || other !== subject.list,
  );
  // Starts on a dimension that the drill-down has not yet narrowed to one item.
  const [list, setList] = useState(
    otherLists.find((other) => filter[other].length !== 1) ?? otherLists[0],
  );
  const [sortOrder, setSortOrder] = useState<SortOrder>("matches");
  const summary = useMemo(() => getSummary(matches.selection), [matches.selection]);

  const rows = useMemo(() => {
    if (matches.selection.length === 0) return [];
    const ranking = rankItems(matches.selection, matches.database, list, sortOrder);
    return createItemTableRows(matches, list, getRankingEntries(list, ranking));
  }, [matches, list, sortOrder]);

  const openHistory = () => {
    dispatch(browsingChanged({ historyFilter: filter }));
    router.dismissTo("/history");
  };

  const { name, details } = describeSubject(matches.database, subject);
  const context = joinDetails([...details, ...listFilterValues(matches.database, parentFilter)]);
  const header = (
    <>
      <View style={layout.stack}>
        {context !== "" && (
          <AppText variant="detail" tone="secondary">
            {context}
          </AppText>
        )}
        <SummaryCard {...summary} />
        <Button icon={ListIcon} label={translate("stats.viewMatches")} onPress={openHistory} />
        <Segments
          values={otherLists}
          selectedValue={list}
          getLabel={(option) => translate(`stats.${option}`)}
          onSelect={setList}
        />
      </View>
      <SortControl sortOrder={sortOrder} onChange={setSortOrder} />
    </>
  );

  return (
    <Screen kind="pushed" title={name}>
      <RowList header={header} rows={rows} />
    </Screen>
  );
};
