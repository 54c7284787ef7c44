import { tourCatalogueScreens } from "./catalogueScreens";
import { tourEmptyScreens } from "./emptyScreens";
import { tourFailureScreens } from "./failureScreens";
import { tourHistoryScreens } from "./historyScreens";
import { tourImportScreens } from "./importScreens";
import { tourLoggingScreens } from "./loggingScreens";
import { tourSettingsScreens } from "./settingsScreens";
import { tourStatsScreens } from "./statsScreens";
import { tourTrackingScreens } from "./trackingScreens";

/** Walks through every screen and sheet, and awaits `inspect(sceneName)` at each. */
export const TOURS = {
  "empty screens": tourEmptyScreens,
  "logging screens": tourLoggingScreens,
  "history screens": tourHistoryScreens,
  "stats screens": tourStatsScreens,
  "tracking screens": tourTrackingScreens,
  "catalogue screens": tourCatalogueScreens,
  "settings screens": tourSettingsScreens,
  "import screens": tourImportScreens,
  "failure screens": tourFailureScreens,
};
