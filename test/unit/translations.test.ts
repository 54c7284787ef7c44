import { applyClockSettings, formatDate, selectLocale, translate } from "../../i18n";
import { en } from "../../i18n/en";
import { ja } from "../../i18n/ja";
import { refreshTimeZone } from "../../utils/timeZone";

const createLocale = (languageTag) => ({ languageCode: languageTag.slice(0, 2), languageTag });

const listPlaceholders = (translations) =>
  Object.entries(translations)
    .flatMap(([group, texts]) =>
      Object.entries(texts).map(
        ([name, text]) => `${group}.${name}: ${(text.other ?? text).match(/%\{\w+\}/g)?.sort()}`,
      ),
    )
    .sort();

test("Japanese interpolates the same values as English", () => {
  expect(listPlaceholders(ja)).toEqual(listPlaceholders(en));
});

test.each([
  [["fr-FR", "ja-JP", "en-US"], "勝率"],
  [["fr-FR"], "Win rate"],
])("the device languages %j give %s", (languageTags, expected) => {
  selectLocale(languageTags.map(createLocale));
  expect(translate("stats.winRate")).toBe(expected);
});

test.each([
  ["ja-JP", "2026年3月14日"],
  ["en-GB", "14 Mar 2026"],
  ["en-US", "Mar 14, 2026"],
])("a date in %s is %s", (languageTag, expected) => {
  selectLocale([createLocale(languageTag)]);
  expect(formatDate(new Date(2026, 2, 14).getTime(), "date")).toBe(expected);
});

test("times follow a change of the device's time zone", () => {
  selectLocale([createLocale("ja-JP")]);
  formatDate(Date.UTC(2026, 0, 1), "time");
  globalThis.setTimeZone("America/Chicago");
  applyClockSettings({ timeZoneKey: refreshTimeZone(), uses24HourClock: null });
  expect(formatDate(Date.UTC(2026, 6, 1), "time")).toBe("19:00");
});

test.each(["%{value}", "$&", "_#$#_"])("a name such as %s is inserted as typed", (name) => {
  selectLocale([createLocale("en-US")]);
  expect(translate("common.labelled", { label: name, value: 1 })).toBe(`${name}: 1`);
});
