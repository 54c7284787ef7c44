import * as v from "@badrap/valita";
import { OUTCOMES } from "../../models/entities/entities";
import { DIMENSIONS } from "../../models/entities/matchFields";
import { createEnumSchema } from "../../models/rules/schemas";
import { isValidTimestamp } from "../../models/rules/validation";
import type { MatchFilter } from "../../stats/filter";
import { RELATIVE_PERIODS } from "../../stats/period";
import { DAY_MS } from "../../utils/calendar";
import { createRecord } from "../../utils/collections";

const itemIdSchema = v.string().nullable();
const daySchema = v.number().assert((day) => isValidTimestamp(day * DAY_MS));

export const dimensionItemSchema = v.object({
  dimension: createEnumSchema(DIMENSIONS),
  id: itemIdSchema,
});

/** For a filter that arrives as a route's parameter. */
export const filterSchema: v.Type<MatchFilter> = v.object({
  ...createRecord(DIMENSIONS, () => v.array(itemIdSchema)),
  requiredItems: v.array(dimensionItemSchema),
  outcome: createEnumSchema([...OUTCOMES, null]),
  noteQuery: v.string(),
  period: v.union(
    createEnumSchema(RELATIVE_PERIODS),
    v.object({ firstDay: daySchema, lastDay: daySchema }),
  ),
});
