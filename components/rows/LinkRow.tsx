import { StyleSheet, View } from "react-native";
import { ChevronRightIcon } from "../marks/icons";
import { AppText } from "../text/AppText";
import { usePalette } from "../theme/display";
import { SPACING } from "../theme/theme";
import { ActionRow, type ActionRowProps } from "./ActionRow";

/** A row that leads somewhere or, without `onPress`, only informs. */
export const LinkRow = (props: ActionRowProps) => {
  const palette = usePalette();
  if (props.onPress)
    return (
      <ActionRow trailing={<ChevronRightIcon size={18} color={palette.secondary} />} {...props} />
    );
  return (
    <View style={styles.text}>
      <AppText>{props.title}</AppText>
      {props.subtitle ? (
        <AppText variant="caption" tone="secondary">
          {props.subtitle}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  text: {
    minHeight: 52,
    justifyContent: "center",
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.small,
  },
});
