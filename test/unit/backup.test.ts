import * as fc from "fast-check";
import { MAX_FILE_BYTES } from "../../models/rules/limits";
import { readBackup } from "../../transfer/backup/readBackup";
import { readBackupFile } from "../../transfer/backup/readBackupFile";
import { describeFileError } from "../../views/transfer/fileMessages";
import { createTestFile } from "../support/TestFiles";
import { buildBackup, createTestId } from "../support/backupBuilder";
import { flattenDatabase, parseBackup, unwrapResult } from "../support/databases";

const BACKUP = buildBackup({
  players: ["Aoi", "Ren"],
  rotation: { stage: "Harbor Deck" },
  presets: [{ name: "Main", head: "Cap" }],
  matches: [{ playedAt: Date.UTC(2026, 0, 2, 3), splats: 5 }, { stage: "Pier 9" }],
});
const TEXT = JSON.stringify(BACKUP, null, 2);

const reverseKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ["a byte-order mark", `\uFEFF${TEXT}`],
  ["Windows line ends", TEXT.replaceAll("\n", "\r\n")],
  ["no indentation", JSON.stringify(BACKUP)],
  ["another key order", JSON.stringify(BACKUP, reverseKeys)],
  [
    "another list order",
    JSON.stringify({
      ...BACKUP,
      players: BACKUP.players.toReversed(),
      matches: BACKUP.matches.toReversed(),
    }),
  ],
  ["an unknown key", JSON.stringify({ ...BACKUP, exportedBy: "a script" })],
  ["a space for the T", TEXT.replace(/(\d)T(\d)/g, "$1 $2")],
  ["a positive offset", TEXT.replaceAll("2026-01-02T03:00:00.000Z", "2026-01-02T08:30:00+05:30")],
  [
    "a negative offset without a colon",
    TEXT.replaceAll("2026-01-02T03:00:00.000Z", "2026-01-01T19:00-0800"),
  ],
])("%s changes nothing", async (_name, text) => {
  expect(flattenDatabase(unwrapResult(await readBackup(text)))).toEqual(
    flattenDatabase(await parseBackup(BACKUP)),
  );
});

test.each([
  ["matches[0].splats is out of range", (backup) => (backup.matches[0].splats = 100)],
  ["matches[0].deaths is out of range", (backup) => (backup.matches[0].deaths = 1.5)],
  ["matches[1].outcome is out of range", (backup) => (backup.matches[1].outcome = "draw")],
  ["matches[0].note is out of range", (backup) => (backup.matches[0].note = "あ".repeat(201))],
  ["players[0].name is out of range", (backup) => (backup.players[0].name = " ")],
  [
    "matches[0].playedAt isn't an ISO 8601 time",
    (backup) => (backup.matches[0].playedAt = "2026-02-30T00:00:00Z"),
  ],
  [
    "matches[0].createdAt isn't an ISO 8601 time",
    (backup) => (backup.matches[0].createdAt = "2026-02-03T00:00:00"),
  ],
  ["matches[0].stageId is missing", (backup) => delete backup.matches[0].stageId],
  ["matches[1].id is missing", (backup) => (backup.matches[1] = null)],
  ["matches is missing", (backup) => delete backup.matches],
  [
    "matches[0].stageId is a broken reference",
    (backup) => (backup.matches[0].stageId = createTestId()),
  ],
  [
    "matches[0].shoesId is a broken reference",
    (backup) => (backup.matches[0].shoesId = backup.gear[0].id),
  ],
  [
    "currentSetups[0].secondStageId is a broken reference",
    (backup) => (backup.currentSetups[0].secondStageId = createTestId()),
  ],
  [
    "players[1].activePresetId is a broken reference",
    (backup) => (backup.players[1].activePresetId = backup.presets[0].id),
  ],
  [
    "appState.activePlayerId is a broken reference",
    (backup) => (backup.appState.activePlayerId = createTestId()),
  ],
  ["matches[1].id repeats", (backup) => (backup.matches[1].id = backup.matches[0].id)],
  ["players[1].slot repeats", (backup) => (backup.players[1].slot = 1)],
  ["stages[1].name repeats", (backup) => (backup.stages[1].name = "ＨＡＲＢＯＲ  deck")],
  ["nobody in slot 1", (backup) => (backup.players[0].slot = 3)],
  ["newer version", (backup) => (backup.schemaVersion = 3)],
  ["isn't a Blotbook backup", (backup) => delete backup.schemaVersion],
  ["200,000 matches", (backup) => (backup.matches = Array(200_001).fill(0))],
])("refuses with the cause: %s", async (expectedCause, corruptBackup) => {
  const backup = JSON.parse(TEXT);
  corruptBackup(backup);
  expect(describeFileError((await readBackup(JSON.stringify(backup))).error)).toContain(
    expectedCause,
  );
});

test("refuses a backup that is cut short at any point", () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: TEXT.length - 1 }), async (length) => {
      expect(describeFileError((await readBackup(TEXT.slice(0, length))).error)).toContain(
        "cut short",
      );
    }),
  ));

describe("readBackupFile", () => {
  const createFile = (bytes) => ({ ...createTestFile(bytes), dispose: jest.fn() });

  test("refuses an oversized file without reading it", async () => {
    const file = { ...createFile("{}"), declaredByteCount: MAX_FILE_BYTES + 1, open: jest.fn() };
    expect((await readBackupFile(file)).error).toEqual({ code: "tooLarge" });
    expect(file.open).not.toHaveBeenCalled();
  });

  test.each([
    ["notUtf8", Buffer.from("\uFEFF{}", "utf16le")],
    ["empty", Buffer.from("\uFEFF \n")],
  ])("refuses with %s, and still disposes of the file", async (code, bytes) => {
    const file = createFile(bytes);
    expect((await readBackupFile(file)).error).toEqual({ code });
    expect(file.dispose).toHaveBeenCalled();
  });
});
