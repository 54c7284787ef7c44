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
      buildBackup({ matches: [{ playedAt: Date.now() - 10 * DAY_MS }, {}, { stage: "Pier 9" }] }),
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

  "the strongest item is not the one with three wins out of three": async (app) => {
    await launchWithMatches(app);
    await openStatsTab(app, "By Stage");
    await app.expectText("Strongest: Harbor Deck");
    await app.expectText("Weakest: Kelp Market");
  },

  "a bar carries its Wilson range": async (app) => {
    await launchWithMatches(app);
    await openStatsTab(app, "By Stage");
    await app.expectControl(
      "Pier 9: 3 matches, 3 wins, 0 losses, Win rate 100.0%, likely 43.9–100%",
      "img",
    );
  },

  "sorting by win rate sets small samples apart": async (app) => {
    await launchWithMatches(app);
    await openStatsTab(app, "By Stage");
    await app.selectSegment("Win rate");
    await app.scrollDown();
    await app.expectText("Too few matches to tell");
  },

  "By Stage has a cell for each stage and rule": async (app) => {
    await launchWithMatches(app);
    await openStatsTab(app, "By Stage");
    await app.scrollDown();
    await app.expectControl(
      "Kelp Market, Paint Rush: 12 matches, 2 wins, 10 losses, Win rate 16.7%",
      "img",
    );
  },

  "a row opens its item, which leads to its matches": async (app) => {
    await launchWithMatches(app);
    await openStatsTab(app, "By Weapon");
    await app.tap(/^Roller X: 10 matches/);
    await app.expectText("1.50 (n=10)");
    await app.tap("View matches in History");
    await app.expectText("10 matches · 8W–2L · 80.0%");
  },

  "What to bring lists the weapons used in the current rotation": async (app) => {
    await launchWithMatches(app);
    await app.expectText("8W–2L · 80.0%");
    await app.tap(/^What to bring/);
    await app.expectControl(/^Roller X: 10 matches/);
    await app.expectNoControl(/^Brush:/);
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

  "By Period groups by month": async (app) => {
    await app.launch(
      buildBackup({ matches: [3, 20].map((day) => ({ playedAt: Date.UTC(2026, 2, day) })) }),
    );
    await openStatsTab(app, "By Period");
    await app.selectSegment("Month");
    await app.scrollDown();
    await app.expectControl(/^Mar 2026: 2 matches/);
  },

  "the patterns show the longest streaks": async (app) => {
    await launchWithMatches(app);
    await openStatsTab(app, "By Period");
    await app.scrollDown(2000);
    await app.expectText("8 wins");
    await app.expectText("10 losses");
  },
};
