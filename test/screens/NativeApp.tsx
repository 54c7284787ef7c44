import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { Root } from "../../Root";
import { PICKER_ROLE } from "../../components/rows/SelectRow";
import { ROTATION } from "../scenarios/steps";
import { TestFiles } from "../support/TestFiles";
import { TestStorage } from "../support/TestStorage";
import { buildBackup, createTestId } from "../support/backupBuilder";
import {
  createSeededStorage,
  listNamedMatches,
  parseBackup,
  readStoredDatabase,
} from "../support/databases";
import { createStorageServices } from "../support/testServices";

/** Queries for the open picker, which covers everything else, or else for the whole app. */
const getTopLayer = () => within(screen.UNSAFE_queryByType(Modal) ?? screen.UNSAFE_root);

/** Drives the app on a Jest preset by roles and names. `BrowserApp` has the same methods. */
export class NativeApp {
  expect = expect;
  services = {
    storage: new TestStorage(),
    files: new TestFiles(),
    playHapticTick: jest.fn(),
    captureImage: async () => "",
    createId: createTestId,
  };

  async launch(backup = undefined) {
    if (backup) this.services.storage = await createSeededStorage(await parseBackup(backup));
    render(
      <Root services={{ ...this.services, ...createStorageServices(this.services.storage) }} />,
    );
    await this.advanceClock(50);
  }

  async restart() {
    screen.unmount();
    this.services.storage = this.services.storage.clone();
    await this.launch();
  }

  async setClock(time) {
    jest.setSystemTime(time);
  }

  advanceClock(milliseconds) {
    return act(() => jest.advanceTimersByTimeAsync(milliseconds));
  }

  async setWritesFailing(isFailing) {
    this.services.storage.setWritesFailing(isFailing);
  }

  async readStorage() {
    return this.services.storage;
  }

  async fire(element, eventName, ...eventArguments) {
    fireEvent(element, eventName, ...eventArguments);
    await this.advanceClock(50);
  }

  async tap(name, role = "button") {
    await this.fire(
      await getTopLayer().findByRole(role === "combobox" ? PICKER_ROLE : role, { name }),
      "press",
    );
  }

  async tapInGroup(groupName, name) {
    await this.fire(
      within(await screen.findByLabelText(groupName)).getByRole("button", { name }),
      "press",
    );
  }

  closeSheet(name, role = "button") {
    return this.tap(name, role);
  }

  async hold(name) {
    await this.fire(await getTopLayer().findByRole("button", { name }), "longPress");
  }

  openTab(name) {
    return this.tap(name, Platform.OS === "ios" ? "button" : "tab");
  }

  async selectSegment(name) {
    if (Platform.OS !== "ios") return this.tap(name);
    // The native iOS control renders no children.
    const control = screen.UNSAFE_root.findAll(
      (node) => typeof node.type === "string" && node.props.values?.includes(name),
    ).at(-1);
    return this.fire(control, "change", {
      nativeEvent: { selectedSegmentIndex: control.props.values.indexOf(name) },
    });
  }

  async type(label, text) {
    await this.fire(await getTopLayer().findByLabelText(label), "changeText", text);
  }

  /** The mocked list viewport already holds every row that the scenarios look for. */
  async scrollDown() {}

  async chooseFile(buttonName, text) {
    this.services.files.pickedContents = [text].flat();
    await this.tap(buttonName);
  }

  async exportFile(buttonName) {
    await this.tap(buttonName);
    return this.services.files.sharedFiles.at(-1);
  }

  expectText(text) {
    return waitFor(() => expect(getTopLayer().queryAllByText(text)).not.toHaveLength(0));
  }

  expectNoText(text) {
    return waitFor(() => expect(getTopLayer().queryAllByText(text).length).toBe(0));
  }

  expectControl(name, role = "button", count = 1) {
    return waitFor(() => expect(getTopLayer().queryAllByRole(role, { name }).length).toBe(count));
  }

  expectNoControl(name, role = "button") {
    return this.expectControl(name, role, 0);
  }

  expectEnabled(name, isEnabled = true) {
    return getTopLayer().findByRole("button", { name, disabled: !isEnabled });
  }

  expectChecked(name, role = "radio") {
    return getTopLayer().findByRole(role, { name, checked: true });
  }

  expectSelection(label, value) {
    return getTopLayer().findByRole(PICKER_ROLE, { name: label, value: { text: value } });
  }

  async expectInput(label, value) {
    expect(await getTopLayer().findByLabelText(label)).toHaveDisplayValue(value);
  }

  async expectStoredMatches(expected) {
    expect(listNamedMatches(await readStoredDatabase(this.services.storage))).toMatchObject(
      expected,
    );
  }
}

/** Launches the app with a rotation, and whatever else `description` gives to `buildBackup`. */
export const launchApp = async (description = {}) => {
  const app = new NativeApp();
  await app.launch(buildBackup({ rotation: ROTATION, ...description }));
  return app;
};
