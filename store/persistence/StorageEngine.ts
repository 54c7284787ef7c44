import type { Database } from "../../models/database";
import type { KeyValueStorage } from "../../models/services/services";
import { type ProgressListener, createCheckpoint } from "../../utils/progress";
import { type CommitPlan, planCommit } from "./commitPlan";
import { ALL_DOCUMENT_KEYS, ROOT_KEY, STORAGE_SLOTS, getPageKey } from "./keys";
import { probePageCount } from "./probe";
import { EMPTY_ROOT, encodeRoot } from "./rootCodec";
import { EMPTY_SNAPSHOT, type Snapshot } from "./snapshot";

// Android writes a value over 2 MB but cannot read it back. A code unit takes up to 3 bytes.
const MAX_VALUE_LENGTH = 600_000;

const ignoreError = () => undefined;

/** Writes a database atomically. The caller must not start a write before the last has settled. */
export class StorageEngine {
  /** True after a failed root write, which may have taken effect, until the root is restored. */
  private isRootUncertain = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private snapshot: Snapshot,
  ) {}

  /** Stores `database`, or rejects and leaves the previous one. No players means no keys at all. */
  async write(database: Database, onProgress?: ProgressListener): Promise<void> {
    const plan = planCommit(
      this.snapshot.root.isErasing ? EMPTY_SNAPSHOT : this.snapshot,
      database,
    );
    if (plan.writes.length === 0 && plan.obsoleteKeys.length === 0) return;

    await this.restoreRoot();
    await this.finishErasure();
    if (database.players.length > 0) {
      await this.commitPlan(plan, database, onProgress);
    } else {
      await this.beginErasure();
      // The erasure is committed. If a removal fails, the next start or write completes it.
      await this.finishErasure().catch(ignoreError);
    }
  }

  /** Removes every key, if an erasure was committed but not completed. */
  async finishErasure(): Promise<void> {
    if (!this.snapshot.root.isErasing) return;
    const pageCount = await probePageCount(this.storage, this.snapshot.root.pageSlots.length);
    const pageKeys = Array.from({ length: pageCount }, (_, pageNumber) =>
      STORAGE_SLOTS.map((slot) => getPageKey(pageNumber, slot)),
    );
    await this.removeKeys([ROOT_KEY, ...ALL_DOCUMENT_KEYS, ...pageKeys.flat()]);
    this.snapshot = EMPTY_SNAPSHOT;
  }

  private async commitPlan(plan: CommitPlan, database: Database, onProgress?: ProgressListener) {
    if (this.snapshot === EMPTY_SNAPSHOT) {
      // Values without a root count as damage, so an empty root precedes the first value.
      const rootText = encodeRoot(EMPTY_ROOT);
      await this.storage.setItem(ROOT_KEY, rootText);
      this.snapshot = { ...EMPTY_SNAPSHOT, rootText };
    }

    const rootText = encodeRoot(plan.root);
    const yieldIfDue = createCheckpoint(onProgress);
    const writtenKeys: string[] = [];
    try {
      for (const { key, encode } of plan.writes) {
        const text = encode();
        if (text.length > MAX_VALUE_LENGTH) {
          throw new RangeError(`Value of ${key} has length ${text.length} > ${MAX_VALUE_LENGTH}`);
        }
        writtenKeys.push(key);
        await this.storage.setItem(key, text);
        await yieldIfDue(writtenKeys.length / plan.writes.length);
      }
      this.isRootUncertain = true;
      await this.storage.setItem(ROOT_KEY, rootText);
      this.isRootUncertain = false;
    } catch (error) {
      // The spare slots may be removed only once the root is known not to point at them.
      await this.restoreRoot()
        .then(() => this.removeKeys(writtenKeys))
        .catch(ignoreError);
      throw error;
    }

    this.snapshot = { root: plan.root, rootText, documents: database, pages: plan.pages };
    // The change is committed. An obsolete value that stays behind is overwritten later.
    await this.removeKeys(plan.obsoleteKeys).catch(ignoreError);
  }

  private async beginErasure() {
    const root = { ...EMPTY_ROOT, isErasing: true, pageSlots: this.snapshot.root.pageSlots };
    const rootText = encodeRoot(root);
    this.isRootUncertain = true;
    try {
      await this.storage.setItem(ROOT_KEY, rootText).catch(async () => {
        // Full storage can refuse even an overwrite. Removing the root makes room for the marker.
        await this.storage.removeItem(ROOT_KEY);
        await this.storage.setItem(ROOT_KEY, rootText).catch(ignoreError);
      });
      this.isRootUncertain = false;
    } catch (error) {
      await this.restoreRoot().catch(ignoreError);
      throw error;
    }
    this.snapshot = { ...EMPTY_SNAPSHOT, root, rootText };
  }

  private async restoreRoot() {
    if (!this.isRootUncertain) return;
    const { rootText } = this.snapshot;
    if (rootText === null) await this.storage.removeItem(ROOT_KEY);
    else await this.storage.setItem(ROOT_KEY, rootText);
    this.isRootUncertain = false;
  }

  /** Removes `keys` last to first, so that an interruption leaves no gap in the page numbers. */
  private async removeKeys(keys: string[]) {
    for (let index = keys.length - 1; index >= 0; index--) {
      await this.storage.removeItem(keys[index]);
    }
  }
}
