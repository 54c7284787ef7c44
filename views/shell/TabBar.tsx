import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  ChartColumnIcon,
  HouseIcon,
  LibraryIcon,
  ListIcon,
  SPACING,
  SettingsIcon,
  TAB_BAR_HEIGHT,
  TabButton,
  useGutter,
  usePalette,
} from "../../components";
import { translate } from "../../i18n";

export const TABS = [
  { route: "index", name: "home", icon: HouseIcon },
  { route: "history", name: "history", icon: ListIcon },
  { route: "stats", name: "stats", icon: ChartColumnIcon },
  { route: "catalogue", name: "catalogue", icon: LibraryIcon },
  { route: "settings", name: "settings", icon: SettingsIcon },
] as const;

interface TabBarProps {
  selectedRoute: string;
  onSelect: (route: string) => void;
}

const TabBarItem = memo(function TabBarItem({
  tab,
  isSelected,
  onSelect,
}: { tab: (typeof TABS)[number]; isSelected: boolean } & Pick<TabBarProps, "onSelect">) {
  return (
    <TabButton
      icon={tab.icon}
      label={translate(`tabs.${tab.name}`)}
      isSelected={isSelected}
      onPress={() => onSelect(tab.route)}
    />
  );
});

/** Replaces the router's own bar, which renders every tab three times for each change of tab. */
export const TabBar = ({ selectedRoute, onSelect }: TabBarProps) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingBottom: insets.bottom,
          paddingHorizontal: gutter - SPACING.section,
          borderColor: palette.separator,
          backgroundColor: palette.page,
        },
      ]}
    >
      {TABS.map((tab) => (
        <TabBarItem
          key={tab.route}
          tab={tab}
          isSelected={tab.route === selectedRoute}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
});
