import { useCallback, useMemo, useState } from "react";
import { planImport } from "../../transfer/csv/importPlan";
import type { CsvSource } from "../../transfer/csv/openCsv";
import { type CsvOptions, type CsvReading, readCsv } from "../../transfer/csv/readCsv";
import type { ProgressListener } from "../../utils/progress";
import { normalizeName } from "../../utils/text";
import { useServices } from "../common/services";
import { useInitialDatabase } from "../common/storeHooks";
import { useTaskResult } from "./useTaskResult";

const EMPTY_READING: CsvReading = { possibleDateOrders: [], matches: [], rejectedRows: [] };

// More distinct values than this mean that the column is not about who played.
const MAX_FILE_PLAYER_COUNT = 8;

/** The user's choices for importing `source`, and what an import with them would do. */
export const useCsvPreview = (source: CsvSource) => {
  const { createId } = useServices();
  const database = useInitialDatabase();
  const [options, setOptions] = useState<CsvOptions>({ columns: source.detectedColumns });
  const [chosenPlayerIds, setChosenPlayerIds] = useState(new Map<string, string | null>());
  const [keepsRepeats, setKeepsRepeats] = useState(false);

  const readingTask = useTaskResult(
    useCallback(
      (onProgress: ProgressListener) => readCsv(source, options, Date.now(), onProgress),
      [source, options],
    ),
  );
  const reading = readingTask.value ?? EMPTY_READING;

  const filePlayers = useMemo(
    () => Array.from(new Set(reading.matches.map((match) => match.player))),
    [reading],
  );
  const hasTooManyPlayers = filePlayers.length > MAX_FILE_PLAYER_COUNT;

  // `playerId` is null for rows to leave out, and undefined until the user has chosen.
  const assignments = useMemo(() => {
    const getPlayerId = (filePlayer: string) => {
      if (chosenPlayerIds.has(filePlayer)) return chosenPlayerIds.get(filePlayer);
      const player =
        database.players.find(({ slot }) => String(slot) === filePlayer) ??
        database.players.find(({ name }) => normalizeName(name) === normalizeName(filePlayer));
      return (
        player?.id ?? (filePlayers.length === 1 ? database.appState.activePlayerId : undefined)
      );
    };
    return hasTooManyPlayers
      ? []
      : filePlayers.map((filePlayer) => ({ filePlayer, playerId: getPlayerId(filePlayer) }));
  }, [database, filePlayers, hasTooManyPlayers, chosenPlayerIds]);

  const planTask = useTaskResult(
    useCallback(
      (onProgress: ProgressListener) => {
        const playerIds = new Map(
          assignments.flatMap(({ filePlayer, playerId }) =>
            playerId ? [[filePlayer, playerId] as const] : [],
          ),
        );
        return planImport(
          database,
          reading.matches,
          { playerIds, keepsRepeats },
          createId,
          onProgress,
        );
      },
      [database, reading, assignments, keepsRepeats, createId],
    ),
  );

  return {
    database,
    options,
    reading,
    assignments,
    keepsRepeats,
    plan: planTask.value,
    error: readingTask.error ?? planTask.error,
    isRunning: readingTask.isRunning || planTask.isRunning,
    progress: readingTask.isRunning ? 0.8 * readingTask.fraction : 0.8 + 0.2 * planTask.fraction,
    hasTooManyPlayers,
    hasUnassignedPlayer: assignments.some(({ playerId }) => playerId === undefined),
    updateOptions: (update: Partial<CsvOptions>) =>
      setOptions((current) => ({ ...current, ...update })),
    assignPlayer: (filePlayer: string, playerId: string | null) =>
      setChosenPlayerIds((current) => new Map(current).set(filePlayer, playerId)),
    setKeepsRepeats,
  };
};

export type CsvPreview = ReturnType<typeof useCsvPreview>;
