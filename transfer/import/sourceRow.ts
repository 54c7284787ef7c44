import type { Outcome, PlayedTime } from "../../models/entities/entities";
import type { FieldValues, MatchField } from "../../models/entities/matchFields";
import type { Fingerprint } from "./fingerprint";

/** A result that is neither a win nor a loss. */
export type ExcludedOutcome = "draw" | "exemptedLoss" | "disconnection";

export type ProblemReason =
  | ExcludedOutcome
  | "unknownOutcome"
  | "missingStage"
  | "invalidDate"
  | "serialDate"
  | "invalidTime"
  | "invalidNumber"
  | "invalidText"
  | "textTooLong"
  | "extraCells"
  | "unbalancedQuote"
  | "invalidBattle";

export interface RowProblem {
  reason: ProblemReason;
  /** The offending cell, if one cell is the cause. */
  cell?: { field: MatchField | "outcome" | "playedAt" | "timeOfDay"; value: string };
}

export interface RowOrigin {
  /** Of the file, archive entry or sheet. */
  name: string;
  /** The line or, among several battles in a file, the position. */
  line?: number;
}

/** One row or battle, as every format's reader gives it. */
export interface SourceRow {
  origin: RowOrigin;
  fingerprint: Fingerprint;
  /** A name, or else a slot number. Empty if the file does not say whose match it is. */
  player: string;
  playerSlot: number | null;
  time: PlayedTime | null;
  durationMs: number | null;
  outcome: Outcome | null;
  /** With names in place of ids. */
  fields: FieldValues;
  /** Why the row is left out. */
  rejection?: RowProblem;
  /** The optional cells that could not be read. */
  warnings: readonly RowProblem[];
  /** True if an earlier row of the source is certainly the same match. */
  isDuplicate: boolean;
}

export const isOutcome = (value: unknown): value is Outcome => value === "win" || value === "lose";
