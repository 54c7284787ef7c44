import { type Database, getAllPages } from "../../models/database";
import type { Match } from "../../models/entities/entities";
import {
  type FieldValue,
  MATCH_FIELDS,
  type MatchField,
  isBlankValue,
} from "../../models/entities/matchFields";
import { readMatches } from "../../models/history/matchPage";
import { assertWithinLimits } from "../../models/rules/capacity";
import { LIST_NAMES } from "../../models/rules/schemas";
import type { ExportFile } from "../../models/services/services";
import { formatDayNumber, formatIsoDate } from "../../utils/calendar";
import { type ProgressListener, processInBatches } from "../../utils/progress";

export const BACKUP_VERSION = 2;

export const TIME_MEMBERS: PropertyKey[] = ["playedAt", "createdAt", "updatedAt"];

const formatUtcTime = (time: number) => new Date(time).toISOString();

const serializeMatch = (match: Match): string => {
  const entry: Record<Exclude<keyof Match, MatchField> | "dateOnly", unknown> &
    Partial<Record<MatchField, FieldValue>> = {
    id: match.id,
    playerId: match.playerId,
    playedAt: formatUtcTime(match.playedAt),
    dateOnly: match.playedOn === null ? undefined : true,
    playedOn: match.playedOn === null ? undefined : formatDayNumber(match.playedOn),
    outcome: match.outcome,
    fingerprints: match.fingerprints ?? undefined,
    createdAt: formatUtcTime(match.createdAt),
    updatedAt: formatUtcTime(match.updatedAt),
  };
  for (const field of MATCH_FIELDS) if (!isBlankValue(match[field])) entry[field] = match[field];
  return JSON.stringify(entry);
};

const formatTimeMembers = (key: string, value: unknown) =>
  typeof value === "number" && TIME_MEMBERS.includes(key) ? formatUtcTime(value) : value;

/** Throws a `LimitError` for data that an earlier release let grow past what a backup may hold. */
export const writeBackup = async (
  database: Database,
  now: number,
  onProgress?: ProgressListener,
): Promise<ExportFile> => {
  assertWithinLimits(database);
  const members = (["appState", ...LIST_NAMES] as const).map(
    (name) => `"${name}":${JSON.stringify(database[name], formatTimeMembers)}`,
  );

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
    text: `{\n"schemaVersion":${BACKUP_VERSION},\n${members.join(",\n")},\n"matches":[\n${pageTexts.join(",\n")}\n]\n}\n`,
  };
};
