import { pickDocument } from "../device/documentPicker";
import type { FileService } from "../models/services";

let downloadUrl: string | undefined;

const revokeDownloadUrl = () => {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
};

/** A download stands in for the share sheet, and the picker's own `File` for the file system. */
export const browserFiles: FileService = {
  pickFile: async () => {
    const asset = await pickDocument();
    if (!asset?.file) return null;
    const { file, uri } = asset;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      dispose: () => URL.revokeObjectURL(uri),
    };
  },

  isSharingAvailable: async () => true,

  shareFile: async ({ name, mimeType, text }) => {
    revokeDownloadUrl();
    downloadUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href: downloadUrl, download: name }).click();
  },

  deleteCachedFiles: revokeDownloadUrl,
};
