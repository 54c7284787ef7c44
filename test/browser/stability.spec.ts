import { expect } from "@playwright/test";
import { createRandom } from "../../dev/random";
import { ROTATION } from "../scenarios/steps";
import { buildBackup } from "../support/backupBuilder";
import { test } from "./fixtures";
import { waitForStablePage } from "./waitForStablePage";

const DISPLAY_CHANGES = {
  "colour scheme": (page) => page.emulateMedia({ colorScheme: "dark" }),
  "window size": (page) => page.setViewportSize({ width: 700, height: 900 }),
};

for (const [name, changeDisplay] of Object.entries(DISPLAY_CHANGES)) {
  test.describe(`a change of ${name}`, () => {
    const applyChange = async (page) => {
      await changeDisplay(page);
      await waitForStablePage(page);
    };

    test("keeps typed text", async ({ app, page }) => {
      await app.launch(buildBackup({ rotation: ROTATION }));
      await app.tap("Win");
      await app.tap("More");
      await app.type("Note", "Close one");
      await applyChange(page);
      await app.expectInput("Note", "Close one");
    });

    test("keeps the place in History", async ({ app, page }) => {
      await app.launch(
        buildBackup({ matches: [{ stage: "Oldest" }, ...Array(40).fill({})] }),
        "/history",
      );
      await expect(async () => {
        await app.scrollDown(50_000);
        await expect(app.locateText("Oldest")).toBeInViewport({ timeout: 500 });
      }).toPass();
      await applyChange(page);
      await expect(app.locateText("Oldest")).toBeInViewport();
    });
  });
}

test("a list that shrinks while it is measured does not throw", async ({ app, page }) => {
  await app.launch(undefined, "/stats?sample=200");
  const segments = await Promise.all(
    ["By Gear", "By Rule"].map((name) => app.locate("button", name).elementHandle()),
  );
  await page.evaluate(async (elements) => {
    for (let index = 0; index < 40; index++) {
      elements[index % 2].click();
      for (let frame = 0; frame < index % 3; frame++) await new Promise(requestAnimationFrame);
    }
  }, segments);
  await app.expectControl(/^Zone Control:/);
});

for (const seed of [1, 2]) {
  test(`random quick taps cause no error, with seed ${seed}`, async ({ app, page }) => {
    const random = createRandom(seed + Number(process.env.TEST_SEED ?? 0));
    page.on("filechooser", (chooser) => chooser.setFiles([]));
    await app.launch(undefined, "/?sample=200");
    await app.expectControl("Win");
    const controls = page.locator(
      ":is([role=button], [role=radio], [role=checkbox], [role=combobox], [role=tab]):visible",
    );
    for (let step = 0; step < 150; step++) {
      const points = await controls.evaluateAll((elements) =>
        elements.flatMap((element) => {
          const { x, y, width, height } = element.getBoundingClientRect();
          const point = [x + width / 2, y + height / 2];
          return element.contains(document.elementFromPoint(...point)) ? [point] : [];
        }),
      );
      await page.mouse.click(...(random.pickItem(points) ?? [1, 1]));
    }
    expect(await app.countTaps()).toBe(150);
    await app.expectNoText("Something went wrong");
  });
}

test("players with similar long names have different chips, and the active one is whole", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch(
    buildBackup({ players: ["Takahashi Hinata", "Takahashi Ren", "Takahashi Mio"] }),
  );
  await expect(app.locate("radio")).toHaveText(["Takahashi Hinata", "…Ren", "…Mio"]);
  const isCut = (element) => element.scrollWidth > element.clientWidth;
  expect(await app.locateText("Takahashi Hinata").evaluate(isCut)).toBe(false);
});
