import { type PayloadAction, createSlice } from "@reduxjs/toolkit";
import { type Database, EMPTY_DATABASE } from "../../models/database";
import type { Preferences } from "../../models/entities/entities";
import { catalogueReducers } from "./catalogue";
import { matchReducers } from "./matches";
import { playerReducers } from "./players";
import { presetReducers } from "./presets";

/** The database with the change that is being written. redux-persist observes it; screens do not. */
export const stagedSlice = createSlice({
  name: "staged",
  initialState: EMPTY_DATABASE,
  reducers: {
    ...playerReducers,
    ...catalogueReducers,
    ...presetReducers,
    ...matchReducers,
    preferencesChanged(draft, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(draft.preferences, payload);
    },
    databaseReplaced: (_draft, { payload: database }: PayloadAction<Database>) => database,
  },
});

/** Creators of every kind of change. Pass the result to `commitChange`. */
export const changes = stagedSlice.actions;
export type Change = ReturnType<(typeof changes)[keyof typeof changes]>;
