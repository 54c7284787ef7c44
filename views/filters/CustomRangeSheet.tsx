import { useState } from "react";
import { View } from "react-native";
import { AppText, Button, layout, useAnnouncement } from "../../components";
import { translate } from "../../i18n";
import { type CustomPeriod, type Period, getRecentSeasons } from "../../stats/period";
import { useToday } from "../common/clock";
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

  const seasons = getRecentSeasons(useToday());
  const applyPeriod = (chosenPeriod: CustomPeriod | undefined) => {
    if (chosenPeriod) onChange(chosenPeriod);
    onClose();
  };

  return (
    <CalendarSheet
      title={translate("filter.custom")}
      selectedDays={range && { first: range.firstDay, last: range.lastDay }}
      onSelect={(day) => setTappedDays((days) => (days.length === 1 ? [...days, day] : [day]))}
      onClose={onClose}
    >
      <View style={layout.row}>
        {(["lastSeason", "thisSeason"] as const).map((name) => (
          <Button
            key={name}
            label={translate(`filter.${name}`)}
            onPress={() => applyPeriod(seasons[name])}
            style={layout.fill}
          />
        ))}
      </View>
      <AppText variant="detail" tone="secondary" style={layout.centredText}>
        {rangeText}
      </AppText>
      <Button
        variant="primary"
        label={translate("calendar.apply")}
        disabled={!range}
        onPress={() => applyPeriod(range)}
      />
    </CalendarSheet>
  );
};
