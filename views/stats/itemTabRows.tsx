import { View } from "react-native";
import { type ListRow, SPACING, createSingleRow } from "../../components";
import type { Dimension } from "../../models/entities/matchFields";
import { findExtremes, rankItems } from "../../stats/ranking";
import type { FilteredMatches } from "../filters/useFilteredMatches";
import { Extremes } from "./Extremes";
import { SortControl } from "./SortControl";
import { StageRuleCard } from "./StageRuleCard";
import { createBarChartRows } from "./barChartRows";
import type { TabOptions, TabOptionsUpdater } from "./tabOptions";
import { createItemTableRows, getRankingEntries } from "./tableRows";

/** The rows of By Rule, By Stage, By Weapon or By Gear, below the summary. */
export const createItemTabRows = (
  matches: FilteredMatches,
  dimension: Dimension,
  { sortOrder, showsAllBars }: TabOptions,
  updateOptions: TabOptionsUpdater,
): ListRow[] => {
  const ranking = rankItems(matches.selection, matches.database, dimension, sortOrder);
  const entries = getRankingEntries(dimension, ranking);
  const itemEntries = [...entries.ranked, ...entries.unranked];
  const allEntries = [...itemEntries, ...entries.notSet];
  const tableRows = createItemTableRows(matches, dimension, entries);
  if (allEntries.length === 0) return tableRows;

  const rows = createBarChartRows(matches.database, allEntries, showsAllBars, () =>
    updateOptions({ showsAllBars: !showsAllBars }),
  );
  const extremes = findExtremes(itemEntries);
  if (extremes) {
    rows.push(
      createSingleRow("extremes", () => (
        <View style={{ paddingTop: SPACING.small }}>
          <Extremes matches={matches} extremes={extremes} />
        </View>
      )),
    );
  }
  rows.push(
    createSingleRow("sort", () => (
      <SortControl
        sortOrder={sortOrder}
        onChange={(order) => updateOptions({ sortOrder: order })}
      />
    )),
    ...tableRows,
  );
  if (dimension === "stages") {
    const stages = [...ranking.ranked, ...ranking.unranked];
    rows.push(createSingleRow("grid", () => <StageRuleCard matches={matches} stages={stages} />));
  }
  return rows;
};
