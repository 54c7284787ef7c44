import { StyleSheet, View } from "react-native";
import { usePalette, useToneStyles } from "../theme/display";
import { CheckIcon } from "./icons";

/** A radio button's or checkbox's state. An unchecked one is a plain view, since lists draw many. */
export const CheckMark = ({
  kind,
  isChecked,
}: {
  kind: "checkbox" | "radio";
  isChecked: boolean;
}) => {
  const palette = usePalette();
  const { background, border } = useToneStyles();
  return (
    <View
      style={[
        styles.mark,
        styles[kind],
        isChecked ? [background.accent, border.accent] : border.muted,
      ]}
    >
      {isChecked && <CheckIcon size={14} strokeWidth={3.5} color={palette.onFill} />}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, borderWidth: 2, alignItems: "center", justifyContent: "center" },
  checkbox: { borderRadius: 5 },
  radio: { borderRadius: 11 },
});
