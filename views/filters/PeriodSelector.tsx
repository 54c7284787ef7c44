import { useState } from "react";
import { View } from "react-native";
import { AppText, layout } from "../../components";
import { translate } from "../../i18n";
import { type Period, RELATIVE_PERIODS } from "../../stats/period";
import { DateSegments } from "../common/forms/DateSegments";
import { CustomRangeSheet } from "./CustomRangeSheet";
import { formatPeriod } from "./filterLabels";

interface PeriodSelectorProps {
  period: Period;
  onChange: (period: Period) => void;
}

export const PeriodSelector = ({ period, onChange }: PeriodSelectorProps) => {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isCustom = typeof period === "object";
  return (
    <View style={layout.stack}>
      <DateSegments<Period>
        values={RELATIVE_PERIODS}
        selectedValue={period}
        getLabel={formatPeriod}
        onSelect={onChange}
        calendarLabel={translate("filter.custom")}
        onOpenCalendar={() => setIsCalendarOpen(true)}
      />
      {isCustom && (
        <AppText variant="label" tone="accent" style={layout.centredText}>
          {formatPeriod(period)}
        </AppText>
      )}
      {isCalendarOpen && (
        <CustomRangeSheet
          period={period}
          onChange={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
};
