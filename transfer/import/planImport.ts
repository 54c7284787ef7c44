import type { Database } from "../../models/database";
import type { MatchValues, Outcome } from "../../models/entities/entities";
import { mapReferences } from "../../models/entities/references";
import { createDateOnlyTime } from "../../models/history/playedTime";
import type { DayNumber } from "../../utils/calendar";
import {
  type ProgressListener,
  processInBatches,
  processInSequence,
  scaleProgress,
} from "../../utils/progress";
import {
  type Candidate,
  type Counterpart,
  type Pairing,
  loadCounterparts,
} from "../duplicates/counterpart";
import { pairRows } from "../duplicates/pairRows";
import { NameResolver, type UnknownName } from "./NameResolver";
import { bindFingerprint } from "./fingerprint";
import { removeLobbySuffix } from "./ruleSuffix";
import type { SourceRow } from "./sourceRow";

/** What the user supplies to add a rejected row anyway. */
export interface RowCorrection {
  outcome?: Outcome;
  stageName?: string;
  day?: DayNumber;
}

export interface PlanChoices {
  /** By `SourceRow.player`. Rows without a player are not imported. */
  playerIds: ReadonlyMap<string, string | null | undefined>;
  /** Existing items by `UnknownName.key`. */
  nameTargetIds?: ReadonlyMap<string, string | undefined>;
  /** By `PlannedRow.key`. */
  corrections?: ReadonlyMap<string, RowCorrection>;
  removesLobbySuffixes?: boolean;
}

export type RowStatus = Pairing["status"] | "new" | "duplicate" | "rejected";

/** The `values` of a rejected row hold placeholders for whatever it lacks. */
export interface PlannedRow extends Candidate, Counterpart {
  /** Identifies the row across plans. */
  key: string;
  source: SourceRow;
  status: RowStatus;
  pairing?: Pairing;
}

export interface ImportPlan {
  rows: PlannedRow[];
  unknownNames: UnknownName[];
}

const applyCorrection = (row: SourceRow, { outcome, stageName, day }: RowCorrection): SourceRow => {
  const time = row.time ?? (day === undefined ? null : createDateOnlyTime(day, Date.now()));
  const fields = { ...row.fields, stageId: row.fields.stageId ?? stageName ?? null };
  const corrected = {
    ...row,
    time,
    fields,
    outcome: row.outcome ?? outcome ?? null,
    rejection: undefined,
    isDuplicate: false,
  };
  return time && fields.stageId && corrected.outcome ? corrected : row;
};

const pickRequiredValues = ({ playedAt, playedOn, outcome, stageId }: MatchValues) => ({
  playedAt,
  playedOn,
  outcome,
  stageId,
});

const getInitialStatus = (row: SourceRow): RowStatus => {
  if (row.rejection) return "rejected";
  return row.isDuplicate ? "duplicate" : "new";
};

const planRow = (
  row: SourceRow,
  playerId: string,
  choices: PlanChoices,
  resolver: NameResolver,
): PlannedRow => {
  const key = `${row.origin.name}:${row.origin.line}:${row.fingerprint}`;
  const correction = row.rejection && choices.corrections?.get(key);
  const source = correction ? applyCorrection(row, correction) : row;
  const names = choices.removesLobbySuffixes
    ? { ...source.fields, ruleId: removeLobbySuffix(source.fields) }
    : source.fields;
  const fields = mapReferences(names, resolver.resolveName);
  const fingerprint = bindFingerprint(source.fingerprint, playerId);
  const status = getInitialStatus(source);
  const { playedAt = 0, playedOn = null } = source.time ?? {};
  return {
    key,
    source,
    status,
    values: {
      ...fields,
      playerId,
      playedAt,
      playedOn,
      outcome: source.outcome ?? "lose",
      stageId: fields.stageId ?? "",
    },
    fingerprint,
    fingerprints: [fingerprint],
    durationMs: source.durationMs,
    needsExactMatch: status !== "new",
  };
};

/** Works out which rows of `sources` are new. A source is a sheet, or the battles of one format. */
export const planImport = async (
  database: Database,
  sources: SourceRow[][],
  choices: PlanChoices,
  createId: () => string,
  onProgress?: ProgressListener,
): Promise<ImportPlan> => {
  const resolver = new NameResolver(database, choices.nameTargetIds ?? new Map(), createId);
  const planSource = async (rows: SourceRow[], onSourceProgress?: ProgressListener) => {
    const plannedRows: PlannedRow[] = [];
    const addRow = (row: SourceRow) => {
      // The cells of a rejected row may be out of place, so it need not name a player.
      const playerId = choices.playerIds.has(row.player)
        ? choices.playerIds.get(row.player)
        : database.appState.activePlayerId;
      if (playerId) plannedRows.push(planRow(row, playerId, choices, resolver));
    };
    await processInBatches(rows, addRow, onSourceProgress);
    return plannedRows;
  };
  const plannedSources = await processInSequence(
    sources,
    planSource,
    scaleProgress(onProgress, 0, 0.4),
  );
  const allRows = plannedSources.flat();
  const unknownNames = Array.from(resolver.unknownNames.values());
  const unknownItemIds = new Set(unknownNames.map(({ item }) => item.id));

  const counterparts = await loadCounterparts(
    database,
    allRows,
    scaleProgress(onProgress, 0.4, 0.6),
  );
  const pairSource = async (rows: PlannedRow[], onSourceProgress?: ProgressListener) => {
    const pairings = await pairRows(rows, counterparts, unknownItemIds, onSourceProgress);
    for (const row of rows) {
      row.pairing = pairings.get(row);
      // A rejected row that is known was once added with a correction, which its match holds.
      if (row.pairing && row.status === "rejected")
        row.values = { ...row.values, ...pickRequiredValues(row.pairing.counterpart.values) };
      row.status = row.pairing?.status ?? row.status;
      if (row.status === "new") counterparts.push(row);
    }
  };
  await processInSequence(plannedSources, pairSource, scaleProgress(onProgress, 0.6, 1));
  return { rows: allRows, unknownNames };
};
