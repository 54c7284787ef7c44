import { expect } from "@playwright/test";
import { DAY_MS } from "../../utils/calendar";
import {
  ROTATION,
  addItem,
  addPickerName,
  logMatch,
  openRotation,
  pickItem,
} from "../scenarios/steps";
import { buildBackup, describeMatches } from "../support/backupBuilder";
import { test } from "./fixtures";

const TWO_STAGES = { ...ROTATION, secondStage: "Kelp Market" };

for (const stage of ["Harbor Deck", "Kelp Market"]) {
  test(`${stage} takes 2 taps`, async ({ app }) => {
    await app.launch(buildBackup({ rotation: TWO_STAGES }));
    await logMatch(app, `Win, ${stage}`);
    await app.expectStoredMatches([{ stage }]);
    expect(await app.countTaps()).toBe(2);
  });

  test(`${stage} takes 1 hold`, async ({ app }) => {
    await app.launch(buildBackup({ rotation: TWO_STAGES }));
    await app.hold(`Lose, ${stage}`);
    await app.expectStoredMatches([{ stage }]);
    expect(await app.countTaps()).toBe(1);
  });
}

test("a first match with a full loadout takes 13 taps, and the second takes 2", async ({ app }) => {
  await app.launch();
  await app.type("Player 1", "Aoi");
  await app.tap("Save");
  await app.tap("Win");
  await addPickerName(app, "Harbor Deck");
  for (const field of ["Weapon", "Head", "Clothing", "Shoes"])
    await addItem(app, field, `My ${field}`);
  await app.tap("Save");
  expect(await app.countTaps()).toBe(13);
  await logMatch(app, "Lose");
  await app.expectStoredMatches(
    Array(2).fill({ stage: "Harbor Deck", weapon: "My Weapon", shoes: "My Shoes" }),
  );
  expect(await app.countTaps()).toBe(15);
});

test("a new rotation takes 5 taps", async ({ app }) => {
  await app.launch(
    buildBackup({
      rotation: TWO_STAGES,
      items: [{ rule: "Paint Rush", stage: "Pier 9" }, { stage: "Dry Dock" }],
    }),
  );
  await openRotation(app);
  for (const name of ["Paint Rush", "Pier 9", "Dry Dock"]) await app.tap(name, "checkbox");
  await app.tap("Save");
  await app.expectText("Paint Rush");
  await app.expectControl(/^Win, (Pier 9|Dry Dock)$/, "button", 2);
  expect(await app.countTaps()).toBe(5);
});

test("moving a day's matches to another stage takes 5 taps", async ({ app }) => {
  await app.launch(
    buildBackup({
      items: [{ stage: "Pier 9" }],
      matches: [{ playedAt: Date.now() - 2 * DAY_MS }, ...describeMatches("WL".repeat(5))],
    }),
  );
  await app.openTab("History");
  await app.tap("Select matches");
  await app.tap(/^Today:/, "checkbox");
  await app.tap("Stage");
  await app.tap("Pier 9", "radio");
  await app.expectStoredMatches([{ stage: "Harbor Deck" }, ...Array(10).fill({ stage: "Pier 9" })]);
  expect(await app.countTaps()).toBe(5);
});

for (const [rotationName, rotation, selectStage] of [
  ["one stage", ROTATION, (app, stage, index) => index > 0 && pickItem(app, "Stage", stage)],
  ["two stages", TWO_STAGES, (app, stage) => app.tap(stage, "radio")],
]) {
  test(`five matches from yesterday on alternating stages take at most 22 taps, with a rotation of ${rotationName}`, async ({
    app,
  }) => {
    const stages = ["Harbor Deck", "Kelp Market", "Harbor Deck", "Kelp Market", "Harbor Deck"];
    await app.launch(buildBackup({ rotation, items: [{ stage: "Kelp Market" }] }));
    await app.openTab("History");
    await app.tap("Add a past match");
    await app.selectSegment("Yesterday");

    for (const [index, stage] of stages.entries()) {
      await selectStage(app, stage, index);
      await app.tap("Win", "radio");
      await app.tap(index < 4 ? "Save and add another" : "Save");
    }
    await app.expectControl(/^Yesterday:/);
    await app.expectStoredMatches(stages.map((stage) => ({ stage })));
    expect(await app.countTaps()).toBeLessThanOrEqual(22);
  });
}

test.describe("with everything tracked", () => {
  const RANKED = { ...ROTATION, lobby: "Ranked" };
  const TRACKED_MATCH = { ...RANKED, power: 2118.5, tags: ["lag"], opponents: ["Brush"] };

  test.beforeEach(({ app }) =>
    app.launch(
      buildBackup({
        rotation: RANKED,
        lobbyRotations: [{ lobby: "Scrim", rule: "Shell Toss", stage: "Pier 9" }],
        matches: [TRACKED_MATCH],
      }),
    ),
  );

  test("a match with a tag takes 3 taps", async ({ app }) => {
    await logMatch(app, "Win");
    await app.tap("lag", "checkbox");
    await app.expectStoredMatches([{}, { lobby: "Ranked", tags: ["lag"] }]);
    expect(await app.countTaps()).toBe(3);
  });

  test("a new power takes 2 taps and its digits", async ({ app }) => {
    await app.tap("Power: 2118.5");
    await expect(app.locate("textbox", "Power")).toBeFocused();
    await app.page.keyboard.type("2143.5");
    await app.tap("Save");
    await app.expectStoredMatches([{ power: 2143.5 }]);
    expect(await app.countTaps()).toBe(2);
  });

  test("going back to a lobby takes 2 taps", async ({ app }) => {
    await app.tap("Lobby: Ranked");
    await app.tap("Scrim", "radio");
    await app.expectText("Pier 9");
    expect(await app.countTaps()).toBe(2);
  });
});
