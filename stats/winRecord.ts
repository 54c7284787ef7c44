import type { MatchSelection } from "./selection";

export interface WinRecord {
  matchCount: number;
  winCount: number;
}

/** Bounds of a win rate, as fractions from 0 to 1. */
export interface ConfidenceInterval {
  lower: number;
  upper: number;
}

/** A record with fewer matches is neither ranked nor compared. */
export const MIN_SAMPLE_SIZE = 10;

const Z_SCORE_95 = 1.959963984540054;

export const createWinRecord = (): WinRecord => ({ matchCount: 0, winCount: 0 });

export const addWinRecord = (total: WinRecord, addend: WinRecord): void => {
  total.matchCount += addend.matchCount;
  total.winCount += addend.winCount;
};

export const getWinRecord = (selection: MatchSelection): WinRecord => {
  let matchCount = 0;
  let winCount = 0;
  for (const { page, rows } of selection) {
    const wins = page.getColumn("wins");
    matchCount += rows.length;
    for (const row of rows) winCount += wins[row];
  }
  return { matchCount, winCount };
};

export const getLossCount = (record: WinRecord): number => record.matchCount - record.winCount;

/**
 * Divides two non-negative integers and rounds half up, or returns null if `denominator` is 0.
 * Rounding the floating-point quotient would turn 147 / 20 into 7.3 instead of 7.4.
 */
export const divideAndRound = (numerator: number, denominator: number, decimalPlaces = 1) => {
  if (denominator === 0) return null;
  const scale = 10 ** decimalPlaces;
  return Math.floor((2 * scale * numerator + denominator) / (2 * denominator)) / scale;
};

/** A percentage with one decimal place, or null if there are no matches. */
export const getWinRate = (record: WinRecord): number | null =>
  divideAndRound(record.winCount * 100, record.matchCount);

/** The 95% Wilson score interval. `record` must have at least one match. */
export const getWilsonInterval = ({ matchCount, winCount }: WinRecord): ConfidenceInterval => {
  const zSquared = Z_SCORE_95 ** 2;
  const centre = (winCount + zSquared / 2) / (matchCount + zSquared);
  const spread = Math.sqrt((winCount * (matchCount - winCount)) / matchCount + zSquared / 4);
  const margin = (Z_SCORE_95 * spread) / (matchCount + zSquared);
  return { lower: Math.max(centre - margin, 0), upper: Math.min(centre + margin, 1) };
};

export const hasEnoughMatches = (record: WinRecord): boolean =>
  record.matchCount >= MIN_SAMPLE_SIZE;

/** Ascending. Cross-multiplication compares the exact rates. */
export const compareWinRates = (left: WinRecord, right: WinRecord): number =>
  left.winCount * right.matchCount - right.winCount * left.matchCount;

export const sumWinRecords = (records: WinRecord[]): WinRecord => {
  const total = createWinRecord();
  for (const record of records) addWinRecord(total, record);
  return total;
};
