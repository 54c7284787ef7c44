/** The key is the same in every format, so that an older release sees newer data as newer. */
export const MANIFEST_KEY = "blotbook:root";

export const getCellKey = (cell: number) => `blotbook:value:${cell}`;

export const getCellNumber = (key: string) => Number(key.split(":")[2]);

/** Keeps a free cell's key in use, so that a probe continues past it. */
export const FREE_CELL_TEXT = "null";

/** A value's checksum or, until it is upgraded from format 1, its key. */
export type ValueId = string;

// Format 1 gave each document and page two keys, its slots "a" and "b".

export const isLegacyId = (id: ValueId) => id.includes(":");

export const getLegacyKey = (name: string, slot: string) => `blotbook:${name}:${slot}`;

export const getLegacyPageName = (pageNumber: number) => `matches:${pageNumber}`;

export const listLegacyKeys = (name: string) => ["a", "b"].map((slot) => getLegacyKey(name, slot));

export const getOtherLegacyKey = (key: string) =>
  key.slice(0, -1) + (key.endsWith("a") ? "b" : "a");

export const LEGACY_DOCUMENT_NAMES = [
  "appState",
  "preferences",
  "players",
  "rules",
  "stages",
  "weapons",
  "gear",
  "currentSetups",
  "presets",
] as const;
