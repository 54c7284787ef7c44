import type { Outcome } from "../../models/entities/entities";
import type { NumberSpec } from "../../models/entities/matchFields";
import { parseOptionalNumber } from "../../models/rules/validation";
import { normalizeName } from "../../utils/text";

export type CsvOutcome = Outcome | "draw" | "exemptedLoss";

const OUTCOME_PATTERNS: [CsvOutcome, RegExp][] = [
  ["win", /^(win|won|w|victory|1([.,]0+)?|true|yes|[○◯〇]|勝ち?|勝利)$/],
  // The game counts a "deemed" loss, which follows the player's own disconnection, as a loss.
  ["lose", /^(los[est]|l|defeat|deemed[ _-]?los[es]|0([.,]0+)?|false|no|[×✕]|負け?|敗北?)$/],
  ["draw", /^(draw|tie|引き?分け?|無効試合)$/],
  ["exemptedLoss", /^exempt(ed)?[ _-]?los[es]$/],
];

export const parseOutcomeCell = (text: string): CsvOutcome | undefined => {
  const word = normalizeName(text).replace(/[.!]+$/, "");
  return OUTCOME_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
};

const BLANK_NUMBER_PATTERN = /^([-–—]?|#?n\/?a|nan|null|none)$/;
const GROUPED_THOUSANDS_PATTERN = /^(-?[1-9])[,. '](\d{3})(?=$|[.,])/;

/** Returns null for a blank cell, and undefined unless it is a number that fits `spec`. */
export const parseNumberCell = (text: string, spec: NumberSpec): number | null | undefined => {
  const cell = normalizeName(text);
  if (BLANK_NUMBER_PATTERN.test(cell)) return null;
  // The game writes turf points as "1234p".
  const digits = cell
    .replace(/ ?p$/, "")
    .replace(GROUPED_THOUSANDS_PATTERN, "$1$2")
    .replace(/[.,]0+$/, "");
  const number = parseOptionalNumber(digits, spec);
  return number.ok ? (number.value ?? undefined) : undefined;
};

const LIST_ENTRY_PATTERN = /\s*"((?:[^"]|"")*)"\s*(?=[,;|、\n]|$)|[^,;|、\n]+/g;

/** The names in a cell that lists several. */
export const parseListCell = (text: string): string[] =>
  Array.from(text.matchAll(LIST_ENTRY_PATTERN), ([entry, quoted]) =>
    (quoted?.replaceAll('""', '"') ?? entry).trim(),
  ).filter((name) => name !== "");

export const formatListCell = (names: string[]): string =>
  names
    .map((name) => (/[,;|、\n"]/.test(name) ? `"${name.replaceAll('"', '""')}"` : name))
    .join("; ");

// Text that a spreadsheet would run as a formula or convert to a number or date. Leading
// apostrophes are part of the pattern so that escaping is reversible.
const NON_TEXT_PATTERN = /^'*([=+\-@＝＋－＠]|\.?\d[\d .,:/%e+-]*$)/i;

export const escapeTextCell = (text: string): string =>
  NON_TEXT_PATTERN.test(text) ? `'${text}` : text;

export const unescapeTextCell = (text: string): string =>
  text.startsWith("'") && NON_TEXT_PATTERN.test(text) ? text.slice(1) : text;
