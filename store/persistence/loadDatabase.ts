import type { Database } from "../../models/database";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import type { StorageEngine } from "./StorageEngine";
import type { StoredValue } from "./codecs/envelope";
import { decodeSnapshot } from "./codecs/snapshotCodec";
import { FREE_CELL_TEXT, type ValueId } from "./keys";
import { type Snapshot, listSnapshotValues, mapSnapshot } from "./manifest";
import { probeCellKeys, probeLegacyKeys } from "./probe";

export interface LoadFailure {
  kind: "unreadable" | "corrupt" | "newerVersion";
  cause?: unknown;
}

/** Every key with a text, apart from the manifest. A text that fails to read is undefined. */
export const scanStorage = async ({ storage }: StorageEngine) => {
  const keys = [...(await probeCellKeys(storage, 0)), ...(await probeLegacyKeys(storage, 0))];
  const texts = await Promise.all(keys.map((key) => storage.getItem(key).catch(() => undefined)));
  return texts.flatMap((text, index) =>
    text === null || text === FREE_CELL_TEXT ? [] : { key: keys[index], text },
  );
};

/** Resolves to undefined unless `readValue` finds every value of `snapshot`. */
export const readSnapshot = async (
  snapshot: Snapshot,
  readValue: (id: ValueId) => Promise<StoredValue | undefined>,
): Promise<Database | undefined> => {
  const values = await Promise.all(listSnapshotValues(snapshot).map(readValue));
  if (!values.every((value) => value !== undefined)) return undefined;
  // `mapSnapshot` visits the values in the order in which they are listed.
  let index = 0;
  return decodeSnapshot(mapSnapshot(snapshot, () => values[index++]));
};

/** Reads and checks all stored data. Never writes, and rejects if a read fails. */
export const loadDatabase = async (
  engine: StorageEngine,
): Promise<Result<Database, LoadFailure>> => {
  const status = await engine.readManifest();
  if (status === "corrupt" || status === "newerVersion") return createFailure({ kind: status });
  if (status === "absent" && (await scanStorage(engine)).length > 0)
    return createFailure({ kind: "corrupt" });
  const database = await readSnapshot(engine.manifest.snapshot, (id) => engine.readValue(id));
  return database ? createSuccess(database) : createFailure({ kind: "corrupt" });
};
