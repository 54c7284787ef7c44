import type { Database } from "../../models/database";
import type { Services } from "../../models/services/services";
import { type ProgressListener, scaleProgress } from "../../utils/progress";
import { Replica } from "./Replica";
import { type EngineServices, StorageEngine } from "./StorageEngine";
import {
  encodeSnapshot,
  getSnapshotIds,
  hasLegacyValues,
  releaseLegacyValues,
} from "./codecs/snapshotCodec";
import type { LoadedDatabase } from "./loadDatabase";
import { type RestoreCause, type RestorePoint, listSnapshotValues } from "./manifest";

export type RepositoryServices = EngineServices & Pick<Services, "storage" | "replicaStorage">;

// An upgrade needs spare room for only this many values at a time.
const UPGRADE_BATCH_SIZE = 8;

/** Keeps a database in the device's storage, and has the replica follow it. */
export class Repository {
  readonly primary: StorageEngine;
  readonly replica: Replica;
  /** The highest revision that either storage is known to have. */
  revision = 0;

  constructor(private readonly services: RepositoryServices) {
    this.primary = new StorageEngine(services.storage, services);
    this.replica = new Replica(services);
  }

  /** Stores `database`, or rejects and leaves the previous one. */
  async write(database: Database, onProgress?: ProgressListener): Promise<void> {
    const encoded = await encodeSnapshot(
      database,
      this.services.hashText,
      scaleProgress(onProgress, 0, 0.7),
    );
    const revision = this.revision + 1;
    const state = {
      revision,
      snapshot: getSnapshotIds(encoded),
      restorePoints: [],
      isReplicaObsolete: this.replica.isObsolete,
    };
    await this.primary.commit(
      state,
      listSnapshotValues(encoded),
      scaleProgress(onProgress, 0.7, 1),
    );
    this.revision = revision;
    if (!hasLegacyValues(encoded)) this.replica.follow(revision, encoded);
  }

  /** Keeps `database` as a restore point unless `change` fails. */
  async withRestorePoint(
    cause: RestoreCause,
    database: Database,
    change: () => Promise<void>,
  ): Promise<RestorePoint> {
    const undoRelease = releaseLegacyValues(database, Infinity);
    const encoded = await encodeSnapshot(database, this.services.hashText).finally(undoRelease);
    return this.replica.withRestorePoint(cause, encoded, change);
  }

  async erase(): Promise<void> {
    await this.primary.beginErasure();
    // The erasure is committed. If a removal fails, the next start or write completes it.
    await this.finishErasure().catch(this.services.reportError);
  }

  /** Makes both storages hold what was loaded. The database is usable whether or not this succeeds. */
  async reconcile({ database, source, repairedValues }: LoadedDatabase): Promise<void> {
    const { isErasing, legacyPageCount, snapshot } = this.primary.manifest;
    if (isErasing) return this.finishErasure();
    for (const value of repairedValues) await this.primary.repairValue(value);
    if (legacyPageCount !== null) await this.upgrade(database);

    const encoded = await encodeSnapshot(database, this.services.hashText);
    const isStored =
      source === "primary" &&
      encoded.pages.every((page, index) => page.id === snapshot.pages[index]);
    if (isStored) this.replica.follow(this.revision, encoded);
    else await this.write(database);
    await this.primary.removeLegacyKeys();
  }

  /** The primary's manifest goes last: until then, it keeps the replica from being restored. */
  private async finishErasure() {
    await this.replica.erase().finally(() => this.primary.eraseValues());
    await this.primary.finishErasure();
  }

  private async upgrade(database: Database) {
    while (true) {
      const undoRelease = releaseLegacyValues(database, UPGRADE_BATCH_SIZE);
      if (!undoRelease) return;
      await this.write(database).catch((error) => {
        undoRelease();
        throw error;
      });
    }
  }
}
