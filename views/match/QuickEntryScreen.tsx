import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { Button, ChoiceRow, RowGroup } from "../../components";
import { is24HourClock, translate } from "../../i18n";
import { getPlayerPresets, getRotation } from "../../models/database";
import { createDefaultDraft, createNextDraft } from "../../models/drafts/matchDraft";
import { createBlankPlayedDraft } from "../../models/drafts/playedDraft";
import {
  type CurrentSetup,
  type Match,
  OUTCOMES,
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
import { useActivePlayer, useAppDispatch } from "../common/storeHooks";
import { UndoToast } from "../shell/UndoToast";
import { MatchFields } from "./MatchFields";
import { readDraftValues, useDraftSelector, useDraftStatus } from "./draftStore";

/** Without an `outcome` parameter, this is "Add a past match". */
export const QuickEntryScreen = () => {
  const params = useLocalSearchParams<{ outcome?: string; stageId?: string }>();
  const { createId } = useServices();
  const { database, player } = useActivePlayer();
  const dispatch = useAppDispatch();
  const outcome = OUTCOMES.find((candidate) => candidate === params.outcome) ?? null;
  const isPastMatch = outcome === null;

  const [initialDraft, setInitialDraft] = useState(() =>
    createDefaultDraft(
      database,
      player,
      outcome,
      params.stageId,
      createBlankPlayedDraft(isPastMatch ? getDayNumber(Date.now()) : null, is24HourClock()),
    ),
  );
  const [draft] = useState(() => new Observable(initialDraft));
  // A past match says nothing about what is being played now.
  const [offersRotation] = useState(
    !isPastMatch && getRotationStageIds(getRotation(database, player.id)).length === 0,
  );
  const [keepsRotation, setKeepsRotation] = useState(offersRotation);
  const [keepsPreset, setKeepsPreset] = useState(
    !isPastMatch && getPlayerPresets(database, player.id).length === 0,
  );
  const { isDirty, canSave, invalidFieldLabels } = useDraftStatus(draft, initialDraft);
  const form = useFormRoute(isDirty);
  const presetName = useDraftSelector(
    draft,
    (current) => suggestPreset(database, player, current)?.name,
  );

  const createPreset = (match: Match): Preset | undefined => {
    const suggestedPreset = suggestPreset(database, player, match);
    if (!keepsPreset || !suggestedPreset) return undefined;
    return {
      id: suggestedPreset.id ?? createId(),
      playerId: match.playerId,
      name: suggestedPreset.name,
      ...getLoadout(match),
      updatedAt: match.createdAt,
    };
  };

  const createSetup = ({
    playerId,
    lobbyId,
    ruleId,
    stageId,
    createdAt,
  }: Match): CurrentSetup | undefined =>
    keepsRotation
      ? { playerId, lobbyId, ruleId, stageId, secondStageId: null, updatedAt: createdAt }
      : undefined;

  const writeMatch = async () => {
    const match = createMatch(createId(), readDraftValues(draft));
    return dispatch(logMatch(match, { preset: createPreset(match), setup: createSetup(match) }));
  };

  const saveAndStartNext = async () => {
    if (!(await form.saveForm(writeMatch))) return;
    const nextDraft = createNextDraft(draft.getValue());
    setInitialDraft(nextDraft);
    draft.setValue(nextDraft);
    setKeepsPreset(false);
  };

  return (
    <FormScreen
      form={form}
      invalidFieldLabels={invalidFieldLabels}
      title={translate(isPastMatch ? "match.addPast" : "match.quickEntry")}
      subtitle={translate("match.owner", { name: player.name })}
      scrollResetKey={initialDraft}
      onSave={canSave ? () => form.submitForm(writeMatch) : undefined}
      footer={
        isPastMatch && (
          <>
            <UndoToast />
            <Button
              label={translate("match.saveAndAdd")}
              disabled={!canSave}
              onPress={saveAndStartNext}
            />
          </>
        )
      }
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
