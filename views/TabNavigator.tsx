import { Tabs } from "expo-router/js-tabs";
import { memo } from "react";
import { type ColorValue, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  AppText,
  ChartColumnIcon,
  HouseIcon,
  type IconComponent,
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

interface TabPartProps {
  color: ColorValue;
  focused: boolean;
}

// The bar renders each icon twice, several times for every change of tab.
const TabIcon = memo(function TabIcon({
  Icon,
  color,
  focused,
}: TabPartProps & { Icon: IconComponent }) {
  return <Icon size={22} color={color} strokeWidth={focused ? 2.5 : 1.75} />;
});

const TabLabel = memo(function TabLabel({
  color,
  focused,
  children,
}: TabPartProps & { children: string }) {
  return (
    <AppText
      maxFontSizeMultiplier={1.15}
      style={[styles.label, focused && styles.focusedLabel, { color }]}
    >
      {children}
    </AppText>
  );
});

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
            tabBarIcon: (props) => <TabIcon Icon={Icon} {...props} />,
            tabBarLabel: (props) => <TabLabel {...props} />,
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
