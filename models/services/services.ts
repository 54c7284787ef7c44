import type { View } from "react-native";

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ByteSource {
  byteCount: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface PickedFile {
  name: string;
  /** The size that the picker reports, if it does. */
  declaredByteCount?: number;
  open(): Promise<ByteSource>;
  /** Deletes the app's temporary copy of the file, and never the user's own. */
  dispose(): void;
}

export interface ExportFile {
  name: string;
  mimeType: string;
  text: string;
  /** Set if `text` encodes binary content. */
  encoding?: "base64";
}

export interface FileService {
  /** Resolves to an empty list if the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<PickedFile[]>;
  isSharingAvailable(): Promise<boolean>;
  /** Resolves when the share sheet closes, whether or not the user sent the file. */
  shareFile(file: ExportFile): Promise<void>;
  shareText(text: string): Promise<void>;
  deleteCachedFiles(): void;
}

/** What an entry point hands to `Root`. */
export interface Services {
  storage: KeyValueStorage;
  /** For the second copy of the data. It must not fail together with `storage`. */
  replicaStorage: KeyValueStorage;
  files: FileService;

  /** Resolves to a PNG image of `view`, in Base64. */
  captureImage(view: View): Promise<string>;
  playHapticTick(): void;
  /** Resolves to the SHA-256 digest of `text`, in hexadecimal. */
  hashText(text: string): Promise<string>;
  /** Receives every error that the app catches. Nothing leaves the device. */
  reportError(error: unknown): void;
  /** Returns a new UUID. */
  createId(): string;
}
