import { advancePlayedTime, createPlayedDraft, parsePlayedDraft } from "../../models/playedDraft";
import { parseName, parseOptionalNumber } from "../../models/validation";
import { MINUTE_MS } from "../../utils/calendar";
import { truncateText } from "../../utils/text";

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

  test("truncation never splits a character", () => {
    expect(truncateText(FAMILY_EMOJI.repeat(5), 3)).toBe(`${FAMILY_EMOJI.repeat(2)}…`);
  });
});

test.each(["1.5", "-1", "1e2", "100", "1 2", "abc"])("%s is not a count from 0 to 99", (text) => {
  expect(parseOptionalNumber(text, 99).error).toEqual({ code: "outOfRange", max: 99 });
});

describe("the Played field", () => {
  const now = new Date(2026, 5, 10, 9).getTime();
  const draft = createPlayedDraft({ playedAt: now - 2 * MINUTE_MS, dateOnly: false });

  test("the following match is never past now", () => {
    expect(parsePlayedDraft(advancePlayedTime(draft.base, now), now).value.playedAt).toBe(now);
  });

  test("the following match is five minutes later in the hour that clocks repeat", () => {
    const previous = { playedAt: Date.parse("2025-11-02T01:58-04:00"), dateOnly: false };
    expect(parsePlayedDraft(advancePlayedTime(previous, now), now).value.playedAt).toBe(
      Date.parse("2025-11-02T01:03-05:00"),
    );
  });

  test("a blank time this morning is date-only and not in the future", () => {
    expect(parsePlayedDraft({ ...draft, hour: "", minute: "" }, now).value).toEqual({
      playedAt: now,
      dateOnly: true,
    });
  });

  test("an hour without a minute is an error", () => {
    expect(parsePlayedDraft({ ...draft, minute: "" }, now).error).toEqual({
      part: "minute",
      error: { code: "required" },
    });
  });
});
