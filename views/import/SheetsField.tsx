import { useState } from "react";
import { Button, CardSegment, PickerPanel, SelectRow } from "../../components";
import { joinList, translate } from "../../i18n";
import { type TableSheet, getSheetTitle } from "../../transfer/tables/table";
import { toggleItem } from "../../utils/collections";
import { createExcerpt } from "../../utils/text";
import { PanelTitle } from "../common/sheets/PanelTitle";

interface SheetsFieldProps {
  sheets: TableSheet[];
  chosenSheets: TableSheet[];
  onChange: (sheets: TableSheet[]) => void;
}

export const SheetsField = ({ sheets, chosenSheets, onChange }: SheetsFieldProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const label = translate("import.sheets");
  const closePanel = () => setIsOpen(false);
  const header = (
    <PanelTitle title={label}>
      <Button
        variant="plain"
        label={translate("filter.all")}
        aria-label={translate("import.allSheets")}
        onPress={() => onChange(sheets)}
      />
      <Button variant="plain" label={translate("common.done")} onPress={closePanel} />
    </PanelTitle>
  );
  return (
    <CardSegment isFirst isLast>
      <SelectRow
        label={label}
        value={createExcerpt(joinList(chosenSheets.map(getSheetTitle))) || undefined}
        placeholder={translate("picker.choose")}
        isRequired
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerPanel
          label={label}
          header={header}
          options={sheets}
          getRowProps={(sheet) => ({
            role: "checkbox",
            title: getSheetTitle(sheet),
            subtitle: sheet.sheetName && sheet.fileName,
            isChecked: chosenSheets.includes(sheet),
            onPress: () => onChange(toggleItem(chosenSheets, sheet)),
          })}
          onClose={closePanel}
        />
      )}
    </CardSegment>
  );
};
