import { buildBackup } from "../support/backupBuilder";
import { ROTATION, openCatalogueItem } from "./steps";

const DUPLICATE_STAGES = {
  players: ["Aoi", "Ren"],
  rotation: { stage: "Harbour Deck", secondStage: "Harbor Deck" },
  matches: [{ stage: "Harbour Deck" }, { stage: "Harbour Deck", player: 1 }],
};

export const catalogueScenarios = {
  "a rename shows in past matches": async (app) => {
    await app.launch(buildBackup({ matches: [{}] }));
    await openCatalogueItem(app, "Stages", "Harbor Deck");
    await app.closeSheet("Rename");
    await app.type("Name", "HARBOR DECK");
    await app.tap("Save");
    await app.openTab("History");
    await app.expectText("HARBOR DECK");
  },

  "a colliding name offers a merge, which moves every player's matches": async (app) => {
    await app.launch(buildBackup(DUPLICATE_STAGES));
    await openCatalogueItem(app, "Stages", "Harbour Deck");
    await app.closeSheet("Rename");
    await app.type("Name", "harbor deck");
    await app.expectEnabled("Save", false);
    await app.tap("Merge into “Harbor Deck”");
    await app.expectText(/^2 matches, 0 presets and 1 rotation will move/);
    await app.closeSheet("Merge");
    await app.expectText("Archived");
    await app.expectStoredMatches([{ stage: "Harbor Deck" }, { stage: "Harbor Deck" }]);
  },

  "merging the two current stages leaves one pair of buttons": async (app) => {
    await app.launch(buildBackup(DUPLICATE_STAGES));
    await openCatalogueItem(app, "Stages", "Harbour Deck");
    await app.tap("Merge into…");
    await app.tap("Harbor Deck", "radio");
    await app.closeSheet("Merge");
    await app.openTab("Home");
    await app.expectControl("Lose");
  },

  "deleting an unused item names the presets that lose it": async (app) => {
    await app.launch(buildBackup({ presets: [{ name: "Main", weapon: "Roller X" }] }));
    await openCatalogueItem(app, "Weapons", "Roller X");
    await app.tap("Delete");
    await app.expectText("No match uses it. It will be removed from these presets: Main.");
    await app.expectNoControl("Archive");
    await app.closeSheet("Delete");
    await app.expectNoControl("Roller X");
  },

  "deleting a stage says whose notes go with it": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    await app.tap(/^What to bring/);
    await app.tap("Add notes");
    await app.type("My notes", "Hold the left ramp");
    await app.tap("Save");
    await app.tap("Back");
    await openCatalogueItem(app, "Stages", "Harbor Deck");
    await app.tap("Delete");
    await app.expectText(/stage notes for it will be deleted: Aoi\./);
  },

  "a restored item is offered in pickers again": async (app) => {
    await app.launch(
      buildBackup({ rotation: ROTATION, items: [{ rule: "Relic Run" }], archived: ["Relic Run"] }),
    );
    await openCatalogueItem(app, "Rules", "Relic Run");
    await app.closeSheet("Restore");
    await app.openTab("Home");
    await app.tap("Win");
    await app.tap("Rule", "combobox");
    await app.expectControl("Relic Run", "radio");
  },

  "a gear name may repeat in another slot": async (app) => {
    await app.launch(buildBackup({ items: [{ head: "Classic" }] }));
    await openCatalogueItem(app, "Gear", "Add new");
    await app.type("Name", "Classic");
    await app.expectText("That name is already in this list");
    await app.tap("Shoes", "radio");
    await app.tap("Save");
    await app.expectControl("Classic", "button", 2);
  },

  "a pasted list reports the names added and skipped": async (app) => {
    await app.launch(buildBackup({ items: [{ stage: "Harbor Deck" }] }));
    await openCatalogueItem(app, "Stages", "Paste a list");
    await app.type(
      "Names, one on each line",
      `Pier 9\n\nharbor deck\nTide Mill\nPIER 9\n${"x".repeat(41)}`,
    );
    await app.tap("Save");
    await app.expectText("2 added, 3 skipped");
    await app.closeSheet("OK");
    await app.expectControl("Tide Mill");
  },

  "two stored names that look the same can be merged": async (app) => {
    await app.launch(buildBackup({ matches: [{ stage: "Um'ami" }, { stage: "Um’ami" }] }));
    await openCatalogueItem(app, "Stages", "Um’ami");
    await app.tap("Merge into…");
    await app.tap("Um'ami", "radio");
    await app.closeSheet("Merge");
    await app.expectStoredMatches([{ stage: "Um'ami" }, { stage: "Um'ami" }]);
  },

  "Paste names a line that is too long": async (app) => {
    await app.launch(buildBackup());
    await openCatalogueItem(app, "Stages", "Paste a list");
    await app.type("Names, one on each line", "x".repeat(41));
    await app.expectText(`Over 40 characters: “${"x".repeat(41)}”.`);
  },

  "Paste restores an archived name on request, and no old search hides it": async (app) => {
    await app.launch(buildBackup({ items: [{ rule: "Relic Run" }], archived: ["Relic Run"] }));
    await app.openTab("Catalogue");
    await app.type("Search", "paint");
    await app.tap("Paste a list");
    await app.type("Names, one on each line", "relic run");
    await app.tap("Restore the archived names", "checkbox");
    await app.tap("Save");
    await app.closeSheet("OK");
    await app.expectControl("Relic Run");
    await app.expectNoText("Archived");
  },

  "search narrows a section": async (app) => {
    await app.launch(buildBackup({ items: [{ rule: "Relic Run" }, { rule: "Paint Rush" }] }));
    await app.openTab("Catalogue");
    await app.type("Search", "paint");
    await app.expectNoControl("Relic Run");
    await app.expectControl("Paint Rush");
  },
};
