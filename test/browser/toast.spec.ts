import { expect } from "@playwright/test";
import { MINUTE_MS } from "../../utils/calendar";
import { ROTATION, logMatch } from "../scenarios/steps";
import { buildBackup } from "../support/backupBuilder";
import { test } from "./fixtures";

const expectAbove = (upper, lower) =>
  expect
    .poll(async () => {
      const [upperBox, lowerBox] = [await upper.boundingBox(), await lower.boundingBox()];
      return lowerBox.y - (upperBox.y + upperBox.height);
    })
    .toBeGreaterThanOrEqual(0);

test.use({ viewport: { width: 320, height: 568 } });

test("the toast is between Win and the tab bar", async ({ app }) => {
  await app.launch(buildBackup({ rotation: ROTATION }));
  await logMatch(app, "Win");
  await expectAbove(app.locate("button", "Win"), app.locate("status"));
  await expectAbove(app.locate("status"), app.locate("tablist"));
});

test("the toast appears at its final position after a visit to another screen", async ({
  app,
  page,
}) => {
  await app.setClock(Date.now());
  await app.launch(buildBackup({ rotation: ROTATION }));
  for (const name of ["Win", "More", "What I track", "Back"]) await app.tap(name);
  // With the clock paused, the form stays open after its save.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await app.tap("Save");
  await expectAbove(app.locate("status"), app.locate("button", "Save"));
});

test("with 200% text, the toast is above the pinned Win button", async ({ app }) => {
  await app.launch(buildBackup({ rotation: ROTATION }), "/?fontScale=2");
  await logMatch(app, "Win");
  await expectAbove(app.locate("status"), app.locate("button", "Win"));
});

test("the end of a screen can be scrolled clear of the toast", async ({ app }) => {
  await app.launch(buildBackup({ rotation: ROTATION }));
  await app.hold("Win");
  await app.scrollDown(2000);
  await expectAbove(app.locate("button", /^Win:/), app.locate("status"));
});
