import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { TestStorage } from "../support/TestStorage";
import {
  createSeededStorage,
  listNamedMatches,
  parseBackup,
  readStoredDatabase,
} from "../support/databases";

/** Drives the app in Chromium by roles and names. `NativeApp` has the same methods. */
export class BrowserApp {
  expect = expect;

  constructor(readonly page) {}

  /** Opens the app, with the data of `backup` in storage if it is given. */
  async launch(backup = undefined, path = "/") {
    if (backup) {
      const storage = await createSeededStorage(await parseBackup(backup));
      await this.closeAndDeleteReplica();
      await this.page.evaluate((entries) => {
        localStorage.clear();
        for (const [key, value] of entries) localStorage.setItem(key, value);
      }, Array.from(storage.values));
    }
    await this.page.addInitScript(() => {
      globalThis.tapCount = 0;
      addEventListener("pointerdown", () => globalThis.tapCount++, true);
    });
    await this.page.goto(path);
  }

  async closeAndDeleteReplica() {
    await this.page.goto("/metadata.json");
    await this.page.evaluate(
      () =>
        new Promise(
          (resolve) => (indexedDB.deleteDatabase("keyval-store").onsuccess = () => resolve()),
        ),
    );
  }

  async restart() {
    await this.page.goto("/");
  }

  /** Must precede `launch`. */
  async setClock(time) {
    await this.page.clock.install({ time });
  }

  /** Requires `setClock`. */
  async advanceClock(milliseconds) {
    await this.page.clock.fastForward(milliseconds);
  }

  async setWritesFailing(isFailing) {
    await this.page.evaluate((shouldFail) => {
      const throwError = () => {
        throw new Error("Write failed");
      };
      const { setItem, removeItem } = Storage.prototype;
      globalThis.workingWrites ??= { setItem, removeItem };
      Object.assign(
        Storage.prototype,
        shouldFail ? { setItem: throwError, removeItem: throwError } : globalThis.workingWrites,
      );
    }, isFailing);
  }

  async readStorage() {
    return new TestStorage(await this.page.evaluate(() => Object.entries(localStorage)));
  }

  locate(role, name = undefined) {
    return this.page.getByRole(role, { name, exact: true });
  }

  locateText(text) {
    const exposedElements = this.page.locator(":not([aria-hidden=true] *)");
    return this.page
      .getByText(text, { exact: true })
      .and(exposedElements)
      .filter({ visible: true });
  }

  pressControl(locator) {
    return locator.click();
  }

  tap(name, role = "button") {
    return this.pressControl(this.locate(role, name));
  }

  /** The number of touches that the page has received since it was loaded. */
  countTaps() {
    return this.page.evaluate(() => globalThis.tapCount);
  }

  /**
   * Taps one point twice, with the clock stopped so that the interval is exact. Requires `setClock`.
   * Returns what the app showed and stored before and after the second tap.
   */
  async doubleTap(locator, { intervalMs = 450, heightFraction = 0.5 } = {}) {
    const { page } = this;
    const readState = async () => ({
      screen: await page.locator("body").ariaSnapshot(),
      stored: await page.evaluate(() => JSON.stringify(Object.entries(localStorage).sort())),
    });
    await expect(page.getByTestId("tapShield")).toHaveCount(0);
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    const tapAndWait = async () => {
      await page.mouse.click(x + width / 2, y + height * heightFraction);
      await page.clock.runFor(intervalMs);
      return readState();
    };
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
    const states = { afterFirstTap: await tapAndWait(), afterSecondTap: await tapAndWait() };
    await page.clock.resume();
    return states;
  }

  async tapInGroup(groupName, name) {
    await this.pressControl(
      this.locate("group", groupName).getByRole("button", { name, exact: true }),
    );
  }

  /** Taps a button that closes a sheet, and waits until the sheet is gone. */
  async closeSheet(name, role = "button") {
    await this.tap(name, role);
    await expect(this.locate("dialog")).toHaveCount(0);
  }

  async hold(name) {
    await this.locate("button", name).click({ delay: 1200 });
  }

  openTab(name) {
    return this.tap(name, "tab");
  }

  selectSegment(name) {
    return this.tap(name);
  }

  /** Taps the field unless it already has the focus. */
  async type(label, text) {
    const field = this.locate("textbox", label);
    if (!(await field.evaluate((element) => element === document.activeElement)))
      await field.click();
    await field.fill(text);
  }

  async scrollDown(distance = 600) {
    await this.page.mouse.move(8, 300);
    await this.page.mouse.wheel(0, distance);
  }

  /** Taps `buttonName` and answers the file picker that it opens. `text` can be a list. */
  async chooseFile(buttonName, text, name = "picked file") {
    const chooser = this.page.waitForEvent("filechooser");
    await this.locate("button", buttonName).click();
    await (
      await chooser
    ).setFiles(
      [text]
        .flat()
        .map((content) => ({ name, mimeType: "text/plain", buffer: Buffer.from(content) })),
    );
  }

  /** Taps `buttonName` and returns the file that it shares. */
  async exportFile(buttonName) {
    const downloading = this.page.waitForEvent("download");
    await this.tap(buttonName);
    const download = await downloading;
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), "utf8"),
    };
  }

  expectText(text) {
    return expect(this.locateText(text).first()).toBeVisible();
  }

  expectNoText(text) {
    return expect(this.locateText(text)).toHaveCount(0);
  }

  expectControl(name, role = "button", count = 1) {
    return expect(this.locate(role, name)).toHaveCount(count);
  }

  expectNoControl(name, role = "button") {
    return this.expectControl(name, role, 0);
  }

  expectEnabled(name, isEnabled = true) {
    return expect(this.locate("button", name)).toBeEnabled({ enabled: isEnabled });
  }

  expectChecked(name, role = "radio") {
    return expect(this.locate(role, name)).toBeChecked();
  }

  expectSelection(label, value) {
    return expect(this.locate("combobox", label)).toHaveText(`${label}${value}`);
  }

  expectInput(label, value) {
    return expect(this.locate("textbox", label)).toHaveValue(value);
  }

  /** Asserts on the matches in storage, given as partial `listNamedMatches` entries. */
  expectStoredMatches(expected) {
    return expect
      .poll(async () => listNamedMatches(await readStoredDatabase(await this.readStorage())))
      .toMatchObject(expected);
  }
}
