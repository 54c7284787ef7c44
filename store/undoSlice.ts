import { type PayloadAction, createSlice } from "@reduxjs/toolkit";
import { findPlayer } from "../models/database";
import type { Outcome } from "../models/entities";
import { changes } from "./changes";
import type { MatchKey } from "./changes/matches";
import { changeCommitted } from "./committedSlice";

export const UNDO_TIMEOUT_MS = 5000;

/** The match that the toast can undo. */
export interface UndoableMatch extends MatchKey {
  outcome: Outcome;
  savedAt: number;
  /** Only "offered" expires, so an Undo that started in time can be retried after it fails. */
  status: "offered" | "pending" | "failed";
}

export const undoSlice = createSlice({
  name: "undo",
  initialState: null as UndoableMatch | null,
  reducers: {
    undoOffered: (_state, { payload }: PayloadAction<Omit<UndoableMatch, "status">>) => ({
      ...payload,
      status: "offered" as const,
    }),
    undoStatusChanged(state, { payload }: PayloadAction<Pick<UndoableMatch, "id" | "status">>) {
      if (state?.id === payload.id) state.status = payload.status;
    },
    undoDismissed: (state, { payload: matchId }: PayloadAction<string>) =>
      state?.id === matchId ? null : state,
  },
  extraReducers: (builder) =>
    builder.addCase(changeCommitted, (state, { payload: { change, database } }) => {
      if (!state) return null;
      const isObsolete =
        changes.databaseReplaced.match(change) ||
        (changes.matchDeleted.match(change) && change.payload.id === state.id) ||
        (changes.matchEdited.match(change) && change.payload.match.id === state.id) ||
        !findPlayer(database, state.playerId);
      return isObsolete ? null : state;
    }),
});

export const { undoOffered, undoStatusChanged, undoDismissed } = undoSlice.actions;
