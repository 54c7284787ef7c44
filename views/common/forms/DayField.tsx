import { useState } from "react";
import { SelectRow } from "../../../components";
import { formatDate, translate } from "../../../i18n";
import { type DayNumber, getDayNumberStart } from "../../../utils/calendar";
import { DaySheet } from "../sheets/DaySheet";

export const DayField = ({
  day,
  onSelect,
}: {
  day: DayNumber | undefined;
  onSelect: (day: DayNumber) => void;
}) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectRow
        role="button"
        label={translate("match.played")}
        value={day === undefined ? undefined : formatDate(getDayNumberStart(day), "date")}
        placeholder={translate("picker.choose")}
        isRequired
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DaySheet day={day} onSelect={onSelect} onClose={() => setIsOpen(false)} />}
    </>
  );
};
