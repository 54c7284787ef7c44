import { router } from "expo-router";
import { z } from "zod";
import { formatDate, translate } from "../../i18n";
import { CATALOGUE_LISTS, type Catalogue, findItem } from "../../models/entities/catalogue";
import { narrowFilter } from "../../stats/filter";
import { RELATIVE_PERIODS, intersectPeriod } from "../../stats/period";
import type { Totals } from "../../stats/totals";
import { CALENDAR_UNITS, getCalendarRange } from "../../utils/calendar";
import { createRecord } from "../../utils/collections";
import { parseJson } from "../../utils/text";
import { formatGearSlot, getRuleColor } from "../common/labels";
import type { FilteredMatches } from "../filters/useFilteredMatches";

const itemIdSchema = z.string().nullable();
const timeSchema = z.number().refine((time) => !Number.isNaN(new Date(time).getTime()));

const breakdownSchema = z.object({
  subject: z.union([
    z.object({ list: z.enum(CATALOGUE_LISTS), id: itemIdSchema }),
    z.object({ unit: z.enum(CALENDAR_UNITS), start: timeSchema }),
  ]),
  parentFilter: z.object({
    ...createRecord([...CATALOGUE_LISTS, "requiredGear"] as const, () => z.array(itemIdSchema)),
    period: z.union([
      z.enum(RELATIVE_PERIODS),
      z.object({ firstDay: timeSchema, lastDay: timeSchema }),
    ]),
  }),
});

export type Breakdown = z.infer<typeof breakdownSchema>;

/** What one row of a table is about: a catalogue item, or a day, week or month. */
export type Subject = Breakdown["subject"];

export interface TableEntry {
  subject: Subject;
  totals: Totals;
}

export const getSubjectKey = (subject: Subject) =>
  String("list" in subject ? subject.id : subject.start);

const formatPeriodStart = ({ unit, start }: Extract<Subject, { unit: string }>) => {
  if (unit === "week") return translate("stats.weekOf", { date: formatDate(start, "date") });
  return formatDate(start, unit === "month" ? "yearAndMonth" : "date");
};

export const describeSubject = (catalogue: Catalogue, subject: Subject) => {
  if ("unit" in subject) return { name: formatPeriodStart(subject), details: [], color: undefined };
  const item = findItem(catalogue[subject.list], subject.id);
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

export const parseBreakdown = (parameter: string): Breakdown | undefined =>
  breakdownSchema.safeParse(parseJson(parameter)).data;

export const getBreakdownFilter = ({ subject, parentFilter }: Breakdown, today: number) => {
  if ("list" in subject) return narrowFilter(parentFilter, subject.list, subject.id);
  const range = getCalendarRange(subject.start, subject.unit);
  return { ...parentFilter, period: intersectPeriod(parentFilter.period, range, today) };
};
