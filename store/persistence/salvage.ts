import { type Database, EMPTY_DATABASE, addMatches } from "../../models/database";
import type { Match } from "../../models/entities/entities";
import { readMatches } from "../../models/history/MatchPage";
import { createMatchParser } from "../../models/rules/matchParser";
import { isValidTimestamp } from "../../models/rules/validation";
import type { KeyValueStorage } from "../../models/services/services";
import { type ProgressListener, createCheckpoint, scaleProgress } from "../../utils/progress";
import { StorageEngine } from "./StorageEngine";
import { decodeDocument } from "./documentCodec";
import { trackFailedReads } from "./failedReads";
import {
  DOCUMENT_NAMES,
  type DocumentName,
  ROOT_KEY,
  STORAGE_SLOTS,
  type StorageSlot,
  getDocumentKey,
  getPageKey,
} from "./keys";
import { decodePage } from "./pageCodec";
import { probePageCount } from "./probe";
import { type PlaceholderSource, repairData } from "./repair";
import { EMPTY_ROOT, type Root, decodeRoot } from "./rootCodec";

export interface Salvage {
  /** Everything that could be read, as a valid database. */
  database: Database;
  /** Null if the root, which holds the expected count, is damaged. */
  lostMatchCount: number | null;
  lostDocuments: DocumentName[];
  /** Atomically replaces the damaged data. */
  engine: StorageEngine;
}

/** The values in `slots` that can be decoded, longest first. */
const readSlots = async <Value>(
  storage: KeyValueStorage,
  slots: readonly StorageSlot[],
  getKey: (slot: StorageSlot) => string,
  decode: (text: string) => Value | undefined,
) => {
  const versions: { slot: StorageSlot; value: Value; length: number }[] = [];
  for (const slot of slots) {
    const text = (await storage.getItem(getKey(slot)).catch(() => null)) ?? "";
    const value = decode(text);
    if (value !== undefined) versions.push({ slot, value, length: text.length });
  }
  return versions.sort((left, right) => right.length - left.length);
};

const salvageDocuments = async (storage: KeyValueStorage, root: Root | undefined) => {
  const documents = { ...EMPTY_DATABASE };
  const documentSlots = { ...root?.documentSlots };
  const lostDocuments: DocumentName[] = [];
  for (const name of DOCUMENT_NAMES) {
    const liveSlot = root?.documentSlots[name];
    if (root && !liveSlot) continue;
    const [version] = await readSlots(
      storage,
      liveSlot ? [liveSlot] : STORAGE_SLOTS,
      (slot) => getDocumentKey(name, slot),
      (text) => decodeDocument(name, text),
    );
    if (version) {
      Object.assign(documents, { [name]: version.value });
      documentSlots[name] = version.slot;
    } else if (liveSlot) {
      lostDocuments.push(name);
    }
  }
  return { documents, documentSlots, lostDocuments };
};

const salvageMatches = async (
  storage: KeyValueStorage,
  root: Root | undefined,
  onProgress?: ProgressListener,
) => {
  const pageCount = root ? root.pageSlots.length : await probePageCount(storage, 0);
  const yieldIfDue = createCheckpoint(onProgress);
  const parseMatch = createMatchParser((time) => (isValidTimestamp(time) ? time : undefined));
  const matches: Match[] = [];
  const pageSlots: StorageSlot[] = [];
  for (let pageNumber = 0; pageNumber < pageCount; pageNumber++) {
    const slots = root ? [root.pageSlots[pageNumber]] : STORAGE_SLOTS;
    const getKey = (slot: StorageSlot) => getPageKey(pageNumber, slot);
    const versions = await readSlots(storage, slots, getKey, decodePage);
    pageSlots.push(versions[0]?.slot ?? slots[0]);
    for (const match of versions.flatMap((version) => readMatches(version.value))) {
      if (parseMatch(match).ok) matches.push(match);
    }
    await yieldIfDue(pageNumber / pageCount);
  }
  return { matches, pageSlots };
};

/** Reads whatever can be read, from both slots if the root is damaged. Never writes. */
export const salvageDatabase = async (
  deviceStorage: KeyValueStorage,
  placeholders: PlaceholderSource,
  onProgress?: ProgressListener,
): Promise<Salvage> => {
  const storage = trackFailedReads(deviceStorage);
  const rootText = await storage.getItem(ROOT_KEY).catch(() => null);
  const decodedRoot = decodeRoot(rootText ?? "");
  if (decodedRoot === "newerVersion") {
    throw new Error("Cannot salvage data whose schemaVersion is newer than SCHEMA_VERSION");
  }
  let root = decodedRoot === "damaged" ? undefined : decodedRoot;
  if (root?.isErasing) root = EMPTY_ROOT;

  const { documents, documentSlots, lostDocuments } = await salvageDocuments(storage, root);
  const { matches, pageSlots } = await salvageMatches(
    storage,
    root,
    scaleProgress(onProgress, 0, 0.8),
  );
  const repaired = repairData(documents, matches, placeholders);
  const histories = await addMatches({}, repaired.matches, scaleProgress(onProgress, 0.8, 1));
  return {
    database: { ...repaired.documents, histories },
    lostMatchCount: root ? Math.max(root.matchCount - repaired.matches.length, 0) : null,
    lostDocuments,
    engine: new StorageEngine(storage, {
      root: { ...EMPTY_ROOT, documentSlots, pageSlots },
      rootText,
      documents: {},
      pages: [],
    }),
  };
};
