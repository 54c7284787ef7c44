import { buildBackup } from "../support/backupBuilder";
import { ROTATION, logMatch } from "./steps";

const removeRen = async (app) => {
  await app.launch(
    buildBackup({ players: ["Aoi", "Ren"], rotation: ROTATION, matches: [{ player: 1 }] }),
  );
  await app.openTab("Settings");
  await app.tap("Ren");
  await app.tap("Remove player");
  await app.closeSheet("Remove");
};

export const restoreScenarios = {
  "the toast undoes the removal of a player": async (app) => {
    await removeRen(app);
    await app.expectText("Removed Ren");
    await app.tap("Undo");
    await app.expectStoredMatches([{ player: "Ren" }]);
  },

  "a restore point says what would be lost": async (app) => {
    await removeRen(app);
    await app.openTab("Home");
    await logMatch(app, "Win");
    await app.openTab("Settings");
    await app.tap(/^Before removing Ren, /);
    await app.expectText(/^1 match logged since will be removed\. 1 match will come back\./);
  },

  "the message after an import offers Undo": async (app) => {
    await app.launch(buildBackup({ matches: [{}] }));
    await app.openTab("Settings");
    await app.chooseFile("Import backup", JSON.stringify(buildBackup({ players: ["Mio"] })));
    await app.tap("Import");
    await app.expectText("Backup imported");
    await app.closeSheet("Undo");
    await app.expectStoredMatches([{ player: "Aoi" }]);
  },

  "Settings counts the matches since the last backup": async (app) => {
    await app.setClock(Date.UTC(2026, 5, 10, 12));
    await app.launch(buildBackup({ rotation: ROTATION }));
    await app.openTab("Settings");
    await app.exportFile("Export backup");
    await app.openTab("Home");
    await logMatch(app, "Win");
    await app.openTab("Settings");
    await app.expectText("Last exported today · 1 match logged since");
  },
};
