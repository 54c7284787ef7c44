import { StyleSheet, View } from "react-native";
import { Touchable } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { useIsLargeText, usePalette } from "../theme/display";
import { LARGE_FONT_SCALE, SPACING, layout } from "../theme/theme";
import { TABLE_COLUMN_WIDTHS } from "./tableLayout";

export interface TableHeading {
  text: string;
  spokenLabel: string;
  /** Set on the column that the table is sorted by. */
  direction?: "ascending" | "descending";
  onPress: () => void;
}

const AXIS_LABELS = ["0%", "50%", "100%"];

/** The sortable headings of a statistics table, above the axis that its bars share. */
export const TableHeader = ({ headings }: { headings: TableHeading[] }) => {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const renderHeading = (
    { text, spokenLabel, direction, onPress }: TableHeading,
    index: number,
  ) => (
    <Touchable
      key={index}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[
        styles.heading,
        !isLargeText &&
          (index === 0
            ? layout.fill
            : [styles.figureHeading, { width: TABLE_COLUMN_WIDTHS[index - 1] }]),
      ]}
    >
      {direction && (
        <View
          style={[
            styles.arrow,
            { borderTopColor: palette.accent },
            direction === "ascending" && styles.flipped,
          ]}
        />
      )}
      <AppText
        variant="caption"
        tone={direction ? "accent" : "text"}
        maxFontSizeMultiplier={isLargeText ? LARGE_FONT_SCALE : 1.1}
        style={styles.headingText}
      >
        {text}
      </AppText>
    </Touchable>
  );
  return (
    <View style={styles.header}>
      <View style={isLargeText ? [layout.wrappingRow, styles.wrapped] : styles.line}>
        {headings.map(renderHeading)}
      </View>
      <View aria-hidden style={styles.line}>
        {AXIS_LABELS.map((label, index) => (
          <AppText
            key={label}
            variant="tiny"
            tone="secondary"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            style={[layout.fill, { textAlign: (["left", "center", "right"] as const)[index] }]}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.row, paddingBottom: 2 },
  line: { flexDirection: "row" },
  wrapped: { rowGap: 0 },
  heading: { justifyContent: "flex-end", gap: 2, paddingBottom: 6 },
  figureHeading: { alignItems: "flex-end" },
  headingText: { fontWeight: "600" },
  arrow: { width: 0, borderWidth: 5, borderBottomWidth: 0, borderColor: "transparent" },
  flipped: { transform: [{ scaleY: -1 }] },
});
