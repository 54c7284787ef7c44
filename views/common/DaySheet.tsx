import { translate } from "../../i18n";
import { CalendarSheet } from "./CalendarSheet";

interface DaySheetProps {
  day: number | undefined;
  onSelect: (day: number) => void;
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
