import { z } from "zod";
import { type Documents, EMPTY_DATABASE, addMatches, sortPlayers } from "../models/database";
import type { Match } from "../models/entities/entities";
import { createReferenceChecker, findIntegrityViolation } from "../models/rules/integrity";
import { MAX_IMPORTED_MATCHES, SCHEMA_VERSION } from "../models/rules/limits";
import { createMatchParser } from "../models/rules/matchParser";
import { createListSchemas, idSchema } from "../models/rules/schemas";
import { isValidTimestamp } from "../models/rules/validation";
import type { FileError } from "../models/services/fileErrors";
import type { BackupReader } from "../models/services/services";
import { type ProgressListener, processInBatches, scaleProgress } from "../utils/progress";
import { type Result, createFailure, createSuccess } from "../utils/result";
import { createExcerpt } from "../utils/text";
import { parseIsoTimestamp } from "../utils/timestamp";

const TIME_FIELDS: PropertyKey[] = ["playedAt", "createdAt", "updatedAt"];

const parseTime = (value: unknown): number | undefined => {
  const time = typeof value === "string" ? parseIsoTimestamp(value) : undefined;
  return isValidTimestamp(time) ? time : undefined;
};

const timeSchema = z.string().transform(parseTime).pipe(z.number());
const versionSchema = z.object({ schemaVersion: z.int().min(1) });

const backupSchema = z.object({
  appState: z.object({ activePlayerId: idSchema }),
  ...createListSchemas(timeSchema),
  // Checked separately, in batches.
  matches: z.custom<unknown[]>(Array.isArray),
});

const describeInvalidValue = (path: (string | number)[], value: unknown): FileError => {
  if (value === undefined || value === null) return { code: "missingValue", path };
  const code = TIME_FIELDS.includes(path[path.length - 1]) ? "invalidTime" : "invalidValue";
  return { code, path, value: createExcerpt(JSON.stringify(value)) };
};

const getMember = (parent: unknown, key: PropertyKey): unknown => Reflect.get(Object(parent), key);

const describeFirstIssue = ({ issues: [issue] }: z.ZodError, backup: unknown): FileError => {
  if (issue.code === "too_big" && issue.origin === "array") return { code: "tooManyItems" };
  const path = issue.path.filter((key) => typeof key !== "symbol");
  return describeInvalidValue(path, path.reduce(getMember, backup));
};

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
  const parseMatch = createMatchParser(parseTime);
  const findBrokenField = createReferenceChecker(documents);
  const matchesById = new Map<string, Match>();
  const addEntry = (entry: unknown, index: number): FileError | undefined => {
    const parsed = parseMatch(entry);
    if (!parsed.ok) {
      return describeInvalidValue(["matches", index, parsed.error], getMember(entry, parsed.error));
    }
    const match = parsed.value;
    const brokenField = findBrokenField(match);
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

export const readBackup: BackupReader = async (text, onProgress) => {
  const json = parseBackupJson(text);
  if (!json.ok) return json;

  const version = versionSchema.safeParse(json.value).data?.schemaVersion;
  if (version === undefined) return createFailure({ code: "notBackup" });
  if (version > SCHEMA_VERSION) return createFailure({ code: "newerVersion", version });

  const backup = backupSchema.safeParse(json.value);
  if (!backup.success) return createFailure(describeFirstIssue(backup.error, json.value));
  const { matches: entries, ...lists } = backup.data;
  if (entries.length > MAX_IMPORTED_MATCHES) return createFailure({ code: "tooManyMatches" });

  const documents: Documents = { ...lists, preferences: EMPTY_DATABASE.preferences };
  const violation = findIntegrityViolation(documents);
  if (violation) return createFailure(violation);

  const matches = await readBackupMatches(entries, documents, scaleProgress(onProgress, 0, 0.8));
  if (!matches.ok) return matches;
  const histories = await addMatches({}, matches.value, scaleProgress(onProgress, 0.8, 1));
  return createSuccess({ ...documents, players: sortPlayers(documents.players), histories });
};
