import { useState } from "react";
import { View } from "react-native";
import { Button, ProgressBar, RowList, layout } from "../../components";
import { formatMatchCount, translate } from "../../i18n";
import { changes } from "../../store/changes";
import type { ChangeBuilder } from "../../store/commitChange";
import type { RestorePoint } from "../../store/persistence/manifest";
import { applyImportPlan } from "../../transfer/import/applyPlan";
import type { OpenedFiles } from "../../transfer/import/openFiles";
import { dropDuplicates } from "../../utils/collections";
import { createExcerpt } from "../../utils/text";
import { Screen } from "../common/Screen";
import { DiscardSheet } from "../common/forms/DiscardSheet";
import { useFormRoute } from "../common/forms/useFormRoute";
import { SaveError } from "../common/saving/SaveError";
import { useMajorChange } from "../common/saving/useMajorChange";
import { useServices } from "../common/services";
import { ImportedSheet } from "../common/sheets/ImportedSheet";
import { ColumnsCard } from "./ColumnsCard";
import { ImportSummary } from "./ImportSummary";
import { PlanQuestions } from "./PlanQuestions";
import { SheetQuestions } from "./SheetQuestions";
import { useImportPreview } from "./useImportPreview";
import { usePreviewRows } from "./usePreviewRows";
import { getLayoutKey } from "./useSheetReadings";

export const ImportPreviewScreen = ({ opened }: { opened: OpenedFiles }) => {
  const { createId } = useServices();
  const commitMajorChange = useMajorChange();
  const preview = useImportPreview(opened);
  const { rows, overlay } = usePreviewRows(preview);
  const [restorePoint, setRestorePoint] = useState<RestorePoint>();
  const { plan, decisions, addedRows, updatedRows, sheets } = preview;
  const hasManualWork =
    decisions.byRow.size > 0 ||
    plan.unknownNames.some((name) => name.targetId) ||
    sheets.readings.some((reading) => reading.answers.columns);
  const form = useFormRoute(hasManualWork && !restorePoint);

  const { fileNames } = opened;
  const name =
    fileNames.length === 1
      ? createExcerpt(fileNames[0])
      : translate("import.files", { count: fileNames.length });
  const isAdding = addedRows.length > 0;
  const matchCount = isAdding ? addedRows.length : updatedRows.length;
  const matches = formatMatchCount(matchCount);

  const buildChange: ChangeBuilder = async (database, onProgress) =>
    changes.databaseReplaced(
      await applyImportPlan(database, plan, decisions, { createId, now: Date.now() }, onProgress),
    );
  const importMatches = () =>
    form.saveForm(async () =>
      setRestorePoint(await commitMajorChange({ kind: "import", name }, buildChange)),
    );

  const getButtonLabel = () => {
    if (preview.hasOpenQuestion) return translate("import.answerFirst");
    return matchCount === 0
      ? translate("import.nothingToAdd")
      : translate(isAdding ? "import.add" : "import.update", { matches });
  };

  const footer = (
    <>
      {form.failure && <SaveError error={form.failure.error} />}
      {preview.isRunning ? (
        <ProgressBar label={translate("transfer.reading")} fraction={preview.progress} />
      ) : (
        <Button
          variant="primary"
          label={getButtonLabel()}
          disabled={
            matchCount === 0 ||
            preview.hasOpenQuestion ||
            preview.error !== undefined ||
            restorePoint !== undefined
          }
          onPress={importMatches}
        />
      )}
    </>
  );

  const header = (
    <View style={layout.sections}>
      <ImportSummary preview={preview} />
      <SheetQuestions opened={opened} sheets={sheets} />
      <PlanQuestions preview={preview} />
      {dropDuplicates(sheets.readings, ({ table }) => getLayoutKey(table)).map(
        (reading, _index, readings) => (
          <ColumnsCard
            key={getLayoutKey(reading.table)}
            reading={reading}
            namesSheet={readings.length > 1}
            onChange={(columns) => sheets.answerQuestion(reading, { columns })}
          />
        ),
      )}
    </View>
  );

  return (
    <Screen kind="modal" title={translate("import.title")} subtitle={name} footer={footer}>
      <RowList header={header} rows={rows} />
      {overlay}
      <DiscardSheet form={form} />
      {restorePoint && (
        <ImportedSheet
          point={restorePoint}
          title={translate(isAdding ? "import.addedTitle" : "import.updatedTitle", { matches })}
          message={translate("import.addedMessage")}
          onClose={form.closeForm}
        />
      )}
    </Screen>
  );
};
