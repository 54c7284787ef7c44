import { StyleSheet } from "react-native";
import { AppText, CheckMark, Chevron, SPACING, Touchable, layout } from "../../components";
import { formatDate, formatLabelled, translate } from "../../i18n";
import type { DayEntry } from "../../stats/historyEntries";
import { listSelectionIds } from "../../stats/selection";
import { getWinRecord } from "../../stats/winRecord";
import { addDays } from "../../utils/calendar";
import { describeRecord, formatShortRecord } from "../common/figures";
import { openRecap } from "../recap/recapLink";
import type { CheckedMatches } from "./useCheckedMatches";

const formatDay = (dayStart: number, today: number) => {
  if (dayStart === today) return translate("common.today");
  if (dayStart === addDays(today, -1)) return translate("common.yesterday");
  return formatDate(dayStart, "dateAndWeekday");
};

interface DayHeadingProps {
  day: DayEntry;
  today: number;
  checked: CheckedMatches | undefined;
}

/** Opens the day's recap or, while matches are being selected, ticks all of the day's. */
export const DayHeading = ({ day, today, checked }: DayHeadingProps) => {
  const title = formatDay(day.dayStart, today);
  const record = getWinRecord(day.selection);
  const ids = checked ? listSelectionIds(day.selection) : [];
  const isChecked = checked && ids.every((id) => checked.hasId(id));
  return (
    <Touchable
      role={checked ? "checkbox" : "button"}
      aria-label={formatLabelled(title, describeRecord(record))}
      aria-checked={isChecked}
      accessibilityHint={checked ? undefined : translate("recap.title")}
      onPress={() => (checked ? checked.toggleIds(ids) : openRecap(day.dayStart))}
      style={styles.heading}
    >
      <AppText variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="detail" tone="secondary" style={layout.tabularFigures}>
        {formatShortRecord(record)}
      </AppText>
      {isChecked === undefined ? (
        <Chevron direction="right" />
      ) : (
        <CheckMark kind="checkbox" isChecked={isChecked} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACING.small,
    marginTop: SPACING.tight,
    paddingLeft: SPACING.tight,
    paddingRight: SPACING.row,
  },
  title: { flexGrow: 1, flexShrink: 1, fontSize: 15 },
});
