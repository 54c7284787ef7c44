import { createRecord } from "../../utils/collections";
import { memoizeByReference } from "../../utils/memoize";
import { foldCaseAndWidth } from "../../utils/text";
import { type Documents, findActivePreset, findPlayer } from "../database";
import { CATALOGUE_LISTS, getFieldIds } from "../entities/catalogue";
import { type CatalogueItem, REFERENCE_FIELDS, type References } from "../entities/entities";

// The rules between entities. Backups, stored data and every change are held to them.

export interface IntegrityViolation {
  code: "duplicateValue" | "brokenReference" | "missingFirstPlayer";
  /** The location of the value, such as ["presets", 2, "weaponId"]. */
  path: (string | number)[];
}

interface OwnedEntity extends Partial<References> {
  playerId: string;
  secondStageId?: string | null;
}

/** Returns a function that names the first field of an entity that is a broken reference. */
export const createReferenceChecker = (documents: Documents) => {
  const idsByField = createRecord(REFERENCE_FIELDS, (field) => getFieldIds(documents, field));
  return (entity: OwnedEntity): string | undefined => {
    if (!findPlayer(documents, entity.playerId)) return "playerId";
    if (entity.secondStageId && !idsByField.stageId.has(entity.secondStageId))
      return "secondStageId";
    for (const field of REFERENCE_FIELDS) {
      const id = entity[field];
      if (id && !idsByField[field].has(id)) return field;
    }
    return undefined;
  };
};

// Looser than the rule for new names: format 1 allowed names that differ only in quotes or dashes.
export const getStoredNameKey = memoizeByReference(
  (item: CatalogueItem) => `${item.slot}:${foldCaseAndWidth(item.name)}`,
);

const findDuplicateIndex = (values: unknown[]): number => {
  const seenValues = new Set<unknown>();
  return values.findIndex((value) => {
    const isDuplicate = seenValues.has(value);
    seenValues.add(value);
    return isDuplicate;
  });
};

const findDuplicateValue = (documents: Documents): IntegrityViolation | undefined => {
  const { players, presets, currentSetups } = documents;
  const uniqueColumns = [
    { list: "players", field: "id", values: players.map((player) => player.id) },
    { list: "players", field: "slot", values: players.map((player) => player.slot) },
    { list: "presets", field: "id", values: presets.map((preset) => preset.id) },
    {
      list: "currentSetups",
      field: "playerId",
      values: currentSetups.map((setup) => setup.playerId),
    },
    ...CATALOGUE_LISTS.flatMap((list) => [
      { list, field: "id", values: documents[list].map((item) => item.id) },
      {
        list,
        field: "name",
        values: documents[list].map(getStoredNameKey),
      },
    ]),
  ];
  for (const { list, field, values } of uniqueColumns) {
    const index = findDuplicateIndex(values);
    if (index >= 0) return { code: "duplicateValue", path: [list, index, field] };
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
  const findBrokenField = createReferenceChecker(documents);
  for (const list of ["currentSetups", "presets"] as const) {
    for (const [index, entity] of documents[list].entries()) {
      const field = findBrokenField(entity);
      if (field) return [list, index, field];
    }
  }
  return undefined;
};

export const findIntegrityViolation = (documents: Documents): IntegrityViolation | undefined => {
  if (!documents.players.some((player) => player.slot === 1)) {
    return { code: "missingFirstPlayer", path: ["players"] };
  }
  const duplicate = findDuplicateValue(documents);
  if (duplicate) return duplicate;
  const path = findBrokenPath(documents);
  return path && { code: "brokenReference", path };
};
