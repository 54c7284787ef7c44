import { formatLabelled, joinDetails, joinList, translate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import type { MatchValues } from "../../models/entities/entities";
import { REFERENCE_FIELDS, listValueIds } from "../../models/entities/matchFields";
import type { ComparedField } from "../../transfer/duplicates/counterpart";
import type { PlannedRow } from "../../transfer/import/planImport";
import type { SourceRow } from "../../transfer/import/sourceRow";
import { createExcerpt } from "../../utils/text";
import { formatPlayedTime, listReferenceNames } from "../common/labels";

const formatFieldValue = (
  catalogue: Catalogue,
  match: MatchValues,
  field: ComparedField,
): string => {
  if (field === "playedAt") return formatPlayedTime(match);
  if (field === "outcome") return translate(`outcome.${match.outcome}`);
  const referenceField = REFERENCE_FIELDS.find((candidate) => candidate === field);
  const text = referenceField
    ? joinList(listReferenceNames(catalogue, referenceField, listValueIds(match[referenceField])))
    : String(match[field] ?? "");
  return createExcerpt(text) || translate("common.notSet");
};

/** Such as "Splats: 5 → 7". Empty if the row and its counterpart agree. */
export const describeChanges = (catalogue: Catalogue, { pairing, values }: PlannedRow): string => {
  if (!pairing) return "";
  const describeChange = (field: ComparedField) =>
    formatLabelled(
      translate(`field.${field}`),
      [pairing.counterpart.values, values]
        .map((match) => formatFieldValue(catalogue, match, field))
        .join(" → "),
    );
  return joinDetails([...pairing.conflicts, ...pairing.additions].map(describeChange));
};

/** As much of the match as could be read. */
export const describeSourceRow = ({ outcome, fields, time }: SourceRow): string =>
  joinDetails([
    outcome && translate(`outcome.${outcome}`),
    fields.stageId,
    time && formatPlayedTime(time),
  ]);
