import { useMemo, useState } from "react";
import { View } from "react-native";
import {
  Button,
  CircleCheckIcon,
  ProgressBar,
  RowGroup,
  RowList,
  SectionHeading,
  layout,
} from "../../components";
import { formatMatchCount, translate } from "../../i18n";
import { changes } from "../../store/changes";
import { CSV_FIELDS } from "../../transfer/csv/headings";
import { type ImportPlan, applyImportPlan } from "../../transfer/csv/importPlan";
import type { CsvSource } from "../../transfer/csv/openCsv";
import { type ProgressListener, scaleProgress } from "../../utils/progress";
import { createExcerpt } from "../../utils/text";
import { Screen } from "../common/Screen";
import { DiscardSheet } from "../common/forms/DiscardSheet";
import { useFormRoute } from "../common/forms/useFormRoute";
import { useProgressRunner } from "../common/saving/ProgressHost";
import { SaveError } from "../common/saving/SaveError";
import { useServices } from "../common/services";
import { AlertSheet } from "../common/sheets/AlertSheet";
import { useCommitChange } from "../common/storeHooks";
import { ColumnField } from "./ColumnField";
import { ImportQuestions } from "./ImportQuestions";
import { ImportSummary } from "./ImportSummary";
import { createNewItemRows, createRejectionRows } from "./previewRows";
import { useCsvPreview } from "./useCsvPreview";

export const CsvPreviewScreen = ({ fileName, source }: { fileName: string; source: CsvSource }) => {
  const { createId } = useServices();
  const commitChange = useCommitChange();
  const runWithProgress = useProgressRunner();
  const preview = useCsvPreview(source);
  const { options, reading, plan } = preview;
  const [isImported, setIsImported] = useState(false);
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

  const commitPlan = (finalPlan: ImportPlan, onProgress: ProgressListener) =>
    commitChange(
      async (database) =>
        changes.databaseReplaced(
          await applyImportPlan(
            database,
            finalPlan,
            createId,
            Date.now(),
            scaleProgress(onProgress, 0, 0.6),
          ),
        ),
      scaleProgress(onProgress, 0.6, 1),
    );

  const addMatches = async () => {
    if (!plan) return;
    const writePlan = () =>
      runWithProgress(translate("transfer.saving"), (onProgress) => commitPlan(plan, onProgress));
    if (await form.saveForm(writePlan)) setIsImported(true);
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
        <AlertSheet
          icon={CircleCheckIcon}
          title={translate("csv.addedTitle", { matches })}
          message={translate("csv.addedMessage")}
          onClose={form.closeForm}
        />
      )}
    </Screen>
  );
};
