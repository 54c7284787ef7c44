import { useState } from "react";
import { ChoiceRow, RowGroup, useChangeEffect } from "../../components";
import { is24HourClock, translate } from "../../i18n";
import { getActivePlayer, getPlayerPresets, getRotation } from "../../models/database";
import {
  type MatchDraft,
  createDefaultDraft,
  createNextDraft,
} from "../../models/drafts/matchDraft";
import { createBlankPlayedDraft } from "../../models/drafts/playedDraft";
import {
  type CurrentSetup,
  type Match,
  type Outcome,
  type Preset,
  createMatch,
} from "../../models/entities/entities";
import { getLoadout, suggestPreset } from "../../models/entities/loadout";
import { getRotationStageIds } from "../../models/entities/rotation";
import { logMatch } from "../../store/matchThunks";
import { Observable } from "../../utils/Observable";
import { getDayNumber } from "../../utils/calendar";
import { FormScreen } from "../common/forms/FormScreen";
import { useFormRoute } from "../common/forms/useFormRoute";
import { useServices } from "../common/services";
import { useAppDispatch, useDocuments } from "../common/storeHooks";
import { MatchFields } from "./MatchFields";
import { SaveAndAddFooter } from "./SaveAndAddFooter";
import { readDraftValues, useDraftSelector, useDraftStatus } from "./draftStore";

interface NewMatchFormProps {
  outcome?: Outcome;
  stageId?: string;
  isPastMatch?: boolean;
}

export const NewMatchForm = ({ outcome, stageId, isPastMatch = false }: NewMatchFormProps) => {
  const { createId } = useServices();
  const documents = useDocuments();
  const player = getActivePlayer(documents);
  const dispatch = useAppDispatch();
  const createInitialDraft = () =>
    createDefaultDraft(
      documents,
      player,
      outcome ?? null,
      stageId,
      createBlankPlayedDraft(isPastMatch ? getDayNumber(Date.now()) : null, is24HourClock()),
    );
  const [initialDraft, setInitialDraft] = useState(createInitialDraft);
  const [draft] = useState(() => new Observable(initialDraft));
  // A past match says nothing about what is being played now.
  const [offersRotation] = useState(
    !isPastMatch && getRotationStageIds(getRotation(documents, player.id)).length === 0,
  );
  const [keepsRotation, setKeepsRotation] = useState(offersRotation);
  const [keepsPreset, setKeepsPreset] = useState(
    !isPastMatch && getPlayerPresets(documents, player.id).length === 0,
  );
  const { isDirty, canSave, invalidFieldLabels } = useDraftStatus(draft, initialDraft);
  const form = useFormRoute(isDirty);
  const presetName = useDraftSelector(
    draft,
    (current) => suggestPreset(documents, player, current)?.name,
  );

  const resetDraft = (nextDraft: MatchDraft) => {
    setInitialDraft(nextDraft);
    draft.setValue(nextDraft);
  };

  // A preloaded form receives its final `outcome` and `stageId` when it opens.
  useChangeEffect(`${outcome}:${stageId}`, () => {
    if (!isDirty) resetDraft(createInitialDraft());
  });

  const createPreset = (match: Match): Preset | undefined => {
    const suggestedPreset = suggestPreset(documents, player, match);
    if (!keepsPreset || !suggestedPreset) return undefined;
    return {
      id: suggestedPreset.id ?? createId(),
      playerId: match.playerId,
      name: suggestedPreset.name,
      ...getLoadout(match),
      updatedAt: match.createdAt,
    };
  };

  const createSetup = (match: Match): CurrentSetup | undefined =>
    keepsRotation
      ? {
          playerId: match.playerId,
          lobbyId: match.lobbyId,
          ruleId: match.ruleId,
          stageId: match.stageId,
          secondStageId: null,
          updatedAt: match.createdAt,
        }
      : undefined;

  const writeMatch = async () => {
    const match = createMatch(createId(), readDraftValues(draft));
    return dispatch(logMatch(match, { preset: createPreset(match), setup: createSetup(match) }));
  };

  const saveAndStartNext = async () => {
    if (!(await form.saveForm(writeMatch))) return;
    resetDraft(createNextDraft(draft.getValue()));
    setKeepsPreset(false);
  };

  return (
    <FormScreen
      form={form}
      invalidFieldLabels={invalidFieldLabels}
      title={translate(isPastMatch ? "match.addPast" : "match.quickEntry")}
      subtitle={translate("match.owner", { name: player.name })}
      scrollResetKey={initialDraft}
      allowsToast={!isPastMatch}
      onSave={canSave ? () => form.submitForm(writeMatch) : undefined}
      footer={isPastMatch && <SaveAndAddFooter onPress={canSave ? saveAndStartNext : undefined} />}
    >
      <MatchFields draft={draft} isPastMatch={isPastMatch}>
        {offersRotation && (
          <RowGroup>
            <ChoiceRow
              role="checkbox"
              title={translate("match.keepRotation")}
              subtitle={translate("match.keepRotationHint")}
              isChecked={keepsRotation}
              onPress={() => setKeepsRotation(!keepsRotation)}
            />
          </RowGroup>
        )}
        {presetName !== undefined && (
          <RowGroup>
            <ChoiceRow
              role="checkbox"
              title={translate("match.keepPreset")}
              subtitle={translate("match.keepPresetName", { name: presetName })}
              isChecked={keepsPreset}
              onPress={() => setKeepsPreset(!keepsPreset)}
            />
          </RowGroup>
        )}
      </MatchFields>
    </FormScreen>
  );
};
