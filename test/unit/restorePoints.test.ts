import { EMPTY_DATABASE } from "../../models/database";
import { createPlayer } from "../../models/entities/player";
import { changes } from "../../store/changes";
import { commitMajorChange } from "../../store/commitChange";
import { acceptUndoOffer, previewRestore, restoreDatabase } from "../../store/restoreThunks";
import { DAY_MS } from "../../utils/calendar";
import { createTestId } from "../support/backupBuilder";
import { openReplicatedStore } from "../support/replicatedStorage";
import { openTestStore } from "../support/storeHarness";

let app;

beforeEach(async () => {
  app = await openReplicatedStore();
});
afterEach(() => jest.restoreAllMocks());

const removeRen = (target = app) =>
  target.run(
    commitMajorChange(
      { kind: "playerRemoval" },
      changes.playerRemoved(target.getDatabase().players[1].id),
    ),
  );
const renamePlayer = (name) =>
  app.run(
    commitMajorChange(
      { kind: "merge", name },
      changes.playerRenamed({ id: app.getDatabase().players[0].id, name }),
    ),
  );
const restart = () => openTestStore(app.storage.clone());
const listPointNames = (target) => target.getRestorePoints().map((point) => point.cause.name);

test("a restore point brings the data back after a restart", async () => {
  const expected = app.getContent();
  await removeRen();
  const restarted = await restart();
  await restarted.run(restoreDatabase(restarted.getRestorePoints()[0]));
  expect(restarted.getContent()).toEqual(expected);
});

test("a restore can itself be undone", async () => {
  await removeRen();
  await app.addMatch();
  const expected = app.getContent();
  await app.run(restoreDatabase(app.getRestorePoints()[0]));
  await app.run(acceptUndoOffer());
  expect(app.getContent()).toEqual(expected);
});

test("the preview counts what a restore removes and brings back", async () => {
  await removeRen();
  await app.addMatch();
  expect(await app.store.dispatch(previewRestore(app.getRestorePoints()[0]))).toEqual({
    removedLoggedCount: 1,
    removedImportedCount: 0,
    changedCount: 0,
    addedCount: 1,
  });
});

test("the last three are kept", async () => {
  for (const name of "ABCD") await renamePlayer(name);
  expect(listPointNames(await restart())).toEqual(["B", "C", "D"]);
});

test("a change that fails displaces none", async () => {
  for (const name of "ABC") await renamePlayer(name);
  app.storage.setWritesFailing(true);
  await renamePlayer("D");
  expect(listPointNames(await restart())).toEqual(["A", "B", "C"]);
});

test("one is deleted after 30 days", async () => {
  await removeRen();
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 30 * DAY_MS + 1000);
  const storage = app.storage.clone();
  await openTestStore(storage);
  expect(Array.from(storage.replica.values.values()).join()).not.toContain("惜しい");
});

test("Undo works while the replica cannot be written", async () => {
  const expected = app.getContent();
  app.storage.replica.getFault = () => "reject";
  expect(await removeRen()).toBe(true);
  await app.run(acceptUndoOffer());
  expect(app.getContent()).toEqual(expected);
});

test("after a crash at any call of the replica, removed matches are in the data or in a restore point", async () => {
  for (let callIndex = 0, result = "crashed"; result === "crashed"; callIndex++) {
    const storage = app.storage.clone();
    const crashingApp = await openTestStore(storage);
    storage.replica.scheduleFault(callIndex, "crash");
    result = await removeRen(crashingApp);
    const restarted = await openTestStore(storage.clone());
    for (const point of restarted.getRestorePoints()) await restarted.run(restoreDatabase(point));
    expect(restarted.getContent().matches).toHaveLength(261);
  }
});

test("none outlives Delete all data, even if the replica fails at the time", async () => {
  await removeRen();
  app.storage.replica.setWritesFailing(true);
  await app.commit(changes.databaseReplaced(EMPTY_DATABASE));
  await app.commit(changes.playersAdded([createPlayer(createTestId(), 1, "Mio")]));
  expect((await restart()).getRestorePoints()).toEqual([]);
});
