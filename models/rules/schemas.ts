import * as v from "@badrap/valita";
import { createRecord } from "../../utils/collections";
import { DOCUMENT_NAMES, type DocumentName, type Documents, EMPTY_DOCUMENTS } from "../database";
import { type CatalogueItem, PLAYER_SLOTS } from "../entities/entities";
import {
  CATALOGUE_LISTS,
  type CatalogueList,
  GEAR_SLOTS,
  LOADOUT_FIELDS,
  OPT_IN_FIELDS,
} from "../entities/matchFields";
import { MAX_ALIASES_PER_ITEM, MAX_TEXT_LENGTHS } from "./limits";
import { isValidId, parseText } from "./validation";

export type ListName = {
  [Name in DocumentName]: Documents[Name] extends unknown[] ? Name : never;
}[DocumentName];

/** Unknown keys are ignored. */
export const PARSE_OPTIONS = { mode: "strip" } as const;

export const createEnumSchema = <const Value>(values: readonly Value[]) =>
  v.unknown().assert((value): value is Value => values.some((option) => option === value));

export const idSchema = v.string().assert(isValidId);
const optionalIdSchema = idSchema.nullable().optional(() => null);

export const appStateSchema = v.object({ activePlayerId: idSchema });

const createTextSchema = (maxLength: number) =>
  v
    .string()
    .map((text) => text.trim())
    .assert((text) => parseText(text, maxLength).ok);

const createItemSchema = (list: CatalogueList): v.Type<CatalogueItem> => {
  const nameSchema = createTextSchema(MAX_TEXT_LENGTHS[list]);
  const itemSchema = v.object({
    id: idSchema,
    name: nameSchema,
    archived: v.boolean(),
    aliases: v
      .array(nameSchema)
      .assert((aliases) => aliases.length <= MAX_ALIASES_PER_ITEM)
      .optional(),
  });
  return list === "gear" ? itemSchema.extend({ slot: createEnumSchema(GEAR_SLOTS) }) : itemSchema;
};

/**
 * The schema of one entry of each list. `timeSchema` reads the source's time format. A member that
 * format 1 lacks has a default here.
 */
export const createEntrySchemas = (
  timeSchema: v.Type<number>,
): { [Name in ListName]: v.Type<Documents[Name][number]> } => {
  const setupSchema = v.object({
    playerId: idSchema,
    lobbyId: optionalIdSchema,
    ruleId: optionalIdSchema,
    stageId: optionalIdSchema,
    secondStageId: optionalIdSchema,
    updatedAt: timeSchema,
  });
  return {
    players: v.object({
      id: idSchema,
      slot: createEnumSchema(PLAYER_SLOTS),
      name: createTextSchema(MAX_TEXT_LENGTHS.player),
      activePresetId: optionalIdSchema,
      trackedFields: v
        .array(createEnumSchema(OPT_IN_FIELDS))
        .nullable(() => [])
        .optional(() => []),
      createdAt: timeSchema,
    }),
    ...createRecord(CATALOGUE_LISTS, createItemSchema),
    currentSetups: setupSchema,
    lobbySetups: setupSchema,
    presets: v.object({
      id: idSchema,
      playerId: idSchema,
      name: createTextSchema(MAX_TEXT_LENGTHS.preset),
      ...createRecord(LOADOUT_FIELDS, () => optionalIdSchema),
      updatedAt: timeSchema,
    }),
    stageNotes: v.object({
      playerId: idSchema,
      ruleId: optionalIdSchema,
      stageId: idSchema,
      text: createTextSchema(MAX_TEXT_LENGTHS.stageNote),
      updatedAt: timeSchema,
    }),
  };
};

export const LIST_NAMES = DOCUMENT_NAMES.filter((name): name is ListName =>
  Array.isArray(EMPTY_DOCUMENTS[name]),
);
