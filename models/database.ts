import { groupItems } from "../utils/collections";
import { type ProgressListener, scaleProgress } from "../utils/progress";
import type { Catalogue } from "./entities/catalogue";
import type {
  AppState,
  CurrentSetup,
  Match,
  Player,
  Preferences,
  Preset,
  Rotation,
} from "./entities/entities";
import { EMPTY_ROTATION } from "./entities/rotation";
import type { MatchPage } from "./history/MatchPage";
import { type MatchHistory, countMatches, insertMatches } from "./history/matchHistory";

/** The data that is stored as one value per entity type. */
export interface Documents extends Catalogue {
  appState: AppState;
  preferences: Preferences;
  /** Sorted by slot. */
  players: Player[];
  currentSetups: CurrentSetup[];
  presets: Preset[];
}

export interface Database extends Documents {
  /** Keyed by player id. A player without matches has no entry. */
  histories: Record<string, MatchHistory>;
}

export const EMPTY_DATABASE: Database = {
  appState: { activePlayerId: null },
  preferences: { expandedFormPlayerIds: [] },
  players: [],
  rules: [],
  stages: [],
  weapons: [],
  gear: [],
  currentSetups: [],
  presets: [],
  histories: {},
};

const EMPTY_HISTORY: MatchHistory = [];

export const getHistory = (database: Database, playerId: string): MatchHistory =>
  database.histories[playerId] ?? EMPTY_HISTORY;

export const getAllPages = (database: Database): MatchPage[] =>
  EMPTY_HISTORY.concat(...Object.values(database.histories));

export const countAllMatches = (database: Database): number => countMatches(getAllPages(database));

export const findPlayer = (documents: Documents, playerId: string | null): Player | undefined =>
  documents.players.find((player) => player.id === playerId);

/** Throws before Player setup. */
export const getActivePlayer = (documents: Documents): Player => {
  const { activePlayerId } = documents.appState;
  const player = findPlayer(documents, activePlayerId);
  if (!player) throw new Error(`No player has activePlayerId ${activePlayerId}`);
  return player;
};

export const getRotation = (documents: Documents, playerId: string): Rotation =>
  documents.currentSetups.find((setup) => setup.playerId === playerId) ?? EMPTY_ROTATION;

export const getPlayerPresets = (documents: Documents, playerId: string): Preset[] =>
  documents.presets.filter((preset) => preset.playerId === playerId);

export const findActivePreset = (documents: Documents, player: Player): Preset | undefined =>
  getPlayerPresets(documents, player.id).find((preset) => preset.id === player.activePresetId);

export const sortPlayers = (players: Player[]): Player[] =>
  [...players].sort((left, right) => left.slot - right.slot);

/** Returns `histories` with each of `matches` added to the history of its player. */
export const addMatches = async (
  histories: Database["histories"],
  matches: readonly Match[],
  onProgress?: ProgressListener,
) => {
  const extendedHistories = { ...histories };
  let start = 0;
  for (const [playerId, playerMatches] of groupItems(matches, (match) => match.playerId)) {
    const end = start + playerMatches.length / matches.length;
    extendedHistories[playerId] = await insertMatches(
      histories[playerId] ?? EMPTY_HISTORY,
      playerMatches,
      scaleProgress(onProgress, start, end),
    );
    start = end;
  }
  return extendedHistories;
};
