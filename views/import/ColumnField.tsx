import { useState } from "react";
import { SelectRow } from "../../components";
import { translate } from "../../i18n";
import { REQUIRED_TABLE_FIELDS, type TableField } from "../../transfer/tables/headings";
import type { TableLayout } from "../../transfer/tables/table";
import { memoizeByReference } from "../../utils/memoize";
import { createExcerpt } from "../../utils/text";
import { type PickerOption, SearchPicker } from "../common/forms/SearchPicker";

interface ColumnFieldProps {
  table: TableLayout;
  field: TableField;
  column: number | undefined;
  onChange: (column: number | undefined) => void;
}

const getColumnName = (table: TableLayout, column: number) =>
  createExcerpt(table.headings[column]) || translate("import.column", { number: column + 1 });

const listColumnOptions = memoizeByReference(
  (table: TableLayout): PickerOption<number | undefined>[] => [
    { value: undefined, title: translate("import.noColumn") },
    ...table.examples.map((example, column) => ({
      value: column,
      title: getColumnName(table, column),
      subtitle: createExcerpt(example),
    })),
  ],
);

export const ColumnField = ({ table, field, column, onChange }: ColumnFieldProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const label = translate(`field.${field}`);
  const isRequired = REQUIRED_TABLE_FIELDS.includes(field);
  return (
    <>
      <SelectRow
        label={label}
        value={column === undefined ? undefined : getColumnName(table, column)}
        placeholder={translate(isRequired ? "picker.choose" : "import.noColumn")}
        isRequired={isRequired}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchPicker
          label={label}
          options={listColumnOptions(table)}
          selectedValue={column}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
