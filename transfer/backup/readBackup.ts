import * as v from "@badrap/valita";
import {
  type Database,
  type Documents,
  EMPTY_DATABASE,
  addMatches,
  sortPlayers,
} from "../../models/database";
import type { Match } from "../../models/entities/entities";
import { trackUsedFields } from "../../models/entities/tracking";
import { createDayClamp, inferPlayedOn } from "../../models/history/playedTime";
import { findExceededLimit } from "../../models/rules/capacity";
import { findBrokenReference, findIntegrityViolation } from "../../models/rules/integrity";
import { MAX_MATCHES } from "../../models/rules/limits";
import { createMatchParser } from "../../models/rules/matchParser";
import {
  LIST_NAMES,
  type ListName,
  PARSE_OPTIONS,
  appStateSchema,
  createEntrySchemas,
} from "../../models/rules/schemas";
import { isValidTimestamp } from "../../models/rules/validation";
import type { FileError } from "../../models/services/fileErrors";
import { DAY_MS, type DayNumber } from "../../utils/calendar";
import { createRecord } from "../../utils/collections";
import { type ProgressListener, processInBatches, scaleProgress } from "../../utils/progress";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import { createExcerpt } from "../../utils/text";
import { parseIsoTimestamp } from "../../utils/timestamp";
import { BACKUP_VERSION, TIME_MEMBERS } from "./writeBackup";

const LISTS_ADDED_IN_VERSION_2: ListName[] = ["lobbies", "tags", "lobbySetups", "stageNotes"];

const parseTime = (value: unknown): number | undefined => {
  const time = typeof value === "string" ? parseIsoTimestamp(value) : undefined;
  return isValidTimestamp(time) ? time : undefined;
};

const parseDay = (value: unknown): DayNumber | undefined => {
  const time = parseTime(`${value}T00:00Z`);
  return time === undefined ? undefined : time / DAY_MS;
};

const timeSchema = v
  .string()
  .map(parseTime)
  .assert((time) => time !== undefined);
const entrySchemas = createEntrySchemas(timeSchema);
const versionSchema = v.object({
  schemaVersion: v.number().assert((version) => Number.isInteger(version) && version >= 1),
});

const createListSchema = (name: ListName) => {
  const schema = v.array(entrySchemas[name]);
  return LISTS_ADDED_IN_VERSION_2.includes(name)
    ? schema.nullable(() => []).optional(() => [])
    : schema;
};

const backupSchema = v.object({
  appState: appStateSchema,
  ...(createRecord(LIST_NAMES, createListSchema) as {
    [Name in ListName]: v.Type<Documents[Name]>;
  }),
  // Checked separately, in batches.
  matches: v.array(),
});

const describeInvalidValue = (path: (string | number)[], value: unknown): FileError => {
  if (value === undefined || value === null) return { code: "missingValue", path };
  const code = TIME_MEMBERS.includes(path[path.length - 1]) ? "invalidTime" : "invalidValue";
  return { code, path, value: createExcerpt(JSON.stringify(value)) };
};

const getMember = (parent: unknown, key: PropertyKey): unknown => Reflect.get(Object(parent), key);

const describeFirstIssue = ({ issues: [{ path }] }: v.Err, backup: unknown): FileError =>
  describeInvalidValue(path, path.reduce(getMember, backup));

const parseBackupJson = (text: string): Result<unknown, FileError> => {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (!json.startsWith("{")) return createFailure({ code: "notBackup" });
  if (!json.endsWith("}")) return createFailure({ code: "truncatedJson" });
  try {
    return createSuccess(JSON.parse(json));
  } catch (error) {
    return createFailure({ code: "malformedJson", detail: (error as SyntaxError).message });
  }
};

const readBackupMatches = async (
  entries: unknown[],
  documents: Documents,
  onProgress?: ProgressListener,
): Promise<Result<Match[], FileError>> => {
  const parseMatch = createMatchParser(parseTime, parseDay);
  const clampToDay = createDayClamp();
  const matchesById = new Map<string, Match>();
  const addEntry = (entry: unknown, index: number): FileError | undefined => {
    const parsed = parseMatch(entry);
    if (!parsed.ok) {
      return describeInvalidValue(["matches", index, parsed.error], getMember(entry, parsed.error));
    }
    const match = parsed.value;
    const dateOnly = getMember(entry, "dateOnly") ?? false;
    if (typeof dateOnly !== "boolean")
      return describeInvalidValue(["matches", index, "dateOnly"], dateOnly);
    if (dateOnly) match.playedOn ??= inferPlayedOn(match.playedAt);
    match.playedAt = clampToDay(match.playedAt, match.playedOn);
    const brokenField = findBrokenReference(documents, match);
    if (brokenField) return { code: "brokenReference", path: ["matches", index, brokenField] };
    if (matchesById.has(match.id))
      return { code: "duplicateValue", path: ["matches", index, "id"] };
    matchesById.set(match.id, match);
    return undefined;
  };

  let firstError: FileError | undefined;
  await processInBatches(
    entries,
    (entry, index) => {
      firstError ??= addEntry(entry, index);
    },
    onProgress,
  );
  return firstError ? createFailure(firstError) : createSuccess(Array.from(matchesById.values()));
};

export const readBackup = async (
  text: string,
  onProgress?: ProgressListener,
): Promise<Result<Database, FileError>> => {
  const json = parseBackupJson(text);
  if (!json.ok) return json;

  const header = versionSchema.try(json.value, PARSE_OPTIONS);
  if (!header.ok) return createFailure({ code: "notBackup" });
  const version = header.value.schemaVersion;
  if (version > BACKUP_VERSION) return createFailure({ code: "newerVersion", version });

  const backup = backupSchema.try(json.value, PARSE_OPTIONS);
  if (!backup.ok) return createFailure(describeFirstIssue(backup, json.value));
  const { matches: entries, ...lists } = backup.value;
  if (entries.length > MAX_MATCHES) return createFailure({ code: "tooManyMatches" });

  const documents: Documents = { ...lists, preferences: EMPTY_DATABASE.preferences };
  const violation = findIntegrityViolation(documents);
  if (violation) return createFailure(violation);

  const matches = await readBackupMatches(entries, documents, scaleProgress(onProgress, 0, 0.8));
  if (!matches.ok) return matches;
  const histories = await addMatches({}, matches.value, scaleProgress(onProgress, 0.8, 1));
  const players = documents.players.map((player, index) => {
    const hasOwnChoice = ["players", index, "trackedFields"].reduce(getMember, json.value);
    return hasOwnChoice ? player : trackUsedFields(player, matches.value);
  });
  const database = { ...documents, players: sortPlayers(players), histories };
  const exceededLimit = findExceededLimit(database);
  return exceededLimit ? createFailure({ code: exceededLimit }) : createSuccess(database);
};
