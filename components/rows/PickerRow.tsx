import type { ReactNode } from "react";
import { View } from "react-native";
import { CheckMark } from "../marks/CheckMark";
import { Touchable, type TouchableProps } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { useIsLargeText, useWindowSize } from "../theme/display";
import { SPACING, layout, typography } from "../theme/theme";

export interface PickerRowProps extends TouchableProps {
  role: "checkbox" | "radio";
  title: string;
  subtitle?: string;
  mark?: ReactNode;
  isChecked: boolean;
}

/** Room for two lines, so that a list need not measure its rows. Undefined with large text, where rows grow. */
export const usePickerRowHeight = (): number | undefined => {
  const { fontScale } = useWindowSize();
  return useIsLargeText()
    ? undefined
    : 2 * Math.ceil(typography.body.lineHeight * fontScale + SPACING.small);
};

/** An option of a picker. It has as few views as possible, because a picker opens with a screenful. */
export const PickerRow = ({ title, subtitle, mark, isChecked, ...props }: PickerRowProps) => {
  const height = usePickerRowHeight();
  return (
    <Touchable
      aria-label={title}
      aria-checked={isChecked}
      accessibilityHint={subtitle}
      style={[layout.listRow, { height }]}
      {...props}
    >
      {mark}
      {subtitle ? (
        <View style={layout.fill}>
          <AppText maxLines={1}>{title}</AppText>
          <AppText variant="caption" tone="secondary" maxLines={1}>
            {subtitle}
          </AppText>
        </View>
      ) : (
        <AppText maxLines={2} style={layout.fill}>
          {title}
        </AppText>
      )}
      {(isChecked || props.role === "checkbox") && (
        <CheckMark kind={props.role} isChecked={isChecked} />
      )}
    </Touchable>
  );
};
