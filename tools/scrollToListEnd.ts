import type { Page } from "@playwright/test";

/** Scrolls a list of matches down until it stops growing. */
export const scrollToListEnd = async (page: Page) => {
  const list = await page
    .getByRole("button", { name: /^(Win|Lose):/ })
    .first()
    .evaluateHandle((row) => {
      let element: Element = row;
      while (element.parentElement && getComputedStyle(element).overflowY !== "auto")
        element = element.parentElement;
      return element;
    });
  for (let height = 0, unchangedCount = 0; unchangedCount < 4;) {
    const nextHeight = await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    unchangedCount = nextHeight === height ? unchangedCount + 1 : 0;
    height = nextHeight;
    await page.waitForTimeout(400);
  }
};
