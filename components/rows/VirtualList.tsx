import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type RefObject, useRef } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useChangeEffect } from "../hooks/useChangeEffect";
import { useGutter } from "../theme/display";
import { SPACING } from "../theme/theme";

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** False inside a container that has its own padding. */
  hasGutter?: boolean;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: unknown;
  ref?: RefObject<FlashListRef<Item> | null>;
}

// About two rows. The list draws twice this much ahead while it is at its top.
const DRAW_DISTANCE = 120;

// The list lays itself out again after each batch of its first rows.
const FIRST_DRAW_OPTIONS = { initialDrawBatchSize: 7 };

const getItemType = (item: { type: string }) => item.type;

// The default would keep a newly added first row scrolled out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A mounted row is recycled only for an item of the same `type`. */
export const VirtualList = <Item extends { type: string }>({
  hasGutter = true,
  scrollResetKey,
  ref,
  ...props
}: VirtualListProps<Item>) => {
  const gutter = useGutter();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  useChangeEffect(scrollResetKey, () => listRef.current?.scrollToTop({ animated: false }));
  return (
    <FlashList
      ref={listRef}
      getItemType={getItemType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onEndReachedThreshold={2}
      overrideProps={FIRST_DRAW_OPTIONS}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: hasGutter ? gutter : 0,
        paddingBottom: keyboardHeight + (hasGutter ? SPACING.section : 0),
      }}
      {...props}
    />
  );
};
