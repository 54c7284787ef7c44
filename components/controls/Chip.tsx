import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Dot } from "../marks/Dot";
import type { IconComponent } from "../marks/icons";
import { Touchable, type TouchableProps } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { MIN_TARGET_SIZE, layout, useIsLargeText, usePalette } from "../theme/theme";

interface ChipProps extends TouchableProps {
  label: string;
  isOn: boolean;
  wrapsLabel?: boolean;
  /** For a chip that lies on a card. */
  isRaised?: boolean;
  /** Each of these replaces the dot. */
  icon?: IconComponent;
  mark?: ReactNode;
}

export const Chip = ({
  label,
  isOn,
  wrapsLabel,
  isRaised,
  icon: Icon,
  mark,
  role,
  style,
  ...props
}: ChipProps) => {
  const palette = usePalette();
  const maxWidth = useIsLargeText() ? "100%" : 240;
  const offColor = isRaised ? palette.raised : palette.card;
  return (
    <Touchable
      role={role}
      aria-checked={role === "radio" || role === "checkbox" ? isOn : undefined}
      style={[
        styles.chip,
        { maxWidth, backgroundColor: isOn ? palette.accentTint : offColor },
        style,
      ]}
      {...props}
    >
      {Icon ? (
        <Icon size={14} color={palette.accent} style={layout.fixed} />
      ) : (
        (mark ?? <Dot color={isOn ? palette.accent : palette.muted} />)
      )}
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
