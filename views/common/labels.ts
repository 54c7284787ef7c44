import { assignRuleInks } from "../../components";
import { formatDate, formatDecimal, translate } from "../../i18n";
import { type Catalogue, findFieldItem } from "../../models/entities/catalogue";
import type { CatalogueItem, Loadout, PlayedTime } from "../../models/entities/entities";
import { LOADOUT_FIELDS, type ReferenceField } from "../../models/entities/matchFields";
import type { InputError } from "../../models/rules/validation";
import { getDayNumber } from "../../utils/calendar";
import type { Result } from "../../utils/result";

/** The name of `item`, marked if it is archived. */
export const formatItemName = (item: CatalogueItem): string =>
  item.archived
    ? translate("common.annotated", {
        name: item.name,
        annotation: translate("catalogue.archived"),
      })
    : item.name;

export const formatGearSlot = (item: CatalogueItem): string | undefined =>
  item.slot && translate(`field.${item.slot}Id`);

export const listReferenceNames = (
  catalogue: Catalogue,
  field: ReferenceField,
  ids: readonly string[],
): string[] => ids.flatMap((id) => findFieldItem(catalogue, field, id) ?? []).map(formatItemName);

/** The names of the weapon and gear that `loadout` has, weapon first. */
export const listLoadoutNames = (catalogue: Catalogue, loadout: Loadout): string[] =>
  LOADOUT_FIELDS.flatMap((field) => findFieldItem(catalogue, field, loadout[field]) ?? []).map(
    formatItemName,
  );

/** Returns undefined unless `id` is a rule's. */
export const getRuleInk = (catalogue: Catalogue, id: string | null | undefined) =>
  id ? assignRuleInks(catalogue.rules).get(id) : undefined;

export const getRuleColor = (catalogue: Catalogue, id: string | null | undefined) =>
  getRuleInk(catalogue, id)?.fill;

export const formatPlayedTime = ({ playedAt, playedOn }: PlayedTime): string =>
  formatDate(playedAt, playedOn === null ? "dateAndTime" : "date");

// A bound is shown as it would be typed.
const formatBound = (bound: number) => formatDecimal(bound, Number.isInteger(bound) ? 0 : 1);

export const describeInputError = (error: InputError): string =>
  "max" in error
    ? translate(`inputError.${error.code}`, {
        min: formatBound("min" in error ? error.min : 0),
        max: formatBound(error.max),
      })
    : translate(`inputError.${error.code}`);

/** The message to show beside a field. An empty required field has none: it only disables Save. */
export const getFieldError = (result: Result<unknown, InputError>): string | undefined =>
  result.ok || result.error.code === "required" ? undefined : describeInputError(result.error);

/** For the middle of a sentence. */
export const formatRelativeDay = (time: number, today: number): string => {
  const age = getDayNumber(today) - getDayNumber(time);
  if (age === 0 || age === 1)
    return translate(age === 0 ? "common.todayInSentence" : "common.yesterdayInSentence");
  return formatDate(time, "date");
};
