// Jest has no layout, so each test puts every control in turn under the second tap.
import { fireEvent, screen } from "@testing-library/react-native";
import { launchApp } from "./NativeApp";

const FIRST_POINT = { pageX: 100, pageY: 100 };

const touchScreen = (nativeEvent) =>
  screen
    .getAllByTestId("tapGuardArea", { includeHiddenElements: true })[0]
    .props.onStartShouldSetResponderCapture({ nativeEvent });

const tapAt = (app, point, ...target) => {
  touchScreen(point);
  return app.tap(...target);
};

const readState = (app) => ({
  texts: screen.queryAllByText(/./).map((element) => String(element.props.children)),
  checkedLabels: screen
    .queryAllByRole(/./, { checked: true })
    .map((element) => element.props.accessibilityLabel),
  writeCount: app.services.storage.listWrites().length,
});

test.each([
  ["Win", [["Win"]]],
  ["Save", [["Win"], ["Save"]]],
  ["a match row", [[/^Lose:/]]],
  ["a field with a picker", [["Win"], ["Rule", "combobox"]]],
  ["a picker's Clear", [["Win"], ["Rule", "combobox"], ["Clear"]]],
  ["Delete", [[/^Lose:/], ["Delete"]]],
  ["Keep editing", [[/^Lose:/], ["Win", "radio"], ["Close"], ["Keep editing"]]],
])("the second tap on %s reaches no control", async (_name, targets) => {
  const app = await launchApp({ matches: [{ outcome: "lose" }] });
  for (const target of targets.slice(0, -1)) await app.tap(...target);
  await tapAt(app, FIRST_POINT, ...targets.at(-1));
  await app.advanceClock(400);
  const expected = readState(app);
  for (const control of screen.getAllByRole(/^(button|radio|combobox)$/)) {
    // The tab bar is a library's, and only the shield itself keeps taps from it.
    if (control.props.accessibilityLargeContentTitle) continue;
    touchScreen(FIRST_POINT);
    fireEvent.press(control);
  }
  await app.advanceClock(50);
  expect(readState(app)).toEqual(expected);
});

test("the shield covers the first tap's point", async () => {
  await tapAt(await launchApp(), FIRST_POINT, "Win");
  expect(screen.getByTestId("tapShield", { includeHiddenElements: true })).toHaveStyle({
    left: 76,
    top: 76,
    width: 48,
    height: 48,
  });
});

test("a quick tap elsewhere is not held up", async () => {
  const app = await launchApp();
  await tapAt(app, FIRST_POINT, "Win");
  await tapAt(app, { pageX: 100, pageY: 800 }, "Save");
  await app.expectStoredMatches([{ outcome: "win" }]);
});

test("a tap on the shield reaches the first tap's control while that is still there", async () => {
  const app = await launchApp();
  await app.tap("Win");
  await tapAt(app, FIRST_POINT, "Played");
  await app.fire(
    screen.getByTestId("tapShield", { includeHiddenElements: true }),
    "responderRelease",
    { nativeEvent: FIRST_POINT },
  );
  expect(screen.getByRole("button", { name: "Played" })).toBeCollapsed();
});
