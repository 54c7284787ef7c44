import CRC32 from "crc-32";
import { Inflate } from "fflate";
import { MAX_UNPACKED_BYTES } from "../../models/rules/limits";
import { FileRefusal } from "../../models/services/fileErrors";
import type { ByteSource } from "../../models/services/services";
import type { ProgressListener } from "../../utils/progress";
import { guardInflation, readDataView, streamBytes } from "./byteStream";
import type { ZipEntry } from "./zipDirectory";

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const LOCAL_HEADER_LENGTH = 30;

/** Checks the directory alone, so that a refusal comes before anything is unpacked. */
export const assertReadableEntries = (entries: ZipEntry[]): void => {
  for (const { isEncrypted, compressionMethod, unpackedByteCount } of entries) {
    if (unpackedByteCount > MAX_UNPACKED_BYTES) throw new FileRefusal({ code: "entryTooLarge" });
    if (isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
      throw new FileRefusal({ code: "unsupportedArchive" });
    }
  }
};

export const readZipEntry = async (
  source: ByteSource,
  entry: ZipEntry,
  onProgress?: ProgressListener,
): Promise<Uint8Array> => {
  const header = await readDataView(source, entry.headerOffset, LOCAL_HEADER_LENGTH);
  const dataOffset =
    entry.headerOffset +
    LOCAL_HEADER_LENGTH +
    header.getUint16(26, true) +
    header.getUint16(28, true);
  if (dataOffset + entry.packedByteCount > source.byteCount)
    throw new FileRefusal({ code: "corruptArchive" });

  const content = new Uint8Array(entry.unpackedByteCount);
  let byteCount = 0;
  const appendBytes = (bytes: Uint8Array) => {
    if (byteCount + bytes.length > content.length)
      throw new FileRefusal({ code: "corruptArchive" });
    content.set(bytes, byteCount);
    byteCount += bytes.length;
  };
  const inflater = new Inflate(appendBytes);
  const inflateBytes = (bytes: Uint8Array) => guardInflation(() => inflater.push(bytes));
  const stream = streamBytes(source, dataOffset, entry.packedByteCount);
  await stream(entry.compressionMethod === STORED_METHOD ? appendBytes : inflateBytes, onProgress);

  if (CRC32.buf(content) !== entry.checksum) throw new FileRefusal({ code: "corruptArchive" });
  return content;
};
