import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import {
  AppText,
  Button,
  ChoiceRow,
  RowList,
  SearchIcon,
  Sheet,
  TextField,
  useKeyboardHeight,
} from "../../components";
import { formatMatchCount, joinDetails, translate } from "../../i18n";
import { type CatalogueList, searchItems } from "../../models/catalogue";
import type { ItemIds } from "../../stats/filter";
import { rankItems } from "../../stats/ranking";
import { selectAllMatches } from "../../stats/selection";
import { toggleItem } from "../../utils/collections";
import { PanelTitle } from "../common/PanelTitle";
import { createCardRows } from "../common/cardRows";
import { formatGearSlot, formatItemName, getRuleColor } from "../common/labels";
import { useActivePlayer } from "../common/storeHooks";

interface ItemFilterSheetProps {
  list: CatalogueList;
  selectedIds: ItemIds;
  onChange: (ids: ItemIds) => void;
  onClose: () => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 12;
const HEADER_HEIGHT = 88;
const OPTION_HEIGHT = 54;

/** Offers the items of `list` that the active player has played, most played first. */
export const ItemFilterSheet = ({ list, selectedIds, onChange, onClose }: ItemFilterSheetProps) => {
  const { database, history } = useActivePlayer();
  const { fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const ScrollComponent = useBottomSheetScrollableCreator();
  const [query, setQuery] = useState("");
  const options = useMemo(
    () => rankItems(selectAllMatches(history), database, list, "matches").ranked,
    [history, database, list],
  );
  const foundItems = new Set(
    searchItems(
      options.map((option) => option.item),
      query,
    ),
  );
  const title = translate(`listItem.${list}`);

  const rows = createCardRows(
    "option",
    options.filter((option) => foundItems.has(option.item)),
    (option) => option.item.id,
    ({ item, totals }) => (
      <ChoiceRow
        role="checkbox"
        title={formatItemName(item)}
        subtitle={joinDetails([formatGearSlot(item), formatMatchCount(totals.matchCount)])}
        dotColor={getRuleColor(database, item.id)}
        isChecked={selectedIds.includes(item.id)}
        onPress={() => onChange(toggleItem(selectedIds, item.id))}
      />
    ),
  );

  return (
    <Sheet
      label={title}
      contentHeight={
        (HEADER_HEIGHT + Math.max(options.length, 1) * OPTION_HEIGHT) * Math.max(fontScale, 1)
      }
      onClose={onClose}
    >
      <PanelTitle title={title}>
        {selectedIds.length > 0 && (
          <Button variant="plain" label={translate("common.clear")} onPress={() => onChange([])} />
        )}
        <Button variant="plain" label={translate("common.done")} onPress={onClose} />
      </PanelTitle>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        // Uncontrolled: sheet content renders one update late, which would rewrite typed text.
        <TextField icon={SearchIcon} label={translate("common.search")} onChangeText={setQuery} />
      )}
      {rows.length === 0 && (
        <AppText tone="secondary">
          {options.length === 0
            ? translate("filter.noOptions")
            : translate("common.noSearchResults", { query })}
        </AppText>
      )}
      <RowList
        rows={rows}
        renderScrollComponent={ScrollComponent}
        contentContainerStyle={{ paddingBottom: keyboardHeight }}
      />
    </Sheet>
  );
};
