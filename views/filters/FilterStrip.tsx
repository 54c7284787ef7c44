import { type ReactNode, useRef, useState } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet } from "react-native";
import { Chip, SPACING } from "../../components";
import { formatLabelled, joinList, translate } from "../../i18n";
import { OUTCOMES } from "../../models/entities/entities";
import { DIMENSIONS, type Dimension } from "../../models/entities/matchFields";
import { listTrackedDimensions } from "../../models/entities/tracking";
import type { MatchFilter } from "../../stats/filter";
import { renderItemMark } from "../common/renderItemMark";
import { ChoiceSheet } from "../common/sheets/ChoiceSheet";
import { useActivePlayer } from "../common/storeHooks";
import { ItemFilterSheet } from "./ItemFilterSheet";
import { PeriodSheet } from "./PeriodSheet";
import { formatDimensionItem, formatPeriod, listItemNames } from "./filterLabels";

interface FilterStripProps {
  filter: MatchFilter;
  /** Adds the period and the outcome. Stats has its own period selector, and needs both outcomes. */
  hasAllChips: boolean;
  onChange: (filter: MatchFilter) => void;
}

type SheetName = Dimension | "period" | "outcome";

export const FilterStrip = ({ filter, hasAllChips, onChange }: FilterStripProps) => {
  const { database, player } = useActivePlayer();
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const openDimension = DIMENSIONS.find((dimension) => dimension === openSheet);
  const closeSheet = () => setOpenSheet(undefined);

  const scrollRef = useRef<ScrollView>(null);
  // A chip's width changes when it is set, also from another screen, and it must not stay hidden.
  const scrollToChip = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollRef.current?.scrollTo({ x: nativeEvent.layout.x - SPACING.section, animated: false });

  const renderChip = (sheet: SheetName, title: string, values: string[], mark?: ReactNode) => {
    const isOn = values.length > 0;
    const summary = values.length > 1 ? `${title} (${values.length})` : values[0];
    return (
      <Chip
        key={`${sheet}:${isOn}`}
        label={isOn ? summary : title}
        aria-label={isOn ? formatLabelled(title, joinList(values)) : title}
        aria-expanded={openSheet === sheet}
        isOn={isOn}
        mark={mark}
        onLayout={isOn ? scrollToChip : undefined}
        onPress={() => setOpenSheet(sheet)}
      />
    );
  };

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {listTrackedDimensions(player).map((dimension) =>
          renderChip(
            dimension,
            translate(`dimension.${dimension}`),
            listItemNames(database, dimension, filter[dimension]),
            renderItemMark(database, filter[dimension][0]),
          ),
        )}
        {filter.requiredItems.length > 0 && (
          <Chip
            role="checkbox"
            isOn
            label={translate("filter.requiredItems", {
              name: joinList(
                filter.requiredItems.map((item) => formatDimensionItem(database, item)),
              ),
            })}
            onPress={() => onChange({ ...filter, requiredItems: [] })}
          />
        )}
        {hasAllChips &&
          renderChip(
            "period",
            translate("filter.period"),
            filter.period === "all" ? [] : [formatPeriod(filter.period)],
          )}
        {hasAllChips &&
          renderChip(
            "outcome",
            translate("field.outcome"),
            filter.outcome ? [translate(`outcome.${filter.outcome}`)] : [],
          )}
      </ScrollView>
      {openSheet === "period" && (
        <PeriodSheet
          period={filter.period}
          onChange={(period) => onChange({ ...filter, period })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "outcome" && (
        <ChoiceSheet
          title={translate("field.outcome")}
          options={[null, ...OUTCOMES].map((value) => ({
            value,
            title: translate(value ? `outcome.${value}` : "filter.all"),
          }))}
          selectedValue={filter.outcome}
          onSelect={(outcome) => {
            onChange({ ...filter, outcome });
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {openDimension && (
        <ItemFilterSheet
          dimension={openDimension}
          selectedIds={filter[openDimension]}
          onChange={(ids) => onChange({ ...filter, [openDimension]: ids })}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

// The strip scrolls to the edges of the screen, through the gutter of its parent.
const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.section },
  chips: { gap: SPACING.tight, paddingHorizontal: SPACING.section },
});
