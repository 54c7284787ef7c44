import { ScrollView, StyleSheet, View } from "react-native";
import {
  Chip,
  InkBlot,
  PALETTES,
  PLAYER_COLORS,
  SPACING,
  estimateTextWidth,
  layout,
  typography,
  useGutter,
  useIsLargeText,
  useWindowSize,
} from "../../components";
import { translate } from "../../i18n";
import type { Player } from "../../models/entities/entities";
import { elideSharedPrefixes } from "../../utils/text";

interface PlayerSwitcherProps {
  players: Player[];
  activePlayerId: string;
  onSelect: (playerId: string) => void;
}

// A chip's padding and blot, and the gap after it.
const CHIP_MARGIN_WIDTH = 50;

/** The active player's name is always whole. The others give up what they share with a neighbour. */
export const PlayerSwitcher = ({ players, activePlayerId, onSelect }: PlayerSwitcherProps) => {
  const gutter = useGutter();
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowSize();
  const names = players.map((player) => player.name);
  const fullWidth =
    estimateTextWidth(names.join(""), typography.label.fontSize * fontScale) +
    names.length * CHIP_MARGIN_WIDTH;
  const labels =
    isLargeText || fullWidth <= width - 2 * gutter ? names : elideSharedPrefixes(names);

  const chips = (
    <View
      role="radiogroup"
      aria-label={translate("field.player")}
      style={[layout.row, styles.chips, { paddingHorizontal: gutter }]}
    >
      {players.map(({ id, name, slot }, index) => {
        const isActive = id === activePlayerId;
        return (
          <Chip
            key={id}
            role="radio"
            label={isActive ? name : labels[index]}
            aria-label={name}
            isOn={isActive}
            onColor={PLAYER_COLORS[slot]}
            mark={
              <InkBlot size={16} color={isActive ? PALETTES.light.onInk : PLAYER_COLORS[slot]} />
            }
            wrapsLabel={isActive}
            onPress={() => onSelect(id)}
            style={[
              isActive ? layout.shrink : styles.inactiveChip,
              { maxWidth: width - 2 * gutter },
            ]}
          />
        );
      })}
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
  inactiveChip: { flexShrink: 1000, minWidth: 76 },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
