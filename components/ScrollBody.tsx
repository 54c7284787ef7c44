import { useEffect, useRef } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { SPACING, layout, useGutter } from "./theme";

interface ScrollBodyProps extends ScrollViewProps {
  /** The content scrolls to its top when this changes. */
  scrollResetKey?: unknown;
}

export const ScrollBody = ({
  scrollResetKey,
  contentContainerStyle,
  ...props
}: ScrollBodyProps) => {
  const gutter = useGutter();
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (scrollResetKey !== undefined) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <ScrollView
      ref={scrollRef}
      // Without this, the first tap on a control only closes the keyboard.
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={[
        { paddingHorizontal: gutter, paddingBottom: SPACING.section },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
};
