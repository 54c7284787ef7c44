import { type PayloadAction, original } from "@reduxjs/toolkit";
import { type Database, getAllPages, mapOwnedLists } from "../../models/database";
import {
  addAliases,
  findFieldItem,
  getFieldItems,
  getNameKey,
} from "../../models/entities/catalogue";
import type { CatalogueItem, CurrentSetup } from "../../models/entities/entities";
import { FIELD_SPECS, type ReferenceField } from "../../models/entities/matchFields";
import { replaceReference } from "../../models/entities/references";
import { normalizeRotation } from "../../models/entities/rotation";
import { isItemInPage } from "../../models/history/matchHistory";
import { dropDuplicateEntries } from "../../models/rules/integrity";
import { normalizeName } from "../../utils/text";

export interface ItemKey {
  field: ReferenceField;
  id: string;
}

const requireItemIndex = (draft: Database, { field, id }: ItemKey): number => {
  const database = original(draft);
  const item = findFieldItem(database, field, id);
  if (!item) throw new Error(`No catalogue item for field ${field} has id ${id}`);
  return database[FIELD_SPECS[field].list].indexOf(item);
};

const requireItem = (draft: Database, key: ItemKey): CatalogueItem =>
  draft[FIELD_SPECS[key.field].list][requireItemIndex(draft, key)];

/** Points the presets, setups and stage notes that refer to `id` at `targetId` instead. */
const redirectReferences = (draft: Database, id: string, targetId: string | null) => {
  const lists = mapOwnedLists(original(draft), (entities) =>
    entities.map((entity) => replaceReference(entity, id, targetId)),
  );
  const normalizeSetups = (setups: CurrentSetup[]) =>
    setups.map((setup) => ({ ...setup, ...normalizeRotation(setup) }));
  draft.presets = lists.presets;
  draft.currentSetups = normalizeSetups(lists.currentSetups);
  // What was kept for a lobby or a stage goes with it.
  draft.lobbySetups = dropDuplicateEntries(
    "lobbySetups",
    normalizeSetups(lists.lobbySetups).filter((setup) => setup.lobbyId !== null),
  );
  draft.stageNotes = lists.stageNotes.filter((note) => note.stageId !== null);
};

const assertUniqueNames = (otherItems: CatalogueItem[], names: string[]) => {
  const nameKeys = new Set(otherItems.map(getNameKey));
  const duplicate = names.find((name) => nameKeys.has(normalizeName(name)));
  if (duplicate !== undefined) throw new Error(`Name ${duplicate} is a duplicate`);
};

export const catalogueReducers = {
  /** The archived items in `restoredIds` are restored in the same commit. */
  itemsAdded(
    draft: Database,
    {
      payload,
    }: PayloadAction<{ field: ReferenceField; items: CatalogueItem[]; restoredIds?: string[] }>,
  ) {
    assertUniqueNames(
      getFieldItems(original(draft), payload.field),
      payload.items.map((item) => item.name),
    );
    const list = FIELD_SPECS[payload.field].list;
    const items = original(draft)[list].concat(payload.items);

    draft[list] = items.map((item) =>
      payload.restoredIds?.includes(item.id) ? { ...item, archived: false } : item,
    );
  },

  itemRenamed(draft: Database, { payload }: PayloadAction<ItemKey & { name: string }>) {
    const item = requireItem(draft, payload);
    if (item.name === payload.name) return;
    const items = getFieldItems(original(draft), payload.field);
    assertUniqueNames(
      items.filter((other) => other.id !== item.id),
      [payload.name],
    );
    Object.assign(item, addAliases({ ...item, name: payload.name }, [item.name]));
  },

  itemArchived(draft: Database, { payload }: PayloadAction<ItemKey>) {
    requireItem(draft, payload).archived = true;
  },

  itemRestored(draft: Database, { payload }: PayloadAction<ItemKey>) {
    requireItem(draft, payload).archived = false;
  },

  itemDeleted(draft: Database, { payload }: PayloadAction<ItemKey>) {
    const { field, id } = payload;
    if (
      getAllPages(original(draft)).some((page) => isItemInPage(page, FIELD_SPECS[field].list, id))
    ) {
      throw new Error(`Item ${id} cannot be deleted while a match refers to it`);
    }
    draft[FIELD_SPECS[field].list].splice(requireItemIndex(draft, payload), 1);
    redirectReferences(draft, id, null);
  },

  /** Moves every reference from the item to `targetId`, and archives the item. See `mergeItem`. */
  itemMerged(
    draft: Database,
    { payload }: PayloadAction<ItemKey & { targetId: string } & Pick<Database, "histories">>,
  ) {
    const { field, id, targetId } = payload;
    if (id === targetId) throw new Error(`Item ${id} cannot be merged into itself`);
    const source = requireItem(draft, payload);
    const target = requireItem(draft, { field, id: targetId });
    // Merging an item that is in use must not leave it hidden from the pickers under both names.
    if (!source.archived) target.archived = false;
    source.archived = true;
    Object.assign(target, addAliases(target, [...(source.aliases ?? []), source.name]));
    source.aliases = [];
    redirectReferences(draft, id, targetId);
    draft.histories = payload.histories;
  },
};
