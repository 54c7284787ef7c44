import { useState } from "react";
import { View } from "react-native";
import { AppText, Button, MergeIcon, TextField, layout } from "../../components";
import { translate } from "../../i18n";
import { findItemsByName, getFieldItems, parseItemName } from "../../models/entities/catalogue";
import type { CatalogueItem } from "../../models/entities/entities";
import type { ReferenceField } from "../../models/entities/matchFields";
import { changes } from "../../store/changes";
import { FormScreen } from "../common/forms/FormScreen";
import { useFormRoute } from "../common/forms/useFormRoute";
import { getFieldError } from "../common/labels";
import { useCommitChange, useInitialDatabase } from "../common/storeHooks";
import { MergeSheet } from "./MergeSheet";
import { MergeTargetPicker } from "./MergeTargetPicker";

export const RenameItemForm = ({ field, item }: { field: ReferenceField; item: CatalogueItem }) => {
  const database = useInitialDatabase();
  const commitChange = useCommitChange();
  const [text, setText] = useState(item.name);
  const [isPickingTarget, setIsPickingTarget] = useState(false);
  const [mergeTarget, setMergeTarget] = useState<CatalogueItem>();
  const form = useFormRoute(text !== item.name);
  const name = parseItemName(field, text);
  const collidingItem = findItemsByName(database, field, text).find((other) => other !== item);

  const renameItem =
    name.ok && !collidingItem
      ? () =>
          form.submitForm(() =>
            commitChange(changes.itemRenamed({ field, id: item.id, name: name.value })),
          )
      : undefined;

  return (
    <FormScreen
      form={form}
      title={translate("catalogue.rename")}
      subtitle={translate(`field.${field}`)}
      onSave={renameItem}
    >
      <TextField
        label={translate("field.name")}
        returnKeyType="done"
        value={text}
        error={collidingItem ? translate("inputError.duplicateName") : getFieldError(name)}
        onChangeText={setText}
        onSubmitEditing={renameItem}
      />
      {getFieldItems(database, field).length > 1 && (
        <View style={layout.stack}>
          <AppText variant="detail" tone="secondary">
            {translate("catalogue.mergeHint")}
          </AppText>
          <Button
            icon={MergeIcon}
            label={
              collidingItem
                ? translate("catalogue.mergeIntoNamed", { name: collidingItem.name })
                : translate("catalogue.mergeInto")
            }
            onPress={() =>
              collidingItem ? setMergeTarget(collidingItem) : setIsPickingTarget(true)
            }
          />
          {isPickingTarget && (
            <MergeTargetPicker
              field={field}
              item={item}
              onSelect={setMergeTarget}
              onClose={() => setIsPickingTarget(false)}
            />
          )}
        </View>
      )}
      {mergeTarget && (
        <MergeSheet
          field={field}
          item={item}
          target={mergeTarget}
          onSuccess={form.closeForm}
          onClose={() => setMergeTarget(undefined)}
        />
      )}
    </FormScreen>
  );
};
