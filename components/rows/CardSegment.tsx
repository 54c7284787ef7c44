import { StyleSheet, View, type ViewProps } from "react-native";
import { usePalette } from "../theme/display";
import { RADIUS, SPACING } from "../theme/theme";

interface CardSegmentProps extends ViewProps {
  isFirst?: boolean;
  isLast?: boolean;
  hasSeparator?: boolean;
}

/** One row of a card whose rows are rendered separately, as in a virtualised list. */
export const CardSegment = ({
  isFirst,
  isLast,
  hasSeparator = !isFirst,
  style,
  children,
  ...props
}: CardSegmentProps) => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: palette.card },
        style,
      ]}
      {...props}
    >
      {children}
      {hasSeparator && <View style={[styles.separator, { backgroundColor: palette.separator }]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  segment: { overflow: "hidden" },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  separator: {
    position: "absolute",
    top: 0,
    left: SPACING.row,
    right: SPACING.row,
    height: StyleSheet.hairlineWidth,
  },
});
