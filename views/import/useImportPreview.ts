import { useCallback, useMemo, useState } from "react";
import { addNames } from "../../transfer/import/applyPlan";
import { suggestPlayers } from "../../transfer/import/assignPlayers";
import { DEFAULT_DECISIONS, type Decision, summarizePlan } from "../../transfer/import/decisions";
import { findImportLimitError } from "../../transfer/import/importLimits";
import type { OpenedFiles } from "../../transfer/import/openFiles";
import {
  type ImportPlan,
  type PlannedRow,
  type RowCorrection,
  type RowStatus,
  planImport,
} from "../../transfer/import/planImport";
import { groupItems } from "../../utils/collections";
import type { ProgressListener } from "../../utils/progress";
import { useServices } from "../common/services";
import { useInitialDatabase } from "../common/storeHooks";
import { useMapState } from "./useMapState";
import { useSheetReadings } from "./useSheetReadings";
import { useTaskResult } from "./useTaskResult";

const EMPTY_PLAN: ImportPlan = { rows: [], unknownNames: [] };

// More distinct values than this mean that the column is not about who played.
const MAX_FILE_PLAYER_COUNT = 8;

/** The user's choices for importing `opened`, and what an import with them would do. */
export const useImportPreview = (opened: OpenedFiles) => {
  const { createId } = useServices();
  const database = useInitialDatabase();
  const sheets = useSheetReadings(opened);
  const [chosenPlayerIds, assignPlayer] = useMapState<string, string | null>();
  const [nameTargetIds, mapName] = useMapState<string, string | undefined>();
  const [corrections, correctRow] = useMapState<string, RowCorrection>();
  const [removesLobbySuffixes, setRemovesLobbySuffixes] = useState(false);
  const [decisions, setDecisions] = useState(DEFAULT_DECISIONS);

  const { readings } = sheets;
  const sources = useMemo(
    () => [...opened.battleSources, ...readings.map((reading) => reading.rows ?? [])],
    [opened, readings],
  );
  const suggestedPlayerIds = useMemo(() => suggestPlayers(database, sources), [database, sources]);
  const hasTooManyPlayers = suggestedPlayerIds.size > MAX_FILE_PLAYER_COUNT;
  // A null id leaves the rows out, and an undefined one awaits the user's choice.
  const playerIds = useMemo(
    () =>
      new Map(
        Array.from(hasTooManyPlayers ? [] : suggestedPlayerIds, ([name, id]) => [
          name,
          chosenPlayerIds.has(name) ? chosenPlayerIds.get(name) : id,
        ]),
      ),
    [suggestedPlayerIds, hasTooManyPlayers, chosenPlayerIds],
  );

  const planTask = useTaskResult(
    useCallback(
      (onProgress: ProgressListener) =>
        planImport(
          database,
          sources,
          { playerIds, nameTargetIds, corrections, removesLobbySuffixes },
          createId,
          onProgress,
        ),
      [database, sources, playerIds, nameTargetIds, corrections, removesLobbySuffixes, createId],
    ),
  );
  const plan = planTask.value ?? EMPTY_PLAN;
  const rowsByStatus = useMemo(() => groupItems(plan.rows, (row) => row.status), [plan]);
  const summary = useMemo(() => summarizePlan(plan, decisions), [plan, decisions]);
  const hasUnassignedPlayer = Array.from(playerIds.values()).includes(undefined);

  const decideAll = (status: RowStatus, decision: Decision) => {
    const byRow = new Map(decisions.byRow);
    for (const row of rowsByStatus.get(status) ?? []) byRow.delete(row.key);
    setDecisions({ byStatus: { ...decisions.byStatus, [status]: decision }, byRow });
  };

  return {
    ...summary,
    opened,
    database,
    /** With the names that the files would add. */
    catalogue: useMemo(() => addNames(database, plan.unknownNames), [database, plan]),
    sheets,
    plan,
    rowsByStatus,
    playerIds,
    decisions,
    removesLobbySuffixes,
    hasSeveralSources: opened.fileNames.length > 1 || sheets.chosenSheets.length > 1,
    hasTooManyPlayers,
    hasUnassignedPlayer,
    hasOpenQuestion:
      hasUnassignedPlayer || !summary.isDecided || readings.some((reading) => !reading.rows),
    error:
      sheets.task.error ??
      planTask.error ??
      findImportLimitError(database, plan, summary.addedRows),
    isRunning: sheets.task.isRunning || planTask.isRunning,
    progress: sheets.task.isRunning ? 0.7 * sheets.task.fraction : 0.7 + 0.3 * planTask.fraction,
    assignPlayer,
    mapName,
    correctRow,
    setRemovesLobbySuffixes,
    decideAll,
    decideRow: (row: PlannedRow, decision: Decision) =>
      setDecisions({ ...decisions, byRow: new Map(decisions.byRow).set(row.key, decision) }),
  };
};

export type ImportPreview = ReturnType<typeof useImportPreview>;
