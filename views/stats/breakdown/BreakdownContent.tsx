import { router } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  EmptyState,
  ListIcon,
  RowList,
  SPACING,
  SearchIcon,
  Segments,
} from "../../../components";
import { joinDetails, translate } from "../../../i18n";
import type { Player } from "../../../models/entities/entities";
import { isMultiValued } from "../../../models/entities/matchFields";
import { listTrackedDimensions } from "../../../models/entities/tracking";
import type { MatchFilter } from "../../../stats/filter";
import { getWinRecord } from "../../../stats/winRecord";
import { browsingChanged } from "../../../store/browsingSlice";
import { RecordBar } from "../../common/RecordBar";
import { Screen } from "../../common/Screen";
import { formatWilsonRange } from "../../common/figures";
import { useAppDispatch } from "../../common/storeHooks";
import { formatDimensionItem, listFilterValues } from "../../filters/filterLabels";
import { useFilteredMatches } from "../../filters/useFilteredMatches";
import { SummaryCard } from "../SummaryCard";
import { RollingCard } from "../charts/RollingCard";
import { createItemTabRows } from "../itemTabRows";
import { type Breakdown, type Subject, describeSubject, getBreakdownFilter } from "../subjects";
import type { TableSort } from "../table/tableSort";
import { AverageTiles } from "./AverageTiles";

/** The dimensions that the drill-down has not yet narrowed to one item. */
const listOpenDimensions = (player: Player, subject: Subject, filter: MatchFilter) =>
  listTrackedDimensions(player).filter((dimension) => {
    if ("dimension" in subject && subject.dimension === dimension) return false;
    return isMultiValued(dimension) || filter[dimension].length !== 1;
  });

export const BreakdownContent = ({ breakdown }: { breakdown: Breakdown }) => {
  const { subject, parentFilter } = breakdown;
  const dispatch = useAppDispatch();
  const filter = useMemo(() => getBreakdownFilter(breakdown), [breakdown]);
  const matches = useFilteredMatches(filter);
  const { database, selection } = matches;
  const dimensions = listOpenDimensions(matches.player, subject, filter);
  const [dimension, setDimension] = useState(dimensions.at(0));
  const [sort, setSort] = useState<TableSort>();
  const record = useMemo(() => getWinRecord(selection), [selection]);
  const rows = useMemo(
    () =>
      dimension && matches.selection.length > 0
        ? createItemTabRows(matches, dimension, { sort, onSort: setSort })
        : [],
    [matches, dimension, sort],
  );

  const openHistory = () => {
    dispatch(browsingChanged({ historyFilter: filter }));
    router.dismissTo("/history");
  };

  const { name, details } = describeSubject(database, subject);
  const header =
    record.matchCount === 0 ? (
      <EmptyState icon={SearchIcon} message={translate("filter.noResults")} />
    ) : (
      <>
        <SummaryCard
          record={record}
          figures={[{ label: translate("stats.likelyWinRate"), value: formatWilsonRange(record) }]}
        >
          <RecordBar record={record} showsInterval />
          <AppText variant="caption" tone="secondary">
            {translate("stats.rangeExplanation")}
          </AppText>
        </SummaryCard>
        {record.matchCount > 1 && <RollingCard selection={selection} />}
        <AverageTiles selection={selection} />
        <View style={styles.controls}>
          <Button icon={ListIcon} label={translate("stats.viewMatches")} onPress={openHistory} />
          {dimension && (
            <Segments
              values={dimensions}
              selectedValue={dimension}
              getLabel={(option) => translate(`stats.${option}`)}
              onSelect={setDimension}
            />
          )}
        </View>
      </>
    );

  return (
    <Screen
      kind="pushed"
      title={"dimension" in subject ? formatDimensionItem(database, subject) : name}
      subtitle={joinDetails([...details, ...listFilterValues(database, parentFilter)]) || undefined}
    >
      <RowList header={header} rows={rows} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: { gap: SPACING.section, paddingTop: SPACING.section, paddingBottom: SPACING.small },
});
