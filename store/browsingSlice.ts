import { type PayloadAction, createSlice, original } from "@reduxjs/toolkit";
import type { Database } from "../models/database";
import { findDimensionItem } from "../models/entities/catalogue";
import { DIMENSIONS, type Dimension } from "../models/entities/matchFields";
import { type DimensionItem, EMPTY_FILTER, type MatchFilter } from "../stats/filter";
import { createRecord } from "../utils/collections";
import { type Change, changes } from "./changes";
import { changeCommitted } from "./committedSlice";

export const STATS_TABS = ["rules", "stages", "weapons", "gear", "periods"] as const;
export type StatsTab = Dimension | "periods";

interface BrowsingState {
  historyFilter: MatchFilter;
  statsFilter: MatchFilter;
  statsTab: StatsTab;
}

const initialState: BrowsingState = {
  historyFilter: EMPTY_FILTER,
  statsFilter: EMPTY_FILTER,
  statsTab: "rules",
};

/** `filter` with a merged item replaced by its target, and without items that no longer exist. */
const updateFilterItems = (
  filter: MatchFilter,
  database: Database,
  change: Change,
): MatchFilter => {
  const merge = changes.itemMerged.match(change) ? change.payload : undefined;
  const updateItem = ({ dimension, id }: DimensionItem): DimensionItem[] => {
    const currentId = id === merge?.id ? merge.targetId : id;
    return currentId === null || findDimensionItem(database, dimension, currentId)
      ? [{ dimension, id: currentId }]
      : [];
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
      const hasSamePlayer = previous.appState.activePlayerId === database.appState.activePlayerId;
      for (const name of ["historyFilter", "statsFilter"] as const) {
        draft[name] = hasSamePlayer
          ? updateFilterItems(original(draft)[name], database, change)
          : EMPTY_FILTER;
      }
    }),
});

export const { browsingChanged } = browsingSlice.actions;
