import { Children, type ReactNode, isValidElement } from "react";
import { View } from "react-native";
import { CardSegment } from "./CardSegment";

/** Fuses a few rows into one card. */
export const RowGroup = ({ children }: { children: ReactNode }) => (
  <View>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index, rows) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
  </View>
);
