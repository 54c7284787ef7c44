import { z } from "zod";
import { SCHEMA_VERSION } from "../../models/rules/limits";
import { parseJson } from "../../utils/text";
import { DOCUMENT_NAMES, type DocumentName, STORAGE_SLOTS, type StorageSlot } from "./keys";

/** The index of the stored data. Writing it is the commit point of every change. */
export interface Root {
  /** True from the start of "Delete all data" until every other key is removed. */
  isErasing: boolean;
  /** A document without an entry has its empty value. */
  documentSlots: Partial<Record<DocumentName, StorageSlot>>;
  /** Indexed by page number. Page numbers have no gaps. */
  pageSlots: StorageSlot[];
  /** Lets recovery report how many matches it could not read. */
  matchCount: number;
}

export const EMPTY_ROOT: Root = {
  isErasing: false,
  documentSlots: {},
  pageSlots: [],
  matchCount: 0,
};

// iOS keeps values of up to 1,024 characters in a shared file and longer ones in a file each.
// Moving a value between the two is not atomic, so the root always stays longer.
const MIN_ROOT_LENGTH = 1025;

const versionSchema = z.object({ schemaVersion: z.int() });

const rootSchema = z.object({
  isErasing: z.boolean(),
  documentSlots: z.partialRecord(z.enum(DOCUMENT_NAMES), z.enum(STORAGE_SLOTS)),
  pageSlots: z
    .string()
    .transform((slots) => slots.split(""))
    .pipe(z.array(z.enum(STORAGE_SLOTS))),
  matchCount: z.int().min(0),
});

export const encodeRoot = (root: Root): string =>
  JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    ...root,
    pageSlots: root.pageSlots.join(""),
  }).padEnd(MIN_ROOT_LENGTH);

export const decodeRoot = (text: string): Root | "damaged" | "newerVersion" => {
  const json = parseJson(text);
  const version = versionSchema.safeParse(json).data?.schemaVersion ?? 0;
  if (version > SCHEMA_VERSION) return "newerVersion";
  if (version < SCHEMA_VERSION) return "damaged";
  return rootSchema.safeParse(json).data ?? "damaged";
};
