import { type Database, type Documents, EMPTY_DATABASE, findPlayer } from "../../models/database";
import { getFieldIds } from "../../models/entities/catalogue";
import { REFERENCE_FIELDS } from "../../models/entities/entities";
import { type MatchPage, getRowCount, readMatch } from "../../models/history/MatchPage";
import { compareMatches, countMatches } from "../../models/history/matchHistory";
import { findIntegrityViolation } from "../../models/rules/integrity";
import type { KeyValueStorage } from "../../models/services/services";
import { groupItems } from "../../utils/collections";
import { type Result, createFailure, createSuccess } from "../../utils/result";
import { decodeDocument } from "./documentCodec";
import {
  ALL_DOCUMENT_KEYS,
  DOCUMENT_NAMES,
  ROOT_KEY,
  STORAGE_SLOTS,
  getDocumentKey,
  getPageKey,
} from "./keys";
import { decodePage } from "./pageCodec";
import { type Root, decodeRoot } from "./rootCodec";
import { EMPTY_SNAPSHOT, type Snapshot } from "./snapshot";

export type LoadFailure = "unreadable" | "damaged" | "newerVersion";
type LoadResult = Result<{ database: Database; snapshot: Snapshot }, LoadFailure>;

const hasOrphanedValues = async (storage: KeyValueStorage) => {
  const keys = [...ALL_DOCUMENT_KEYS, ...STORAGE_SLOTS.map((slot) => getPageKey(0, slot))];
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return values.some((value) => value !== null);
};

const readDocuments = async (storage: KeyValueStorage, root: Root) => {
  const documents: Documents = { ...EMPTY_DATABASE };
  const results = await Promise.all(
    DOCUMENT_NAMES.map(async (name) => {
      const slot = root.documentSlots[name];
      if (!slot) return true;
      const text = await storage.getItem(getDocumentKey(name, slot));
      const document = decodeDocument(name, text ?? "");
      Object.assign(documents, { [name]: document });
      return document !== undefined;
    }),
  );
  return results.every(Boolean) ? documents : undefined;
};

const readPages = async (storage: KeyValueStorage, root: Root) => {
  const texts = await Promise.all(
    root.pageSlots.map((slot, pageNumber) => storage.getItem(getPageKey(pageNumber, slot))),
  );
  const pages = texts.map((text) => decodePage(text ?? ""));
  return pages.every((page) => page !== undefined) ? pages : undefined;
};

const hasValidReferences = (documents: Documents, pages: MatchPage[]) =>
  pages.every((page) => findPlayer(documents, page.playerId)) &&
  REFERENCE_FIELDS.every((field) => {
    const itemIds = getFieldIds(documents, field);
    const isKnownId = (id: string | null) => id === null || itemIds.has(id);
    return pages.every((page) => page.references[field].ids.every(isKnownId));
  });

/** Sorts `pages` into one history per player. Returns undefined if two pages overlap. */
const assembleHistories = (pages: MatchPage[]) => {
  const histories: Database["histories"] = {};
  for (const [playerId, playerPages] of groupItems(pages, (page) => page.playerId)) {
    const spans = playerPages
      .map((page) => ({
        page,
        first: readMatch(page, 0),
        last: readMatch(page, getRowCount(page) - 1),
      }))
      .sort((left, right) => compareMatches(left.first, right.first));
    const hasOverlap = spans.some(
      (span, index) => index > 0 && compareMatches(spans[index - 1].last, span.first) >= 0,
    );
    if (hasOverlap) return undefined;
    histories[playerId] = spans.map((span) => span.page);
  }
  return histories;
};

const readDatabase = async (storage: KeyValueStorage): Promise<LoadResult> => {
  const rootText = await storage.getItem(ROOT_KEY);
  if (rootText === null) {
    if (await hasOrphanedValues(storage)) return createFailure("damaged");
    return createSuccess({ database: EMPTY_DATABASE, snapshot: EMPTY_SNAPSHOT });
  }

  const root = decodeRoot(rootText);
  if (typeof root === "string") return createFailure(root);
  const isEmpty = Object.keys(root.documentSlots).length === 0 && root.pageSlots.length === 0;
  if (isEmpty || root.isErasing) {
    const snapshot = { ...EMPTY_SNAPSHOT, root, rootText };
    return createSuccess({ database: EMPTY_DATABASE, snapshot });
  }

  const [documents, pages] = await Promise.all([
    readDocuments(storage, root),
    readPages(storage, root),
  ]);
  if (!documents || !pages) return createFailure("damaged");
  const histories = assembleHistories(pages);
  const isConsistent =
    countMatches(pages) === root.matchCount &&
    !findIntegrityViolation(documents) &&
    hasValidReferences(documents, pages);
  if (!histories || !isConsistent) return createFailure("damaged");
  return createSuccess({
    database: { ...documents, histories },
    snapshot: { root, rootText, documents, pages },
  });
};

/** Reads and checks all stored data. Never writes. */
export const loadDatabase = (storage: KeyValueStorage): Promise<LoadResult> =>
  readDatabase(storage).catch(() => createFailure("unreadable"));
