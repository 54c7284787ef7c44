import { seedStorage } from "../../dev/sampleStorage";
import { findPlayer, getHistory } from "../../models/database";
import { findFieldItem } from "../../models/entities/catalogue";
import { MATCH_FIELDS } from "../../models/entities/matchFields";
import { mapReferences } from "../../models/entities/references";
import { readMatches } from "../../models/history/matchPage";
import { Repository } from "../../store/persistence/Repository";
import { loadDatabase } from "../../store/persistence/loadDatabase";
import { unwrapResult } from "../../tools/unwrapResult";
import { readBackup } from "../../transfer/backup/readBackup";
import { TestStorage } from "./TestStorage";
import { buildBackup, getDescriptionKey } from "./backupBuilder";
import { createStorageServices, hashText } from "./testServices";

export { unwrapResult };

export const parseBackup = async (backup) => unwrapResult(await readBackup(JSON.stringify(backup)));

/** Takes the same description as `buildBackup`. */
export const buildDatabase = (description = {}) => parseBackup(buildBackup(description));

export const createSeededStorage = async (database) => {
  const storage = new TestStorage();
  await seedStorage(storage, database, hashText);
  return storage.clone();
};

export const readStoredDatabase = async (storage) =>
  unwrapResult(await loadDatabase(new Repository(createStorageServices(storage.clone())), hashText))
    .database;

/** Every match, by player and then oldest first. */
export const listMatches = (database) =>
  database.players.flatMap((player) =>
    getHistory(database, player.id).flatMap((page) => readMatches(page)),
  );

/** Like `listMatches`, with names under the keys `player`, `stage`, `rule` and so on. */
export const listNamedMatches = (database) =>
  listMatches(database).map((match) => {
    const named = mapReferences(match, (id, field) => findFieldItem(database, field, id).name);
    return {
      player: findPlayer(database, match.playerId).name,
      playedAt: match.playedAt,
      dateOnly: match.playedOn !== null,
      outcome: match.outcome,
      ...Object.fromEntries(MATCH_FIELDS.map((field) => [getDescriptionKey(field), named[field]])),
    };
  });

/** The content of `database`, independent of how its matches are split into pages. */
export const flattenDatabase = (database) => {
  const { histories: _histories, ...documents } = database;
  return { ...documents, matches: listMatches(database) };
};
