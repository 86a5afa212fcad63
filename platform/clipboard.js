import { setImageAsync, setStringAsync } from "expo-clipboard";

export async function copy({ url, reference }) {
  await (url ? setStringAsync(url) : setImageAsync(await reference.base64()));
  return url ? "copiedLink" : "copied";
}
