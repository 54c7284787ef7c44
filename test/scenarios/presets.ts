import { buildBackup } from "../support/backupBuilder";
import { readStoredDatabase } from "../support/databases";
import { ROTATION, addItem, openPresets, pickItem } from "./steps";

const PRESETS = [
  { name: "Main", weapon: "Roller X" },
  { name: "Backline", weapon: "Longshot" },
];

export const presetScenarios = {
  "Set active returns to Home with that loadout": async (app) => {
    await app.launch(buildBackup({ presets: PRESETS }));
    await openPresets(app);
    await app.tap("Set active");
    await app.expectControl("Win");
    await app.expectText("Longshot");
  },

  "deleting the active preset leaves No preset": async (app) => {
    await app.launch(buildBackup({ presets: PRESETS }));
    await openPresets(app);
    await app.tap("Edit Main");
    await app.tap("Delete");
    await app.closeSheet("Delete");
    await app.tap("Back");
    await app.expectText("No preset");
  },

  "editing a preset leaves past matches unchanged": async (app) => {
    await app.launch(buildBackup({ presets: PRESETS, matches: [{ weapon: "Roller X" }] }));
    await openPresets(app);
    await app.tap("Edit Main");
    await addItem(app, "Weapon", "Brush");
    await app.tap("Save");
    await app.expectControl("Edit Main");
    await app.expectText("Brush");
    await app.expectStoredMatches([{ weapon: "Roller X" }]);
  },

  "a new loadout is kept as the active preset, under a shortened name": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION, presets: PRESETS }));
    await app.tap("Win");
    await addItem(app, "Weapon", "Anniversary Custom Longshot");
    await app.tap("Keep as my active preset", "checkbox");
    await app.tap("Save");
    await openPresets(app);
    await app.expectText("Anniversary Custom…");
    await app.tap("Back");
    await app.tap("Win");
    await app.expectSelection("Weapon", "Anniversary Custom Longshot");
  },

  "keeping the loadout of an inactive preset activates that preset": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION, presets: PRESETS }));
    await app.tap("Win");
    await pickItem(app, "Weapon", "Longshot");
    await app.tap("Keep as my active preset", "checkbox");
    await app.tap("Save");
    await app.expectText("Saved");
    const { players, presets } = await readStoredDatabase(await app.readStorage());
    app
      .expect(presets)
      .toMatchObject([{ name: "Main" }, { name: "Backline", id: players[0].activePresetId }]);
  },

  "the active preset's loadout is not offered again": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION, presets: PRESETS }));
    await app.tap("Win");
    await app.expectSelection("Weapon", "Roller X");
    await app.expectNoControl("Keep as my active preset", "checkbox");
  },
};
