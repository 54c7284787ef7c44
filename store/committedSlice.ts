import { type PayloadAction, createSlice } from "@reduxjs/toolkit";
import { type Database, EMPTY_DATABASE } from "../models/database";
import type { Change } from "./changes";

/** The database as it is in storage. Screens read only this, so they never show an unsaved change. */
export const committedSlice = createSlice({
  name: "database",
  initialState: EMPTY_DATABASE,
  reducers: {
    changeCommitted: (
      _state,
      action: PayloadAction<{ previous: Database; database: Database; change: Change }>,
    ) => action.payload.database,
  },
});

export const { changeCommitted } = committedSlice.actions;
