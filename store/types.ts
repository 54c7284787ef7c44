import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { PersistState } from "redux-persist";
import type { Database } from "../models/database";
import type { TaskQueue } from "../utils/TaskQueue";
import type { ProgressListener } from "../utils/progress";
import type { browsingSlice } from "./browsingSlice";
import type { Repository } from "./persistence/Repository";
import type { UndoOffer } from "./undoSlice";

export interface RootState {
  database: Database;
  staged: Database & { _persist: PersistState };
  undo: UndoOffer | null;
  browsing: ReturnType<typeof browsingSlice.reducer>;
}

export interface Persistence {
  queue: TaskQueue;
  repository: Repository;
  /** Writes the staged state, and rejects if the write fails. */
  flushStaged(onProgress?: ProgressListener): Promise<void>;
}

export type AppThunk<Value> = ThunkAction<Value, RootState, Persistence, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Persistence, UnknownAction>;
