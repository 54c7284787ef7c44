const { version } = require("./package.json");

// The Expo template, expo-file-system and expo-haptics declare these, but none is used.
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.VIBRATE",
];

const DISPLAY_FONT_PATH =
  "./node_modules/@expo-google-fonts/m-plus-rounded-1c/800ExtraBold/MPLUSRounded1c_800ExtraBold.ttf";

const RELEASE = {
  name: "Blotbook",
  id: "app.blotbook",
  scheme: "blotbook",
  icon: "./assets/icon.png",
  iconBackground: "#5b3df5",
  blockedPermissions: [...UNUSED_PERMISSIONS, "android.permission.INTERNET"],
};

const DEVELOPMENT = {
  name: "Blotbook Dev",
  id: "app.blotbook.dev",
  scheme: "blotbook-dev",
  icon: "./assets/icon-development.png",
  iconBackground: "#b8410a",
  // A development build needs INTERNET to reach Metro.
  blockedPermissions: UNUSED_PERMISSIONS,
};

const variant = process.env.APP_VARIANT === "development" ? DEVELOPMENT : RELEASE;

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: variant.name,
  slug: "blotbook",
  version,
  scheme: variant.scheme,
  icon: variant.icon,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: variant.id,
    buildNumber: "2",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage excludes its data from the device's backup by default.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: variant.id,
    versionCode: 2,
    allowBackup: true,
    blockedPermissions: variant.blockedPermissions,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-adaptive.png",
      monochromeImage: "./assets/icon-adaptive.png",
      backgroundColor: variant.iconBackground,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    // Without a scene manifest, an app that is built with Xcode 27 closes at launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-dev-client", { addGeneratedScheme: variant === DEVELOPMENT }],
    ["expo-font", { fonts: [DISPLAY_FONT_PATH] }],
    ["expo-localization", { supportedLocales: ["en", "ja", "zh-Hans", "zh-Hant"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 140,
        backgroundColor: "#fafafa",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#18181b" },
      },
    ],
    ["./plugins/withDatabaseSizeLimit", { megabytes: 256 }],
    ["./plugins/withBackupExclusion", { directory: "replica" }],
    [
      "./plugins/withHandledConfigChanges",
      { changes: ["fontScale", "fontWeightAdjustment", "density"] },
    ],
  ],
};
