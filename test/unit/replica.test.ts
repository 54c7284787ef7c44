import * as fc from "fast-check";
import { deepStrictEqual } from "node:assert";
import { countAllMatches } from "../../models/database";
import { changes } from "../../store/changes";
import { commitChange } from "../../store/commitChange";
import { MANIFEST_KEY } from "../../store/persistence/keys";
import { recoverDatabase } from "../../store/recovery/recoverDatabase";
import { editValue, findPageKey, flipBit, truncateValue } from "../support/corruption";
import { openReplicatedStore } from "../support/replicatedStorage";
import { openTestStore, tryOpenStore } from "../support/storeHarness";
import { createStorageServices } from "../support/testServices";

let app;
let storage;

beforeEach(async () => {
  app = await openReplicatedStore();
  storage = app.storage.clone();
});

const expectWholeData = async (device) =>
  deepStrictEqual((await openTestStore(device)).getContent(), app.getContent());

/** Logs a match that does not reach the replica, and returns the storages after a restart. */
const createStaleReplica = async () => {
  app.storage.replica.setWritesFailing(true);
  expect(await app.addMatch()).toBe(true);
  return app.storage.clone();
};

describe("with the primary storage wiped", () => {
  beforeEach(() => storage.values.clear());

  test("start-up restores everything", () => expectWholeData(storage));

  test("only the first start reports a restore", async () => {
    expect([
      (await openTestStore(storage)).wasRestored,
      (await openTestStore(storage.clone())).wasRestored,
    ]).toEqual([true, false]);
  });

  test("a replica that fails to read leads to Retry, without a write", async () => {
    storage.replica.getFault = () => "reject";
    expect((await tryOpenStore(storage)).error.kind).toBe("unreadable");
    expect([...storage.listWrites(), ...storage.replica.listWrites()]).toEqual([]);
  });

  test("a crash at any call of the restore loses nothing", async () => {
    for (let callIndex = 0, result = "crashed"; result === "crashed"; callIndex++) {
      const device = storage.clone();
      device.scheduleFault(callIndex, "crash");
      result = await Promise.race([openTestStore(device), device.crashed]);
      await expectWholeData(device.clone());
    }
  });

  test("a replica without its manifest is recovered", async () => {
    storage.replica.values.delete(MANIFEST_KEY);
    expect((await tryOpenStore(storage)).error.kind).toBe("corrupt");
    expect(
      countAllMatches((await recoverDatabase(createStorageServices(storage), {})).database),
    ).toBe(261);
  });
});

test.each([
  ["primary storage", (device) => device, (device) => device.replica],
  ["replica", (device) => device.replica, (device) => device],
])(
  "any changed character of the %s is repaired from the other copy",
  (_name, getTarget, getOther) =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...getTarget(storage).values.keys()),
        fc.nat(),
        fc.nat(6),
        async (key, position, bit) => {
          const device = storage.clone();
          editValue(getTarget(device), key, (text) => flipBit(text, position, bit));
          await expectWholeData(device);
          getOther(device).values.clear();
          await expectWholeData(device.clone());
        },
      ),
      { numRuns: 100 },
    ),
);

test("a primary storage that fails to read leads to Retry, although the replica is whole", async () => {
  storage.getFault = () => "reject";
  expect((await tryOpenStore(storage)).error.kind).toBe("unreadable");
});

describe("a stale replica", () => {
  test("never replaces newer data", async () => expectWholeData(await createStaleReplica()));

  test("does not replace newer values that have lost their manifest", async () => {
    const device = await createStaleReplica();
    device.values.delete(MANIFEST_KEY);
    expect((await tryOpenStore(device)).error.kind).toBe("corrupt");
    expect(
      countAllMatches((await recoverDatabase(createStorageServices(device), {})).database),
    ).toBe(262);
  });

  test("gives back its version of a page that is lost", async () => {
    const device = await createStaleReplica();
    truncateValue(device, findPageKey(device, 36));
    expect((await recoverDatabase(createStorageServices(device), {})).lostMatchCount).toBe(1);
  });

  test("catches up with the next commit", async () => {
    await createStaleReplica();
    app.storage.replica.setWritesFailing(false);
    await app.commit(changes.playerActivated(app.getDatabase().players[1].id));
    app.storage.values.clear();
    await expectWholeData(app.storage.clone());
  });
});

test("a replica that is newer than the primary storage becomes a restore point", async () => {
  await app.addMatch();
  storage.replica.values = app.storage.replica.values;
  expect((await openTestStore(storage)).getRestorePoints()).toMatchObject([
    { snapshot: { matchCount: 262 } },
  ]);
});

test("a save is answered before the replica is touched", async () => {
  const callCount = app.storage.replica.calls.length;
  await app.store.dispatch(commitChange(changes.matchDeleted(app.getContent().matches[0])));
  expect(app.storage.replica.calls).toHaveLength(callCount);
});

test("a save copies one page to the replica", async () => {
  const textsBefore = new Set(app.storage.replica.values.values());
  await app.addMatch();
  expect(
    Array.from(app.storage.replica.values.values()).filter(
      (text) => !textsBefore.has(text) && text.includes("rowCount"),
    ),
  ).toHaveLength(1);
});
