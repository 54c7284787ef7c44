import { DAY_MS } from "../../utils/calendar";
import { buildBackup, describeMatches } from "../support/backupBuilder";
import { ROTATION, openCatalogueItem, openStatsTab } from "./steps";

const MATCHES = [
  ...describeMatches("WWWWWWWWLL", { ...ROTATION, weapon: "Roller X", splats: 6, deaths: 4 }),
  ...describeMatches("WWLLLLLLLLLL", { stage: "Kelp Market", rule: "Paint Rush", weapon: "Brush" }),
  ...describeMatches("WWW", { stage: "Pier 9", rule: "Zone Control", weapon: "Brush" }),
];

const launchWithMatches = (app) =>
  app.launch(buildBackup({ rotation: ROTATION, matches: MATCHES, items: [{ stage: "Unplayed" }] }));

const filterBy = async (app, chipName, valueNames) => {
  await app.tap(chipName);
  for (const name of valueNames) await app.tap(name, "checkbox");
  await app.closeSheet("Done");
};

export const browsingScenarios = {
  "a filter takes any value within a chip, and all chips together": async (app) => {
    await launchWithMatches(app);
    await app.openTab("History");
    await filterBy(app, "Stage", ["Harbor Deck", "Pier 9"]);
    await app.expectText("13 matches · 11W–2L · 84.6%");
    await filterBy(app, "Weapon", ["Brush"]);
    await app.expectText("3 matches · 3W–0L · 100.0%");
  },

  "a filter offers only what the player has played": async (app) => {
    await launchWithMatches(app);
    await app.openTab("History");
    await app.tap("Stage");
    await app.expectControl("Pier 9", "checkbox");
    await app.expectNoControl("Unplayed", "checkbox");
  },

  "a ticked value can be unticked after its last match is deleted": async (app) => {
    await app.launch(buildBackup({ matches: [{}, { stage: "Pier 9" }] }));
    await app.openTab("History");
    await filterBy(app, "Stage", ["Pier 9"]);
    await app.tap(/^Win: Pier 9/);
    await app.tap("Delete");
    await app.closeSheet("Delete");
    await filterBy(app, "Stage: Pier 9", ["Pier 9"]);
    await app.expectControl(/^Win: Harbor Deck/);
  },

  "deleting an unused stage keeps the filters": async (app) => {
    await launchWithMatches(app);
    await app.openTab("History");
    await filterBy(app, "Weapon", ["Brush"]);
    await openCatalogueItem(app, "Stages", "Unplayed");
    await app.tap("Delete");
    await app.expectNoControl("Archive");
    await app.closeSheet("Delete");
    await app.openTab("History");
    await app.expectControl("Weapon: Brush");
  },

  "Clear filters in Stats keeps the period": async (app) => {
    await app.launch(
      buildBackup({
        matches: [{ playedAt: Date.now() - 10 * DAY_MS }, ROTATION, { stage: "Pier 9" }],
      }),
    );
    await app.openTab("Stats");
    await app.selectSegment("7 days");
    await filterBy(app, "Stage", ["Pier 9"]);
    await app.tap("Clear filters");
    await app.expectText("2 matches");
  },

  "a filter that matches nothing can be cleared": async (app) => {
    await app.launch(buildBackup({ matches: [{ playedAt: Date.now() - 3 * DAY_MS }] }));
    await app.openTab("History");
    await app.tap("Period");
    await app.closeSheet("Today", "radio");
    await app.expectText("No matches fit these filters.");
    await app.tap("Clear filters");
    await app.expectControl(/^Win: Harbor Deck/);
  },

  "a custom range includes both ends, in whichever order they are tapped": async (app) => {
    await app.setClock(Date.UTC(2026, 5, 20, 12));
    await app.launch(
      buildBackup({
        matches: [9, 10, 11, 12, 13].map((day) => ({ playedAt: Date.UTC(2026, 5, day, 12) })),
      }),
    );
    await app.openTab("Stats");
    await app.tap("Custom range");
    await app.tap("Fri, Jun 12, 2026", "checkbox");
    await app.tap("Wed, Jun 10, 2026", "checkbox");
    await app.closeSheet("Apply");
    await app.expectText("3 matches");
  },

  "the best item is not the one with three wins out of three": async (app) => {
    await launchWithMatches(app);
    await openStatsTab(app, "By Stage");
    await app.expectControl("Best so far: Harbor Deck, 80.0%, Could be luck");
    await app.expectControl("Worst so far: Kelp Market, 16.7%, Clearly weaker");
  },

  "a breakdown has the Wilson range": async (app) => {
    await launchWithMatches(app);
    await openStatsTab(app, "By Stage");
    await app.tap("Sort by Win rate");
    await app.tap(/^Pier 9: 3 matches/);
    await app.expectText("43.9–100%");
  },

  "a day's breakdown under Today keeps its matches after midnight": async (app) => {
    await app.setClock(Date.UTC(2026, 5, 20, 12));
    await app.launch(buildBackup({ matches: [{ playedAt: Date.UTC(2026, 5, 20, 11) }] }));
    await openStatsTab(app, "By Period");
    await app.selectSegment("Today");
    await app.tap(/^Jun 20, 2026: 1 match/);
    await app.advanceClock(DAY_MS);
    await app.tap("View matches in History");
    await app.expectText("1 match · 1W–0L · 100.0%");
  },

  "a cell of Stage by rule opens its matches": async (app) => {
    await launchWithMatches(app);
    await app.openTab("Stats");
    await app.tap("Stage by rule");
    await app.tap("Kelp Market, Paint Rush: 12 matches, 2 wins, 10 losses, Win rate 16.7%");
    await app.expectText("12 matches · 2W–10L · 16.7%");
  },

  "a player without a rule starts on By Stage": async (app) => {
    await app.launch(buildBackup({ matches: describeMatches("WWL") }));
    await app.openTab("Stats");
    await app.expectControl(/^Harbor Deck: 3 matches/);
  },

  "a row opens its item, which leads to its matches": async (app) => {
    await launchWithMatches(app);
    await openStatsTab(app, "By Weapon");
    await app.tap(/^Roller X: 10 matches/);
    await app.expectControl("Splats per death: 1.50, 10 matches", "group");
    await app.tap("View matches in History");
    await app.expectText("10 matches · 8W–2L · 80.0%");
  },

  "What to bring activates a weapon in one tap": async (app) => {
    await launchWithMatches(app);
    await app.tap(/^What to bring/);
    await app.expectText("Your weapons in all matches");
    await app.tap("Use Roller X");
    await app.expectControl("Active: Roller X");
    await app.tap("Back");
    await app.tap("Win");
    await app.expectSelection("Weapon", "Roller X");
  },

  "notes for a stage outlast a restart": async (app) => {
    await launchWithMatches(app);
    await app.tap(/^What to bring/);
    await app.tap("Add notes");
    await app.type("My notes", "Hold the left ramp");
    await app.tap("Save");
    await app.expectControl("Hold the left ramp");
    await app.restart();
    await app.tap(/^What to bring/);
    await app.expectText("Hold the left ramp");
  },

  "a band of deaths opens its matches": async (app) => {
    await app.launch(
      buildBackup({
        matches: [
          ...describeMatches("W".repeat(11), { deaths: 2 }),
          ...describeMatches("L".repeat(10), { deaths: 7 }),
        ],
      }),
    );
    await app.openTab("Stats");
    await app.tap("Your patterns");
    await app.expectText("Yes. Fewer deaths go with more wins.");
    await app.expectText("Average: 2.0 in wins, 7.0 in losses");
    await app.tap(/^Deaths: Up to 2/);
    await app.expectText("11 matches · 11W–0L · 100.0%");
  },

  "matches without a rule have a Not set row": async (app) => {
    await app.launch(buildBackup({ matches: [{ rule: "Paint Rush" }, {}] }));
    await app.openTab("Stats");
    await app.expectControl(/^Not set: 1 match/);
  },

  "the daily chart says when it shows only the last 366 days": async (app) => {
    await app.launch(buildBackup({ matches: [{ playedAt: Date.now() - 400 * DAY_MS }, {}] }));
    await openStatsTab(app, "By Period");
    await app.expectText("The daily chart shows the last 366 days of this range.");
  },

  "a week that the range cuts is labelled by its days": async (app) => {
    await app.setClock(Date.UTC(2026, 5, 16, 12));
    await app.launch(buildBackup({ matches: [{ playedAt: Date.UTC(2026, 5, 12, 12) }] }));
    await openStatsTab(app, "By Period");
    await app.selectSegment("7 days");
    await app.selectSegment("Week");
    await app.expectControl(/^Jun 10, 2026 – Jun 14, 2026: 1 match/);
  },

  "By Period groups by month": async (app) => {
    await app.launch(
      buildBackup({ matches: [3, 20].map((day) => ({ playedAt: Date.UTC(2026, 2, day) })) }),
    );
    await openStatsTab(app, "By Period");
    await app.selectSegment("Month");
    await app.scrollDown();
    await app.expectControl(/^Mar 2026: 2 matches/);
  },

  "the patterns show the longest streaks, and how many matches a question needs": async (app) => {
    await launchWithMatches(app);
    await app.openTab("Stats");
    await app.tap("Your patterns");
    await app.expectText("Needs another 175 matches.");
    await app.expectText("8 wins");
    await app.expectText("10 losses");
  },
};
