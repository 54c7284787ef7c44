import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconComponent } from "../marks/icons";
import { Touchable, type TouchableProps } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { usePalette } from "../theme/display";
import type { Tone } from "../theme/palettes";
import { SPACING, layout } from "../theme/theme";

export interface ActionRowProps extends TouchableProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  mark?: ReactNode;
  tone?: Tone;
  titleVariant?: "body" | "strong";
  subtitleVariant?: "caption" | "detail";
  trailing?: ReactNode;
}

export const MIN_ROW_HEIGHT = 52;

export const ActionRow = ({
  title,
  subtitle,
  icon: Icon,
  mark,
  tone,
  trailing,
  titleVariant,
  subtitleVariant = "caption",
  style,
  ...props
}: ActionRowProps) => {
  const palette = usePalette();
  const titleText = (
    <AppText variant={titleVariant} tone={tone} style={!subtitle && layout.fill}>
      {title}
    </AppText>
  );
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      style={[styles.row, style]}
      {...props}
    >
      {Icon && <Icon size={20} color={palette[tone ?? "secondary"]} />}
      {mark}
      {subtitle ? (
        <View style={layout.fill}>
          {titleText}
          <AppText variant={subtitleVariant} tone="secondary">
            {subtitle}
          </AppText>
        </View>
      ) : (
        titleText
      )}
      {trailing}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.row,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.small,
  },
});
