import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { Root } from "../Root";
import { deviceServices } from "../device/services";
import type { Services } from "../models/services/services";
import { readBackup } from "../transfer/readBackup";
import { emulateBackButton } from "./backButton";
import { addBrowserAccessibility } from "./browserAccessibility";
import { browserFiles } from "./browserFiles";
import { addBrowserStyles } from "./browserStyles";
import { emulateFontScale } from "./fontScale";
import { createMemoryStorage } from "./memoryStorage";
import { createSampleStorage } from "./sampleStorage";
import { guardAgainstOtherTabs } from "./tabGuard";

const selectBrowserStorage = (query: URLSearchParams) => {
  if (query.has("sample")) {
    return createSampleStorage({
      matchCount: Number(query.get("sample")),
      seed: Number(query.get("seed") ?? 1),
    });
  }
  return query.get("storage") === "memory"
    ? createMemoryStorage()
    : guardAgainstOtherTabs(deviceServices.storage);
};

const services: Services = { ...deviceServices, readBackup };

if (Platform.OS === "web") {
  const query = new URLSearchParams(window.location.search);
  services.storage = selectBrowserStorage(query);
  services.files = browserFiles;
  services.playHapticTick = () => undefined;
  addBrowserStyles();
  addBrowserAccessibility();
  emulateBackButton();
  if (query.has("fontScale")) emulateFontScale(Number(query.get("fontScale")));
}

registerRootComponent(() => <Root services={services} />);
