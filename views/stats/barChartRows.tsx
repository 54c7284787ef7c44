import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  CardSegment,
  type ListRow,
  SPACING,
  createSingleRow,
  layout,
} from "../../components";
import { joinDetails, translate } from "../../i18n";
import type { Catalogue } from "../../models/entities/catalogue";
import { RecordBar } from "./RecordBar";
import { type TableEntry, describeSubject, getSubjectKey } from "./subjects";

const COLLAPSED_BAR_COUNT = 6;

const renderBar = (catalogue: Catalogue, { subject, totals }: TableEntry) => {
  const { name, details } = describeSubject(catalogue, subject);
  return (
    <CardSegment hasSeparator={false} style={styles.bar}>
      <RecordBar label={joinDetails([name, ...details])} record={totals} />
    </CardSegment>
  );
};

/** The bar chart, with each bar as a dimension row, so that "Show all" stays virtualised. */
export const createBarChartRows = (
  catalogue: Catalogue,
  entries: TableEntry[],
  showsAll: boolean,
  onToggle: () => void,
): ListRow[] => [
  createSingleRow("barHeader", () => (
    <CardSegment isFirst style={[layout.wrappingRow, layout.spaceBetween, styles.header]}>
      <AppText role="heading" variant="heading">
        {translate("stats.winRate")}
      </AppText>
      {entries.length > COLLAPSED_BAR_COUNT && (
        <Button
          variant="plain"
          label={translate(showsAll ? "common.showFewer" : "common.showAll")}
          onPress={onToggle}
        />
      )}
    </CardSegment>
  )),
  ...(showsAll ? entries : entries.slice(0, COLLAPSED_BAR_COUNT)).map((entry) => ({
    key: `bar:${getSubjectKey(entry.subject)}`,
    type: "bar",
    render: () => renderBar(catalogue, entry),
  })),
  createSingleRow("barFooter", () => (
    <CardSegment isLast hasSeparator={false} style={styles.footer}>
      <AppText variant="caption" tone="secondary">
        {translate("stats.rangeExplanation")}
      </AppText>
    </CardSegment>
  )),
];

const styles = StyleSheet.create({
  header: { minHeight: 44, alignContent: "center", paddingLeft: SPACING.row },
  bar: { paddingHorizontal: SPACING.row },
  footer: { padding: SPACING.row, paddingTop: SPACING.small },
});
