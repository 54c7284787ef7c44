import { type Result, createFailure } from "../../utils/result";
import { normalizeName } from "../../utils/text";
import { MAX_TEXT_LENGTHS } from "../rules/limits";
import { type InputError, parseName } from "../rules/validation";
import type { Player, PlayerSlot } from "./entities";

export const parsePlayerName = (text: string, otherNames: string[]): Result<string, InputError> => {
  const name = parseName(text, MAX_TEXT_LENGTHS.player);
  const isDuplicate = name.ok && otherNames.map(normalizeName).includes(normalizeName(text));
  return isDuplicate ? createFailure({ code: "duplicatePlayer" }) : name;
};

export const createPlayer = (id: string, slot: PlayerSlot, name: string): Player => ({
  id,
  slot,
  name,
  activePresetId: null,
  trackedFields: [],
  createdAt: Date.now(),
});
