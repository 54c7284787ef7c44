import { generateSampleDatabase } from "../../dev/sampleDatabase";
import { EMPTY_DATABASE, getAllPages } from "../../models/database";
import { estimateBackupBytes } from "../../models/rules/capacity";
import { changes } from "../../store/changes";
import { logMatch } from "../../store/matchThunks";
import { FREE_CELL_TEXT, MANIFEST_KEY } from "../../store/persistence/keys";
import { acceptUndoOffer } from "../../store/restoreThunks";
import { writeBackup } from "../../transfer/backup/writeBackup";
import { TestStorage } from "../support/TestStorage";
import { createTestId, describeMatches } from "../support/backupBuilder";
import { buildDatabase, createSeededStorage, listMatches } from "../support/databases";
import { openTestStore } from "../support/storeHarness";
import { takeUnexpectedErrors } from "../support/testServices";

const openDatabase = async (database) => {
  const storage = await createSeededStorage(await database);
  const app = await openTestStore(storage);
  const createMatch = () => ({
    ...listMatches(app.getDatabase())[0],
    id: createTestId(),
    playedAt: 2e12,
  });
  return { ...app, storage, createMatch };
};

const openSample = (matchCount) => openDatabase(generateSampleDatabase({ matchCount, seed: 1 }));

afterEach(() => jest.restoreAllMocks());

describe("start-up", () => {
  test("writes nothing on a new install", async () => {
    const storage = new TestStorage();
    await openTestStore(storage);
    expect(storage.listWrites()).toEqual([]);
  });

  test("writes nothing over existing data", async () => {
    expect((await openSample(10)).storage.listWrites()).toEqual([]);
  });

  test("waits for a write that an earlier store is still making", async () => {
    const { storage, commit, createMatch } = await openSample(1);
    storage.scheduleFault(0, new Promise((resolve) => setTimeout(resolve, 20)));
    commit(changes.matchAdded({ match: createMatch() }));
    expect((await openTestStore(storage)).getContent().matches).toHaveLength(2);
  });

  test("completes an interrupted deletion", async () => {
    const { storage, commit } = await openSample(600);
    storage.scheduleFault(20, "crash");
    await commit(changes.databaseReplaced(EMPTY_DATABASE));
    const restartedStorage = storage.clone();
    await openTestStore(restartedStorage);
    expect(restartedStorage.values.size).toBe(0);
  });
});

describe("size", () => {
  test("a typical match adds at most 130 bytes, with every field tracked", async () => {
    const [empty, full] = [await openSample(0), await openSample(10_000)];
    const addedBytes = full.storage.getUsedBytes() - empty.storage.getUsedBytes();
    expect(addedBytes / 10_000).toBeLessThanOrEqual(130);
  });

  test("the size of a backup is estimated to within 2% from above", async () => {
    const database = await generateSampleDatabase({ matchCount: 10_000, seed: 1 });
    const ratio =
      estimateBackupBytes(database) / Buffer.byteLength((await writeBackup(database, 0)).text);
    expect(ratio).toBeGreaterThanOrEqual(1);
    expect(ratio).toBeLessThan(1.02);
  });

  test("pages that deletions leave nearly empty are merged", async () => {
    const { commit, getContent, getDatabase } = await openDatabase(
      buildDatabase({ matches: describeMatches("W".repeat(500)) }),
    );
    for (const match of getContent().matches.filter((_, index) => index % 5 > 0))
      await commit(changes.matchDeleted(match));
    expect(getAllPages(getDatabase())).toHaveLength(1);
  });

  test("no value comes near 2 MB, even with the longest notes", async () => {
    const matches = describeMatches("W".repeat(260), { note: "👨‍👩‍👧‍👦".repeat(200) });
    const { storage } = await openDatabase(buildDatabase({ matches }));
    const sizes = Array.from(storage.values.values(), (value) => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(500_000);
  });

  test.each([100, 10_000])(
    "a save at %i matches writes one page and the manifest",
    async (matchCount) => {
      const { storage, commit, createMatch } = await openSample(matchCount);
      await commit(changes.matchAdded({ match: createMatch() }));
      const writtenKeys = storage.calls
        .filter((call) => call.method === "setItem")
        .map((call) => call.key);
      expect(writtenKeys.filter((key) => storage.values.get(key) !== FREE_CELL_TEXT)).toEqual([
        expect.stringMatching(/^blotbook:value:/),
        MANIFEST_KEY,
      ]);
    },
  );
});

describe("full storage", () => {
  test("a failed import gives its space back", async () => {
    const { storage, commit } = await openSample(10);
    const usedBytes = storage.getUsedBytes();
    storage.capacityBytes = 3 * usedBytes;
    const largeDatabase = await generateSampleDatabase({ matchCount: 5000, seed: 2 });
    expect(await commit(changes.databaseReplaced(largeDatabase))).toBe(false);
    expect(storage.getUsedBytes()).toBe(usedBytes);
  });

  test("all data can be deleted", async () => {
    const { storage, commit } = await openSample(600);
    storage.capacityBytes = 0;
    expect(await commit(changes.databaseReplaced(EMPTY_DATABASE))).toBe(true);
    expect(storage.values.size).toBe(0);
  });
});

describe("commits", () => {
  test("concurrent saves are all kept", async () => {
    const { storage, commit, createMatch } = await openSample(1);
    await Promise.all([1, 2, 3].map(() => commit(changes.matchAdded({ match: createMatch() }))));
    expect((await openTestStore(storage.clone())).getContent().matches).toHaveLength(4);
  });

  test("saves with the same times keep their order", async () => {
    const { store, getContent, createMatch } = await openSample(1);
    const matches = Array.from({ length: 6 }, createMatch);
    for (const match of matches) await store.dispatch(logMatch(match));
    expect(getContent().matches.slice(1)).toMatchObject(matches.map(({ id }) => ({ id })));
  });

  test("Undo does not start after 5 seconds, even if its timer has not fired", async () => {
    const { store, getContent, createMatch } = await openSample(1);
    await store.dispatch(logMatch(createMatch()));
    jest.spyOn(Date, "now").mockReturnValue(store.getState().undo.expiresAt + 1);
    await store.dispatch(acceptUndoOffer());
    expect(getContent().matches).toHaveLength(2);
  });

  test.each([
    ["an import", (database) => changes.databaseReplaced({ ...database, histories: {} })],
    ["removing the match's player", (database) => changes.playerRemoved(database.players[1].id)],
  ])("%s ends the offer to undo", async (_name, createChange) => {
    const { store, commit, getDatabase, createMatch } = await openSample(1);
    await store.dispatch(logMatch({ ...createMatch(), playerId: getDatabase().players[1].id }));
    await commit(createChange(getDatabase()));
    expect(store.getState().undo).toBeNull();
  });

  test.each([
    [
      "a match with an unknown stage",
      (match) => changes.matchAdded({ match: { ...match, stageId: createTestId() } }),
    ],
    [
      "deleting an item in use",
      (match) => changes.itemDeleted({ field: "stageId", id: match.stageId }),
    ],
    ["removing slot 1", (match) => changes.playerRemoved(match.playerId)],
    [
      "a duplicate name",
      (match) =>
        changes.itemsAdded({
          field: "stageId",
          items: [{ id: match.id, name: "HARBOR  DECK", archived: false }],
        }),
    ],
  ])("%s is refused as a bug, without a write", async (_name, createChange) => {
    const { storage, commit, createMatch } = await openSample(1);
    expect(await commit(createChange(createMatch()))).toBe(false);
    expect(takeUnexpectedErrors()).toHaveLength(1);
    expect(storage.listWrites()).toEqual([]);
  });
});
