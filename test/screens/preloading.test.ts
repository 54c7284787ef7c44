import { screen } from "@testing-library/react-native";
import { DAY_MS } from "../../utils/calendar";
import { ROTATION, logMatch } from "../scenarios/steps";
import { launchApp } from "./NativeApp";
import { device } from "./device";

const waitForPreloading = (app) => app.advanceClock(2000);
const findHiddenText = (text) => screen.queryByText(text, { includeHiddenElements: true });

const launchAndPreload = async (description = {}) => {
  const app = await launchApp(description);
  await waitForPreloading(app);
  return app;
};

const SIBLINGS = { players: ["Aoi", "Ben"], rotation: [ROTATION, { player: 1, stage: "Pier 9" }] };

test("Quick Entry is mounted out of sight, and Win shows that instance", async () => {
  const app = await launchAndPreload();
  const hiddenLabel = findHiddenText("Save");
  await app.expectNoText("Save");
  await app.tap("Win");
  expect(screen.getByText("Save") === hiddenLabel).toBe(true);
});

test("a preloaded form takes the outcome and stage of the tapped button", async () => {
  const app = await launchAndPreload({ rotation: { ...ROTATION, secondStage: "Pier 9" } });
  await logMatch(app, "Lose, Pier 9");
  await app.expectStoredMatches([{ outcome: "lose", stage: "Pier 9" }]);
});

test("a preloaded form that was opened with Lose closes without a question", async () => {
  const app = await launchAndPreload();
  await app.tap("Lose");
  await app.tap("Close");
  await app.expectControl("Win");
});

test("a preloaded form logs the time of the save", async () => {
  const app = await launchAndPreload();
  const laterTime = Date.now() + DAY_MS;
  await app.setClock(laterTime);
  await logMatch(app, "Win");
  await app.expectStoredMatches([{ playedAt: expect.closeTo(laterTime, -4) }]);
});

test("a discarded form leaves nothing in the next preloaded one", async () => {
  const app = await launchAndPreload();
  for (const name of ["Win", "More"]) await app.tap(name);
  await app.type("Note", "Close one");
  for (const name of ["Close", "Discard"]) await app.tap(name);
  await waitForPreloading(app);
  await app.tap("Win");
  await app.expectInput("Note", "");
});

test("a form that was preloaded for a sibling logs the active player's match", async () => {
  const app = await launchAndPreload(SIBLINGS);
  await app.tap("Ben", "radio");
  await logMatch(app, "Win");
  await app.expectStoredMatches([{ player: "Ben", stage: "Pier 9" }]);
});

test("a preloaded form waits for a switch of player that is still being written", async () => {
  const app = await launchAndPreload(SIBLINGS);
  app.services.storage.getFault = () => new Promise((resolve) => setTimeout(resolve, 300));
  await app.tap("Ben", "radio");
  await app.tap("Win");
  await app.advanceClock(3000);
  await app.expectSelection("Stage", "Pier 9");
});

test("a preloaded form follows a later change to the 24-hour clock", async () => {
  const app = await launchAndPreload();
  device.setUses24HourClock(true);
  await device.returnToApp();
  for (const name of ["Win", "Played"]) await app.tap(name);
  await app.selectSegment("Yesterday");
  await app.expectInput("Hour (0–23)", "");
});

test("without a stage, no picker opens by itself", async () => {
  await launchAndPreload({ rotation: undefined });
  expect(findHiddenText("Add new")).toBeNull();
});

test("nothing is preloaded while Undo is offered", async () => {
  const app = await launchAndPreload();
  await logMatch(app, "Win");
  await waitForPreloading(app);
  expect(findHiddenText("Save")).toBeNull();
});

test.each([
  ["History", /^Win: Harbor Deck/],
  ["Stats", /^Zone Control: 1 match/],
])("a preloaded %s shows a match that was logged afterwards", async (tab, rowName) => {
  const app = await launchAndPreload();
  await waitForPreloading(app);
  await app.hold("Win");
  await app.openTab(tab);
  await app.expectControl(rowName);
});
