import { StyleSheet } from "react-native";
import { AppText, SPACING, TableLine, Touchable } from "../../../components";
import { formatCount, formatLabelled, joinDetails, joinList, translate } from "../../../i18n";
import type { Catalogue } from "../../../models/entities/catalogue";
import type { MatchFilter } from "../../../stats/filter";
import { TABLE_METRICS, type Totals, getTableAverage } from "../../../stats/totals";
import { getLossCount } from "../../../stats/winRecord";
import { RecordBar } from "../../common/RecordBar";
import { VerdictLabel } from "../../common/VerdictLabel";
import { describeRecord, formatAverage, formatWinRate } from "../../common/figures";
import { renderItemMark } from "../../common/renderItemMark";
import { openBreakdown } from "../breakdown/openBreakdown";
import { describeSubject } from "../subjects";
import { FIGURE_COLUMNS, type TableEntry } from "./tableSort";

interface StatsRowProps {
  catalogue: Catalogue;
  filter: MatchFilter;
  entry: TableEntry;
}

/** "Splats avg 7.0 (n=2)", for each of splats and deaths that any match records. */
const listAverages = (totals: Totals): string[] =>
  TABLE_METRICS.flatMap((metric) => {
    const average = getTableAverage(totals, metric);
    return average.sampleSize > 0
      ? `${translate(`stats.${metric}`)} ${formatAverage(average)}`
      : [];
  });

export const StatsRow = ({
  catalogue,
  filter,
  entry: { subject, totals, verdict, item },
}: StatsRowProps) => {
  const { name, details } = describeSubject(catalogue, subject);
  const averages = listAverages(totals);
  const footnote = joinDetails([...details, ...averages]);
  const isClear = verdict !== "unclear";
  return (
    <Touchable
      aria-label={formatLabelled(
        joinList([name, ...details]),
        joinList([describeRecord(totals), ...averages, isClear && translate(`verdict.${verdict}`)]),
      )}
      onPress={() => openBreakdown(filter, subject)}
      style={styles.row}
    >
      <TableLine
        name={name}
        mark={renderItemMark(catalogue, item?.id)}
        headings={FIGURE_COLUMNS.map((column) => translate(`stats.${column}`))}
        values={[
          ...[totals.matchCount, totals.winCount, getLossCount(totals)].map(formatCount),
          formatWinRate(totals),
        ]}
      />
      <RecordBar record={totals} />
      {footnote !== "" && (
        <AppText variant="caption" tone="secondary">
          {footnote}
        </AppText>
      )}
      {isClear && <VerdictLabel verdict={verdict} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.small,
  },
});
