import type { Player, PlayerSlot } from "./entities";
import { MAX_TEXT_LENGTHS } from "./limits";
import { parseName } from "./validation";

export const parsePlayerName = (text: string) => parseName(text, MAX_TEXT_LENGTHS.player);

export const createPlayer = (id: string, slot: PlayerSlot, name: string): Player => ({
  id,
  slot,
  name,
  activePresetId: null,
  createdAt: Date.now(),
});
