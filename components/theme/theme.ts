import { Platform, StyleSheet } from "react-native";

export const SPACING = { tight: 4, small: 8, row: 12, section: 16, loose: 24 } as const;
export const RADIUS = 8;
export const MIN_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 54;
export const MAX_CONTENT_WIDTH = 648;
/** iOS knows an embedded font by its PostScript name, and Android by its file name. */
export const DISPLAY_FONT_FAMILY =
  Platform.OS === "ios" ? "RoundedMplus1c-ExtraBold" : "MPLUSRounded1c_800ExtraBold";

/** Above this font scale, rows stack and wrap, and labels that cannot wrap stop growing. */
export const LARGE_FONT_SCALE = 1.3;

export const typography = StyleSheet.create({
  figure: { fontSize: 32, lineHeight: 40 },
  title: { fontSize: 24, lineHeight: 32 },
  heading: { fontSize: 17, lineHeight: 24 },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
  tiny: { fontSize: 11, lineHeight: 13 },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.small },
  fieldRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: SPACING.small },
  listRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.row,
    minHeight: 52,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.small,
  },
  spaceBetween: { justifyContent: "space-between" },
  stack: { gap: SPACING.small },
  sections: { gap: SPACING.section },
  footer: { gap: SPACING.small, paddingVertical: SPACING.small },
  centredText: { textAlign: "center" },
  tabularFigures: { fontVariant: ["tabular-nums"] },
});
