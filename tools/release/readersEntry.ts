// Runs on the Hermes command-line engine, and prints what the app's readers find in one file.
import { toByteArray } from "base64-js";
import { createMemoryFile } from "../../dev/memoryFile";
import { sumValues } from "../../utils/collections";
import { readSources } from "../planFiles";

declare const FILE_BASE64: string;
declare const print: (text: string) => void;

readSources([createMemoryFile("sample", toByteArray(FILE_BASE64))]).then(
  ([rows]) =>
    print(
      JSON.stringify({
        matchCount: rows.filter((row) => !row.rejection).length,
        splats: sumValues(rows.map((row) => row.fields.splats ?? 0)),
      }),
    ),
  (error: Error) => print(JSON.stringify(String(error.stack))),
);
