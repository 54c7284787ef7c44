import { expect } from "@playwright/test";
import { test } from "./fixtures";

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
