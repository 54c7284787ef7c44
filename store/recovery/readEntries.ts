import type { Documents } from "../../models/database";
import { type ListName, PARSE_OPTIONS } from "../../models/rules/schemas";
import { parseJson } from "../../utils/text";
import { STORED_ENTRY_SCHEMAS } from "../persistence/codecs/documentCodec";

/** The members that could be read of an entry that is not valid as a whole. */
export type EntryFragment = Record<string, unknown>;

// Entries are flat objects, and a quote inside a string is escaped, so this occurs nowhere else.
const ENTRY_START_PATTERN = /(?="id":)|(?=\{"playerId":)/;
const STRING_SOURCE = String.raw`"(?:[^"\\]|\\.)*"`;
const MEMBER_PATTERN = new RegExp(
  String.raw`"(\w+)":(${STRING_SOURCE}|\[(?:${STRING_SOURCE},?)*\]|[\w.-]+)`,
  "g",
);

const readMembers = (text: string): EntryFragment => {
  const members: EntryFragment = {};
  for (const [, name, json] of text.matchAll(MEMBER_PATTERN)) members[name] ??= parseJson(json);
  return members;
};

/** Reads a corrupt list an entry at a time, so that one bad character costs one entry at most. */
export const readEntries = <Name extends ListName>(name: Name, text: string) => {
  const entries: Documents[Name][number][] = [];
  const fragments: EntryFragment[] = [];
  for (const members of text.split(ENTRY_START_PATTERN).slice(1).map(readMembers)) {
    const result = STORED_ENTRY_SCHEMAS[name].try(members, PARSE_OPTIONS);
    if (result.ok) entries.push(result.value);
    else fragments.push(members);
  }
  return { entries, fragments };
};
