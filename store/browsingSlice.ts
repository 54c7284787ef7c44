import { type PayloadAction, createSlice, original } from "@reduxjs/toolkit";
import { type Database, getActivePlayer } from "../models/database";
import { findDimensionItem } from "../models/entities/catalogue";
import type { Player } from "../models/entities/entities";
import { DIMENSIONS, type Dimension } from "../models/entities/matchFields";
import { listTrackedDimensions } from "../models/entities/tracking";
import { type DimensionItem, EMPTY_FILTER, type MatchFilter } from "../stats/filter";
import { createRecord } from "../utils/collections";
import { type Change, changes } from "./changes";
import { changeCommitted } from "./committedSlice";

export type StatsTab = Dimension | "periods";

interface BrowsingState {
  historyFilter: MatchFilter;
  statsFilter: MatchFilter;
  /** Null until the player chooses one. */
  statsTab: StatsTab | null;
}

const initialState: BrowsingState = {
  historyFilter: EMPTY_FILTER,
  statsFilter: EMPTY_FILTER,
  statsTab: null,
};

/** The specification's five tabs come first. */
export const listStatsTabs = (player: Player): StatsTab[] => {
  const tabs: StatsTab[] = listTrackedDimensions(player);
  tabs.splice(tabs.indexOf("gear") + 1, 0, "periods");
  return tabs;
};

/** `filter` with a merged item replaced by its target, and without items that are gone or hidden. */
const updateFilterItems = (
  filter: MatchFilter,
  database: Database,
  change: Change,
): MatchFilter => {
  const merge = changes.itemMerged.match(change) ? change.payload : undefined;
  const trackedDimensions = listTrackedDimensions(getActivePlayer(database));
  const updateItem = ({ dimension, id }: DimensionItem): DimensionItem[] => {
    const currentId = id === merge?.id ? merge.targetId : id;
    const exists = currentId === null || findDimensionItem(database, dimension, currentId);
    return exists && trackedDimensions.includes(dimension) ? [{ dimension, id: currentId }] : [];
  };
  const updateIds = (dimension: Dimension) =>
    Array.from(
      new Set(filter[dimension].flatMap((id) => updateItem({ dimension, id })).map(({ id }) => id)),
    );
  const updatedFilter = {
    ...filter,
    ...createRecord(DIMENSIONS, updateIds),
    requiredItems: filter.requiredItems.flatMap(updateItem),
  };
  return JSON.stringify(filter) === JSON.stringify(updatedFilter) ? filter : updatedFilter;
};

/** What History and Stats show. It is in the store because other screens link into both. */
export const browsingSlice = createSlice({
  name: "browsing",
  initialState,
  reducers: {
    browsingChanged: (state, { payload }: PayloadAction<Partial<BrowsingState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(changeCommitted, (draft, { payload: { previous, database, change } }) => {
      const { activePlayerId } = database.appState;
      if (activePlayerId === null) return initialState;
      const { historyFilter, statsFilter, statsTab } = original(draft);
      const updateFilter = (filter: MatchFilter) =>
        filter !== EMPTY_FILTER && activePlayerId === previous.appState.activePlayerId
          ? updateFilterItems(filter, database, change)
          : EMPTY_FILTER;
      return {
        historyFilter: updateFilter(historyFilter),
        statsFilter: updateFilter(statsFilter),
        statsTab:
          listStatsTabs(getActivePlayer(database)).find((tab) => tab === statsTab) ??
          initialState.statsTab,
      };
    }),
});

export const { browsingChanged } = browsingSlice.actions;
