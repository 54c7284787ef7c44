import type { KeyValueStorage } from "../models/services/services";
import { MANIFEST_KEY } from "../store/persistence/keys";

const showReloadBanner = () => {
  const banner = document.createElement("button");
  banner.textContent = "Another tab has changed the data. Reload this tab to save here.";
  banner.style.cssText =
    "flex: none; padding: 12px; border: 0; background: #b91c1c; color: #fff; font: 600 14px sans-serif";
  banner.onclick = () => window.location.reload();
  document.body.style.cssText = "display: flex; flex-direction: column";
  document.getElementById("root")?.style.setProperty("min-height", "0");
  document.body.prepend(banner);
};

/**
 * Browser tabs share storage, but each has its own state in memory. Once another tab has written,
 * the returned storage refuses this tab's writes, which would be based on outdated state.
 */
export const guardAgainstOtherTabs = (storage: KeyValueStorage): KeyValueStorage => {
  let expectedManifest: string | null | undefined;
  let isOutdated = false;

  const markOutdated = () => {
    if (!isOutdated) showReloadBanner();
    isOutdated = true;
  };
  window.addEventListener("storage", ({ key }) => {
    if (key === null || key.startsWith("blotbook:")) markOutdated();
  });

  const writeValue = async (key: string, value: string | null) => {
    // The storage event is asynchronous, and a suspended tab may miss it.
    if (
      expectedManifest !== undefined &&
      (await storage.getItem(MANIFEST_KEY)) !== expectedManifest
    )
      markOutdated();
    if (isOutdated) throw new Error("Another tab has written to storage since this tab read it");
    await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
    if (key === MANIFEST_KEY) expectedManifest = value;
  };

  return {
    getItem: async (key) => {
      const value = await storage.getItem(key);
      if (key === MANIFEST_KEY) expectedManifest = value;
      return value;
    },
    setItem: writeValue,
    removeItem: (key) => writeValue(key, null),
  };
};
