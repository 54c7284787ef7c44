import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { compareText } from "../../utils/text";
import type { Bundle } from "./bundles";

export const LICENCES_PATH = "assets/licences.json";

// Embedded in the native app, and so in no bundle.
const FONT_PACKAGE = "@expo-google-fonts/m-plus-rounded-1c";

/** The directory of each package that has code in one of `bundles`, by package name. */
export const findBundledPackages = (bundles: Bundle[]): Map<string, string> => {
  const directoriesByName = new Map([[FONT_PACKAGE, `node_modules/${FONT_PACKAGE}`]]);
  for (const sourcePath of bundles.flatMap((bundle) => bundle.sourcePaths)) {
    const parts = /^(.*node_modules\/((?:@[^/]+\/)?[^/]+))\//.exec(sourcePath);
    if (parts) directoriesByName.set(parts[2], parts[1]);
  }
  return directoriesByName;
};

const readLicenceParagraphs = (directory: string): string[] =>
  readdirSync(directory)
    .filter((name) => /^licen[cs]e/i.test(name))
    .flatMap((name) => readFileSync(path.join(directory, name), "utf8").split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "");

/** The content of the Licences screen. Most licences share paragraphs, so each is stored once. */
export const collectLicences = (bundles: Bundle[]) => {
  const paragraphs: string[] = [];
  const packages = Array.from(findBundledPackages(bundles))
    .sort(([leftName], [rightName]) => compareText(leftName, rightName))
    .map(([name, directory]) => {
      const licence: string = JSON.parse(
        readFileSync(path.join(directory, "package.json"), "utf8"),
      ).license;
      const texts = readLicenceParagraphs(directory);
      // A package that ships no licence file shows the identifier that it declares.
      const paragraphIndexes = (texts.length > 0 ? texts : [licence]).map((text) => {
        if (!paragraphs.includes(text)) paragraphs.push(text);
        return paragraphs.indexOf(text);
      });
      return { name, licence, paragraphIndexes };
    });
  return { packages, paragraphs };
};
