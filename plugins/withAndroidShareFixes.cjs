// Makes every share on Android wait in expo-share-intent until platform/listenForShares.js asks.
const { withMainActivity } = require("expo/config-plugins");
const { applyEdits, insertAbove } = require("./editSource.cjs");

// The intent is copied, because the module may still be holding the original for us.
const FORGET_OLD_SHARE = `    // Android hands the first intent back after a restore or a launch from Recents.
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (isFromRecents || savedInstanceState != null)) {
      setIntent(android.content.Intent(intent).setType(null))
    }`;

// Left to itself the module copies on the main thread, where a throw is fatal, and reports the share
// whether or not anything listens. onResume always follows, and makes the app ask.
const PARK_NEW_SHARE = `  override fun onNewIntent(intent: android.content.Intent) {
    if (intent.type != null) {
      expo.modules.shareintent.ExpoShareIntentSingleton.intent = intent
    } else {
      super.onNewIntent(intent)
    }
  }
`;

const editActivity = (source) =>
  applyEdits(source, [
    insertAbove(/super\.onCreate\(/, "forget-old-share", FORGET_OLD_SHARE),
    insertAbove(/override fun onCreate\(savedInstanceState: /, "park-new-share", PARK_NEW_SHARE)
  ]);

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = editActivity(mod.modResults.contents);
    return mod;
  });
