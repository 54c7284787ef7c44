import { router } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  ActionRow,
  Button,
  ChevronRightIcon,
  ClipboardListIcon,
  EmptyState,
  LibraryIcon,
  PlusIcon,
  RowList,
  SPACING,
  SearchIcon,
  Segments,
  TextField,
  layout,
  usePalette,
} from "../../components";
import { formatMatchCount, joinDetails, translate } from "../../i18n";
import { getItemField, searchItems, sortItemsByName } from "../../models/entities/catalogue";
import type { CatalogueItem } from "../../models/entities/entities";
import type { CatalogueList } from "../../models/entities/matchFields";
import { listTrackedLists } from "../../models/entities/tracking";
import { createUsageCounter } from "../../stats/itemUsage";
import { Screen } from "../common/Screen";
import { createCardRows, createHeadingRow } from "../common/cardRows";
import { formatGearSlot } from "../common/labels";
import { renderItemMark } from "../common/renderItemMark";
import { useDatabase } from "../common/storeHooks";
import { ItemSheet } from "./ItemSheet";
import { ShareListAction } from "./ShareListAction";

export const CatalogueScreen = () => {
  const palette = usePalette();
  const database = useDatabase();
  const [list, setList] = useState<CatalogueList>("rules");
  const [query, setQuery] = useState("");
  const [openItem, setOpenItem] = useState<CatalogueItem>();
  const countUsage = useMemo(() => createUsageCounter(database, list), [database, list]);

  const createItemRows = (items: CatalogueItem[]) =>
    createCardRows(
      "item",
      items,
      (item) => item.id,
      (item) => (
        <ActionRow
          title={item.name}
          subtitle={joinDetails([formatGearSlot(item), formatMatchCount(countUsage(item.id))])}
          tone={item.archived ? "secondary" : "text"}
          mark={renderItemMark(database, item.id, 26)}
          trailing={<ChevronRightIcon size={18} color={palette.muted} />}
          onPress={() => setOpenItem(item)}
        />
      ),
    );

  const foundItems = searchItems(sortItemsByName(database[list]), query);
  const archivedItems = foundItems.filter((item) => item.archived);
  const rows = createItemRows(foundItems.filter((item) => !item.archived));
  if (archivedItems.length > 0) {
    rows.push(
      createHeadingRow("archived", translate("catalogue.archived")),
      ...createItemRows(archivedItems),
    );
  }

  const selectList = (selectedList: CatalogueList) => {
    setList(selectedList);
    setQuery("");
  };

  const openForm = (pathname: "/items/new" | "/items/paste") => {
    // The search would hide the names that the form adds.
    setQuery("");
    router.navigate({ pathname, params: { list } });
  };

  const isListEmpty = database[list].length === 0;
  const header = (
    <View style={styles.header}>
      <Segments
        values={listTrackedLists(database.players)}
        selectedValue={list}
        getLabel={(option) => translate(`list.${option}`)}
        onSelect={selectList}
      />
      <View style={layout.wrappingRow}>
        <Button
          icon={PlusIcon}
          label={translate("catalogue.add")}
          onPress={() => openForm("/items/new")}
          style={styles.button}
        />
        <Button
          icon={ClipboardListIcon}
          label={translate("catalogue.paste")}
          onPress={() => openForm("/items/paste")}
          style={styles.button}
        />
      </View>
      {isListEmpty ? (
        <EmptyState icon={LibraryIcon} message={translate("catalogue.empty")} />
      ) : (
        <TextField
          icon={SearchIcon}
          label={translate("common.search")}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {!isListEmpty && rows.length === 0 && (
        <EmptyState icon={SearchIcon} message={translate("common.noSearchResults", { query })} />
      )}
    </View>
  );

  return (
    <Screen
      kind="tab"
      title={translate("tabs.catalogue")}
      actions={<ShareListAction catalogue={database} list={list} />}
    >
      <RowList header={header} rows={rows} />
      {openItem && (
        <ItemSheet
          field={getItemField(list, openItem)}
          item={openItem}
          matchCount={countUsage(openItem.id)}
          onClose={() => setOpenItem(undefined)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.small, paddingBottom: SPACING.section },
  button: { flexGrow: 1, paddingHorizontal: SPACING.small },
});
