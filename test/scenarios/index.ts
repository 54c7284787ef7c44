import { acceptanceScenarios } from "./acceptance";
import { browsingScenarios } from "./browsing";
import { catalogueScenarios } from "./catalogue";
import { choreScenarios } from "./chores";
import { importScenarios } from "./importing";
import { loggingScenarios } from "./logging";
import { matchFormScenarios } from "./matchForm";
import { pastMatchScenarios } from "./pastMatches";
import { presetScenarios } from "./presets";
import { restoreScenarios } from "./restoring";
import { settingsScenarios } from "./settings";
import { trackingScenarios } from "./tracking";
import { writeFailureScenarios } from "./writeFailures";

/** Each scenario runs through the screens on the iOS preset, the Android preset and in Chromium. */
export const SCENARIO_GROUPS = {
  "acceptance checks": acceptanceScenarios,
  logging: loggingScenarios,
  "match form": matchFormScenarios,
  "past matches": pastMatchScenarios,
  tracking: trackingScenarios,
  chores: choreScenarios,
  presets: presetScenarios,
  catalogue: catalogueScenarios,
  "history and stats": browsingScenarios,
  settings: settingsScenarios,
  restoring: restoreScenarios,
  spreadsheets: importScenarios,
  "failed writes": writeFailureScenarios,
};
