import { Text, type TextProps } from "react-native";
import { useIsLargeText, usePalette } from "../theme/display";
import type { Ink } from "../theme/inks";
import { PALETTES, type Tone } from "../theme/palettes";
import { typography } from "../theme/theme";

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** Overrides `tone`. */
  ink?: Ink;
  /** Like `numberOfLines`, but lifted with large text so that nothing is cut off. */
  maxLines?: number;
}

// Display sizes are already large. Doubling them would break words on a narrow screen.
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  figure: 1.4,
  title: 1.4,
  heading: 1.7,
};

export const AppText = ({
  variant = "body",
  tone = "text",
  ink,
  maxLines,
  style,
  ...props
}: AppTextProps) => {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <Text
      numberOfLines={isLargeText ? undefined : maxLines}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: ink?.[palette === PALETTES.dark ? "dark" : "light"] ?? palette[tone] },
        style,
      ]}
      {...props}
    />
  );
};
