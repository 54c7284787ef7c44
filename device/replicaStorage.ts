import { Directory, File, Paths } from "expo-file-system";
import type { KeyValueStorage } from "../models/services/services";

// app.config.js excludes this directory from Android's backup.
const getDirectory = () => new Directory(Paths.document, "replica");

const getFile = (key: string, extension = "json") =>
  new File(getDirectory(), `${key.replaceAll(":", "-")}.${extension}`);
const getTemporaryFile = (key: string) => getFile(key, "tmp");

/** One file for each key. */
export const replicaStorage: KeyValueStorage = {
  getItem: async (key) => {
    // A move deletes its target first, so a crash can leave only the temporary file.
    const file = [getFile(key), getTemporaryFile(key)].find((candidate) => candidate.exists);
    return file ? file.text() : null;
  },

  setItem: async (key, value) => {
    getDirectory().create({ idempotent: true });
    // `write` is not atomic on either platform.
    const temporaryFile = getTemporaryFile(key);
    temporaryFile.write(value);
    await temporaryFile.move(getFile(key), { overwrite: true });
  },

  removeItem: async (key) => {
    for (const file of [getTemporaryFile(key), getFile(key)]) if (file.exists) file.delete();
  },
};
