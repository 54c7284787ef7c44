import * as v from "@badrap/valita";
import type { DocumentName, Documents } from "../../../models/database";
import {
  PARSE_OPTIONS,
  appStateSchema,
  createEntrySchemas,
  idSchema,
} from "../../../models/rules/schemas";
import { isValidTimestamp } from "../../../models/rules/validation";
import { parseJson } from "../../../utils/text";
import { getBody, hasEnvelope } from "./envelope";

export const STORED_ENTRY_SCHEMAS = createEntrySchemas(v.number().assert(isValidTimestamp));

const getDocumentSchema = (name: DocumentName): v.Type => {
  if (name === "appState") return appStateSchema;
  if (name === "preferences") return v.object({ expandedFormPlayerIds: v.array(idSchema) });
  return v.array(STORED_ENTRY_SCHEMAS[name]);
};

/** The body names its document, so that recovery can tell what it is without a manifest. */
export const encodeDocument = (name: DocumentName, content: Documents[DocumentName]): string =>
  JSON.stringify({ [name]: content });

/** Returns undefined if a format 1 document is corrupt. A later one must have passed its checksum. */
export const decodeDocument = <Name extends DocumentName>(
  name: Name,
  text: string,
): Documents[Name] | undefined => {
  if (hasEnvelope(text)) return JSON.parse(getBody(text))[name];
  const result = getDocumentSchema(name).try(parseJson(text), PARSE_OPTIONS);
  return result.ok ? (result.value as Documents[Name]) : undefined;
};
