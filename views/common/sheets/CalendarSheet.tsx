import { Weekday, useCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { MonthCalendar, type MonthCalendarProps, Sheet } from "../../../components";
import { formatDate, listWeekdayNames, translate } from "../../../i18n";
import { getDayNumber } from "../../../utils/calendar";
import { useToday } from "../clock";
import { PanelTitle } from "./PanelTitle";

interface CalendarSheetProps extends Pick<MonthCalendarProps, "selectedDays" | "onSelect"> {
  title: string;
  onClose: () => void;
  /** Shown below the calendar. */
  children?: ReactNode;
}

export const CalendarSheet = ({
  title,
  onClose,
  children,
  ...calendarProps
}: CalendarSheetProps) => {
  const today = useToday();
  const firstWeekday = useCalendars()[0].firstWeekday ?? Weekday.SUNDAY;
  return (
    <Sheet label={title} onClose={onClose}>
      <PanelTitle title={title} onClose={onClose} />
      <MonthCalendar
        {...calendarProps}
        maxDay={getDayNumber(today)}
        firstWeekdayIndex={(firstWeekday - Weekday.MONDAY + 7) % 7}
        weekdayLabels={listWeekdayNames("shortWeekday")}
        stepLabels={{
          previousYear: translate("calendar.previousYear"),
          previousMonth: translate("calendar.previousMonth"),
          nextMonth: translate("calendar.nextMonth"),
          nextYear: translate("calendar.nextYear"),
        }}
        formatMonth={(time) => formatDate(time, "yearAndMonth")}
        formatDay={(time) => formatDate(time, "dateAndWeekday")}
      />
      {children}
    </Sheet>
  );
};
