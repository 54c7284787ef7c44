import { DAY_MS } from "../../utils/calendar";
import { buildBackup, describeMatches } from "../support/backupBuilder";
import {
  NO_MATCHES,
  ROTATION,
  addItem,
  logMatch,
  openCatalogueItem,
  openPresets,
  openRotation,
  openStatsTab,
} from "./steps";

export const acceptanceScenarios = {
  "1. Fresh install": async (app) => {
    await app.launch();
    await app.expectEnabled("Save", false);
    await app.type("Player 1", "Aoi");
    await app.tap("Save");
    await app.expectChecked("Aoi");
    await app.expectText("No preset");
    await app.expectText(NO_MATCHES);
    await app.expectControl("Win");
    await app.expectControl("Lose");
  },

  "2. Stage is required": async (app) => {
    await app.launch(buildBackup());
    await app.tap("Win");
    await app.expectControl("Add new");
    await app.tap("Cancel");
    await app.expectEnabled("Save", false);
    await addItem(app, "Stage", "Harbor Deck");
    await app.expectSelection("Stage", "Harbor Deck");
    await app.expectEnabled("Save");
  },

  "3. Rotation prefill": async (app) => {
    await app.launch(buildBackup());
    await openRotation(app);
    await addItem(app, "Rule", "Zone Control");
    await addItem(app, "Stage", "Harbor Deck");
    await app.tap("Save");
    await app.tap("Lose");
    await app.tap("Save");
    await app.expectText("Saved");
    await app.expectStoredMatches([
      { outcome: "lose", rule: "Zone Control", stage: "Harbor Deck" },
    ]);
  },

  "4. Undo": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    await logMatch(app, "Win");
    await app.tap("Undo");
    await app.openTab("History");
    await app.expectText(NO_MATCHES);
    await app.expectStoredMatches([]);
  },

  "5. Player separation": async (app) => {
    await app.launch(buildBackup({ players: ["Aoi", "Ren"], matches: describeMatches("WWL") }));
    await app.tap("Ren", "radio");
    await app.openTab("History");
    await app.expectText(NO_MATCHES);
    await app.openTab("Stats");
    await app.expectText("—");
  },

  "6. Preset at startup": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    await openPresets(app);
    await app.tap("Add preset");
    await app.type("Name", "Main");
    await addItem(app, "Weapon", "Roller X");
    await app.tap("Save");
    await app.expectText("Active");
    await app.restart();
    await app.expectText("Roller X");
    await app.tap("Win");
    await app.expectSelection("Weapon", "Roller X");
  },

  "7. Win rate": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    for (const outcome of ["Win", "Win", "Win", "Lose"]) await logMatch(app, outcome);
    await openStatsTab(app, "By Stage");
    await app.expectControl("Harbor Deck: 4 matches, 3 wins, 1 loss, Win rate 75.0%");
    await app.expectText("75.0%");
  },

  "8. Average ignores blanks": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    await logMatch(app, "Win");
    await app.tap("Win");
    await app.tap("More");
    await app.type("Splats", "5");
    await app.tap("Save");
    await app.tap("Lose");
    await app.type("Splats", "9");
    await app.tap("Save");
    await app.openTab("Stats");
    await app.expectText("avg 7.0 (n=2)");
  },

  "9. Archive protection": async (app) => {
    await app.launch(
      buildBackup({
        rotation: ROTATION,
        matches: [{ weapon: "Roller X" }],
        items: [{ weapon: "Brush" }],
      }),
    );
    await openCatalogueItem(app, "Weapons", "Roller X");
    await app.expectControl("Archive");
    await app.expectNoControl("Delete");
    await app.closeSheet("Archive");
    await openStatsTab(app, "By Weapon");
    await app.expectControl(/^Roller X, Archived: 1 match/);
    await app.openTab("Home");
    await app.tap("Win");
    await app.tap("Weapon", "combobox");
    await app.expectControl("Brush", "radio");
    await app.expectNoControl("Roller X", "radio");
  },

  "10. Period filter": async (app) => {
    await app.launch(
      buildBackup({
        matches: [{ outcome: "lose", playedAt: Date.now() - 10 * DAY_MS }, { outcome: "win" }],
      }),
    );
    await app.openTab("Stats");
    await app.expectText("2 matches");
    await app.selectSegment("7 days");
    await app.expectText("1 match");
    await app.expectText("100.0%");
  },

  "11. Bad import": async (app) => {
    await app.launch(buildBackup({ matches: describeMatches("WL") }));
    const valuesBefore = new Map((await app.readStorage()).values);
    await app.openTab("Settings");
    await app.chooseFile("Import backup", '{"schemaVersion": 1, "players": [}');
    await app.expectText("File not recognised");
    app.expect((await app.readStorage()).values).toEqual(valuesBefore);
  },
};
