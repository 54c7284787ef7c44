import * as v from "@badrap/valita";
import { router } from "expo-router";
import { formatDate, translate } from "../../i18n";
import { type Catalogue, findDimensionItem } from "../../models/entities/catalogue";
import { OUTCOMES } from "../../models/entities/entities";
import { DIMENSIONS } from "../../models/entities/matchFields";
import { createEnumSchema } from "../../models/rules/schemas";
import { isValidTimestamp } from "../../models/rules/validation";
import { type DimensionItem, type MatchFilter, narrowFilter } from "../../stats/filter";
import { RELATIVE_PERIODS, intersectPeriod } from "../../stats/period";
import type { Totals } from "../../stats/totals";
import { CALENDAR_UNITS, type CalendarUnit, DAY_MS, getCalendarRange } from "../../utils/calendar";
import { createRecord } from "../../utils/collections";
import { parseJson } from "../../utils/text";
import { formatGearSlot, getRuleColor } from "../common/labels";
import type { FilteredMatches } from "../filters/useFilteredMatches";

/** What one row of a table is about: an item, or a day, week or month. */
export type Subject = DimensionItem | { unit: CalendarUnit; start: number };

export interface Breakdown {
  subject: Subject;
  parentFilter: MatchFilter;
}

const itemIdSchema = v.string().nullable();
const itemSchema = v.object({ dimension: createEnumSchema(DIMENSIONS), id: itemIdSchema });
const daySchema = v.number().assert((day) => isValidTimestamp(day * DAY_MS));

const breakdownSchema: v.Type<Breakdown> = v.object({
  subject: v.union(
    itemSchema,
    v.object({
      unit: createEnumSchema(CALENDAR_UNITS),
      start: v.number().assert(isValidTimestamp),
    }),
  ),
  parentFilter: v.object({
    ...createRecord(DIMENSIONS, () => v.array(itemIdSchema)),
    requiredItems: v.array(itemSchema),
    outcome: createEnumSchema([...OUTCOMES, null]),
    noteQuery: v.string(),
    period: v.union(
      createEnumSchema(RELATIVE_PERIODS),
      v.object({ firstDay: daySchema, lastDay: daySchema }),
    ),
  }),
});

export interface TableEntry {
  subject: Subject;
  totals: Totals;
}

export const getSubjectKey = (subject: Subject) =>
  String("dimension" in subject ? subject.id : subject.start);

const formatPeriodStart = ({ unit, start }: Extract<Subject, { unit: string }>) => {
  if (unit === "week") return translate("stats.weekOf", { date: formatDate(start, "date") });
  if (unit === "season")
    return [start, getCalendarRange(start, unit).end - 1]
      .map((time) => formatDate(time, "yearAndMonth"))
      .join(" – ");
  return formatDate(start, unit === "month" ? "yearAndMonth" : "date");
};

export const describeSubject = (catalogue: Catalogue, subject: Subject) => {
  if ("unit" in subject) return { name: formatPeriodStart(subject), details: [], color: undefined };
  const item = findDimensionItem(catalogue, subject.dimension, subject.id);
  return {
    name: item?.name ?? translate("common.notSet"),
    details: [item && formatGearSlot(item), item?.archived && translate("catalogue.archived")],
    color: getRuleColor(catalogue, subject.id),
  };
};

export const openBreakdown = ({ filter }: FilteredMatches, subject: Subject) => {
  const breakdown: Breakdown = { subject, parentFilter: filter };
  router.push({ pathname: "/breakdown", params: { of: JSON.stringify(breakdown) } });
};

export const parseBreakdown = (parameter: string): Breakdown | undefined => {
  const result = breakdownSchema.try(parseJson(parameter));
  return result.ok ? result.value : undefined;
};

export const getBreakdownFilter = ({ subject, parentFilter }: Breakdown, today: number) => {
  if ("dimension" in subject) return narrowFilter(parentFilter, subject);
  const range = getCalendarRange(subject.start, subject.unit);
  return { ...parentFilter, period: intersectPeriod(parentFilter.period, range, today) };
};
