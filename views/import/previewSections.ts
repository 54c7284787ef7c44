import { formatLabelled, joinDetails, translate } from "../../i18n";
import { findFieldItem, hasSelectableItems } from "../../models/entities/catalogue";
import { MATCH_FIELDS, REFERENCE_FIELDS } from "../../models/entities/matchFields";
import type { UnknownName } from "../../transfer/import/NameResolver";
import { listUsedNames } from "../../transfer/import/applyPlan";
import type { ImportPlan, PlannedRow, RowStatus } from "../../transfer/import/planImport";
import { memoizeByReference } from "../../utils/memoize";
import { createExcerpt } from "../../utils/text";
import { formatItemName } from "../common/labels";
import { describeFileError, describeOrigin, describeProblem } from "../transfer/fileMessages";
import { listDecisionOptions } from "./decisionOptions";
import { describeChanges, describeSourceRow } from "./rowText";
import type { ImportPreview } from "./useImportPreview";

export interface PreviewEntry {
  title: string;
  subtitle?: string;
  /** What a tap opens. */
  target?: PlannedRow | UnknownName;
}

export interface PreviewSection {
  key: string;
  title: string;
  hint?: string;
  isOpenByDefault: boolean;
  count: number;
  /** Called only for the entries that are on screen. */
  getEntry(index: number): PreviewEntry;
}

const MAX_OPEN_SECTION_LENGTH = 10;

const createSection = <Item>(
  key: string,
  title: string,
  items: Item[],
  describeItem: (item: Item) => PreviewEntry,
  hint?: string,
): PreviewSection => ({
  key,
  title: translate("common.annotated", { name: title, annotation: items.length }),
  hint,
  isOpenByDefault: items.length <= MAX_OPEN_SECTION_LENGTH,
  count: items.length,
  getEntry: (index) => describeItem(items[index]),
});

export const getRowTitle = ({ source, status }: PlannedRow, preview: ImportPreview): string => {
  const place = describeOrigin(source.origin, preview.hasSeveralSources);
  return status === "rejected" && source.rejection
    ? formatLabelled(place, describeProblem(source.rejection))
    : place;
};

const listRelevantNames = memoizeByReference(({ rows, unknownNames }: ImportPlan) =>
  listUsedNames(
    unknownNames,
    rows
      .filter(
        ({ status, pairing }) =>
          status !== "rejected" && (status !== "known" || pairing?.additions.length),
      )
      .map((row) => row.values),
  ).sort((left, right) => MATCH_FIELDS.indexOf(left.field) - MATCH_FIELDS.indexOf(right.field)),
);

/** The lists below the questions: every row that is not simply added, and the new names. */
export const listPreviewSections = (preview: ImportPreview): PreviewSection[] => {
  const { plan, catalogue, decisions, rowsByStatus } = preview;
  const describeRow = (row: PlannedRow): PreviewEntry => {
    const decision = listDecisionOptions(row.status).find(
      ({ value }) => value === decisions.byRow.get(row.key),
    );
    return {
      title: getRowTitle(row, preview),
      subtitle: joinDetails([
        decision?.label,
        describeSourceRow(row.source),
        describeChanges(catalogue, row),
      ]),
      target: row,
    };
  };
  const describeName = (name: UnknownName): PreviewEntry => {
    const targetItem = findFieldItem(catalogue, name.field, name.targetId ?? null);
    return {
      title: formatLabelled(translate(`field.${name.field}`), formatItemName(name.item)),
      subtitle: targetItem && translate("import.mappedTo", { name: targetItem.name }),
      target: hasSelectableItems(preview.database, name.field) ? name : undefined,
    };
  };
  const createStatusSection = (status: Exclude<RowStatus, "new">) =>
    createSection(
      status,
      translate(`rowGroup.${status}`),
      rowsByStatus.get(status) ?? [],
      describeRow,
    );
  const names = listRelevantNames(plan);
  const canMapNames = REFERENCE_FIELDS.some(
    (field) =>
      hasSelectableItems(preview.database, field) && names.some((name) => name.field === field),
  );

  return [
    createStatusSection("changed"),
    createStatusSection("similar"),
    createSection(
      "names",
      translate("import.newNames"),
      names,
      describeName,
      canMapNames ? translate("import.mapHint") : undefined,
    ),
    createSection(
      "warnings",
      translate("rowGroup.warnings"),
      preview.addedRows.filter((row) => row.source.warnings.length > 0),
      (row) => ({
        title: getRowTitle(row, preview),
        subtitle: joinDetails(row.source.warnings.map(describeProblem)),
      }),
    ),
    createStatusSection("rejected"),
    createStatusSection("duplicate"),
    createStatusSection("known"),
    createSection(
      "files",
      translate("rowGroup.refusedFiles"),
      preview.opened.refusedFiles,
      ({ name, error }) => ({ title: createExcerpt(name), subtitle: describeFileError(error) }),
    ),
  ].filter((section) => section.count > 0);
};
