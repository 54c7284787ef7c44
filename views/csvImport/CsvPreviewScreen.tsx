import { useMemo, useState } from "react";
import { View } from "react-native";
import { Button, ProgressBar, RowGroup, RowList, SectionHeading, layout } from "../../components";
import { formatMatchCount, translate } from "../../i18n";
import { changes } from "../../store/changes";
import type { ChangeBuilder } from "../../store/commitChange";
import type { RestorePoint } from "../../store/persistence/manifest";
import { CSV_FIELDS } from "../../transfer/csv/headings";
import { applyImportPlan } from "../../transfer/csv/importPlan";
import type { CsvSource } from "../../transfer/csv/openCsv";
import { createExcerpt } from "../../utils/text";
import { Screen } from "../common/Screen";
import { DiscardSheet } from "../common/forms/DiscardSheet";
import { useFormRoute } from "../common/forms/useFormRoute";
import { SaveError } from "../common/saving/SaveError";
import { useMajorChange } from "../common/saving/useMajorChange";
import { useServices } from "../common/services";
import { ImportedSheet } from "../common/sheets/ImportedSheet";
import { ColumnField } from "./ColumnField";
import { ImportQuestions } from "./ImportQuestions";
import { ImportSummary } from "./ImportSummary";
import { createNewItemRows, createRejectionRows } from "./previewRows";
import { useCsvPreview } from "./useCsvPreview";

export const CsvPreviewScreen = ({ fileName, source }: { fileName: string; source: CsvSource }) => {
  const { createId } = useServices();
  const commitMajorChange = useMajorChange();
  const preview = useCsvPreview(source);
  const { options, reading, plan } = preview;
  const [restorePoint, setRestorePoint] = useState<RestorePoint>();
  const isImported = restorePoint !== undefined;
  const form = useFormRoute(options.columns !== source.detectedColumns && !isImported);
  const newMatchCount = plan?.newMatches.length ?? 0;
  const matches = formatMatchCount(newMatchCount);

  const rows = useMemo(
    () => [
      ...createRejectionRows(reading.rejectedRows),
      ...(plan ? createNewItemRows(plan.newItems) : []),
    ],
    [plan, reading],
  );

  const addMatches = () => {
    if (!plan) return;
    const buildChange: ChangeBuilder = async (database, onProgress) =>
      changes.databaseReplaced(
        await applyImportPlan(database, plan, createId, Date.now(), onProgress),
      );
    form.saveForm(async () =>
      setRestorePoint(
        await commitMajorChange({ kind: "import", name: createExcerpt(fileName) }, buildChange),
      ),
    );
  };

  const header = (
    <>
      <View style={layout.sections}>
        <ImportQuestions preview={preview} />
        {plan &&
          !reading.question &&
          !preview.error &&
          reading.matches.length + reading.rejectedRows.length > 0 && (
            <ImportSummary
              catalogue={preview.database}
              plan={plan}
              rejectedRows={reading.rejectedRows}
            />
          )}
      </View>
      <SectionHeading title={translate("csv.columns")} />
      <RowGroup>
        {CSV_FIELDS.map((field) => (
          <ColumnField
            key={field}
            source={source}
            field={field}
            column={options.columns[field]}
            onChange={(column) =>
              preview.updateOptions({ columns: { ...options.columns, [field]: column } })
            }
          />
        ))}
      </RowGroup>
    </>
  );

  const footer = (
    <>
      {form.failure && <SaveError error={form.failure.error} />}
      {preview.isRunning ? (
        <ProgressBar label={translate("transfer.reading")} fraction={preview.progress} />
      ) : (
        <Button
          variant="primary"
          label={
            newMatchCount > 0 ? translate("csv.add", { matches }) : translate("csv.nothingToAdd")
          }
          disabled={newMatchCount === 0 || preview.hasUnassignedPlayer || isImported}
          onPress={addMatches}
        />
      )}
    </>
  );

  return (
    <Screen
      kind="modal"
      title={translate("csv.title")}
      subtitle={createExcerpt(fileName)}
      footer={footer}
    >
      <RowList header={header} rows={rows} />
      <DiscardSheet form={form} />
      {isImported && (
        <ImportedSheet
          point={restorePoint}
          title={translate("csv.addedTitle", { matches })}
          message={translate("csv.addedMessage")}
          onClose={form.closeForm}
        />
      )}
    </Screen>
  );
};
