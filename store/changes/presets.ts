import type { PayloadAction } from "@reduxjs/toolkit";
import { type Database, getPlayerPresets } from "../../models/database";
import type { Preset } from "../../models/entities/entities";
import { requirePlayer } from "./players";

const upsertPreset = (draft: Database, preset: Preset) => {
  const index = draft.presets.findIndex((other) => other.id === preset.id);
  if (index >= 0) draft.presets[index] = preset;
  else draft.presets.push(preset);
};

export const saveActivePreset = (draft: Database, preset: Preset) => {
  upsertPreset(draft, preset);
  requirePlayer(draft, preset.playerId).activePresetId = preset.id;
};

export const presetReducers = {
  /** Adds `preset`, or replaces the one with its id. A player's first preset becomes active. */
  presetSaved(draft: Database, { payload: preset }: PayloadAction<Preset>) {
    if (getPlayerPresets(draft, preset.playerId).length > 0) upsertPreset(draft, preset);
    else saveActivePreset(draft, preset);
  },

  activePresetSaved(draft: Database, { payload: preset }: PayloadAction<Preset>) {
    saveActivePreset(draft, preset);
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
