// The one description of what a match records. docs/architecture.md shows how to add a field.
import { createRecord } from "../../utils/collections";

export const CATALOGUE_LISTS = ["rules", "stages", "weapons", "gear", "lobbies", "tags"] as const;
export type CatalogueList = (typeof CATALOGUE_LISTS)[number];

/** What matches are filtered and grouped by. Fields that share a dimension are counted together. */
export const DIMENSIONS = [...CATALOGUE_LISTS, "opponents"] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export const GEAR_SLOTS = ["head", "clothing", "shoes"] as const;
export type GearSlot = (typeof GEAR_SLOTS)[number];

interface BaseSpec {
  /** The part of the match form that shows the field. */
  section: "setup" | "loadout" | "counts" | "details";
  csvHeading: string;
  /** Hidden until a player turns it on. */
  isOptIn?: true;
}

export interface ReferenceSpec extends BaseSpec {
  list: CatalogueList;
  slot?: GearSlot;
  /** Defaults to `list`. */
  dimension?: Dimension;
}

export interface NumberSpec {
  min: number;
  max: number;
  decimalPlaces: number;
}

export type FieldSpec =
  | (ReferenceSpec & { kind: "item"; isRequired?: true })
  | (ReferenceSpec & { kind: "items"; maxCount: number; allowsDuplicates: boolean })
  | (BaseSpec & NumberSpec & { kind: "number" })
  | (BaseSpec & { kind: "text"; maxLength: number });

const GEAR = { kind: "item", section: "loadout", list: "gear" } as const;
const COUNT = { kind: "number", section: "counts", min: 0, max: 99, decimalPlaces: 0 } as const;

/** In the order of an exported CSV file's columns, so a new field goes last. */
export const FIELD_SPECS = {
  stageId: {
    kind: "item",
    section: "setup",
    list: "stages",
    csvHeading: "Stage",
    isRequired: true,
  },
  ruleId: { kind: "item", section: "setup", list: "rules", csvHeading: "Rule" },
  weaponId: { kind: "item", section: "loadout", list: "weapons", csvHeading: "Weapon" },
  headId: { ...GEAR, slot: "head", csvHeading: "Head" },
  clothingId: { ...GEAR, slot: "clothing", csvHeading: "Clothing" },
  shoesId: { ...GEAR, slot: "shoes", csvHeading: "Shoes" },
  splats: { ...COUNT, csvHeading: "Splats" },
  assists: { ...COUNT, csvHeading: "Assists" },
  deaths: { ...COUNT, csvHeading: "Deaths" },
  specials: { ...COUNT, csvHeading: "Specials" },
  points: { ...COUNT, section: "details", max: 9999, csvHeading: "Points" },
  note: { kind: "text", section: "details", maxLength: 200, csvHeading: "Note" },
  lobbyId: { kind: "item", section: "setup", list: "lobbies", csvHeading: "Lobby", isOptIn: true },
  power: {
    kind: "number",
    section: "details",
    min: -9999.9,
    max: 9999.9,
    decimalPlaces: 1,
    csvHeading: "Power",
    isOptIn: true,
  },
  tagIds: {
    kind: "items",
    section: "details",
    list: "tags",
    maxCount: 8,
    allowsDuplicates: false,
    csvHeading: "Tags",
    isOptIn: true,
  },
  opponentWeaponIds: {
    kind: "items",
    section: "details",
    list: "weapons",
    dimension: "opponents",
    maxCount: 4,
    allowsDuplicates: true,
    csvHeading: "Opponents",
    isOptIn: true,
  },
} as const satisfies Record<string, FieldSpec>;

export type MatchField = keyof typeof FIELD_SPECS;

/** The fields whose description has the members of `Pattern`. */
type FieldWith<Pattern> = {
  [Field in MatchField]: (typeof FIELD_SPECS)[Field] extends Pattern ? Field : never;
}[MatchField];

export const MATCH_FIELDS = Object.keys(FIELD_SPECS) as MatchField[];

export const getFieldSpec = (field: MatchField): FieldSpec => FIELD_SPECS[field];

