import { transformSync } from "@swc/core";
import { buildSync } from "esbuild";
import { execFileSync } from "node:child_process";
import path from "node:path";

const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin/hermes",
  win32: "win64-bin/hermes.exe",
};

const TIMEOUT_MS = 600_000;

export const bundleScript = (entryPath: string): string =>
  buildSync({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    target: "es2021",
    define: { "process.env.NODE_ENV": '"production"' },
  }).outputFiles[0].text;

/** The command-line engine is older than the app's, and lacks classes and block scoping. */
export const lowerToEs5 = (code: string): string =>
  transformSync(code, { isModule: false, jsc: { target: "es5" } }).code;

/** Runs `code` on the command-line Hermes, and returns what it prints. */
export const runOnHermes = (code: string): string =>
  execFileSync(
    path.join(
      "node_modules/hermes-engine-cli",
      HERMES_BINARIES[process.platform] ?? "linux64-bin/hermes",
    ),
    ["-O", "-w", "-"],
    // A fixed zone with daylight saving keeps the cost of local dates the same on every machine.
    {
      input: code,
      encoding: "utf8",
      timeout: TIMEOUT_MS,
      env: { ...process.env, TZ: "America/New_York" },
    },
  ).trim();
