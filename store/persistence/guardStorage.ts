import { DeviceError, callDevice } from "../../models/errors";
import type { KeyValueStorage } from "../../models/services/services";
import { memoizeByReference } from "../../utils/memoize";
import { MANIFEST_KEY } from "./keys";

/**
 * Makes every failure of `storage` a `DeviceError`. Also, after a failed read, iOS reports the key as
 * absent until the app restarts, which would look like lost data. Such a read keeps failing instead.
 */
export const guardStorage = memoizeByReference((storage: KeyValueStorage): KeyValueStorage => {
  const failedKeys = new Set<string>();
  return {
    getItem: async (key) => {
      const hadFailed = failedKeys.has(key);
      let value: string | null;
      try {
        value = await storage.getItem(key);
      } catch (cause) {
        // A missing manifest is checked against the other keys, so it can be taken at face value.
        if (key !== MANIFEST_KEY) failedKeys.add(key);
        throw new DeviceError(`Reading ${key}`, cause);
      }
      if (value === null && hadFailed)
        throw new DeviceError(`Reading ${key}`, "absent after a failed read");
      failedKeys.delete(key);
      return value;
    },
    setItem: async (key, value) => {
      await callDevice(`Writing ${key}`, () => storage.setItem(key, value));
      failedKeys.delete(key);
    },
    removeItem: async (key) => {
      await callDevice(`Removing ${key}`, () => storage.removeItem(key));
      // The manifest is the last key that an erasure removes.
      if (key === MANIFEST_KEY) failedKeys.clear();
      failedKeys.delete(key);
    },
  };
});
