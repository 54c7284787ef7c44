import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./tools/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  workers: "100%",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Asia/Tokyo",
    actionTimeout: 20_000,
  },
  webServer: { command: `npm run -s preview -- --port ${port}`, port },
});
