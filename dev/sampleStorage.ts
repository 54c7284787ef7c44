import type { Database } from "../models/database";
import type { KeyValueStorage } from "../models/services/services";
import { Repository } from "../store/persistence/Repository";
import type { TextHasher } from "../store/persistence/codecs/envelope";
import { createMemoryStorage } from "./memoryStorage";
import { type SampleOptions, generateSampleDatabase } from "./sampleDatabase";

export const throwError = (error: unknown): never => {
  throw error;
};

/** Writes `database` to `storage`, which must be empty. */
export const seedStorage = (
  storage: KeyValueStorage,
  database: Database,
  hashText: TextHasher,
): Promise<void> => new Repository({ storage, hashText, reportError: throwError }).write(database);

export const createSampleStorage = (
  hashText: TextHasher,
  options: SampleOptions,
): KeyValueStorage => {
  const storage = createMemoryStorage();
  const seeding = generateSampleDatabase(options).then((database) =>
    seedStorage(storage, database, hashText),
  );
  return { ...storage, getItem: (key) => seeding.then(() => storage.getItem(key)) };
};
