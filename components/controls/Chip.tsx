import { StyleSheet } from "react-native";
import { Dot } from "../marks/Dot";
import { Touchable, type TouchableProps } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { MIN_TARGET_SIZE, layout, useIsLargeText, usePalette } from "../theme/theme";

interface ChipProps extends TouchableProps {
  label: string;
  isOn: boolean;
  wrapsLabel?: boolean;
}

export const Chip = ({ label, isOn, wrapsLabel, role, style, ...props }: ChipProps) => {
  const palette = usePalette();
  const maxWidth = useIsLargeText() ? "100%" : 240;
  return (
    <Touchable
      role={role}
      aria-checked={role === "radio" ? isOn : undefined}
      style={[
        styles.chip,
        { maxWidth, backgroundColor: isOn ? palette.accentTint : palette.card },
        style,
      ]}
      {...props}
    >
      <Dot color={isOn ? palette.accent : palette.muted} />
      <AppText
        variant={isOn ? "label" : "detail"}
        tone={isOn ? "accent" : "text"}
        maxLines={wrapsLabel ? undefined : 1}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: 10,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
});
