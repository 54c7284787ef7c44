import { useState } from "react";
import { AppText, Button, layout, useAnnouncement } from "../../components";
import { translate } from "../../i18n";
import type { CustomPeriod, Period } from "../../stats/period";
import { CalendarSheet } from "../common/sheets/CalendarSheet";
import { formatPeriod } from "./filterLabels";

interface CustomRangeSheetProps {
  period: Period;
  onChange: (period: CustomPeriod) => void;
  onClose: () => void;
}

export const CustomRangeSheet = ({ period, onChange, onClose }: CustomRangeSheetProps) => {
  // Up to two days in any order, so the start can never be after the end.
  const [tappedDays, setTappedDays] = useState(
    typeof period === "object" ? [period.firstDay, period.lastDay] : [],
  );
  const range =
    tappedDays.length > 0
      ? { firstDay: Math.min(...tappedDays), lastDay: Math.max(...tappedDays) }
      : undefined;

  const rangeText = range ? formatPeriod(range) : translate("calendar.chooseFirstDay");
  useAnnouncement(rangeText);

  const applyRange = () => {
    if (range) onChange(range);
    onClose();
  };

  return (
    <CalendarSheet
      title={translate("filter.custom")}
      selectedDays={range && { first: range.firstDay, last: range.lastDay }}
      onSelect={(day) => setTappedDays((days) => (days.length === 1 ? [...days, day] : [day]))}
      onClose={onClose}
    >
      <AppText variant="detail" tone="secondary" style={layout.centredText}>
        {rangeText}
      </AppText>
      <Button
        variant="primary"
        label={translate("calendar.apply")}
        disabled={!range}
        onPress={applyRange}
      />
    </CalendarSheet>
  );
};
