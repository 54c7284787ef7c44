import { seedStorage } from "../../dev/sampleStorage";
import { findPlayer, getHistory } from "../../models/database";
import { findFieldItem } from "../../models/entities/catalogue";
import { REFERENCE_FIELDS } from "../../models/entities/entities";
import { readMatches } from "../../models/history/MatchPage";
import { loadDatabase } from "../../store/persistence/loadDatabase";
import { unwrapResult } from "../../tools/unwrapResult";
import { readBackup } from "../../transfer/readBackup";
import { TestStorage } from "./TestStorage";
import { buildBackup } from "./backupBuilder";

export { unwrapResult };

export const parseBackup = async (backup) => unwrapResult(await readBackup(JSON.stringify(backup)));

/** Takes the same description as `buildBackup`. */
export const buildDatabase = (description = {}) => parseBackup(buildBackup(description));

export const createSeededStorage = async (database) => {
  const storage = new TestStorage();
  await seedStorage(storage, database);
  return storage.clone();
};

export const readStoredDatabase = async (storage) =>
  unwrapResult(await loadDatabase(storage.clone())).database;

/** Every match, by player and then oldest first. */
export const listMatches = (database) =>
  database.players.flatMap((player) => getHistory(database, player.id).flatMap(readMatches));

/** Like `listMatches`, with names under the keys `player`, `stage`, `rule` and so on. */
export const listNamedMatches = (database) =>
  listMatches(database).map(
    ({ id: _id, playerId, createdAt: _createdAt, updatedAt: _updatedAt, ...match }) => {
      for (const field of REFERENCE_FIELDS) {
        match[field.replace(/Id$/, "")] =
          findFieldItem(database, field, match[field])?.name ?? null;
        delete match[field];
      }
      return { ...match, player: findPlayer(database, playerId).name };
    },
  );

/** The content of `database`, independent of how its matches are split into pages. */
export const flattenDatabase = (database) => {
  const { histories: _histories, ...documents } = database;
  return { ...documents, matches: listMatches(database) };
};
