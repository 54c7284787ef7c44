import { type Database, countAllMatches } from "../../models/database";
import { MAX_ITEMS_PER_LIST, MAX_MATCHES } from "../../models/rules/limits";
import type { FileError } from "../../models/services/fileErrors";
import type { UnknownName } from "./NameResolver";
import { addNames, listUsedNames } from "./applyPlan";
import type { ImportPlan, PlannedRow } from "./planImport";

/** The counts that an import would take past their limits. The commit checks the sizes too. */
export const findImportLimitError = (
  database: Database,
  plan: ImportPlan,
  addedRows: PlannedRow[],
): FileError | undefined => {
  if (addedRows.length > 0 && countAllMatches(database) + addedRows.length > MAX_MATCHES)
    return { code: "tooManyMatches" };
  const overfillsList = (names: UnknownName[]) =>
    Object.values(addNames(database, names)).some((items) => items.length > MAX_ITEMS_PER_LIST);
  const hasTooManyItems =
    overfillsList(plan.unknownNames) &&
    overfillsList(
      listUsedNames(
        plan.unknownNames,
        addedRows.map((row) => row.values),
      ),
    );
  return hasTooManyItems ? { code: "tooManyItems" } : undefined;
};
