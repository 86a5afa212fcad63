import * as Linking from "expo-linking";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import DirectShare from "react-native-share";
import { MESSENGER } from "../constants/messenger.js";

/** Opens the system share sheet with `{ url }` or `{ reference, mimeType }`. */
export async function share({ url, reference, mimeType }) {
  if (url) {
    const { action } = await Share.share(Platform.OS === "ios" ? { url } : { message: url });
    return action === Share.dismissedAction ? "cancelled" : "sent";
  }
  await shareAsync(reference.uri, { mimeType });
  return "sent";
}

async function openInMessenger({ url, reference, mimeType }) {
  if (url) {
    const address = MESSENGER.textUrl(url);
    if (!(await Linking.canOpenURL(address))) return false;
    await Linking.openURL(address);
    return true;
  }
  // On iOS the direct route turns GIFs into JPEGs. On Android it opens the store for a missing app.
  if (Platform.OS !== "android") return false;
  const { isInstalled } = await DirectShare.isPackageInstalled(MESSENGER.androidPackage);
  if (!isInstalled) return false;
  await DirectShare.shareSingle({ social: MESSENGER.social, url: reference.uri, type: mimeType });
  return true;
}

export async function shareToMessenger(outgoing) {
  return (await openInMessenger(outgoing)) ? "sent" : share(outgoing);
}

export const handOverFile = share;
