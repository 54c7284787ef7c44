import { type PayloadAction, createSlice, original } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { Database } from "../models/database";
import { CATALOGUE_LISTS, type CatalogueList, findItem } from "../models/entities/catalogue";
import { EMPTY_FILTER, type ItemIds, type MatchFilter } from "../stats/filter";
import { createRecord } from "../utils/collections";
import { type Change, changes } from "./changes";
import { changeCommitted } from "./committedSlice";

export const STATS_TABS = [...CATALOGUE_LISTS, "periods"] as const;
export type StatsTab = (typeof STATS_TABS)[number];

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
  const updateIds = (list: CatalogueList, ids: ItemIds) => {
    const updatedIds = Array.from(
      new Set(ids.map((id) => (id === merge?.id ? merge.targetId : id))),
    ).filter((id) => id === null || findItem(database[list], id));
    return shallowEqual(ids, updatedIds) ? ids : updatedIds;
  };
  const updatedFilter = {
    ...filter,
    ...createRecord(CATALOGUE_LISTS, (list) => updateIds(list, filter[list])),
    requiredGear: updateIds("gear", filter.requiredGear),
  };
  return shallowEqual(filter, updatedFilter) ? filter : updatedFilter;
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
