import CRC32 from "crc-32";
import { MATCH_FIELDS } from "../../models/entities/matchFields";
import { MAX_FINGERPRINTS_LENGTH } from "../../models/rules/limits";
import { memoizeByValue } from "../../utils/memoize";

/**
 * Hashes of a row as it was written. Matches store these, so the layout, the order of
 * `FINGERPRINT_FIELDS` and the hash function must never change. See docs/importing.md.
 */
export type Fingerprint = string;

const TABLE_FORMAT = "t";
const BLANK_CELL = "-";

const PART_RANGES = {
  /** Identifies the reader. */
  format: [0, 1],
  /** The format and a hash of the date and time cells, or of a battle's id. */
  key: [0, 7],
  /** A hash of all other cells. */
  content: [7, 13],
  identity: [0, 13],
  /** A hash of the sheet's name. */
  sheet: [13, 16],
  /** A short hash of each cell, which tells what was edited. */
  cells: [16, Infinity],
};

export const FINGERPRINT_FIELDS = ["outcome", ...MATCH_FIELDS] as const;
export type FingerprintField = (typeof FINGERPRINT_FIELDS)[number];

const createHash = (text: string, length: number): string =>
  (CRC32.str(text) >>> 0).toString(36).padStart(length, "0").slice(-length);

export const getFingerprintPart = (
  fingerprint: Fingerprint,
  part: keyof typeof PART_RANGES,
): string => fingerprint.slice(PART_RANGES[part][0], PART_RANGES[part][1]);

export const isTableFingerprint = (fingerprint: Fingerprint): boolean =>
  fingerprint.startsWith(TABLE_FORMAT);

export const createBattleFingerprint = (format: string, id: string): Fingerprint =>
  format + createHash(id, 6) + createHash(Array.from(id).reverse().join(""), 6);

/** Returns a function that fingerprints the rows of one sheet. */
export const createRowFingerprinter = (sheetName: string) => {
  const sheetHash = createHash(sheetName, 3);
  const hashCell = memoizeByValue((text: string) =>
    text === "" ? BLANK_CELL : createHash(text.toLowerCase(), 6),
  );
  return (timeText: string, cells: Record<FingerprintField, string>): Fingerprint => {
    const cellHashes = FINGERPRINT_FIELDS.map((field) => hashCell(cells[field]));
    // Without trailing blanks, a field that is added to the app later changes no fingerprint.
    while (cellHashes[cellHashes.length - 1] === BLANK_CELL) cellHashes.pop();
    const shortHashes = cellHashes.map((hash) => hash.slice(-2)).join("");
    return [
      TABLE_FORMAT,
      createHash(timeText, 6),
      createHash(cellHashes.join(""), 6),
      sheetHash,
      shortHashes,
    ].join("");
  };
};

/** Siblings can have identical rows, so a stored fingerprint includes who it was imported for. */
export const bindFingerprint = (fingerprint: Fingerprint, playerId: string): Fingerprint =>
  getFingerprintPart(fingerprint, "format") +
  createHash(getFingerprintPart(fingerprint, "key") + playerId, 6) +
  fingerprint.slice(PART_RANGES.key[1]);

/** The fields whose cells differ between two versions of a row. */
export const listEditedFields = (
  left: Fingerprint,
  right: Fingerprint,
): readonly FingerprintField[] => {
  if (getFingerprintPart(left, "content") === getFingerprintPart(right, "content")) return [];
  const [leftCells, rightCells] = [left, right].map(
    (fingerprint) => getFingerprintPart(fingerprint, "cells").match(/-|../g) ?? [],
  );
  const fields = FINGERPRINT_FIELDS.filter(
    (_, index) => (leftCells[index] ?? BLANK_CELL) !== (rightCells[index] ?? BLANK_CELL),
  );
  // The short hashes collided, so any cell may be the edited one.
  return fields.length > 0 ? fields : FINGERPRINT_FIELDS;
};

export const parseFingerprints = (text: string | null): Fingerprint[] => text?.split(" ") ?? [];

/** Drops the oldest of `fingerprints` until the rest fit. */
export const serializeFingerprints = (fingerprints: Fingerprint[]): string => {
  const text = fingerprints.join(" ");
  return text.length <= MAX_FINGERPRINTS_LENGTH
    ? text
    : serializeFingerprints(fingerprints.slice(1));
};
