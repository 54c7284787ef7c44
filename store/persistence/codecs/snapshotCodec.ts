import {
  DOCUMENT_NAMES,
  type Database,
  type Documents,
  EMPTY_DOCUMENTS,
  findPlayer,
  getAllPages,
} from "../../../models/database";
import { findFieldItem } from "../../../models/entities/catalogue";
import { REFERENCE_FIELDS } from "../../../models/entities/matchFields";
import {
  type MatchHistory,
  compareMatches,
  countMatches,
} from "../../../models/history/matchHistory";
import { type MatchPage, readMatch } from "../../../models/history/matchPage";
import { ID_LENGTH } from "../../../models/history/pageColumns";
import { findIntegrityViolation } from "../../../models/rules/integrity";
import { type ProgressListener, createCheckpoint } from "../../../utils/progress";
import { type ValueId, isLegacyId } from "../keys";
import { type Snapshot, listSnapshotValues, mapSnapshot } from "../manifest";
import { decodeDocument, encodeDocument } from "./documentCodec";
import { type StoredValue, type TextHasher, sealValue } from "./envelope";
import { decodePage, encodePage } from "./pageCodec";

/** A database with the stored form of each of its documents and pages. */
export type EncodedSnapshot = Snapshot<StoredValue>;

export const getSnapshotIds = (encoded: EncodedSnapshot): Snapshot =>
  mapSnapshot(encoded, (value) => value.id);

export const hasLegacyValues = (encoded: EncodedSnapshot): boolean =>
  listSnapshotValues(encoded).some((value) => isLegacyId(value.id));

// Documents and pages are immutable, so each is encoded at most once, and a loaded one never.
const storedValues = new WeakMap<object, StoredValue>();

export const encodeSnapshot = async (
  database: Database,
  hashText: TextHasher,
  onProgress?: ProgressListener,
): Promise<EncodedSnapshot> => {
  const encodeValue = async (source: object, body: string) => {
    const value = await sealValue(body, hashText);
    storedValues.set(source, value);
    return value;
  };

  const documents: EncodedSnapshot["documents"] = {};
  for (const name of DOCUMENT_NAMES) {
    const content = database[name];
    if (content === EMPTY_DOCUMENTS[name] || (Array.isArray(content) && content.length === 0))
      continue;
    documents[name] =
      storedValues.get(content) ?? (await encodeValue(content, encodeDocument(name, content)));
  }

  const yieldIfDue = createCheckpoint(onProgress);
  const allPages = getAllPages(database);
  const pages = allPages.map((page) => storedValues.get(page));
  for (let index = pages.indexOf(undefined); index >= 0; index = pages.indexOf(undefined, index)) {
    pages[index] = await encodeValue(allPages[index], encodePage(allPages[index]));
    await yieldIfDue(index / pages.length);
  }
  return { documents, pages: pages as StoredValue[], matchCount: countMatches(allPages) };
};

/**
 * Makes up to `count` documents and pages of `database` forget their format 1 form, so that the
 * next commit encodes them afresh. Returns a function that undoes this, or undefined if none is left.
 */
export const releaseLegacyValues = (database: Database, count: number) => {
  const legacyEntries = [...DOCUMENT_NAMES.map((name) => database[name]), ...getAllPages(database)]
    .flatMap((source) => {
      const value = storedValues.get(source);
      return value && isLegacyId(value.id) ? { source, value } : [];
    })
    .slice(0, count);
  if (legacyEntries.length === 0) return undefined;
  legacyEntries.forEach(({ source }) => storedValues.delete(source));
  return () => legacyEntries.forEach(({ source, value }) => storedValues.set(source, value));
};

const hasValidReferences = (documents: Documents, page: MatchPage) =>
  findPlayer(documents, page.header.playerId) &&
  REFERENCE_FIELDS.every((field) =>
    page.getColumn(field).ids.every((id) => id === null || findFieldItem(documents, field, id)),
  );

const hasUniqueMatchIds = (pages: MatchPage[]) =>
  new Set(
    pages.flatMap((page) => page.getColumn("matchIds").match(new RegExp(`.{${ID_LENGTH}}`, "g"))),
  ).size === countMatches(pages);

const hasOverlap = (history: MatchHistory) =>
  history.some(
    (page, index) =>
      index > 0 && history[index - 1].header.lastPlayedAt > page.header.firstPlayedAt,
  );

/** Format 1 has no checksums, so its values are checked against each other instead. */
const isConsistent = (database: Database, matchCount: number) => {
  const pages = getAllPages(database);
  return (
    countMatches(pages) === matchCount &&
    !findIntegrityViolation(database) &&
    pages.every((page) => hasValidReferences(database, page)) &&
    hasUniqueMatchIds(pages) &&
    !Object.values(database.histories).some(hasOverlap)
  );
};

/** Returns undefined if values of format 1 are corrupt. Later ones must have passed their checksums. */
export const decodeSnapshot = (snapshot: EncodedSnapshot): Database | undefined => {
  const remember = <Decoded extends object>(decoded: Decoded | undefined, value: StoredValue) => {
    if (decoded) storedValues.set(decoded, value);
    return decoded;
  };

  const database: Database = { ...EMPTY_DOCUMENTS, histories: {} };
  for (const name of DOCUMENT_NAMES) {
    const value = snapshot.documents[name];
    if (!value) continue;
    const content = remember(decodeDocument(name, value.text), value);
    if (!content) return undefined;
    // Immer does not traverse what is already frozen.
    Object.assign(database, { [name]: Object.freeze(content) });
  }
  for (const value of snapshot.pages) {
    const page = remember(decodePage(value.text), value);
    if (!page) return undefined;
    (database.histories[page.header.playerId] ??= []).push(page);
  }

  if (!hasLegacyValues(snapshot)) return database;
  // Format 1 does not list the pages in order.
  for (const history of Object.values(database.histories)) {
    history.sort((left, right) => compareMatches(readMatch(left, 0), readMatch(right, 0)));
  }
  return isConsistent(database, snapshot.matchCount) ? database : undefined;
};

/** Resolves to undefined unless `readValue` finds every value of `snapshot`. */
export const readSnapshot = async (
  snapshot: Snapshot,
  readValue: (id: ValueId) => Promise<StoredValue | undefined>,
): Promise<Database | undefined> => {
  const values = await Promise.all(listSnapshotValues(snapshot).map(readValue));
  if (!values.every((value) => value !== undefined)) return undefined;
  const valuesById = Object.fromEntries(values.map((value) => [value.id, value]));
  return decodeSnapshot(mapSnapshot(snapshot, (id) => valuesById[id]));
};
