import { DAY_MS } from "../../utils/calendar";
import { buildBackup, describeMatches } from "../support/backupBuilder";
import { ROTATION, logMatch } from "./steps";

const HOUR_LABEL = "Hour (1–12)";

const openPastMatchForm = async (app, dayName) => {
  await app.tap("Add a past match");
  await app.selectSegment(dayName);
};

const launchOnHistory = async (app, matches = []) => {
  await app.setClock(Date.UTC(2026, 5, 10, 12));
  await app.launch(buildBackup({ rotation: ROTATION, matches }));
  await app.openTab("History");
};

const enterMatch = async (app, outcome, buttonName = "Save") => {
  await app.tap(outcome, "radio");
  await app.tap(buttonName);
};

export const pastMatchScenarios = {
  "past matches have no time, and keep their order when the form is reopened": async (app) => {
    await launchOnHistory(app);
    await openPastMatchForm(app, "Yesterday");
    await enterMatch(app, "Win", "Save and add another");
    await enterMatch(app, "Win");
    await openPastMatchForm(app, "Yesterday");
    await enterMatch(app, "Lose");
    await app.expectStoredMatches(describeMatches("WWL", { dateOnly: true }));
  },

  "the match after one at 23:59 follows it on the same day": async (app) => {
    await launchOnHistory(app);
    await openPastMatchForm(app, "Yesterday");
    await app.type(HOUR_LABEL, "11");
    await app.type("Minute", "59");
    await app.expectText("Choose AM or PM");
    await app.selectSegment("PM");
    await enterMatch(app, "Win", "Save and add another");
    await enterMatch(app, "Lose");
    await app.expectStoredMatches([{ dateOnly: false }, { outcome: "lose", dateOnly: true }]);
    await app.expectText("Yesterday");
    await app.expectNoText("Today");
  },

  "a time in the future blocks Save": async (app) => {
    await launchOnHistory(app);
    await openPastMatchForm(app, "Today");
    await app.tap("Win", "radio");
    await app.type(HOUR_LABEL, "23");
    await app.type("Minute", "0");
    await app.expectText("That time is in the future");
    await app.expectEnabled("Save", false);
  },

  "Now and then the original day bring the original time back": async (app) => {
    const playedAt = Date.UTC(2026, 5, 9, 11, 4, 5, 678);
    await launchOnHistory(app, [{ playedAt }]);
    await app.tap(/^Win:/);
    await app.tap("Played");
    await app.selectSegment("Now");
    await app.selectSegment("Yesterday");
    await enterMatch(app, "Lose");
    await app.expectStoredMatches([{ outcome: "lose", playedAt }]);
  },

  "a match that lies ahead of the clock can be edited": async (app) => {
    const playedAt = Date.UTC(2026, 6, 1);
    await launchOnHistory(app, [{ playedAt }]);
    await app.tap(/^Win:/);
    await enterMatch(app, "Lose");
    await app.expectStoredMatches([{ outcome: "lose", playedAt }]);
  },

  "matches that lie ahead of the clock leave room for a new one on Home": async (app) => {
    await app.launch(
      buildBackup({
        rotation: ROTATION,
        matches: describeMatches("WWWWW", { playedAt: Date.now() + DAY_MS }),
      }),
    );
    await logMatch(app, "Lose");
    await app.expectControl(/^Lose: Harbor Deck/);
  },
};
