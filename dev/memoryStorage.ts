import type { KeyValueStorage } from "../models/services/services";

export const createMemoryStorage = (values = new Map<string, string>()): KeyValueStorage => ({
  getItem: async (key) => values.get(key) ?? null,
  setItem: async (key, value) => {
    values.set(key, value);
  },
  removeItem: async (key) => {
    values.delete(key);
  },
});
