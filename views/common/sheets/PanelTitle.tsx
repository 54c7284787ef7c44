import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, IconAction, LARGE_FONT_SCALE, SPACING, XIcon, layout } from "../../../components";
import { translate } from "../../../i18n";

interface PanelTitleProps {
  title: string;
  /** Adds a cancel button after `children`. */
  onClose?: () => void;
  children?: ReactNode;
}

/** The first line of a picker or a sheet. */
export const PanelTitle = ({ title, onClose, children }: PanelTitleProps) => (
  <View style={styles.row}>
    <AppText
      role="heading"
      variant="heading"
      maxFontSizeMultiplier={LARGE_FONT_SCALE}
      style={layout.fill}
    >
      {title}
    </AppText>
    {children}
    {onClose && <IconAction icon={XIcon} label={translate("common.cancel")} onPress={onClose} />}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.row },
});
