import { callDevice } from "../../models/errors";
import { type FileError, FileRefusal } from "../../models/services/fileErrors";
import type { ByteSource, PickedFile } from "../../models/services/services";
import { type ProgressListener, createCheckpoint } from "../../utils/progress";

/** Passes the content to `onChunk` piece by piece. It can be called again. */
export type ByteStream = (
  onChunk: (bytes: Uint8Array) => void,
  onProgress?: ProgressListener,
) => Promise<void>;

export const CHUNK_BYTES = 64 * 1024;

/** Refuses an oversized file before it is copied. */
export const openFile = async (
  file: PickedFile,
  maxByteCount: number,
  sizeError: FileError,
): Promise<ByteSource> => {
  if ((file.declaredByteCount ?? 0) > maxByteCount) throw new FileRefusal(sizeError);
  const source = await callDevice("Opening a file", () => file.open());
  if (source.byteCount > maxByteCount) throw new FileRefusal(sizeError);
  if (source.byteCount === 0) throw new FileRefusal({ code: "empty" });
  return {
    byteCount: source.byteCount,
    readBytes: (offset, length) =>
      callDevice("Reading a file", () =>
        source.readBytes(offset, Math.min(length, source.byteCount - offset)),
      ),
  };
};

export const streamBytes =
  (source: ByteSource, start = 0, byteCount = source.byteCount): ByteStream =>
  async (onChunk, onProgress) => {
    const yieldIfDue = createCheckpoint(onProgress);
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
      onChunk(await source.readBytes(start + offset, Math.min(CHUNK_BYTES, byteCount - offset)));
      await yieldIfDue(offset / byteCount);
    }
  };

export const readDataView = async (
  source: ByteSource,
  offset: number,
  length: number,
): Promise<DataView> => {
  if (offset < 0 || offset + length > source.byteCount)
    throw new FileRefusal({ code: "corruptArchive" });
  const bytes = await source.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
};

/** Runs one step of decompression, and turns fflate's errors, which have a numeric code, into a refusal. */
export const guardInflation = (inflate: () => void): void => {
  try {
    inflate();
  } catch (error) {
    const isCorrupt = error instanceof RangeError || (error instanceof Error && "code" in error);
    throw isCorrupt ? new FileRefusal({ code: "corruptArchive" }) : error;
  }
};
