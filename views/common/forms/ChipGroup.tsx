import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { AppText, Chip, layout } from "../../../components";

interface ChipGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; mark?: ReactNode }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** Keeps many options on one line. */
  scrolls?: boolean;
}

/** A labelled choice of one among a few options. */
export const ChipGroup = <Value,>({
  label,
  options,
  selectedValue,
  onSelect,
  scrolls,
}: ChipGroupProps<Value>) => {
  const chips = (
    <View role="radiogroup" aria-label={label} style={scrolls ? layout.row : layout.wrappingRow}>
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          wrapsLabel
          label={option.label}
          mark={option.mark}
          isOn={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
  return (
    <View style={layout.stack}>
      <AppText variant="detail" tone="secondary">
        {label}
      </AppText>
      {scrolls ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </View>
  );
};
