import { type Database, alignDatabase } from "../../models/database";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import type { Repository } from "./Repository";
import type { StoredValue, TextHasher } from "./codecs/envelope";
import { readSnapshot } from "./codecs/snapshotCodec";
import type { ValueId } from "./keys";
import { hasPlayers } from "./manifest";
import { type ScannedText, scanStorage } from "./scanStorage";

export interface LoadFailure {
  kind: "unreadable" | "corrupt" | "newerVersion";
  cause?: unknown;
}

export interface LoadedDatabase {
  database: Database;
  source: "primary" | "replica";
  /** Values that are corrupt in the primary storage, as the replica has them. */
  repairedValues: StoredValue[];
}

type LoadResult = Result<LoadedDatabase, LoadFailure>;

const CORRUPT = createFailure({ kind: "corrupt" });

/** The replica supplies only values with the right checksum, so its age does not matter. */
const loadFromPrimary = async ({ primary, replica }: Repository): Promise<LoadResult> => {
  const replicaEngine = replica.createEngine();
  let replicaOpening: Promise<unknown> | undefined;
  const repairedValues: StoredValue[] = [];
  const readFromReplica = async (id: ValueId) => {
    await (replicaOpening ??= replicaEngine.readManifest());
    const value = await replicaEngine.readValue(id);
    if (value) repairedValues.push(value);
    return value;
  };
  const database = await readSnapshot(primary.manifest.snapshot, (id) =>
    primary.readValue(id).then((value) => value ?? readFromReplica(id)),
  );
  return database ? createSuccess({ database, source: "primary", repairedValues }) : CORRUPT;
};

/** `primaryTexts` is what the primary storage still holds without its manifest. */
const loadFromReplica = async (
  repository: Repository,
  primaryTexts: ScannedText[],
  hashText: TextHasher,
): Promise<LoadResult> => {
  const engine = repository.replica.createEngine();
  const status = await engine.readManifest();
  if (status === "newerVersion") return createFailure({ kind: status });
  if (status !== "valid" && (await scanStorage(engine, hashText)).length > 0) return CORRUPT;
  // A value that the replica does not know may be newer than the replica.
  if (primaryTexts.some(({ id }) => id === undefined || !engine.findKey(id))) return CORRUPT;

  repository.revision = engine.manifest.revision;
  const database = await readSnapshot(engine.manifest.snapshot, (id) => engine.readValue(id));
  const source = hasPlayers(engine.manifest) ? "replica" : "primary";
  return database ? createSuccess({ database, source, repairedValues: [] }) : CORRUPT;
};

const loadStoredDatabase = async (
  repository: Repository,
  hashText: TextHasher,
): Promise<LoadResult> => {
  const { primary, replica } = repository;
  const status = await primary.readManifest();
  if (status === "newerVersion") return createFailure({ kind: status });
  if (status !== "valid")
    return loadFromReplica(repository, await scanStorage(primary, hashText), hashText);

  const { revision, isErasing, isReplicaObsolete = false } = primary.manifest;
  // The first commit was interrupted, and it may have been a restore from the replica.
  if (revision === 0 && !isErasing) return loadFromReplica(repository, [], hashText);
  repository.revision = revision;
  replica.isObsolete = isErasing || isReplicaObsolete;
  return loadFromPrimary(repository);
};

/** Reads and checks all stored data. Never writes, and rejects if a read fails. */
export const loadDatabase = async (
  repository: Repository,
  hashText: TextHasher,
): Promise<LoadResult> => {
  const result = await loadStoredDatabase(repository, hashText);
  return result.ok
    ? createSuccess({ ...result.value, database: await alignDatabase(result.value.database) })
    : result;
};
