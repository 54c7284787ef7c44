import { del, get, set } from "idb-keyval";
import type { KeyValueStorage } from "../models/services/services";

/** Stands in for the phone's files. */
export const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
};
