import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../text/AppText";
import { useGutter } from "../theme/display";
import { LARGE_FONT_SCALE, SPACING, layout } from "../theme/theme";

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A back or close button. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export const ScreenHeader = ({ title, subtitle, leading, actions }: ScreenHeaderProps) => {
  const gutter = useGutter();
  return (
    <View style={[styles.header, { paddingHorizontal: gutter }]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={layout.fill}>
        <AppText
          role="heading"
          variant={leading ? "heading" : "title"}
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
};

// Negative margins align the icons, not their larger touch targets, with the gutter.
const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingVertical: SPACING.small,
  },
  leading: { marginLeft: -SPACING.row },
  actions: { flexDirection: "row", marginRight: -SPACING.small },
});
