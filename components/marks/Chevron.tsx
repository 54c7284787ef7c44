import { StyleSheet, View } from "react-native";
import { useToneStyles } from "../theme/display";

/** A plain view, since a form has many and SVG costs more. */
export const Chevron = ({ direction }: { direction: "up" | "down" | "right" }) => (
  <View style={[styles.chevron, styles[direction], useToneStyles().border.secondary]} />
);

const styles = StyleSheet.create({
  chevron: {
    width: 8,
    height: 8,
    margin: 5,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderRadius: 1,
  },
  up: { top: 2, transform: [{ rotate: "225deg" }] },
  down: { top: -2, transform: [{ rotate: "45deg" }] },
  right: { left: -2, transform: [{ rotate: "-45deg" }] },
});
