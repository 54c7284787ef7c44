import * as fc from "fast-check";
import { EMPTY_DATABASE, countAllMatches } from "../../models/database";
import { openStore } from "../../store/openStore";
import { DOCUMENT_NAMES } from "../../store/persistence/keys";
import { salvageDatabase } from "../../store/persistence/salvage";
import { readBackup } from "../../transfer/readBackup";
import { writeBackup } from "../../transfer/writeBackup";
import { createTestId, describeMatches } from "../support/backupBuilder";
import {
  buildDatabase,
  createSeededStorage,
  flattenDatabase,
  listNamedMatches,
} from "../support/databases";
import { openTestStore } from "../support/storeHarness";

const MATCH_COUNT = 303;
const PLACEHOLDERS = { createId: createTestId, getName: (list, ordinal) => `${list} ${ordinal}` };
// The seeded data has no preferences, so that document is not stored.
const DOCUMENT_KEYS = DOCUMENT_NAMES.filter((name) => name !== "preferences").map(
  (name) => `blotbook:${name}:a`,
);
const ALL_KEYS = [
  "blotbook:root",
  ...DOCUMENT_KEYS,
  "blotbook:matches:0:a",
  "blotbook:matches:2:a",
];

let baseStorage;

beforeAll(async () => {
  const loadout = { weapon: "Roller X", head: "Cap", shoes: "Boots" };
  baseStorage = await createSeededStorage(
    await buildDatabase({
      players: ["Aoi", "Ren"],
      rotation: { stage: "Harbor Deck", secondStage: "Pier 9" },
      presets: [{ name: "Main", ...loadout }],
      matches: [
        ...describeMatches("WL".repeat(150), { rule: "Relic Run", ...loadout }),
        ...describeMatches("WWL", { player: 1, note: "Close" }),
      ],
    }),
  );
});

const createDamagedStorage = (key, damageValue = (value) => value.slice(0, 20)) => {
  const storage = baseStorage.clone();
  const value = damageValue(storage.values.get(key));
  if (value === undefined) storage.values.delete(key);
  else storage.values.set(key, value);
  return storage;
};

const expectValidBackup = async (database) =>
  expect(await readBackup((await writeBackup(database, 0)).text)).not.toHaveProperty("error");

describe.each(ALL_KEYS)("%s", (key) => {
  test("cut short is damage, and nothing is written", async () => {
    const storage = createDamagedStorage(key);
    expect((await openStore(storage)).error).toBe("damaged");
    await salvageDatabase(storage, PLACEHOLDERS);
    expect(storage.listWrites()).toEqual([]);
  });

  test("missing is damage, not a new install", async () => {
    expect((await openStore(createDamagedStorage(key, () => undefined))).error).toBe("damaged");
  });

  test("failing to read is reported, and a retry succeeds", async () => {
    const storage = baseStorage.clone();
    storage.getFault = (call) => (call.key === key ? "reject" : undefined);
    expect((await openStore(storage)).error).toBe("unreadable");
    storage.getFault = () => undefined;
    expect((await openTestStore(storage)).getContent().matches).toHaveLength(MATCH_COUNT);
  });
});

test("keys that iOS hides after failed reads never look like a new install", async () => {
  const storage = baseStorage.clone();
  storage.hidesFailedReads = true;
  const isFirstRead = (key) => storage.calls.filter((call) => call.key === key).length === 1;
  storage.getFault = ({ key }) =>
    storage.values.has(key) && isFirstRead(key) ? "reject" : undefined;
  for (let attempt = 0; attempt < 4; attempt++) expect((await openStore(storage)).ok).toBe(false);
});

test("data from a newer version is left untouched", async () => {
  const storage = createDamagedStorage("blotbook:root", () => '{"schemaVersion":2}');
  expect((await openStore(storage)).error).toBe("newerVersion");
  expect(storage.listWrites()).toEqual([]);
});

describe("salvage", () => {
  test("a damaged page costs that page alone", async () => {
    const { database, lostMatchCount } = await salvageDatabase(
      createDamagedStorage("blotbook:matches:1:a"),
      PLACEHOLDERS,
    );
    expect([countAllMatches(database), lostMatchCount]).toEqual([MATCH_COUNT - 50, 50]);
  });

  test.each(["blotbook:root", ...DOCUMENT_KEYS])("damage to %s costs no match", async (key) => {
    const { database } = await salvageDatabase(createDamagedStorage(key), PLACEHOLDERS);
    const expected = (await openTestStore(baseStorage.clone())).getContent().matches;
    expect(flattenDatabase(database).matches).toEqual(expected);
  });

  test("lost entities come back under placeholder names", async () => {
    const { database } = await salvageDatabase(
      createDamagedStorage("blotbook:gear:a"),
      PLACEHOLDERS,
    );
    expect(listNamedMatches(database)[0]).toMatchObject({
      head: "gear 1",
      shoes: "gear 2",
      weapon: "Roller X",
    });
  });

  test("after damage to any one character, the backup is valid", () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...ALL_KEYS),
        fc.nat(),
        fc.constantFrom("", "0", "x", "9", '"', "-"),
        async (key, position, text) => {
          const storage = createDamagedStorage(key, (value) => {
            const index = position % value.trim().length;
            return value.slice(0, index) + text + value.slice(index + 1);
          });
          const { database } = await salvageDatabase(storage, PLACEHOLDERS);
          await expectValidBackup(database);
        },
      ),
      { numRuns: 300 },
    ));

  test("keeping the salvage makes the data open again", () =>
    fc.assert(
      fc.asyncProperty(fc.subarray(ALL_KEYS, { minLength: 1 }), async (keys) => {
        const storage = baseStorage.clone();
        for (const key of keys) storage.values.set(key, "{");
        const { database, engine } = await salvageDatabase(storage, PLACEHOLDERS);
        await engine.write(database);
        expect((await openTestStore(storage)).getContent()).toEqual(flattenDatabase(database));
      }),
    ));

  test.each(["blotbook:root", "blotbook:stages:a"])(
    "a crash while keeping the salvage of %s loses no match",
    async (key) => {
      for (let callIndex = 0, result = "crashed"; result === "crashed"; callIndex++) {
        const storage = createDamagedStorage(key);
        const { database, engine } = await salvageDatabase(storage, PLACEHOLDERS);
        storage.scheduleFault(callIndex, "crash");
        result = await Promise.race([engine.write(database), storage.crashed]);
        expect(
          countAllMatches((await salvageDatabase(storage.clone(), PLACEHOLDERS)).database),
        ).toBe(MATCH_COUNT);
      }
    },
  );

  test("starting again removes every key", async () => {
    const storage = createDamagedStorage("blotbook:root");
    await (await salvageDatabase(storage, PLACEHOLDERS)).engine.write(EMPTY_DATABASE);
    expect(storage.values.size).toBe(0);
  });
});
