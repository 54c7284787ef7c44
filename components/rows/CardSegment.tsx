import { StyleSheet, View, type ViewProps } from "react-native";
import { useToneStyles } from "../theme/display";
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
  const { background } = useToneStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        background.card,
        style,
      ]}
      {...props}
    >
      {children}
      {hasSeparator && <View style={[styles.separator, background.separator]} />}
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
