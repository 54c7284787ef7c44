import type { Outcome } from "../../models/entities/entities";
import type { NumberSpec } from "../../models/entities/matchFields";
import { parseOptionalNumber } from "../../models/rules/validation";
import { normalizeName } from "../../utils/text";
import type { ExcludedOutcome } from "../import/sourceRow";

export type OutcomeMeaning = Outcome | ExcludedOutcome;

const OUTCOME_PATTERNS: [OutcomeMeaning, RegExp][] = [
  ["win", /^(win|won|w|victory|1([.,]0+)?|true|yes|[o○◯〇⭕]|勝ち?|勝利|胜利?)$/],
  // The game counts a "deemed" loss, which follows the player's own disconnection, as a loss.
  [
    "lose",
    /^(los[est]|l|defeat|deemed[ _-]?los[es]|0([.,]0+)?|false|no|[x×✕✖❌]|負け?|敗北?|负|失[败敗])$/,
  ],
  ["draw", /^(draw|tied?|引き?分け?|無効試合|平[局手])$/],
  ["exemptedLoss", /^exempt(ed)?[ _-]?los[es]$/],
  ["disconnection", /^(d\/?c|disconnect(ed|ion)?|回線落ち|通信切断|切断|掉线|斷線)$/],
];

// How a match ended, as in "Win-OT", "Loss (KO)", "KO勝ち" or "W 100-45".
const OUTCOME_DETAIL_PATTERN =
  /\b(by )?(k\.?o|ot|knock ?out|overtime)\b\.?|ノックアウト|延長|\d+ ?- ?\d+/g;
const SURROUNDING_PUNCTUATION_PATTERN = /^[-\s()[\]/,:]+(?!\d)|[-\s()[\]/,:.!]+$/g;

export const parseOutcomeCell = (text: string): OutcomeMeaning | undefined => {
  const word = normalizeName(text)
    .replace(OUTCOME_DETAIL_PATTERN, "")
    .replace(SURROUNDING_PUNCTUATION_PATTERN, "");
  return OUTCOME_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
};

/** Whether the cell says that there is no value. */
export const isBlankCell = (text: string): boolean =>
  /^([-–—ー]?|n\/?a|nan|null|none)$/i.test(text);

/** Whether the cell says that its value is unknown, or holds a formula's error. */
export const isErrorCell = (text: string): boolean =>
  /^([?？]+|不明|#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!))$/i.test(text);

const EXPONENT_PATTERN = /^-?\d(\.\d+)?e[-+]?\d+$/;
const GROUPED_THOUSANDS_PATTERN = /^(-?[1-9])[,. '](\d{3})(?=$|[.,])/;

/** Returns null for a blank cell, and undefined unless it is a number that fits `spec`. */
export const parseNumberCell = (text: string, spec: NumberSpec): number | null | undefined => {
  const cell = normalizeName(text);
  if (isBlankCell(cell)) return null;
  // The game writes turf points as "1234p".
  const digits = EXPONENT_PATTERN.test(cell)
    ? String(Number(cell))
    : cell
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

export const formatListCell = (names: readonly string[]): string =>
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
