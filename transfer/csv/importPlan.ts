import { type Database, addMatches, countAllMatches } from "../../models/database";
import {
  type Catalogue,
  createItem,
  getFieldItems,
  getNameKey,
} from "../../models/entities/catalogue";
import {
  type CatalogueItem,
  type Match,
  type MatchValues,
  createMatch,
} from "../../models/entities/entities";
import {
  CATALOGUE_LISTS,
  FIELDS_BY_DIMENSION,
  REFERENCE_FIELDS,
  type ReferenceField,
} from "../../models/entities/matchFields";
import { listReferences, mapReferences } from "../../models/entities/references";
import { trackUsedFields } from "../../models/entities/tracking";
import { MAX_ITEMS_PER_LIST, MAX_MATCHES } from "../../models/rules/limits";
import type { FileError } from "../../models/services/fileErrors";
import { createRecord } from "../../utils/collections";
import { memoizeByValue } from "../../utils/memoize";
import { type ProgressListener, processInBatches, scaleProgress } from "../../utils/progress";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import { normalizeName } from "../../utils/text";
import { dropKnownMatches } from "./knownMatches";
import type { CsvMatch } from "./parseRecord";

export interface ImportChoices {
  /** Player ids by `CsvMatch.player`. Rows without an entry are not imported. */
  playerIds: Map<string, string>;
  keepsRepeats: boolean;
}

export interface ImportPlan {
  newMatches: MatchValues[];
  newItems: Catalogue;
  /** The number of rows that are skipped because the database already has them. */
  knownMatchCount: number;
}

/** Resolves names to the items of `field`, and creates an item for each unknown name. */
const createItemResolver = (
  catalogue: Catalogue,
  field: ReferenceField,
  createId: () => string,
) => {
  const items = new Map(getFieldItems(catalogue, field).map((item) => [getNameKey(item), item]));
  const createdItems: CatalogueItem[] = [];
  const resolveName = memoizeByValue((name: string | null) => {
    if (name === null) return null;
    let item = items.get(normalizeName(name));
    if (!item) {
      item = createItem(field, createId(), name);
      items.set(getNameKey(item), item);
      createdItems.push(item);
    }
    return item.id;
  });
  const listNewItems = (matches: MatchValues[]) => {
    if (createdItems.length === 0) return [];
    const usedIds = new Set(matches.flatMap(listReferences).map(({ id }) => id));
    return createdItems.filter((item) => usedIds.has(item.id));
  };
  return { resolveName, listNewItems };
};

/** Works out what importing `rows` would add to `database`. */
export const planImport = async (
  database: Database,
  rows: CsvMatch[],
  choices: ImportChoices,
  createId: () => string,
  onProgress?: ProgressListener,
): Promise<Result<ImportPlan, FileError>> => {
  const getResolver = memoizeByValue((field: ReferenceField) =>
    createItemResolver(database, field, createId),
  );
  const resolvers = createRecord(REFERENCE_FIELDS, (field) =>
    getResolver(field === "opponentWeaponIds" ? "weaponId" : field),
  );
  const candidates: MatchValues[] = [];
  const addCandidate = (row: CsvMatch) => {
    const playerId = choices.playerIds.get(row.player);
    if (!playerId || (row.isRepeat && !choices.keepsRepeats)) return;
    const fields = mapReferences(row.fields, (name, field) => resolvers[field].resolveName(name));
    const { playedAt, playedOn, outcome } = row;
    // Rows without a stage were rejected when the file was read.
    candidates.push({
      playerId,
      playedAt,
      playedOn,
      outcome,
      ...fields,
      stageId: fields.stageId as string,
    });
  };
  await processInBatches(rows, addCandidate, scaleProgress(onProgress, 0, 0.5));

  const newMatches = await dropKnownMatches(
    database,
    candidates,
    scaleProgress(onProgress, 0.5, 1),
  );
  if (countAllMatches(database) + newMatches.length > MAX_MATCHES) {
    return createFailure({ code: "tooManyMatches" });
  }
  const newItems = createRecord(CATALOGUE_LISTS, (list) =>
    FIELDS_BY_DIMENSION[list].flatMap((field) => resolvers[field].listNewItems(newMatches)),
  );
  if (
    CATALOGUE_LISTS.some(
      (list) => database[list].length + newItems[list].length > MAX_ITEMS_PER_LIST,
    )
  ) {
    return createFailure({ code: "tooManyItems" });
  }
  const knownMatchCount = candidates.length - newMatches.length;
  return createSuccess({ newMatches, newItems, knownMatchCount });
};

export const addPlannedItems = (catalogue: Catalogue, plan: ImportPlan): Catalogue =>
  createRecord(CATALOGUE_LISTS, (list) => catalogue[list].concat(plan.newItems[list]));

/** Returns `database` with the matches and items of `plan` added. */
export const applyImportPlan = async (
  database: Database,
  plan: ImportPlan,
  createId: () => string,
  now: number,
  onProgress?: ProgressListener,
): Promise<Database> => {
  const matches: Match[] = [];
  const addMatch = (candidate: MatchValues, index: number) => {
    // An increasing `createdAt` keeps the file's order among matches with the same `playedAt`.
    matches.push(createMatch(createId(), candidate, now + index));
  };
  await processInBatches(plan.newMatches, addMatch, scaleProgress(onProgress, 0, 0.3));
  const histories = await addMatches(
    database.histories,
    matches,
    scaleProgress(onProgress, 0.3, 1),
  );
  return {
    ...database,
    ...addPlannedItems(database, plan),
    players: database.players.map((player) => trackUsedFields(player, matches)),
    histories,
  };
};
