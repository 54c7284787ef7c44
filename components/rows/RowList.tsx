import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from "@shopify/flash-list";
import { type ReactElement, useCallback, useMemo, useRef } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useChangeEffect } from "../hooks/useChangeEffect";
import { SPACING, useGutter, usePalette } from "../theme/theme";

export interface ListRow {
  key: string;
  /** A mounted row is recycled only for a row of the same type. */
  type: string;
  /** Stays at the top of the list once it has been scrolled there. */
  isSticky?: boolean;
  render: () => ReactElement;
}

interface RowListProps extends Pick<
  FlashListProps<ListRow>,
  "onEndReached" | "renderScrollComponent"
> {
  rows: ListRow[];
  header?: ReactElement;
  /** False inside a container that has its own padding. */
  hasGutter?: boolean;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: unknown;
}

/** A row of which a list has only one. */
export const createSingleRow = (key: string, render: ListRow["render"]): ListRow => ({
  key,
  type: key,
  render,
});

const getRowKey = (row: ListRow) => row.key;
const getRowType = (row: ListRow) => row.type;

// The default would keep a newly added first row scrolled out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualised list of mixed rows. */
export const RowList = ({
  rows,
  header,
  hasGutter = true,
  scrollResetKey,
  ...props
}: RowListProps) => {
  const gutter = useGutter();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const listRef = useRef<FlashListRef<ListRow>>(null);
  useChangeEffect(scrollResetKey, () => listRef.current?.scrollToTop({ animated: false }));

  const backgroundColor = usePalette().page;
  const stickyIndex = rows.findIndex((row) => row.isSticky);
  const stickyIndexes = useMemo(() => (stickyIndex < 0 ? undefined : [stickyIndex]), [stickyIndex]);
  const renderRow = useCallback<ListRenderItem<ListRow>>(
    ({ item, target }) => {
      if (target !== "StickyHeader") return item.render();
      // The list keeps its sticky index for one render after the rows change.
      return item.isSticky ? (
        <View style={{ paddingHorizontal: gutter, backgroundColor }}>{item.render()}</View>
      ) : null;
    },
    [gutter, backgroundColor],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      ListHeaderComponent={header}
      stickyHeaderIndices={stickyIndexes}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: hasGutter ? gutter : 0,
        paddingBottom: keyboardHeight + (hasGutter ? SPACING.section : 0),
      }}
      {...props}
    />
  );
};
