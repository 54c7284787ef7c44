import { useState } from "react";
import { ChoiceRow, RowGroup, Sheet } from "../../components";
import { translate } from "../../i18n";
import { type Period, RELATIVE_PERIODS } from "../../stats/period";
import { PanelTitle } from "../common/sheets/PanelTitle";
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
  return (
    <Sheet label={translate("filter.period")} onClose={onClose}>
      <PanelTitle title={translate("filter.period")} onClose={onClose} />
      <RowGroup>
        {RELATIVE_PERIODS.map((option) => (
          <ChoiceRow
            key={option}
            role="radio"
            title={formatPeriod(option)}
            isChecked={option === period}
            onPress={() => {
              onChange(option);
              onClose();
            }}
          />
        ))}
        <ChoiceRow
          role="radio"
          title={translate("filter.custom")}
          subtitle={isCustom ? formatPeriod(period) : undefined}
          isChecked={isCustom}
          onPress={() => setIsCalendarOpen(true)}
        />
      </RowGroup>
    </Sheet>
  );
};
