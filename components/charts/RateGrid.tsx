import { Fragment } from "react";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { Dot } from "../marks/Dot";
import { AppText } from "../text/AppText";
import { estimateTextWidth } from "../theme/estimateTextWidth";
import type { Tone } from "../theme/palettes";
import { LARGE_FONT_SCALE, SPACING, layout, typography, usePalette } from "../theme/theme";

export interface RateGridCell {
  rateText: string;
  countText: string;
  spokenSummary: string;
  fill: Tone;
}

interface RateGridProps {
  columns: { label: string; color: string | undefined }[];
  rows: { label: string; cells: RateGridCell[] }[];
}

const CELL_WIDTH = 78;

const MIN_ROW_HEIGHT = 48;
const MAX_ROW_LABEL_WIDTH = 150;
// The column labels repeat, so that one set is always in view.
const ROWS_PER_HEADER = 9;

// Wrapping at spaces leaves part of each line unused.
const LINE_FILL = 0.85;

const estimateLabelHeight = (label: string, width: number, scale: number) => {
  const { fontSize, lineHeight } = typography.caption;
  return (
    Math.ceil(estimateTextWidth(label, fontSize * scale) / (LINE_FILL * width)) * lineHeight * scale
  );
};

/** A grid whose row labels stay in place while its columns scroll sideways. */
export const RateGrid = ({ columns, rows }: RateGridProps) => {
  const palette = usePalette();
  // The two halves line up only with fixed heights, so the text scale is capped.
  const window = useWindowDimensions();
  const scale = Math.min(Math.max(window.fontScale, 1), LARGE_FONT_SCALE);
  const textProps = { variant: "caption", maxFontSizeMultiplier: LARGE_FONT_SCALE } as const;
  const width = CELL_WIDTH * scale;
  const labelWidth = Math.min(0.3 * window.width, MAX_ROW_LABEL_WIDTH);
  const headerHeight =
    Math.max(...columns.map(({ label }) => estimateLabelHeight(label, width, scale))) +
    SPACING.loose;
  const getRowHeight = (label: string) =>
    Math.max(estimateLabelHeight(label, labelWidth, scale), MIN_ROW_HEIGHT * scale);

  const columnLabels = (
    <View aria-hidden style={styles.line}>
      {columns.map(({ label, color }, index) => (
        <View key={index} style={[styles.columnLabel, { width, height: headerHeight }]}>
          <AppText {...textProps} tone="secondary" style={layout.centredText}>
            {label}
          </AppText>
          <Dot color={color ?? palette.muted} />
        </View>
      ))}
    </View>
  );

  const renderCell = (cell: RateGridCell, index: number) => (
    <View
      key={index}
      accessible
      role="img"
      aria-label={cell.spokenSummary}
      style={[styles.cell, { width, backgroundColor: palette[cell.fill] }]}
    >
      <AppText {...textProps} variant="label">
        {cell.rateText}
      </AppText>
      <AppText {...textProps} tone="secondary">
        {cell.countText}
      </AppText>
    </View>
  );

  return (
    <View style={styles.line}>
      <View aria-hidden style={[styles.lines, { width: labelWidth }]}>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index % ROWS_PER_HEADER === 0 && <View style={{ height: headerHeight }} />}
            <View style={[styles.rowLabel, { height: getRowHeight(row.label) }]}>
              <AppText {...textProps}>{row.label}</AppText>
            </View>
          </Fragment>
        ))}
      </View>
      <ScrollView horizontal focusable style={layout.fill}>
        <View style={styles.lines}>
          {rows.map((row, index) => (
            <Fragment key={index}>
              {index % ROWS_PER_HEADER === 0 && columnLabels}
              <View style={[styles.line, { height: getRowHeight(row.label) }]}>
                {row.cells.map(renderCell)}
              </View>
            </Fragment>
          ))}
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 2 },
  lines: { gap: 2 },
  rowLabel: { justifyContent: "center" },
  columnLabel: { alignItems: "center", justifyContent: "flex-end", gap: 2, paddingBottom: 2 },
  cell: { alignItems: "center", justifyContent: "center", borderRadius: SPACING.tight },
});
