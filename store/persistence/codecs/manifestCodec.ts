import * as v from "@badrap/valita";
import { PARSE_OPTIONS } from "../../../models/rules/schemas";
import { createRecord } from "../../../utils/collections";
import { parseJson } from "../../../utils/text";
import { LEGACY_DOCUMENT_NAMES, getLegacyKey, getLegacyPageName } from "../keys";
import {
  EMPTY_MANIFEST,
  EMPTY_SNAPSHOT,
  type Manifest,
  type RestorePoint,
  type Snapshot,
  indexCells,
  mapSnapshot,
} from "../manifest";
import {
  STORAGE_VERSION,
  type TextHasher,
  getBody,
  hasEnvelope,
  isCurrentVersion,
  sealValue,
  verifyChecksum,
} from "./envelope";

// iOS keeps values of up to 1,024 characters in a shared file and longer ones in a file each.
// Moving a value between the two is not atomic, so the manifest always stays longer.
const MIN_MANIFEST_LENGTH = 1025;

const versionSchema = v.object({ schemaVersion: v.number() });

const legacyManifestSchema = v.object({
  schemaVersion: v.literal(1),
  isErasing: v.boolean(),
  documentSlots: v.object(createRecord(LEGACY_DOCUMENT_NAMES, () => v.string().optional())),
  pageSlots: v.string(),
  matchCount: v.number(),
});

/** A snapshot names each value by its cell, which is shorter than its id, or by its format 1 key. */
type StoredReference = number | string;
type StoredManifest = Omit<Manifest, "snapshot" | "restorePoints"> & {
  snapshot: Snapshot<StoredReference>;
  restorePoints: RestorePoint<StoredReference>[];
};

const mapSnapshots = <Value, Mapped>(
  { snapshot, restorePoints }: { snapshot: Snapshot<Value>; restorePoints: RestorePoint<Value>[] },
  mapValue: (value: Value) => Mapped,
) => ({
  snapshot: mapSnapshot(snapshot, mapValue),
  restorePoints: restorePoints.map((point) => ({
    ...point,
    snapshot: mapSnapshot(point.snapshot, mapValue),
  })),
});

export const encodeManifest = async (manifest: Manifest, hashText: TextHasher): Promise<string> => {
  const cellsById = indexCells(manifest.cells);
  const stored: StoredManifest = {
    ...manifest,
    ...mapSnapshots(manifest, (id) => cellsById.get(id) ?? id),
  };
  return (await sealValue(JSON.stringify(stored).padEnd(MIN_MANIFEST_LENGTH), hashText)).text;
};

const decodeCurrentManifest = (text: string): Manifest => {
  const stored: StoredManifest = JSON.parse(getBody(text));
  const getId = (reference: StoredReference) =>
    typeof reference === "number" ? stored.cells[reference] : reference;
  return { ...stored, ...mapSnapshots(stored, getId) };
};

const decodeLegacyManifest = (json: unknown): Manifest | "corrupt" => {
  const result = legacyManifestSchema.try(json);
  if (!result.ok) return "corrupt";
  const { isErasing, documentSlots, pageSlots, matchCount } = result.value;
  if (/[^ab]/.test(pageSlots + Object.values(documentSlots).join(""))) return "corrupt";
  const snapshot = {
    documents: Object.fromEntries(
      Object.entries(documentSlots).map(([name, slot = ""]) => [name, getLegacyKey(name, slot)]),
    ),
    pages: Array.from(pageSlots, (slot, pageNumber) =>
      getLegacyKey(getLegacyPageName(pageNumber), slot),
    ),
    matchCount,
  };
  return {
    ...EMPTY_MANIFEST,
    revision: 1,
    snapshot: isErasing ? EMPTY_SNAPSHOT : snapshot,
    isErasing,
    legacyPageCount: pageSlots.length,
  };
};

export const decodeManifest = async (
  text: string,
  hashText: TextHasher,
): Promise<Manifest | "corrupt" | "newerVersion"> => {
  if (hasEnvelope(text) && !(await verifyChecksum(text, hashText))) return "corrupt";
  if (isCurrentVersion(text)) return decodeCurrentManifest(text);
  const json = parseJson(text);
  const version = versionSchema.try(json, PARSE_OPTIONS);
  return version.ok && version.value.schemaVersion > STORAGE_VERSION
    ? "newerVersion"
    : decodeLegacyManifest(json);
};
