// Stands in for the parts of expo-file-system that device/ uses, on Node's file system.
import fs from "node:fs";
import path from "node:path";

export const Paths = { cache: "" };

class Entry {
  uri;

  constructor(...segments) {
    this.uri = path.join(...segments.map((segment) => segment.uri ?? segment));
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

  async bytes() {
    return fs.readFileSync(this.uri);
  }
}
