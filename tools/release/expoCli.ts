import { execFileSync } from "node:child_process";

/** Runs the Expo CLI offline. Its output is shown only if it fails. */
export const runExpo = (
  commandArguments: string[],
  variant: "release" | "development" = "release",
) =>
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    env: {
      ...process.env,
      APP_VARIANT: variant,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
    encoding: "utf8",
    stdio: "pipe",
  });
