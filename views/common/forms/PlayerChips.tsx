import { InkBlot, PLAYER_COLORS } from "../../../components";
import { translate } from "../../../i18n";
import type { Player } from "../../../models/entities/entities";
import { ChipGroup } from "./ChipGroup";

interface PlayerChipsProps {
  players: Player[];
  playerId: string | undefined;
  onSelect: (playerId: string) => void;
}

/** Renders nothing if there is only one player. */
export const PlayerChips = ({ players, playerId, onSelect }: PlayerChipsProps) =>
  players.length > 1 && (
    <ChipGroup
      label={translate("field.player")}
      options={players.map((player) => ({
        value: player.id,
        label: player.name,
        mark: <InkBlot size={20} color={PLAYER_COLORS[player.slot]} />,
      }))}
      selectedValue={playerId}
      onSelect={onSelect}
    />
  );
