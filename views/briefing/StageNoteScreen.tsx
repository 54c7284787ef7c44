import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { TextField } from "../../components";
import { translate } from "../../i18n";
import { getActivePlayer, getRotation } from "../../models/database";
import { findItem } from "../../models/entities/catalogue";
import { getStageNoteText } from "../../models/entities/stageNotes";
import { MAX_TEXT_LENGTHS } from "../../models/rules/limits";
import { parseOptionalText } from "../../models/rules/validation";
import { changes } from "../../store/changes";
import { NotFoundScreen } from "../common/NotFoundScreen";
import { FormScreen } from "../common/forms/FormScreen";
import { useFormRoute } from "../common/forms/useFormRoute";
import { getFieldError } from "../common/labels";
import { useCommitChange, useInitialDatabase } from "../common/storeHooks";

/** Edits the notes for the `stageId` parameter under the rotation's rule. */
export const StageNoteScreen = () => {
  const { stageId = "" } = useLocalSearchParams<{ stageId?: string }>();
  const database = useInitialDatabase();
  const commitChange = useCommitChange();
  const playerId = getActivePlayer(database).id;
  const key = { playerId, ruleId: getRotation(database, playerId).ruleId, stageId };
  const savedText = getStageNoteText(database.stageNotes, key);
  const [text, setText] = useState(savedText);
  const form = useFormRoute(text !== savedText);
  const stage = findItem(database.stages, stageId);
  if (!stage) return <NotFoundScreen />;

  const note = parseOptionalText(text, MAX_TEXT_LENGTHS.stageNote);
  const saveNote = (noteText: string) =>
    form.submitForm(() =>
      commitChange(changes.stageNoteSaved({ ...key, text: noteText, updatedAt: Date.now() })),
    );
  return (
    <FormScreen
      form={form}
      title={stage.name}
      subtitle={findItem(database.rules, key.ruleId)?.name}
      onSave={note.ok ? () => saveNote(note.value ?? "") : undefined}
    >
      <TextField
        label={translate("briefing.notes")}
        placeholder={translate("briefing.notesHint")}
        autoFocus
        autoCorrect
        multiline
        scrollEnabled
        value={text}
        error={getFieldError(note)}
        onChangeText={setText}
      />
    </FormScreen>
  );
};
