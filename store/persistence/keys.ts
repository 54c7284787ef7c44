import type { Documents } from "../../models/database";

/** Every document and page has two slots. The root says which one is live. */
export const STORAGE_SLOTS = ["a", "b"] as const;
export type StorageSlot = (typeof STORAGE_SLOTS)[number];

export const DOCUMENT_NAMES = [
  "appState",
  "preferences",
  "players",
  "rules",
  "stages",
  "weapons",
  "gear",
  "currentSetups",
  "presets",
] as const satisfies (keyof Documents)[];
export type DocumentName = keyof Documents;

export const ROOT_KEY = "blotbook:root";

export const getDocumentKey = (name: DocumentName, slot: StorageSlot) => `blotbook:${name}:${slot}`;

export const getPageKey = (pageNumber: number, slot: StorageSlot) =>
  `blotbook:matches:${pageNumber}:${slot}`;

export const getSpareSlot = (liveSlot: StorageSlot | undefined): StorageSlot =>
  liveSlot === "a" ? "b" : "a";

export const ALL_DOCUMENT_KEYS = DOCUMENT_NAMES.flatMap((name) =>
  STORAGE_SLOTS.map((slot) => getDocumentKey(name, slot)),
);
