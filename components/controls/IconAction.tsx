import { StyleSheet } from "react-native";
import type { IconComponent } from "../marks/icons";
import { Touchable, type TouchableProps } from "../taps/Touchable";
import { usePalette } from "../theme/display";
import type { Tone } from "../theme/palettes";
import { RADIUS } from "../theme/theme";

interface IconActionProps extends TouchableProps {
  icon: IconComponent;
  label: string;
  tone?: Tone;
  fill?: Tone;
}

export const IconAction = ({
  icon: Icon,
  label,
  tone = "text",
  fill,
  style,
  ...props
}: IconActionProps) => {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      style={[styles.action, fill && { backgroundColor: palette[fill] }, style]}
      {...props}
    >
      <Icon size={22} color={palette[tone]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  action: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS },
});
