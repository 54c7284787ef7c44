import { ExpoRoot } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { memo, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";
import {
  DisplayFontContext,
  DisplayProvider,
  SheetHost,
  TapGuard,
  TapGuardArea,
  TapGuardContext,
  layout,
  usePalette,
} from "./components";
import type { Services } from "./models/services/services";
import { ClockProvider } from "./views/common/clock";
import { ProgressHost } from "./views/common/saving/ProgressHost";
import { ServicesContext } from "./views/common/services";
import { StoreLoader } from "./views/shell/StoreLoader";
import { CrashBoundary } from "./views/shell/recovery/CrashBoundary";
import { useLanguageTag } from "./views/shell/useLanguageTag";

const routes = require.context("./app");

// Each render of `ExpoRoot` rebuilds the routes, which remounts every screen.
const AppRouter = memo(function AppRouter() {
  return <ExpoRoot context={routes} />;
});

const AppShell = ({ services }: { services: Services }) => {
  const palette = usePalette();
  const languageTag = useLanguageTag();
  const [tapGuard] = useState(() => new TapGuard());
  useEffect(() => {
    setBackgroundColorAsync(palette.page);
  }, [palette]);

  return (
    <ServicesContext value={services}>
      <DisplayFontContext value={!languageTag.startsWith("zh")}>
        <GestureHandlerRootView style={[layout.fill, { backgroundColor: palette.page }]}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="auto" />
            <KeyboardProvider>
              <TapGuardContext value={tapGuard}>
                <TapGuardArea>
                  <ProgressHost>
                    <CrashBoundary onError={services.reportError}>
                      <SheetHost>
                        <ClockProvider>
                          <StoreLoader>
                            <AppRouter key={languageTag} />
                          </StoreLoader>
                        </ClockProvider>
                      </SheetHost>
                    </CrashBoundary>
                  </ProgressHost>
                </TapGuardArea>
              </TapGuardContext>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DisplayFontContext>
    </ServicesContext>
  );
};

export const Root = ({ services }: { services: Services }) => (
  <DisplayProvider>
    <AppShell services={services} />
  </DisplayProvider>
);
