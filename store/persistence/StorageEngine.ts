import type { KeyValueStorage, Services } from "../../models/services/services";
import { type ProgressListener, createCheckpoint } from "../../utils/progress";
import { type StoredValue, verifyChecksum } from "./codecs/envelope";
import { decodeManifest, encodeManifest } from "./codecs/manifestCodec";
import { planCommit } from "./commitPlan";
import { guardStorage } from "./guardStorage";
import {
  FREE_CELL_TEXT,
  MANIFEST_KEY,
  type ValueId,
  getCellKey,
  getCellNumber,
  isLegacyId,
} from "./keys";
import { EMPTY_MANIFEST, type Manifest, type StoredState, indexCells } from "./manifest";
import { MAX_GAP, probeCellKeys, probeLegacyKeys } from "./probe";

export type EngineServices = Pick<Services, "hashText" | "reportError">;

/** Reads and atomically changes one storage. A change must settle before the next one starts. */
export class StorageEngine {
  manifest = EMPTY_MANIFEST;
  readonly storage: KeyValueStorage;
  /** The stored manifest, to put back after a failed commit. Null if there is none. */
  private manifestText: string | null = null;
  /** True after a failed write of the manifest, which may have taken effect, until it is restored. */
  private isManifestUncertain = false;

  constructor(
    deviceStorage: KeyValueStorage,
    private readonly services: EngineServices,
  ) {
    this.storage = guardStorage(deviceStorage);
  }

  /** Rejects if the read fails. Unless the result is "valid", `manifest` stays empty. */
  async readManifest(): Promise<"valid" | "absent" | "corrupt" | "newerVersion"> {
    this.manifestText = await this.storage.getItem(MANIFEST_KEY);
    if (this.manifestText === null) return "absent";
    const manifest = await decodeManifest(this.manifestText, this.services.hashText);
    if (typeof manifest === "string") return manifest;
    this.manifest = manifest;
    return "valid";
  }

  findKey(id: ValueId): string | undefined {
    const cell = indexCells(this.manifest.cells).get(id);
    if (cell !== undefined) return getCellKey(cell);
    return isLegacyId(id) ? id : undefined;
  }

  /** Resolves to undefined if the value is missing or fails its checksum. */
  async readValue(id: ValueId): Promise<StoredValue | undefined> {
    const key = this.findKey(id);
    const text = key && (await this.storage.getItem(key));
    if (!text) return undefined;
    return isLegacyId(id) || (await verifyChecksum(text, this.services.hashText)) === id
      ? { id, text }
      : undefined;
  }

  /** Rewrites `value` in place if the manifest lists it and its text differs. */
  async repairValue({ id, text }: StoredValue): Promise<void> {
    const key = this.findKey(id);
    if (key && (await this.storage.getItem(key).catch(() => null)) !== text)
      await this.storage.setItem(key, text);
  }

  /**
   * Records that `key` holds the value `id`, or a corrupt one, whatever the manifest says. The next
   * commit then does not overwrite it, and frees it unless it is still needed.
   */
  adoptKey(key: string, id: ValueId = "corrupt") {
    const cell = getCellNumber(key);
    if (getCellKey(cell) !== key) {
      this.manifest = { ...this.manifest, legacyPageCount: this.manifest.legacyPageCount ?? 0 };
      return;
    }
    const { cells } = this.manifest;
    const length = Math.max(cells.length, cell + 1);
    this.manifest = {
      ...this.manifest,
      cells: Array.from({ length }, (_, index) => (index === cell ? id : (cells[index] ?? ""))),
    };
  }

