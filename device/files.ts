import { Directory, File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import type { FileService } from "../models/services";
import { pickDocument } from "./documentPicker";

const EXPORT_DIRECTORY_NAME = "exports";
// Where expo-document-picker puts its copies, on both platforms.
const PICKER_DIRECTORY_NAME = "DocumentPicker";

const deleteCacheEntry = (entry: File | Directory) => {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The next start deletes it, so this must not fail the import or erasure that has succeeded.
  }
};

export const deviceFiles: FileService = {
  pickFile: async () => {
    const asset = await pickDocument();
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      // Android's providers may omit `asset.size`, but the cached copy always has a size.
      byteCount: copy.size,
      readBytes: () => copy.bytes(),
      dispose: () => deleteCacheEntry(copy),
    };
  },

  isSharingAvailable: () => isAvailableAsync(),

  shareFile: async ({ name, mimeType, text }) => {
    // On Android the receiving app may read the file after `shareAsync` resolves. So an export is
    // deleted by the next export or the next start, not here.
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    deleteCacheEntry(directory);
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  deleteCachedFiles: () => {
    deleteCacheEntry(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteCacheEntry(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
  },
};
