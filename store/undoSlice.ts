import { type PayloadAction, createSlice } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { Match } from "../models/entities/entities";
import { changeCommitted } from "./committedSlice";

export const UNDO_TIMEOUT_MS = 5000;

/** The match that the toast can undo. */
export interface UndoOffer {
  match: Match;
  savedAt: number;
  /** Only "offered" expires, so an Undo that started in time can be retried after it fails. */
  status: "offered" | "pending" | "failed";
}

export const undoSlice = createSlice({
  name: "undo",
  initialState: null as UndoOffer | null,
  reducers: {
    undoOffered: (_state, { payload }: PayloadAction<Omit<UndoOffer, "status">>) => ({
      ...payload,
      status: "offered" as const,
    }),
    undoStatusChanged(state, { payload }: PayloadAction<Pick<UndoOffer, "match" | "status">>) {
      if (state?.match.id === payload.match.id) state.status = payload.status;
    },
    undoDismissed: () => null,
  },
  extraReducers: (builder) =>
    builder.addCase(changeCommitted, (state, { payload: { previous, database } }) =>
      shallowEqual(previous, database) ? state : null,
    ),
});

export const { undoOffered, undoStatusChanged, undoDismissed } = undoSlice.actions;
