import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { selectLocale, translate } from "../../i18n";
import { test } from "./fixtures";
import { TOURS } from "./tours";
import { waitForStablePage } from "./waitForStablePage";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

const CONFIGURATIONS = [
  { colorScheme: "light", locale: "en-US", viewport: { width: 390, height: 844 }, fontScale: 1 },
  { colorScheme: "dark", locale: "ja-JP", viewport: { width: 320, height: 568 }, fontScale: 1 },
  { colorScheme: "light", locale: "en-US", viewport: { width: 320, height: 568 }, fontScale: 2 },
];

const listAxeViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
  );
};

const listSmallTargets = (page) =>
  page
    .locator(
      "input:visible, :is([role=button], [role=radio], [role=checkbox], [role=combobox], [role=tab]):visible",
    )
    .evaluateAll((elements) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
        .map((element) => `Small target: ${element.ariaLabel ?? element.textContent}`),
    );

/** Text that is wider than its box, or that is outside the screen and cannot be scrolled to. */
const listCutText = (page) =>
  page.locator("[dir=auto]:not(input):visible").evaluateAll((elements) => {
    const canScroll = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === "auto" || canScroll(element.parentElement));
    const isOffScreen = (element) =>
      element.getBoundingClientRect().right > window.innerWidth + 1 && !canScroll(element);
    return elements
      .filter((element) => element.scrollWidth > element.clientWidth + 1 || isOffScreen(element))
      .map((element) => `Cut text: ${element.textContent}`);
  });

for (const { fontScale, ...options } of CONFIGURATIONS) {
  test.describe(`${options.colorScheme}, ${options.locale}, ${options.viewport.width} wide, text ×${fontScale}`, () => {
    test.use(options);

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(`${tourName} are accessible`, async ({ app, page }) => {
        selectLocale([{ languageTag: options.locale }]);
        const problems = [];
        const inspectScene = async (sceneName) => {
          await waitForStablePage(page);
          const found = [
            ...(await listSmallTargets(page)),
            ...(await (fontScale > 1 ? listCutText(page) : listAxeViolations(page))),
          ];
          problems.push(...found.map((problem) => `${sceneName}: ${problem}`));
        };
        await runTour(app, inspectScene, fontScale > 1 ? `/?fontScale=${fontScale}` : "/");
        expect(problems).toEqual([]);
      });
    }
  });
}

for (const locale of ["zh-CN", "zh-TW"]) {
  test.describe(locale, () => {
    test.use({ locale });

    test("titles use the system font", async ({ app }) => {
      selectLocale([{ languageTag: locale }]);
      await app.launch();
      await expect(app.locate("heading", translate("setup.title"))).not.toHaveCSS(
        "font-family",
        /MPLUS/,
      );
    });
  });
}
