import { findExceededLimit } from "../../models/rules/capacity";
import { MAX_PRESETS } from "../../models/rules/limits";
import { changes } from "../../store/changes";
import { commitChange } from "../../store/commitChange";
import { readBackup } from "../../transfer/backup/readBackup";
import { writeBackup } from "../../transfer/backup/writeBackup";
import { describeFileError } from "../../views/transfer/fileMessages";
import { buildBackup, createTestId, describeMatches } from "../support/backupBuilder";
import { buildDatabase, createSeededStorage } from "../support/databases";
import { openTestStore } from "../support/storeHarness";

const fillHistory = (database, pageCount) => {
  const [[playerId, [page]]] = Object.entries(database.histories);
  return { ...database, histories: { [playerId]: Array(pageCount).fill(page) } };
};

const buildFullPage = (match = {}) =>
  buildDatabase({ matches: describeMatches("W".repeat(200), match) });

test("a change that passes 200,000 matches is refused", async () => {
  const database = await buildFullPage();
  expect(
    [1000, 1001].map((pageCount) => findExceededLimit(fillHistory(database, pageCount))),
  ).toEqual([undefined, "tooManyMatches"]);
});

test("data that is already past a limit can shrink", async () => {
  const database = await buildFullPage();
  expect(
    findExceededLimit(fillHistory(database, 1001), fillHistory(database, 1002)),
  ).toBeUndefined();
});

test("no backup is written that the app would refuse", async () => {
  const database = fillHistory(await buildFullPage({ note: "あ".repeat(200) }), 900);
  await expect(writeBackup(database, 0)).rejects.toMatchObject({ limit: "backupTooLarge" });
});

describe("with 2,000 presets", () => {
  const presets = Array(MAX_PRESETS).fill({
    name: "あ".repeat(20),
    weapon: "A",
    head: "B",
    clothing: "C",
    shoes: "D",
  });

  test("one more is refused, with the limit", async () => {
    const { store, getDatabase } = await openTestStore(
      await createSeededStorage(await buildDatabase({ presets })),
    );
    const change = changes.presetSaved({ ...getDatabase().presets[0], id: createTestId() });
    await expect(store.dispatch(commitChange(change))).rejects.toMatchObject({
      limit: "tooManyPresets",
    });
  });

  test("a backup with one more is refused, with the same limit", async () => {
    const { error } = await readBackup(
      JSON.stringify(buildBackup({ presets: [...presets, presets[0]] })),
    );
    expect(describeFileError(error)).toBe("That would pass the limit of 2,000 presets.");
  });
});
