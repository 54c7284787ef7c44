import { translate } from "../../../i18n";
import { tapChange, tapKey } from "./tourSteps";

export const tourEmptyScreens = async (app, inspect, path) => {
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
};
