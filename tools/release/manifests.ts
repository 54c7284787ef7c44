import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { runExpo } from "./expoCli";

/** Generates the native projects of `variant` in a temporary directory, and reads their settings. */
export const generateManifests = (variant: "release" | "development") => {
  const directory = mkdtempSync(path.join(tmpdir(), "blotbook-prebuild-"));
  const readProjectFile = (file: string) => readFileSync(path.join(directory, file), "utf8");
  try {
    for (const entry of ["package.json", "app.config.js", "plugins", "assets"]) {
      cpSync(entry, path.join(directory, entry), { recursive: true });
    }
    symlinkSync(path.resolve("node_modules"), path.join(directory, "node_modules"), "junction");
    const template = path.resolve("node_modules/expo/template.tgz");
    runExpo(["prebuild", directory, "--no-install", "--template", template], variant);

    const xcodeProject =
      readdirSync(path.join(directory, "ios")).find((name) => name.endsWith(".xcodeproj")) ?? "";
    return {
      androidManifest: readProjectFile("android/app/src/main/AndroidManifest.xml"),
      backupRules: ["backup_rules", "data_extraction_rules"].map((name) =>
        readProjectFile(`android/app/src/main/res/xml/${name}.xml`),
      ),
      gradleProperties: readProjectFile("android/gradle.properties"),
      gradleBuild: readProjectFile("android/app/build.gradle"),
      infoPlist: readProjectFile(`ios/${path.parse(xcodeProject).name}/Info.plist`),
      xcodeProject: readProjectFile(`ios/${xcodeProject}/project.pbxproj`),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
};

/** The main manifests of the native libraries, which Gradle merges into the app's manifest. */
export const readLibraryManifests = (): string[] =>
  readdirSync("node_modules", { recursive: true, encoding: "utf8" })
    .filter((file) => /android[\\/]src[\\/]main[\\/]AndroidManifest\.xml$/i.test(file))
    .map((file) => readFileSync(path.join("node_modules", file), "utf8"));

/** The permissions that remain after `manifests` are merged. */
export const listPermissions = (manifests: string[]): string[] => {
  const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const getName = (tag: string) => /android:name="([^"]+)"/.exec(tag)?.[1] ?? tag;
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return Array.from(new Set(tags.map(getName))).filter((name) => !removedNames.includes(name));
};
