import { isDeepStrictEqual } from "node:util";
import { createRandom } from "../../dev/random";
import { EMPTY_DATABASE } from "../../models/database";
import { changes } from "../../store/changes";
import { TestStorage } from "../support/TestStorage";
import { describeMatches } from "../support/backupBuilder";
import { CHANGE_KINDS, generateChange } from "../support/changeModel";
import { buildDatabase, createSeededStorage } from "../support/databases";
import { openTestStore } from "../support/storeHarness";

const createBaseStorage = async () =>
  createSeededStorage(
    await buildDatabase({
      players: ["Aoi", "Ren"],
      rotation: { stage: "Harbor Deck", secondStage: "Pier 9" },
      presets: [{ name: "Main", weapon: "Roller X" }, { name: "Spare" }],
      archived: ["Pier 9"],
      matches: [
        ...describeMatches("WL".repeat(130)),
        ...describeMatches("WWL", { player: 1, stage: "Pier 9" }),
      ],
    }),
  );

const STORAGE_GETTERS = { primary: (storage) => storage, replica: (storage) => storage.replica };

/** A change of `kind` that alters the data, and the number of calls that it makes to one storage. */
const prepareChange = async (baseStorage, kind, getTarget) => {
  const storage = baseStorage.clone();
  const app = await openTestStore(storage);
  const before = app.getContent();
  const random = createRandom(1);
  let generated;
  do generated = await generateChange(kind, before, random);
  while (!generated || isDeepStrictEqual(generated.expected, before));

  const { calls } = getTarget(storage);
  const firstCallIndex = calls.length;
  expect(await app.commit(generated.change)).toBe(true);
  return { ...generated, before, callCount: calls.length - firstCallIndex };
};

const checkEveryCall = async (baseStorage, kind, fault, storageName) => {
  await openTestStore(baseStorage);
  const getTarget = STORAGE_GETTERS[storageName];
  const { change, before, expected, callCount } = await prepareChange(baseStorage, kind, getTarget);
  const classify = (content) => {
    if (isDeepStrictEqual(content, expected)) return "new";
    return isDeepStrictEqual(content, before) ? "old" : "mixed";
  };
  expect(callCount).toBeGreaterThan(0);

  for (let callIndex = 0; callIndex < callCount; callIndex++) {
    const storage = baseStorage.clone();
    const app = await openTestStore(storage);
    getTarget(storage).scheduleFault(callIndex, fault);
    const result = await app.commit(change);

    const restartedStorage = storage.clone();
    const restarted = await openTestStore(restartedStorage);
    const states = `${result}: memory ${classify(app.getContent())}, storage ${classify(restarted.getContent())}`;
    expect(`call ${callIndex}, ${states}`).toMatch(
      storageName === "replica"
        ? /(true: memory new|crashed: memory (old|new)), storage new$/
        : /(true: memory new, storage new|false: memory old, storage old|crashed: memory old, storage (old|new))$/,
    );

    // Whatever the fault left behind, "Delete all data" must find it.
    if (restarted.getContent().players.length > 0)
      await restarted.commit(changes.databaseReplaced(EMPTY_DATABASE));
    if (before.players.length > 0)
      expect([
        ...restartedStorage.values.keys(),
        ...restartedStorage.replica.values.keys(),
      ]).toEqual([]);
  }
};

test("the reference model covers every change", () => {
  expect(CHANGE_KINDS).toEqual(expect.arrayContaining(Object.keys(changes)));
});

describe.each(Object.keys(STORAGE_GETTERS))("at each call of the %s storage", (storageName) => {
  describe.each(["crash", "reject", "rejectAfterEffect", "throw"])("with fault %s", (fault) => {
    test.each(CHANGE_KINDS)("%s is atomic", async (kind) =>
      checkEveryCall(await createBaseStorage(), kind, fault, storageName),
    );

    test("the first commit is atomic", () =>
      checkEveryCall(new TestStorage(), "playersAdded", fault, storageName));
  });
});
