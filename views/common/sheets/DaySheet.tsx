import { translate } from "../../../i18n";
import type { DayNumber } from "../../../utils/calendar";
import { CalendarSheet } from "./CalendarSheet";

interface DaySheetProps {
  day: DayNumber | undefined;
  onSelect: (day: DayNumber) => void;
  onClose: () => void;
}

export const DaySheet = ({ day, onSelect, onClose }: DaySheetProps) => (
  <CalendarSheet
    title={translate("field.playedAt")}
    selectedDays={day === undefined ? undefined : { first: day, last: day }}
    onSelect={(selectedDay) => {
      onSelect(selectedDay);
      onClose();
    }}
    onClose={onClose}
  />
);
