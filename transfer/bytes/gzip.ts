import CRC32 from "crc-32";
import { Gunzip } from "fflate";
import { MAX_UNPACKED_BYTES } from "../../models/rules/limits";
import { FileRefusal } from "../../models/services/fileErrors";
import type { ByteSource } from "../../models/services/services";
import { type ByteStream, guardInflation, readDataView, streamBytes } from "./byteStream";

// Each member ends with the CRC-32 and the size of its content. fflate checks neither.
const TRAILER_BYTES = 8;

/** Uses the streaming `Gunzip`, because `gunzipSync` returns only the first member. */
export const streamGzip =
  (source: ByteSource): ByteStream =>
  async (onChunk, onProgress) => {
    const readTrailer = (memberEnd: number) =>
      readDataView(source, memberEnd - TRAILER_BYTES, TRAILER_BYTES);
    // A truncated file ends in arbitrary bytes, so this also refuses most of those unread.
    if ((await readTrailer(source.byteCount)).getUint32(4, true) > MAX_UNPACKED_BYTES) {
      throw new FileRefusal({ code: "invalidGzipSize" });
    }

    const createMember = () => ({ end: source.byteCount, checksum: 0, byteCount: 0 });
    let member = createMember();
    const members = [member];
    const gunzip = new Gunzip((bytes) => {
      member.byteCount += bytes.length;
      if (member.byteCount > MAX_UNPACKED_BYTES) throw new FileRefusal({ code: "entryTooLarge" });
      member.checksum = CRC32.buf(bytes, member.checksum);
      onChunk(bytes);
    });
    gunzip.onmember = (offset) => {
      member.end = offset;
      member = createMember();
      members.push(member);
    };
    await streamBytes(source)((bytes) => guardInflation(() => gunzip.push(bytes)), onProgress);
    guardInflation(() => gunzip.push(new Uint8Array(), true));

    for (const { end, checksum, byteCount } of members) {
      const trailer = await readTrailer(end);
      // A header's zero bytes look like the trailer of an empty member.
      if (trailer.getInt32(0, true) !== checksum || (byteCount === 0 && end === source.byteCount)) {
        throw new FileRefusal({ code: "corruptArchive" });
      }
    }
  };
