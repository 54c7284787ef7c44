import { buildBackup } from "../support/backupBuilder";
import { NO_MATCHES, PICKER_SEARCH, ROTATION, addItem, logMatch, pickItem } from "./steps";

const openQuickEntry = async (app, description = {}) => {
  await app.launch(buildBackup({ rotation: ROTATION, ...description }));
  await app.tap("Win");
};

export const matchFormScenarios = {
  "a change applies to that match alone": async (app) => {
    await openQuickEntry(app, { items: [{ stage: "Kelp Market" }] });
    await app.tap("Lose", "radio");
    await pickItem(app, "Stage", "Kelp Market");
    await app.tap("Save");
    await logMatch(app, "Win");
    await app.expectStoredMatches([
      { outcome: "lose", stage: "Kelp Market" },
      { stage: "Harbor Deck" },
    ]);
  },

  "leading zeros and full-width digits are read, and a blank is not 0": async (app) => {
    await openQuickEntry(app);
    await app.tap("More");
    await app.type("Splats", "07");
    await app.type("Deaths", "１２");
    await app.tap("Save");
    await app.expectStoredMatches([{ splats: 7, deaths: 12, assists: null }]);
  },

  "an invalid number blocks Save, and its error stays when More is closed": async (app) => {
    await openQuickEntry(app);
    await app.tap("More");
    await app.type("Splats", "100");
    await app.tap("More");
    await app.expectText("Splats: Enter a whole number from 0 to 99");
    await app.expectEnabled("Save", false);
  },

  "More stays open after a restart, without the last numbers": async (app) => {
    await openQuickEntry(app);
    await app.tap("More");
    await app.type("Splats", "5");
    await app.tap("Save");
    await app.expectText("Saved");
    await app.restart();
    await app.tap("Win");
    await app.expectInput("Splats", "");
  },

  "leaving a changed form asks first, and can be cancelled": async (app) => {
    await openQuickEntry(app);
    await app.tap("Lose", "radio");
    await app.tap("Close");
    await app.closeSheet("Keep editing");
    await app.expectChecked("Lose");
  },

  "discarding a form saves nothing": async (app) => {
    await openQuickEntry(app);
    await app.tap("Lose", "radio");
    await app.tap("Close");
    await app.closeSheet("Discard");
    await app.expectText(NO_MATCHES);
  },

  "Add new selects the item that already has the name": async (app) => {
    await openQuickEntry(app, { items: [{ stage: "Kelp Market" }] });
    await addItem(app, "Stage", " ｋｅｌｐ  market");
    await app.expectSelection("Stage", "Kelp Market");
  },

  "a picker offers to restore an archived name": async (app) => {
    await openQuickEntry(app, { items: [{ weapon: "Brush" }], archived: ["Brush"] });
    await app.tap("Weapon", "combobox");
    await app.type(PICKER_SEARCH, "brush");
    await app.tap("Restore");
    await app.expectSelection("Weapon", "Brush");
  },

  "hiragana finds katakana in a picker": async (app) => {
    await openQuickEntry(app, { items: [{ weapon: "ローラー" }, { weapon: "Brush" }] });
    await app.tap("Weapon", "combobox");
    await app.type(PICKER_SEARCH, "ろーら");
    await app.expectNoControl("Brush", "radio");
    await app.expectControl("ローラー", "radio");
  },

  "an optional field can be cleared": async (app) => {
    await openQuickEntry(app);
    await app.tap("Rule", "combobox");
    await app.tap("Clear");
    await app.tap("Save");
    await app.expectStoredMatches([{ rule: null }]);
  },

  "an archived default stays as the field's marked value": async (app) => {
    await openQuickEntry(app, { archived: ["Harbor Deck"] });
    await app.expectSelection("Stage", "Harbor Deck (Archived)");
    await app.expectEnabled("Save");
  },

  "a name typed with a curly apostrophe selects the one with a straight apostrophe": async (
    app,
  ) => {
    await openQuickEntry(app, { items: [{ stage: "Um'ami Ruins" }] });
    await addItem(app, "Stage", "Um’ami Ruins");
    await app.expectSelection("Stage", "Um'ami Ruins");
  },

  "Match Edit keeps the time and applies no defaults": async (app) => {
    const playedAt = Date.UTC(2026, 0, 2, 3, 4, 5, 678);
    await app.launch(
      buildBackup({
        rotation: ROTATION,
        presets: [{ name: "Main", weapon: "Roller X" }],
        matches: [{ playedAt, stage: "Pier 9" }],
      }),
    );
    await app.tap(/^Win: Pier 9/);
    await app.tap("Lose", "radio");
    await app.tap("Save");
    await app.expectStoredMatches([
      { outcome: "lose", playedAt, stage: "Pier 9", rule: null, weapon: null },
    ]);
  },

  "Match Edit moves a match to another player": async (app) => {
    await app.launch(buildBackup({ players: ["Aoi", "Ren"], matches: [{}] }));
    await app.tap(/^Win: Harbor Deck/);
    await app.tap("Ren", "radio");
    await app.tap("Save");
    await app.expectStoredMatches([{ player: "Ren" }]);
  },

  "a deleted match leaves History": async (app) => {
    await app.launch(buildBackup({ matches: [{}] }));
    await app.openTab("History");
    await app.tap(/^Win: Harbor Deck/);
    await app.tap("Delete");
    await app.closeSheet("Delete");
    await app.expectText(NO_MATCHES);
  },
};
