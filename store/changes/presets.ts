import type { PayloadAction } from "@reduxjs/toolkit";
import { type Database, getPlayerPresets } from "../../models/database";
import type { Preset } from "../../models/entities";
import { requirePlayer } from "./players";

export const addActivePreset = (draft: Database, preset: Preset) => {
  draft.presets.push(preset);
  requirePlayer(draft, preset.playerId).activePresetId = preset.id;
};

export const presetReducers = {
  /** Adds `preset`, or replaces the one with its id. A player's first preset becomes active. */
  presetSaved(draft: Database, { payload: preset }: PayloadAction<Preset>) {
    const index = draft.presets.findIndex((other) => other.id === preset.id);
    if (index >= 0) draft.presets[index] = preset;
    else if (getPlayerPresets(draft, preset.playerId).length > 0) draft.presets.push(preset);
    else addActivePreset(draft, preset);
  },

  presetActivated(draft: Database, { payload }: PayloadAction<Pick<Preset, "id" | "playerId">>) {
    requirePlayer(draft, payload.playerId).activePresetId = payload.id;
  },

  presetDeleted(draft: Database, { payload: presetId }: PayloadAction<string>) {
    draft.presets = draft.presets.filter((preset) => preset.id !== presetId);
    for (const player of draft.players) {
      if (player.activePresetId === presetId) player.activePresetId = null;
    }
  },
};
