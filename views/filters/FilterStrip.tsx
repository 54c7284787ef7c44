import { useRef, useState } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet } from "react-native";
import { Chip, SPACING } from "../../components";
import { formatLabelled, joinList, translate } from "../../i18n";
import type { Dimension } from "../../models/entities/matchFields";
import { listTrackedDimensions } from "../../models/entities/tracking";
import type { MatchFilter } from "../../stats/filter";
import { useActivePlayer } from "../common/storeHooks";
import { ItemFilterSheet } from "./ItemFilterSheet";
import { PeriodSheet } from "./PeriodSheet";
import { formatDimensionItem, formatPeriod, listItemNames } from "./filterLabels";

interface FilterStripProps {
  filter: MatchFilter;
  /** Stats has a period selector of its own. */
  hasPeriodChip: boolean;
  onChange: (filter: MatchFilter) => void;
}

export const FilterStrip = ({ filter, hasPeriodChip, onChange }: FilterStripProps) => {
  const { database, player } = useActivePlayer();
  const [openSheet, setOpenSheet] = useState<Dimension | "period">();
  const closeSheet = () => setOpenSheet(undefined);

  const scrollRef = useRef<ScrollView>(null);
  // A chip's width changes when it is set, also from another screen, and it must not stay hidden.
  const scrollToChip = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollRef.current?.scrollTo({ x: nativeEvent.layout.x - SPACING.section, animated: false });

  const renderChip = (sheet: Dimension | "period", title: string, values: string[]) => {
    const isOn = values.length > 0;
    const summary = values.length > 1 ? `${title} (${values.length})` : values[0];
    return (
      <Chip
        key={sheet}
        label={isOn ? summary : title}
        aria-label={isOn ? formatLabelled(title, joinList(values)) : title}
        aria-expanded={openSheet === sheet}
        isOn={isOn}
        onLayout={(event) => isOn && scrollToChip(event)}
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
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {listTrackedDimensions(player).map((dimension) =>
          renderChip(
            dimension,
            translate(`dimension.${dimension}`),
            listItemNames(database, dimension, filter[dimension]),
          ),
        )}
        {filter.requiredItems.length > 0 && (
          <Chip
            role="checkbox"
            aria-checked
            isOn
            label={translate("filter.requiredItems", {
              name: joinList(
                filter.requiredItems.map((item) => formatDimensionItem(database, item)),
              ),
            })}
            onPress={() => onChange({ ...filter, requiredItems: [] })}
          />
        )}
        {hasPeriodChip &&
          renderChip(
            "period",
            translate("filter.period"),
            filter.period === "all" ? [] : [formatPeriod(filter.period)],
          )}
      </ScrollView>
      {openSheet === "period" && (
        <PeriodSheet
          period={filter.period}
          onChange={(period) => onChange({ ...filter, period })}
          onClose={closeSheet}
        />
      )}
      {openSheet !== undefined && openSheet !== "period" && (
        <ItemFilterSheet
          dimension={openSheet}
          selectedIds={filter[openSheet]}
          onChange={(ids) => onChange({ ...filter, [openSheet]: ids })}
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
