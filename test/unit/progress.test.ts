import { generateSampleDatabase } from "../../dev/sampleDatabase";
import { getAllPages } from "../../models/database";
import { selectAllMatches } from "../../stats/selection";
import { changes } from "../../store/changes";
import { commitChange } from "../../store/commitChange";
import { readBackup } from "../../transfer/backup/readBackup";
import { writeBackup } from "../../transfer/backup/writeBackup";
import { writeCsv } from "../../transfer/formats/csv/writeCsv";
import { TestStorage } from "../support/TestStorage";
import { openTestStore } from "../support/storeHarness";

let database;

beforeAll(async () => {
  database = await generateSampleDatabase({ matchCount: 1500, seed: 1 });
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ["writing a backup", (onProgress) => writeBackup(database, 0, onProgress)],
  [
    "reading a backup",
    async (onProgress) => readBackup((await writeBackup(database, 0)).text, onProgress),
  ],
  [
    "writing a CSV file",
    (onProgress) => writeCsv(database, selectAllMatches(getAllPages(database)), 0, onProgress),
  ],
  [
    "storing a database",
    async (onProgress) =>
      (await openTestStore(new TestStorage())).store.dispatch(
        commitChange(changes.databaseReplaced(database), onProgress),
      ),
  ],
])("%s reports rising progress on a slow device", async (_name, runTask) => {
  let time = Date.now();
  jest.spyOn(Date, "now").mockImplementation(() => (time += 100));
  const fractions = [];
  await runTask((fraction) => fractions.push(fraction));
  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
  expect(fractions.at(-1)).toBeCloseTo(1);
});
