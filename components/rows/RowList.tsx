import type { ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, useCallback, useMemo } from "react";
import { View } from "react-native";
import { useGutter, usePalette } from "../theme/display";
import { VirtualList, type VirtualListProps } from "./VirtualList";

export interface ListRow {
  key: string;
  type: string;
  /** Stays at the top of the list once it has been scrolled there. */
  isSticky?: boolean;
  render: () => ReactElement;
}

interface RowListProps extends Pick<
  VirtualListProps<ListRow>,
  "hasGutter" | "scrollResetKey" | "renderScrollComponent"
> {
  rows: ListRow[];
  header?: ReactElement;
}

/** A row of which a list has only one. */
export const createSingleRow = (key: string, render: ListRow["render"]): ListRow => ({
  key,
  type: key,
  render,
});

const getRowKey = (row: ListRow) => row.key;

/** A virtualised list of mixed rows. */
export const RowList = ({ rows, header, ...props }: RowListProps) => {
  const gutter = useGutter();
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
    <VirtualList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      stickyHeaderIndices={stickyIndexes}
      {...props}
    />
  );
};
