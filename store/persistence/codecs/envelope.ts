import type { Services } from "../../../models/services/services";
import type { ValueId } from "../keys";

export const STORAGE_VERSION = 2;

const CHECKSUM_PREFIX = '{"checksum":"';
const CHECKSUM_LENGTH = 16;
const CHECKSUM_END = CHECKSUM_PREFIX.length + CHECKSUM_LENGTH;
const BODY_PREFIX = `","schemaVersion":${STORAGE_VERSION},"value":`;

/** The offset in a stored text at which its body starts. */
export const BODY_START = CHECKSUM_END + BODY_PREFIX.length;

export type TextHasher = Services["hashText"];

export interface StoredValue {
  id: ValueId;
  text: string;
}

/** Wraps the JSON text `body` in an object with the format's version and a checksum of both. */
export const sealValue = async (body: string, hashText: TextHasher): Promise<StoredValue> => {
  const checkedText = `${BODY_PREFIX}${body}}`;
  const id = (await hashText(checkedText)).slice(0, CHECKSUM_LENGTH);
  return { id, text: CHECKSUM_PREFIX + id + checkedText };
};

export const isCurrentVersion = (text: string): boolean =>
  text.startsWith(BODY_PREFIX, CHECKSUM_END);

/** Format 1 has no envelope. Either half of the prefix is enough, in case the other is corrupt. */
export const hasEnvelope = (text: string): boolean =>
  text.startsWith(CHECKSUM_PREFIX) || isCurrentVersion(text);

/** Resolves to the checksum of `text`, or to undefined if `text` does not match it. */
export const verifyChecksum = (text: string, hashText: TextHasher): Promise<ValueId | undefined> =>
  hashText(text.slice(CHECKSUM_END)).then((digest) => {
    const id = digest.slice(0, CHECKSUM_LENGTH);
    return text.startsWith(CHECKSUM_PREFIX + id) ? id : undefined;
  });

export const getBody = (text: string): string => text.slice(BODY_START, -1);
