// Checks what a phone build would contain, without a native SDK.
import assert from "node:assert/strict";
import licences from "../assets/licences.json";
import { exportBundles } from "./release/bundles";
import { LICENCES_PATH, findBundledPackages } from "./release/licences";
import { generateManifests, listPermissions, readLibraryManifests } from "./release/manifests";
import { compileProductionBundle, runProductionBundle } from "./release/productionRun";
import { checkReadersOnHermes } from "./release/readersRun";

const formatMegabytes = (byteCount: number) => `${(byteCount / 1e6).toFixed(2)} MB`;

const checkBundles = () => {
  const bundles = exportBundles();
  for (const { platform, sourcePaths, codeBytes, assetBytes } of bundles) {
    assert(
      sourcePaths.includes("Root.tsx"),
      `sourcePaths of ${platform} must be relative to the project root`,
    );
    const forbiddenPaths = sourcePaths.filter((sourcePath) =>
      /^(dev|test|tools)\//.test(sourcePath),
    );
    assert.deepEqual(forbiddenPaths, []);
    console.log(
      `${platform}: ${formatMegabytes(codeBytes)} of code, ${formatMegabytes(assetBytes)} of assets`,
    );
  }
  assert.deepEqual(
    new Set(licences.packages.map((entry) => entry.name)),
    new Set(findBundledPackages(bundles).keys()),
    `${LICENCES_PATH} does not list the bundled packages. Run npm run licences.`,
  );
};

const checkReleaseManifests = (libraryManifests: string[]) => {
  const { androidManifest, backupRules, gradleProperties, gradleBuild, infoPlist, xcodeProject } =
    generateManifests("release");
  assert.deepEqual(listPermissions([androidManifest, ...libraryManifests]), []);
  assert.match(gradleBuild, /applicationId 'app\.blotbook'/);
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=256$/m);
  assert.match(androidManifest, /android:allowBackup="true"/);
  assert.match(androidManifest, /android:fullBackupContent=.*android:dataExtractionRules=/);
  for (const rules of backupRules) assert.match(rules, /<exclude domain="file" path="replica"\/>/);
  assert.match(androidManifest, /android:configChanges="[^"]*uiMode[^"]*fontScale/);
  assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>/);
  assert.match(
    infoPlist,
    /<key>UIAppFonts<\/key>\s*<array>\s*<string>MPLUSRounded1c_800ExtraBold\.ttf/,
  );
  // expo-dev-client adds this one key, and a build phase that strips it from release builds.
  assert.deepEqual(infoPlist.match(/\w+UsageDescription/g), ["NSLocalNetworkUsageDescription"]);
  assert.match(xcodeProject, /Delete :NSLocalNetworkUsageDescription/);
  console.log(
    "release: no permissions, scene support, 256 MB database limit, included in device backups",
  );
};

const checkDevelopmentManifests = (libraryManifests: string[]) => {
  const { androidManifest, gradleBuild, infoPlist } = generateManifests("development");
  assert.deepEqual(listPermissions([androidManifest, ...libraryManifests]), [
    "android.permission.INTERNET",
  ]);
  assert.match(gradleBuild, /applicationId 'app\.blotbook\.dev'/);
  assert.match(infoPlist, /<string>Blotbook Dev<\/string>/);
  console.log("development: own id and name, INTERNET only");
};

const libraryManifests = readLibraryManifests();
checkReleaseManifests(libraryManifests);
checkDevelopmentManifests(libraryManifests);
checkBundles();
console.log(`Hermes: ${runProductionBundle(compileProductionBundle())}`);

checkReadersOnHermes();
