import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

// Combining marks can make one grapheme arbitrarily long. The longest emoji has 15 code units.
const MAX_CODE_UNITS_PER_GRAPHEME = 32;

/** Whether `text` has at most `maxLength` graphemes. */
export const isWithinLength = (text: string, maxLength: number): boolean =>
  text.length <= maxLength ||
  (text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME && countGraphemes(text) <= maxLength);

/** Shortens `text` to `maxLength` graphemes, the last of which is an ellipsis. */
export const truncateText = (text: string, maxLength: number): string => {
  const graphemes = Array.from(splitGraphemes(text));
  let truncated = text;
  while (!isWithinLength(truncated, maxLength)) {
    graphemes.pop();
    truncated = `${graphemes.join("").trimEnd()}…`;
  }
  return truncated;
};

const MIN_ELIDED_LENGTH = 2;

/** Replaces the start that a text shares with another of `texts` by an ellipsis. */
export const elideSharedPrefixes = (texts: string[]): string[] => {
  const graphemeLists = texts.map((text) => Array.from(splitGraphemes(text)));
  return graphemeLists.map((graphemes) => {
    const sharedLength = Math.max(
      ...graphemeLists.map((others) =>
        graphemes.findIndex((grapheme, index) => grapheme !== others[index]),
      ),
    );
    if (sharedLength < MIN_ELIDED_LENGTH) return graphemes.join("");
    const wordStart = graphemes.lastIndexOf(" ", sharedLength) + 1;
    const start =
      wordStart > 0 && sharedLength - wordStart <= MIN_ELIDED_LENGTH ? wordStart : sharedLength;
    return `…${graphemes.slice(start).join("")}`;
  });
};

/** Removes differences in letter case, width and spacing. */
export const foldCaseAndWidth = (text: string): string =>
  text.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();

// Unicode's default-ignorable code points, control characters and the blank Braille pattern.
const INVISIBLE_PATTERN =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0]|[\u034f\u17b4\u17b5\u180b-\u180f\ufe00-\ufe0f]|\udb40[\udc00-\udfff]/g;
const SINGLE_QUOTE_PATTERN = /[`´ʹʻʼ‘’‚‛′｀]/g;
const DOUBLE_QUOTE_PATTERN = /[«»“”„‟″〝〞〟]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212\ufe58]/g;

/** The key under which two names look the same. Empty if `name` has no visible character. */
export const normalizeName = (name: string): string =>
  foldCaseAndWidth(
    name
      .replace(INVISIBLE_PATTERN, "")
      .replace(SINGLE_QUOTE_PATTERN, "'")
      .replace(DOUBLE_QUOTE_PATTERN, '"')
      .replace(DASH_PATTERN, "-")
      .replaceAll("〜", "~"),
  );

const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** The key for searching and sorting: `normalizeName`, with hiragana mapped to katakana. */
export const normalizeSearchText = (text: string): string =>
  normalizeName(text).replace(/[ぁ-ゖ]/g, (hiragana) =>
    String.fromCharCode(hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
  );

export const compareText = (left: string, right: string): number => {
  if (left === right) return 0;
  return left < right ? -1 : 1;
};

/** Returns undefined if `text` is not valid JSON. */
export const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

const EXCERPT_LENGTH = 48;

/** The start of `text`, short enough to quote in a message. */
export const createExcerpt = (text: string): string =>
  truncateText(text.slice(0, 4 * EXCERPT_LENGTH), EXCERPT_LENGTH);

/** Exact for ASCII, Japanese and Chinese, and an upper bound for other scripts. */
export const countUtf8Bytes = (text: string): number =>
  text.length + 2 * text.replace(/[\0-\x7f]+/g, "").length;
