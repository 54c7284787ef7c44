import { createRecord, groupItems } from "../utils/collections";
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
  StageNote,
} from "./entities/entities";
import { CATALOGUE_LISTS } from "./entities/matchFields";
import { EMPTY_ROTATION } from "./entities/rotation";
import { type MatchHistory, countMatches, insertMatches } from "./history/matchHistory";
import type { MatchPage } from "./history/matchPage";
import { alignDateOnlyMatches } from "./history/playedTime";

/** The data that is stored as one value per entity type. */
export interface Documents extends Catalogue {
  appState: AppState;
  preferences: Preferences;
  /** Sorted by slot. */
  players: Player[];
  currentSetups: CurrentSetup[];
  /** The last setup of each player in each lobby. */
  lobbySetups: CurrentSetup[];
  presets: Preset[];
  stageNotes: StageNote[];
}

export type DocumentName = keyof Documents;

/** The lists whose entries belong to a player and refer to catalogue items. */
export type OwnedList = {
  [Name in DocumentName]: Documents[Name] extends { playerId: string }[] ? Name : never;
}[DocumentName];
export type OwnedEntity = Documents[OwnedList][number];

export interface Database extends Documents {
  /** Keyed by player id. A player without matches has no entry. */
  histories: Record<string, MatchHistory>;
}

export const EMPTY_DOCUMENTS: Documents = {
  appState: { activePlayerId: null },
  preferences: { expandedFormPlayerIds: [] },
  players: [],
  ...createRecord(CATALOGUE_LISTS, () => []),
  currentSetups: [],
  lobbySetups: [],
  presets: [],
  stageNotes: [],
};

export const DOCUMENT_NAMES = Object.keys(EMPTY_DOCUMENTS) as DocumentName[];

export const EMPTY_DATABASE: Database = { ...EMPTY_DOCUMENTS, histories: {} };

/** Applies `mapList` to every owned list. */
export const mapOwnedLists = (
  documents: Documents,
  mapList: <Entity extends OwnedEntity>(entities: Entity[]) => Entity[],
): Pick<Documents, OwnedList> => ({
  currentSetups: mapList(documents.currentSetups),
  lobbySetups: mapList(documents.lobbySetups),
  presets: mapList(documents.presets),
  stageNotes: mapList(documents.stageNotes),
});

export const OWNED_LISTS = Object.keys(
  mapOwnedLists(EMPTY_DOCUMENTS, (entities) => entities),
) as OwnedList[];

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

export const findCurrentSetup = (
  documents: Documents,
  playerId: string,
): CurrentSetup | undefined => documents.currentSetups.find((setup) => setup.playerId === playerId);

export const getRotation = (documents: Documents, playerId: string): Rotation =>
  findCurrentSetup(documents, playerId) ?? EMPTY_ROTATION;

export const findLobbySetup = (
  documents: Documents,
  playerId: string,
  lobbyId: string | null,
): CurrentSetup | undefined =>
  documents.lobbySetups.find((setup) => setup.playerId === playerId && setup.lobbyId === lobbyId);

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

/** Returns `histories` itself if `mapHistory` changes none of them. */
export const mapHistories = async (
  histories: Database["histories"],
  mapHistory: (history: MatchHistory, onProgress?: ProgressListener) => Promise<MatchHistory>,
  onProgress?: ProgressListener,
): Promise<Database["histories"]> => {
  const entries = Object.entries(histories);
  const mappedHistories: Database["histories"] = {};
  for (const [index, [playerId, history]] of entries.entries()) {
    const pages = await mapHistory(
      history,
      scaleProgress(onProgress, index / entries.length, (index + 1) / entries.length),
    );
    if (pages.length > 0) mappedHistories[playerId] = pages;
  }
  return entries.every(([playerId, history]) => mappedHistories[playerId] === history)
    ? histories
    : mappedHistories;
};

/** Returns `database` itself if every date-only match lies on its date in the local time zone. */
export const alignDatabase = async (database: Database): Promise<Database> => {
  const histories = await mapHistories(database.histories, alignDateOnlyMatches);
  return histories === database.histories ? database : { ...database, histories };
};
