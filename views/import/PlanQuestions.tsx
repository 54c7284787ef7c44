import { ChoiceRow, ErrorMessage, RowGroup } from "../../components";
import { joinSentences, translate } from "../../i18n";
import type { ImportPlan } from "../../transfer/import/planImport";
import { removeLobbySuffix } from "../../transfer/import/ruleSuffix";
import { memoizeByReference } from "../../utils/memoize";
import { createExcerpt } from "../../utils/text";
import { ChipGroup } from "../common/forms/ChipGroup";
import { listDecisionOptions } from "./decisionOptions";
import { describeChanges } from "./rowText";
import type { ImportPreview } from "./useImportPreview";

const ASKED_STATUSES = ["changed", "similar", "duplicate"] as const;

const findRuleWithSuffix = memoizeByReference(
  ({ rows }: ImportPlan) =>
    rows.find(({ source }) => removeLobbySuffix(source.fields) !== source.fields.ruleId)?.source
      .fields,
);

/** Whose matches these are, and what to do with those that may not be new. */
export const PlanQuestions = ({ preview }: { preview: ImportPreview }) => {
  const { database, playerIds, rowsByStatus, removesLobbySuffixes } = preview;
  const suffixExample = findRuleWithSuffix(preview.plan);
  const playerOptions = [
    ...database.players.map((player) => ({ value: player.id, label: player.name })),
    ...(playerIds.size > 1 ? [{ value: null, label: translate("import.leaveOut") }] : []),
  ];
  const getRowsLabel = (filePlayer: string) => {
    if (filePlayer !== "")
      return translate("import.playerRows", { player: createExcerpt(filePlayer) });
    return translate(playerIds.size > 1 ? "import.otherRows" : "field.player");
  };

  return (
    <>
      {preview.hasTooManyPlayers && <ErrorMessage message={translate("import.tooManyPlayers")} />}
      {preview.hasUnassignedPlayer && <ErrorMessage message={translate("import.choosePlayers")} />}
      {playerOptions.length > 1 &&
        Array.from(playerIds, ([filePlayer, playerId]) => (
          <ChipGroup<string | null>
            key={filePlayer}
            label={getRowsLabel(filePlayer)}
            options={playerOptions}
            selectedValue={playerId}
            onSelect={(id) => preview.assignPlayer(filePlayer, id)}
          />
        ))}
      {ASKED_STATUSES.map((status) => {
        const rows = rowsByStatus.get(status);
        return (
          rows && (
            <ChipGroup
              key={status}
              label={joinSentences([
                translate(`question.${status}`, { count: rows.length }),
                rows.length === 1 && describeChanges(preview.catalogue, rows[0]),
              ])}
              options={listDecisionOptions(status)}
              selectedValue={preview.decisions.byStatus[status]}
              onSelect={(decision) => preview.decideAll(status, decision)}
            />
          )
        );
      })}
      {suffixExample && (
        <RowGroup>
          <ChoiceRow
            role="checkbox"
            title={translate("import.removeSuffix", {
              rule: suffixExample.ruleId ?? "",
              shortRule: removeLobbySuffix(suffixExample) ?? "",
            })}
            subtitle={translate("import.removeSuffixHint")}
            isChecked={removesLobbySuffixes}
            onPress={() => preview.setRemovesLobbySuffixes(!removesLobbySuffixes)}
          />
        </RowGroup>
      )}
    </>
  );
};
