import { createContext, use } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { useIsLargeText, usePalette, useToneStyles } from "../theme/display";
import type { Ink } from "../theme/inks";
import { PALETTES, type Tone } from "../theme/palettes";
import { DISPLAY_FONT_FAMILY, typography } from "../theme/theme";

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

/** False for a language whose characters the display font lacks. */
export const DisplayFontContext = createContext(true);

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
  const toneStyle = useToneStyles().text[tone];
  const displayStyle = use(DisplayFontContext) ? styles.displayFont : styles.systemDisplayFont;
  return (
    <Text
      numberOfLines={isLargeText ? undefined : maxLines}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        variant in MAX_FONT_SCALES && displayStyle,
        ink ? { color: ink[palette === PALETTES.dark ? "dark" : "light"] } : toneStyle,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  displayFont: { fontFamily: DISPLAY_FONT_FAMILY },
  systemDisplayFont: { fontWeight: "800" },
});
