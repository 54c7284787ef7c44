import { type Database, getAllPages } from "../models/database";
import type { Match } from "../models/entities/entities";
import { readMatches } from "../models/history/MatchPage";
import { SCHEMA_VERSION } from "../models/rules/limits";
import type { ExportFile } from "../models/services/services";
import { formatIsoDate } from "../utils/calendar";
import { type ProgressListener, processInBatches } from "../utils/progress";

const formatUtcTime = (time: number) => new Date(time).toISOString();

const serializeMatch = (match: Match): string =>
  JSON.stringify({
    ...match,
    playedAt: formatUtcTime(match.playedAt),
    dateOnly: match.dateOnly || undefined,
    createdAt: formatUtcTime(match.createdAt),
    updatedAt: formatUtcTime(match.updatedAt),
  });

const formatUpdatedAt = <Entity extends { updatedAt: number }>(entity: Entity) => ({
  ...entity,
  updatedAt: formatUtcTime(entity.updatedAt),
});

export const writeBackup = async (
  database: Database,
  now: number,
  onProgress?: ProgressListener,
): Promise<ExportFile> => {
  const members = Object.entries({
    schemaVersion: SCHEMA_VERSION,
    appState: database.appState,
    players: database.players.map((player) => ({
      ...player,
      createdAt: formatUtcTime(player.createdAt),
    })),
    rules: database.rules,
    stages: database.stages,
    weapons: database.weapons,
    gear: database.gear,
    currentSetups: database.currentSetups.map(formatUpdatedAt),
    presets: database.presets.map(formatUpdatedAt),
  }).map(([key, value]) => `"${key}":${JSON.stringify(value)}`);

  // Matches are serialised a page at a time, so that the screen can update in between.
  const pageTexts: string[] = [];
  await processInBatches(
    getAllPages(database),
    (page) => pageTexts.push(readMatches(page).map(serializeMatch).join(",\n")),
    onProgress,
    1,
  );
  return {
    name: `blotbook-${formatIsoDate(now)}.json`,
    mimeType: "application/json",
    text: `{\n${members.join(",\n")},\n"matches":[\n${pageTexts.join(",\n")}\n]\n}\n`,
  };
};
