import { DAY_MS } from "../../utils/calendar";
import { buildBackup, describeMatches } from "../support/backupBuilder";
import {
  PICKER_SEARCH,
  ROTATION,
  addPickerName,
  logMatch,
  openPresets,
  openRotation,
  pickItem,
} from "./steps";

const CATALOGUE = [
  { rule: "Paint Rush" },
  ...["Kelp Market", "Pier 9", "Scorch Gorge"].map((stage) => ({ stage })),
];
const STALE_PROMPT = "Still this rotation?";
const HOLD_HINT = "Hold a button to save at once.";

const launchWithStaleRotation = (app) =>
  app.launch(
    buildBackup({
      rotation: { ...ROTATION, updatedAt: new Date(Date.now() - DAY_MS).toISOString() },
    }),
  );

const launchAndSelectAll = async (app, description) => {
  await app.launch(buildBackup(description));
  await app.openTab("History");
  await app.tap("Select matches");
  await app.tap("Select all");
};

export const choreScenarios = {
  "the first stage chip replaces both stages of the last rotation": async (app) => {
    await app.launch(
      buildBackup({ rotation: { ...ROTATION, secondStage: "Kelp Market" }, items: CATALOGUE }),
    );
    await openRotation(app);
    await app.tap("Pier 9", "checkbox");
    await app.expectSelection("Stage", "Pier 9");
    await app.expectSelection("Second stage", "Not set");
  },

  "a sibling's recent rotation can be copied": async (app) => {
    await app.launch(
      buildBackup({
        players: ["Aoi", "Mia", "Ren"],
        rotation: [
          { ...ROTATION, player: 1 },
          { ...ROTATION, player: 2, updatedAt: "2020-01-01T00:00Z" },
        ],
      }),
    );
    await openRotation(app);
    await app.tap("Same as Mia");
    await app.expectNoControl("Same as Ren");
    await app.expectSelection("Stage", "Harbor Deck");
  },

  "a first match sets no rotation if its box is unticked": async (app) => {
    await app.launch(buildBackup());
    await app.tap("Win");
    await addPickerName(app, "Pier 9");
    await app.tap("Keep as my rotation", "checkbox");
    await app.tap("Save");
    await app.expectText("Choose a stage");
  },

  "a stale rotation is asked about until the player answers": async (app) => {
    await launchWithStaleRotation(app);
    await app.tap("Yes");
    await app.expectNoText(STALE_PROMPT);
  },

  "a stale rotation is asked about until the player logs": async (app) => {
    await launchWithStaleRotation(app);
    await app.expectText(STALE_PROMPT);
    await logMatch(app, "Win");
    await app.expectText("Saved");
    await app.expectNoText(STALE_PROMPT);
  },

  "the hint about holding goes once it has been used": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    await app.expectText(HOLD_HINT);
    await app.hold("Win");
    await app.expectControl("Undo");
    await app.expectNoText(HOLD_HINT);
  },

  "a misspelt name offers the existing one": async (app) => {
    await app.launch(buildBackup({ items: CATALOGUE }));
    await app.tap("Win");
    await app.tap("Stage", "combobox");
    await app.type(PICKER_SEARCH, "scorch gorj");
    await app.tap("Scorch Gorge", "radio");
    await app.expectSelection("Stage", "Scorch Gorge");
  },

  "an empty picker leads to Paste a list, for its own slot": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    await app.tap("Win");
    await app.tap("Shoes", "combobox");
    await app.tap("Paste a list");
    await app.type("Names, one on each line", "Boots\nSandals");
    await app.tap("Save");
    await app.closeSheet("OK");
    await pickItem(app, "Shoes", "Sandals");
    await app.expectSelection("Shoes", "Sandals");
  },

  "a list is shared as one name on each line": async (app) => {
    await app.launch(buildBackup({ items: CATALOGUE, archived: ["Pier 9"] }));
    await app.openTab("Catalogue");
    await app.selectSegment("Stages");
    app.expect((await app.exportFile("Share this list")).text).toBe("Kelp Market\nScorch Gorge");
  },

  "a second preset with the same weapon gets a number": async (app) => {
    await app.launch(buildBackup({ presets: [{ name: "Brush", weapon: "Brush" }] }));
    await openPresets(app);
    await app.tap("Add preset");
    await pickItem(app, "Weapon", "Brush");
    await app.tap("Save");
    await app.expectControl("Edit Brush 2");
  },

  "selected matches move to another player, and Undo moves them back": async (app) => {
    await launchAndSelectAll(app, { players: ["Aoi", "Ren"], matches: describeMatches("WWL") });
    await app.tap(/^Lose:/, "checkbox");
    await app.tap("Player");
    await app.closeSheet("Ren", "radio");
    await app.expectStoredMatches([
      { player: "Aoi", outcome: "lose" },
      { player: "Ren" },
      { player: "Ren" },
    ]);
    await app.tap("Undo");
    await app.expectStoredMatches(Array(3).fill({ player: "Aoi" }));
  },

  "selected matches take a preset's loadout": async (app) => {
    await launchAndSelectAll(app, {
      presets: [{ name: "Main", weapon: "Brush" }],
      matches: [{ head: "Cap" }],
    });
    await app.tap("Loadout");
    await app.closeSheet("Main", "radio");
    await app.expectStoredMatches([{ weapon: "Brush", head: null }]);
  },

  "a tag is added to none if one selected match has no room for it": async (app) => {
    const tags = Array.from("abcdefgh");
    await launchAndSelectAll(app, { items: [{ tags: ["lag"] }], matches: [{}, { tags }] });
    await app.tap("Add a tag");
    await app.tap("lag", "radio");
    await app.expectText(/limit of 8 tags/);
    await app.expectStoredMatches([{ tags: [] }, { tags }]);
  },

  "deleting all that a filter shows keeps the rest": async (app) => {
    await app.launch(buildBackup({ matches: describeMatches("WLL") }));
    await app.openTab("History");
    await app.tap("Outcome");
    await app.closeSheet("Lose", "radio");
    await app.tap("Select matches");
    await app.tap("Select all");
    await app.tap("Delete");
    await app.expectText("Delete 2 matches?");
    await app.closeSheet("Delete");
    await app.expectStoredMatches([{ outcome: "win" }]);
  },

  "a match that is unticked after Select all is left alone": async (app) => {
    await launchAndSelectAll(app, { matches: describeMatches("WLW") });
    await app.tap(/^Lose:/, "checkbox");
    await app.tap("Delete");
    await app.expectText("Delete 2 matches?");
    await app.closeSheet("Delete");
    await app.expectStoredMatches([{ outcome: "lose" }]);
  },

  "after the last match before a jump is deleted, History lists the newest again": async (app) => {
    await app.launch(
      buildBackup({ matches: [{ stage: "Pier 9", playedAt: Date.UTC(2025, 2, 14) }, {}] }),
    );
    await app.openTab("History");
    await app.tap("Jump to a month");
    await app.tap("Mar 2025", "radio");
    await app.tap(/^Win: Pier 9/);
    await app.tap("Delete");
    await app.closeSheet("Delete");
    await app.expectControl(/^Win: Harbor Deck/);
  },

  "History jumps to a month, and back": async (app) => {
    await app.launch(
      buildBackup({ matches: [{ stage: "Pier 9", playedAt: Date.UTC(2025, 2, 14) }, {}] }),
    );
    await app.openTab("History");
    await app.tap("Jump to a month");
    await app.tap("Mar 2025", "radio");
    await app.expectNoControl(/^Win: Harbor Deck/);
    await app.tap("Back to the newest matches");
    await app.expectControl(/^Win: Harbor Deck/);
  },

  "a recap has the day's best match and change in power, and is shared as an image": async (
    app,
  ) => {
    const matches = [
      { playedAt: Date.now() - 2 * DAY_MS, power: 2000 },
      { splats: 9, power: 2030 },
      { outcome: "lose", splats: 20, power: 2012.5 },
    ];
    await app.launch(buildBackup({ matches }));
    await app.tap(/^Today: 2 matches/);
    await app.expectText("2012.5 ▲12.5");
    await app.expectControl(/^Win: .*Splats 9/, "group");
    app.expect((await app.exportFile("Share as an image")).name).toMatch(/\.png$/);
  },
};
