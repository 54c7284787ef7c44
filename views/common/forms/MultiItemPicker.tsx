import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Chip,
  ErrorMessage,
  MIN_TARGET_SIZE,
  XIcon,
  layout,
  usePalette,
} from "../../../components";
import { translate } from "../../../i18n";
import { FIELD_SPECS, type MultiItemField } from "../../../models/entities/matchFields";
import { toggleItem } from "../../../utils/collections";
import { describeInputError, listReferenceNames } from "../labels";
import { useDatabase } from "../storeHooks";
import { ItemPicker } from "./ItemPicker";

export interface MultiItemProps {
  field: MultiItemField;
  ids: readonly string[];
  onChange: (ids: readonly string[]) => void;
}

/** A picker that stays open. A tap on a chosen item's chip removes it. */
export const MultiItemPicker = ({
  field,
  ids,
  onChange,
  onClose,
}: MultiItemProps & { onClose: () => void }) => {
  const palette = usePalette();
  const database = useDatabase();
  const [wasRefused, setWasRefused] = useState(false);
  const { maxCount, allowsDuplicates } = FIELD_SPECS[field];

  const changeIds = (nextIds: string[]) => {
    setWasRefused(nextIds.length > maxCount);
    if (nextIds.length <= maxCount) onChange(nextIds);
  };

  return (
    <ItemPicker
      field={field}
      label={translate(`field.${field}`)}
      selectedIds={ids}
      isMultiple
      actions={<Button variant="plain" label={translate("common.done")} onPress={onClose} />}
      onSelect={(id) => changeIds(allowsDuplicates ? [...ids, id] : toggleItem(ids, id))}
      onClose={onClose}
    >
      {/* One line of constant height, so that the options stay in place. */}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[layout.row, styles.chips]}
      >
        <AppText
          variant="detail"
          tone="secondary"
          style={layout.tabularFigures}
        >{`${ids.length} / ${maxCount}`}</AppText>
        {listReferenceNames(database, field, ids).map((name, index) => (
          <Chip
            key={`${ids.length}:${index}`}
            label={name}
            aria-label={translate("picker.remove", { name })}
            isOn
            mark={<XIcon size={14} color={palette.accent} />}
            onPress={() => changeIds(ids.filter((_, otherIndex) => otherIndex !== index))}
          />
        ))}
      </ScrollView>
      {wasRefused && (
        <ErrorMessage message={describeInputError({ code: "tooMany", max: maxCount })} />
      )}
    </ItemPicker>
  );
};

const styles = StyleSheet.create({
  chips: { minHeight: MIN_TARGET_SIZE },
});
