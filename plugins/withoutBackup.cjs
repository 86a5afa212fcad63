// Keeps the library on the device: out of iCloud, Android's cloud backup and its device transfer.
const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod
} = require("expo/config-plugins");
const { libraryFolder } = require("../constants/storage.json");
const { insertAbove } = require("./editSource.cjs");

// Excluding a folder excludes all that is ever put in it. Shares pass through the app group's.
const EXCLUDE_FROM_ICLOUD = `    var libraryFolder = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("${libraryFolder}", isDirectory: true)
    try? FileManager.default.createDirectory(at: libraryFolder, withIntermediateDirectories: true)
    var libraryValues = URLResourceValues()
    libraryValues.isExcludedFromBackup = true
    try? libraryFolder.setResourceValues(libraryValues)
    if let groupName = Bundle.main.object(forInfoDictionaryKey: "AppGroupIdentifier") as? String,
      var groupFolder = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: groupName)
    {
      try? groupFolder.setResourceValues(libraryValues)
    }`;

const RULES_NAME = "no_backup_rules";
const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

// From Android 12, allowBackup="false" no longer stops a transfer to a new phone. These rules do.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const withoutICloud = (config) =>
  withAppDelegate(config, (mod) => {
    // This throws if Expo's template changes, which is better than a library in iCloud.
    const anchor = /let delegate = ReactNativeDelegate\(\)/;
    const edit = insertAbove(anchor, "without-backup", EXCLUDE_FROM_ICLOUD);
    mod.modResults.contents = edit(mod.modResults.contents);
    return mod;
  });

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:allowBackup": "false",
      "android:dataExtractionRules": `@xml/${RULES_NAME}`
    });
    return mod;
  });

const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    }
  ]);

module.exports = (config) => withRulesFile(withRulesInManifest(withoutICloud(config)));
