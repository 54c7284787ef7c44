import type { ComparedField } from "../duplicates/counterpart";
import type { ImportPlan, PlannedRow, RowStatus } from "./planImport";

/** "skip" and "update" both take a paired row to be its counterpart, and fill in that one's blanks. */
export type Decision = "add" | "skip" | "update";

export interface Decisions {
  byStatus: Partial<Record<RowStatus, Decision>>;
  /** By `PlannedRow.key`. These override `byStatus`. */
  byRow: ReadonlyMap<string, Decision>;
}

/** Changed and similar rows have no default: the user is asked. */
export const DEFAULT_DECISIONS: Decisions = {
  byStatus: { new: "add", known: "skip", duplicate: "skip" },
  byRow: new Map(),
};

export const getDecision = (
  row: PlannedRow,
  { byStatus, byRow }: Decisions,
): Decision | undefined =>
  row.status === "rejected" ? "skip" : (byRow.get(row.key) ?? byStatus[row.status]);

/** The fields that `row` writes into its counterpart. */
export const listUpdatedFields = (
  { pairing }: PlannedRow,
  decision: Decision | undefined,
): ComparedField[] => {
  if (!pairing || decision === "add" || decision === undefined) return [];
  return decision === "update" ? [...pairing.additions, ...pairing.conflicts] : pairing.additions;
};

export const summarizePlan = ({ rows }: ImportPlan, decisions: Decisions) => ({
  addedRows: rows.filter((row) => getDecision(row, decisions) === "add"),
  updatedRows: rows.filter(
    (row) =>
      row.pairing?.counterpart.stored &&
      listUpdatedFields(row, getDecision(row, decisions)).length > 0,
  ),
  isDecided: rows.every((row) => getDecision(row, decisions) !== undefined),
});
