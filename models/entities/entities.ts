// All times are epoch milliseconds. Only files hold them as text.
import type { DayNumber } from "../../utils/calendar";
import type { FieldValues, GearSlot, LOADOUT_FIELDS, OptInField } from "./matchFields";

export const PLAYER_SLOTS = [1, 2, 3] as const;
export type PlayerSlot = (typeof PLAYER_SLOTS)[number];

export const OUTCOMES = ["win", "lose"] as const;
export type Outcome = (typeof OUTCOMES)[number];

export type Loadout = Record<(typeof LOADOUT_FIELDS)[number], string | null>;

export interface Player {
  id: string;
  slot: PlayerSlot;
  name: string;
  activePresetId: string | null;
  trackedFields: OptInField[];
  createdAt: number;
}

/** An entry of a catalogue list. Only gear has a `slot`. */
export interface CatalogueItem {
  id: string;
  name: string;
  slot?: GearSlot;
  archived: boolean;
  /** Other names that an import reads as this item: former ones, and those merged or mapped into it. */
  aliases?: string[];
}

export interface Rotation {
  lobbyId: string | null;
  ruleId: string | null;
  stageId: string | null;
  secondStageId: string | null;
}

export interface CurrentSetup extends Rotation {
  playerId: string;
  updatedAt: number;
}

export interface Preset extends Loadout {
  id: string;
  playerId: string;
  name: string;
  updatedAt: number;
}

/** A player's notes for one stage under one rule. */
export interface StageNote {
  playerId: string;
  ruleId: string | null;
  stageId: string;
  text: string;
  updatedAt: number;
}

export interface Match extends FieldValues {
  id: string;
  playerId: string;
  /** For a date-only match, this only gives its place among the matches of its day. */
  playedAt: number;
  /** The date of a match whose time of day is unknown. Null for any other match. */
  playedOn: DayNumber | null;
  outcome: Outcome;
  stageId: string;
  /** Identifies the rows or battles that the match was imported from. */
  fingerprints: string | null;
  createdAt: number;
  updatedAt: number;
}

export type PlayedTime = Pick<Match, "playedAt" | "playedOn">;

/** What a player or a file says about a match, before it is stored. */
export type MatchValues = Omit<Match, "id" | "fingerprints" | "createdAt" | "updatedAt">;

export const createMatch = (id: string, values: MatchValues, now = Date.now()): Match => ({
  id,
  fingerprints: null,
  ...values,
  createdAt: now,
  updatedAt: now,
});

export interface AppState {
  /** Null until the first player is created. */
  activePlayerId: string | null;
}

/** Interface state that survives a restart but is not part of a backup. */
export interface Preferences {
  /** The players who left the match form's "More" section open. */
  expandedFormPlayerIds: string[];
  /** The players who have saved a match by holding a button, and so need no hint. */
  holdUsedPlayerIds?: string[];
  lastBackupAt?: number;
}
