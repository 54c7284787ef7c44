import type { KeyValueStorage } from "../../models/services/services";
import { memoizeByReference } from "../../utils/memoize";
import { ROOT_KEY } from "./keys";

/**
 * After a failed read, iOS reports the key as absent until the app restarts, which would make a
 * retry look like a new install. The returned storage keeps such a read failing instead.
 */
export const trackFailedReads = memoizeByReference((storage: KeyValueStorage): KeyValueStorage => {
  const failedKeys = new Set<string>();
  return {
    getItem: async (key) => {
      const hadFailed = failedKeys.has(key);
      let value: string | null;
      try {
        value = await storage.getItem(key);
      } catch (error) {
        // A missing root is checked against the other keys, so it can be taken at face value.
        if (key !== ROOT_KEY) failedKeys.add(key);
        throw error;
      }
      if (value === null && hadFailed) throw new Error(`Key ${key} is absent after a failed read`);
      failedKeys.delete(key);
      return value;
    },
    setItem: async (key, value) => {
      await storage.setItem(key, value);
      failedKeys.delete(key);
    },
    removeItem: async (key) => {
      await storage.removeItem(key);
      // The root is the last key that an erasure removes.
      if (key === ROOT_KEY) failedKeys.clear();
      failedKeys.delete(key);
    },
  };
});
