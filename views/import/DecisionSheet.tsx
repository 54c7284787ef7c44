import { AppText, RowGroup } from "../../components";
import { translate } from "../../i18n";
import type { MatchValues } from "../../models/entities/entities";
import { getDecision } from "../../transfer/import/decisions";
import type { PlannedRow } from "../../transfer/import/planImport";
import { StaticMatchRow } from "../common/StaticMatchRow";
import { ChoiceSheet } from "../common/sheets/ChoiceSheet";
import { listDecisionOptions } from "./decisionOptions";
import { describeChanges } from "./rowText";
import type { ImportPreview } from "./useImportPreview";

interface DecisionSheetProps {
  title: string;
  row: PlannedRow;
  preview: ImportPreview;
  onClose: () => void;
}

/** Shows a row beside the match that it may be, and lets the user decide for this row alone. */
export const DecisionSheet = ({ title, row, preview, onClose }: DecisionSheetProps) => {
  const { catalogue } = preview;
  const counterpart = row.pairing?.counterpart;
  const differences = describeChanges(catalogue, row);
  const renderMatch = (label: string, match: MatchValues) => (
    <>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <RowGroup>
        <StaticMatchRow catalogue={catalogue} match={match} />
      </RowGroup>
    </>
  );
  return (
    <ChoiceSheet
      title={title}
      options={listDecisionOptions(row.status === "duplicate" ? "known" : row.status).map(
        ({ value, label }) => ({ value, title: label }),
      )}
      selectedValue={getDecision(row, preview.decisions)}
      onSelect={(decision) => {
        preview.decideRow(row, decision);
        onClose();
      }}
      onClose={onClose}
    >
      {renderMatch(translate("import.inFile"), row.values)}
      {counterpart &&
        renderMatch(
          translate(counterpart.stored ? "import.inApp" : "import.inOtherFile"),
          counterpart.values,
        )}
      {differences !== "" && <AppText variant="detail">{differences}</AppText>}
    </ChoiceSheet>
  );
};
