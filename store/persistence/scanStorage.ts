import type { StorageEngine } from "./StorageEngine";
import { type TextHasher, verifyChecksum } from "./codecs/envelope";
import { FREE_CELL_TEXT, type ValueId } from "./keys";
import { probeCellKeys, probeLegacyKeys } from "./probe";

export interface ScannedText {
  key: string;
  /** Empty if it fails to read. */
  text: string;
  /** Its checksum, if it has one and passes it. */
  id: ValueId | undefined;
}

/** Finds the values of a storage without a manifest, and has `engine` adopt them. */
export const scanStorage = async (
  engine: StorageEngine,
  hashText: TextHasher,
): Promise<ScannedText[]> => {
  const { storage } = engine;
  const keys = [...(await probeCellKeys(storage, 0)), ...(await probeLegacyKeys(storage, 0))];
  const scannedTexts: ScannedText[] = [];
  for (const key of keys) {
    const text = await storage.getItem(key).catch(() => "");
    if (text === null || text === FREE_CELL_TEXT) continue;
    const id = await verifyChecksum(text, hashText);
    engine.adoptKey(key, id);
    scannedTexts.push({ key, text, id });
  }
  return scannedTexts;
};
