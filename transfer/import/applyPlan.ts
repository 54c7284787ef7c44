import { type Database, addMatches, mapHistories } from "../../models/database";
import { type Catalogue, addAliases } from "../../models/entities/catalogue";
import { type Match, type MatchValues, createMatch } from "../../models/entities/entities";
import { CATALOGUE_LISTS, FIELD_SPECS } from "../../models/entities/matchFields";
import { listReferences } from "../../models/entities/references";
import { trackUsedFields } from "../../models/entities/tracking";
import { removeMatches } from "../../models/history/matchHistory";
import { createRecord, groupItems } from "../../utils/collections";
import { type ProgressListener, processInBatches, scaleProgress } from "../../utils/progress";
import { type ComparedField, type Counterpart, findFingerprint } from "../duplicates/counterpart";
import type { UnknownName } from "./NameResolver";
import { type Decisions, getDecision, listUpdatedFields } from "./decisions";
import {
  type Fingerprint,
  getFingerprintPart,
  isTableFingerprint,
  parseFingerprints,
  serializeFingerprints,
} from "./fingerprint";
import type { ImportPlan, PlannedRow } from "./planImport";

/** The names that `matches` would add to the catalogue, or that are mapped to an item. */
export const listUsedNames = (
  unknownNames: UnknownName[],
  matches: readonly MatchValues[],
): UnknownName[] => {
  const unusedIds = new Set(unknownNames.map(({ item, targetId }) => targetId ?? item.id));
  for (const match of matches) {
    if (unusedIds.size === 0) break;
    for (const { id } of listReferences(match)) unusedIds.delete(id);
  }
  return unknownNames.filter(
    ({ item, targetId }) => targetId !== undefined || !unusedIds.has(item.id),
  );
};

/** Adds the new names, and remembers each mapped one as an alias for later imports. */
export const addNames = (catalogue: Catalogue, names: UnknownName[]): Catalogue =>
  createRecord(CATALOGUE_LISTS, (list) => {
    const namesByTarget = groupItems(
      names.filter(({ field }) => FIELD_SPECS[field].list === list),
      ({ targetId }) => targetId,
    );
    const listItems = (targetId?: string) =>
      (namesByTarget.get(targetId) ?? []).map(({ item }) => item);
    return catalogue[list]
      .map((item) =>
        addAliases(
          item,
          listItems(item.id).map(({ name }) => name),
        ),
      )
      .concat(listItems().filter((item) => !item.archived));
  });

const mergeRow = (match: Match, row: PlannedRow, fields: ComparedField[], now: number): Match => {
  const { values, fingerprint } = row;
  // The earlier version of an edited row is forgotten, so that a new row like it counts as new.
  const isEarlierVersion = (other: Fingerprint) =>
    isTableFingerprint(other) &&
    (other === fingerprint ||
      getFingerprintPart(other, "sheet") === getFingerprintPart(fingerprint, "sheet"));
  return {
    ...match,
    ...Object.fromEntries(fields.map((field) => [field, values[field]])),
    ...(fields.includes("playedAt") && { playedOn: values.playedOn }),
    fingerprints: serializeFingerprints([
      ...parseFingerprints(match.fingerprints).filter((other) => !isEarlierVersion(other)),
      fingerprint,
    ]),
    updatedAt: fields.length > 0 ? now : match.updatedAt,
  };
};

/** Returns `database` with the matches of `plan` added and updated. */
export const applyImportPlan = async (
  database: Database,
  plan: ImportPlan,
  decisions: Decisions,
  { createId, now }: { createId: () => string; now: number },
  onProgress?: ProgressListener,
): Promise<Database> => {
  const writtenMatches = new Map<Counterpart, Match>();
  const applyRow = (row: PlannedRow, index: number) => {
    const decision = getDecision(row, decisions);
    if (decision === undefined)
      throw new Error(`Row ${row.key} with status ${row.status} has no decision`);
    if (decision === "add") {
      // An increasing `createdAt` keeps the file's order among matches with the same `playedAt`.
      const match = createMatch(createId(), row.values, now - (plan.rows.length - 1 - index));
      match.fingerprints = row.fingerprint;
      writtenMatches.set(row, match);
      return;
    }
    const counterpart = row.pairing?.counterpart;
    if (
      !counterpart ||
      (row.status === "known" && findFingerprint(counterpart, row.fingerprint, "identity"))
    )
      return;
    const match = writtenMatches.get(counterpart) ?? counterpart.stored;
    if (match)
      writtenMatches.set(counterpart, mergeRow(match, row, listUpdatedFields(row, decision), now));
  };
  await processInBatches(plan.rows, applyRow, scaleProgress(onProgress, 0, 0.3));

  const matches = Array.from(writtenMatches.values());
  const updatedIds = new Set(
    Array.from(writtenMatches.keys()).flatMap(({ stored }) => stored?.id ?? []),
  );
  const keptHistories = await mapHistories(
    database.histories,
    (history, onHistoryProgress) => removeMatches(history, updatedIds, onHistoryProgress),
    scaleProgress(onProgress, 0.3, 0.4),
  );
  return {
    ...database,
    ...addNames(database, listUsedNames(plan.unknownNames, matches)),
    players: database.players.map((player) => trackUsedFields(player, matches)),
    histories: await addMatches(keptHistories, matches, scaleProgress(onProgress, 0.4, 1)),
  };
};
