import { useEffect, useMemo, useState } from "react";
import { IconAction, TrashIcon } from "../../components";
import { translate } from "../../i18n";
import { findPlayer, getAllPages } from "../../models/database";
import type { Match } from "../../models/entities";
import { areDraftsEqual, createEditDraft, parseMatchDraft } from "../../models/matchDraft";
import { findMatch } from "../../models/matchHistory";
import { changes } from "../../store/changes";
import { ChipGroup } from "../common/ChipGroup";
import { FormScreen } from "../common/FormScreen";
import { useCurrentMinute } from "../common/clock";
import { useCommitChange, useDatabase } from "../common/storeHooks";
import { useFormRoute } from "../common/useFormRoute";
import { DeleteMatchSheet } from "./DeleteMatchSheet";
import { MatchFields, listInvalidFieldLabels } from "./MatchFields";

export const MatchEditForm = ({ match }: { match: Match }) => {
  const database = useDatabase();
  const commitChange = useCommitChange();
  const [draft, setDraft] = useState(() => createEditDraft(match));
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useFormRoute(!areDraftsEqual(draft, createEditDraft(match)));
  // A time that is in the future becomes valid as the clock moves on.
  useCurrentMinute();
  const { errors, values: currentValues } = parseMatchDraft(draft);

  // Both Delete and the toast's Undo can remove the match.
  const isDeleted = useMemo(() => !findMatch(getAllPages(database), match.id), [database, match]);
  useEffect(() => {
    if (isDeleted) form.closeForm();
  }, [isDeleted, form]);

  const writeMatch = async () => {
    const updatedAt = Date.now();
    const { values } = parseMatchDraft(draft, updatedAt);
    if (!values) return false;
    return commitChange(
      changes.matchEdited({
        match: { ...match, ...values, updatedAt },
        previousPlayerId: match.playerId,
      }),
    );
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

          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
};
