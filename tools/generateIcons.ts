// Renders every icon and splash image from assets/blot.svg.
import { chromium } from "@playwright/test";
import { readFileSync, writeFileSync } from "node:fs";
import { PALETTES } from "../components/theme/palettes";
import { getLaunchOptions } from "./chromium";

const { light, dark } = PALETTES;

// `scale` is the blot's share of the image. Android may crop an adaptive icon to its central 61%.
const IMAGES = [
  { name: "icon", size: 1024, scale: 0.74, ink: light.onFill, background: light.accent },
  { name: "icon-development", size: 1024, scale: 0.74, ink: light.onFill, background: light.lose },
  { name: "icon-adaptive", size: 1024, scale: 0.54, ink: light.onFill },
  { name: "splash-light", size: 1024, scale: 1, ink: light.accent },
  { name: "splash-dark", size: 1024, scale: 1, ink: dark.accent },
  { name: "favicon", size: 64, scale: 1, ink: light.accent },
];

const generateIcons = async () => {
  const svg = readFileSync("assets/blot.svg", "utf8");
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { name, size, scale, ink, background } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background ?? "none"} }
        svg { width: ${scale * size}px; fill: ${ink} }
      </style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !background });
  }

  // The app draws the same shape with react-native-svg.
  const shape = {
    viewBox: await page.locator("svg").getAttribute("viewBox"),
    path: await page.locator("path").getAttribute("d"),
  };
  writeFileSync("assets/blot.json", `${JSON.stringify(shape, null, 2)}\n`);
  await browser.close();
};

generateIcons();
