// Stands in for Expo's native modules.
import { createMeteredHasher } from "../../tools/bench/checksumCost";
import { withIgnoredCalls } from "./withIgnoredCalls";

class EventEmitter {
  addListener() {
    return { remove: () => undefined };
  }
}

let idCount = 0;

const fileTexts = new Map();

class FileSystemEntry extends EventEmitter {
  constructor(uri) {
    super();
    this.uri = uri;
  }

  get exists() {
    return fileTexts.has(this.uri);
  }

  validatePath() {}

  create() {}

  write(text) {
    fileTexts.set(this.uri, text);
  }

  delete() {
    fileTexts.delete(this.uri);
  }

  async text() {
    return fileTexts.get(this.uri);
  }

  async move(destination) {
    destination.write(fileTexts.get(this.uri));
    this.delete();
  }
}

const MODULES = {
  ExpoAsset: { downloadAsync: async (uri) => uri },
  ExpoCrypto: {
    digestStringAsync: (_algorithm, text) => createMeteredHasher(0).hashText(text),
    randomUUID: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`,
  },
  ExpoCryptoAES: { EncryptionKey: EventEmitter, SealedData: EventEmitter },
  ExpoFontLoader: { getLoadedFonts: () => [] },
  ExpoLinking: { getLinkingURL: () => null },
  ExpoLocalization: {
    getLocales: () => [{ languageCode: "en", languageTag: "en-US" }],
    getCalendars: () => [{ uses24hourClock: true, firstWeekday: 1 }],
  },
  ExponentConstants: {
    executionEnvironment: "bare",
    manifest: JSON.stringify({ name: "Blotbook", scheme: "blotbook" }),
  },
  FileSystem: {
    FileSystemFile: FileSystemEntry,
    FileSystemDirectory: FileSystemEntry,
    cacheDirectory: "file:///cache/",
    documentDirectory: "file:///documents/",
  },
  ExpoDocumentPicker: {},
  ExpoHaptics: {},
  ExpoRouter: {},
  ExpoSharing: {},
  ExpoSplashScreen: {},
  ExpoSystemUI: {},
  ExpoUI: {},
};

globalThis.expo = {
  EventEmitter,
  NativeModule: EventEmitter,
  SharedObject: EventEmitter,
  SharedRef: EventEmitter,
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  modules: Object.fromEntries(
    Object.entries(MODULES).map(([name, members]) => [
      name,
      withIgnoredCalls(Object.assign(new EventEmitter(), members)),
    ]),
  ),
};
