import { createWorkbook } from "../../dev/sampleFiles/sampleWorkbook";
import { joinList, translate } from "../../i18n";
import { buildBackup } from "../support/backupBuilder";
import { GEAR, LONG_STAGE, LONG_WEAPON, buildFullBackup } from "./fullBackup";

const IMPORTED_ROWS = [
  ["result", "map", "mode", "lobby", "kills", "date", "mood"],
  ["win", LONG_STAGE, "Paint Rush (Open)", "Open", 5, "3/14 20:00Z", "fine"],
  ["lose", "New Quay", "Shell Game", "Open", 2, "3/14 20:06Z"],
  ["lose", "New Quay", "Shell Game", "Open", 2, "3/14 20:06Z"],
  ["Wni", "New Quay", "Paint Rush"],
  ["win", "うみねこ港", "Paint Rush", "Open", 250, "3/14 20:18Z"],
];

const tapKey = (app, key, role = "button") => app.tap(translate(key), role);
const tapChange = (app, cardKey) => app.tapInGroup(translate(cardKey), translate("common.change"));
const tapFirst = (app, prefix) =>
  app.pressControl(app.locate("button", new RegExp(`^${prefix}`)).first());
/** For a row of a virtualised list, which exists only near the visible part. */
const scrollToAndTap = async (app, prefix) => {
  await app
    .expect(async () => {
      await app.scrollDown(150);
      await app
        .expect(app.locate("button", new RegExp(`^${prefix}`)).first())
        .toBeVisible({ timeout: 100 });
    })
    .toPass({ intervals: [0], timeout: 15_000 });
  await tapFirst(app, prefix);
};
const pressEscape = async (app) => {
  await app.locate("dialog").first().waitFor();
  await app.page.keyboard.press("Escape");
  await app.locate("dialog").waitFor({ state: "detached" });
};