  /** Stores `state`, or rejects and leaves the previous one. `values` has those that may be new. */
  async commit(
    state: StoredState,
    values: StoredValue[],
    onProgress?: ProgressListener,
  ): Promise<void> {
    await this.restoreManifest();
    if (this.manifest.isErasing) await this.eraseValues();
    // Values without a manifest count as corruption, so an empty one precedes the first value.
    if (this.manifest === EMPTY_MANIFEST) await this.writeManifest(EMPTY_MANIFEST);

    const { manifest, writes, freedCells, obsoleteLegacyKeys } = planCommit(
      this.manifest,
      state,
      values,
    );
    const yieldIfDue = createCheckpoint(onProgress);
    const writtenCells: number[] = [];
    try {
      for (const { cell, text } of writes) {
        writtenCells.push(cell);
        await this.storage.setItem(getCellKey(cell), text);
        await yieldIfDue(writtenCells.length / writes.length);
      }
      await this.writeManifest(manifest);
    } catch (error) {
      // The new cells may be freed only once the manifest is known not to list them.
      await this.restoreManifest()
        .then(() => this.freeCells(writtenCells))
        .catch(this.services.reportError);
      throw error;
    }

    // The change is committed. An obsolete value that stays behind is overwritten or removed later.
    await this.freeCells(freedCells)
      .then(() => this.removeKeys(obsoleteLegacyKeys))
      .catch(this.services.reportError);
  }

  /** Call once the manifest lists no value of format 1. */
  async removeLegacyKeys(): Promise<void> {
    if (this.manifest.legacyPageCount === null) return;
    await this.removeKeys(await probeLegacyKeys(this.storage, this.manifest.legacyPageCount));
    await this.writeManifest({ ...this.manifest, legacyPageCount: null });
  }

  /** Commits the deletion of everything. `eraseValues` and `finishErasure` then carry it out. */
  async beginErasure(): Promise<void> {
    const { cells, legacyPageCount } = this.manifest;
    const manifest = {
      ...EMPTY_MANIFEST,
      isErasing: true,
      cells: cells.map(() => ""),
      legacyPageCount,
    };
    try {
      await this.writeManifest(manifest).catch(async () => {
        // Full storage can refuse even an overwrite. Removing the manifest makes room for the new one.
        await this.storage.removeItem(MANIFEST_KEY);
        this.manifest = manifest;
        this.manifestText = null;
        await this.writeManifest(manifest).catch(this.services.reportError);
      });
    } catch (error) {
      await this.restoreManifest().catch(this.services.reportError);
      throw error;
    }
  }

  async eraseValues(): Promise<void> {
    const { cells, legacyPageCount } = this.manifest;
    await this.removeKeys(await probeCellKeys(this.storage, cells.length));
    if (legacyPageCount !== null)
      await this.removeKeys(await probeLegacyKeys(this.storage, legacyPageCount));
    this.manifest = { ...this.manifest, cells: [], legacyPageCount: null };
  }

  async finishErasure(): Promise<void> {
    await this.eraseValues();
    await this.storage.removeItem(MANIFEST_KEY);
    this.manifest = EMPTY_MANIFEST;
    this.manifestText = null;
  }

  private async writeManifest(manifest: Manifest) {
    const text = await encodeManifest(manifest, this.services.hashText);
    this.isManifestUncertain = true;
    await this.storage.setItem(MANIFEST_KEY, text);
    this.isManifestUncertain = false;
    this.manifest = manifest;
    this.manifestText = text;
  }

  private async restoreManifest() {
    if (!this.isManifestUncertain) return;
    if (this.manifestText === null) await this.storage.removeItem(MANIFEST_KEY);
    else await this.storage.setItem(MANIFEST_KEY, this.manifestText);
    this.isManifestUncertain = false;
  }

  /** Goes from the highest cell down, so that an interruption leaves no gap for a probe. */
  private async freeCells(cells: number[]) {
    for (const cell of [...cells].reverse()) {
      const bridgesGap = cell % MAX_GAP === 0 && cell < this.manifest.cells.length;
      if (bridgesGap) await this.storage.setItem(getCellKey(cell), FREE_CELL_TEXT);
      else await this.storage.removeItem(getCellKey(cell));
    }
  }

  private async removeKeys(keys: string[]) {
    for (const key of [...keys].reverse()) await this.storage.removeItem(key);
  }
}
