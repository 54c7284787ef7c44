import { ScrollView, StyleSheet, View } from "react-native";
import { Chip, SPACING, layout, useGutter, useIsLargeText } from "../../components";
import { translate } from "../../i18n";
import type { Player } from "../../models/entities";

interface PlayerSwitcherProps {
  players: Player[];
  activePlayerId: string;
  onSelect: (playerId: string) => void;
}

export const PlayerSwitcher = ({ players, activePlayerId, onSelect }: PlayerSwitcherProps) => {
  const gutter = useGutter();
  const isLargeText = useIsLargeText();
  const chips = (
    <View
      role="radiogroup"
      aria-label={translate("field.player")}
      style={[layout.row, styles.chips, { paddingHorizontal: gutter }]}
    >
      {players.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isOn={id === activePlayerId}
          onPress={() => id !== activePlayerId && onSelect(id)}
          style={styles.chip}
        />
      ))}
    </View>
  );
  return isLargeText ? (
    <ScrollView horizontal style={styles.scroller}>
      {chips}
    </ScrollView>
  ) : (
    chips
  );
};

const styles = StyleSheet.create({
  chips: { paddingVertical: SPACING.small },
  chip: { flexShrink: 1, minWidth: 72 },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
