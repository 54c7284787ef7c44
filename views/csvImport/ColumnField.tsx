import { useState } from "react";
import { SelectRow } from "../../components";
import { translate } from "../../i18n";
import { type CsvField, REQUIRED_CSV_FIELDS } from "../../transfer/csv/headings";
import type { CsvSource } from "../../transfer/csv/openCsv";
import { memoizeByReference } from "../../utils/memoize";
import { createExcerpt } from "../../utils/text";
import { type PickerOption, SearchPicker } from "../common/forms/SearchPicker";

interface ColumnFieldProps {
  source: CsvSource;
  field: CsvField;
  column: number | undefined;
  onChange: (column: number | undefined) => void;
}

const getColumnName = (source: CsvSource, column: number) =>
  createExcerpt(source.headings[column]) || translate("csv.column", { number: column + 1 });

const listColumnOptions = memoizeByReference(
  (source: CsvSource): PickerOption<number | undefined>[] => [
    { value: undefined, title: translate("csv.noColumn") },
    ...source.examples.map((example, column) => ({
      value: column,
      title: getColumnName(source, column),
      subtitle: createExcerpt(example),
    })),
  ],
);

export const ColumnField = ({ source, field, column, onChange }: ColumnFieldProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const label = translate(`field.${field}`);
  const isRequired = REQUIRED_CSV_FIELDS.includes(field);
  return (
    <>
      <SelectRow
        label={label}
        value={column === undefined ? undefined : getColumnName(source, column)}
        placeholder={translate(isRequired ? "picker.choose" : "csv.noColumn")}
        isRequired={isRequired}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchPicker
          label={label}
          options={listColumnOptions(source)}
          selectedValue={column}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
