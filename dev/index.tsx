import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { Root } from "../Root";
import { deviceFiles } from "../device/files";
import { createId } from "../device/ids";
import { deviceStorage } from "../device/storage";
import type { Services } from "../models/services";
import { readBackup } from "../transfer/readBackup";
import { browserFiles } from "./browserFiles";
import { hideCoveredScreens } from "./coveredScreens";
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
    : guardAgainstOtherTabs(deviceStorage);
};

const services: Services = { storage: deviceStorage, files: deviceFiles, readBackup, createId };

if (Platform.OS === "web") {
  const query = new URLSearchParams(window.location.search);
  services.storage = selectBrowserStorage(query);
  services.files = browserFiles;
  hideCoveredScreens();
  if (query.has("fontScale")) emulateFontScale(Number(query.get("fontScale")));
}

registerRootComponent(() => <Root services={services} />);
