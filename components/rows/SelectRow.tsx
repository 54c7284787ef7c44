import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Chevron } from "../marks/Chevron";
import { Touchable, type TouchableProps } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { useIsLargeText } from "../theme/display";
import { SPACING, layout } from "../theme/theme";

interface SelectRowProps extends TouchableProps {
  label: string;
  value: string | undefined;
  placeholder?: string;
  mark?: ReactNode;
  maxLines?: number;
  isRequired?: boolean;
  isOpen: boolean;
}

// iOS has no trait for a combobox, and would read it as plain text.
export const PICKER_ROLE = Platform.OS === "ios" ? "button" : "combobox";

/** The closed state of a picker. */
export const SelectRow = ({
  label,
  value,
  placeholder,
  mark,
  maxLines,
  isRequired,
  isOpen,
  role = PICKER_ROLE,
  style,
  ...props
}: SelectRowProps) => {
  const isLargeText = useIsLargeText();

  const placeholderTone = isRequired ? "accent" : "secondary";
  const texts = (
    <>
      <AppText variant="detail" tone="secondary" style={!isLargeText && styles.label}>
        {label}
      </AppText>
      {!isLargeText && mark}
      <AppText
        maxLines={maxLines}
        variant={value === undefined ? "body" : "strong"}
        tone={value === undefined ? placeholderTone : "text"}
        style={!isLargeText && layout.fill}
      >
        {value ?? placeholder}
      </AppText>
    </>
  );
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-expanded={isOpen}
      accessibilityValue={{ text: value ?? placeholder }}
      style={[layout.row, styles.row, style]}
      {...props}
    >
      {isLargeText ? <View style={layout.fill}>{texts}</View> : texts}
      <Chevron direction={isOpen ? "up" : "down"} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingHorizontal: SPACING.row, paddingVertical: SPACING.small },
  label: { width: 72 },
});
