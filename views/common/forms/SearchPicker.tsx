import { useMemo, useState } from "react";
import { AppText, PickerPanel, SearchIcon, TextField } from "../../../components";
import { translate } from "../../../i18n";
import { normalizeSearchText } from "../../../utils/text";
import { PanelTitle } from "../sheets/PanelTitle";

export interface PickerOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
}

interface SearchPickerProps<Value> {
  label: string;
  options: PickerOption<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A picker over fixed options, without "Add new". */
export const SearchPicker = <Value,>({
  label,
  options,
  selectedValue,
  onSelect,
  onClose,
}: SearchPickerProps<Value>) => {
  const [query, setQuery] = useState("");
  const searchKeys = useMemo(
    () => options.map((option) => normalizeSearchText(option.title)),
    [options],
  );
  const foundOptions = useMemo(() => {
    const queryKey = normalizeSearchText(query);
    return options.filter((_, index) => searchKeys[index].includes(queryKey));
  }, [options, searchKeys, query]);

  return (
    <PickerPanel
      label={label}
      header={
        <>
          <PanelTitle title={label} onClose={onClose} />
          <TextField
            icon={SearchIcon}
            label={translate("common.search")}
            value={query}
            onChangeText={setQuery}
          />
          {foundOptions.length === 0 && (
            <AppText tone="secondary">{translate("common.noSearchResults", { query })}</AppText>
          )}
        </>
      }
      options={foundOptions}
      getRowProps={({ value, title, subtitle }) => ({
        role: "radio",
        title,
        subtitle,
        isChecked: value === selectedValue,
        onPress: () => {
          onClose();
          onSelect(value);
        },
      })}
      onClose={onClose}
    />
  );
};
