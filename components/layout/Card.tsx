import { StyleSheet, View, type ViewProps } from "react-native";
import { useToneStyles } from "../theme/display";
import { RADIUS, SPACING } from "../theme/theme";

export const Card = ({ style, ...props }: ViewProps) => {
  const { background } = useToneStyles();
  return <View style={[styles.card, background.card, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, padding: SPACING.row, gap: SPACING.small },
});
