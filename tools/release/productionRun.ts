import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { bundleScript, lowerToEs5, runOnHermes } from "../hermes";
import { runExpo } from "./expoCli";

/** Runs the Android production bundle on Hermes with test/hermes/, and returns its report. */
export const runProductionBundle = (): string => {
  const bundlePath = "dist/android.js";
  runExpo([
    "export:embed",
    "--platform",
    "android",
    "--dev",
    "false",
    "--minify",
    "false",
    "--entry-file",
    "index.tsx",
    "--bundle-output",
    bundlePath,
  ]);
  const standIns = bundleScript("test/hermes/index.js");
  const output = runOnHermes(
    lowerToEs5(`(function () { ${standIns} })(); ${readFileSync(bundlePath, "utf8")}`),
  );
  assert.match(output, /^passed[^\n]*$/, `The production bundle failed on Hermes:\n${output}`);
  return output;
};
