import { useCallback, useMemo, useState } from "react";
import { PLAYER_SLOTS, type PlayerSlot } from "../../models/entities";
import { planImport } from "../../transfer/csv/importPlan";
import type { CsvSource } from "../../transfer/csv/openCsv";
import { type CsvOptions, type CsvReading, readCsv } from "../../transfer/csv/readCsv";
import type { ProgressListener } from "../../utils/progress";
import { useInitialDatabase } from "../shared/storeHooks";
import { useServices } from "../shell/services";
import { useTaskResult } from "./useTaskResult";

const EMPTY_READING: CsvReading = { possibleDateOrders: [], matches: [], rejectedRows: [] };

/** The user's choices for importing `source`, and what an import with them would do. */
export const useCsvPreview = (source: CsvSource) => {
  const { createId } = useServices();
  const database = useInitialDatabase();
  const [options, setOptions] = useState<CsvOptions>({ columns: source.detectedColumns });
  const [chosenPlayerIds, setChosenPlayerIds] = useState(
    new Map<PlayerSlot | null, string | null>(),
  );
  const [keepsRepeats, setKeepsRepeats] = useState(false);

  const readingTask = useTaskResult(
    useCallback(
      (onProgress: ProgressListener) => readCsv(source, options, Date.now(), onProgress),
      [source, options],
    ),
  );
  const reading = readingTask.value ?? EMPTY_READING;

  // `playerId` is null for rows to leave out, and undefined until the user has chosen.
  const assignments = useMemo(() => {
    const fileSlots = new Set(reading.matches.map((match) => match.playerSlot));
    const getDefaultPlayerId = (slot: PlayerSlot | null) =>
      slot === null
        ? database.appState.activePlayerId
        : database.players.find((player) => player.slot === slot)?.id;
    return [...PLAYER_SLOTS, null]
      .filter((slot) => fileSlots.has(slot))
      .map((slot) => ({
        slot,
        playerId: chosenPlayerIds.has(slot) ? chosenPlayerIds.get(slot) : getDefaultPlayerId(slot),
      }));
  }, [database, reading, chosenPlayerIds]);

  const planTask = useTaskResult(
    useCallback(
      (onProgress: ProgressListener) => {
        const playerIdsBySlot = new Map(
          assignments.flatMap(({ slot, playerId }) =>
            playerId ? [[slot, playerId] as const] : [],
          ),
        );
        return planImport(
          database,
          reading.matches,
          { playerIdsBySlot, keepsRepeats },
          createId,
          onProgress,
        );
      },
      [database, reading, assignments, keepsRepeats, createId],
    ),
  );

  return {
    source,
    database,
    options,
    reading,
    assignments,
    keepsRepeats,
    plan: planTask.value,
    error: readingTask.error ?? planTask.error,
    isRunning: readingTask.isRunning || planTask.isRunning,
    progress: readingTask.isRunning ? 0.8 * readingTask.fraction : 0.8 + 0.2 * planTask.fraction,
    hasUnassignedSlot: assignments.some(({ playerId }) => playerId === undefined),
    updateOptions: (update: Partial<CsvOptions>) =>
      setOptions((current) => ({ ...current, ...update })),
    assignSlot: (slot: PlayerSlot | null, playerId: string | null) =>
      setChosenPlayerIds((current) => new Map(current).set(slot, playerId)),
    setKeepsRepeats,
  };
};

export type CsvPreview = ReturnType<typeof useCsvPreview>;
