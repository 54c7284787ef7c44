import { screen } from "@testing-library/react-native";
import * as homeSummary from "../../stats/homeSummary";
import { SAVE_FAILED } from "../scenarios/steps";
import { buildBackup, describeMatches } from "../support/backupBuilder";
import { findDocumentKey, findPageKey, truncateValue } from "../support/corruption";
import { buildDatabase, createSeededStorage, listMatches, parseBackup } from "../support/databases";
import { takeUnexpectedErrors } from "../support/testServices";
import { NativeApp } from "./NativeApp";

const DESCRIPTION = { players: ["Aoi", "Ren"], matches: [...describeMatches("WL"), { player: 1 }] };

const launchWithStorage = async (alterStorage, services = {}) => {
  const app = new NativeApp();
  const storage = await createSeededStorage(await buildDatabase(DESCRIPTION));
  alterStorage(storage);
  Object.assign(app.services, { storage }, services);
  await app.launch();
  return { app, storage };
};

const corruptSecondPage = (storage) => truncateValue(storage, findPageKey(storage, 1));
const countExportedMatches = async (app) =>
  listMatches(await parseBackup(JSON.parse((await app.exportFile("Export what can be read")).text)))
    .length;

test("a slow read keeps the splash screen up", async () => {
  const delay = new Promise((resolve) => setTimeout(resolve, 60_000));
  const { app } = await launchWithStorage((storage) => (storage.getFault = () => delay));
  await app.advanceClock(50_000);
  expect(screen.getByRole("progressbar", { name: "Blotbook" })).toBeOnTheScreen();
  await app.advanceClock(10_000);
  await app.expectChecked("Aoi");
});

test("a failed read offers Retry, and writes nothing", async () => {
  const { app, storage } = await launchWithStorage(
    (failing) => (failing.getFault = () => "reject"),
  );
  await app.expectText("Couldn't read your data");
  storage.getFault = () => undefined;
  await app.tap("Retry");
  await app.expectChecked("Aoi");
  expect(storage.listWrites()).toEqual([]);
});

test("Keep reads afresh, so pages that failed to read before are not lost", async () => {
  const { app, storage } = await launchWithStorage((failing) => {
    failing.getFault = ({ key }) =>
      failing.values.get(key)?.includes("rowCount") ? "reject" : undefined;
  });
  await app.tap("Export what can be read");
  await app.tap("Keep what can be read");
  storage.getFault = () => undefined;
  await app.tap("Keep");
  await app.expectStoredMatches([{}, {}, {}]);
});

test("data from a newer version offers nothing that would change it", async () => {
  const { app } = await launchWithStorage((storage) =>
    storage.values.set("blotbook:root", '{"schemaVersion":3}'),
  );
  await app.expectText("Update Blotbook");
  expect(screen.getAllByRole("button")).toHaveLength(1);
});

describe("corrupt data", () => {
  test("is counted", async () => {
    const { app } = await launchWithStorage(corruptSecondPage);
    await app.expectText("2 matches can be read. 1 match could not be read.");
  });

  test("exports as a valid backup, without a write", async () => {
    const { app, storage } = await launchWithStorage(corruptSecondPage);
    expect(await countExportedMatches(app)).toBe(2);
    expect(storage.listWrites()).toEqual([]);
  });

  test("can be kept, with placeholder names", async () => {
    const { app } = await launchWithStorage((storage) =>
      storage.values.delete(findDocumentKey(storage, "stages")),
    );
    await app.tap("Keep what can be read");
    await app.tap("Keep");
    await app.expectControl(/^Lose: Recovered stage 1/);
  });

  test("stays on the recovery screen if keeping it fails", async () => {
    const { app } = await launchWithStorage(corruptSecondPage);
    await app.setWritesFailing(true);
    await app.tap("Keep what can be read");
    await app.tap("Keep");
    await app.expectText(SAVE_FAILED);
  });

  test("can be replaced by a backup", async () => {
    const { app } = await launchWithStorage(corruptSecondPage);
    await app.chooseFile("Import backup", JSON.stringify(buildBackup({ players: ["Mio"] })));
    await app.tap("Import");
    await app.expectChecked("Mio");
  });

  test("can be given up, and what was readable stays as a restore point", async () => {
    const { app } = await launchWithStorage(corruptSecondPage);
    await app.tap("Start again");
    await app.tap("Start again");
    await app.type("Player 1", "Mio");
    await app.tap("Save");
    await app.openTab("Settings");
    await app.tap("Before starting again, today");
    await app.tap("Restore");
    await app.expectStoredMatches([{}, {}]);
  });

  test("can be exported as it is stored", async () => {
    const { app } = await launchWithStorage((storage) =>
      storage.values.set(findPageKey(storage, 1), "garbled"),
    );
    expect((await app.exportFile("Export the unreadable text")).text).toContain("garbled");
  });
});

test("with storage full, the app opens and exports everything", async () => {
  const { app } = await launchWithStorage((storage) => (storage.capacityBytes = 0));
  await app.openTab("Settings");
  expect(JSON.parse((await app.exportFile("Export backup")).text).matches).toHaveLength(3);
});

describe("a crash", () => {
  let app;
  let summarySpy;
  let consoleSpy;

  beforeEach(async () => {
    consoleSpy = jest.spyOn(console, "error").mockImplementation(() => undefined);
    summarySpy = jest.spyOn(homeSummary, "getHomeSummary").mockImplementation(() => {
      throw new Error("Render failed");
    });
    app = new NativeApp();
    await app.launch(buildBackup(DESCRIPTION));
    expect(takeUnexpectedErrors()).toMatchObject([{ message: "Render failed" }]);
  });

  afterEach(() => [consoleSpy, summarySpy].forEach((spy) => spy.mockRestore()));

  test("shows its details", () => app.expectText(/Render failed/));

  test("still exports every match", async () => {
    expect(await countExportedMatches(app)).toBe(3);
  });

  test("can be retried", async () => {
    summarySpy.mockRestore();
    await app.tap("Retry");
    await app.expectControl("Win");
  });
});
