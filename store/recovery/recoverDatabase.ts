import {
  DOCUMENT_NAMES,
  type Database,
  type DocumentName,
  EMPTY_DOCUMENTS,
  addMatches,
} from "../../models/database";
import type { Match } from "../../models/entities/entities";
import { dropDuplicateEntries } from "../../models/rules/integrity";
import { LIST_NAMES, type ListName } from "../../models/rules/schemas";
import { dropDuplicates } from "../../utils/collections";
import { type ProgressListener, processInBatches, scaleProgress } from "../../utils/progress";
import { Repository, type RepositoryServices } from "../persistence/Repository";
import { decodeDocument } from "../persistence/codecs/documentCodec";
import { hasEnvelope } from "../persistence/codecs/envelope";
import { decodeUncheckedMatches } from "../persistence/codecs/pageCodec";
import { type CollectedText, collectTexts } from "./collectTexts";
import { readEntries } from "./readEntries";
import { type FragmentLists, type PlaceholderSource, repairData } from "./repair";

export interface Recovery {
  /** Everything that could be read, as a valid database. */
  database: Database;
  /** Null if the manifest, which holds the expected count, is lost. */
  lostMatchCount: number | null;
  /** Matches that come from a page that failed its checksum. */
  unverifiedMatchCount: number;
  corruptDocuments: DocumentName[];
  placeholderCount: number;
  /** The stored text of each corrupt value, by key. */
  corruptTexts: Record<string, string>;
  /** Replaces the stored data atomically. */
  repository: Repository;
}

const isListName = (name: DocumentName): name is ListName =>
  LIST_NAMES.some((listName) => listName === name);

/** Whether `text` has either passed its checksum, or is of format 1 and can be checked otherwise. */
const isDecodable = ({ text, id }: CollectedText) => id !== undefined || !hasEnvelope(text);

const recoverDocuments = (texts: CollectedText[]) => {
  const documents = { ...EMPTY_DOCUMENTS };
  const fragments: FragmentLists = {};
  const corruptTexts: CollectedText[] = [];
  for (const name of DOCUMENT_NAMES) {
    const collected = texts.find((candidate) => candidate.documentName === name);
    if (!collected) continue;
    const content = isDecodable(collected) ? decodeDocument(name, collected.text) : undefined;
    if (content) Object.assign(documents, { [name]: content });
    else corruptTexts.push(collected);
    if (!isListName(name)) continue;
    const partial = content ? undefined : readEntries(name, collected.text);
    fragments[name] = partial?.fragments;
    Object.assign(documents, {
      [name]: dropDuplicateEntries(name, partial?.entries ?? documents[name]),
    });
  }
  return { documents, fragments, corruptTexts };
};

const recoverMatches = async (texts: CollectedText[], onProgress?: ProgressListener) => {
  const matches: Match[] = [];
  const corruptTexts: CollectedText[] = [];
  let unverifiedMatchCount = 0;
  const recoverPage = (collected: CollectedText) => {
    const rows = decodeUncheckedMatches(collected.text);
    const validRows = rows.filter((row) => row !== undefined);
    matches.push(...validRows);
    if (!isDecodable(collected)) unverifiedMatchCount += validRows.length;
    if (!isDecodable(collected) || validRows.length < rows.length) corruptTexts.push(collected);
  };
  await processInBatches(
    texts.filter((collected) => !collected.documentName),
    recoverPage,
    onProgress,
    1,
  );
  return {
    matches: dropDuplicates(matches, (match) => match.id),
    corruptTexts,
    unverifiedMatchCount,
  };
};

/** Reads whatever can be read. Never writes. */
export const recoverDatabase = async (
  services: RepositoryServices,
  placeholders: PlaceholderSource,
  onProgress?: ProgressListener,
): Promise<Recovery> => {
  const repository = new Repository(services);
  const {
    texts: currentTexts,
    olderTexts,
    expectedMatchCount,
  } = await collectTexts(repository, services.hashText);
  const texts = [...currentTexts, ...olderTexts];
  const stored = recoverDocuments(texts);
  const pages = await recoverMatches(texts, scaleProgress(onProgress, 0, 0.8));

  let placeholderCount = 0;
  const { documents, matches } = repairData(stored.documents, pages.matches, stored.fragments, {
    ...placeholders,
    getName: (list, ordinal) => {
      placeholderCount++;
      return placeholders.getName(list, ordinal);
    },
  });
  const corruptTexts = [...stored.corruptTexts, ...pages.corruptTexts].filter(
    ({ text }) => text !== "",
  );
  return {
    database: {
      ...documents,
      histories: await addMatches({}, matches, scaleProgress(onProgress, 0.8, 1)),
    },
    lostMatchCount:
      expectedMatchCount === null ? null : Math.max(expectedMatchCount - matches.length, 0),
    unverifiedMatchCount: pages.unverifiedMatchCount,
    corruptDocuments: stored.corruptTexts.flatMap((collected) => collected.documentName ?? []),
    placeholderCount,
    corruptTexts: Object.fromEntries(corruptTexts.map(({ key, text }) => [key, text])),
    repository,
  };
};
