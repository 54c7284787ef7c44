import { buildBackup, describeMatches } from "../support/backupBuilder";
import { flattenDatabase, readStoredDatabase } from "../support/databases";
import { ROTATION } from "./steps";

export const settingsScenarios = {
  "a player can be added to an empty slot": async (app) => {
    await app.launch(buildBackup());
    await app.openTab("Settings");
    await app.tap("Add player 3");
    await app.type("Name", "Ren");
    await app.tap("Save");
    await app.openTab("Home");
    await app.expectControl("Ren", "radio");
  },

  "a name that is too long is an inline error, and is not cut": async (app) => {
    await app.launch(buildBackup());
    await app.openTab("Settings");
    await app.tap("Aoi");
    await app.type("Name", "あ".repeat(21));
    await app.expectText("Use at most 20 characters");
    await app.expectInput("Name", "あ".repeat(21));
    await app.expectEnabled("Save", false);
  },

  "slot 1 cannot be removed": async (app) => {
    await app.launch(buildBackup());
    await app.openTab("Settings");
    await app.tap("Aoi");
    await app.expectInput("Name", "Aoi");
    await app.expectNoControl("Remove player");
  },

  "removing the active player states the match count and activates slot 1": async (app) => {
    await app.launch(
      buildBackup({
        players: ["Aoi", "Ren"],
        matches: [{}, ...describeMatches("WL", { player: 1 })],
      }),
    );
    await app.tap("Ren", "radio");
    await app.openTab("Settings");
    await app.tap("Ren");
    await app.tap("Remove player");
    await app.expectText(/^2 matches will be deleted/);
    await app.closeSheet("Remove");
    await app.openTab("Home");
    await app.expectChecked("Aoi");
    await app.expectStoredMatches([{ player: "Aoi" }]);
  },

  "an import says what it replaces, and with what": async (app) => {
    await app.launch(buildBackup({ matches: describeMatches("WL") }));
    await app.openTab("Settings");
    await app.chooseFile(
      "Import backup",
      JSON.stringify(buildBackup({ players: ["Ren"], matches: [{}] })),
    );
    await app.expectText(/^It holds 1 match for Ren\. It will replace .*2 matches for Aoi/);
    await app.tap("Import");
    await app.expectText("Backup imported");
    await app.expectStoredMatches([{ player: "Ren" }]);
  },

  "Delete all data removes every key and leads to Player setup": async (app) => {
    await app.launch(buildBackup({ matches: describeMatches("WL") }));
    await app.openTab("Settings");
    await app.tap("Delete all data");
    await app.closeSheet("Delete all data");
    await app.expectText("Player setup");
    app.expect((await app.readStorage()).values.size).toBe(0);
  },

  "a backup exported before a deletion restores everything from Player setup": async (app) => {
    await app.launch(
      buildBackup({
        rotation: ROTATION,
        presets: [{ name: "Main", head: "Cap" }],
        matches: [{ note: "惜しい" }],
      }),
    );
    const readContent = async () =>
      flattenDatabase(await readStoredDatabase(await app.readStorage()));
    const expected = await readContent();
    await app.openTab("Settings");
    await app.tap("Delete all data");
    const file = await app.exportFile("Export a backup first");
    await app.closeSheet("Delete all data");
    await app.chooseFile("Import backup", file.text);
    await app.closeSheet("Import");
    await app.expectChecked("Aoi");
    app.expect(await readContent()).toEqual(expected);
  },

  "a backup is named after the date": async (app) => {
    await app.setClock(Date.UTC(2026, 5, 10, 12));
    await app.launch(buildBackup());
    await app.openTab("Settings");
    app.expect((await app.exportFile("Export backup")).name).toBe("blotbook-2026-06-10.json");
  },

  "About lists the font's licence": async (app) => {
    await app.launch(buildBackup());
    await app.openTab("Settings");
    await app.expectText(/unofficial/);
    await app.tap("Licences");
    await app.tap("@expo-google-fonts/m-plus-rounded-1c");
    await app.expectText(/Open Font License/);
  },
};
