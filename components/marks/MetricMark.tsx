import { StyleSheet, View } from "react-native";
import { useToneStyles } from "../theme/display";

export type MarkedMetric = "splats" | "deaths" | "specials";

export const MetricMark = ({ metric }: { metric: MarkedMetric }) => (
  <View style={[styles[metric], useToneStyles().background[metric]]} />
);

// The marks differ in shape as well as colour.
const styles = StyleSheet.create({
  splats: { width: 8, height: 8, borderRadius: 1 },
  deaths: { width: 8, height: 3, borderRadius: 1 },
  specials: { width: 7, height: 7, borderRadius: 1, transform: [{ rotate: "45deg" }] },
});
