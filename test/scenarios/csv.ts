import { buildBackup } from "../support/backupBuilder";
import { openCsvPreview, pickItem } from "./steps";

const CSV_TEXT = `result,map,kills,date
win,Harbor Deck,5,2026-03-14T12:00Z
win,Harbor Deck,5,2026-03-14T12:00Z
draw,Pier 9,,2026-03-14T12:06Z
lose,Pier 9,2,2026-03-14T12:12Z`;

export const csvScenarios = {
  "the preview lists new names and rows left out": async (app) => {
    await app.launch(buildBackup({ items: [{ stage: "Harbor Deck" }] }));
    await openCsvPreview(app, CSV_TEXT);
    await app.expectText("1 row left out (1 draw)");
    await app.expectSelection("Splats", "kills");
    await app.scrollDown(3000);
    await app.expectText("Stage: Pier 9");
    await app.expectText("Line 4: Draw");
  },

  "repeats are added only on request": async (app) => {
    await app.launch(buildBackup());
    await openCsvPreview(app, CSV_TEXT);
    await app.expectControl("Add 2 matches");
    await app.tap("Keep repeats", "radio");
    await app.tap("Add 3 matches");
    await app.expectStoredMatches([{ splats: 5 }, { splats: 5 }, { splats: 2 }]);
  },

  "a second import of a file adds nothing": async (app) => {
    await app.launch(buildBackup());
    await openCsvPreview(app, CSV_TEXT);
    await app.tap("Add 2 matches");
    await app.closeSheet("OK");
    await openCsvPreview(app, CSV_TEXT);
    await app.expectText("2 matches already in Blotbook");
    await app.expectEnabled("Nothing to add", false);
  },

  "matches go to the chosen player": async (app) => {
    await app.launch(buildBackup({ players: ["Aoi", "Ren"] }));
    await openCsvPreview(app, CSV_TEXT);
    await app.tap("Ren", "radio");
    await app.tap("Add 2 matches");
    await app.expectStoredMatches([{ player: "Ren" }, { player: "Ren" }]);
  },

  "a column of names gives each player their own rows": async (app) => {
    await app.launch(buildBackup({ players: ["Aoi", "Ren"] }));
    await openCsvPreview(
      app,
      "Player,Outcome,Stage,Date\nren,win,A,2026-03-14\nAoi,lose,B,2026-03-15",
    );
    await app.tap("Add 2 matches");
    await app.expectStoredMatches([
      { player: "Aoi", stage: "B" },
      { player: "Ren", stage: "A" },
    ]);
  },

  "a slot without a player must be assigned": async (app) => {
    await app.launch(buildBackup());
    await openCsvPreview(
      app,
      "Player slot,Outcome,Stage,Date\n1,win,A,2026-03-14\n2,lose,B,2026-03-15",
    );
    await app.expectEnabled("Add 1 match", false);
    await app.expectText(/^Choose who gets/);
  },

  "an unrecognised column can be chosen": async (app) => {
    await app.launch(buildBackup());
    await openCsvPreview(app, "result,arena,date\nwin,Pier 9,2026-03-14");
    await app.expectText(/^No column was recognised for Stage/);
    await pickItem(app, "Stage", "arena");
    await app.tap("Add 1 match");
    await app.expectStoredMatches([{ stage: "Pier 9" }]);
  },

  "ambiguous dates are asked about": async (app) => {
    await app.launch(buildBackup());
    await openCsvPreview(app, "result,stage,date\nwin,Pier 9,03/04/2026 12:00Z");
    await app.expectEnabled("Nothing to add", false);
    await app.tap("Day first", "radio");
    await app.tap("Add 1 match");
    await app.expectStoredMatches([{ playedAt: Date.UTC(2026, 3, 3, 12) }]);
  },

  "a file without dates takes one date": async (app) => {
    await app.setClock(Date.UTC(2026, 5, 20, 12));
    await app.launch(buildBackup());
    await openCsvPreview(app, "result,stage\nwin,Pier 9");
    await app.tap("Played");
    await app.closeSheet("Wed, Jun 10, 2026", "checkbox");
    await app.expectControl("Win: Pier 9, Jun 10, 2026", "group");
    await app.tap("Add 1 match");
    await app.expectStoredMatches([{ dateOnly: true }]);
  },

  "a file that is not UTF-8 gets advice on saving it": async (app) => {
    await app.launch(buildBackup());
    await openCsvPreview(app, Buffer.from("result,stage\nwin,Café", "latin1"));
    await app.expectText(/choose Save As, then “CSV UTF-8”/);
  },

  "History exports only the matches shown": async (app) => {
    await app.launch(buildBackup({ matches: [{ stage: "Pier 9" }, { stage: "Tide Mill" }] }));
    await app.openTab("History");
    await app.tap("Stage");
    await app.tap("Pier 9", "checkbox");
    await app.closeSheet("Done");
    const { name, text } = await app.exportFile("Export CSV");
    app.expect(name).toMatch(/-player1-filtered\.csv$/);
    app.expect(text).toContain("Pier 9");
    app.expect(text).not.toContain("Tide Mill");
  },
};
