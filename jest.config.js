// A zone with daylight saving, so that no test depends on the machine's zone or passes only in UTC.
process.env.TZ = "America/New_York";

// Packages that ship untranspiled or as ES modules only.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@badrap",
  "@gorhom",
  "@reduxjs",
  "@shopify",
  "d3-",
  "immer",
  "lucide-react-native",
  "react-redux",
  "standard-navigation",
];

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/screens/*.test.{ts,tsx}"],
  testEnvironment: "<rootDir>/test/screens/environment.js",
  setupFilesAfterEnv: ["<rootDir>/test/screens/setup.ts"],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        caller: { name: "metro", bundler: "metro", platform, supportsReactCompiler: true },
        plugins: [require.resolve("./test/screens/requireContextPlugin")],
      },
    ],
    "\\.mjs$": "babel-jest",
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  moduleNameMapper: {
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: "100%",
  projects: [
    {
      displayName: "unit",
      testMatch: ["<rootDir>/test/unit/*.test.ts"],
      testEnvironment: "<rootDir>/test/unit/environment.js",
      setupFilesAfterEnv: ["<rootDir>/test/unit/setup.ts"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
