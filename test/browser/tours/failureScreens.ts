import { translate } from "../../../i18n";
import { buildFullBackup } from "../fullBackup";
import { pressEscape, tapKey } from "./tourSteps";

export const tourFailureScreens = async (app, inspect, path) => {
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
  // The fault starts with the tap, so that no preloaded screen meets it first.
  await app.page.evaluate(() =>
    addEventListener("pointerdown", () =>
      Object.defineProperty(Intl.DateTimeFormat.prototype, "format", {
        get: () => {
          throw new Error("Deliberate crash");
        },
      }),
    ),
  );
  await tapKey(app, "tabs.history", "tab");
  await app.locate("button", translate("recovery.export")).waitFor();
  await inspect("crash");
};
