import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import type { IconComponent } from "../marks/icons";
import { AppText } from "../text/AppText";
import { usePalette } from "../theme/display";
import { SPACING, layout } from "../theme/theme";
import { Sheet } from "./Sheet";

export interface MessageSheetProps {
  icon: IconComponent;
  title: string;
  message: string;
  onClose: () => void;
  /** Full-width buttons. */
  children?: ReactNode;
}

export const MessageSheet = ({
  icon: Icon,
  title,
  message,
  onClose,
  children,
}: MessageSheetProps) => {
  const palette = usePalette();
  useAnnouncement(`${title}\n${message}`);
  return (
    <Sheet label={title} onClose={onClose}>
      <View style={styles.message}>
        <Icon size={48} strokeWidth={1.5} color={palette.muted} />
        <AppText role="heading" variant="heading" style={[layout.centredText, styles.text]}>
          {title}
        </AppText>
        <AppText tone="secondary" style={[layout.centredText, styles.text]}>
          {message}
        </AppText>
      </View>
      {children}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  message: { alignItems: "center", gap: SPACING.small, paddingVertical: SPACING.small },
  text: { alignSelf: "stretch" },
});
