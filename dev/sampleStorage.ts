import type { Database } from "../models/database";
import type { KeyValueStorage } from "../models/services/services";
import { StorageEngine } from "../store/persistence/StorageEngine";
import type { TextHasher } from "../store/persistence/codecs/envelope";
import { encodeSnapshot, getSnapshotIds } from "../store/persistence/codecs/snapshotCodec";
import { listSnapshotValues } from "../store/persistence/manifest";
import { createMemoryStorage } from "./memoryStorage";
import { type SampleOptions, generateSampleDatabase } from "./sampleDatabase";

export const throwError = (error: unknown): never => {
  throw error;
};

/** Writes `database` to `storage`, which must be empty. */
export const seedStorage = async (
  storage: KeyValueStorage,
  database: Database,
  hashText: TextHasher,
): Promise<void> => {
  const encoded = await encodeSnapshot(database, hashText);
  const state = { revision: 1, snapshot: getSnapshotIds(encoded), restorePoints: [] };
  await new StorageEngine(storage, { hashText, reportError: throwError }).commit(
    state,
    listSnapshotValues(encoded),
  );
};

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
