import { screen } from "@testing-library/react-native";
import { ROTATION, SAVE_FAILED, logMatch } from "../scenarios/steps";
import { buildBackup } from "../support/backupBuilder";
import { NativeApp } from "./NativeApp";

const launchWithSlowWrites = async () => {
  const app = new NativeApp();
  await app.launch(
    buildBackup({
      players: ["Aoi", "Ben"],
      rotation: [ROTATION, { player: 1, stage: "Pier 9" }],
      matches: [{ outcome: "lose" }],
    }),
  );
  app.services.storage.getFault = () => new Promise((resolve) => setTimeout(resolve, 300));
  return app;
};

const finishWrites = (app) => app.advanceClock(3000);

test("Win during a switch of player logs the new player's match", async () => {
  const app = await launchWithSlowWrites();
  await app.tap("Ben", "radio");
  await app.tap("Win");
  await finishWrites(app);
  await app.tap("Save");
  await finishWrites(app);
  await app.expectStoredMatches([{}, { player: "Ben", stage: "Pier 9" }]);
});

test("a hold during a switch of player logs the new player's match", async () => {
  const app = await launchWithSlowWrites();
  await app.tap("Ben", "radio");
  await app.hold("Win");
  await finishWrites(app);
  await app.expectStoredMatches([{}, { player: "Ben", stage: "Pier 9" }]);
});

test("switching back during a switch of player ends on the last choice", async () => {
  const app = await launchWithSlowWrites();
  await app.tap("Ben", "radio");
  await app.tap("Aoi", "radio");
  await finishWrites(app);
  await app.expectChecked("Aoi");
});

test("a form that is being saved does not offer Discard", async () => {
  const app = await launchWithSlowWrites();
  await app.tap("Win");
  await app.tap("Lose", "radio");
  await app.tap("Save");
  await app.tap("Close");
  expect(screen.queryByText("Discard")).toBeNull();
  await finishWrites(app);
  await app.expectText("Saved");
});

test("a form that was covered during its write closes when it is uncovered", async () => {
  const app = await launchWithSlowWrites();
  for (const name of ["Win", "More", "Save", "What I track"]) await app.tap(name);
  await finishWrites(app);
  await app.tap("Back");
  await app.expectNoControl("Save");
});

test("a form that is closed during a failing write stays open with the error", async () => {
  const app = await launchWithSlowWrites();
  app.services.storage.capacityBytes = 0;
  await logMatch(app, "Win");
  await app.tap("Close");
  await finishWrites(app);
  await app.expectText(SAVE_FAILED);
});

test("a confirmed deletion cannot be cancelled while it is written", async () => {
  const app = await launchWithSlowWrites();
  for (const name of [/^Lose:/, "Delete", "Delete", "Cancel"]) await app.tap(name);
  expect(screen.getByText("Delete this match?")).toBeOnTheScreen();
});
