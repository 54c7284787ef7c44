import { useRef, useState } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet } from "react-native";
import { Chip, SPACING } from "../../components";
import { formatLabelled, joinList, translate } from "../../i18n";
import { CATALOGUE_LISTS, type CatalogueList } from "../../models/entities/catalogue";
import type { MatchFilter } from "../../stats/filter";
import { useDatabase } from "../common/storeHooks";
import { ItemFilterSheet } from "./ItemFilterSheet";
import { PeriodSheet } from "./PeriodSheet";
import { formatPeriod, listItemNames } from "./filterLabels";

interface FilterStripProps {
  filter: MatchFilter;
  /** Stats has a period selector of its own. */
  hasPeriodChip: boolean;
  onChange: (filter: MatchFilter) => void;
}

export const FilterStrip = ({ filter, hasPeriodChip, onChange }: FilterStripProps) => {
  const database = useDatabase();
  const [openSheet, setOpenSheet] = useState<CatalogueList | "period">();
  const closeSheet = () => setOpenSheet(undefined);

  const scrollRef = useRef<ScrollView>(null);
  // A chip's width changes when it is set, also from another screen, and it must not stay hidden.
  const scrollToChip = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollRef.current?.scrollTo({ x: nativeEvent.layout.x - SPACING.section, animated: false });

  const renderChip = (sheet: CatalogueList | "period", title: string, values: string[]) => {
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
        {CATALOGUE_LISTS.map((list) =>
          renderChip(
            list,
            translate(`listItem.${list}`),
            listItemNames(database, list, filter[list]),
          ),
        )}
        {filter.requiredGear.length > 0 && (
          <Chip
            role="checkbox"
            aria-checked
            isOn
            label={translate("filter.requiredGear", {
              name: joinList(listItemNames(database, "gear", filter.requiredGear)),
            })}
            onPress={() => onChange({ ...filter, requiredGear: [] })}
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
          list={openSheet}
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
