import { createPlayedDraft, parsePlayedDraft } from "../../models/drafts/playedDraft";
import { FIELD_SPECS } from "../../models/entities/matchFields";
import { parseName, parseOptionalNumber } from "../../models/rules/validation";
import { MINUTE_MS } from "../../utils/calendar";
import { normalizeName, truncateText } from "../../utils/text";
import { getDayNumber } from "../support/statsCases";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

describe("names", () => {
  test("length counts what a person sees as one character, after trimming", () => {
    expect(parseName(` ${FAMILY_EMOJI.repeat(20)} `, 20).value).toBe(FAMILY_EMOJI.repeat(20));
  });

  test("one character over the limit is refused", () => {
    expect(parseName(FAMILY_EMOJI.repeat(21), 20).error).toEqual({ code: "tooLong", max: 20 });
  });

  test("unbounded combining marks are refused", () => {
    expect(parseName(`e${"\u0301".repeat(10_000)}`, 20).ok).toBe(false);
  });

  test.each(["\u200b", "\u3164", " \u2060\ufe0f"])("invisible text %j is not a name", (text) => {
    expect(parseName(text, 20).error).toEqual({ code: "required" });
  });

  test.each([
    ["Um’ami", "Um'ami"],
    ["“Deco”", '"Deco"'],
    ["E–liter", "E-liter"],
    ["Pier\u200b 9", "Pier 9"],
  ])("%s looks the same as %s", (name, other) => {
    expect(normalizeName(name)).toBe(normalizeName(other));
  });

  test("truncation never splits a character", () => {
    expect(truncateText(FAMILY_EMOJI.repeat(5), 3)).toBe(`${FAMILY_EMOJI.repeat(2)}…`);
  });
});

test.each(["1.5", "-1", "1e2", "100", "1 2", "abc"])("%s is not a count from 0 to 99", (text) => {
  expect(parseOptionalNumber(text, FIELD_SPECS.splats).error).toEqual({
    code: "outOfRange",
    min: 0,
    max: 99,
  });
});

test.each([
  ["2143.59", 2143.5],
  ["-12.39", -12.3],
  ["１４０９．８", 1409.8],
  ["2143,5", 2143.5],
  ["9999.99", 9999.9],
  ["-0.04", 0],
  ["10000", undefined],
])("the power %s is read as %s", (text, expected) => {
  expect(parseOptionalNumber(text, FIELD_SPECS.power).value).toBe(expected);
});

describe("the Played field", () => {
  const now = new Date(2026, 5, 10, 9).getTime();
  const draft = createPlayedDraft({ playedAt: now - 2 * MINUTE_MS, playedOn: null }, true);

  test("a blank time makes a date-only match on that day", () => {
    const { playedAt, playedOn } = parsePlayedDraft({ ...draft, hour: "", minute: "" }, now).value;
    expect([getDayNumber(playedAt), playedOn]).toEqual([getDayNumber(now), getDayNumber(now)]);
  });

  test("an hour without a minute is an error", () => {
    expect(parsePlayedDraft({ ...draft, minute: "" }, now).error).toEqual({
      part: "minute",
      error: { code: "required" },
    });
  });
});
