import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { AppText } from "../text/AppText";
import { SPACING, layout, useIsLargeText } from "../theme/theme";

interface TableColumnsProps {
  /** The first column. */
  children: ReactNode;
  /** The headings of the four figure columns. The last is the emphasised one. */
  headings: string[];
  /** Omitted for the header row. */
  values?: string[];
}

// Below this window width, the first column moves to a line of its own.
const MIN_INLINE_WIDTH = 375;
const COLUMN_WEIGHTS = [52, 46, 48, 60];

/** One line of a statistics table. With large text, the figures wrap and carry their headings. */
export const TableColumns = ({ children, headings, values }: TableColumnsProps) => {
  const isLargeText = useIsLargeText();
  const isInline = useWindowDimensions().width >= MIN_INLINE_WIDTH && !isLargeText;

  const renderCell = (heading: string, index: number) => {
    const figureVariant = index === headings.length - 1 ? "label" : "detail";
    return (
      <AppText
        key={heading}
        variant={values ? figureVariant : "caption"}
        tone={values ? "text" : "secondary"}
        maxFontSizeMultiplier={isLargeText ? undefined : 1.1}
        style={[
          layout.tabularFigures,
          !isLargeText && [styles.cell, { flex: COLUMN_WEIGHTS[index] }],
        ]}
      >
        {isLargeText ? `${heading} ${values?.[index]}` : (values?.[index] ?? heading)}
      </AppText>
    );
  };

  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <View style={isInline && layout.fill}>{children}</View>
      {(values || !isLargeText) && (
        <View
          style={[
            styles.cells,
            isInline && styles.inlineCells,
            isLargeText && styles.wrappingCells,
          ]}
        >
          {headings.map(renderCell)}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  inline: { flexDirection: "row", alignItems: "center" },
  stacked: { gap: SPACING.tight, paddingBottom: 2 },
  cells: { flexDirection: "row" },
  inlineCells: { width: 206 },
  wrappingCells: { flexWrap: "wrap", columnGap: SPACING.section },
  cell: { textAlign: "right" },
});
