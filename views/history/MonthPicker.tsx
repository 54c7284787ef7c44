import { useMemo } from "react";
import { formatDate, formatMatchCount, translate } from "../../i18n";
import { type MatchSelection, countSelection, splitByTime } from "../../stats/selection";
import { getCalendarRange } from "../../utils/calendar";
import { SearchPicker } from "../common/forms/SearchPicker";

interface MonthPickerProps {
  selection: MatchSelection;
  /** Receives the time at which the month ends. */
  onSelect: (end: number) => void;
  onClose: () => void;
}

export const MonthPicker = ({ selection, ...callbacks }: MonthPickerProps) => {
  const options = useMemo(
    () =>
      splitByTime(selection, (time) => getCalendarRange(time, "month"))
        .reverse()
        .map((month, index) => ({
          value: index === 0 ? Infinity : month.range.end,
          title: formatDate(month.range.start, "yearAndMonth"),
          subtitle: formatMatchCount(countSelection(month.selection)),
        })),
    [selection],
  );
  return <SearchPicker label={translate("history.jump")} options={options} {...callbacks} />;
};
