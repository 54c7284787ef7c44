import { createRecord } from "../utils/collections";
import { truncateText } from "../utils/text";
import { findFieldItem } from "./catalogue";
import { type Documents, getPlayerPresets } from "./database";
import { LOADOUT_FIELDS, type Loadout } from "./entities";
import { MAX_TEXT_LENGTHS } from "./limits";

/** The weapon and gear of `source`, without its other fields. */
export const getLoadout = (source: Loadout | undefined): Loadout =>
  createRecord(LOADOUT_FIELDS, (field) => source?.[field] ?? null);

/** The name for a new preset of `loadout`, unless it is empty or the player already has it. */
export const suggestPresetName = (documents: Documents, playerId: string, loadout: Loadout) => {
  const isSaved = getPlayerPresets(documents, playerId).some((preset) =>
    LOADOUT_FIELDS.every((field) => preset[field] === loadout[field]),
  );
  const firstItem = LOADOUT_FIELDS.map((field) =>
    findFieldItem(documents, field, loadout[field]),
  ).find(Boolean);
  return isSaved || !firstItem ? undefined : truncateText(firstItem.name, MAX_TEXT_LENGTHS.preset);
};
