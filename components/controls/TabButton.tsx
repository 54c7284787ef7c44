import { Platform, StyleSheet } from "react-native";
import type { IconComponent } from "../marks/icons";
import { Touchable } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { usePalette } from "../theme/display";

interface TabButtonProps {
  icon: IconComponent;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

// iOS has no trait for a tab, and would read it as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export const TabButton = ({ icon: Icon, label, isSelected, onPress }: TabButtonProps) => {
  const palette = usePalette();
  const tone = isSelected ? "accent" : "secondary";
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.button}
    >
      <Icon size={22} color={palette[tone]} strokeWidth={isSelected ? 2.5 : 1.75} />
      <AppText
        variant="tiny"
        tone={tone}
        maxFontSizeMultiplier={1.15}
        style={isSelected && styles.selectedLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", justifyContent: "center", gap: 3 },
  selectedLabel: { fontWeight: "600" },
});
