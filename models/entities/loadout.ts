import { createRecord } from "../../utils/collections";
import { type Result, createFailure } from "../../utils/result";
import { normalizeName, truncateText } from "../../utils/text";
import { type Documents, getPlayerPresets } from "../database";
import { MAX_TEXT_LENGTHS } from "../rules/limits";
import { type InputError, parseName } from "../rules/validation";
import { type Catalogue, findFieldItem } from "./catalogue";
import type { Loadout, Player, Preset } from "./entities";
import { LOADOUT_FIELDS } from "./matchFields";

/** The weapon and gear of `source`, without its other fields. */
export const getLoadout = (source: Loadout | undefined): Loadout =>
  createRecord(LOADOUT_FIELDS, (field) => source?.[field] ?? null);

const hasSameLoadout = (left: Loadout, right: Loadout) =>
  LOADOUT_FIELDS.every((field) => left[field] === right[field]);

const isPresetNameTaken = (presets: Preset[], name: string) =>
  presets.some((preset) => normalizeName(preset.name) === normalizeName(name));

export const parsePresetName = (
  text: string,
  otherPresets: Preset[],
): Result<string, InputError> =>
  isPresetNameTaken(otherPresets, text)
    ? createFailure({ code: "duplicateName" })
    : parseName(text, MAX_TEXT_LENGTHS.preset);

/** The name of the weapon, or else of the first gear, with a number if it is taken. */
export const suggestPresetName = (
  catalogue: Catalogue,
  loadout: Loadout,
  otherPresets: Preset[],
): string | undefined => {
  const item = LOADOUT_FIELDS.map((field) => findFieldItem(catalogue, field, loadout[field])).find(
    Boolean,
  );
  if (!item) return undefined;
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? "" : ` ${number}`;
    const name = truncateText(item.name, MAX_TEXT_LENGTHS.preset - suffix.length) + suffix;
    if (!isPresetNameTaken(otherPresets, name)) return name;
  }
};

/**
 * The preset that would make `loadout` the player's default: one of theirs, or a new one without
 * an id. Undefined if `loadout` is empty or already the default.
 */
export const suggestPreset = (
  documents: Documents,
  player: Player,
  loadout: Loadout,
): { id?: string; name: string } | undefined => {
  const presets = getPlayerPresets(documents, player.id);
  const equalPresets = presets.filter((preset) => hasSameLoadout(preset, loadout));
  if (equalPresets.some((preset) => preset.id === player.activePresetId)) return undefined;
  const name = suggestPresetName(documents, loadout, presets);
  return name === undefined ? undefined : (equalPresets[0] ?? { name });
};
