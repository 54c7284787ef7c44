import { createMemoryFile } from "../../dev/memoryFile";

export const createTestFile = (content, name = "picked file") =>
  createMemoryFile(name, new Uint8Array(Buffer.from(content)));

/** Stands in for the file picker and the share sheet. */
export class TestFiles {
  /** The text or bytes of each file that is picked next. None means that the user cancels. */
  pickedContents = [];
  canShare = true;
  sharedFiles = [];
  cachedFiles = [];
  /** Settles when the share sheet closes. */
  shareSheetClosed = Promise.resolve();

  async pickFiles() {
    return this.pickedContents
      .map((content) => createTestFile(content))
      .map((file) => ({ ...file, open: () => this.openFile(file) }));
  }

  openFile(file) {
    return file.open();
  }

  async isSharingAvailable() {
    return this.canShare;
  }

  shareFile(file) {
    this.sharedFiles.push(file);
    this.cachedFiles.push(file);
    return this.shareSheetClosed;
  }

  shareText(text) {
    return this.shareFile({ text });
  }

  deleteCachedFiles() {
    this.cachedFiles = [];
  }
}
