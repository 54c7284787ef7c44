import { useState } from "react";
import { AppText, Button, RowGroup, SelectRow, Sheet } from "../../components";
import { translate } from "../../i18n";
import { sortItemsByName } from "../../models/entities/catalogue";
import { OUTCOMES } from "../../models/entities/entities";
import type { PlannedRow, RowCorrection } from "../../transfer/import/planImport";
import { ChipGroup } from "../common/forms/ChipGroup";
import { DayField } from "../common/forms/DayField";
import { SearchPicker } from "../common/forms/SearchPicker";
import { PanelTitle } from "../common/sheets/PanelTitle";
import { describeSourceRow } from "./rowText";
import type { ImportPreview } from "./useImportPreview";

interface CorrectionSheetProps {
  title: string;
  row: PlannedRow;
  preview: ImportPreview;
  onClose: () => void;
}

/** Asks for whatever a rejected row lacks, so that it can be added anyway. */
export const CorrectionSheet = ({ title, row, preview, onClose }: CorrectionSheetProps) => {
  const { outcome, fields, time } = row.source;
  const [correction, setCorrection] = useState<RowCorrection>({});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const updateCorrection = (update: RowCorrection) => setCorrection({ ...correction, ...update });
  const isComplete = [
    outcome ?? correction.outcome,
    fields.stageId ?? correction.stageName,
    time ?? correction.day,
  ].every((value) => value !== undefined);
  const stageLabel = translate("field.stageId");

  const addRow = () => {
    preview.correctRow(row.key, correction);
    onClose();
  };

  return (
    <Sheet label={title} onClose={onClose}>
      <PanelTitle title={title} onClose={onClose} />
      <AppText tone="secondary">{describeSourceRow(row.source)}</AppText>
      {!outcome && (
        <ChipGroup
          label={translate("field.outcome")}
          options={OUTCOMES.map((value) => ({ value, label: translate(`outcome.${value}`) }))}
          selectedValue={correction.outcome}
          onSelect={(value) => updateCorrection({ outcome: value })}
        />
      )}
      <RowGroup>
        {!fields.stageId && (
          <SelectRow
            label={stageLabel}
            value={correction.stageName}
            placeholder={translate("picker.choose")}
            isRequired
            isOpen={isPickerOpen}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {!time && <DayField day={correction.day} onSelect={(day) => updateCorrection({ day })} />}
      </RowGroup>
      <Button
        variant="primary"
        label={translate("import.addAnyway")}
        disabled={!isComplete}
        onPress={addRow}
      />

      {isPickerOpen && (
        <SearchPicker
          label={stageLabel}
          options={sortItemsByName(preview.catalogue.stages).map(({ name }) => ({
            value: name,
            title: name,
          }))}
          selectedValue={correction.stageName}
          onSelect={(stageName) => updateCorrection({ stageName })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
};
