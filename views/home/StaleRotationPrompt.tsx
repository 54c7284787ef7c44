import { StyleSheet, View } from "react-native";
import { AppText, Button, CheckIcon, SPACING, layout, usePalette } from "../../components";
import { translate } from "../../i18n";

export const StaleRotationPrompt = ({ onConfirm }: { onConfirm: () => void }) => (
  <View style={[layout.row, styles.prompt, { borderColor: usePalette().separator }]}>
    <AppText variant="detail" tone="secondary" style={layout.fill}>
      {translate("home.stillRight")}
    </AppText>
    <Button
      variant="plain"
      icon={CheckIcon}
      label={translate("home.confirmRotation")}
      accessibilityHint={translate("home.stillRight")}
      onPress={onConfirm}
      style={styles.button}
    />
  </View>
);

const styles = StyleSheet.create({
  prompt: { borderTopWidth: StyleSheet.hairlineWidth, marginTop: SPACING.tight, marginBottom: -6 },
  button: { marginRight: -SPACING.row },
});
