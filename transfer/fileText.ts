import { MAX_FILE_BYTES } from "../models/rules/limits";
import type { FileError } from "../models/services/fileErrors";
import type { PickedFile } from "../models/services/services";
import { type Result, createFailure, createSuccess } from "../utils/result";

const decodeUtf8 = (bytes: Uint8Array): Result<string, FileError> => {
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    return /\S/.test(text) ? createSuccess(text) : createFailure({ code: "empty" });
  } catch {
    return createFailure({ code: "notUtf8" });
  }
};

/** Reads `file` as UTF-8 and then disposes of it. An oversized file is refused unread. */
export const readFileText = async (file: PickedFile): Promise<Result<string, FileError>> => {
  try {
    if ((file.declaredByteCount ?? 0) > MAX_FILE_BYTES) return createFailure({ code: "tooLarge" });
    const source = await file.open();
    if (source.byteCount > MAX_FILE_BYTES) return createFailure({ code: "tooLarge" });
    return decodeUtf8(await source.readBytes(0, source.byteCount));
  } catch {
    return createFailure({ code: "unreadable" });
  } finally {
    file.dispose();
  }
};
