import { FileRefusal } from "../../models/services/fileErrors";
import type { ByteSource } from "../../models/services/services";
import { type ZipEntry, listZipEntries } from "./zipDirectory";

export type DetectedFile =
  { kind: "json" | "text" | "gzip" } | { kind: "zip" | "workbook"; entries: ZipEntry[] };

const SIGNATURE_BYTES = 256;

// JPEG, PNG, GIF, WebP, and the HEIC and video container.
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp)/;
const XLS_SIGNATURE = "\xd0\xcf\x11\xe0";
const JSON_START = /^(\xef\xbb\xbf)?\s*(\[\s*\]|(\[\s*)?\{)/;
// OpenDocument, Numbers and binary Excel.
const OTHER_SPREADSHEET_PATHS = ["content.xml", "Index/Document.iwa", "xl/workbook.bin"];

/** Goes by content alone, since pickers report unreliable names. Refuses a kind that nothing reads. */
export const detectFileKind = async (source: ByteSource): Promise<DetectedFile> => {
  const start = String.fromCharCode(...(await source.readBytes(0, SIGNATURE_BYTES)));
  if (PHOTO_SIGNATURE.test(start)) throw new FileRefusal({ code: "isPhoto" });
  if (start.startsWith("%PDF")) throw new FileRefusal({ code: "isPdf" });
  if (start.startsWith(XLS_SIGNATURE)) throw new FileRefusal({ code: "isOtherSpreadsheet" });
  if (start.startsWith("\x1f\x8b")) return { kind: "gzip" };
  if (!start.startsWith("PK\x03\x04") && !start.startsWith("PK\x05\x06"))
    return { kind: JSON_START.test(start) ? "json" : "text" };

  const entries = await listZipEntries(source);
  if (entries.some((entry) => OTHER_SPREADSHEET_PATHS.includes(entry.path)))
    throw new FileRefusal({ code: "isOtherSpreadsheet" });
  return {
    kind: entries.some((entry) => entry.path === "xl/workbook.xml") ? "workbook" : "zip",
    entries,
  };
};
