import { useState } from "react";
import { Button, SelectRow } from "../../../components";
import { translate } from "../../../i18n";
import { findFieldItem, hasSelectableItems } from "../../../models/entities/catalogue";
import { type ReferenceField, listValueIds } from "../../../models/entities/matchFields";
import { formatItemName } from "../labels";
import { renderItemMark } from "../renderItemMark";
import { useDocuments } from "../storeHooks";
import { ItemPicker } from "./ItemPicker";

interface ItemFieldProps {
  field: ReferenceField;
  label?: string;
  value: string | null;
  /** A required field cannot be cleared, and opens by itself if there is nothing to choose. */
  isRequired?: boolean;
  /** Keeps the row's height, and so the place of what is below it. */
  maxLines?: number;
  onChange: (id: string | null) => void;
}

export const ItemField = ({
  field,
  label: customLabel,
  value,
  isRequired = false,
  maxLines,
  onChange,
}: ItemFieldProps) => {
  const documents = useDocuments();
  const label = customLabel ?? translate(`field.${field}`);
  const item = findFieldItem(documents, field, value);
  const needsFirstItem = isRequired && !item && !hasSelectableItems(documents, field);
  const [isOpen, setIsOpen] = useState(needsFirstItem);
  const requiredPlaceholder = translate(
    needsFirstItem && !isOpen ? "picker.addNew" : "picker.choose",
  );

  const selectItem = (id: string | null) => {
    setIsOpen(false);
    onChange(id);
  };

  return (
    <>
      <SelectRow
        label={label}
        value={item && formatItemName(item)}
        placeholder={isRequired ? requiredPlaceholder : translate("common.notSet")}
        isRequired={isRequired}
        maxLines={maxLines}
        mark={renderItemMark(documents, value)}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ItemPicker
          field={field}
          label={label}
          selectedIds={listValueIds(value)}
          actions={
            !isRequired &&
            value !== null && (
              <Button
                variant="plain"
                label={translate("common.clear")}
                onPress={() => selectItem(null)}
              />
            )
          }
          onSelect={selectItem}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
