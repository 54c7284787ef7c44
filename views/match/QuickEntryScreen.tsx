import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { Button, ChoiceRow, RowGroup } from "../../components";
import { is24HourClock, translate } from "../../i18n";
import {
  areDraftsEqual,
  createDefaultDraft,
  createMatch,
  createNextDraft,
  parseMatchDraft,
} from "../../models/drafts/matchDraft";
import { createBlankPlayedDraft } from "../../models/drafts/playedDraft";
import { type Match, OUTCOMES, type Preset } from "../../models/entities/entities";
import { getLoadout, suggestPreset } from "../../models/entities/loadout";
import { logMatch } from "../../store/matchThunks";
import { getDayNumber } from "../../utils/calendar";
import { useCurrentMinute } from "../common/clock";
import { FormScreen } from "../common/forms/FormScreen";
import { useFormRoute } from "../common/forms/useFormRoute";
import { useServices } from "../common/services";
import { useActivePlayer, useAppDispatch } from "../common/storeHooks";
import { UndoToast } from "../shell/UndoToast";
import { MatchFields, listInvalidFieldLabels } from "./MatchFields";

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
  const [draft, setDraft] = useState(initialDraft);
  const [keepsPreset, setKeepsPreset] = useState(false);
  const form = useFormRoute(!areDraftsEqual(draft, initialDraft));
  // A time that is in the future becomes valid as the clock moves on.
  useCurrentMinute();
  const { errors, values: currentValues } = parseMatchDraft(draft);
  const suggestedPreset = suggestPreset(database, player, draft.references);

  const createPreset = (match: Match): Preset | undefined => {
    if (!keepsPreset || !suggestedPreset) return undefined;
    return {
      id: suggestedPreset.id ?? createId(),
      playerId: match.playerId,
      name: suggestedPreset.name,
      ...getLoadout(match),
      updatedAt: match.createdAt,
    };
  };

  const writeMatch = async () => {
    // Parsed again, so that "Now" is the moment of the tap.
    const { values } = parseMatchDraft(draft);
    if (!values) return false;
    const match = createMatch(createId(), values);
    return dispatch(logMatch(match, createPreset(match)));
  };

  const saveAndStartNext = async () => {
    if (!(await form.saveForm(writeMatch))) return;
    const nextDraft = createNextDraft(draft);
    setInitialDraft(nextDraft);
    setDraft(nextDraft);
    setKeepsPreset(false);
  };

  return (
    <FormScreen
      form={form}
      invalidFieldLabels={listInvalidFieldLabels(errors)}
      title={translate(isPastMatch ? "match.addPast" : "match.quickEntry")}
      subtitle={translate("match.owner", { name: player.name })}
      scrollResetKey={initialDraft}
      onSave={currentValues && (() => form.submitForm(writeMatch))}
      footer={
        isPastMatch && (
          <>
            <UndoToast />
            <Button
              label={translate("match.saveAndAdd")}
              disabled={!currentValues}
              onPress={saveAndStartNext}
            />
          </>
        )
      }
    >
      <MatchFields draft={draft} errors={errors} setDraft={setDraft} isPastMatch={isPastMatch}>
        {suggestedPreset && (
          <RowGroup>
            <ChoiceRow
              role="checkbox"
              title={translate("match.keepPreset")}
              subtitle={translate("match.keepPresetName", { name: suggestedPreset.name })}
              isChecked={keepsPreset}
              onPress={() => setKeepsPreset(!keepsPreset)}
            />
          </RowGroup>
        )}
      </MatchFields>
    </FormScreen>
  );
};
