import type { ReactNode } from "react";
import { ChoiceRow, RowGroup, Sheet } from "../../../components";
import type { PickerOption } from "../forms/SearchPicker";
import { PanelTitle } from "./PanelTitle";

interface ChoiceSheetProps<Value> {
  title: string;
  options: PickerOption<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Shown above the options. */
  children?: ReactNode;
}

/** A choice of one among a few options. */
export const ChoiceSheet = <Value,>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: ChoiceSheetProps<Value>) => (
  <Sheet label={title} onClose={onClose}>
    <PanelTitle title={title} onClose={onClose} />
    {children}
    <RowGroup>
      {options.map(({ value, ...texts }) => (
        <ChoiceRow
          key={texts.title}
          role="radio"
          {...texts}
          isChecked={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </RowGroup>
  </Sheet>
);
