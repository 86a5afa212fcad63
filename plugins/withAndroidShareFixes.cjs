// Makes MainActivity pass every share through ShareHandover.kt.
const { copyFile, mkdir, readFile } = require("node:fs/promises");
const { dirname, join } = require("node:path");
const { withDangerousMod, withMainActivity } = require("expo/config-plugins");
const { applyEdits, insertAbove } = require("./editSource.cjs");

const HANDOVER = "ShareHandover.kt";

const PARK_FIRST_SHARE = "    sharehandover.parkFirstShare(this, savedInstanceState)";

// onResume always follows, and makes platform/listenForShares.js ask.
const PARK_NEW_SHARE = `  override fun onNewIntent(intent: android.content.Intent) {
    if (intent.type != null) {
      sharehandover.parkShare(intent)
    } else {
      super.onNewIntent(intent)
    }
  }
`;

/** What the handover relies on in expo-share-intent's Kotlin, which is not edited. */
const RELIED_ON = {
  "ExpoShareIntentSingleton.kt": ["var intent: Intent?"],
  "ExpoShareIntentReactActivityLifecycleListener.kt": ["if (activity?.intent?.type != null) {"],
  "ExpoShareIntentModule.kt": [
    "handleShareIntent(ExpoShareIntentSingleton.intent!!)",
    'startsWith("text/plain")',
    '"text" to intent.getStringExtra(Intent.EXTRA_TEXT)'
  ]
};

async function checkModule(moduleRoot) {
  const folder = join(moduleRoot, "android/src/main/java/expo/modules/shareintent");
  for (const [name, lines] of Object.entries(RELIED_ON)) {
    const source = await readFile(join(folder, name), "utf8");
    const missing = lines.find((line) => !source.includes(line));
    if (missing) throw new Error(`${HANDOVER} needs "${missing}" in expo-share-intent's ${name}`);
  }
}

const withHandover = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const { platformProjectRoot, projectRoot } = mod.modRequest;
      await checkModule(
        dirname(require.resolve("expo-share-intent/package.json", { paths: [projectRoot] }))
      );
      const folder = join(platformProjectRoot, "app/src/main/java/sharehandover");
      await mkdir(folder, { recursive: true });
      await copyFile(require.resolve(`./${HANDOVER}`), join(folder, HANDOVER));
      return mod;
    }
  ]);

const withCallsInActivity = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = applyEdits(mod.modResults.contents, [
      insertAbove(/super\.onCreate\(/, "park-first-share", PARK_FIRST_SHARE),
      insertAbove(/override fun onCreate\(savedInstanceState: /, "park-new-share", PARK_NEW_SHARE)
    ]);
    return mod;
  });

module.exports = (config) => withHandover(withCallsInActivity(config));
