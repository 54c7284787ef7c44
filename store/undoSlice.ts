import { type PayloadAction, createSlice, original } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { Match } from "../models/entities/entities";
import { changeCommitted } from "./committedSlice";
import type { RestorePoint } from "./persistence/manifest";

const UNDO_TIMEOUTS_MS = { match: 5000, restorePoint: 10_000 };

/** What the toast can undo: a logged match, or the change that followed a restore point. */
export type UndoTarget =
  { kind: "match"; match: Match } | { kind: "restorePoint"; point: RestorePoint };

export interface UndoOffer {
  target: UndoTarget;
  expiresAt: number;
  /** Only "offered" expires, so an Undo that started in time can be retried after it fails. */
  status: "offered" | "pending" | "failed";
}

export const undoSlice = createSlice({
  name: "undo",
  initialState: null as UndoOffer | null,
  reducers: {
    undoOffered: {
      prepare: (target: UndoTarget) => ({
        payload: {
          target,
          expiresAt: Date.now() + UNDO_TIMEOUTS_MS[target.kind],
          status: "offered" as const,
        },
      }),
      reducer: (_state, { payload }: PayloadAction<UndoOffer>) => payload,
    },
    undoStatusChanged(state, { payload }: PayloadAction<Omit<UndoOffer, "expiresAt">>) {
      if (state && original(state).target === payload.target) state.status = payload.status;
    },
    undoDismissed: () => null,
  },
  extraReducers: (builder) =>
    builder.addCase(changeCommitted, (state, { payload: { previous, database } }) =>
      shallowEqual(previous, database) ? state : null,
    ),
});

export const { undoOffered, undoStatusChanged, undoDismissed } = undoSlice.actions;
