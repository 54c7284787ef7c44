import { type Ref, useState } from "react";
import {
  Platform,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";
import type { IconComponent } from "../marks/icons";
import { AppText } from "../text/AppText";
import { ErrorMessage } from "../text/ErrorMessage";
import { useIsLargeText, usePalette, useToneStyles } from "../theme/display";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "../theme/theme";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** Shown inside the field, with `label` as the placeholder. */
  icon?: IconComponent;
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

// There is no `maxLength`: cutting text while it is typed breaks Japanese input.
export const TextField = ({
  label,
  icon: Icon,
  error,
  isInvalid,
  style,
  ...props
}: TextFieldProps) => {
  const palette = usePalette();
  const { background, border, text } = useToneStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A placeholder cannot wrap, so with large text the label moves above the field.
  const hasInnerLabel = !useIsLargeText() && Icon !== undefined;
  const validBorder = isFocused ? border.accent : border.card;
  const frameBorder = isInvalid || error !== undefined ? border.danger : validBorder;
  return (
    <View style={[styles.field, style]}>
      {!hasInnerLabel && (
        <AppText aria-hidden variant="detail" tone="secondary">
          {label}
        </AppText>
      )}
      <View style={[styles.frame, background.card, frameBorder]}>
        {Icon && <Icon size={18} color={palette.secondary} style={styles.icon} />}
        <TextInput
          aria-label={label}
          placeholder={hasInnerLabel ? label : undefined}
          placeholderTextColor={palette.secondary}
          autoCorrect={false}
          // Android selects again at the field's next layout, so that a second digit replaces the first.
          selectTextOnFocus={props.inputMode === "numeric" && Platform.OS !== "android"}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            props.scrollEnabled && styles.scrolling,
            text.text,
          ]}
          {...props}
        />
      </View>
      {error !== undefined && <ErrorMessage message={error} />}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.tight },
  frame: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS, borderWidth: 2 },
  icon: { marginLeft: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    paddingVertical: SPACING.small,
    fontSize: 16,
  },
  multiline: { minHeight: 88, textAlignVertical: "top" },
  scrolling: { height: 160 },
});
