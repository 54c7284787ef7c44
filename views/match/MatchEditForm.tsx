import { useState } from "react";
import { IconAction, TrashIcon } from "../../components";
import { is24HourClock, translate } from "../../i18n";
import { findPlayer } from "../../models/database";
import { createEditDraft } from "../../models/drafts/matchDraft";
import type { Match } from "../../models/entities/entities";
import { editMatch } from "../../store/matchThunks";
import { Observable } from "../../utils/Observable";
import { FormScreen } from "../common/forms/FormScreen";
import { PlayerChips } from "../common/forms/PlayerChips";
import { useFormRoute } from "../common/forms/useFormRoute";
import { useAppDispatch, useDocuments } from "../common/storeHooks";
import { DeleteMatchSheet } from "./DeleteMatchSheet";
import { MatchFields } from "./MatchFields";
import { readDraftValues, useDraftField, useDraftStatus } from "./draftStore";

export const MatchEditForm = ({ match }: { match: Match }) => {
  const documents = useDocuments();
  const dispatch = useAppDispatch();
  const [initialDraft] = useState(() => createEditDraft(match, is24HourClock()));
  const [draft] = useState(() => new Observable(initialDraft));
  const [playerId, setPlayerId] = useDraftField(draft, "playerId");
  const [isDeleting, setIsDeleting] = useState(false);
  const { isDirty, canSave, invalidFieldLabels } = useDraftStatus(draft, initialDraft);
  const form = useFormRoute(isDirty);

  const writeMatch = async () => dispatch(editMatch(match, readDraftValues(draft)));

  return (
    <FormScreen
      form={form}
      invalidFieldLabels={invalidFieldLabels}
      title={translate("match.edit")}
      subtitle={translate("match.owner", {
        name: findPlayer(documents, playerId)?.name ?? "",
      })}
      actions={
        <IconAction
          icon={TrashIcon}
          tone="danger"
          label={translate("common.delete")}
          onPress={() => setIsDeleting(true)}
        />
      }
      onSave={canSave ? () => form.submitForm(writeMatch) : undefined}
    >
      <MatchFields draft={draft}>
        <PlayerChips players={documents.players} playerId={playerId} onSelect={setPlayerId} />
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
