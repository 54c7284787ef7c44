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
  tapCount = 0;

  constructor(readonly page) {}

  /** Opens the app, with the data of `backup` in storage if it is given. */
  async launch(backup = undefined, path = "/") {
    if (backup) {
      const storage = await createSeededStorage(await parseBackup(backup));
      await this.page.goto("/metadata.json");
      await this.page.evaluate((entries) => {
        localStorage.clear();
        for (const [key, value] of entries) localStorage.setItem(key, value);
      }, Array.from(storage.values));
    }
    await this.page.goto(path);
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

  async tap(name, role = "button") {
    this.tapCount++;
    await this.locate(role, name).click();
  }

  async tapInGroup(groupName, name) {
    this.tapCount++;
    await this.locate("group", groupName).getByRole("button", { name, exact: true }).click();
  }

  /** Taps a button that closes a sheet, and waits until the sheet is gone. */
  async closeSheet(name, role = "button") {
    await this.tap(name, role);
    await expect(this.locate("dialog")).toHaveCount(0);
  }

  async hold(name) {
    this.tapCount++;
    await this.locate("button", name).click({ delay: 1200 });
  }

  openTab(name) {
    return this.tap(name, "tab");
  }

  selectSegment(name) {
    return this.tap(name);
  }

  /** Counts a tap unless the field already has the focus. */
  async type(label, text) {
    const field = this.locate("textbox", label);
    if (!(await field.evaluate((element) => element === document.activeElement))) this.tapCount++;
    await field.fill(text);
  }

  async scrollDown(distance = 600) {
    await this.page.mouse.move(8, 300);
    await this.page.mouse.wheel(0, distance);
  }

  /** Taps `buttonName` and answers the file picker that it opens. */
  async chooseFile(buttonName, text, name = "picked file") {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(buttonName);
    await (await chooser).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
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
