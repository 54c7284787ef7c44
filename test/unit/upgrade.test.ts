// Version 1.0.0 wrote the fixtures, in New York. They must never be regenerated.
import { deepStrictEqual } from "node:assert";
import { readFileSync } from "node:fs";
import path from "node:path";
import { changes } from "../../store/changes";
import { hasEnvelope } from "../../store/persistence/codecs/envelope";
import { FREE_CELL_TEXT, MANIFEST_KEY } from "../../store/persistence/keys";
import { recoverDatabase } from "../../store/recovery/recoverDatabase";
import { writeBackup } from "../../transfer/backup/writeBackup";
import { formatIsoDate } from "../../utils/calendar";
import { normalizeName } from "../../utils/text";
import backup from "../fixtures/backup-v1-large.json";
import storedValues from "../fixtures/storage-v1-large.json";
import { TestStorage } from "../support/TestStorage";
import { editValue } from "../support/corruption";
import {
  buildDatabase,
  listMatches,
  listNamedMatches,
  parseBackup,
  readStoredDatabase,
} from "../support/databases";
import { importFile } from "../support/importHarness";
import { openTestStore } from "../support/storeHarness";
import { createStorageServices } from "../support/testServices";

const createLegacyStorage = () => new TestStorage(Object.entries(storedValues));

/** Compares with the old release's own backup, whose plain JSON needs no decoder. */
const expectWholeData = async (database) => {
  const { matches, ...documents } = JSON.parse((await writeBackup(database, 0)).text);
  const { matches: expectedMatches, ...expectedDocuments } = backup;
  const omitNulls = (match) =>
    Object.fromEntries(Object.entries(match).filter(([, value]) => value !== null));
  expect(documents).toMatchObject({ ...expectedDocuments, schemaVersion: 2 });
  expect(matches.map(({ playedOn: _playedOn, ...match }) => match)).toEqual(
    expectedMatches.map(omitNulls),
  );
};

const listLegacyValues = (storage) =>
  Array.from(storage.values)
    .filter(([, text]) => !hasEnvelope(text) && text !== FREE_CELL_TEXT)
    .map(([key]) => key);

test("stored data opens whole", async () =>
  expectWholeData((await openTestStore(createLegacyStorage())).getDatabase()));

test("a backup opens whole", async () => expectWholeData(await parseBackup(backup)));

test("a CSV export gives the same matches", async () => {
  const text = readFileSync(path.join(__dirname, "../fixtures/export-v1-large.csv"), "utf8");
  const imported = await importFile(
    await buildDatabase({ players: ["Aoi", "Ren", "ひなた"] }),
    text,
    { decisions: { duplicate: "add" } },
  );
  const listValues = (database) =>
    listNamedMatches(database).map((match) => ({ ...match, stage: normalizeName(match.stage) }));
  expect(listValues(imported)).toEqual(listValues(await parseBackup(backup)));
});

test("the first start leaves no value of format 1", async () => {
  const storage = createLegacyStorage();
  await openTestStore(storage);
  expect(listLegacyValues(storage)).toEqual([]);
});

test.each(["crash", "reject", "rejectAfterEffect"])(
  "fault %s at any write of the upgrade loses nothing",
  async (fault) => {
    const faultlessStorage = createLegacyStorage();
    const expected = (await openTestStore(faultlessStorage)).getContent();
    for (const { index } of faultlessStorage.listWrites()) {
      const storage = createLegacyStorage();
      storage.scheduleFault(index, fault);
      await Promise.race([openTestStore(storage), storage.crashed]);
      const restartedStorage = storage.clone();
      deepStrictEqual((await openTestStore(restartedStorage)).getContent(), expected);
      expect(listLegacyValues(restartedStorage)).toEqual([]);
    }
  },
);

test.each([0, 1.05, 1.2, 1.5])(
  "storage with room for %d times the data loses nothing",
  async (factor) => {
    const storage = createLegacyStorage();
    storage.capacityBytes = factor * storage.getUsedBytes();
    await expectWholeData((await openTestStore(storage)).getDatabase());
    await expectWholeData(await readStoredDatabase(storage));
  },
);

test("a change is saved while the upgrade lacks room to finish", async () => {
  const storage = createLegacyStorage();
  storage.capacityBytes = 1.4 * storage.getUsedBytes();
  const app = await openTestStore(storage);
  expect(listLegacyValues(storage)).not.toEqual([]);
  expect(await app.commit(changes.matchDeleted(app.getContent().matches.at(-1)))).toBe(true);
  expect(listMatches(await readStoredDatabase(storage))).toHaveLength(backup.matches.length - 1);
});

test("a wrong slot in the manifest costs no match", async () => {
  const storage = createLegacyStorage();
  editValue(storage, MANIFEST_KEY, (text) => text.replace('"pageSlots":"b', '"pageSlots":"a'));
  const { database, repository } = await recoverDatabase(createStorageServices(storage), {});
  await repository.write(database);
  await expectWholeData((await openTestStore(storage)).getDatabase());
});

describe.each(["Asia/Tokyo", "Pacific/Honolulu", "Pacific/Kiritimati"])(
  "in %s, a date-only match keeps its date",
  (zone) => {
    const listDates = (database) =>
      new Set(
        listMatches(database)
          .filter((match) => match.playedOn !== null)
          .map((match) => formatIsoDate(match.playedAt)),
      );
    const expected = new Set(["2026-01-05", "2026-01-10", "2026-01-15"]);

    test("from a format 1 backup", async () => {
      globalThis.setTimeZone(zone);
      expect(listDates(await parseBackup(backup))).toEqual(expected);
    });

    test("from upgraded storage", async () => {
      const storage = createLegacyStorage();
      await openTestStore(storage);
      globalThis.setTimeZone(zone);
      expect(listDates((await openTestStore(storage.clone())).getDatabase())).toEqual(expected);
    });
  },
);
