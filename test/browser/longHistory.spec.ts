import { expect } from "@playwright/test";
import { scrollToListEnd } from "../../tools/scrollToListEnd";
import { test } from "./fixtures";

test("after a save, a very long History restarts from the day that was in view", async ({
  app,
}) => {
  await app.launch(undefined, "/history?sample=12000");
  await scrollToListEnd(app.page);
  const oldestRowName = await app
    .locate("button", /^(Win|Lose):/)
    .evaluateAll(
      (rows) =>
        rows.sort(
          (upper, lower) => lower.getBoundingClientRect().y - upper.getBoundingClientRect().y,
        )[0].ariaLabel,
    );
  await app.openTab("Home");
  await app.hold("Win");
  await app.openTab("History");
  await expect(app.locate("button", "Back to the newest matches")).toBeInViewport();
  await scrollToListEnd(app.page);
  await app.expectControl(oldestRowName);
});
