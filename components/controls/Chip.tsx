import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Dot } from "../marks/Dot";
import type { IconComponent } from "../marks/icons";
import { Touchable, type TouchableProps } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { useIsLargeText, usePalette } from "../theme/display";
import { MIN_TARGET_SIZE, layout } from "../theme/theme";

interface ChipProps extends TouchableProps {
  label: string;
  isOn: boolean;
  wrapsLabel?: boolean;
  /** Shows that the chip is on by an outline, where bold text would move its neighbours. */
  keepsWidth?: boolean;
  /** For a chip that lies on a card. */
  isRaised?: boolean;
  /** A bright ink that replaces the accent while the chip is on. */
  onColor?: string;
  /** Each of these replaces the dot. */
  icon?: IconComponent;
  mark?: ReactNode;
}

export const Chip = ({
  label,
  isOn,
  wrapsLabel,
  keepsWidth,
  isRaised,
  onColor,
  icon: Icon,
  mark,
  role,
  style,
  ...props
}: ChipProps) => {
  const palette = usePalette();
  const maxWidth = useIsLargeText() ? "100%" : 240;
  const onTone = onColor ? "onInk" : "accent";
  const offColor = isRaised ? palette.raised : palette.card;
  return (
    <Touchable
      role={role}
      aria-checked={role === "radio" || role === "checkbox" ? isOn : undefined}
      style={[
        styles.chip,
        { maxWidth, backgroundColor: isOn ? (onColor ?? palette.accentTint) : offColor },
        keepsWidth && { borderWidth: 2, borderColor: isOn ? palette.accent : offColor },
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
        variant={isOn && !keepsWidth ? "label" : "detail"}
        tone={isOn ? onTone : "text"}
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
