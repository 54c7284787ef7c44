import { Children, Fragment, type ReactNode, isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import { useToneStyles } from "../theme/display";
import { RADIUS, SPACING } from "../theme/theme";

/** Fuses a few rows into one card. */
export const RowGroup = ({ children }: { children: ReactNode }) => {
  const { background } = useToneStyles();
  return (
    <View style={[styles.card, background.card]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.separator, background.separator]} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: "hidden" },
  separator: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.row },
});
