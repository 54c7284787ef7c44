import { createRecord } from "../../utils/collections";
import { truncateText } from "../../utils/text";
import { type Documents, getPlayerPresets } from "../database";
import { MAX_TEXT_LENGTHS } from "../rules/limits";
import { findFieldItem } from "./catalogue";
import type { Loadout, Player } from "./entities";
import { LOADOUT_FIELDS } from "./matchFields";

/** The weapon and gear of `source`, without its other fields. */
export const getLoadout = (source: Loadout | undefined): Loadout =>
  createRecord(LOADOUT_FIELDS, (field) => source?.[field] ?? null);

const hasSameLoadout = (left: Loadout, right: Loadout) =>
  LOADOUT_FIELDS.every((field) => left[field] === right[field]);

/**
 * The preset that would make `loadout` the player's default: one of theirs, or a new one without
 * an id. Undefined if `loadout` is empty or already the default.
 */
export const suggestPreset = (
  documents: Documents,
  player: Player,
  loadout: Loadout,
): { id?: string; name: string } | undefined => {
  const equalPresets = getPlayerPresets(documents, player.id).filter((preset) =>
    hasSameLoadout(preset, loadout),
  );
  const firstItem = LOADOUT_FIELDS.map((field) =>
    findFieldItem(documents, field, loadout[field]),
  ).find(Boolean);
  if (!firstItem || equalPresets.some((preset) => preset.id === player.activePresetId))
    return undefined;
  return equalPresets[0] ?? { name: truncateText(firstItem.name, MAX_TEXT_LENGTHS.preset) };
};
