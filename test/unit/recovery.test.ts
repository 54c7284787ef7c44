import * as fc from "fast-check";
import { deepStrictEqual } from "node:assert";
import { generateSampleDatabase } from "../../dev/sampleDatabase";
import { countAllMatches } from "../../models/database";
import { changes } from "../../store/changes";
import { BODY_START } from "../../store/persistence/codecs/envelope";
import { MANIFEST_KEY } from "../../store/persistence/keys";
import { recoverDatabase } from "../../store/recovery/recoverDatabase";
import { readBackup } from "../../transfer/backup/readBackup";
import { writeBackup } from "../../transfer/backup/writeBackup";
import { compareText } from "../../utils/text";
import { TestStorage } from "../support/TestStorage";
import { createTestId, describeMatches } from "../support/backupBuilder";
import { editValue, findDocumentKey, findPageKey, flipBit } from "../support/corruption";
import {
  buildDatabase,
  createSeededStorage,
  flattenDatabase,
  listMatches,
  listNamedMatches,
  readStoredDatabase,
} from "../support/databases";
import { openTestStore, tryOpenStore } from "../support/storeHarness";
import { createStorageServices } from "../support/testServices";

const MATCH_COUNT = 303;
const DOCUMENTS = ["appState", "players", "rules", "stages", "gear", "currentSetups", "presets"];
const VALUES = ["manifest", ...DOCUMENTS, "full page", "small page"];

let baseStorage;

beforeAll(async () => {
  const loadout = { weapon: "Roller X", head: "Cap", shoes: "Boots" };
  baseStorage = await createSeededStorage(
    await buildDatabase({
      players: ["Aoi", "Ren"],
      rotation: { stage: "Harbor Deck", secondStage: "Pier 9" },
      presets: [{ name: "Main", ...loadout }],
      matches: [
        ...describeMatches("WWL", { note: "Close" }),
        ...describeMatches("WL".repeat(150), { player: 1, rule: "Relic Run", ...loadout }),
      ],
    }),
  );
});

const findKey = (name) => {
  if (name === "manifest") return MANIFEST_KEY;
  const rowCount = { "full page": 225, "small page": 3 }[name];
  return rowCount ? findPageKey(baseStorage, rowCount) : findDocumentKey(baseStorage, name);
};

const createCorruptStorage = (name, editText = (text) => text.slice(0, 20)) => {
  const storage = baseStorage.clone();
  editValue(storage, findKey(name), editText);
  return storage;
};

const recover = (storage) =>
  recoverDatabase(createStorageServices(storage), {
    createId: createTestId,
    getName: (list, ordinal) => `${list} ${ordinal}`,
  });

const getFailureKind = async (storage) => (await tryOpenStore(storage)).error?.kind;

const checkBitFlips = (names, numRuns, check) =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...names),
      fc.noBias(fc.nat()),
      fc.nat(6),
      (name, position, bit) =>
        check(createCorruptStorage(name, (text) => flipBit(text, position, bit))),
    ),
    { numRuns },
  );

describe.each(VALUES)("the %s value", (name) => {
  test("is corrupt if cut short, and nothing is written", async () => {
    const storage = createCorruptStorage(name);
    expect(await getFailureKind(storage)).toBe("corrupt");
    await recover(storage);
    expect(storage.listWrites()).toEqual([]);
  });

  test("is corrupt if missing, which is not a new install", async () => {
    const storage = baseStorage.clone();
    storage.values.delete(findKey(name));
    expect(await getFailureKind(storage)).toBe("corrupt");
  });

  test("is read on a retry after a failed read", async () => {
    const storage = baseStorage.clone();
    storage.getFault = (call) => (call.key === findKey(name) ? "reject" : undefined);
    expect(await getFailureKind(storage)).toBe("unreadable");
    storage.getFault = () => undefined;
    expect((await openTestStore(storage)).getContent().matches).toHaveLength(MATCH_COUNT);
  });
});

test("no flipped bit in a page goes unnoticed", () =>
  checkBitFlips(["full page", "small page"], 1000, async (storage) => {
    expect(await getFailureKind(storage)).toBe("corrupt");
  }));

test("no flipped bit in the start of the manifest looks like another version", async () => {
  for (let position = 0; position < BODY_START; position++) {
    expect(
      await getFailureKind(createCorruptStorage("manifest", (text) => flipBit(text, position, 0))),
    ).toBe("corrupt");
  }
});

