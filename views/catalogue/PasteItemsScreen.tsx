import { useMemo, useState } from "react";
import { View } from "react-native";
import { AppText, ClipboardListIcon, TextField } from "../../components";
import { joinSentences, translate } from "../../i18n";
import { createItem, parseNameList } from "../../models/catalogue";
import { changes } from "../../store/changes";
import { FormScreen } from "../common/FormScreen";
import { useCommitChange, useInitialDatabase } from "../common/storeHooks";
import { useFormRoute } from "../common/useFormRoute";
import { AlertSheet } from "../shell/AlertSheet";
import { useServices } from "../shell/services";
import { useTargetField } from "./useTargetField";

const SKIP_REASONS = ["duplicateName", "tooLong", "listFull"] as const;

export const PasteItemsScreen = () => {
  const { createId } = useServices();
  const database = useInitialDatabase();
  const commitChange = useCommitChange();
  const { field, listName, slotChooser } = useTargetField();
  const [text, setText] = useState("");
  const [isSaved, setIsSaved] = useState(false);
  const form = useFormRoute(text !== "" && !isSaved);
  const { names, skippedCounts } = useMemo(
    () => parseNameList(database, field, text),
    [database, field, text],
  );

  const counts = {
    added: names.length,
    skipped: SKIP_REASONS.reduce((sum, reason) => sum + skippedCounts[reason], 0),
  };
  const skipReasons = joinSentences(
    SKIP_REASONS.map(
      (reason) =>
        skippedCounts[reason] > 0 &&
        translate(`catalogue.${reason}`, { count: skippedCounts[reason] }),
    ),
  );

  const addItems = async () => {
    const items = names.map((name) => createItem(field, createId(), name));
    if (await form.saveForm(() => commitChange(changes.itemsAdded({ field, items }))))
      setIsSaved(true);
  };

  return (
    <FormScreen
      form={form}
      title={translate("catalogue.paste")}
      subtitle={listName}
      onSave={names.length > 0 && !isSaved ? addItems : undefined}
    >
      {slotChooser}
      <TextField
        label={translate("catalogue.names")}
        multiline
        scrollEnabled
        autoFocus
        value={text}
        onChangeText={setText}
      />
      <View>
        <AppText variant="label">{translate("catalogue.toAdd", counts)}</AppText>
        <AppText variant="detail" tone="secondary">
          {skipReasons}
        </AppText>
      </View>
      {isSaved && (
        <AlertSheet
          icon={ClipboardListIcon}
          title={translate("catalogue.added", counts)}
          message={skipReasons || translate("catalogue.noneSkipped")}
          onClose={form.closeForm}
        />
      )}
    </FormScreen>
  );
};
