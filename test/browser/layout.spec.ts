import { expect } from "@playwright/test";
import { DAY_MS } from "../../utils/calendar";
import { ROTATION } from "../scenarios/steps";
import { buildBackup } from "../support/backupBuilder";
import { test } from "./fixtures";
import { buildFullBackup } from "./fullBackup";

for (const tab of ["By Rule", "By Stage", "By Weapon", "By Gear"]) {
  test(`${tab} shows its verdicts and two rows without scrolling`, async ({ app }) => {
    await app.launch(undefined, "/stats?sample=5000");
    await app.selectSegment(tab);
    await expect(app.locate("button", /^Best so far/)).toBeInViewport({ ratio: 1 });
    await expect(app.locate("button", /^(?!Best|Worst).+ matches, /).nth(1)).toBeInViewport({
      ratio: 1,
    });
  });
}

test("By Period shows its chart without scrolling", async ({ app }) => {
  await app.launch(undefined, "/stats?sample=500");
  await app.selectSegment("By Period");
  await expect(app.locate("img", /^Line chart of Win rate/)).toBeInViewport({ ratio: 1 });
});

test("a table's header stays in view", async ({ app }) => {
  await app.launch(undefined, "/stats?sample=5000");
  await app.selectSegment("By Gear");
  await app.scrollDown(5000);
  await expect(app.locate("button", /^Best so far/)).not.toBeInViewport();
  await expect(app.locate("button", "Sort by Wins").last()).toBeInViewport();
});

test("both pairs of buttons fit at 320 × 568, with everything that Home can show above them", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setClock(Date.now() + DAY_MS);
  await app.launch(buildFullBackup({ tracksEverything: true }));
  await app.expectText("Still this rotation?");
  await expect(app.locate("button", /^Lose, /).nth(1)).toBeInViewport({ ratio: 1 });
});

test("with More open, the counts and Save fit in the height that a keyboard leaves", async ({
  app,
  page,
}) => {
  await app.launch(buildBackup({ rotation: ROTATION }));
  await app.tap("Win");
  await app.tap("More");
  await app.tap("Save");
  await app.tap("Win");
  await page.setViewportSize({ width: 320, height: 290 });
  for (const name of ["Splats", "Assists", "Deaths", "Specials used"])
    await expect(app.locate("textbox", name)).toBeInViewport({ ratio: 1 });
  await expect(app.locate("button", "Save")).toBeInViewport({ ratio: 1 });
});
