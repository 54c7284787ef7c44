import { MPLUSRounded1c_800ExtraBold } from "@expo-google-fonts/m-plus-rounded-1c/800ExtraBold";
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { loadAsync } from "expo-font";
import { Platform } from "react-native";
import { Root } from "../Root";
import { DISPLAY_FONT_FAMILY } from "../components/theme/theme";
import { deviceServices } from "../device/services";
import { ExpectedError } from "../models/errors";
import type { Services } from "../models/services/services";
import { emulateBackButton } from "./backButton";
import { addBrowserAccessibility } from "./browserAccessibility";
import { browserFiles } from "./browserFiles";
import { addBrowserStyles } from "./browserStyles";
import { emulateFontScale } from "./fontScale";
import { indexedDbStorage } from "./indexedDbStorage";
import { createMemoryStorage } from "./memoryStorage";
import { createSampleStorage } from "./sampleStorage";
import { guardAgainstOtherTabs } from "./tabGuard";

const selectBrowserStorage = (query: URLSearchParams) => {
  if (query.has("sample")) {
    return createSampleStorage(deviceServices.hashText, {
      matchCount: Number(query.get("sample")),
      seed: Number(query.get("seed") ?? 1),
    });
  }
  return query.get("storage") === "memory"
    ? createMemoryStorage()
    : guardAgainstOtherTabs(deviceServices.storage);
};

const services: Services = { ...deviceServices };

if (Platform.OS === "web") {
  const query = new URLSearchParams(window.location.search);
  services.storage = selectBrowserStorage(query);
  services.replicaStorage =
    query.has("sample") || query.get("storage") === "memory"
      ? createMemoryStorage()
      : indexedDbStorage;
  services.files = browserFiles;
  // As an uncaught error, a bug fails the browser test that meets it.
  services.reportError = (error) =>
    error instanceof ExpectedError ? console.warn(error) : window.reportError(error);
  services.playHapticTick = () => undefined;
  // A phone build has the font embedded.
  loadAsync(DISPLAY_FONT_FAMILY, MPLUSRounded1c_800ExtraBold);
  addBrowserStyles();
  addBrowserAccessibility();
  emulateBackButton();
  if (query.has("fontScale")) emulateFontScale(Number(query.get("fontScale")));
}

registerRootComponent(() => <Root services={services} />);
