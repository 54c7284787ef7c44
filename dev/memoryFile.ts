import type { PickedFile } from "../models/services/services";

export const createMemoryFile = (name: string, bytes: Uint8Array): PickedFile => ({
  name,
  open: async () => ({
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  }),
  dispose: () => undefined,
});
