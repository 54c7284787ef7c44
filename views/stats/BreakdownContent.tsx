import { router } from "expo-router";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { AppText, Button, ListIcon, RowList, Segments, layout } from "../../components";
import { joinDetails, translate } from "../../i18n";
import type { Player } from "../../models/entities/entities";
import { isMultiValued } from "../../models/entities/matchFields";
import { listTrackedDimensions } from "../../models/entities/tracking";
import type { MatchFilter } from "../../stats/filter";
import { METRICS, getMetricAverage, getSplatsPerDeath } from "../../stats/metrics";
import { type SortOrder, rankItems } from "../../stats/ranking";
import type { MatchSelection } from "../../stats/selection";
import { getWinRecord } from "../../stats/winRecord";
import { browsingChanged } from "../../store/browsingSlice";
import { Screen } from "../common/Screen";
import { useToday } from "../common/clock";
import { NO_VALUE, formatAverage, formatWilsonRange } from "../common/figures";
import { useAppDispatch } from "../common/storeHooks";
import { listFilterValues, listItemNames } from "../filters/filterLabels";
import { useFilteredMatches } from "../filters/useFilteredMatches";
import { SortControl } from "./SortControl";
import { SummaryCard } from "./SummaryCard";
import { type Breakdown, type Subject, describeSubject, getBreakdownFilter } from "./subjects";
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

/** The lists that the drill-down has not yet narrowed to one item. A match has three of gear. */
const listOpenDimensions = (player: Player, subject: Subject, filter: MatchFilter) =>
  listTrackedDimensions(player).filter((dimension) => {
    if ("dimension" in subject && subject.dimension === dimension) return false;
    return isMultiValued(dimension) || filter[dimension].length !== 1;
  });

export const BreakdownContent = ({ breakdown }: { breakdown: Breakdown }) => {
  const { subject, parentFilter } = breakdown;
  const dispatch = useAppDispatch();
  const today = useToday();
  const filter = useMemo(() => getBreakdownFilter(breakdown, today), [breakdown, today]);
  const matches = useFilteredMatches(filter);
  const otherLists = listOpenDimensions(matches.player, subject, filter);
  const [dimension, setList] = useState(otherLists.at(0));
  const [sortOrder, setSortOrder] = useState<SortOrder>("matches");
  const summary = useMemo(() => getSummary(matches.selection), [matches.selection]);

  const rows = useMemo(() => {
    if (!dimension || matches.selection.length === 0) return [];
    const ranking = rankItems(matches.selection, matches.database, dimension, sortOrder);
    return createItemTableRows(matches, dimension, getRankingEntries(dimension, ranking));
  }, [matches, dimension, sortOrder]);

  const openHistory = () => {
    dispatch(browsingChanged({ historyFilter: filter }));
    router.dismissTo("/history");
  };

  const { name, details } = describeSubject(matches.database, subject);
  const title =
    "dimension" in subject
      ? listItemNames(matches.database, subject.dimension, [subject.id])[0]
      : name;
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
        {dimension && (
          <Segments
            values={otherLists}
            selectedValue={dimension}
            getLabel={(option) => translate(`stats.${option}`)}
            onSelect={setList}
          />
        )}
      </View>
      {dimension && <SortControl sortOrder={sortOrder} onChange={setSortOrder} />}
    </>
  );

  return (
    <Screen kind="pushed" title={title}>
      <RowList header={header} rows={rows} />
    </Screen>
  );
};
