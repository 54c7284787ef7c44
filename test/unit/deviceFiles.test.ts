import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { mkdirSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { deviceFiles } from "../../device/files";
import { readFileText } from "../../transfer/fileText";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => jest.requireActual("../support/nodeFileSystem"));

const listCachedFiles = () =>
  readdirSync(Paths.cache, { recursive: true })
    .filter((name) => name.includes("."))
    .map((name) => path.basename(name));
const shareText = (name) => deviceFiles.shareFile({ name, mimeType: "text/csv", text: "勝ち" });

const prepareDocument = () => {
  const uri = path.join(Paths.cache, "DocumentPicker", "copy.csv");
  mkdirSync(path.dirname(uri));
  writeFileSync(uri, "\uFEFF勝ち");
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "log.csv" }] });
};

beforeEach(() => {
  Paths.cache = mkdtempSync(path.join(tmpdir(), "blotbook-cache-"));
});
afterEach(() => rmSync(Paths.cache, { recursive: true }));

test("a cancelled picker gives null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeNull();
});

test("a picked file has a size even if its provider reports none", async () => {
  prepareDocument();
  expect((await deviceFiles.pickFile()).byteCount).toBe(9);
});

test("the picker's copy is deleted once it is read", async () => {
  prepareDocument();
  expect((await readFileText(await deviceFiles.pickFile())).value).toBe("勝ち");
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
  await shareText("first.csv");
  deviceFiles.deleteCachedFiles();
  expect(listCachedFiles()).toEqual([]);
});
