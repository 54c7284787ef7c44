import { dropDuplicates, groupItems } from "../../utils/collections";
import { memoizeByReference } from "../../utils/memoize";
import { type Result, createFailure } from "../../utils/result";
import { compareText, normalizeName, normalizeSearchText } from "../../utils/text";
import { MAX_ALIASES_PER_ITEM, MAX_ITEMS_PER_LIST, MAX_TEXT_LENGTHS } from "../rules/limits";
import { type InputError, parseName } from "../rules/validation";
import type { CatalogueItem } from "./entities";
import {
  type CatalogueList,
  type Dimension,
  FIELDS_BY_DIMENSION,
  FIELD_SPECS,
  type ReferenceField,
  getDimensionList,
  getReferenceSpec,
} from "./matchFields";

export type Catalogue = Record<CatalogueList, CatalogueItem[]>;

// Below, a reference field identifies a kind of item: its list and, for gear, its slot.

export const getItemField = (list: CatalogueList, item: CatalogueItem): ReferenceField =>
  item.slot ? `${item.slot}Id` : FIELDS_BY_DIMENSION[list][0];

export const createItem = (field: ReferenceField, id: string, name: string): CatalogueItem => {
  const slot = getReferenceSpec(field).slot;
  return { id, name, archived: false, ...(slot && { slot }) };
};

const filterByField = (items: CatalogueItem[], field: ReferenceField) =>
  items.filter((item) => item.slot === getReferenceSpec(field).slot);

/** The items that `field` may refer to, archived ones included. */
export const getFieldItems = (catalogue: Catalogue, field: ReferenceField): CatalogueItem[] =>
  filterByField(catalogue[FIELD_SPECS[field].list], field);

const indexItemsById = memoizeByReference(
  (items: CatalogueItem[]) => new Map(items.map((item) => [item.id, item])),
);

export const findItem = (items: CatalogueItem[], id: string | null): CatalogueItem | undefined =>
  id === null ? undefined : indexItemsById(items).get(id);

export const findDimensionItem = (catalogue: Catalogue, dimension: Dimension, id: string | null) =>
  findItem(catalogue[getDimensionList(dimension)], id);

/** Returns undefined unless `id` is an item of the kind that `field` refers to. */
export const findFieldItem = (catalogue: Catalogue, field: ReferenceField, id: string | null) => {
  const item = findItem(catalogue[FIELD_SPECS[field].list], id);
  return item?.slot === getReferenceSpec(field).slot ? item : undefined;
};

export const getNameKey = memoizeByReference((item: CatalogueItem) => normalizeName(item.name));
export const getSearchKey = memoizeByReference((item: CatalogueItem) =>
  normalizeSearchText(item.name),
);

/** Returns `item` with `names` as its newest aliases. */
export const addAliases = (item: CatalogueItem, names: readonly string[]): CatalogueItem => {
  if (names.length === 0) return item;
  const aliases = dropDuplicates([...(item.aliases ?? []), ...names], normalizeName).filter(
    (alias) => normalizeName(alias) !== normalizeName(item.name),
  );
  return { ...item, aliases: aliases.slice(-MAX_ALIASES_PER_ITEM) };
};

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
  filterByField(sortItemsByName(catalogue[FIELD_SPECS[field].list]), field);

export const searchItems = (items: CatalogueItem[], query: string): CatalogueItem[] => {
  const searchKey = normalizeSearchText(query);
  return searchKey === "" ? items : items.filter((item) => getSearchKey(item).includes(searchKey));
};

export const parseItemName = (field: ReferenceField, text: string): Result<string, InputError> =>
  parseName(text, MAX_TEXT_LENGTHS[FIELD_SPECS[field].list]);

const getRemainingCapacity = (catalogue: Catalogue, field: ReferenceField) =>
  MAX_ITEMS_PER_LIST - catalogue[FIELD_SPECS[field].list].length;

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
