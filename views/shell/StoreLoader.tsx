import { MPLUSRounded1c_800ExtraBold } from "@expo-google-fonts/m-plus-rounded-1c/800ExtraBold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { Provider } from "react-redux";
import { DISPLAY_FONT_FAMILY } from "../../components";
import { openStore } from "../../store/openStore";
import { useServices } from "../common/services";
import { LoadingScreen } from "./LoadingScreen";
import { RecoveryScreen } from "./recovery/RecoveryScreen";

preventAutoHideAsync();

/** Keeps the splash screen up until the data and the font are loaded, however long that takes. */
export const StoreLoader = ({ children }: { children: ReactNode }) => {
  const { storage, files } = useServices();
  const [result, setResult] = useState<Awaited<ReturnType<typeof openStore>>>();
  const [isFontLoaded, fontError] = useFonts({
    [DISPLAY_FONT_FAMILY]: MPLUSRounded1c_800ExtraBold,
  });
  // If the font fails to load, the system font takes its place.
  const isReady = result !== undefined && (isFontLoaded || fontError !== null);

  useEffect(() => {
    if (result === undefined) openStore(storage).then(setResult);
  }, [result, storage]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  useEffect(() => files.deleteCachedFiles(), [files]);

  if (!isReady) return <LoadingScreen />;
  if (!result.ok)
    return <RecoveryScreen failure={result.error} onReload={() => setResult(undefined)} />;
  return <Provider store={result.value}>{children}</Provider>;
};
