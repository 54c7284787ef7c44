import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { runExpo } from "./expoCli";

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

export interface Bundle {
  platform: string;
  codeBytes: number;
  assetBytes: number;
  /** Relative to the project root. */
  sourcePaths: string[];
}

const OUTPUT_DIRECTORY = "dist";

const readOutputJson = <Content>(file: string): Content =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), "utf8"));
const getOutputSize = (file: string) => statSync(path.join(OUTPUT_DIRECTORY, file)).size;

/** Exports the production entry as Hermes bundles for iOS and Android. */
export const exportBundles = (): Bundle[] => {
  // The Hermes compiler ships no binary for Linux on Arm.
  const bytecodeFlags =
    process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  runExpo([
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
    ...bytecodeFlags,
  ]);
  const { fileMetadata } = readOutputJson<ExportMetadata>("metadata.json");
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    codeBytes: getOutputSize(bundle),
    assetBytes: assets.reduce((sum, asset) => sum + getOutputSize(asset.path), 0),
    sourcePaths: readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources.map((source) =>
      source.replace(/^\//, ""),
    ),
  }));
};
