import { StyleSheet } from "react-native";
import { AppText, type ListRow, SPACING } from "../../components";
import { formatLabelled, translate } from "../../i18n";
import { type Catalogue, getItemField } from "../../models/entities/catalogue";
import { CATALOGUE_LISTS } from "../../models/entities/matchFields";
import type { RejectedRow } from "../../transfer/csv/parseRecord";
import { createCardRows, createHeadingRow } from "../common/cardRows";
import { describeRejectedRow } from "../transfer/fileMessages";

const createSection = <Item,>(
  key: string,
  title: string,
  items: Item[],
  describeItem: (item: Item) => string,
): ListRow[] => {
  if (items.length === 0) return [];
  return [
    createHeadingRow(key, translate("common.annotated", { name: title, annotation: items.length })),
    ...createCardRows(
      key,
      Array.from(items.keys()),
      (index) => index,
      (index) => (
        <AppText variant="detail" style={styles.line}>
          {describeItem(items[index])}
        </AppText>
      ),
    ),
  ];
};

export const createNewItemRows = (newItems: Catalogue): ListRow[] =>
  createSection(
    "newItems",
    translate("csv.newNames"),
    CATALOGUE_LISTS.flatMap((list) => newItems[list].map((item) => ({ list, item }))),
    ({ list, item }) => formatLabelled(translate(`field.${getItemField(list, item)}`), item.name),
  );

export const createRejectionRows = (rows: RejectedRow[]): ListRow[] =>
  createSection("rejections", translate("csv.leftOutRows"), rows, describeRejectedRow);

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.row, paddingVertical: SPACING.small },
});
