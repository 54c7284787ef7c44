import { AppText, SectionHeading, layout } from "../../components";
import { formatDate, translate } from "../../i18n";
import type { MatchDay } from "../../stats/matchDays";
import { addDays } from "../../utils/calendar";
import { formatShortRecord } from "../common/figures";

const formatDay = (dayStart: number, today: number) => {
  if (dayStart === today) return translate("common.today");
  if (dayStart === addDays(today, -1)) return translate("common.yesterday");
  return formatDate(dayStart, "dateAndWeekday");
};

export const DayHeading = ({ day, today }: { day: MatchDay; today: number }) => (
  <SectionHeading
    title={formatDay(day.dayStart, today)}
    trailing={
      <AppText variant="detail" tone="secondary" style={layout.tabularFigures}>
        {formatShortRecord(day.record)}
      </AppText>
    }
  />
);
