import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { bundleScript, lowerToEs5, runOnHermes } from "../hermes";
import { runExpo } from "./expoCli";

/** The Android production bundle, after the stand-ins of test/hermes/. */
export const compileProductionBundle = (): string => {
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
  return lowerToEs5(`(function () { ${standIns} })(); ${readFileSync(bundlePath, "utf8")}`);
};

/** Runs `code` on Hermes and returns its report. With `storedValues`, it only launches to Home. */
export const runProductionBundle = (
  code: string,
  storedValues?: Record<string, string>,
): string => {
  const output = runOnHermes(`var STORED_VALUES = ${JSON.stringify(storedValues)}; ${code}`);
  assert.match(output, /^passed[^\n]*$/, `The production bundle failed on Hermes:\n${output}`);
  return output;
};
