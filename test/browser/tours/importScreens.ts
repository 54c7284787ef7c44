import { createWorkbook } from "../../../dev/sampleFiles/sampleWorkbook";
import { translate } from "../../../i18n";
import { buildBackup } from "../../support/backupBuilder";
import { LONG_STAGE } from "../fullBackup";
import { pressEscape, scrollToAndTap, tapKey } from "./tourSteps";

const IMPORTED_ROWS = [
  ["result", "map", "mode", "lobby", "kills", "date", "mood"],
  ["win", LONG_STAGE, "Paint Rush (Open)", "Open", 5, "3/14 20:00Z", "fine"],
  ["lose", "New Quay", "Shell Game", "Open", 2, "3/14 20:06Z"],
  ["lose", "New Quay", "Shell Game", "Open", 2, "3/14 20:06Z"],
  ["Wni", "New Quay", "Paint Rush"],
  ["win", "うみねこ港", "Paint Rush", "Open", 250, "3/14 20:18Z"],
];

export const tourImportScreens = async (app, inspect, path) => {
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
};
