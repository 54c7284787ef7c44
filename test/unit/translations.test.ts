import { readFileSync } from "node:fs";
import { parse as parseFont } from "opentype.js";
import appConfig from "../../app.config";
import { TRANSLATIONS, applyClockSettings, formatDate, selectLocale, translate } from "../../i18n";
import { en } from "../../i18n/en";
import { refreshTimeZone } from "../../utils/timeZone";
import { formatFullRecord } from "../../views/common/figures";

const createLocale = (languageTag) => ({ languageTag });

const listPlaceholders = (translations) =>
  Object.entries(translations)
    .flatMap(([group, texts]) =>
      Object.entries(texts).map(
        ([name, text]) => `${group}.${name}: ${(text.other ?? text).match(/%\{\w+\}/g)?.sort()}`,
      ),
    )
    .sort();

test.each(Object.keys(TRANSLATIONS))(
  "%s has the same keys and interpolates the same values as English",
  (language) => {
    expect(listPlaceholders(TRANSLATIONS[language])).toEqual(listPlaceholders(en));
  },
);

describe("the embedded display font", () => {
  const [fontPath] = appConfig.plugins.find(([name]) => name === "expo-font")[1].fonts;
  const font = parseFont(new Uint8Array(readFileSync(fontPath)).buffer);

  test.each([
    ["en", true],
    ["ja", true],
    ["zhHans", false],
    ["zhHant", false],
  ])("has every character of %s: %s", (language, expected) => {
    const characters = Array.from(JSON.stringify(TRANSLATIONS[language]));
    expect(characters.every((character) => font.charToGlyphIndex(character) > 0)).toBe(expected);
  });

  test("has the PostScript name that iOS is given", () => {
    expect(font.getEnglishName("postScriptName")).toBe("RoundedMplus1c-ExtraBold");
  });
});

test.each([
  ["en-US", "1,800 matches · 1,000W–800L · 55.6%"],
  ["en-DE", "1.800 matches · 1.000W–800L · 55,6%"],
  ["ja-JP", "1,800試合 · 1,000勝800敗 · 55.6%"],
  ["zh-CN", "1,800场 · 1,000胜800负 · 55.6%"],
  ["zh-TW", "1,800場 · 1,000勝800敗 · 55.6%"],
])("a record in %s is %s", (languageTag, expected) => {
  selectLocale([createLocale(languageTag)]);
  expect(formatFullRecord({ matchCount: 1800, winCount: 1000 })).toBe(expected);
});

test.each([
  [["fr-FR", "ja-JP", "en-US"], "勝率"],
  [["fr-FR"], "Win rate"],
  [["zh"], "胜率"],
  [["zh-SG"], "胜率"],
  [["zh-Hans-HK"], "胜率"],
  [["zh-HK"], "勝率"],
  [["zh-Hant-CN"], "勝率"],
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
