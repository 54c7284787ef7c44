// All times are epoch milliseconds. Only files hold them as text.

export const PLAYER_SLOTS = [1, 2, 3] as const;
export type PlayerSlot = (typeof PLAYER_SLOTS)[number];

export const OUTCOMES = ["win", "lose"] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const GEAR_SLOTS = ["head", "clothing", "shoes"] as const;
export type GearSlot = (typeof GEAR_SLOTS)[number];

export const GEAR_FIELDS = ["headId", "clothingId", "shoesId"] as const;
export const LOADOUT_FIELDS = ["weaponId", ...GEAR_FIELDS] as const;
export type Loadout = Record<(typeof LOADOUT_FIELDS)[number], string | null>;

/** The fields of a match that refer to a catalogue item. */
export const REFERENCE_FIELDS = ["ruleId", "stageId", ...LOADOUT_FIELDS] as const;
export type ReferenceField = (typeof REFERENCE_FIELDS)[number];
export type References = Record<ReferenceField, string | null>;

export const METRICS = ["splats", "assists", "deaths", "specials", "points"] as const;
export type Metric = (typeof METRICS)[number];
export type Metrics = Record<Metric, number | null>;

export interface Player {
  id: string;
  slot: PlayerSlot;
  name: string;
  activePresetId: string | null;
  createdAt: number;
}

/** A rule, stage, weapon or piece of gear. Only gear has a `slot`. */
export interface CatalogueItem {
  id: string;
  name: string;
  slot?: GearSlot;
  archived: boolean;
}

export interface Rotation {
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

export interface Match extends References, Metrics {
  id: string;
  playerId: string;
  playedAt: number;
  /** True if only the local date of `playedAt` is known. */
  dateOnly: boolean;
  outcome: Outcome;
  stageId: string;
  note: string | null;
  createdAt: number;
  updatedAt: number;
}

/** What a player or a file says about a match, before it is stored. */
export type MatchValues = Omit<Match, "id" | "createdAt" | "updatedAt">;

export interface AppState {
  /** Null until the first player is created. */
  activePlayerId: string | null;
}

/** Interface state that survives a restart but is not part of a backup. */
export interface Preferences {
  /** The players who left the match form's "More" section open. */
  expandedFormPlayerIds: string[];
}
