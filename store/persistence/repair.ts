import { type Documents, findActivePreset, findPlayer, sortPlayers } from "../../models/database";
import {
  CATALOGUE_LISTS,
  type CatalogueList,
  LIST_BY_FIELD,
  createItem,
  findFieldItem,
  getNameKey,
} from "../../models/entities/catalogue";
import {
  type CatalogueItem,
  type Match,
  PLAYER_SLOTS,
  type Player,
  REFERENCE_FIELDS,
  type References,
} from "../../models/entities/entities";
import { createPlayer } from "../../models/entities/player";
import { createReferenceChecker, getStoredNameKey } from "../../models/rules/integrity";
import { createRecord } from "../../utils/collections";
import { normalizeName } from "../../utils/text";

export interface PlaceholderSource {
  createId(): string;
  getName(list: CatalogueList | "players", ordinal: number): string;
}

const dropDuplicates = <Item>(items: Item[], getKey: (item: Item) => unknown): Item[] => {
  const itemsByKey = new Map<unknown, Item>();
  for (const item of items) if (!itemsByKey.has(getKey(item))) itemsByKey.set(getKey(item), item);
  return Array.from(itemsByKey.values());
};

const dropDuplicateIds = <Entity extends { id: string }>(entities: Entity[]) =>
  dropDuplicates(entities, (entity) => entity.id);

const restorePlayers = (stored: Player[], ownerIds: string[], source: PlaceholderSource) => {
  const players = dropDuplicates(dropDuplicateIds(stored), (player) => player.slot);
  const missingIds = ownerIds.filter((id) => !players.some((player) => player.id === id));
  for (const slot of PLAYER_SLOTS) {
    if (players.some((player) => player.slot === slot)) continue;
    const id = missingIds.shift() ?? (slot === 1 ? source.createId() : undefined);
    const name = source.getName("players", slot);
    if (id) players.push(createPlayer(id, slot, name));
  }
  return sortPlayers(players);
};

const restoreItems = (
  list: CatalogueList,
  stored: CatalogueItem[],
  referrers: Partial<References>[],
  source: PlaceholderSource,
) => {
  const items = dropDuplicates(dropDuplicateIds(stored), getStoredNameKey);
  const itemIds = new Set(items.map((item) => item.id));
  const nameKeys = new Set(items.map(getNameKey));
  let ordinal = 0;
  for (const field of REFERENCE_FIELDS.filter((other) => LIST_BY_FIELD[other] === list)) {
    for (const { [field]: id } of referrers) {
      if (!id || itemIds.has(id)) continue;
      do ordinal++;
      while (nameKeys.has(normalizeName(source.getName(list, ordinal))));
      items.push(createItem(field, id, source.getName(list, ordinal)));
      itemIds.add(id);
    }
  }
  return items;
};

/** Gives `match` to the first player if its own has no slot, and clears gear in a wrong slot. */
const repairMatch = (documents: Documents, match: Match): Match => {
  const repaired = { ...match };
  if (!findPlayer(documents, match.playerId)) repaired.playerId = documents.players[0].id;
  for (const field of REFERENCE_FIELDS) {
    if (field !== "stageId" && !findFieldItem(documents, field, match[field])) {
      repaired[field] = null;
    }
  }
  return repaired;
};

/** Makes partial data consistent without dropping a match: missing entities become placeholders. */
export const repairData = (
  stored: Documents,
  storedMatches: Match[],
  source: PlaceholderSource,
) => {
  const matches = dropDuplicateIds(storedMatches);
  const presets = dropDuplicateIds(stored.presets);
  const setups = dropDuplicates(stored.currentSetups, (setup) => setup.playerId);
  const ownedEntities = [...matches, ...presets, ...setups];
  const referrers = [
    ...ownedEntities,
    ...setups.map((setup) => ({ stageId: setup.secondStageId })),
  ];
  const ownerIds = Array.from(new Set(ownedEntities.map((entity) => entity.playerId)));

  const documents: Documents = {
    ...stored,
    ...createRecord(CATALOGUE_LISTS, (list) => restoreItems(list, stored[list], referrers, source)),
    players: restorePlayers(stored.players, ownerIds, source),
  };
  const findBrokenField = createReferenceChecker(documents);
  documents.presets = presets.filter((preset) => !findBrokenField(preset));
  documents.currentSetups = setups.filter((setup) => !findBrokenField(setup));
  documents.players = documents.players.map((player) =>
    findActivePreset(documents, player) ? player : { ...player, activePresetId: null },
  );
  if (!findPlayer(documents, documents.appState.activePlayerId)) {
    documents.appState = { activePlayerId: documents.players[0].id };
  }
  return { documents, matches: matches.map((match) => repairMatch(documents, match)) };
};
