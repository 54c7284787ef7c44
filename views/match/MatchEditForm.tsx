import { useState } from "react";
import { IconAction, TrashIcon } from "../../components";
import { is24HourClock, translate } from "../../i18n";
import { findPlayer } from "../../models/database";
import { areDraftsEqual, createEditDraft, parseMatchDraft } from "../../models/drafts/matchDraft";
import type { Match } from "../../models/entities/entities";
import { editMatch } from "../../store/matchThunks";
import { useCurrentMinute } from "../common/clock";
import { ChipGroup } from "../common/forms/ChipGroup";
import { FormScreen } from "../common/forms/FormScreen";
import { useFormRoute } from "../common/forms/useFormRoute";
import { useAppDispatch, useDatabase } from "../common/storeHooks";
import { DeleteMatchSheet } from "./DeleteMatchSheet";
import { MatchFields, listInvalidFieldLabels } from "./MatchFields";

export const MatchEditForm = ({ match }: { match: Match }) => {
  const database = useDatabase();
  const dispatch = useAppDispatch();
  const [initialDraft] = useState(() => createEditDraft(match, is24HourClock()));
  const [draft, setDraft] = useState(initialDraft);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useFormRoute(!areDraftsEqual(draft, initialDraft));
  // A time that is in the future becomes valid as the clock moves on.
  useCurrentMinute();
  const { errors, values: currentValues } = parseMatchDraft(draft);

  const writeMatch = async () => {
    // Parsed again, so that "Now" is the moment of the tap.
    const { values } = parseMatchDraft(draft);
    return values !== undefined && dispatch(editMatch(match, values));
  };

  return (
    <FormScreen
      form={form}
      invalidFieldLabels={listInvalidFieldLabels(errors)}
      title={translate("match.edit")}
      subtitle={translate("match.owner", {
        name: findPlayer(database, draft.playerId)?.name ?? "",
      })}
      actions={
        <IconAction
          icon={TrashIcon}
          tone="danger"
          label={translate("common.delete")}
          onPress={() => setIsDeleting(true)}
        />
      }
      onSave={currentValues && (() => form.submitForm(writeMatch))}
    >
      <MatchFields draft={draft} errors={errors} setDraft={setDraft}>
        {database.players.length > 1 && (
          <ChipGroup
            label={translate("field.player")}
            options={database.players.map((player) => ({ value: player.id, label: player.name }))}
            selectedValue={draft.playerId}
            onSelect={(playerId) => setDraft({ ...draft, playerId })}
          />
        )}
      </MatchFields>
      {isDeleting && (
        <DeleteMatchSheet
          match={match}
          onSuccess={form.closeForm}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
};
