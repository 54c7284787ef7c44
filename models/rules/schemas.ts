import { z } from "zod";
import { createRecord } from "../../utils/collections";
import { GEAR_SLOTS, LOADOUT_FIELDS, PLAYER_SLOTS } from "../entities/entities";
import { MAX_ITEMS_PER_LIST, MAX_TEXT_LENGTHS } from "./limits";
import { isValidId, parseText } from "./validation";

export const idSchema = z.custom<string>(isValidId);
const optionalIdSchema = idSchema.nullable().default(null);
const loadoutShape = createRecord(LOADOUT_FIELDS, () => optionalIdSchema);

const createNameSchema = (maxLength: number) =>
  z
    .string()
    .trim()
    .refine((name) => parseText(name, maxLength).ok);

const createItemSchema = (maxLength: number) =>
  z.object({ id: idSchema, name: createNameSchema(maxLength), archived: z.boolean() });

/** Schemas of the entity lists other than matches. `timeSchema` reads the source's time format. */
export const createListSchemas = (timeSchema: z.ZodType<number>) => ({
  players: z.array(
    z.object({
      id: idSchema,
      slot: z.literal(PLAYER_SLOTS),
      name: createNameSchema(MAX_TEXT_LENGTHS.player),
      activePresetId: optionalIdSchema,
      createdAt: timeSchema,
    }),
  ),
  rules: z.array(createItemSchema(MAX_TEXT_LENGTHS.rules)).max(MAX_ITEMS_PER_LIST),
  stages: z.array(createItemSchema(MAX_TEXT_LENGTHS.stages)).max(MAX_ITEMS_PER_LIST),
  weapons: z.array(createItemSchema(MAX_TEXT_LENGTHS.weapons)).max(MAX_ITEMS_PER_LIST),
  gear: z
    .array(createItemSchema(MAX_TEXT_LENGTHS.gear).extend({ slot: z.enum(GEAR_SLOTS) }))
    .max(MAX_ITEMS_PER_LIST),
  currentSetups: z.array(
    z.object({
      playerId: idSchema,
      ruleId: optionalIdSchema,
      stageId: optionalIdSchema,
      secondStageId: optionalIdSchema,
      updatedAt: timeSchema,
    }),
  ),
  presets: z.array(
    z.object({
      id: idSchema,
      playerId: idSchema,
      name: createNameSchema(MAX_TEXT_LENGTHS.preset),
      ...loadoutShape,
      updatedAt: timeSchema,
    }),
  ),
});
