// fflate lists entries either from a whole archive in memory, or by searching the stream for
// signatures, which compressed data contains by chance about once per 1.4 GB. So the central
// directory is read here, and fflate only inflates. Offsets are those of PKWARE's APPNOTE, 4.3.
import { MAX_UNPACKED_BYTES } from "../../models/rules/limits";
import { FileRefusal } from "../../models/services/fileErrors";
import type { ByteSource } from "../../models/services/services";
import { readDataView } from "./byteStream";

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  checksum: number;
  unpackedByteCount: number;
  packedByteCount: number;
  headerOffset: number;
}

const END_RECORD = { signature: 0x06054b50, length: 22, maxCommentLength: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ENTRY_HEADER = { signature: 0x02014b50, length: 46 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;

const getUint64 = (view: DataView, offset: number) =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

const locateDirectory = async (source: ByteSource) => {
  const tailLength = Math.min(
    source.byteCount,
    ZIP64_LOCATOR.length + END_RECORD.length + END_RECORD.maxCommentLength,
  );
  const tail = await readDataView(source, source.byteCount - tailLength, tailLength);
  let end = tailLength - END_RECORD.length;
  while (tail.getUint32(end, true) !== END_RECORD.signature) end--;

  const locator = end - ZIP64_LOCATOR.length;
  if (locator < 0 || tail.getUint32(locator, true) !== ZIP64_LOCATOR.signature) {
    return { length: tail.getUint32(end + 12, true), offset: tail.getUint32(end + 16, true) };
  }
  const record = await readDataView(source, getUint64(tail, locator + 8), ZIP64_END_RECORD_LENGTH);
  return { length: getUint64(record, 40), offset: getUint64(record, 48) };
};

const findZip64Values = (directory: DataView, extraFieldsOffset: number): number => {
  let offset = extraFieldsOffset;
  while (directory.getUint16(offset, true) !== ZIP64_FIELD_ID)
    offset += 4 + directory.getUint16(offset + 2, true);
  return offset + 4;
};

const parseDirectory = (directory: DataView): ZipEntry[] => {
  const pathDecoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let start = 0;
  while (start < directory.byteLength) {
    if (directory.getUint32(start, true) !== ENTRY_HEADER.signature)
      throw new FileRefusal({ code: "corruptArchive" });
    const pathStart = start + ENTRY_HEADER.length;
    const pathLength = directory.getUint16(start + 28, true);
    const pathEnd = pathStart + pathLength;
    let zip64Index = 0;
    const [unpackedByteCount, packedByteCount, headerOffset] = [24, 20, 42].map((offset) => {
      const value = directory.getUint32(start + offset, true);
      return value === ZIP64_MARKER
        ? getUint64(directory, findZip64Values(directory, pathEnd) + 8 * zip64Index++)
        : value;
    });
    entries.push({
      path: pathDecoder
        .decode(new Uint8Array(directory.buffer, directory.byteOffset + pathStart, pathLength))
        .replaceAll("\\", "/"),
      isEncrypted: (directory.getUint16(start + 8, true) & 1) === 1,
      compressionMethod: directory.getUint16(start + 10, true),
      checksum: directory.getInt32(start + 16, true),
      unpackedByteCount,
      packedByteCount,
      headerOffset,
    });
    start = pathEnd + directory.getUint16(start + 30, true) + directory.getUint16(start + 32, true);
  }
  return entries;
};

/** The directory is at the end of the file, so a truncated archive is refused unread. */
export const listZipEntries = async (source: ByteSource): Promise<ZipEntry[]> => {
  try {
    const { offset, length } = await locateDirectory(source);
    if (length > MAX_UNPACKED_BYTES) throw new FileRefusal({ code: "corruptArchive" });
    return parseDirectory(await readDataView(source, offset, length));
  } catch (error) {
    // A `DataView` throws this when a search or an offset leaves its bounds.
    throw error instanceof RangeError ? new FileRefusal({ code: "corruptArchive" }) : error;
  }
};
