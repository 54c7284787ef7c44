import { DOCUMENT_NAMES, type DocumentName } from "../../models/database";
import type { Repository } from "../persistence/Repository";
import type { StorageEngine } from "../persistence/StorageEngine";
import { BODY_START, type TextHasher } from "../persistence/codecs/envelope";
import { type ValueId, getOtherLegacyKey, isLegacyId, listLegacyKeys } from "../persistence/keys";
import { type ScannedText, scanStorage } from "../persistence/scanStorage";

export interface CollectedText extends ScannedText {
  /** Undefined for a page. */
  documentName: DocumentName | undefined;
}

const guessDocumentName = ({ key, text }: ScannedText) =>
  DOCUMENT_NAMES.find(
    (name) => listLegacyKeys(name).includes(key) || text.startsWith(`{"${name}":`, BODY_START),
  );

/** Of two versions of a value, the longer comes first, and is the one that recovery keeps. */
const collectUnlistedTexts = async (
  engine: StorageEngine,
  hashText: TextHasher,
): Promise<CollectedText[]> =>
  (await scanStorage(engine, hashText))
    .map((scanned) => ({ ...scanned, documentName: guessDocumentName(scanned) }))
    .sort((left, right) => right.text.length - left.text.length);

const readListedText = async (
  engine: StorageEngine,
  otherEngine: StorageEngine,
  id: ValueId,
): Promise<ScannedText> => {
  const key = engine.findKey(id) ?? id;
  const readText = (textKey: string) => engine.storage.getItem(textKey).catch(() => null);
  const readValue = (source: StorageEngine) => source.readValue(id).catch(() => undefined);
  if (isLegacyId(id)) {
    // A format 1 manifest has no checksum, and may name the wrong slot.
    return {
      key,
      text: (await readText(key)) ?? (await readText(getOtherLegacyKey(key))) ?? "",
      id: undefined,
    };
  }
  const value = await readValue(engine);
  if (!value) engine.adoptKey(key);
  return {
    key,
    ...(value ??
      (await readValue(otherEngine)) ?? { text: (await readText(key)) ?? "", id: undefined }),
  };
};

const collectListedTexts = async (
  engine: StorageEngine,
  otherEngine: StorageEngine,
): Promise<CollectedText[]> => {
  const { documents, pages } = engine.manifest.snapshot;
  const texts: CollectedText[] = [];
  for (const documentName of DOCUMENT_NAMES) {
    const id = documents[documentName];
    if (id) texts.push({ ...(await readListedText(engine, otherEngine, id)), documentName });
  }
  for (const id of pages)
    texts.push({ ...(await readListedText(engine, otherEngine, id)), documentName: undefined });
  return texts;
};

/**
 * Reads the text of every current value, valid or not. A missing one is empty. `olderTexts` are
 * the replica's other values, if some may be needed. Never writes.
 */
export const collectTexts = async (repository: Repository, hashText: TextHasher) => {
  const { primary } = repository;
  const replica = repository.replica.createEngine();
  const statuses = await Promise.all(
    [primary, replica].map((engine) => engine.readManifest().catch(() => "unreadable")),
  );
  if (statuses.includes("newerVersion"))
    throw new Error("Cannot recover data that is newer than STORAGE_VERSION");
  repository.revision = Math.max(primary.manifest.revision, replica.manifest.revision);
  repository.replica.isObsolete =
    primary.manifest.isErasing || primary.manifest.isReplicaObsolete === true;

  const hasManifest = primary.manifest.revision > 0 || primary.manifest.isErasing;
  const texts = await (hasManifest
    ? collectListedTexts(primary, replica)
    : collectUnlistedTexts(primary, hashText));
  const needsReplica =
    !repository.replica.isObsolete && (!hasManifest || texts.some(({ id }) => id === undefined));
  let olderTexts: CollectedText[] = [];
  if (needsReplica && statuses[1] === "valid")
    olderTexts = await collectListedTexts(replica, primary);
  else if (needsReplica && texts.length === 0)
    olderTexts = await collectUnlistedTexts(replica, hashText);

  const currentIds = new Set(texts.flatMap(({ id }) => id ?? []));
  return {
    texts,
    olderTexts: olderTexts.filter(({ id }) => !id || !currentIds.has(id)),
    expectedMatchCount: hasManifest ? primary.manifest.snapshot.matchCount : null,
  };
};
