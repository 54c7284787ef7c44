import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { FileService, PickedFile } from "../models/services/services";

const EXPORT_DIRECTORY_NAME = "exports";
const IMPORT_DIRECTORY_NAME = "imports";
// The iOS picker hands over a copy in the app's own inbox. Any other address is the user's file.
const IOS_INBOX_PATTERN = /^file:.*\/tmp\/[^/]+-Inbox\//;

let importCount = 0;

const deleteCacheEntry = (entry: File | Directory) => {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The next start deletes it, so this must not fail the import or erasure that has succeeded.
  }
};

const readFileRange = async (file: File, offset: number, length: number) => {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
};

const createPickedFile = ({ name, size, uri }: DocumentPickerAsset): PickedFile => {
  const directory = new Directory(Paths.cache, IMPORT_DIRECTORY_NAME);
  const copy = new File(directory, String(++importCount));
  return {
    name,
    declaredByteCount: size ?? undefined,
    open: async () => {
      // A provider's stream may have no size and no seeking, so it is copied, off the UI thread.
      directory.create({ idempotent: true });
      const source = new File(uri);
      if (IOS_INBOX_PATTERN.test(uri)) await source.move(copy, { overwrite: true });
      else await source.copy(copy, { overwrite: true });
      return {
        byteCount: copy.size,
        readBytes: (offset, length) => readFileRange(copy, offset, length),
      };
    },
    dispose: () => deleteCacheEntry(copy),
  };
};

export const deviceFiles: FileService = {
  pickFiles: async ({ multiple }) => {
    const { assets } = await getDocumentAsync({
      multiple,
      // Android reports JSON and CSV under several MIME types, so a narrower type would hide files.
      type: "*/*",
      // The picker's own copy blocks Android's UI thread, before the size can be checked.
      copyToCacheDirectory: false,
    });
    return assets?.map(createPickedFile) ?? [];
  },

  isSharingAvailable: () => isAvailableAsync(),

  shareFile: async ({ name, mimeType, text, encoding }) => {
    // On Android the receiving app may read the file after `shareAsync` resolves. So an export is
    // deleted by the next export or the next start, not here.
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    deleteCacheEntry(directory);
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.create({ overwrite: true });
    file.write(text, { encoding: encoding ?? "utf8" });
    await shareAsync(file.uri, { mimeType });
  },

  shareText: async (message) => {
    await Share.share({ message });
  },

  deleteCachedFiles: () => {
    deleteCacheEntry(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteCacheEntry(new Directory(Paths.cache, IMPORT_DIRECTORY_NAME));
  },
};
