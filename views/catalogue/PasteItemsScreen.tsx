import { useMemo, useState } from "react";
import { View } from "react-native";
import { AppText, ChoiceRow, ClipboardListIcon, RowGroup, TextField } from "../../components";
import { joinList, joinSentences, translate } from "../../i18n";
import { createItem, parseNameList } from "../../models/entities/catalogue";
import { FIELD_SPECS } from "../../models/entities/matchFields";
import { MAX_ITEMS_PER_LIST, MAX_TEXT_LENGTHS } from "../../models/rules/limits";
import { changes } from "../../store/changes";
import { createExcerpt } from "../../utils/text";
import { FormScreen } from "../common/forms/FormScreen";
import { useFormRoute } from "../common/forms/useFormRoute";
import { useServices } from "../common/services";
import { AlertSheet } from "../common/sheets/AlertSheet";
import { useCommitChange, useInitialDatabase } from "../common/storeHooks";
import { useTargetField } from "./useTargetField";

const MAX_QUOTED_NAMES = 5;

const quoteNames = (names: string[]) =>
  joinList([
    ...names
      .slice(0, MAX_QUOTED_NAMES)
      .map((name) => translate("common.quoted", { text: createExcerpt(name) })),
    names.length > MAX_QUOTED_NAMES && "…",
  ]);

export const PasteItemsScreen = () => {
  const { createId } = useServices();
  const database = useInitialDatabase();
  const commitChange = useCommitChange();
  const { field, listName, slotChooser } = useTargetField();
  const [text, setText] = useState("");
  const [isSaved, setIsSaved] = useState(false);
  const form = useFormRoute(text !== "" && !isSaved);
  const [restoresArchived, setRestoresArchived] = useState(false);
  const { names, archivedItems, skippedNames } = useMemo(
    () => parseNameList(database, field, text),
    [database, field, text],
  );

  const { duplicateName, tooLong, listFull } = skippedNames;
  const restoredIds = restoresArchived ? archivedItems.map((item) => item.id) : [];
  const duplicateCount = duplicateName.length + archivedItems.length - restoredIds.length;
  const counts = {
    added: names.length + restoredIds.length,
    skipped: duplicateCount + tooLong.length + listFull.length,
  };
  const skipReasons = joinSentences([
    duplicateCount > 0 && translate("catalogue.duplicateName", { count: duplicateCount }),
    tooLong.length > 0 &&
      translate("catalogue.tooLong", {
        max: MAX_TEXT_LENGTHS[FIELD_SPECS[field].list],
        names: quoteNames(tooLong),
      }),
    listFull.length > 0 &&
      translate("catalogue.listFull", { count: listFull.length, max: MAX_ITEMS_PER_LIST }),
  ]);

  const addItems = async () => {
    const items = names.map((name) => createItem(field, createId(), name));
    const change = changes.itemsAdded({ field, items, restoredIds });
    if (await form.saveForm(() => commitChange(change))) setIsSaved(true);
  };

  return (
    <FormScreen
      form={form}
      title={translate("catalogue.paste")}
      subtitle={listName}
      onSave={counts.added > 0 && !isSaved ? addItems : undefined}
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
      {archivedItems.length > 0 && (
        <RowGroup>
          <ChoiceRow
            role="checkbox"
            title={translate("catalogue.restoreArchived")}
            subtitle={quoteNames(archivedItems.map((item) => item.name))}
            isChecked={restoresArchived}
            onPress={() => setRestoresArchived(!restoresArchived)}
          />
        </RowGroup>
      )}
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
