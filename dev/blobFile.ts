import type { PickedFile } from "../models/services/services";

export const createBlobFile = (name: string, blob: Blob): PickedFile => ({
  name,
  declaredByteCount: blob.size,
  open: async () => ({
    byteCount: blob.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  }),
  dispose: () => undefined,
});
