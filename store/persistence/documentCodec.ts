import { z } from "zod";
import type { Documents } from "../../models/database";
import { createListSchemas, idSchema } from "../../models/rules/schemas";
import { isValidTimestamp } from "../../models/rules/validation";
import { parseJson } from "../../utils/text";
import type { DocumentName } from "./keys";

const timestampSchema = z.custom<number>(isValidTimestamp);

const documentSchemas: { [Name in DocumentName]: z.ZodType<Documents[Name]> } = {
  ...createListSchemas(timestampSchema),
  appState: z.object({ activePlayerId: idSchema }),
  preferences: z.object({ expandedFormPlayerIds: z.array(idSchema) }),
};

export const encodeDocument = (document: Documents[DocumentName]): string =>
  JSON.stringify(document);

/** Returns undefined if `text` is damaged. */
export const decodeDocument = <Name extends DocumentName>(
  name: Name,
  text: string,
): Documents[Name] | undefined => documentSchemas[name].safeParse(parseJson(text)).data;
