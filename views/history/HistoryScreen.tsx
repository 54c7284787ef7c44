import { router } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  IconAction,
  LARGE_FONT_SCALE,
  ListIcon,
  PlusIcon,
  SPACING,
  ScrollBody,
  SearchIcon,
  ShareIcon,
  TextField,
  layout,
  useGutter,
} from "../../components";
import { formatMatchCount, joinDetails, translate } from "../../i18n";
import { EMPTY_FILTER, type MatchFilter, isFilterActive } from "../../stats/filter";
import { getWinRecord } from "../../stats/winRecord";
import { browsingChanged } from "../../store/browsingSlice";
import { writeCsv } from "../../transfer/formats/csv/writeCsv";
import { NoMatches } from "../common/NoMatches";
import { Screen } from "../common/Screen";
import { formatShortRecord, formatWinRate } from "../common/figures";
import { useAppDispatch, useFocusedSelector } from "../common/storeHooks";
import { FilterStrip } from "../filters/FilterStrip";
import { useFilteredMatches } from "../filters/useFilteredMatches";
import { useFileExport } from "../transfer/useFileExport";
import { MatchList } from "./MatchList";

export const HistoryScreen = () => {
  const gutter = useGutter();
  const dispatch = useAppDispatch();
  const filter = useFocusedSelector((state) => state.browsing.historyFilter);
  const { database, player, history, selection, today } = useFilteredMatches(filter);
  const record = useMemo(() => getWinRecord(selection), [selection]);
  const { exportFile, exportSheet } = useFileExport();
  const hasMatches = record.matchCount > 0;
  const setFilter = (historyFilter: MatchFilter) => dispatch(browsingChanged({ historyFilter }));
  const clearFilter = () => setFilter(EMPTY_FILTER);

  const [isSearching, setIsSearching] = useState(false);
  const toggleSearch = () => {
    setIsSearching(!isSearching);
    setFilter({ ...filter, noteQuery: "" });
  };

  const exportShownMatches = () =>
    exportFile(async (onProgress) => {
      const file = await writeCsv(database, selection, Date.now(), onProgress);
      const scope = `player${player.slot}${isFilterActive(filter) ? "-filtered" : ""}`;
      return { ...file, name: file.name.replace(".csv", `-${scope}.csv`) };
    });

  const actions = (
    <>
      <IconAction
        icon={SearchIcon}
        label={translate("common.search")}
        tone={isSearching ? "accent" : "text"}
        aria-expanded={isSearching}
        onPress={toggleSearch}
      />
      <IconAction
        icon={ShareIcon}
        label={translate("transfer.exportCsv")}
        disabled={!hasMatches}
        onPress={exportShownMatches}
      />
      <IconAction
        icon={PlusIcon}
        label={translate("match.addPast")}
        onPress={() => router.navigate("/match/new")}
      />
    </>
  );

  return (
    <Screen
      kind="tab"
      title={translate("tabs.history")}
      subtitle={database.players.length > 1 ? player.name : undefined}
      actions={actions}
    >
      <View style={{ paddingHorizontal: gutter }}>
        {isSearching && (
          <TextField
            icon={SearchIcon}
            label={translate("filter.searchNotes")}
            autoFocus
            returnKeyType="search"
            value={filter.noteQuery}
            onChangeText={(noteQuery) => setFilter({ ...filter, noteQuery })}
            style={styles.search}
          />
        )}
        <FilterStrip filter={filter} hasAllChips onChange={setFilter} />
        {hasMatches && (
          <View style={styles.summary}>
            <AppText
              variant="label"
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
              style={[layout.fill, layout.tabularFigures]}
            >
              {joinDetails([
                formatMatchCount(record.matchCount),
                formatShortRecord(record),
                formatWinRate(record),
              ])}
            </AppText>
            {isFilterActive(filter) && (
              <Button
                variant="plain"
                label={translate("common.clear")}
                aria-label={translate("filter.clear")}
                onPress={clearFilter}
                style={styles.clear}
              />
            )}
          </View>
        )}
      </View>
      {hasMatches ? (
        <MatchList
          catalogue={database}
          selection={selection}
          matchCount={record.matchCount}
          today={today}
          resetKey={JSON.stringify([player.id, filter])}
        />
      ) : (
        <ScrollBody>
          <NoMatches icon={ListIcon} hasHistory={history.length > 0} onClearFilter={clearFilter} />
        </ScrollBody>
      )}
      {exportSheet}
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 44,
    paddingLeft: SPACING.tight,
  },
  search: { paddingBottom: SPACING.small },
  clear: { marginRight: -SPACING.small },
});
