import {
  type Documents,
  OWNED_LISTS,
  type OwnedEntity,
  findActivePreset,
  findPlayer,
  mapOwnedLists,
  sortPlayers,
} from "../../models/database";
import { createItem, findFieldItem, findItem, getNameKey } from "../../models/entities/catalogue";
import {
  type CatalogueItem,
  type Match,
  PLAYER_SLOTS,
  type Player,
} from "../../models/entities/entities";
import {
  CATALOGUE_LISTS,
  type CatalogueList,
  FIELD_SPECS,
  type ReferenceField,
} from "../../models/entities/matchFields";
import { createPlayer } from "../../models/entities/player";
import { listReferences, mapReferences } from "../../models/entities/references";
import { ID_LENGTH } from "../../models/history/pageColumns";
import { findBrokenReference } from "../../models/rules/integrity";
import { MAX_TEXT_LENGTHS } from "../../models/rules/limits";
import type { ListName } from "../../models/rules/schemas";
import { parseName } from "../../models/rules/validation";
import { createRecord, dropDuplicates, groupItems } from "../../utils/collections";
import { normalizeName } from "../../utils/text";
import type { EntryFragment } from "./readEntries";

export interface PlaceholderSource {
  createId(): string;
  getName(list: CatalogueList | "players", ordinal: number): string;
}

export type FragmentLists = Partial<Record<ListName, EntryFragment[]>>;

/** What is left of the entry with `id`. An entry whose id is corrupt still has most of it. */
const findFragment = (fragments: EntryFragment[] = [], id: string): EntryFragment => {
  const halves = [id.slice(0, ID_LENGTH / 2), id.slice(ID_LENGTH / 2)];
  return (
    fragments.find((fragment) => halves.some((half) => String(fragment.id).includes(half))) ?? {}
  );
};

const readFragmentName = ({ name }: EntryFragment, maxLength: number) => {
  const result = parseName(typeof name === "string" ? name : "", maxLength);
  return result.ok ? result.value : undefined;
};

const restorePlayers = (
  stored: Player[],
  ownerIds: string[],
  fragments: FragmentLists,
  source: PlaceholderSource,
) => {
  const players = [...stored];
  const listFreeSlots = () =>
    PLAYER_SLOTS.filter((slot) => players.every((player) => player.slot !== slot));
  for (const id of ownerIds.filter((ownerId) => stored.every((player) => player.id !== ownerId))) {
    const fragment = findFragment(fragments.players, id);
    const slot =
      listFreeSlots().find((freeSlot) => freeSlot === fragment.slot) ?? listFreeSlots().at(0);
    if (!slot) break;
    players.push(
      createPlayer(
        id,
        slot,
        readFragmentName(fragment, MAX_TEXT_LENGTHS.player) ?? source.getName("players", slot),
      ),
    );
  }
  if (listFreeSlots().includes(1))
    players.push(createPlayer(source.createId(), 1, source.getName("players", 1)));
  return sortPlayers(players);
};

const restoreItems = (
  list: CatalogueList,
  stored: CatalogueItem[],
  references: { field: ReferenceField; id: string }[],
  fragments: FragmentLists,
  source: PlaceholderSource,
) => {
  const items = [...stored];
  const nameKeys = new Set(items.map(getNameKey));
  let ordinal = 0;
  for (const { field, id } of references) {
    if (FIELD_SPECS[field].list !== list || findItem(stored, id)) continue;
    let name = readFragmentName(findFragment(fragments[list], id), MAX_TEXT_LENGTHS[list]);
    while (name === undefined || nameKeys.has(normalizeName(name)))
      name = source.getName(list, ++ordinal);
    nameKeys.add(normalizeName(name));
    items.push(createItem(field, id, name));
  }
  return items;
};

/** Gives `match` to the first player if its own has no slot, and clears gear in a wrong slot. */
const repairMatch = (documents: Documents, match: Match): Match => ({
  ...mapReferences(match, (id, field) => findFieldItem(documents, field, id)?.id ?? null),
  playerId: (findPlayer(documents, match.playerId) ?? documents.players[0]).id,
});

/** Makes partial data consistent without dropping a match: missing entities become placeholders. */
export const repairData = (
  stored: Documents,
  matches: Match[],
  fragments: FragmentLists,
  source: PlaceholderSource,
) => {
  const ownedEntities = [...matches, ...OWNED_LISTS.flatMap((list): OwnedEntity[] => stored[list])];
  // Without any other clue to their slots, the player with the most matches is the phone's owner.
  const ownerIds = Array.from(groupItems(ownedEntities, (entity) => entity.playerId))
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([playerId]) => playerId);
  const references = dropDuplicates(
    ownedEntities.flatMap(listReferences),
    ({ field, id }) => FIELD_SPECS[field].list + id,
  );

  const restored: Documents = {
    ...stored,
    ...createRecord(CATALOGUE_LISTS, (list) =>
      restoreItems(list, stored[list], references, fragments, source),
    ),
    players: restorePlayers(stored.players, ownerIds, fragments, source),
  };
  const documents = {
    ...restored,
    ...mapOwnedLists(restored, (entities) =>
      entities.filter((entity) => !findBrokenReference(restored, entity)),
    ),
  };
  documents.players = documents.players.map((player) =>
    findActivePreset(documents, player) ? player : { ...player, activePresetId: null },
  );
  if (!findPlayer(documents, documents.appState.activePlayerId)) {
    documents.appState = { activePlayerId: documents.players[0].id };
  }
  return { documents, matches: matches.map((match) => repairMatch(documents, match)) };
};
