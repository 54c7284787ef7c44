import { ExpoRoot } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";
import { SheetHost, layout, usePalette } from "./components";
import type { Services } from "./models/services";
import { CrashBoundary } from "./views/shell/CrashBoundary";
import { DoubleTapGuard } from "./views/shell/DoubleTapGuard";
import { ProgressHost } from "./views/shell/ProgressHost";
import { StoreLoader } from "./views/shell/StoreLoader";
import { ServicesContext } from "./views/shell/services";
import { useLanguageTag } from "./views/shell/useLanguageTag";

const routes = require.context("./app");

export const Root = ({ services }: { services: Services }) => {
  const palette = usePalette();
  const languageTag = useLanguageTag();
  useEffect(() => {
    setBackgroundColorAsync(palette.page);
  }, [palette]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={[layout.fill, { backgroundColor: palette.page }]}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <DoubleTapGuard>
            <ProgressHost>
              <CrashBoundary>
                <SheetHost>
                  <StoreLoader>
                    <ExpoRoot key={languageTag} context={routes} />
                  </StoreLoader>
                </SheetHost>
              </CrashBoundary>
            </ProgressHost>
          </DoubleTapGuard>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
};
