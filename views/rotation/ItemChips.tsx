import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Chip, layout } from "../../components";
import { compareItemNames } from "../../models/entities/catalogue";
import type { SingleItemField } from "../../models/entities/matchFields";
import { listPickerOptions } from "../../stats/pickerOptions";
import { renderItemMark } from "../common/renderItemMark";
import { useActivePlayer } from "../common/storeHooks";

interface ItemChipsProps {
  field: SingleItemField;
  label: string;
  selectedIds: readonly string[];
  onToggle: (id: string) => void;
}

// More than the game has stages. The pickers have any others.
const MAX_CHIP_COUNT = 60;

/** Sorted by name, so that each chip is always in the same place. */
export const ItemChips = ({ field, label, selectedIds, onToggle }: ItemChipsProps) => {
  const { database, history } = useActivePlayer();
  const items = useMemo(
    () =>
      listPickerOptions(database, history, field).slice(0, MAX_CHIP_COUNT).sort(compareItemNames),
    [database, history, field],
  );
  if (items.length === 0) return null;
  return (
    <View role="group" aria-label={label} style={layout.stack}>
      <AppText variant="detail" tone="secondary">
        {label}
      </AppText>
      <View style={styles.chips}>
        {items.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            mark={renderItemMark(database, id)}
            isOn={selectedIds.includes(id)}
            keepsWidth
            onPress={() => onToggle(id)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
