import { getLanguageTag, translate } from "../../../i18n";
import { CAPACITY_LIMITS, type CapacityLimit } from "../../../models/rules/limits";

export const describeLimit = (limit: CapacityLimit): string =>
  translate(`limit.${limit}`, { max: CAPACITY_LIMITS[limit].toLocaleString(getLanguageTag()) });
