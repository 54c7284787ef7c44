// Stands in for the parts of expo-file-system that device/ uses, on Node's file system.
import fs from "node:fs";
import path from "node:path";

export const Paths = { cache: "" };

export const FileMode = { ReadOnly: "r" };

/** Maps both file:// and content:// addresses to paths. */
const getPath = (uri) => uri.replace(/^(file|content):\/+/, "/");

class Entry {
  uri;

  constructor(...segments) {
    this.uri = getPath(path.join(...segments.map((segment) => segment.uri ?? segment)));
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent }) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.uri);
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }

  create({ overwrite }) {
    fs.writeFileSync(this.uri, "", { flag: overwrite ? "w" : "wx" });
  }

  write(text) {
    fs.writeFileSync(this.uri, text);
  }

  async text() {
    return fs.readFileSync(this.uri, "utf8");
  }

  async copy(destination) {
    fs.copyFileSync(this.uri, destination.uri);
  }

  async move(destination) {
    fs.renameSync(this.uri, destination.uri);
  }

  open() {
    const bytes = fs.readFileSync(this.uri);
    return {
      offset: 0,
      readBytes(length) {
        return bytes.subarray(this.offset, this.offset + length);
      },
      close: () => undefined,
    };
  }
}
