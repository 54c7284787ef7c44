import type { Database } from "../../models/database";
import { DeviceError } from "../../models/errors";
import { Observable } from "../../utils/Observable";
import { DAY_MS } from "../../utils/calendar";
import { dropDuplicates } from "../../utils/collections";
import type { RepositoryServices } from "./Repository";
import { StorageEngine } from "./StorageEngine";
import type { StoredValue } from "./codecs/envelope";
import { type EncodedSnapshot, getSnapshotIds, readSnapshot } from "./codecs/snapshotCodec";
import {
  EMPTY_SNAPSHOT,
  type RestoreCause,
  type RestorePoint,
  hasPlayers,
  listSnapshotValues,
} from "./manifest";
import { getTaskQueue } from "./storageQueues";

export const MAX_RESTORE_POINTS = 3;
export const RESTORE_POINT_DAYS = 30;
// Lets the screen answer the player first.
const SYNC_DELAY_MS = 40;

export const isExpired = (point: RestorePoint, now: number): boolean =>
  now - point.createdAt > RESTORE_POINT_DAYS * DAY_MS;

/**
 * The second copy of the database, which also holds the restore points. They share the values
 * that they have in common. What cannot be written stays in memory until a later sync succeeds.
 */
export class Replica {
  /** Oldest first. */
  readonly restorePoints = new Observable<RestorePoint[]>([]);
  /** True from "Delete all data" until the replica has been erased. */
  isObsolete = false;
  private target?: { revision: number; encoded: EncodedSnapshot };
  private unwrittenPoints: RestorePoint<StoredValue>[] = [];
  private readonly discardedTimes = new Set<number>();
  /** The point of a change that is still being written, which must not displace an older one yet. */
  private provisionalTime?: number;
  private hasSynced = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly services: RepositoryServices) {}

  /** Each use reads the manifest afresh, because a store from before a remount may have changed it. */
  createEngine(): StorageEngine {
    return new StorageEngine(this.services.replicaStorage, this.services);
  }

  follow(revision: number, encoded: EncodedSnapshot) {
    this.target = { revision, encoded };
    this.timer ??= setTimeout(() => this.sync(), SYNC_DELAY_MS);
  }

  /** Never rejects. */
  sync(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.enqueue(() => this.writeTarget()).catch(this.services.reportError);
  }

  erase(): Promise<void> {
    this.isObsolete = true;
    this.target = undefined;
    this.unwrittenPoints = [];
    this.restorePoints.setValue([]);
    return this.enqueue(() => this.eraseIfObsolete());
  }

  /** Keeps `encoded` as a restore point unless `change` fails, and resolves to that point. */
  async withRestorePoint(
    cause: RestoreCause,
    encoded: EncodedSnapshot,
    change: () => Promise<void>,
  ): Promise<RestorePoint> {
    const createdAt = Math.max(
      Date.now(),
      ...[
        ...this.discardedTimes,
        ...this.restorePoints.getValue().map((point) => point.createdAt),
      ].map((time) => time + 1),
    );
    this.unwrittenPoints.push({ createdAt, cause, snapshot: encoded });
    this.provisionalTime = createdAt;
    await this.sync();
    try {
      await change();
      return { createdAt, cause, snapshot: getSnapshotIds(encoded) };
    } catch (error) {
      this.discardedTimes.add(createdAt);
      this.sync();
      throw error;
    } finally {
      this.provisionalTime = undefined;
      this.restorePoints.setValue(this.selectRestorePoints(this.restorePoints.getValue()));
    }
  }

  /** Rejects if a value of `point` is lost. */
  readRestorePoint(point: RestorePoint): Promise<Database> {
    return this.enqueue(async () => {
      const valuesById = new Map(this.listValuesInMemory().map((value) => [value.id, value]));
      const engine = this.createEngine();
      await engine.readManifest().catch(this.services.reportError);
      const database = await readSnapshot(
        point.snapshot,
        async (id) => valuesById.get(id) ?? engine.readValue(id),
      );
      if (!database)
        throw new DeviceError(`Reading restore point ${point.createdAt}`, "a value is corrupt");
      return database;
    });
  }

  private enqueue<Value>(task: () => Promise<Value>) {
    return getTaskQueue(this.services.replicaStorage).enqueue(task);
  }

  private listValuesInMemory(): StoredValue[] {
    return listSnapshotValues<StoredValue>(this.target?.encoded ?? EMPTY_SNAPSHOT).concat(
      ...this.unwrittenPoints.map((point) => listSnapshotValues(point.snapshot)),
    );
  }

  private selectRestorePoints(storedPoints: RestorePoint[]): RestorePoint[] {
    const unwrittenPoints = this.unwrittenPoints.map((point) => ({
      ...point,
      snapshot: getSnapshotIds(point.snapshot),
    }));
    return dropDuplicates([...storedPoints, ...unwrittenPoints], (point) => point.createdAt)
      .filter((point) => !this.discardedTimes.has(point.createdAt) && !isExpired(point, Date.now()))
      .slice(-MAX_RESTORE_POINTS - (this.provisionalTime === undefined ? 0 : 1));
  }

  private async eraseIfObsolete() {
    if (!this.isObsolete) return;
    const engine = this.createEngine();
    await engine.readManifest();
    await engine.beginErasure();
    await engine.finishErasure();
    this.restorePoints.setValue(this.selectRestorePoints([]));
    this.isObsolete = false;
  }

  private async writeTarget() {
    await this.eraseIfObsolete();
    const engine = this.createEngine();
    if ((await engine.readManifest()) === "newerVersion") return;
    const { revision, snapshot, restorePoints } = engine.manifest;
    const { target } = this;
    const isAhead =
      target !== undefined && revision > target.revision && hasPlayers(engine.manifest);
    // Another store has taken over since this one's last sync.
    if (isAhead && this.hasSynced) return;

    // The primary storage has gone back in time, so what the replica has must not be lost.
    const aheadPoints: RestorePoint[] = isAhead
      ? [{ createdAt: Date.now() - 1, cause: { kind: "newerReplica" }, snapshot }]
      : [];
    const state = {
      revision: target?.revision ?? revision,
      snapshot: target ? getSnapshotIds(target.encoded) : snapshot,
      restorePoints: this.selectRestorePoints([...restorePoints, ...aheadPoints]),
    };
    const values = this.listValuesInMemory();
    const writtenPoints = [...this.unwrittenPoints];
    this.restorePoints.setValue(state.restorePoints);
    if (JSON.stringify(state) !== JSON.stringify({ revision, snapshot, restorePoints }))
      await engine.commit(state, values);
    this.unwrittenPoints = this.unwrittenPoints.filter((point) => !writtenPoints.includes(point));

    if (this.hasSynced || !target) return;
    for (const value of values) await engine.repairValue(value);
    this.hasSynced = true;
  }
}
