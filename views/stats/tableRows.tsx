import { StyleSheet, View } from "react-native";
import { AppText, type ListRow, SPACING, TableColumns, createSingleRow } from "../../components";
import { translate } from "../../i18n";
import type { Dimension } from "../../models/entities/matchFields";
import type { ItemTotals, Ranking } from "../../stats/ranking";
import { createCardRows, createHeadingRow } from "../common/cardRows";
import type { FilteredMatches } from "../filters/useFilteredMatches";
import { TableRow, listColumnHeadings } from "./TableRow";
import { type TableEntry, getSubjectKey } from "./subjects";

export const createTableHeaderRow = (firstHeading: string): ListRow =>
  createSingleRow("tableHeader", () => (
    <View aria-hidden style={styles.header}>
      <TableColumns headings={listColumnHeadings()}>
        <AppText variant="label" tone="secondary">
          {firstHeading}
        </AppText>
      </TableColumns>
    </View>
  ));

export const createEntryRows = (matches: FilteredMatches, entries: TableEntry[]): ListRow[] =>
  createCardRows(
    "entry",
    entries,
    (entry) => getSubjectKey(entry.subject),
    (entry) => <TableRow matches={matches} entry={entry} />,
  );

export const getRankingEntries = (dimension: Dimension, ranking: Ranking) => {
  const createEntry = ({ item, totals }: ItemTotals): TableEntry => ({
    subject: { dimension, id: item.id },
    totals,
  });
  return {
    ranked: ranking.ranked.map(createEntry),
    unranked: ranking.unranked.map(createEntry),
    notSet: ranking.notSet ? [{ subject: { dimension, id: null }, totals: ranking.notSet }] : [],
  };
};

export const createItemTableRows = (
  matches: FilteredMatches,
  dimension: Dimension,
  { ranked, unranked, notSet }: ReturnType<typeof getRankingEntries>,
): ListRow[] => {
  if (ranked.length + unranked.length + notSet.length === 0) {
    return [
      createSingleRow("noGear", () => (
        <AppText tone="secondary" style={styles.empty}>
          {translate("stats.noGear")}
        </AppText>
      )),
    ];
  }
  const header = createTableHeaderRow(translate(`dimension.${dimension}`));
  if (unranked.length === 0) return [header, ...createEntryRows(matches, [...ranked, ...notSet])];
  return [
    header,
    ...createEntryRows(matches, ranked),
    createHeadingRow("tooFew", translate("stats.tooFew")),
    ...createEntryRows(matches, unranked),
    createSingleRow("gap", () => <View style={styles.gap} />),
    ...createEntryRows(matches, notSet),
  ];
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.row, paddingTop: SPACING.section, paddingBottom: 6 },
  empty: { textAlign: "center", padding: SPACING.loose },
  gap: { height: SPACING.small },
});
