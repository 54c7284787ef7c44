import { StyleSheet } from "react-native";
import type { IconComponent } from "../marks/icons";
import { Touchable, type TouchableProps } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { usePalette, useToneStyles } from "../theme/display";
import type { Tone } from "../theme/palettes";
import { RADIUS, SPACING, layout } from "../theme/theme";

type ButtonVariant = "primary" | "secondary" | "danger" | "secondaryDanger" | "plain";

const VARIANT_TONES: Record<ButtonVariant, { fill?: Tone; label: Tone }> = {
  primary: { fill: "accent", label: "onFill" },
  secondary: { fill: "card", label: "accent" },
  danger: { fill: "danger", label: "onFill" },
  secondaryDanger: { fill: "card", label: "danger" },
  plain: { label: "accent" },
};

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
}

export const Button = ({
  label,
  variant = "secondary",
  icon: Icon,
  style,
  ...props
}: ButtonProps) => {
  const palette = usePalette();
  const { background } = useToneStyles();
  const { fill, label: labelTone } = VARIANT_TONES[variant];
  return (
    <Touchable style={[styles.button, fill && [styles.filled, background[fill]], style]} {...props}>
      {Icon && <Icon size={18} color={palette[labelTone]} />}
      <AppText
        variant={fill ? "strong" : "label"}
        tone={labelTone}
        style={[layout.shrink, layout.centredText]}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.tight,
  },
  filled: { minHeight: 48, borderRadius: RADIUS },
});
