import { expect } from "@playwright/test";
import { selectLocale } from "../../i18n";
import { MINUTE_MS } from "../../utils/calendar";
import { ROTATION, logMatch } from "../scenarios/steps";
import { buildBackup } from "../support/backupBuilder";
import { test } from "./fixtures";
import { TOURS } from "./tours";

const DESCRIPTION = {
  rotation: ROTATION,
  presets: [{ name: "Main" }],
  items: Array.from({ length: 14 }, (_, index) => ({ rule: `Rule ${10 + index}` })),
  matches: [{ outcome: "lose" }],
};

test.beforeEach(({ app }) => app.setClock(Date.now()));

for (const intervalMs of [150, 450]) {
  test.describe(`with ${intervalMs} ms between the taps`, () => {
    test.beforeEach(({ app }) => app.launch(buildBackup(DESCRIPTION)));

    test("Keep editing does not save the edit", async ({ app }) => {
      await app.tap(/^Lose:/);
      await app.tap("Win", "radio");
      await app.tap("Close");
      await app.doubleTap(app.locate("button", "Keep editing"), { intervalMs });
      await app.expectText("Match Edit");
      await app.expectStoredMatches([{ outcome: "lose" }]);
    });

    test("the lower edge of a picker's Clear does not change the outcome", async ({ app }) => {
      await app.tap("Win");
      await app.tap("Rule", "combobox");
      await app.doubleTap(app.locate("button", "Clear"), { intervalMs, heightFraction: 0.95 });
      await app.expectSelection("Rule", "Not set");
      await app.expectChecked("Win");
    });

    test("a low option of a picker does not save the match", async ({ app }) => {
      await app.tap("Win");
      await app.tap("Rule", "combobox");
      await app.doubleTap(app.locate("radio", "Rule 20"), { intervalMs, heightFraction: 0.1 });
      await app.expectSelection("Rule", "Rule 20");
      await app.expectStoredMatches([{}]);
    });

    test("a field does not choose from the picker that it opens", async ({ app }) => {
      await app.tap("Win");
      await app.doubleTap(app.locate("combobox", "Rule"), { intervalMs, heightFraction: 0.9 });
      await app.expectControl("Add new");
    });
  });
}

test("both taps on Previous month count", async ({ app, page }) => {
  await page.clock.setSystemTime(Date.UTC(2026, 5, 20));
  await app.launch(buildBackup(), "/stats");
  await app.tap("Custom range");
  await app.doubleTap(app.locate("button", "Previous month"), { intervalMs: 150 });
  await app.expectText("Apr 2026");
});

test("Save takes a tap at once after Win", async ({ app, page }) => {
  await app.launch(buildBackup({ rotation: ROTATION }));
  await app.expectControl("Win");
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await logMatch(app, "Win");
  await app.expectStoredMatches([{ outcome: "win" }]);
});

/** A control that stays in place and toggles. Each tap on it counts. */
const isToggle = (locator) =>
  locator.evaluate(
    (element) => element.matches("[role=checkbox]") || element.textContent === "More",
  );

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`on ${tourName}, no second tap has an effect`, async ({ app }) => {
    test.slow();
    selectLocale([]);
    app.pressControl = async (locator) => {
      if (await isToggle(locator)) return locator.click();
      const { afterFirstTap, afterSecondTap } = await app.doubleTap(locator);
      expect(afterSecondTap, String(locator)).toEqual(afterFirstTap);
    };
    await runTour(app, () => undefined, "/");
  });
}
