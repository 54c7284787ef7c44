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

/** The key under which two names are equal: letter case, width and extra spaces are ignored. */
export const normalizeName = (name: string): string =>
  name.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();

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

/** Parses ASCII or full-width digits. Returns undefined for other text or a value above `max`. */
export const parseWholeNumber = (text: string, max: number): number | undefined => {
  const digits = text.normalize("NFKC").trim();
  return /^\d+$/.test(digits) && Number(digits) <= max ? Number(digits) : undefined;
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
