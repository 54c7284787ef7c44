/** Stands in for the file picker and the share sheet. */
export class TestFiles {
  /** The text of the next picked file. Null means that the user cancels. */
  pickedText = null;
  canShare = true;
  sharedFiles = [];
  cachedFiles = [];
  /** Settles when the share sheet closes. */
  shareSheetClosed = Promise.resolve();

  async pickFile() {
    if (this.pickedText === null) return null;
    const bytes = Buffer.from(this.pickedText);
    return {
      name: "picked file",
      byteCount: bytes.length,
      readBytes: async () => bytes,
      dispose: () => undefined,
    };
  }

  async isSharingAvailable() {
    return this.canShare;
  }

  shareFile(file) {
    this.sharedFiles.push(file);
    this.cachedFiles.push(file);
    return this.shareSheetClosed;
  }

  deleteCachedFiles() {
    this.cachedFiles = [];
  }
}
