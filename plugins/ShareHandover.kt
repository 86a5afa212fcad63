// Copied into the Android project by withAndroidShareFixes.cjs.
//
// expo-share-intent guesses a path for each shared file, copies it and probes it, and any failure
// loses the whole share. Text it passes on untouched. So each share reaches it as a line of JSON,
// and platform/androidShares.js reads the files, trusting nothing in that line.
package sharehandover

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle
import expo.modules.shareintent.ExpoShareIntentSingleton
import org.json.JSONArray
import org.json.JSONObject

private const val IS_DESCRIBED = "sharehandover.IS_DESCRIBED"

@Suppress("DEPRECATION")
private fun describe(share: Intent): String {
  val extras: Bundle = share.extras ?: Bundle()
  val text: String = extras.getCharSequence(Intent.EXTRA_TEXT)?.toString() ?: ""
  // When the app was opened inside the sender's task, the module sends our intent round again.
  if (extras.getBoolean(IS_DESCRIBED)) return text

  val streams: Any? = extras.get(Intent.EXTRA_STREAM)
  val uris: List<Any?> = if (streams is List<*>) streams else listOf(streams)
  val addresses = JSONArray()
  for (uri in uris) {
    if (uri is Uri) addresses.put(uri.toString())
  }
  return JSONObject()
    .put("type", share.type ?: "")
    .put("text", text)
    .put("title", extras.getCharSequence(Intent.EXTRA_TITLE)?.toString() ?: "")
    .put("addresses", addresses)
    .toString()
}

/** Leaves the share in the module, after any that wait there, until the app asks. */
fun parkShare(share: Intent) {
  // Reading the extras throws if they hold a class that only the sender has.
  val line: String = try { describe(share) } catch (error: RuntimeException) { "{}" }
  val waiting: String = ExpoShareIntentSingleton.intent?.getStringExtra(Intent.EXTRA_TEXT) ?: ""
  // A copy keeps the clip data and flags, which carry the permission to read the files.
  val parked = Intent(share)
  parked.setAction(Intent.ACTION_SEND)
  parked.setType("text/plain")
  parked.replaceExtras(Bundle())
  parked.putExtra(IS_DESCRIBED, true)
  parked.putExtra(Intent.EXTRA_TEXT, waiting + "\n" + line)
  ExpoShareIntentSingleton.intent = parked
}

/** Parks the share that opened the app, and hides it from the module, which ignores a typeless intent. */
fun parkFirstShare(activity: Activity, savedState: Bundle?) {
  val first: Intent = activity.intent ?: return
  if (first.type == null) return
  // Android hands the first intent back after a restore or a launch from Recents.
  val isFromRecents = (first.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
  if (savedState == null && !isFromRecents) parkShare(first)
  activity.setIntent(Intent(first).setType(null))
}
