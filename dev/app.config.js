const { name, slug, version, scheme, userInterfaceStyle, experiments } = require("../app.config");

// This project root is only served and exported. Native builds use the parent's configuration.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  experiments,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: require.resolve("../assets/favicon.png") },
  plugins: [["expo-router", { sitemap: false }]],
};
