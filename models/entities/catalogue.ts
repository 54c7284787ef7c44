import { groupItems } from "../../utils/collections";
import { memoizeByReference, memoizeByValue } from "../../utils/memoize";
import { type Result, createFailure } from "../../utils/result";
import { compareText, normalizeName, normalizeSearchText } from "../../utils/text";
import { MAX_ITEMS_PER_LIST, MAX_TEXT_LENGTHS } from "../rules/limits";
import { type InputError, parseName } from "../rules/validation";
import { type CatalogueItem, GEAR_FIELDS, type GearSlot, type ReferenceField } from "./entities";

export const CATALOGUE_LISTS = ["rules", "stages", "weapons", "gear"] as const;
export type CatalogueList = (typeof CATALOGUE_LISTS)[number];
export type Catalogue = Record<CatalogueList, CatalogueItem[]>;

// A reference field identifies an item's kind: its list and, for gear, its slot.
export const LIST_BY_FIELD: Record<ReferenceField, CatalogueList> = {
  ruleId: "rules",
  stageId: "stages",
  weaponId: "weapons",
  headId: "gear",
  clothingId: "gear",
  shoesId: "gear",
};

export const FIELDS_BY_LIST: Record<CatalogueList, readonly ReferenceField[]> = {
  rules: ["ruleId"],
  stages: ["stageId"],
  weapons: ["weaponId"],
  gear: GEAR_FIELDS,
};

const SLOT_BY_FIELD: Partial<Record<ReferenceField, GearSlot>> = {
  headId: "head",
  clothingId: "clothing",
  shoesId: "shoes",
};

export const getItemField = (list: CatalogueList, item: CatalogueItem): ReferenceField =>
  item.slot ? `${item.slot}Id` : FIELDS_BY_LIST[list][0];

export const createItem = (field: ReferenceField, id: string, name: string): CatalogueItem => {
  const slot = SLOT_BY_FIELD[field];
  return { id, name, archived: false, ...(slot && { slot }) };
};

const filterByField = (items: CatalogueItem[], field: ReferenceField) =>
  items.filter((item) => item.slot === SLOT_BY_FIELD[field]);

/** The items that `field` may refer to, archived ones included. */
export const getFieldItems = (catalogue: Catalogue, field: ReferenceField): CatalogueItem[] =>
  filterByField(catalogue[LIST_BY_FIELD[field]], field);

const indexIdsByField = memoizeByReference((items: CatalogueItem[]) =>
  memoizeByValue(
    (field: ReferenceField) => new Set(filterByField(items, field).map((item) => item.id)),
  ),
);

export const getFieldIds = (catalogue: Catalogue, field: ReferenceField): ReadonlySet<string> =>
  indexIdsByField(catalogue[LIST_BY_FIELD[field]])(field);

const indexItemsById = memoizeByReference(
  (items: CatalogueItem[]) => new Map(items.map((item) => [item.id, item])),
);

export const findItem = (items: CatalogueItem[], id: string | null): CatalogueItem | undefined =>
  id === null ? undefined : indexItemsById(items).get(id);

/** Returns undefined unless `id` is an item of the kind that `field` refers to. */
export const findFieldItem = (catalogue: Catalogue, field: ReferenceField, id: string | null) => {
  const item = findItem(catalogue[LIST_BY_FIELD[field]], id);
  return item?.slot === SLOT_BY_FIELD[field] ? item : undefined;
};

export const getNameKey = memoizeByReference((item: CatalogueItem) => normalizeName(item.name));
const getSearchKey = memoizeByReference((item: CatalogueItem) => normalizeSearchText(item.name));

/** The items whose name looks like `name`, unarchived ones first. */
export const findItemsByName = (catalogue: Catalogue, field: ReferenceField, name: string) => {
  const nameKey = normalizeName(name);
  return getFieldItems(catalogue, field)
    .filter((item) => nameKey !== "" && getNameKey(item) === nameKey)
    .sort((left, right) => Number(left.archived) - Number(right.archived));
};

export const findItemByName = (catalogue: Catalogue, field: ReferenceField, name: string) =>
  findItemsByName(catalogue, field, name).at(0);

export const compareItemNames = (left: CatalogueItem, right: CatalogueItem): number =>
  compareText(getSearchKey(left), getSearchKey(right));

export const sortItemsByName = memoizeByReference((items: CatalogueItem[]) =>
  [...items].sort(compareItemNames),
);

export const getSortedFieldItems = (catalogue: Catalogue, field: ReferenceField) =>
  filterByField(sortItemsByName(catalogue[LIST_BY_FIELD[field]]), field);

export const searchItems = (items: CatalogueItem[], query: string): CatalogueItem[] => {
  const searchKey = normalizeSearchText(query);
  return searchKey === "" ? items : items.filter((item) => getSearchKey(item).includes(searchKey));
};

export const parseItemName = (field: ReferenceField, text: string): Result<string, InputError> =>
  parseName(text, MAX_TEXT_LENGTHS[LIST_BY_FIELD[field]]);

const getRemainingCapacity = (catalogue: Catalogue, field: ReferenceField) =>
  MAX_ITEMS_PER_LIST - catalogue[LIST_BY_FIELD[field]].length;

export const parseNewItemName = (
  catalogue: Catalogue,
  field: ReferenceField,
  text: string,
): Result<string, InputError> => {
  if (findItemByName(catalogue, field, text)) return createFailure({ code: "duplicateName" });
  if (getRemainingCapacity(catalogue, field) <= 0) {
    return createFailure({ code: "listFull", max: MAX_ITEMS_PER_LIST });
  }
  return parseItemName(field, text);
};

/** Splits `text` at line ends and tabs into the names that can be added, and the rest. */
export const parseNameList = (catalogue: Catalogue, field: ReferenceField, text: string) => {
  const itemsByNameKey = groupItems(getFieldItems(catalogue, field), getNameKey);
  const listedKeys = new Set<string>();
  const names: string[] = [];
  const archivedItems: CatalogueItem[] = [];
  const skippedNames: Record<"duplicateName" | "tooLong" | "listFull", string[]> = {
    duplicateName: [],
    tooLong: [],
    listFull: [],
  };
  for (const entry of text.split(/[\r\n\t]+/).map((line) => line.trim())) {
    const nameKey = normalizeName(entry);
    if (nameKey === "") continue;
    const items = itemsByNameKey.get(nameKey);
    if (listedKeys.has(nameKey) || items?.some((item) => !item.archived))
      skippedNames.duplicateName.push(entry);
    else if (items) archivedItems.push(items[0]);
    else if (!parseItemName(field, entry).ok) skippedNames.tooLong.push(entry);
    else if (names.length >= getRemainingCapacity(catalogue, field))
      skippedNames.listFull.push(entry);
    else names.push(entry);
    listedKeys.add(nameKey);
  }
  return { names, archivedItems, skippedNames };
};

export const hasSelectableItems = (catalogue: Catalogue, field: ReferenceField): boolean =>
  getFieldItems(catalogue, field).some((item) => !item.archived);
