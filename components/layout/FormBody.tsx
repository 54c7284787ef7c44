import { type ReactNode, useRef, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useChangeEffect } from "../hooks/useChangeEffect";
import { useGutter, usePalette } from "../theme/display";
import { SPACING, layout } from "../theme/theme";

interface FormBodyProps {
  /** Pinned below the fields and above the keyboard. */
  footer: ReactNode;
  /** The fields scroll to their top when this changes. */
  scrollResetKey?: unknown;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// A footer with one button. Starting from its height saves most forms a second render.
const DEFAULT_FOOTER_HEIGHT = 64;
// Room for the error below a focused field.
const FOCUS_MARGIN = 32;

/** Scrolling fields that keep the focused one, and the footer, above the keyboard. */
export const FormBody = ({ footer, scrollResetKey, contentStyle, children }: FormBodyProps) => {
  const palette = usePalette();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(DEFAULT_FOOTER_HEIGHT);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useChangeEffect(scrollResetKey, () => scrollRef.current?.scrollTo({ y: 0, animated: false }));

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUS_MARGIN}
        // Without this, the first tap on a control only closes the keyboard.
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={[
          { paddingHorizontal: gutter, paddingBottom: SPACING.section },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[layout.footer, { paddingHorizontal: gutter, backgroundColor: palette.page }]}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
};
