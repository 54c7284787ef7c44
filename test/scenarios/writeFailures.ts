import { buildBackup } from "../support/backupBuilder";
import { flattenDatabase, readStoredDatabase } from "../support/databases";
import {
  PICKER_SEARCH,
  ROTATION,
  SAVE_FAILED,
  openCatalogueItem,
  openImportPreview,
  openPresets,
  openRotation,
  pickItem,
} from "./steps";

const DESCRIPTION = {
  players: ["Aoi", "Ren"],
  rotation: ROTATION,
  items: [{ stage: "Harbor Deck" }, { stage: "Pier 9" }],
  presets: [{ name: "Main" }, { name: "Spare" }],
  matches: [{}],
};

const tapAll = async (app, ...names) => {
  for (const name of names) await app.tap(name);
};
const typeName = (app) => app.type("Name", "New name");
const openSetting = async (app, ...names) => {
  await app.openTab("Settings");
  await tapAll(app, ...names);
};
const openRename = async (app) => {
  await openCatalogueItem(app, "Stages", "Harbor Deck");
  await app.closeSheet("Rename");
};

/**
 * Each action lists the steps up to its write, the control that writes, and the stored content that
 * exactly one such change leaves.
 */
const ACTIONS = {
  "Quick Entry": {
    steps: [(app) => app.tap("Lose")],
    expected: { matches: [{}, { outcome: "lose" }] },
  },
  "hold to save": {
    write: (app) => app.hold("Lose"),
    expected: { matches: [{}, { outcome: "lose" }] },
  },
  "Match Edit": {
    steps: [(app) => app.tap(/^Win:/), (app) => app.tap("Lose", "radio")],
    expected: { matches: [{ outcome: "lose" }] },
  },
  "deleting a match": {
    steps: [(app) => tapAll(app, /^Win:/, "Delete")],
    button: "Delete",
    expected: { matches: [] },
  },
  Rotation: {
    steps: [openRotation, (app) => pickItem(app, "Second stage", "Pier 9")],
    getExpected: ({ stages }) => ({ currentSetups: [{ secondStageId: stages[1].id }] }),
  },
  "Add new in a picker": {
    steps: [
      (app) => app.tap("Win"),
      (app) => app.tap("Weapon", "combobox"),
      (app) => app.type(PICKER_SEARCH, "Brush"),
    ],
    button: "Add new",
    expected: { weapons: [{ name: "Brush" }] },
  },
  "switching player": {
    write: (app) => app.tap("Ren", "radio"),
    getExpected: ({ players }) => ({ appState: { activePlayerId: players[1].id } }),
  },
  "adding a preset": {
    steps: [openPresets, (app) => tapAll(app, "Add preset"), typeName],
    expected: { presets: [{}, {}, { name: "New name" }] },
  },
  "activating a preset": {
    steps: [openPresets],
    button: "Set active",
    getExpected: ({ presets }) => ({ players: [{ activePresetId: presets[1].id }, {}] }),
  },
  "deleting a preset": {
    steps: [openPresets, (app) => tapAll(app, "Edit Spare", "Delete")],
    button: "Delete",
    expected: { presets: [{ name: "Main" }] },
  },
  "adding an item": {
    steps: [(app) => openCatalogueItem(app, "Weapons", "Add new"), typeName],
    expected: { weapons: [{ name: "New name" }] },
  },
  "pasting a list": {
    steps: [
      (app) => openCatalogueItem(app, "Weapons", "Paste a list"),
      (app) => app.type("Names, one on each line", "A\nB"),
    ],
    expected: { weapons: [{ name: "A" }, { name: "B" }] },
  },
  "renaming an item": {
    steps: [openRename, typeName],
    expected: { stages: [{ name: "New name" }, {}] },
  },
  "merging an item": {
    steps: [openRename, (app) => app.tap("Merge into…"), (app) => app.tap("Pier 9", "radio")],
    button: "Merge",
    getExpected: ({ stages }) => ({ matches: [{ stageId: stages[1].id }] }),
  },
  "archiving an item": {
    steps: [(app) => openCatalogueItem(app, "Stages", "Pier 9")],
    button: "Archive",
    expected: { stages: [{ archived: false }, { archived: true }] },
  },
  "deleting an item": {
    steps: [
      (app) => openCatalogueItem(app, "Stages", "Pier 9"),
      (app) => app.tap("Delete"),
      (app) => app.expectNoControl("Archive"),
    ],
    button: "Delete",
    expected: { stages: [{ name: "Harbor Deck" }] },
  },
  "adding a player": {
    steps: [(app) => openSetting(app, "Add player 3"), typeName],
    expected: { players: [{}, {}, { name: "New name" }] },
  },
  "removing a player": {
    steps: [(app) => openSetting(app, "Ren", "Remove player")],
    button: "Remove",
    expected: { players: [{ name: "Aoi" }] },
  },
  "importing a backup": {
    steps: [openSetting, (app) => app.chooseFile("Import backup", JSON.stringify(buildBackup()))],
    button: "Import",
    expected: { players: [{}], matches: [] },
  },
  "importing a CSV file": {
    steps: [(app) => openImportPreview(app, "result,stage,date\nlose,Pier 9,2026-03-14")],
    button: "Add 1 match",
    expected: { matches: [{ outcome: "lose" }, {}] },
  },
  "Delete all data": {
    steps: [(app) => openSetting(app, "Delete all data")],
    button: "Delete all data",
    expected: { players: [], matches: [] },
  },
  "Player setup": {
    steps: [
      (app) => openSetting(app, "Delete all data"),
      (app) => app.closeSheet("Delete all data"),
      (app) => app.type("Player 1", "Ren"),
    ],
    expected: { players: [{ name: "Ren" }] },
  },
};

const createScenario =
  ({
    steps = [],
    button = "Save",
    write = (app) => app.tap(button),
    expected = undefined,
    getExpected = () => expected,
  }) =>
  async (app) => {
    const readContent = async () =>
      flattenDatabase(await readStoredDatabase(await app.readStorage()));
    await app.launch(buildBackup(DESCRIPTION));
    for (const runStep of steps) await runStep(app);
    const contentBefore = await readContent();

    await app.setWritesFailing(true);
    await write(app);
    await app.expectText(SAVE_FAILED);
    app.expect(await readContent()).toEqual(contentBefore);

    await app.setWritesFailing(false);
    await write(app);
    await app.expectNoText(SAVE_FAILED);
    await app.expectNoControl("Saving", "progressbar");
    app.expect(await readContent()).toMatchObject(getExpected(contentBefore));
  };

export const writeFailureScenarios = Object.fromEntries(
  Object.entries(ACTIONS).map(([name, action]) => [
    `${name} reports the failure, and a retry makes one change`,
    createScenario(action),
  ]),
);
