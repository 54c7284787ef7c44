import type { ReactNode } from "react";
import { CardSegment, type ListRow, SectionHeading } from "../../components";

export const createHeadingRow = (key: string, title: string): ListRow => ({
  key,
  type: "heading",
  render: () => <SectionHeading title={title} />,
});

/** One list row per item, fused into a card. */
export const createCardRows = <Item,>(
  type: string,
  items: readonly Item[],
  getKey: (item: Item) => string | number,
  renderItem: (item: Item) => ReactNode,
): ListRow[] =>
  items.map((item, index) => ({
    key: `${type}:${getKey(item)}`,
    type,
    render: () => (
      <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item)}
      </CardSegment>
    ),
  }));
