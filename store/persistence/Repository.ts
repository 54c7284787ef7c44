import type { Database } from "../../models/database";
import type { Services } from "../../models/services/services";
import { type ProgressListener, scaleProgress } from "../../utils/progress";
import { type EngineServices, StorageEngine } from "./StorageEngine";
import { encodeSnapshot, releaseLegacyValues } from "./codecs/snapshotCodec";
import { listSnapshotValues, mapSnapshot } from "./manifest";

export type RepositoryServices = EngineServices & Pick<Services, "storage">;

// An upgrade needs spare room for only this many values at a time.
const UPGRADE_BATCH_SIZE = 8;

/** Keeps a database in the device's storage. */
export class Repository {
  readonly primary: StorageEngine;

  constructor(private readonly services: RepositoryServices) {
    this.primary = new StorageEngine(services.storage, services);
  }

  /** Stores `database`, or rejects and leaves the previous one. */
  async write(database: Database, onProgress?: ProgressListener): Promise<void> {
    const encoded = await encodeSnapshot(
      database,
      this.services.hashText,
      scaleProgress(onProgress, 0, 0.7),
    );
    const state = {
      revision: this.primary.manifest.revision + 1,
      snapshot: mapSnapshot(encoded, (value) => value.id),
    };
    await this.primary.commit(
      state,
      listSnapshotValues(encoded),
      scaleProgress(onProgress, 0.7, 1),
    );
  }

  async erase(): Promise<void> {
    await this.primary.beginErasure();
    // The erasure is committed. If a removal fails, the next start or write completes it.
    await this.primary.finishErasure().catch(this.services.reportError);
  }

  /** Continues an erasure or an upgrade. `database` is usable whether or not this succeeds. */
  async resumeWork(database: Database): Promise<void> {
    if (this.primary.manifest.isErasing) return this.primary.finishErasure();
    if (this.primary.manifest.legacyPageCount !== null) await this.upgrade(database);
  }

  private async upgrade(database: Database) {
    while (true) {
      const undoRelease = releaseLegacyValues(database, UPGRADE_BATCH_SIZE);
      if (!undoRelease) return this.primary.removeLegacyKeys();
      await this.write(database).catch((error) => {
        undoRelease();
        throw error;
      });
    }
  }
}
