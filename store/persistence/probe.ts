import type { KeyValueStorage } from "../../models/services/services";
import { LEGACY_DOCUMENT_NAMES, getCellKey, getLegacyPageName, listLegacyKeys } from "./keys";

/** No run of unused cell or page numbers below a used one is this long. */
export const MAX_GAP = 8;

/**
 * The numbered keys that may hold a value. The storage interface cannot list keys, so this takes the
 * first `knownCount` numbers on trust, and reads on until `MAX_GAP` numbers in a row are unused.
 */
const probeKeys = async (
  storage: KeyValueStorage,
  listKeys: (number: number) => string[],
  knownCount: number,
) => {
  const listRange = (start: number, length: number) =>
    Array.from({ length }, (_, index) => listKeys(start + index)).flat();
  const keys = listRange(0, knownCount);
  for (let start = knownCount; ; start += MAX_GAP) {
    const batch = listRange(start, MAX_GAP);
    const texts = await Promise.all(
      batch.map((key) => storage.getItem(key).catch(() => undefined)),
    );
    keys.push(...batch.filter((_, index) => texts[index] !== null));
    // A key that fails to read is listed, but does not extend the probe: every read may fail.
    if (!texts.some((text) => typeof text === "string")) return keys;
  }
};

export const probeCellKeys = (storage: KeyValueStorage, knownCount: number) =>
  probeKeys(storage, (cell) => [getCellKey(cell)], knownCount);

export const probeLegacyKeys = async (storage: KeyValueStorage, knownPageCount: number) => [
  ...LEGACY_DOCUMENT_NAMES.flatMap(listLegacyKeys),
  ...(await probeKeys(
    storage,
    (pageNumber) => listLegacyKeys(getLegacyPageName(pageNumber)),
    knownPageCount,
  )),
];
