import { translate } from "../../../i18n";

export const tapKey = (app, key, role = "button") => app.tap(translate(key), role);
export const tapChange = (app, cardKey) =>
  app.tapInGroup(translate(cardKey), translate("common.change"));
export const tapFirst = (app, prefix) =>
  app.pressControl(app.locate("button", new RegExp(`^${prefix}`)).first());
/** For a row of a virtualised list, which exists only near the visible part. */
export const scrollToAndTap = async (app, prefix) => {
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
export const pressEscape = async (app) => {
  await app.locate("dialog").first().waitFor();
  await app.page.keyboard.press("Escape");
  await app.locate("dialog").waitFor({ state: "detached" });
};
