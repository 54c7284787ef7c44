// Rewrites the list of licences from the packages that are in the phone bundles.
import { writeFileSync } from "node:fs";
import { exportBundles } from "./release/bundles";
import { LICENCES_PATH, collectLicences } from "./release/licences";

writeFileSync(LICENCES_PATH, `${JSON.stringify(collectLicences(exportBundles()))}\n`);
