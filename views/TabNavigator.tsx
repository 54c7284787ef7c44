import { Tabs } from "expo-router/js-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  AppText,
  ChartColumnIcon,
  HouseIcon,
  LibraryIcon,
  ListIcon,
  SPACING,
  SettingsIcon,
  useGutter,
  usePalette,
} from "../components";
import { translate } from "../i18n";

const TABS = [
  { route: "index", name: "home", Icon: HouseIcon },
  { route: "history", name: "history", Icon: ListIcon },
  { route: "stats", name: "stats", Icon: ChartColumnIcon },
  { route: "catalogue", name: "catalogue", Icon: LibraryIcon },
  { route: "settings", name: "settings", Icon: SettingsIcon },
] as const;

const TAB_BAR_HEIGHT = 54;

export const TabNavigator = () => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.secondary,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingHorizontal: gutter - SPACING.section,
        },
      }}
    >
      {TABS.map(({ route, name, Icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: translate(`tabs.${name}`),
            tabBarAccessibilityLabel: translate(`tabs.${name}`),
            tabBarIcon: ({ color, focused }) => (
              <Icon size={22} color={color} strokeWidth={focused ? 2.5 : 1.75} />
            ),
            tabBarLabel: ({ color, focused, children }) => (
              <AppText
                maxFontSizeMultiplier={1.15}
                style={[styles.label, focused && styles.focusedLabel, { color }]}
              >
                {children}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
};

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14, marginHorizontal: -SPACING.tight },
  focusedLabel: { fontWeight: "600" },
});
