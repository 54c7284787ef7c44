import dayjs from "dayjs";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  DAY_MS,
  type DayNumber,
  getCalendarRange,
  getDayNumber,
  getDayNumberStart,
  getWeekdayIndex,
} from "../../utils/calendar";
import { useAnnouncement } from "../hooks/useAnnouncement";
import {
  ChevronLeftIcon,
  ChevronRightIcon,
  ChevronsLeftIcon,
  ChevronsRightIcon,
  type IconComponent,
} from "../marks/icons";
import { Touchable } from "../taps/Touchable";
import { AppText } from "../text/AppText";
import { usePalette } from "../theme/display";
import { LARGE_FONT_SCALE, RADIUS, SPACING, layout } from "../theme/theme";
import { IconAction } from "./IconAction";

export interface MonthCalendarProps {
  selectedDays: { first: DayNumber; last: DayNumber } | undefined;
  maxDay: DayNumber;
  onSelect: (day: DayNumber) => void;
  /** From Monday to Sunday. */
  weekdayLabels: string[];
  /** The index in `weekdayLabels` of the first column. */
  firstWeekdayIndex: number;
  stepLabels: Record<"previousYear" | "previousMonth" | "nextMonth" | "nextYear", string>;
  formatMonth: (time: number) => string;
  formatDay: (time: number) => string;
}

const MIN_DAY = Date.UTC(2000, 0) / DAY_MS;
// Six weeks fit every month, and a constant height keeps the month buttons in place.
const CELL_COUNT = 6 * 7;

export const MonthCalendar = ({
  selectedDays,
  maxDay,
  onSelect,
  weekdayLabels,
  firstWeekdayIndex,
  stepLabels,
  formatMonth,
  formatDay,
}: MonthCalendarProps) => {
  const palette = usePalette();
  const [visibleDay, setVisibleDay] = useState(selectedDays?.last ?? maxDay);
  const month = getCalendarRange(getDayNumberStart(visibleDay), "month");
  const firstDay = getDayNumber(month.start);
  const lastDay = getDayNumber(month.end - 1);

  const leadingCellCount = (getWeekdayIndex(new Date(month.start)) - firstWeekdayIndex + 7) % 7;
  const columnLabels = weekdayLabels.map(
    (_, column) => weekdayLabels[(firstWeekdayIndex + column) % 7],
  );
  useAnnouncement(formatMonth(month.start));

  const renderStep = (icon: IconComponent, label: string, monthCount: number) => {
    const targetDay = getDayNumber(dayjs(month.start).add(monthCount, "month").valueOf());
    return (
      <IconAction
        icon={icon}
        label={label}
        disabled={monthCount > 0 ? lastDay >= maxDay : firstDay <= MIN_DAY}
        onPress={() => setVisibleDay(Math.max(Math.min(targetDay, maxDay), MIN_DAY))}
      />
    );
  };

  const renderCell = (cellIndex: number) => {
    const day = firstDay + cellIndex - leadingCellCount;
    if (day < firstDay || day > lastDay) return <View key={cellIndex} style={styles.cell} />;
    const isEndpoint = day === selectedDays?.first || day === selectedDays?.last;
    const isSelected =
      selectedDays !== undefined && day >= selectedDays.first && day <= selectedDays.last;
    return (
      <Touchable
        key={cellIndex}
        role="checkbox"
        aria-label={formatDay(getDayNumberStart(day))}
        aria-checked={isSelected}
        disabled={day > maxDay}
        onPress={() => onSelect(day)}
        style={[
          styles.cell,
          isSelected && { backgroundColor: palette.accentTint },
          isEndpoint && { backgroundColor: palette.accent, borderRadius: RADIUS },
        ]}
      >
        <AppText
          variant={isSelected ? "strong" : "body"}
          tone={isEndpoint ? "onFill" : "text"}
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
        >
          {day - firstDay + 1}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        {renderStep(ChevronsLeftIcon, stepLabels.previousYear, -12)}
        {renderStep(ChevronLeftIcon, stepLabels.previousMonth, -1)}
        <AppText
          variant="strong"
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          style={[layout.fill, layout.centredText]}
        >
          {formatMonth(month.start)}
        </AppText>
        {renderStep(ChevronRightIcon, stepLabels.nextMonth, 1)}
        {renderStep(ChevronsRightIcon, stepLabels.nextYear, 12)}
      </View>
      <View aria-hidden style={styles.header}>
        {columnLabels.map((label) => (
          <AppText
            key={label}
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            style={[layout.fill, layout.centredText]}
          >
            {label}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>
        {Array.from({ length: CELL_COUNT }, (_, index) => renderCell(index))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Seven touch targets need more than the content width of a 320-wide screen.
  calendar: { marginHorizontal: -SPACING.row, gap: SPACING.tight },
  header: { flexDirection: "row", alignItems: "center" },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "14.28%", height: 44, alignItems: "center", justifyContent: "center" },
});
