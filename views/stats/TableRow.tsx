import { StyleSheet, View } from "react-native";
import { AppText, Dot, SPACING, TableColumns, Touchable, layout } from "../../components";
import { formatLabelled, joinDetails, joinList, translate } from "../../i18n";
import { getLossCount } from "../../stats/winRecord";
import { describeRecord, formatWinRate } from "../common/figures";
import type { FilteredMatches } from "../filters/useFilteredMatches";
import { Averages, listAverages } from "./Averages";
import { type TableEntry, describeSubject, openBreakdown } from "./subjects";

export const listColumnHeadings = (): string[] =>
  (["matches", "wins", "losses", "winRate"] as const).map((column) => translate(`stats.${column}`));

interface TableRowProps {
  matches: FilteredMatches;
  entry: TableEntry;
}

export const TableRow = ({ matches, entry: { subject, totals } }: TableRowProps) => {
  const { name, details, color } = describeSubject(matches.database, subject);
  const detailText = joinDetails(details);
  const averages = listAverages(totals);
  const counts = [totals.matchCount, totals.winCount, getLossCount(totals)];
  return (
    <Touchable
      aria-label={formatLabelled(
        joinList([name, ...details]),
        joinList([describeRecord(totals), ...averages]),
      )}
      onPress={() => openBreakdown(matches, subject)}
      style={styles.row}
    >
      <TableColumns
        headings={listColumnHeadings()}
        values={[...counts.map(String), formatWinRate(totals)]}
      >
        <View style={styles.name}>
          {color && <Dot color={color} />}
          <AppText variant="label" style={layout.fill}>
            {name}
          </AppText>
        </View>
        {detailText !== "" && (
          <AppText variant="caption" tone="secondary">
            {detailText}
          </AppText>
        )}
      </TableColumns>
      <Averages texts={averages} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: "center", gap: 2, paddingHorizontal: SPACING.row, paddingVertical: 10 },
  name: { flexDirection: "row", alignItems: "center", gap: 6 },
});
