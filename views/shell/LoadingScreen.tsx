import { StyleSheet, View } from "react-native";
import { InkBlot, usePalette } from "../../components";
import { translate } from "../../i18n";

/** Looks like the native splash screen, which cannot be shown again for a retry. */
export const LoadingScreen = () => {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate("common.appName")}
      style={styles.screen}
    >
      <InkBlot size={140} color={palette.accent} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center" },
});
