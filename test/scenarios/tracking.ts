import { buildBackup, describeMatches } from "../support/backupBuilder";
import { ROTATION, addPickerName, logMatch, openStatsTab, pickItem } from "./steps";

const RANKED = { ...ROTATION, lobby: "Ranked" };
const TRACKED_MATCH = {
  ...RANKED,
  weapon: "Roller X",
  power: 2118.5,
  tags: ["lag"],
  opponents: ["Brush", "Brush"],
};

const launchWithTracking = (app) =>
  app.launch(
    buildBackup({ rotation: RANKED, items: [{ stage: "Pier 9" }], matches: [TRACKED_MATCH] }),
  );

export const trackingScenarios = {
  "a field that is turned on from More appears in the open form": async (app) => {
    await app.launch(buildBackup({ rotation: ROTATION }));
    await app.tap("Win");
    await app.tap("More");
    await app.type("Splats", "7");
    await app.tap("What I track");
    await app.tap("Power", "checkbox");
    await app.expectChecked("Power", "checkbox");
    await app.tap("Back");
    await app.type("Power", "2143.59");
    await app.tap("Save");
    await app.expectStoredMatches([{ splats: 7, power: 2143.5 }]);
  },

  "turning a field off hides it, and an edit keeps its value": async (app) => {
    await launchWithTracking(app);
    await app.tap(/^Win:/);
    await app.tap("What I track");
    await app.tap("Lobby", "checkbox");
    await app.tap("Back");
    await app.expectNoText("Ranked");
    await app.tap("Lose", "radio");
    await app.tap("Save");
    await app.expectStoredMatches([{ ...TRACKED_MATCH, outcome: "lose" }]);
  },

  "a match inherits the lobby, but not the power": async (app) => {
    await launchWithTracking(app);
    await logMatch(app, "Lose");
    await app.expectStoredMatches([{}, { lobby: "Ranked", power: null, tags: [] }]);
  },

  "a lobby remembers its rule and stages": async (app) => {
    await launchWithTracking(app);
    await app.tap("Lobby: Ranked");
    await addPickerName(app, "Scrim");
    await pickItem(app, "Stage", "Pier 9");
    await app.tap("Save");
    await app.tap("Lobby: Scrim");
    await app.tap("Ranked", "radio");
    await logMatch(app, "Win");
    await app.expectStoredMatches([{}, RANKED]);
  },

  "a new power goes to the latest match, and shows its change": async (app) => {
    await launchWithTracking(app);
    await logMatch(app, "Win");
    await app.tap("Power: 2118.5");
    await app.type("Power", "2143.5");
    await app.tap("Save");
    await app.expectText("2143.5 ▲25.0");
    await app.expectStoredMatches([{ power: 2118.5 }, { power: 2143.5 }]);
  },

  "one tap on Home tags the match that was just saved": async (app) => {
    await launchWithTracking(app);
    await logMatch(app, "Lose");
    await app.expectText("Saved");
    await app.tap("lag", "checkbox");
    await app.expectStoredMatches([{ tags: ["lag"] }, { tags: ["lag"] }]);
  },

  "the opponents' picker stays open for four weapons, the same one included": async (app) => {
    await launchWithTracking(app);
    await app.tap(/^Win:/);
    await app.tap("Opponents", "combobox");
    for (const name of ["Brush", "Roller X", "Brush"]) await app.tap(name, "checkbox");
    await app.expectText("Choose at most 4");
    await app.tap("Done");
    await app.tap("Save");
    await app.expectStoredMatches([{ opponents: ["Brush", "Brush", "Brush", "Roller X"] }]);
  },

  "an opponent's weapon counts once under By Opponent, and not under By Weapon": async (app) => {
    await launchWithTracking(app);
    await openStatsTab(app, "By Opponent");
    await app.expectControl(/^Brush: 1 match,/);
    await app.selectSegment("By Weapon");
    await app.expectNoControl(/^Brush:/);
  },

  "History searches notes": async (app) => {
    await app.launch(buildBackup({ matches: [{ note: "Lag spike" }, { note: "Close" }, {}] }));
    await app.openTab("History");
    await app.tap("Search");
    await app.type("Search notes", "LAG");
    await app.expectText("1 match · 1W–0L · 100.0%");
  },

  "History filters by outcome": async (app) => {
    await app.launch(buildBackup({ matches: describeMatches("WLL") }));
    await app.openTab("History");
    await app.tap("Outcome");
    await app.closeSheet("Lose", "radio");
    await app.expectText("2 matches · 0W–2L · 0.0%");
  },
};
