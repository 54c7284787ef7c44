import { FileRefusal } from "../../models/services/fileErrors";
import type { ProgressListener } from "../../utils/progress";
import type { ByteStream } from "./byteStream";

/** Returns a function that decodes consecutive chunks. */
export const createUtf8Decoder = () => {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  return (bytes: Uint8Array, { isLast }: { isLast: boolean }): string => {
    try {
      return decoder.decode(bytes, { stream: !isLast });
    } catch {
      throw new FileRefusal({ code: "notUtf8" });
    }
  };
};

export const decodeUtf8 = (bytes: Uint8Array): string =>
  createUtf8Decoder()(bytes, { isLast: true });

export const splitLines = (text: string): string[] =>
  (text.includes("\r") ? text.split("\r\n").join("\n").split("\r").join("\n") : text).split("\n");

export const forEachLine = async (
  stream: ByteStream,
  onLine: (line: string) => void,
  onProgress?: ProgressListener,
): Promise<void> => {
  const decodeChunk = createUtf8Decoder();
  let partialLine: string[] = [];
  let endsInCarriageReturn = false;
  await stream((bytes) => {
    const text = decodeChunk(bytes, { isLast: false });
    if (text === "") return;
    const continuesLineEnd = endsInCarriageReturn && text.startsWith("\n");
    endsInCarriageReturn = text.endsWith("\r");
    const pieces = splitLines(continuesLineEnd ? text.slice(1) : text);
    partialLine.push(pieces[0]);
    for (const piece of pieces.slice(1)) {
      onLine(partialLine.join(""));
      partialLine = [piece];
    }
  }, onProgress);
  onLine(partialLine.join("") + decodeChunk(new Uint8Array(), { isLast: true }));
};
