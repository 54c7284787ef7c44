import { router } from "expo-router";
import { type ReactNode, useMemo, useRef, useState } from "react";
import type { TextInput } from "react-native";
import {
  AppText,
  ArchiveRestoreIcon,
  Button,
  ClipboardListIcon,
  PickerPanel,
  PickerRow,
  type PickerRowProps,
  PlusIcon,
  RowGroup,
  SearchIcon,
  TextField,
} from "../../../components";
import { translate } from "../../../i18n";
import {
  createItem,
  findItemByName,
  parseNewItemName,
  searchItems,
} from "../../../models/entities/catalogue";
import type { CatalogueItem } from "../../../models/entities/entities";
import { FIELD_SPECS, type ReferenceField } from "../../../models/entities/matchFields";
import { findSimilarItems } from "../../../models/entities/similarNames";
import { listPickerOptions } from "../../../stats/pickerOptions";
import { type Change, changes } from "../../../store/changes";
import { getFieldError } from "../labels";
import { renderItemMark } from "../renderItemMark";
import { SaveError } from "../saving/SaveError";
import { useSaveAction } from "../saving/useSaveAction";
import { useServices } from "../services";
import { PanelTitle } from "../sheets/PanelTitle";
import { useActivePlayer, useCommitChange } from "../storeHooks";

interface ItemPickerProps {
  field: ReferenceField;
  label: string;
  selectedIds: readonly string[];
  /** Keeps the picker open for further items. */
  isMultiple?: boolean;
  /** Shown beside the title. */
  actions?: ReactNode;
  /** Shown below the title. */
  children?: ReactNode;
  onSelect: (id: string) => void;
  onClose: () => void;
}

export const ItemPicker = ({
  field,
  label,
  selectedIds,
  isMultiple,
  actions,
  children,
  onSelect,
  onClose,
}: ItemPickerProps) => {
  const { createId } = useServices();
  const { database, history } = useActivePlayer();
  const commitChange = useCommitChange();
  const { runSave, failure } = useSaveAction();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState("");
  const [wasNameRequested, setWasNameRequested] = useState(false);

  const allOptions = useMemo(
    () => listPickerOptions(database, history, field),
    [database, history, field],
  );
  const options = useMemo(() => searchItems(allOptions, query), [allOptions, query]);
  const namedItem = findItemByName(database, field, query);
  const similarItems = options.length === 0 ? findSimilarItems(allOptions, query) : [];
  const newName = parseNewItemName(database, field, query);
  const isNameMissing = wasNameRequested && query.trim() === "";
  const nameError = isNameMissing ? translate("picker.typeNameFirst") : getFieldError(newName);

  // On Android, focusing a field that already has the focus does not raise the keyboard.
  const focusInput = () => {
    inputRef.current?.blur();
    inputRef.current?.focus();
  };

  const selectItem = (id: string) => {
    setQuery("");
    setWasNameRequested(false);
    onSelect(id);
  };

  const commitAndSelect = async (change: Change, id: string) => {
    if (await runSave(() => commitChange(change))) selectItem(id);
  };

  const addOrSelectName = () => {
    if (namedItem?.archived) {
      commitAndSelect(changes.itemRestored({ field, id: namedItem.id }), namedItem.id);
    } else if (namedItem) {
      selectItem(namedItem.id);
    } else if (newName.ok) {
      const item = createItem(field, createId(), newName.value);
      commitAndSelect(changes.itemsAdded({ field, items: [item] }), item.id);
    } else {
      setWasNameRequested(true);
      focusInput();
    }
  };

  const openPasteForm = () => {
    onClose();
    router.navigate({ pathname: "/items/paste", params: { list: FIELD_SPECS[field].list, field } });
  };

  const getRowProps = (item: CatalogueItem): PickerRowProps => ({
    role: isMultiple ? "checkbox" : "radio",
    title: item.name,
    mark: renderItemMark(database, item.id, 26),
    isChecked: selectedIds.includes(item.id),
    onPress: () => selectItem(item.id),
  });

  const emptyHint = allOptions.length === 0 && query === "" && translate("picker.emptyHint");
  const hint = namedItem?.archived
    ? translate("picker.archivedHint", { name: namedItem.name })
    : emptyHint;

  const header = (
    <>
      <PanelTitle title={label} onClose={isMultiple ? undefined : onClose}>
        {actions}
      </PanelTitle>
      {children}
      <TextField
        ref={inputRef}
        icon={SearchIcon}
        label={translate("picker.searchOrName")}
        returnKeyType="done"
        value={query}
        error={namedItem ? undefined : nameError}
        onChangeText={setQuery}
        // While the text still matches other names, the return key only ends the search.
        onSubmitEditing={() =>
          (namedItem || options.length + similarItems.length === 0) && addOrSelectName()
        }
      />
      {failure && <SaveError error={failure.error} />}
      {similarItems.length > 0 && (
        <>
          <AppText variant="detail" tone="secondary">
            {translate("picker.didYouMean")}
          </AppText>
          <RowGroup>
            {similarItems.map((item) => (
              <PickerRow key={item.id} {...getRowProps(item)} />
            ))}
          </RowGroup>
        </>
      )}
      <Button
        variant={options.length + similarItems.length === 0 ? "primary" : "secondary"}
        icon={namedItem?.archived ? ArchiveRestoreIcon : PlusIcon}
        label={translate(namedItem?.archived ? "picker.restore" : "picker.addNew")}
        onPress={addOrSelectName}
      />
      {hint !== false && (
        <AppText variant="detail" tone="secondary">
          {hint}
        </AppText>
      )}
      {emptyHint !== false && (
        <Button
          icon={ClipboardListIcon}
          label={translate("catalogue.paste")}
          onPress={openPasteForm}
        />
      )}
    </>
  );

  return (
    <PickerPanel
      label={label}
      header={header}
      // Inside a modal, Android's `autoFocus` comes before the window can show a keyboard.
      onShow={allOptions.length === 0 ? focusInput : undefined}
      options={options}
      getRowProps={getRowProps}
      onClose={onClose}
    />
  );
};
