import { StyleSheet, View, type ViewProps } from "react-native";
import { usePalette } from "../theme/display";
import { RADIUS, SPACING } from "../theme/theme";

export const Card = ({ style, ...props }: ViewProps) => {
  const palette = usePalette();
  return <View style={[styles.card, { backgroundColor: palette.card }, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, padding: SPACING.row, gap: SPACING.small },
});
