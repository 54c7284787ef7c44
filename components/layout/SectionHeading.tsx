import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AppText } from "../text/AppText";
import { SPACING, layout } from "../theme/theme";

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const SectionHeading = ({ title, trailing, style }: SectionHeadingProps) => (
  <View style={[layout.wrappingRow, layout.spaceBetween, styles.heading, style]}>
    <AppText role="heading" variant="label" tone="secondary" style={layout.shrink}>
      {title}
    </AppText>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  heading: {
    paddingTop: SPACING.section,
    paddingBottom: 6,
    paddingHorizontal: SPACING.tight,
    rowGap: 0,
  },
});
