export const createTestFile = (content, name = "picked file") => {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    open: async () => ({
      byteCount: bytes.length,
      readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    }),
    dispose: () => undefined,
  };
};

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
    const file = createTestFile(this.pickedText);
    return { ...file, open: () => this.openFile(file) };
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

  deleteCachedFiles() {
    this.cachedFiles = [];
  }
}
