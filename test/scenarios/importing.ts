import { generateBattles } from "../../dev/sampleFiles/sampleBattles";
import { EXPORT_WRITERS } from "../../dev/sampleFiles/sampleExports";
import { createWorkbook } from "../../dev/sampleFiles/sampleWorkbook";
import { buildBackup } from "../support/backupBuilder";
import { openImportPreview, pickItem } from "./steps";

const CSV_TEXT = `result,map,kills,date
win,Harbor Deck,5,2026-03-14T12:00Z
win,Harbor Deck,5,2026-03-14T12:00Z
draw,Pier 9,,2026-03-14T12:06Z
lose,Pier 9,2,2026-03-14T12:12Z`;

export const importScenarios = {
  "the preview lists new names and rows left out": async (app) => {
    await app.launch(buildBackup({ items: [{ stage: "Harbor Deck" }] }));
    await openImportPreview(app, CSV_TEXT);
    await app.expectText("1 row left out (1 draw)");

    await app.expectText("Stage: Pier 9");
    await app.expectText("Line 4: Draw");
  },

  "recognised columns are folded, and unused ones are named": async (app) => {
    await app.launch(buildBackup());
    await openImportPreview(app, "result,map,kills,date,mood\nwin,Pier 9,5,2026-03-14,fine");
    await app.expectText("Not used: mood");
    await app.expectNoControl("Splats", "combobox");
    await app.tap("Columns");
    await app.expectSelection("Splats", "kills");
  },

  "files of different kinds are added together": async (app) => {
    const battles = generateBattles(3);
    await app.launch(buildBackup());
    await app.openTab("History");
    await app.tap("Add matches from a file");
    await app.chooseFile("Choose a file", [
      EXPORT_WRITERS["Conch Bay zip"](battles.slice(0, 2)),
      EXPORT_WRITERS["stat.ink"](battles.slice(1)),
    ]);
    await app.tap("Add 3 matches");
    await app.expectStoredMatches(battles.map(({ stage }) => ({ stage, lobby: "X Battle" })));
  },

  "more sheets of a workbook can be chosen": async (app) => {
    const createLog = (date) => [
      ["Date", "Stage", "Result"],
      [date, "Pier 9", "Win"],
    ];
    await app.launch(buildBackup());
    await openImportPreview(
      app,
      createWorkbook({ March: createLog("2026-03-14"), April: createLog("2026-04-14") }),
    );
    await app.expectControl("Add 1 match");
    await app.tap("Sheets", "combobox");
    await app.tap("April", "checkbox");
    await app.tap("Done");
    await app.expectControl("Add 2 matches");
  },

  "a new name can be mapped to an existing one": async (app) => {
    await app.launch(buildBackup({ items: [{ stage: "Pier 9" }] }));
    await openImportPreview(app, "result,stage,date\nwin,さんばし,2026-03-14");
    await app.tap("Stage: さんばし");
    await app.tap("Pier 9", "radio");
    await app.expectText("Filed under Pier 9");
    await app.tap("Add 1 match");
    await app.expectStoredMatches([{ stage: "Pier 9" }]);
  },

  "a row that was left out can be completed and added anyway": async (app) => {
    await app.launch(buildBackup({ items: [{ stage: "Pier 9" }] }));
    await openImportPreview(app, "result,stage,date\ndraw,,2026-03-14");
    await app.tap("Line 2: Draw");
    await app.tap("Lose", "radio");
    await pickItem(app, "Stage", "Pier 9");
    await app.closeSheet("Add anyway");
    await app.tap("Add 1 match");
    await app.expectStoredMatches([{ outcome: "lose", stage: "Pier 9" }]);
  },

  "a known row can be added anyway": async (app) => {
    await app.launch(buildBackup({ matches: [{ playedAt: Date.UTC(2026, 2, 14, 12) }] }));
    await openImportPreview(app, "result,stage,date\nwin,Harbor Deck,2026-03-14T12:00Z");
    await app.tap("Line 2");
    await app.closeSheet("Add anyway", "radio");
    await app.tap("Add 1 match");
    await app.expectStoredMatches([{}, {}]);
  },

  "a corrected number updates its match on request": async (app) => {
    await app.launch(
      buildBackup({ matches: [{ playedAt: Date.UTC(2026, 2, 14, 12), splats: 4 }] }),
    );
    await openImportPreview(app, "result,stage,date,splats\nwin,Harbor Deck,2026-03-14T12:00Z,5");
    await app.expectText(/Splats: 4 → 5/);
    await app.tap("Update from the file", "radio");
    await app.tap("Update 1 match");
    await app.expectStoredMatches([{ splats: 5 }]);
  },

  "duplicates are added only on request": async (app) => {
    await app.launch(buildBackup());
    await openImportPreview(app, CSV_TEXT);
    await app.expectControl("Add 2 matches");
    await app.tap("Keep duplicates", "radio");
    await app.tap("Add 3 matches");
    await app.expectStoredMatches([{ splats: 5 }, { splats: 5 }, { splats: 2 }]);
  },

  "a second import of a file adds nothing": async (app) => {
    await app.launch(buildBackup());
    await openImportPreview(app, CSV_TEXT);
    await app.tap("Add 2 matches");
    await app.closeSheet("OK");
    await openImportPreview(app, CSV_TEXT);
    await app.expectText("2 matches already in Blotbook");
    await app.expectEnabled("Nothing to add", false);
  },

  "matches go to the chosen player": async (app) => {
    await app.launch(buildBackup({ players: ["Aoi", "Ren"] }));
    await openImportPreview(app, CSV_TEXT);
    await app.tap("Ren", "radio");
    await app.tap("Add 2 matches");
    await app.expectStoredMatches([{ player: "Ren" }, { player: "Ren" }]);
  },

  "a column of names gives each player their own rows": async (app) => {
    await app.launch(buildBackup({ players: ["Aoi", "Ren"] }));
    await openImportPreview(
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
    await openImportPreview(
      app,
      "Player slot,Outcome,Stage,Date\n1,win,A,2026-03-14\n2,lose,B,2026-03-15",
    );
    await app.expectEnabled(/^Answer the questions/, false);
    await app.expectText(/^Choose who gets/);
  },

  "an unrecognised column can be chosen": async (app) => {
    await app.launch(buildBackup());
    await openImportPreview(app, "result,arena,date\nwin,Pier 9,2026-03-14");
    await app.expectText(/^No column was recognised for Stage/);
    await pickItem(app, "Stage", "arena");
    await app.tap("Add 1 match");
    await app.expectStoredMatches([{ stage: "Pier 9" }]);
  },

  "ambiguous dates are asked about": async (app) => {
    await app.launch(buildBackup());
    await openImportPreview(app, "result,stage,date\nwin,Pier 9,03/04/2026 12:00Z");
    await app.expectEnabled(/^Answer the questions/, false);
    await app.tap("Day first", "radio");
    await app.tap("Add 1 match");
    await app.expectStoredMatches([{ playedAt: Date.UTC(2026, 3, 3, 12) }]);
  },

  "a file without dates takes one date": async (app) => {
    await app.setClock(Date.UTC(2026, 5, 20, 12));
    await app.launch(buildBackup());
    await openImportPreview(app, "result,stage\nwin,Pier 9");
    await app.tap("Played");
    await app.closeSheet("Wed, Jun 10, 2026", "checkbox");
    await app.expectControl("Win: Pier 9, Jun 10, 2026", "group");
    await app.tap("Add 1 match");
    await app.expectStoredMatches([{ dateOnly: true }]);
  },

  "a file that is not UTF-8 gets advice on saving it": async (app) => {
    await app.launch(buildBackup());
    await openImportPreview(app, Buffer.from("result,stage\nwin,Café", "latin1"));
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
