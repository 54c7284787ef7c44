import { screen } from "@testing-library/react-native";
import { Modal, Platform, TextInput } from "react-native";
import { PICKER_SEARCH } from "../scenarios/steps";
import { launchApp } from "./NativeApp";

test("a second digit follows the first, with no change to the field's selection mode", async () => {
  const app = await launchApp();
  await app.tap("Win");
  await app.tap("More");
  for (const text of ["1", "12"]) {
    await app.type("Splats", text);
    expect(screen.getByLabelText("Splats").props.selectTextOnFocus).toBe(Platform.OS === "ios");
  }
  await app.tap("Save");
  await app.expectStoredMatches([{ splats: 12 }]);
});

test("an empty picker focuses its field once its window has opened", async () => {
  const app = await launchApp({ rotation: undefined });
  await app.tap("Win");
  expect(screen.getByLabelText(PICKER_SEARCH).props.autoFocus).toBeUndefined();
  TextInput.prototype.focus.mockClear();
  await app.fire(screen.UNSAFE_getByType(Modal), "show");
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
