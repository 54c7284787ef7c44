const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** Android restarts the activity, and so empties open forms, for each change that is not listed. */
module.exports = (config, { changes }) =>
  withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const handledChanges = new Set([...attributes["android:configChanges"].split("|"), ...changes]);
    attributes["android:configChanges"] = Array.from(handledChanges).join("|");
    return manifestConfig;
  });
