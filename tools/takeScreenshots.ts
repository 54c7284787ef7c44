// Takes the README's screenshots from the built preview, with generated sample data.
import { runWithPreview } from "./previewServer";

const SCREENSHOTS = [
  { name: "home", colorScheme: "light", tab: "Home" },
  { name: "history", colorScheme: "dark", tab: "History" },
  { name: "stages", colorScheme: "light", tab: "Stats", segment: "By Stage" },
  { name: "periods", colorScheme: "dark", tab: "Stats", segment: "By Period" },
] as const;

const ANIMATION_WAIT_MS = 800;

runWithPreview(async (browser, baseURL) => {
  for (const screenshot of SCREENSHOTS) {
    const page = await browser.newPage({
      baseURL,
      colorScheme: screenshot.colorScheme,
      viewport: { width: 390, height: 780 },
      deviceScaleFactor: 1.5,
      timezoneId: "UTC",
    });
    await page.clock.install({ time: "2026-11-21T21:30Z" });
    await page.goto("/?sample=600&seed=2");
    await page.getByRole("tab", { name: screenshot.tab }).click();
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    if ("segment" in screenshot)
      await page.getByRole("button", { name: screenshot.segment }).click();
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await page.screenshot({ path: `docs/screenshots/${screenshot.name}.png` });
  }
});
