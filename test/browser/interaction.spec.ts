import { expect } from "@playwright/test";
import { DAY_MS } from "../../utils/calendar";
import { NO_MATCHES, ROTATION, SAVE_FAILED, logMatch, openStatsTab } from "../scenarios/steps";
import { buildBackup, createTestId } from "../support/backupBuilder";
import { BrowserApp } from "./BrowserApp";
import { test } from "./fixtures";

test("at 320×568, both pairs of buttons are in view above the toast", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const [stage, secondStage, name] = ["W", "あ", "M"].map((character) => character.repeat(40));
  await app.launch(
    buildBackup({
      rotation: { ...ROTATION, stage, secondStage },
      presets: [{ name: "Main", weapon: name, head: name }],
    }),
  );
  await app.hold(`Win, ${stage}`);
  await expect(app.locate("status")).toContainText("Saved · Undo");
  await app.expectControl(/^(Win|Lose),/, "button", 4);
  for (const button of await app.locate("button", /^(Win|Lose),/).all())
    await expect(button).toBeInViewport({ ratio: 1 });
});

test("swiping a History row offers Delete, with a confirmation", async ({ app, page }) => {
  await app.launch(buildBackup({ matches: [{}] }), "/history");
  const { y } = await app.locate("button", /^Win:/).boundingBox();
  await page.mouse.move(330, y + 30);
  await page.mouse.down();
  await page.mouse.move(120, y + 30, { steps: 12 });
  await page.mouse.up();
  await app.tap("Delete");
  await app.expectText("Delete this match?");
  await app.closeSheet("Delete");
  await app.expectText(NO_MATCHES);
});

test("touching the daily chart shows that day's record", async ({ app }) => {
  await app.launch(
    buildBackup({ matches: [{ outcome: "lose", playedAt: Date.now() - 5 * DAY_MS }, {}] }),
  );
  await openStatsTab(app, "By Period");
  await app.locate("img", /^Line chart/).click({ position: { x: 50, y: 80 } });
  await app.expectText("0W–1L · 0.0%");
});

test("History scrolls to its oldest match with a bounded number of rows", async ({ app }) => {
  await app.launch(
    buildBackup({ matches: [{ stage: "Oldest" }, ...Array(450).fill({})] }),
    "/history",
  );
  await expect(async () => {
    await app.scrollDown(50_000);
    await expect(app.locateText("Oldest")).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await app.locate("button", /^Win:/).count()).toBeLessThan(100);
});

test("Escape closes the top sheet and leaves the form open", async ({ app, page }) => {
  await app.launch(buildBackup({ matches: [{}] }));
  await app.tap(/^Win:/);
  await app.tap("Delete");
  await app.expectText("Delete this match?");
  await page.keyboard.press("Escape");
  await app.expectNoText("Delete this match?");
  await app.expectText("Match Edit");
});

for (const [name, path] of [
  ["an unknown route", "/nowhere"],
  ["a link to a deleted match", `/match/${createTestId()}`],
  ["a malformed link to an item", "/breakdown?of=%7B"],
]) {
  test(`${name} offers the way Home`, async ({ app }) => {
    await app.launch(buildBackup(), path);
    await app.tap("Go to Home");
    await app.expectControl("Win");
  });
}

test("a link into a new install leads to Player setup", async ({ app }) => {
  await app.launch(undefined, "/stats");
  await app.expectText("Player setup");
});

test("a second tab never overwrites the first one's matches", async ({ app, context }) => {
  await app.launch(buildBackup({ rotation: ROTATION }));
  const secondTab = new BrowserApp(await context.newPage());
  await secondTab.launch();
  await secondTab.tap("Lose");
  await logMatch(app, "Win");
  await secondTab.expectControl(/^Another tab has changed/);
  await secondTab.tap("Save");
  await secondTab.expectText(SAVE_FAILED);
  await app.expectStoredMatches([{ outcome: "win" }]);
});

test("sample data stays out of the real storage", async ({ app }) => {
  await app.launch(undefined, "/?sample=50");
  await logMatch(app, "Win");
  await app.openTab("Stats");
  await app.expectText("51 matches");
  expect((await app.readStorage()).values.size).toBe(0);
});

test("History mounts no more rows while a form covers it", async ({ app, page }) => {
  await app.launch(undefined, "/history?sample=1000");
  await app.tap("Add a past match");
  await app.tap("Win", "radio");
  await app.expectEnabled("Save");
  expect(await page.locator('[aria-label^="Win:"], [aria-label^="Lose:"]').count()).toBeLessThan(
    60,
  );
});

test("after localStorage is cleared, a reload restores every match", async ({ app, page }) => {
  await app.launch(buildBackup({ rotation: ROTATION, matches: [{}] }));
  await logMatch(app, "Lose");
  await app.expectText("Saved");
  await app.expectNoText("Saved");
  await page.evaluate(() => localStorage.clear());
  await app.restart();
  await app.expectText("Your data was restored");
  await app.expectStoredMatches([{}, { outcome: "lose" }]);
});
