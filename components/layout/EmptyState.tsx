import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { InkBlot } from "../marks/InkBlot";
import type { IconComponent } from "../marks/icons";
import { AppText } from "../text/AppText";
import { usePalette } from "../theme/display";
import { SPACING } from "../theme/theme";

interface EmptyStateProps {
  icon: IconComponent;
  title?: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export const EmptyState = ({ icon: Icon, title, message, children }: EmptyStateProps) => {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <InkBlot size={104} color={palette.accentTint}>
        <Icon size={28} color={palette.accent} />
      </InkBlot>
      {title !== undefined && (
        <AppText role="heading" variant="title" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText tone="secondary" style={styles.text}>
        {message}
      </AppText>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: SPACING.row,
    paddingVertical: SPACING.section,
    paddingHorizontal: SPACING.small,
  },
  text: { textAlign: "center", width: "100%", maxWidth: 320 },
});
