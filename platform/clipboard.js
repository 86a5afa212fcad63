import { setImageAsync, setStringAsync } from "expo-clipboard";
import { noteCopiedPicture } from "./copiedPicture.js";

export async function copy({ url, reference, itemId }) {
  if (url) {
    await setStringAsync(url);
    return "copiedLink";
  }
  await setImageAsync(await reference.base64());
  noteCopiedPicture(itemId);
  return "copied";
}
