import { useState } from "react";
import { AppText, ArchiveRestoreIcon, Button, TextField } from "../../components";
import { joinList, translate } from "../../i18n";
import {
  createItem,
  findItemByName,
  getFieldItems,
  parseNewItemName,
} from "../../models/entities/catalogue";
import { findSimilarItems } from "../../models/entities/similarNames";
import { type Change, changes } from "../../store/changes";
import { FormScreen } from "../common/forms/FormScreen";
import { useFormRoute } from "../common/forms/useFormRoute";
import { formatItemName, getFieldError } from "../common/labels";
import { useServices } from "../common/services";
import { useCommitChange, useInitialDatabase } from "../common/storeHooks";
import { useTargetField } from "./useTargetField";

export const AddItemScreen = () => {
  const { createId } = useServices();
  const database = useInitialDatabase();
  const commitChange = useCommitChange();
  const { field, listName, slotChooser } = useTargetField();
  const [text, setText] = useState("");
  const form = useFormRoute(text !== "");
  const name = parseNewItemName(database, field, text);
  const namedItem = findItemByName(database, field, text);

  const similarItems = namedItem ? [] : findSimilarItems(getFieldItems(database, field), text);
  const submitChange = (change: Change) => form.submitForm(() => commitChange(change));
  const addItem = name.ok
    ? () =>
        submitChange(
          changes.itemsAdded({ field, items: [createItem(field, createId(), name.value)] }),
        )
    : undefined;

  return (
    <FormScreen form={form} title={translate("catalogue.add")} subtitle={listName} onSave={addItem}>
      {slotChooser}
      <TextField
        label={translate("field.name")}
        autoFocus
        returnKeyType="done"
        value={text}
        error={
          namedItem?.archived
            ? translate("picker.archivedHint", { name: namedItem.name })
            : getFieldError(name)
        }
        onChangeText={setText}
        onSubmitEditing={addItem}
      />
      {similarItems.length > 0 && (
        <AppText variant="detail" tone="secondary">
          {translate("catalogue.similarNames", {
            names: joinList(similarItems.map(formatItemName)),
          })}
        </AppText>
      )}
      {namedItem?.archived && (
        <Button
          icon={ArchiveRestoreIcon}
          label={translate("picker.restore")}
          onPress={() => submitChange(changes.itemRestored({ field, id: namedItem.id }))}
        />
      )}
    </FormScreen>
  );
};