export const listFieldsWith = <const Pattern extends Partial<BaseSpec & Pick<FieldSpec, "kind">>>(
  pattern: Pattern,
) =>
  MATCH_FIELDS.filter((field) =>
    Object.entries(pattern).every(([key, value]) => Reflect.get(FIELD_SPECS[field], key) === value),
  ) as FieldWith<Pattern>[];

export const SINGLE_ITEM_FIELDS = listFieldsWith({ kind: "item" });
export const MULTI_ITEM_FIELDS = listFieldsWith({ kind: "items" });
export const NUMBER_FIELDS = listFieldsWith({ kind: "number" });
export const FREE_TEXT_FIELDS = listFieldsWith({ kind: "text" });
export const LOADOUT_FIELDS = listFieldsWith({ section: "loadout" });
export const OPT_IN_FIELDS = listFieldsWith({ isOptIn: true });
/** The fields that refer to catalogue items. */
export const REFERENCE_FIELDS = [...SINGLE_ITEM_FIELDS, ...MULTI_ITEM_FIELDS];

export const PLAIN_VALUE_FIELDS = [...NUMBER_FIELDS, ...FREE_TEXT_FIELDS];

export type SingleItemField = (typeof SINGLE_ITEM_FIELDS)[number];
export type MultiItemField = (typeof MULTI_ITEM_FIELDS)[number];
export type NumberField = (typeof NUMBER_FIELDS)[number];
export type FreeTextField = (typeof FREE_TEXT_FIELDS)[number];
export type OptInField = (typeof OPT_IN_FIELDS)[number];
export type ReferenceField = SingleItemField | MultiItemField;

/** A value for every field, whose type goes by the field's kind. */
export type FieldRecord<Item, Items, Numeric, FreeText> = Record<SingleItemField, Item> &
  Record<MultiItemField, Items> &
  Record<NumberField, Numeric> &
  Record<FreeTextField, FreeText>;

export type FieldValues = FieldRecord<
  string | null,
  readonly string[],
  number | null,
  string | null
>;
export type FieldValue = FieldValues[MatchField];

/** Builds a `FieldRecord` from one function per kind of field. */
export const createFieldRecord = <Item, Items, Numeric, FreeText>(getValue: {
  item: (field: SingleItemField) => Item;
  items: (field: MultiItemField) => Items;
  number: (field: NumberField) => Numeric;
  text: (field: FreeTextField) => FreeText;
}) =>
  createRecord(MATCH_FIELDS, (field) =>
    getValue[FIELD_SPECS[field].kind](field as never),
  ) as FieldRecord<Item, Items, Numeric, FreeText>;

export const NO_ITEMS: readonly string[] = [];

export const BLANK_FIELD_VALUES: FieldValues = createFieldRecord({
  item: () => null,
  items: () => NO_ITEMS,
  number: () => null,
  text: () => null,
});

export const isBlankValue = (value: FieldValue): boolean =>
  value === null || (typeof value === "object" && value.length === 0);

/** The ids in the value of a reference field. */
export const listValueIds = (value: FieldValues[ReferenceField] | undefined): readonly string[] =>
  typeof value === "string" ? [value] : (value ?? NO_ITEMS);

export const getReferenceSpec = (field: ReferenceField): ReferenceSpec => FIELD_SPECS[field];

export const FIELDS_BY_DIMENSION = createRecord(DIMENSIONS, (dimension) =>
  REFERENCE_FIELDS.filter((field) => {
    const spec = getReferenceSpec(field);
    return (spec.dimension ?? spec.list) === dimension;
  }),
);

export const getDimensionList = (dimension: Dimension): CatalogueList =>
  FIELD_SPECS[FIELDS_BY_DIMENSION[dimension][0]].list;

/** Whether one match can have several items of `dimension`. */
export const isMultiValued = (dimension: Dimension): boolean => {
  const fields = FIELDS_BY_DIMENSION[dimension];
  return fields.length > 1 || FIELD_SPECS[fields[0]].kind === "items";
};

/** Every field that refers to `list`, in whichever dimension. */
export const listFieldsOfList = (list: CatalogueList): ReferenceField[] =>
  REFERENCE_FIELDS.filter((field) => FIELD_SPECS[field].list === list);
