import { getShareExtensionKey } from "expo-share-intent";

/** iOS delivers a share as a link to the app. It opens the Save sheet, and is not a route. */
export function redirectSystemPath({ path, initial }) {
  if (!path.includes(`dataUrl=${getShareExtensionKey()}`)) return path;
  return initial ? "/" : null;
}
