import { transformSync } from "@babel/core";
import { bundleScript } from "./hermes";

/** Bundles `entryPath`, and compiles it as Metro would. */
export const compileForHermes = (entryPath: string): string => {
  const bundle = ["test/hermes/builtIns.js", "tools/hermesGlobals.ts", entryPath]
    .map(bundleScript)
    .join("");
  const compiled = transformSync(bundle, {
    filename: "bundle.js",
    configFile: false,
    compact: true,
    presets: [
      ["babel-preset-expo", { unstable_transformProfile: "hermes-v0", enableBabelRuntime: false }],
    ],
    plugins: ["@babel/plugin-transform-classes", "@babel/plugin-transform-block-scoping"],
  });
  return compiled?.code ?? "";
};
