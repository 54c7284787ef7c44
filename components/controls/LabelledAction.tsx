import { StyleSheet } from "react-native";
import type { IconComponent } from "../marks/icons";
import { Touchable, type TouchableProps } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { usePalette } from "../theme/display";

/** An icon above a short label, for a header or a toolbar. */
export const LabelledAction = ({
  icon: Icon,
  label,
  ...props
}: TouchableProps & { icon: IconComponent; label: string }) => {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} style={styles.action} {...props}>
      <Icon size={20} color={palette.accent} />
      <AppText variant="caption" tone="accent" maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  action: { alignItems: "center", justifyContent: "center", gap: 2, paddingHorizontal: 6 },
});