test("keys that iOS hides after failed reads never look like a new install", async () => {
  const storage = baseStorage.clone();
  storage.hidesFailedReads = true;
  const isFirstRead = (key) => storage.calls.filter((call) => call.key === key).length === 1;
  storage.getFault = ({ key }) =>
    storage.values.has(key) && isFirstRead(key) ? "reject" : undefined;
  for (let attempt = 0; attempt < 4; attempt++) expect(await getFailureKind(storage)).toBeDefined();
});

test("data from a newer version is left untouched", async () => {
  const storage = createCorruptStorage("manifest", () => '{"schemaVersion":3}');
  expect(await getFailureKind(storage)).toBe("newerVersion");
  expect(storage.listWrites()).toEqual([]);
});

describe("recovery", () => {
  test("loses only the page that is cut short", async () => {
    const { database, lostMatchCount } = await recover(createCorruptStorage("small page"));
    expect([countAllMatches(database), lostMatchCount]).toEqual([MATCH_COUNT - 3, 3]);
  });

  test("keeps the matches of a page with a changed character, as unverified", async () => {
    const storage = createCorruptStorage("small page", (text) => text.replace("Close", "Clone"));
    expect(await recover(storage)).toMatchObject({ lostMatchCount: 0, unverifiedMatchCount: 3 });
  });

  test.each(["manifest", ...DOCUMENTS])("loses no match with the %s value", async (name) => {
    const { database } = await recover(createCorruptStorage(name));
    const sortById = (matches) => matches.toSorted((left, right) => compareText(left.id, right.id));
    deepStrictEqual(
      sortById(listMatches(database)),
      sortById(listMatches(await readStoredDatabase(baseStorage))),
    );
  });

  test("finds every value without a manifest, after the lowest cells were freed", async () => {
    const [first, second] = await Promise.all(
      [1, 2].map((seed) => generateSampleDatabase({ matchCount: 5000, seed })),
    );
    const storage = await createSeededStorage(first);
    await (await openTestStore(storage)).commit(changes.databaseReplaced(second));
    storage.values.delete(MANIFEST_KEY);
    expect(countAllMatches((await recover(new TestStorage(storage.values))).database)).toBe(5000);
  });

  test("gives lost entities placeholder names", async () => {
    const { database, placeholderCount } = await recover(createCorruptStorage("gear"));
    expect(listNamedMatches(database).at(-1)).toMatchObject({
      head: "gear 1",
      shoes: "gear 2",
      weapon: "Roller X",
    });
    expect(placeholderCount).toBe(2);
  });

  test.each(["stages", "players"])(
    "keeps every name and slot if one id in %s is corrupt",
    async (name) => {
      const { database } = await recover(
        createCorruptStorage(name, (text) => text.replace(/"id":"./, '"id":"?')),
      );
      expect(listNamedMatches(database)).toEqual(
        listNamedMatches(await readStoredDatabase(baseStorage)),
      );
    },
  );

  test("reports lost presets as lost, without placeholders", async () => {
    expect(await recover(createCorruptStorage("presets"))).toMatchObject({
      corruptDocuments: ["presets"],
      placeholderCount: 0,
    });
  });

  test("gives a valid backup after any flipped bit", () =>
    checkBitFlips(VALUES, 300, async (storage) => {
      const { text } = await writeBackup((await recover(storage)).database, 0);
      expect((await readBackup(text)).error).toBeUndefined();
    }));

  test("makes the data open again once its result is written", () =>
    checkBitFlips(VALUES, 100, async (storage) => {
      const { database, repository } = await recover(storage);
      await repository.write(database);
      expect(flattenDatabase(await readStoredDatabase(storage))).toEqual(flattenDatabase(database));
    }));

  test.each(["manifest", "stages"])(
    "of the %s value loses no match to a crash while it is written",
    async (name) => {
      for (let callIndex = 0, result = "crashed"; result === "crashed"; callIndex++) {
        const storage = createCorruptStorage(name);
        const { database, repository } = await recover(storage);
        storage.scheduleFault(callIndex, "crash");
        result = await Promise.race([repository.write(database), storage.crashed]);
        expect(countAllMatches((await recover(storage.clone())).database)).toBe(MATCH_COUNT);
      }
    },
  );

  test("can remove every key without a manifest", async () => {
    const storage = createCorruptStorage("manifest");
    await (await recover(storage)).repository.erase();
    expect(storage.values.size).toBe(0);
  });
});
