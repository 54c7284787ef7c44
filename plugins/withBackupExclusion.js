const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");

/** Keeps one directory of the app's files out of Android's backup, which stops above 25 MB. */
module.exports = (config, { directory }) => {
  const exclusion = `<exclude domain="file" path="${directory}"/>`;
  // Android 12 replaced the first attribute with the second.
  const ruleFiles = [
    {
      attribute: "android:fullBackupContent",
      name: "backup_rules",
      xml: `<full-backup-content>${exclusion}</full-backup-content>`,
    },
    {
      attribute: "android:dataExtractionRules",
      name: "data_extraction_rules",
      xml: `<data-extraction-rules><cloud-backup>${exclusion}</cloud-backup></data-extraction-rules>`,
    },
  ];

  const writeRuleFiles = (modConfig) => {
    const xmlDirectory = path.join(
      modConfig.modRequest.platformProjectRoot,
      "app/src/main/res/xml",
    );
    mkdirSync(xmlDirectory, { recursive: true });
    for (const { name, xml } of ruleFiles)
      writeFileSync(path.join(xmlDirectory, `${name}.xml`), xml);
    return modConfig;
  };

  return withAndroidManifest(withDangerousMod(config, ["android", writeRuleFiles]), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, name } of ruleFiles) application.$[attribute] = `@xml/${name}`;
    return modConfig;
  });
};
