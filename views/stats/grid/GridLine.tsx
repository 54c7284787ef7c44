import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export const GRID_LABEL_WIDTH = 88;
export const MIN_GRID_COLUMN_WIDTH = 50;

/** One line of the grid, so that the headings and the cells share their columns. */
export const GridLine = ({ label, children }: { label?: ReactNode; children: ReactNode }) => (
  <View style={styles.line}>
    <View style={styles.label}>{label}</View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 2, paddingBottom: 2 },
  label: { width: GRID_LABEL_WIDTH - 2, justifyContent: "center" },
});
