import { translate } from "../../../i18n";
import { buildBackup } from "../../support/backupBuilder";
import { buildFullBackup } from "../fullBackup";
import { pressEscape, tapKey } from "./tourSteps";

export const tourSettingsScreens = async (app, inspect, path) => {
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
};
