import { useState } from "react";
import { translate } from "../../i18n";
import { type Period, RELATIVE_PERIODS, type RelativePeriod } from "../../stats/period";
import { ChoiceSheet } from "../common/sheets/ChoiceSheet";
import { CustomRangeSheet } from "./CustomRangeSheet";
import { formatPeriod } from "./filterLabels";

interface PeriodSheetProps {
  period: Period;
  onChange: (period: Period) => void;
  onClose: () => void;
}

export const PeriodSheet = ({ period, onChange, onClose }: PeriodSheetProps) => {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  if (isCalendarOpen)
    return <CustomRangeSheet period={period} onChange={onChange} onClose={onClose} />;

  const isCustom = typeof period === "object";
  const selectOption = (option: RelativePeriod | "custom") => {
    if (option === "custom") return setIsCalendarOpen(true);
    onChange(option);
    onClose();
  };

  return (
    <ChoiceSheet
      title={translate("filter.period")}
      options={[
        ...RELATIVE_PERIODS.map((value) => ({ value, title: formatPeriod(value) })),
        {
          value: "custom",
          title: translate("filter.custom"),
          subtitle: isCustom ? formatPeriod(period) : undefined,
        },
      ]}
      selectedValue={isCustom ? "custom" : period}
      onSelect={selectOption}
      onClose={onClose}
    />
  );
};
