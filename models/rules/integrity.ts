// The rules between entities. Backups, recovered data and every change are held to them.
import { createRecord, dropDuplicates, groupItems } from "../../utils/collections";
import { memoizeByReference } from "../../utils/memoize";
import { foldCaseAndWidth } from "../../utils/text";
import {
  type Documents,
  EMPTY_DOCUMENTS,
  OWNED_LISTS,
  findActivePreset,
  findPlayer,
} from "../database";
import { findFieldItem } from "../entities/catalogue";
import type { CatalogueItem } from "../entities/entities";
import { CATALOGUE_LISTS } from "../entities/matchFields";
import { type Referrer, listReferences } from "../entities/references";
import { LIST_NAMES, type ListName } from "./schemas";

export interface IntegrityViolation {
  code: "duplicateValue" | "brokenReference" | "missingFirstPlayer";
  /** The location of the value, such as ["presets", 2, "weaponId"]. */
  path: (string | number)[];
}

/** Names the first member of `entity` that is a broken reference. */
export const findBrokenReference = (
  documents: Documents,
  entity: Referrer & { playerId: string },
): string | undefined => {
  if (!findPlayer(documents, entity.playerId)) return "playerId";
  return listReferences(entity).find(({ field, id }) => !findFieldItem(documents, field, id))
    ?.member;
};

// Looser than the rule for new names: format 1 allowed names that differ only in quotes or dashes.
const getStoredNameKey = memoizeByReference(
  (item: CatalogueItem) => `${item.slot}:${foldCaseAndWidth(item.name)}`,
);

const getId = (entity: { id: string }) => entity.id;

/** For each list, the values that no two entries may share, by the member that an error names. */
const UNIQUE_KEYS: {
  [Name in ListName]: Record<string, (entry: Documents[Name][number]) => unknown>;
} = {
  players: { id: getId, slot: (player) => player.slot },
  ...createRecord(CATALOGUE_LISTS, () => ({ id: getId, name: getStoredNameKey })),
  presets: { id: getId },
  currentSetups: { playerId: (setup) => setup.playerId },
  lobbySetups: { lobbyId: (setup) => setup.playerId + setup.lobbyId },
  // A merge can leave a player several notes for one stage and rule.
  stageNotes: {},
};

export const dropDuplicateEntries = <Name extends ListName>(
  name: Name,
  entries: Documents[Name][number][],
) =>
  Object.values(UNIQUE_KEYS[name]).reduce(
    (remaining, getKey) => dropDuplicates(remaining, getKey),
    entries,
  );

const findDuplicatePath = <Name extends ListName>(
  name: Name,
  entries: Documents[Name][number][],
) => {
  for (const [member, getKey] of Object.entries(UNIQUE_KEYS[name])) {
    const duplicates = Array.from(groupItems(entries, getKey).values()).find(
      (group) => group.length > 1,
    );
    if (duplicates) return [name, entries.indexOf(duplicates[1]), member];
  }
  return undefined;
};

const findBrokenPath = (documents: Documents): IntegrityViolation["path"] | undefined => {
  if (!findPlayer(documents, documents.appState.activePlayerId)) {
    return ["appState", "activePlayerId"];
  }
  for (const [index, player] of documents.players.entries()) {
    if (player.activePresetId !== null && !findActivePreset(documents, player)) {
      return ["players", index, "activePresetId"];
    }
  }
  for (const list of OWNED_LISTS) {
    for (const [index, entity] of documents[list].entries()) {
      const member = findBrokenReference(documents, entity);
      if (member) return [list, index, member];
    }
  }
  return undefined;
};

/** A list that `documents` shares with `validDocuments` is not searched for duplicates again. */
export const findIntegrityViolation = (
  documents: Documents,
  validDocuments = EMPTY_DOCUMENTS,
): IntegrityViolation | undefined => {
  if (!documents.players.some((player) => player.slot === 1)) {
    return { code: "missingFirstPlayer", path: ["players"] };
  }
  for (const name of LIST_NAMES) {
    const path =
      documents[name] !== validDocuments[name] && findDuplicatePath(name, documents[name]);
    if (path) return { code: "duplicateValue", path };
  }
  const path = findBrokenPath(documents);
  return path && { code: "brokenReference", path };
};
