import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { openCatalogueItem, openPresets, openRotation, pickItem } from "../scenarios/steps";
import { launchApp } from "./NativeApp";
import { device } from "./device";

const DESCRIPTION = { matches: [{}], items: [{ stage: "Pier 9" }] };

const tapInTab = async (app, tabName, ...names) => {
  await app.openTab(tabName);
  for (const name of names) await app.tap(name);
};
const selectLose = (app) => app.tap("Lose", "radio");
const typeName = (app) => app.type("Name", "New");

/** Android's Back, or the edge swipe of iOS, which the native stack cancels if it is prevented. */
const goBack = async (app) => {
  if (Platform.OS === "android") await device.pressBack();
  else {
    const { props } = screen.UNSAFE_root.findAll(
      (node) => node.type === "RNSScreen" && node.props.stackAnimation === "slide_from_bottom",
    ).at(-1);
    expect(props.gestureEnabled).not.toBe(false);
    const handleGesture = props.preventNativeDismiss
      ? props.onNativeDismissCancelled
      : props.onDismissed;
    act(() => handleGesture({ nativeEvent: { dismissCount: 1 } }));
  }
  await app.advanceClock(50);
};

describe.each([
  ["Quick Entry", (app) => app.tap("Win"), selectLose],
  ["Match Edit", (app) => app.tap(/^Win:/), selectLose],
  ["Rotation", openRotation, (app) => pickItem(app, "Stage", "Pier 9")],
  ["Add preset", (app) => openPresets(app).then(() => app.tap("Add preset")), typeName],
  ["Add new", (app) => tapInTab(app, "Catalogue", "Add new"), typeName],
  [
    "Paste a list",
    (app) => tapInTab(app, "Catalogue", "Paste a list"),
    (app) => app.type("Names, one on each line", "New"),
  ],
  ["Rename", (app) => tapInTab(app, "Catalogue", "Zone Control", "Rename"), typeName],
  ["Player", (app) => tapInTab(app, "Settings", "Aoi"), typeName],
])("going back from %s", (_name, openForm, editForm) => {
  test("closes it if it is unchanged", async () => {
    const app = await launchApp(DESCRIPTION);
    await openForm(app);
    await app.expectControl("Save");
    await goBack(app);
    await app.expectNoControl("Save");
  });

  test("asks first if it is changed", async () => {
    const app = await launchApp(DESCRIPTION);
    await openForm(app);
    await editForm(app);
    await goBack(app);
    await app.tap("Discard");
    await app.expectNoControl("Save");
  });
});

describe.each([
  ["Delete this match?", ["Home", /^Win:/, "Delete"], "Match Edit"],
  ["Tap the first day, then the last", ["Stats", "Custom range"], "1 match"],
  ["Done", ["History", "Stage"], "Today"],
  ["30 days", ["History", "Period"], "Today"],
  ["Archive", ["Catalogue", "Zone Control"], "Paste a list"],
  ["Delete all data?", ["Settings", "Delete all data"], "Export backup"],
])("the sheet with %s", (sheetText, steps, screenText) => {
  test.each([
    ["Back", () => device.pressBack()],
    ["a swipe down", (app) => app.fire(screen.getByTestId("sheet"), "swipeDown")],
  ])("closes on %s, and its screen stays", async (_name, dismissSheet) => {
    const app = await launchApp(DESCRIPTION);
    await tapInTab(app, ...steps);
    await app.expectText(sheetText);
    await dismissSheet(app);
    await app.expectNoText(sheetText);
    await app.expectText(screenText);
  });
});

test.each([
  [
    "an item's picker",
    (app) => app.tap("Win").then(() => app.tap("Stage", "combobox")),
    "Quick Entry",
  ],
  [
    "the merge picker",
    (app) => openCatalogueItem(app, "Stages", "Pier 9").then(() => app.tap("Merge into…")),
    "Rename",
  ],
])("Back closes %s alone", async (_name, openPicker, expectedText) => {
  const app = await launchApp(DESCRIPTION);
  await openPicker(app);
  await device.pressBack();
  await app.expectText(expectedText);
});
