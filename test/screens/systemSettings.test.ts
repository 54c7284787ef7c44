import { screen } from "@testing-library/react-native";
import { HOUR_MS, MINUTE_MS } from "../../utils/calendar";
import { launchApp } from "./NativeApp";
import { device } from "./device";

const EVENING = Date.parse("2026-06-10T21:05-04:00");

const launchInEvening = () => {
  jest.setSystemTime(EVENING + MINUTE_MS);
  return launchApp({ matches: [{ playedAt: EVENING }] });
};

describe("on return from the background", () => {
  test("after midnight, Today starts again", async () => {
    const app = await launchInEvening();
    await app.setClock(EVENING + 3 * HOUR_MS);
    await device.returnToApp();
    expect(screen.getByText("0 wins · 0 losses")).toBeOnTheScreen();
  });

  test("in another time zone, History shows the local time", async () => {
    const app = await launchInEvening();
    await app.openTab("History");
    globalThis.setTimeZone("Asia/Tokyo");
    await device.returnToApp();
    expect(screen.getByText(/^10:05\sAM$/)).toBeOnTheScreen();
  });

  test("in another time zone, Today has that zone's matches", async () => {
    jest.setSystemTime(EVENING);
    await launchApp({ matches: [{ playedAt: EVENING - 12 * HOUR_MS }] });
    globalThis.setTimeZone("Asia/Tokyo");
    await device.returnToApp();
    expect(screen.getByText("0 wins · 0 losses")).toBeOnTheScreen();
  });

  test("with the 24-hour clock turned on, times follow it", async () => {
    await launchInEvening();
    device.setUses24HourClock(true);
    await device.returnToApp();
    expect(screen.getByText("21:05")).toBeOnTheScreen();
  });
});

test.each([
  [true, "Hour (0–23)", "20"],
  [false, "Hour (1–12)", "8"],
])(
  "with the 24-hour clock on: %s, %s takes %s for the evening",
  async (uses24HourClock, label, hour) => {
    device.setUses24HourClock(uses24HourClock);
    const app = await launchInEvening();
    await app.tap(/^Win:/);
    await app.tap("Played");
    await app.type(label, hour);
    await app.tap("Save");
    await app.expectStoredMatches([{ playedAt: EVENING - HOUR_MS }]);
  },
);

test("in Japanese, a match takes two taps", async () => {
  device.setLanguage("ja-JP");
  const app = await launchApp();
  await app.tap("勝ち");
  await app.tap("保存");
  await app.expectText("保存しました");
});

test("the dark scheme has light text", async () => {
  device.setColorScheme("dark");
  await launchApp();
  expect(screen.getByText("No preset")).toHaveStyle({ color: "#fafafa" });
});

test("large text is not cut to one line", async () => {
  device.setFontScale(2);
  await launchApp();
  expect(screen.getByText("Zone Control").props.numberOfLines).toBeUndefined();
});

test.each([
  ["scheme", () => device.setColorScheme("dark")],
  ["text size", () => device.setFontScale(2)],
])("a change of %s keeps typed text", async (_name, changeSetting) => {
  const app = await launchApp();
  await app.tap("Win");
  await app.tap("More");
  await app.type("Note", "Close one");
  changeSetting();
  await app.expectInput("Note", "Close one");
});
