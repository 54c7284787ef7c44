import { DAY_MS, MINUTE_MS } from "../../utils/calendar";
import { buildBackup, describeMatches } from "../support/backupBuilder";
import { ROTATION, SAVE_FAILED, addItem, logMatch, openRotation, pickItem } from "./steps";

export const loggingScenarios = {
  "a second stage gets its own pair of buttons": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    await openRotation(app);
    await addItem(app, "Second stage", "Kelp Market");
    await app.tap("Save");
    await logMatch(app, "Win, Kelp Market");
    await logMatch(app, "Lose, Harbor Deck");
    await app.expectStoredMatches([
      { outcome: "win", stage: "Kelp Market" },
      { outcome: "lose", stage: "Harbor Deck" },
    ]);
  },

  "a rotation cannot have the same stage twice": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    await openRotation(app);
    await pickItem(app, "Second stage", "Harbor Deck");
    await app.expectText("Choose two different stages");
    await app.expectEnabled("Save", false);
  },

  "holding a button saves with the defaults": async (app) => {
    await app.launch(
      buildBackup({ rotation: ROTATION, presets: [{ name: "Main", weapon: "Roller X" }] }),
    );
    await app.hold("Lose");
    await app.expectControl("Undo");
    await app.expectStoredMatches([{ outcome: "lose", ...ROTATION, weapon: "Roller X" }]);
  },

  "holding a button without a stage opens Quick Entry": async (app) => {
    await app.launch(buildBackup({ items: [{ stage: "Harbor Deck" }] }));
    await app.hold("Win");
    await app.expectText("Quick Entry");
    await app.expectStoredMatches([]);
  },

  "the error of a failed hold is gone after the next save": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    await app.setWritesFailing(true);
    await app.hold("Win");
    await app.expectText(SAVE_FAILED);
    await app.setWritesFailing(false);
    await logMatch(app, "Win");
    await app.expectText("Saved");
    await app.expectNoText(SAVE_FAILED);
  },

  "Undo after two saves deletes only the second": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    await logMatch(app, "Win");
    await logMatch(app, "Lose");
    await app.tap("Undo");
    await app.expectStoredMatches([{ outcome: "win" }]);
  },

  "the toast outlives navigation": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    await logMatch(app, "Win");
    await app.openTab("History");
    await app.tap("Undo");
    await app.expectStoredMatches([]);
  },

  "the toast names its match": async (app) => {
    await app.launch(buildBackup({ players: ["Aoi", "Ben"], rotation: ROTATION }));
    await app.hold("Lose");
    await app.expectText("Lose · Harbor Deck · Aoi");
  },

  "a failed Undo can be retried after the timeout": async (app) => {
    await app.setClock(Date.now());
    await app.launch(buildBackup({ rotation: ROTATION }));
    await logMatch(app, "Win");
    await app.expectText("Saved");
    await app.setWritesFailing(true);
    await app.tap("Undo");
    await app.expectText(SAVE_FAILED);
    await app.advanceClock(10_000);
    await app.setWritesFailing(false);
    await app.tap("Undo");
    await app.expectStoredMatches([]);
  },

  "Home shows the play session's streak": async (app) => {
    await app.launch(buildBackup({ matches: describeMatches("LWWW") }));
    await app.expectText("3 wins in a row");
  },

  "the play session ends after a gap of over 60 minutes": async (app) => {
    await app.setClock(Date.now());
    await app.launch(buildBackup({ matches: describeMatches("WW") }));
    await app.expectText("2 wins in a row");
    await app.advanceClock(62 * MINUTE_MS);
    await app.expectNoText("2 wins in a row");
  },

  "today's record starts again on the next day": async (app) => {
    await app.setClock(Date.now());
    await app.launch(buildBackup({ matches: describeMatches("WW") }));
    await app.expectText("2 wins · 0 losses");
    await app.advanceClock(DAY_MS + 60 * MINUTE_MS);
    await app.expectText("0 wins · 0 losses");
  },

  "the last active player is loaded at start-up": async (app) => {
    await app.launch(buildBackup({ players: ["Aoi", "Ren"] }));
    await app.tap("Ren", "radio");
    await app.expectChecked("Ren");
    await app.restart();
    await app.expectChecked("Ren");
  },

  "two players cannot share a name": async (app) => {
    await app.launch();
    await app.type("Player 1", "Aoi");
    await app.type("Player 2", "AOI ");
    await app.expectText("Another player has that name");
    await app.expectEnabled("Save", false);
  },

  "Player setup allows slot 3 without slot 2": async (app) => {
    await app.launch();
    await app.type("Player 1", "Aoi");
    await app.type("Player 3", "ひなた");
    await app.tap("Save");
    await app.openTab("Settings");
    await app.expectControl("Add player 2");
    await app.expectText("Player 3 · 0 matches");
  },
};
