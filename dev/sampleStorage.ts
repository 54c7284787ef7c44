import type { Database } from "../models/database";
import type { KeyValueStorage } from "../models/services/services";
import { StorageEngine } from "../store/persistence/StorageEngine";
import { EMPTY_SNAPSHOT } from "../store/persistence/snapshot";
import { createMemoryStorage } from "./memoryStorage";
import { type SampleOptions, generateSampleDatabase } from "./sampleDatabase";

/** Writes `database` to `storage`, which must be empty. */
export const seedStorage = (storage: KeyValueStorage, database: Database): Promise<void> =>
  new StorageEngine(storage, EMPTY_SNAPSHOT).write(database);

export const createSampleStorage = (options: SampleOptions): KeyValueStorage => {
  const storage = createMemoryStorage();
  const seeding = generateSampleDatabase(options).then((database) =>
    seedStorage(storage, database),
  );
  return { ...storage, getItem: (key) => seeding.then(() => storage.getItem(key)) };
};
