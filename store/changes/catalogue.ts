import { type PayloadAction, original } from "@reduxjs/toolkit";
import { type Database, getAllPages } from "../../models/database";
import {
  LIST_BY_FIELD,
  findFieldItem,
  getFieldItems,
  getNameKey,
} from "../../models/entities/catalogue";
import type { CatalogueItem, ReferenceField } from "../../models/entities/entities";
import { normalizeRotation } from "../../models/entities/rotation";
import { collectReferencedIds, replaceReference } from "../../models/history/matchHistory";
import { MAX_ITEMS_PER_LIST } from "../../models/rules/limits";
import { normalizeName } from "../../utils/text";

export interface ItemKey {
  field: ReferenceField;
  id: string;
}

const requireItemIndex = (draft: Database, { field, id }: ItemKey): number => {
  const database = original(draft);
  const item = findFieldItem(database, field, id);
  if (!item) throw new Error(`No catalogue item for field ${field} has id ${id}`);
  return database[LIST_BY_FIELD[field]].indexOf(item);
};

const requireItem = (draft: Database, key: ItemKey): CatalogueItem =>
  draft[LIST_BY_FIELD[key.field]][requireItemIndex(draft, key)];

/** Points the presets and setups that refer to the item at `targetId` instead. */
const redirectDefaults = (draft: Database, { field, id }: ItemKey, targetId: string | null) => {
  if (field !== "ruleId" && field !== "stageId") {
    for (const preset of draft.presets) if (preset[field] === id) preset[field] = targetId;
    return;
  }
  for (const setup of draft.currentSetups) {
    if (setup[field] === id) setup[field] = targetId;
    if (field === "stageId" && setup.secondStageId === id) setup.secondStageId = targetId;
    Object.assign(setup, normalizeRotation(setup));
  }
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
    const list = LIST_BY_FIELD[payload.field];
    const items = original(draft)[list].concat(payload.items);
    if (items.length > MAX_ITEMS_PER_LIST) {
      throw new RangeError(`List ${list} would have ${items.length} items > ${MAX_ITEMS_PER_LIST}`);
    }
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
    item.name = payload.name;
  },

  itemArchived(draft: Database, { payload }: PayloadAction<ItemKey>) {
    requireItem(draft, payload).archived = true;
  },

  itemRestored(draft: Database, { payload }: PayloadAction<ItemKey>) {
    requireItem(draft, payload).archived = false;
  },

  itemDeleted(draft: Database, { payload }: PayloadAction<ItemKey>) {
    const { field, id } = payload;
    if (collectReferencedIds(getAllPages(original(draft)), [field]).has(id)) {
      throw new Error(`Item ${id} cannot be deleted while field ${field} of a match refers to it`);
    }
    draft[LIST_BY_FIELD[field]].splice(requireItemIndex(draft, payload), 1);
    redirectDefaults(draft, payload, null);
  },

  /** Moves every reference from the item to `targetId`, and archives the item. */
  itemMerged(draft: Database, { payload }: PayloadAction<ItemKey & { targetId: string }>) {
    const { field, id, targetId } = payload;
    if (id === targetId) throw new Error(`Item ${id} cannot be merged into itself`);
    const source = requireItem(draft, payload);
    const target = requireItem(draft, { field, id: targetId });
    // Merging an item that is in use must not leave it hidden from the pickers under both names.
    if (!source.archived) target.archived = false;
    source.archived = true;
    redirectDefaults(draft, payload, targetId);
    for (const [playerId, history] of Object.entries(original(draft).histories)) {
      draft.histories[playerId] = replaceReference(history, field, id, targetId);
    }
  },
};
