// The fixtures were written by format version 1, in Tokyo. They must never be regenerated.
import backupVersion1 from "../fixtures/backup-v1.json";
import storageVersion1 from "../fixtures/storage-v1.json";
import { TestStorage } from "../support/TestStorage";
import { flattenDatabase, listNamedMatches, parseBackup } from "../support/databases";
import { openTestStore } from "../support/storeHarness";

const openStoredFixture = async () =>
  (await openTestStore(new TestStorage(Object.entries(storageVersion1)))).getDatabase();

beforeEach(() => globalThis.setTimeZone("Asia/Tokyo"));

const EXPECTED_MATCHES = [
  {
    player: "Aoi",
    playedAt: Date.UTC(2026, 10, 1, 3),
    dateOnly: true,
    outcome: "lose",
    stage: "Pier 9",
    rule: null,
    splats: null,
  },
  {
    player: "Aoi",
    playedAt: Date.UTC(2026, 11, 24, 20, 15, 30, 250),
    dateOnly: false,
    outcome: "win",
    stage: "Harbor Deck",
    rule: "ガチエリア",
    weapon: "Roller X",
    head: "Cap",
    clothing: "Parka",
    shoes: "Boots",
    splats: 44,
    assists: 0,
    deaths: 99,
    specials: 3,
    points: 9999,
    note: '惜しい "overtime"\n🦑',
  },
  { player: "ひなた", outcome: "win", stage: "Harbor Deck" },
];

test("stored data of version 1 opens", async () => {
  expect(listNamedMatches(await openStoredFixture())).toMatchObject(EXPECTED_MATCHES);
});

test("a backup of version 1 holds the same data", async () => {
  const { preferences: _preferences, ...expected } = flattenDatabase(await openStoredFixture());
  expect(flattenDatabase(await parseBackup(backupVersion1))).toMatchObject(expected);
});

test("version 1 keeps the second stage, the active preset and the preferences", async () => {
  const { players, stages, presets, currentSetups, preferences } = await openStoredFixture();
  expect(currentSetups[0].secondStageId).toBe(stages.find((stage) => stage.archived).id);
  expect(players[0].activePresetId).toBe(presets[0].id);
  expect(preferences.expandedFormPlayerIds).toEqual([players[0].id]);
});
