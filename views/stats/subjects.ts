import * as v from "@badrap/valita";
import { formatDate, formatDateRange, translate } from "../../i18n";
import { type Catalogue, findDimensionItem } from "../../models/entities/catalogue";
import { MAX_TIMESTAMP } from "../../models/rules/limits";
import { createEnumSchema } from "../../models/rules/schemas";
import { type DimensionItem, type MatchFilter, narrowFilter } from "../../stats/filter";
import { toCustomPeriod } from "../../stats/period";
import {
  CALENDAR_UNITS,
  type CalendarUnit,
  type TimeRange,
  getCalendarRange,
} from "../../utils/calendar";
import { formatGearSlot } from "../common/labels";
import { dimensionItemSchema, filterSchema } from "../filters/filterSchema";

/** A day, week, month or season, cut to the filter's period. */
export interface PeriodSubject {
  unit: CalendarUnit;
  range: TimeRange;
}

/** What one row of a table is about. */
export type Subject = DimensionItem | PeriodSubject;

export interface Breakdown {
  subject: Subject;
  parentFilter: MatchFilter;
}

const timeSchema = v.number().assert((time) => Math.abs(time) <= 2 * MAX_TIMESTAMP);

export const breakdownSchema: v.Type<Breakdown> = v.object({
  subject: v.union(
    dimensionItemSchema,
    v.object({
      unit: createEnumSchema(CALENDAR_UNITS),
      range: v.object({ start: timeSchema, end: timeSchema }),
    }),
  ),
  parentFilter: filterSchema,
});

export const getSubjectKey = (subject: Subject) =>
  String("dimension" in subject ? subject.id : subject.range.start);

export const formatPeriodSubject = ({ unit, range: { start, end } }: PeriodSubject): string => {
  const wholeRange = getCalendarRange(start, unit);
  if (unit === "day" || start > wholeRange.start || end < wholeRange.end)
    return formatDateRange(start, end - 1);
  if (unit === "week") return translate("stats.weekOf", { date: formatDate(start, "date") });
  return (unit === "month" ? [start] : [start, end - 1])
    .map((time) => formatDate(time, "yearAndMonth"))
    .join(" – ");
};

export const describeSubject = (catalogue: Catalogue, subject: Subject) => {
  if ("unit" in subject) return { name: formatPeriodSubject(subject), details: [] };
  const item = findDimensionItem(catalogue, subject.dimension, subject.id);
  return {
    name: item?.name ?? translate("common.notSet"),
    details: [item && formatGearSlot(item), item?.archived && translate("catalogue.archived")],
  };
};

export const getBreakdownFilter = ({ subject, parentFilter }: Breakdown): MatchFilter =>
  "dimension" in subject
    ? narrowFilter(parentFilter, subject)
    : { ...parentFilter, period: toCustomPeriod(subject.range) };
