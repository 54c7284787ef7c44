import type { KeyValueStorage } from "../../models/services/services";
import { STORAGE_SLOTS, getPageKey } from "./keys";

// Page numbers have no gaps, unless the device has lost values.
const MAX_MISSING_PAGE_RUN = 8;

/**
 * One more than the highest page number that may hold a value. The storage interface cannot list
 * keys, so this reads on from `knownCount` to find what an interrupted commit left behind.
 */
export const probePageCount = async (storage: KeyValueStorage, knownCount: number) => {
  let pageCount = knownCount;
  let probeEnd = knownCount + MAX_MISSING_PAGE_RUN;
  for (let pageNumber = knownCount; pageNumber < probeEnd; pageNumber++) {
    for (const slot of STORAGE_SLOTS) {
      const text = await storage.getItem(getPageKey(pageNumber, slot)).catch(() => undefined);
      // A key that fails to read is counted, but does not extend the probe: every read may fail.
      if (text !== null) pageCount = pageNumber + 1;
      if (typeof text === "string") probeEnd = pageCount + MAX_MISSING_PAGE_RUN;
    }
  }
  return pageCount;
};