/** Walks through every screen and sheet, and awaits `inspect(sceneName)` at each. */
export const TOURS = {
  "empty screens": async (app, inspect, path) => {
    await app.launch(undefined, path);
    await app.locate("button", translate("common.save")).waitFor();
    await inspect("setup");
    await app.type(translate("setup.player", { slot: 1 }), "Aoi");
    await tapKey(app, "common.save");
    for (const tab of ["history", "stats", "catalogue", "settings", "home"]) {
      await tapKey(app, `tabs.${tab}`, "tab");
      await inspect(tab);
    }
    await tapChange(app, "home.loadout");
    await inspect("presets");
    await tapKey(app, "common.back");
    await tapKey(app, "outcome.win");
    await inspect("first stage picker");
    await app.type(translate("picker.searchOrName"), "Harbor Deck");
    await tapKey(app, "picker.addNew");
    await inspect("quick entry");
    await tapKey(app, "common.save");
    await inspect("toast");
  },

  "logging screens": async (app, inspect, path) => {
    await app.launch(buildFullBackup(), path);
    await tapChange(app, "home.nowPlaying");
    await inspect("rotation");
    await tapKey(app, "field.stageId", "combobox");
    await inspect("picker");
    await pressEscape(app);
    await tapKey(app, "common.close");
    await tapChange(app, "home.loadout");
    await inspect("presets");
    await app.tap(translate("presets.editNamed", { name: "Weekend ranked build" }));
    await inspect("preset form");
    await tapKey(app, "common.delete");
    await inspect("delete preset");
    await pressEscape(app);
    await tapKey(app, "common.close");
    await tapKey(app, "common.back");
    await app.tap(joinList([translate("outcome.lose"), LONG_STAGE]));
    await inspect("quick entry");
    await tapKey(app, "match.more");
    await app.type(translate("field.splats"), "100");
    await app.scrollDown(2000);
    await inspect("more");
    await tapKey(app, "common.close");
    await inspect("discard");
    await pressEscape(app);
    await app.type(translate("field.splats"), "10");
    await tapKey(app, "common.save");
    await inspect("home");
    await app.scrollDown(2000);
    await inspect("recent matches");
  },

  "history screens": async (app, inspect, path) => {
    await app.launch(buildFullBackup(), path);
    await tapKey(app, "tabs.history", "tab");
    await inspect("history");
    await tapFirst(app, translate("common.today"));
    await inspect("recap");
    await tapKey(app, "common.back");
    await tapKey(app, "history.key");
    await inspect("key");
    await pressEscape(app);
    await tapKey(app, "history.jump");
    await inspect("months");
    await pressEscape(app);
    await tapKey(app, "history.select");
    await app.locate("checkbox").first().click();
    await inspect("selecting");
    await tapKey(app, "home.loadout");
    await inspect("bulk loadout");
    await pressEscape(app);
    await tapKey(app, "common.done");
    await tapFirst(app, translate("outcome.win"));
    await inspect("match edit");
    await tapKey(app, "common.delete");
    await inspect("delete match");
    await pressEscape(app);
    await tapKey(app, "common.close");
    await tapKey(app, "match.addPast");
    await tapKey(app, "common.yesterday");
    await inspect("past match");
    await tapKey(app, "match.otherDay");
    await inspect("day calendar");
    await pressEscape(app);
    await tapKey(app, "common.close");
    await tapKey(app, "form.discard");
    await tapKey(app, "dimension.stages");
    await inspect("stage filter");
    await app.locate("checkbox").first().click();
    await pressEscape(app);
    await tapKey(app, "filter.period");
    await inspect("period filter");
    await tapKey(app, "filter.custom", "radio");
    await inspect("custom range");
    await pressEscape(app);
    await inspect("filtered history");
  },

  "stats screens": async (app, inspect, path) => {
    await app.launch(buildFullBackup(), path);
    await tapKey(app, "tabs.stats", "tab");
    await tapKey(app, "stats.stages");
    await inspect("by stage");
    await app.scrollDown(700);
    await inspect("stage table");
    await tapKey(app, "stats.grid");
    await inspect("grid");
    await app.tap("Paint Rush");
    await inspect("matches of a rule");
    await tapKey(app, "common.back");
    await tapKey(app, "common.back");
    await app.scrollDown(-9000);
    await tapKey(app, "stats.periods");
    await app.scrollDown(270);
    await inspect("by period");
    await app.scrollDown(900);
    await inspect("period table");
    await tapKey(app, "insights.title");
    await inspect("insights");
    await app.scrollDown(9000);
    await inspect("streaks");
    await tapKey(app, "common.back");
    await app.scrollDown(-30000);
    await tapKey(app, "stats.gear");
    await app.scrollDown(9000);
    await inspect("by gear");
    await tapFirst(app, GEAR.head);
    await inspect("breakdown");
    await tapKey(app, "common.back");
    await tapKey(app, "tabs.home", "tab");
    await tapFirst(app, translate("home.whatToBring"));
    await inspect("what to bring");
    await tapFirst(app, translate("briefing.addNotes"));
    await inspect("stage note");
  },

  "tracking screens": async (app, inspect, path) => {
    await app.launch(buildFullBackup({ tracksEverything: true }), path);
    await app.tap(joinList([translate("outcome.win"), LONG_STAGE]));
    await tapKey(app, "match.more");
    await app.scrollDown(2000);
    await inspect("more");
    await tapKey(app, "field.opponentWeaponIds", "combobox");
    await app.tap(LONG_WEAPON, "checkbox");
    await inspect("opponents picker");
    await tapKey(app, "common.done");
    await tapKey(app, "tracking.title");
    await inspect("what I track");
    await tapKey(app, "common.back");
    await tapKey(app, "common.save");
    await inspect("home");
    await app.scrollDown(420);
    await inspect("quick tags");
    await tapFirst(app, translate("field.power"));
    await inspect("power form");
    await tapKey(app, "common.close");
    await tapFirst(app, translate("field.lobbyId"));
    await inspect("lobby picker");
    await pressEscape(app);
    await tapKey(app, "tabs.history", "tab");
    await tapKey(app, "common.search");
    await inspect("note search");
    await tapKey(app, "tabs.stats", "tab");
    await tapKey(app, "stats.opponents");
    await inspect("by opponent");
    await tapKey(app, "stats.periods");
    await app.scrollDown(600);
    await inspect("power chart");
  },

  "catalogue screens": async (app, inspect, path) => {
    await app.launch(buildFullBackup(), path);
    await tapKey(app, "tabs.catalogue", "tab");
    await inspect("rules");
    await app.tap("Shell Toss");
    await inspect("item actions");
    await tapKey(app, "common.delete");
    await inspect("delete item");
    await pressEscape(app);
    await tapKey(app, "list.gear");
    await tapKey(app, "catalogue.add");
    await inspect("add item");
    await tapKey(app, "common.close");
    await tapKey(app, "catalogue.paste");
    await app.type(translate("catalogue.names"), "Cap\nBeret\ncap");
    await inspect("paste list");
    await tapKey(app, "common.save");
    await inspect("paste result");
    await tapKey(app, "common.ok");
    await tapKey(app, "list.weapons");
    await app.tap(LONG_WEAPON);
    await tapKey(app, "catalogue.rename");
    await inspect("rename");
    await tapKey(app, "catalogue.mergeInto");
    await inspect("merge picker");
    await app.tap("Roller X", "radio");
    await inspect("merge");
  },

  "settings screens": async (app, inspect, path) => {
    await app.launch(buildFullBackup(), path);
    await tapKey(app, "tabs.settings", "tab");
    await inspect("settings");
    await app.tap("Maximiliana-Josefine");
    await inspect("player");
    await tapKey(app, "settings.removePlayer");
    await inspect("remove player");
    await pressEscape(app);
    await tapKey(app, "common.close");
    await app.chooseFile(translate("transfer.importBackup"), JSON.stringify(buildBackup()));
    await inspect("import backup");
    await pressEscape(app);
    await tapKey(app, "settings.deleteAll");
    await inspect("delete all");
    await pressEscape(app);
    await app.scrollDown(9000);
    await inspect("about");
    await tapKey(app, "settings.licences");
    await app.page.getByRole("button", { expanded: false }).first().click();
    await inspect("licences");
  },

  "import screens": async (app, inspect, path) => {
    await app.launch(
      buildBackup({
        players: ["Aoi", "Ren"],
        matches: [{ stage: LONG_STAGE, splats: 4, playedAt: Date.UTC(2026, 2, 14, 20) }],
      }),
      path,
    );
    await tapKey(app, "tabs.settings", "tab");
    await tapKey(app, "import.title");
    await inspect("start");
    await app.chooseFile(
      translate("import.chooseFiles"),
      createWorkbook({ March: IMPORTED_ROWS, 集計: [["Total"]] }),
      "season 3.xlsx",
    );
    await inspect("year question");
    await tapKey(app, "import.sheets", "combobox");
    await inspect("sheets");
    await tapKey(app, "common.done");
    await app.tap("2026", "radio");
    await inspect("preview");
    await tapKey(app, "answer.update", "radio");
    await app.scrollDown(600);
    await inspect("questions");
    await scrollToAndTap(app, translate("import.line", { line: 2 }));
    await inspect("changed row");
    await pressEscape(app);
    await scrollToAndTap(app, translate("import.line", { line: 5 }));
    await inspect("add anyway");
    await pressEscape(app);
    await inspect("skipped rows");
  },

  "failure screens": async (app, inspect, path) => {
    await app.launch(buildFullBackup(), `/nowhere${path}`);
    await app.locate("button", translate("common.goHome")).waitFor();
    await inspect("unknown route");
    await app.closeAndDeleteReplica();
    await app.page.evaluate(() => localStorage.setItem("blotbook:value:3", "{"));
    await app.page.goto(path);
    await tapKey(app, "recovery.keep");
    await inspect("keep readable data");
    await pressEscape(app);
    await inspect("recovery");
    await app.chooseFile(translate("transfer.importBackup"), "{");
    await inspect("file not recognised");
    await app.page.evaluate(() => localStorage.setItem("blotbook:root", '{"schemaVersion":3}'));
    await app.page.goto(path);
    await app.locate("button", translate("common.retry")).waitFor();
    await inspect("newer version");

    await app.launch(buildFullBackup(), path);
    await app.locate("tab", translate("tabs.history")).waitFor();
    await app.page.evaluate(() => {
      Object.defineProperty(Intl.DateTimeFormat.prototype, "format", {
        get: () => {
          throw new Error("Deliberate crash");
        },
      });
    });
    await tapKey(app, "tabs.history", "tab");
    await app.locate("button", translate("recovery.export")).waitFor();
    await inspect("crash");
  },
};
