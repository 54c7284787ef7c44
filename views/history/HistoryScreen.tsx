import { router } from "expo-router";
import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  ChevronUpIcon,
  IconAction,
  LabelledAction,
  ListChecksIcon,
  ListIcon,
  PlusIcon,
  SPACING,
  ScrollBody,
  SearchIcon,
  ShareIcon,
  TextField,
  XIcon,
  layout,
  useGutter,
} from "../../components";
import { translate } from "../../i18n";
import { EMPTY_FILTER, type MatchFilter, isFilterActive } from "../../stats/filter";
import { countSelection } from "../../stats/selection";
import { browsingChanged } from "../../store/browsingSlice";
import { writeCsv } from "../../transfer/formats/csv/writeCsv";
import { NoMatches } from "../common/NoMatches";
import { Screen } from "../common/Screen";
import { useAppDispatch, useFocusedSelector } from "../common/storeHooks";
import { FilterStrip } from "../filters/FilterStrip";
import { useFilteredMatches } from "../filters/useFilteredMatches";
import { useFileExport } from "../transfer/useFileExport";
import { BulkActionBar } from "./BulkActionBar";
import { HistorySummary } from "./HistorySummary";
import { MatchList } from "./MatchList";
import { useCheckedMatches } from "./useCheckedMatches";
import { useTimeJump } from "./useTimeJump";

export const HistoryScreen = () => {
  const gutter = useGutter();
  const dispatch = useAppDispatch();
  const filter = useFocusedSelector((state) => state.browsing.historyFilter);
  const { database, player, history, selection, today } = useFilteredMatches(filter);
  const { exportFile, exportSheet } = useFileExport();

  const [isSearching, setIsSearching] = useState(false);
  const hasMatches = selection.length > 0;

  const { listedSelection, hasJumped, resetKey, jumpTo } = useTimeJump(
    selection,
    JSON.stringify([player.id, filter]),
  );
  const { checked, startChecking, stopChecking } = useCheckedMatches(listedSelection);

  const setFilter = (historyFilter: MatchFilter) => dispatch(browsingChanged({ historyFilter }));
  const clearFilter = () => setFilter(EMPTY_FILTER);
  const closeSearch = () => {
    setIsSearching(false);
    setFilter({ ...filter, noteQuery: "" });
  };

  const exportShownMatches = () =>
    exportFile(async (onProgress) => {
      const file = await writeCsv(database, selection, Date.now(), onProgress);
      const scope = `player${player.slot}${isFilterActive(filter) ? "-filtered" : ""}`;
      return { ...file, name: file.name.replace(".csv", `-${scope}.csv`) };
    });

  const areAllChecked = checked !== undefined && checked.count >= countSelection(listedSelection);
  const actions = checked ? (
    <Fragment key="checking">
      <LabelledAction
        icon={ListChecksIcon}
        label={translate(areAllChecked ? "history.selectNone" : "history.selectAll")}
        onPress={() => checked.setAll(!areAllChecked)}
      />
      <LabelledAction icon={XIcon} label={translate("common.done")} onPress={stopChecking} />
    </Fragment>
  ) : (
    <>
      <IconAction
        icon={SearchIcon}
        label={translate("common.search")}
        tone={isSearching ? "accent" : "text"}
        onPress={() => setIsSearching(true)}
      />
      <IconAction
        icon={ListChecksIcon}
        label={translate("history.select")}
        disabled={!hasMatches}
        onPress={startChecking}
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
        onPress={() => router.navigate("/match/past")}
      />
    </>
  );

  return (
    <Screen
      kind="tab"
      title={
        checked
          ? translate("history.selected", { count: checked.count })
          : translate("tabs.history")
      }
      subtitle={database.players.length > 1 ? player.name : undefined}
      actions={actions}
      footer={checked && <BulkActionBar checked={checked} onFinish={stopChecking} />}
    >
      {!checked && (
        <View style={{ paddingHorizontal: gutter }}>
          {isSearching && (
            <View style={styles.search}>
              <TextField
                icon={SearchIcon}
                label={translate("filter.searchNotes")}
                autoFocus
                returnKeyType="search"
                value={filter.noteQuery}
                onChangeText={(noteQuery) => setFilter({ ...filter, noteQuery })}
                style={layout.fill}
              />
              <IconAction icon={XIcon} label={translate("common.close")} onPress={closeSearch} />
            </View>
          )}
          <FilterStrip filter={filter} hasAllChips onChange={setFilter} />
          {hasMatches && (
            <HistorySummary
              selection={selection}
              onClearFilter={isFilterActive(filter) ? clearFilter : undefined}
              onJump={jumpTo}
            />
          )}
        </View>
      )}
      {hasMatches ? (
        <MatchList
          catalogue={database}
          selection={listedSelection}
          today={today}
          resetKey={resetKey}
          onRestart={jumpTo}
          checked={checked}
          header={
            hasJumped ? (
              <Button
                icon={ChevronUpIcon}
                label={translate("history.showNewest")}
                disabled={checked !== undefined}
                onPress={() => jumpTo(Infinity)}
              />
            ) : undefined
          }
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
  search: {
    flexDirection: "row",
    alignItems: "flex-end",
    paddingBottom: SPACING.small,
    marginRight: -SPACING.small,
  },
});
