import { type PayloadAction, original } from "@reduxjs/toolkit";
import { type Database, getHistory } from "../../models/database";
import type { CurrentSetup, Match, Preset } from "../../models/entities/entities";
import { type MatchHistory, insertMatch, removeMatch } from "../../models/history/matchHistory";
import { findBrokenReference } from "../../models/rules/integrity";
import { saveSetup } from "./players";
import { saveActivePreset } from "./presets";

export type MatchKey = Pick<Match, "id" | "playerId">;

/** What is saved in the same commit as a new match. */
export interface LogOptions {
  /** Becomes the active preset. */
  preset?: Preset;
  setup?: CurrentSetup;
  wasHeld?: boolean;
}

// Histories are read from `original(draft)`, so that Immer creates no proxies for their pages.

const setHistory = (draft: Database, playerId: string, history: MatchHistory) => {
  if (history.length === 0) {
    delete draft.histories[playerId];
    return;
  }
  // Immer does not traverse a frozen array.
  Object.freeze(history);
  draft.histories[playerId] = history;
};

export const assertValidReferences = (database: Database, match: Match) => {
  const field = findBrokenReference(database, match);
  if (field) throw new Error(`Field ${field} of match ${match.id} is a broken reference`);
};

export const matchReducers = {
  matchAdded(draft: Database, { payload }: PayloadAction<{ match: Match } & LogOptions>) {
    const { match, preset, setup, wasHeld } = payload;
    const database = original(draft);
    assertValidReferences(database, match);
    setHistory(draft, match.playerId, insertMatch(getHistory(database, match.playerId), match));
    if (preset) saveActivePreset(draft, preset);
    if (setup) saveSetup(draft, setup);
    const { holdUsedPlayerIds = [] } = database.preferences;
    if (wasHeld && !holdUsedPlayerIds.includes(match.playerId))
      draft.preferences.holdUsedPlayerIds = [...holdUsedPlayerIds, match.playerId];
  },

  matchEdited(
    draft: Database,
    { payload }: PayloadAction<{ match: Match; previousPlayerId: string }>,
  ) {
    const { match, previousPlayerId } = payload;
    const database = original(draft);
    assertValidReferences(database, match);
    const previousHistory = getHistory(database, previousPlayerId);
    const remainingHistory = removeMatch(previousHistory, match.id);
    if (remainingHistory === previousHistory) {
      throw new Error(`Player ${previousPlayerId} has no match ${match.id}`);
    }
    const targetHistory =
      match.playerId === previousPlayerId ? remainingHistory : getHistory(database, match.playerId);
    setHistory(draft, previousPlayerId, remainingHistory);
    setHistory(draft, match.playerId, insertMatch(targetHistory, match));
  },

  matchDeleted(draft: Database, { payload: { id, playerId } }: PayloadAction<MatchKey>) {
    setHistory(draft, playerId, removeMatch(getHistory(original(draft), playerId), id));
  },
};
