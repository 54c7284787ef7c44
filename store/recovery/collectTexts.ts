import { DOCUMENT_NAMES, type DocumentName } from "../../models/database";
import type { Repository } from "../persistence/Repository";
import type { StorageEngine } from "../persistence/StorageEngine";
import { BODY_START, type TextHasher, verifyChecksum } from "../persistence/codecs/envelope";
import {
  type ValueId,
  getCellKey,
  getCellNumber,
  getOtherLegacyKey,
  isLegacyId,
  listLegacyKeys,
} from "../persistence/keys";
import { scanStorage } from "../persistence/loadDatabase";

export interface CollectedText {
  key: string;
  text: string;
  /** True if it has passed its checksum. Format 1 has none. */
  isVerified: boolean;
  /** Undefined for a page. */
  documentName: DocumentName | undefined;
}

const guessDocumentName = (key: string, text: string) =>
  DOCUMENT_NAMES.find(
    (name) => listLegacyKeys(name).includes(key) || text.startsWith(`{"${name}":`, BODY_START),
  );

const isCellKey = (key: string) => key === getCellKey(getCellNumber(key));

/** Finds the values of a storage whose manifest is lost. Of two versions, the longer comes first. */
const collectUnlistedTexts = async (
  engine: StorageEngine,
  hashText: TextHasher,
): Promise<CollectedText[]> => {
  const texts: CollectedText[] = [];
  // Keys of format 1 are then looked for again when the data is next opened.
  engine.manifest = { ...engine.manifest, legacyPageCount: 0 };
  for (const { key, text } of await scanStorage(engine)) {
    if (isCellKey(key)) engine.quarantineCell(key);
    if (text === undefined) continue;
    const isVerified = (await verifyChecksum(text, hashText)) !== undefined;
    texts.push({ key, text, isVerified, documentName: guessDocumentName(key, text) });
  }
  return texts.sort((left, right) => right.text.length - left.text.length);
};

const collectListedText = async (
  engine: StorageEngine,
  id: ValueId,
  documentName?: DocumentName,
): Promise<CollectedText> => {
  const key = engine.findKey(id) ?? id;
  const readText = (textKey: string) => engine.storage.getItem(textKey).catch(() => null);
  if (isLegacyId(id)) {
    // A format 1 manifest has no checksum, and may name the wrong slot.
    const text = (await readText(key)) ?? (await readText(getOtherLegacyKey(key))) ?? "";
    return { key, text, isVerified: false, documentName };
  }
  const value = await engine.readValue(id).catch(() => undefined);
  if (!value) engine.quarantineCell(key);
  return {
    key,
    text: value?.text ?? (await readText(key)) ?? "",
    isVerified: value !== undefined,
    documentName,
  };
};

/** Reads the text of every current value, valid or not. A missing one is empty. Never writes. */
export const collectTexts = async ({ primary }: Repository, hashText: TextHasher) => {
  const status = await primary.readManifest().catch(() => "unreadable");
  if (status === "newerVersion")
    throw new Error("Cannot recover data that is newer than STORAGE_VERSION");
  if (status !== "valid")
    return { texts: await collectUnlistedTexts(primary, hashText), expectedMatchCount: null };

  const { documents, pages, matchCount } = primary.manifest.snapshot;
  const texts: CollectedText[] = [];
  for (const name of DOCUMENT_NAMES) {
    if (documents[name]) texts.push(await collectListedText(primary, documents[name], name));
  }
  for (const id of pages) texts.push(await collectListedText(primary, id));
  return { texts, expectedMatchCount: matchCount };
};
