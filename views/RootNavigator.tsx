import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { PALETTES, usePalette, useTapGuard } from "../components";
import { useAppSelector } from "./common/storeHooks";
import { FormGate } from "./shell/FormGate";
import { PreloadBoundary } from "./shell/PreloadBoundary";
import { SaveFeedback } from "./shell/SaveFeedback";
import { ToastHost } from "./shell/ToastHost";

const PUSHED_ROUTES = [
  "presets/index",
  "breakdown",
  "licences",
  "tracking",
  "stage-by-rule",
  "patterns",
  "matches",
  "what-to-bring",
  "recap",
];
const MODAL_ROUTES = [
  "match/new",
  "match/past",
  "match/[id]",
  "match/power",
  "rotation",
  "presets/edit",
  "items/new",
  "items/paste",
  "items/rename",
  "player",
  "import",
  "stage-note",
];

// Modal routes slide up within the stack. As native iOS modals they would cover the sheets and the
// progress overlay, and a picker could not open while one was still being presented.
// Set no gesture options: iOS applies those of a preloaded route to whichever screen is shown.
const MODAL_OPTIONS = {
  animation: "slide_from_bottom",
  animationDuration: 200,
} as const;

const renderScreenLayout = ({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}) =>
  MODAL_ROUTES.includes(route.name) ? (
    <PreloadBoundary>
      <FormGate>{children}</FormGate>
    </PreloadBoundary>
  ) : (
    children
  );

export const RootNavigator = () => {
  const palette = usePalette();
  const { stopForwarding } = useTapGuard();
  const hasPlayers = useAppSelector((state) => state.database.players.length > 0);
  const theme = useMemo(() => {
    const baseTheme = palette === PALETTES.dark ? DarkTheme : DefaultTheme;
    const { page, accent, text, separator } = palette;
    const colors = { background: page, card: page, primary: accent, text, border: separator };
    return { ...baseTheme, colors: { ...baseTheme.colors, ...colors } };
  }, [palette]);

  return (
    <ThemeProvider value={theme}>
      <ToastHost>
        <Stack
          screenOptions={{ headerShown: false }}
          screenListeners={{ focus: stopForwarding }}
          screenLayout={renderScreenLayout}
        >
          <Stack.Protected guard={hasPlayers}>
            <Stack.Screen name="(tabs)" />
            {PUSHED_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
            {MODAL_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={!hasPlayers}>
            <Stack.Screen name="setup" />
          </Stack.Protected>
        </Stack>
      </ToastHost>
      <SaveFeedback />
    </ThemeProvider>
  );
};
