// Behaviour that only a phone has, or that needs exact control of time and storage.
import { fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, Modal } from "react-native";
import * as filter from "../../stats/filter";
import * as itemUsage from "../../stats/itemUsage";
import { SAVE_FAILED, logMatch } from "../scenarios/steps";
import { buildBackup } from "../support/backupBuilder";
import { launchApp } from "./NativeApp";
import { device } from "./device";

const performAction = (app, name, actionName) =>
  app.fire(screen.getByRole("button", { name }), "accessibilityAction", {
    nativeEvent: { actionName },
  });

describe("saving", () => {
  test("a double tap on Save makes one match", async () => {
    const app = await launchApp();
    await app.tap("Win");
    const saveButton = screen.getByRole("button", { name: "Save" });
    fireEvent.press(saveButton);
    await app.fire(saveButton, "press");
    await app.expectStoredMatches([{}]);
  });

  test("neither the match nor the toast shows before the write has finished", async () => {
    const app = await launchApp();
    const delay = new Promise((resolve) => setTimeout(resolve, 3000));
    app.services.storage.getFault = () => delay;
    await app.hold("Win");
    expect(screen.queryByText(/^(Saved|1 win.*)$/)).toBeNull();
    await app.advanceClock(3000);
    await app.expectText("Saved");
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    "with writes failing: %s, a hold gives %i haptic ticks",
    async (areWritesFailing, expected) => {
      const app = await launchApp();
      await app.setWritesFailing(areWritesFailing);
      await app.hold("Win");
      expect(app.services.playHapticTick).toHaveBeenCalledTimes(expected);
    },
  );

  test("the toast lasts 5 seconds", async () => {
    const app = await launchApp();
    await app.hold("Win");
    await app.advanceClock(4900);
    expect(screen.queryByText("Undo")).not.toBeNull();
    await app.advanceClock(100);
    expect(screen.queryByText("Undo")).toBeNull();
  });

  test.each([
    ["opening a form", [["Win"], ["Close"]]],
    ["switching player", [["Ben", "radio"]]],
  ])("%s ends the toast", async (_name, targets) => {
    const app = await launchApp({ players: ["Aoi", "Ben"] });
    await app.hold("Lose");
    for (const target of targets) await app.tap(...target);
    expect(screen.queryByText("Undo")).toBeNull();
  });

  test("tabs that are out of sight compute nothing", async () => {
    const app = await launchApp({ matches: [{}] });
    const spies = [jest.spyOn(filter, "applyFilter"), jest.spyOn(itemUsage, "createUsageCounter")];
    for (const tab of ["History", "Stats", "Catalogue", "Home"]) await app.openTab(tab);
    const countCalls = () => spies.map((spy) => spy.mock.calls.length);
    const callCountsBefore = countCalls();
    expect(callCountsBefore).not.toContain(0);
    await logMatch(app, "Win");
    expect(countCalls()).toEqual(callCountsBefore);
  });
});

describe("screen readers", () => {
  test("saving at once is an accessibility action", async () => {
    const app = await launchApp();
    await performAction(app, "Lose", "saveWithDefaults");
    await app.expectStoredMatches([{ outcome: "lose" }]);
  });

  test("deleting a row is an accessibility action", async () => {
    const app = await launchApp({ matches: [{}] });
    await app.openTab("History");
    await performAction(app, /^Win: Harbor Deck/, "delete");
    await app.expectText("Delete this match?");
  });

  test.each([
    ["Saved", false],
    [SAVE_FAILED, true],
  ])("%s is announced", async (expected, areWritesFailing) => {
    const app = await launchApp();
    await app.setWritesFailing(areWritesFailing);
    AccessibilityInfo.announceForAccessibility.mockClear();
    await logMatch(app, "Win");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expected);
  });

  test("no single accessible element wraps a picker's options", async () => {
    const app = await launchApp();
    await app.tap("Win");
    await app.tap("Stage", "combobox");
    const wrappers = screen
      .UNSAFE_getByType(Modal)
      .findAll(
        (node) =>
          typeof node.type === "string" &&
          node.props.accessible &&
          within(node).queryByText("Harbor Deck"),
      );
    expect(wrappers.map((node) => node.props.role)).toEqual(["radio"]);
  });
});

describe("files", () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ matches: [{}] });
    await app.openTab("Settings");
  });

  test("cancelling the picker leaves Settings as it was", async () => {
    await app.chooseFile("Import backup", []);
    await app.expectControl("Export backup");
    expect(app.services.storage.listWrites()).toEqual([]);
  });

  test("a picker that fails is reported", async () => {
    app.services.files.pickFiles = () => Promise.reject(new Error("No provider"));
    await app.tap("Import backup");
    await app.expectText("The file couldn't be opened.");
  });

  test("a picker that never answers leaves the app usable", async () => {
    app.services.files.pickFiles = () => new Promise(() => undefined);
    await app.tap("Import backup");
    expect(await app.exportFile("Export backup")).toBeDefined();
  });

  test("a file that fails to open is reported", async () => {
    app.services.files.openFile = () => Promise.reject(new Error("Offline"));
    await app.chooseFile("Import backup", "{}");
    await app.expectText("The file couldn't be opened.");
  });

  test("a file that never opens can be cancelled, and another chosen", async () => {
    jest.spyOn(app.services.files, "openFile").mockReturnValueOnce(new Promise(() => undefined));
    await app.chooseFile("Import backup", "{}");
    await app.tap("Cancel");
    await app.chooseFile("Import backup", JSON.stringify(buildBackup()));
    await app.expectText("Import this backup?");
  });

  test("a share sheet that never answers does not block exports after a return to the app", async () => {
    app.services.files.shareSheetClosed = new Promise(() => undefined);
    await app.tap("Export backup");
    await device.returnToApp();
    await app.tap("Export backup");
    expect(app.services.files.sharedFiles).toHaveLength(2);
  });

  test("unavailable sharing is reported, and no file is made", async () => {
    app.services.files.canShare = false;
    await app.tap("Export backup");
    await app.expectText("Sharing is unavailable");
    expect(app.services.files.cachedFiles).toEqual([]);
  });

  test("a second tap on Export does not open the share sheet again", async () => {
    app.services.files.shareSheetClosed = new Promise(() => undefined);
    await app.tap("Export backup");
    await app.tap("Export backup");
    expect(app.services.files.sharedFiles).toHaveLength(1);
  });

  test("a failed export is reported", async () => {
    app.services.files.shareFile = () => Promise.reject(new Error("No space"));
    await app.tap("Export backup");
    await app.expectText("Couldn't export");
  });

  test("Delete all data deletes cached exports", async () => {
    await app.tap("Export backup");
    await app.tap("Delete all data");
    await app.tap("Delete all data");
    expect(app.services.files.cachedFiles).toEqual([]);
  });
});
