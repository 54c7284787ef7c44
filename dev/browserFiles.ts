import { getDocumentAsync } from "expo-document-picker";
import type { FileService } from "../models/services/services";
import { createBlobFile } from "./blobFile";

let downloadUrl: string | undefined;

const revokeDownloadUrl = () => {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
};

/** A download stands in for the share sheet, and the picker's own `File` for the file system. */
export const browserFiles: FileService = {
  pickFiles: async ({ multiple }) => {
    const { assets } = await getDocumentAsync({ type: "*/*", base64: false, multiple });
    assets?.forEach((asset) => URL.revokeObjectURL(asset.uri));
    return assets?.flatMap(({ file }) => (file ? [createBlobFile(file.name, file)] : [])) ?? [];
  },

  isSharingAvailable: async () => true,

  shareFile: async ({ name, mimeType, text, encoding }) => {
    const content = encoding
      ? Uint8Array.from(atob(text), (character) => character.charCodeAt(0))
      : text;
    revokeDownloadUrl();
    downloadUrl = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement("a"), { href: downloadUrl, download: name }).click();
  },

  shareText: (text) => browserFiles.shareFile({ name: "list.txt", mimeType: "text/plain", text }),

  deleteCachedFiles: revokeDownloadUrl,
};
