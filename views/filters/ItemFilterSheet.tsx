import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { useMemo, useState } from "react";
import {
  AppText,
  Button,
  ChoiceRow,
  RowList,
  SearchIcon,
  Sheet,
  TextField,
  useWindowSize,
} from "../../components";
import { formatMatchCount, joinDetails, translate } from "../../i18n";
import { searchItems } from "../../models/entities/catalogue";
import type { Dimension } from "../../models/entities/matchFields";
import type { ItemIds } from "../../stats/filter";
import { listFilterOptions } from "../../stats/filterOptions";
import { toggleItem } from "../../utils/collections";
import { createCardRows } from "../common/cardRows";
import { formatGearSlot, formatItemName } from "../common/labels";
import { renderItemMark } from "../common/renderItemMark";
import { PanelTitle } from "../common/sheets/PanelTitle";
import { useActivePlayer } from "../common/storeHooks";

interface ItemFilterSheetProps {
  dimension: Dimension;
  selectedIds: ItemIds;
  onChange: (ids: ItemIds) => void;
  onClose: () => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 12;
const HEADER_HEIGHT = 88;
const OPTION_HEIGHT = 54;

/** Offers the items of `dimension` that the active player has played, most played first. */
export const ItemFilterSheet = ({
  dimension,
  selectedIds,
  onChange,
  onClose,
}: ItemFilterSheetProps) => {
  const { database, history } = useActivePlayer();
  const { fontScale } = useWindowSize();
  const ScrollComponent = useBottomSheetScrollableCreator();
  const [query, setQuery] = useState("");
  // A ticked item stays listed while the sheet is open, even if no match has it any more.
  const [initialIds] = useState(selectedIds);
  const options = useMemo(
    () => listFilterOptions(history, database, dimension, initialIds),
    [history, database, dimension, initialIds],
  );
  const foundItems = new Set(
    searchItems(
      options.flatMap((option) => option.item ?? []),
      query,
    ),
  );
  const title = translate(`dimension.${dimension}`);

  const rows = createCardRows(
    "option",
    options.filter(({ item }) => !item || foundItems.has(item)),
    (option) => String(option.id),
    ({ id, item, matchCount }) => (
      <ChoiceRow
        role="checkbox"
        title={item ? formatItemName(item) : translate("common.notSet")}
        subtitle={joinDetails([item && formatGearSlot(item), formatMatchCount(matchCount)])}
        mark={renderItemMark(database, id, 26)}
        isChecked={selectedIds.includes(id)}
        onPress={() => onChange(toggleItem(selectedIds, id))}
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
      <RowList rows={rows} renderScrollComponent={ScrollComponent} hasGutter={false} />
    </Sheet>
  );
};
