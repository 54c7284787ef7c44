import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { deviceFiles } from "../../device/files";
import { replicaStorage } from "../../device/replicaStorage";
import { readBackupFile } from "../../transfer/backup/readBackupFile";

jest.mock("react-native", () => ({}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => jest.requireActual("../support/nodeFileSystem"));

const listCachedFiles = () =>
  readdirSync(Paths.cache, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
const shareText = (name) => deviceFiles.shareFile({ name, mimeType: "text/csv", text: "勝ち" });

let rootDirectory;

/** Makes the picker answer with a file outside the cache, and returns that file's path. */
const prepareDocument = (scheme = "content", directory = "Download") => {
  const filePath = path.join(rootDirectory, directory, "log.csv");
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, "\uFEFF勝ち");
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: `${scheme}://${filePath}`, name: "log.csv" }],
  });
  return filePath;
};

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), "blotbook-"));
  Paths.cache = path.join(rootDirectory, "cache");
  mkdirSync(Paths.cache);
});
afterEach(() => rmSync(rootDirectory, { recursive: true }));

const pickFile = async () => (await deviceFiles.pickFiles({ multiple: false }))[0];

test("picking copies nothing", async () => {
  prepareDocument();
  await pickFile();
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  expect(listCachedFiles()).toEqual([]);
});

test.each(["content", "file"])(
  "the user's own file at a %s address is never deleted",
  async (scheme) => {
    const filePath = prepareDocument(scheme);
    await readBackupFile(await pickFile());
    (await pickFile()).dispose();
    deviceFiles.deleteCachedFiles();
    expect(readFileSync(filePath, "utf8")).toBe("\uFEFF勝ち");
  },
);

test("the copy that iOS puts in the app's inbox is deleted once it is read", async () => {
  const filePath = prepareDocument("file", "tmp/app.blotbook-Inbox");
  await readBackupFile(await pickFile());
  expect(existsSync(filePath)).toBe(false);
});

test("a cancelled picker gives no files", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFiles({ multiple: true })).toEqual([]);
});

test("a picked file has a size even if its provider reports none", async () => {
  prepareDocument();
  expect((await (await pickFile()).open()).byteCount).toBe(9);
});

test("the cached copy is deleted once it is read", async () => {
  prepareDocument();
  expect((await readBackupFile(await pickFile())).error).toEqual({ code: "notBackup" });
  expect(listCachedFiles()).toEqual([]);
});

test("a shared file is still readable after the share sheet closes", async () => {
  await shareText("first.csv");
  const [uri, options] = shareAsync.mock.lastCall;
  expect([readFileSync(uri, "utf8"), options]).toEqual(["勝ち", { mimeType: "text/csv" }]);
});

test("an export deletes the previous one", async () => {
  await shareText("first.csv");
  await shareText("second.csv");
  expect(listCachedFiles()).toEqual(["second.csv"]);
});

test("deleteCachedFiles removes exports and picked copies", async () => {
  prepareDocument();
  await (await pickFile()).open();
  await shareText("first.csv");
  deviceFiles.deleteCachedFiles();
  expect(listCachedFiles()).toEqual([]);
});

describe("the replica's storage", () => {
  beforeEach(() => {
    Paths.document = rootDirectory;
    return replicaStorage.setItem("blotbook:root", "勝ち");
  });

  test("reads back the last value", async () => {
    await replicaStorage.setItem("blotbook:root", "負け");
    expect(await replicaStorage.getItem("blotbook:root")).toBe("負け");
  });

  test("finds a value whose move was interrupted", async () => {
    const filePath = path.join(rootDirectory, "replica", "blotbook-root");
    renameSync(`${filePath}.json`, `${filePath}.tmp`);
    expect(await replicaStorage.getItem("blotbook:root")).toBe("勝ち");
  });

  test("has no value after a removal", async () => {
    await replicaStorage.removeItem("blotbook:root");
    expect(await replicaStorage.getItem("blotbook:root")).toBeNull();
  });
});
