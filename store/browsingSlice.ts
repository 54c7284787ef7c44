import { type PayloadAction, createSlice, isAnyOf } from "@reduxjs/toolkit";
import { CATALOGUE_LISTS } from "../models/catalogue";
import { EMPTY_FILTER, type MatchFilter } from "../stats/filter";
import { changes } from "./changes";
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

// After these changes, a filter could name an item that the active player has never played.
const invalidatesFilters = isAnyOf(
  changes.playerActivated,
  changes.playerRemoved,
  changes.itemDeleted,
  changes.itemMerged,
  changes.databaseReplaced,
);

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
    builder.addCase(changeCommitted, (state, { payload: { change } }) =>
      invalidatesFilters(change) ? { ...initialState, statsTab: state.statsTab } : state,
    ),
});

export const { browsingChanged } = browsingSlice.actions;
