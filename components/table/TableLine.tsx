import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../text/AppText";
import { useContentWidth, useIsLargeText } from "../theme/display";
import { estimateTextWidth } from "../theme/estimateTextWidth";
import { SPACING, layout, typography } from "../theme/theme";
import { TABLE_COLUMN_WIDTHS, TABLE_FIGURES_WIDTH } from "./tableLayout";

interface TableLineProps {
  name: string;
  mark?: ReactNode;
  /** Of the four figure columns. The last is the emphasised one. */
  headings: string[];
  values: string[];
}

const MARK_WIDTH = 26;

/** A name and its figures. A long name gets a line of its own, and large figures carry their headings. */
export const TableLine = ({ name, mark, headings, values }: TableLineProps) => {
  const isLargeText = useIsLargeText();
  const nameWidth =
    useContentWidth() - 2 * SPACING.row - TABLE_FIGURES_WIDTH - (mark ? MARK_WIDTH : 0);
  const isInline =
    !isLargeText &&
    estimateTextWidth(name, typography.label.fontSize) <= nameWidth * (nameWidth > 80 ? 1.6 : 1);
  return (
    <View style={isInline && styles.inline}>
      <View style={[styles.name, isInline && layout.fill]}>
        {mark}
        <AppText variant="label" style={layout.fill}>
          {name}
        </AppText>
      </View>
      <View style={isLargeText ? styles.wrappingCells : styles.cells}>
        {values.map((value, index) => (
          <AppText
            key={index}
            variant={index === values.length - 1 ? "label" : "detail"}
            maxFontSizeMultiplier={isLargeText ? undefined : 1.1}
            style={[
              layout.tabularFigures,
              !isLargeText && [styles.cell, { width: TABLE_COLUMN_WIDTHS[index] }],
            ]}
          >
            {isLargeText ? `${headings[index]} ${value}` : value}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  inline: { flexDirection: "row", alignItems: "center" },
  name: { flexDirection: "row", alignItems: "center", gap: 6 },
  cells: { flexDirection: "row", justifyContent: "flex-end" },
  wrappingCells: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.section },
  cell: { textAlign: "right" },
});
