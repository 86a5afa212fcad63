import Constants from "expo-constants";
import { File } from "expo-file-system";
import { findLink } from "../services/links/urls.js";
import { MAX_FILE_BYTES } from "../services/media/examine.js";
import { copyContent } from "./files.js";
import { inboxFile, removeIfPresent } from "./folders.js";

// Reads what plugins/ShareHandover.kt says of a share. Any app can put anything there.

/** Shared storage has no symbolic links, so a path that starts in it and never climbs stays in it. */
const isInSharedStorage = (path) =>
  /^file:\/\/\/(storage|sdcard)\//.test(path) && !path.split("/").includes("..");

/** We can open our own files and providers, so a sender that cannot must not be able to name them. */
function mayRead(file) {
  const [scheme, , authority] = file.uri.split("/");
  return scheme === "content:"
    ? !decodeURIComponent(authority).includes(Constants.expoConfig.android.package)
    : isInSharedStorage(decodeURIComponent(file.uri)) && file.exists;
}

function openAddress(address) {
  try {
    const file = new File(address);
    return mayRead(file) ? { file, name: file.name } : null;
  } catch {
    return null;
  }
}

/** Copies at once, because a sender may remove or reuse its file while the Save sheet waits. */
async function takeFile(address) {
  const { file, name } = openAddress(address) ?? {};
  // With no file it is refused like any other entry, and the rest are saved.
  if (!file) return { name: String(address).split("/").pop() };
  const copy = inboxFile();
  try {
    if (file.size > MAX_FILE_BYTES) return { file: file.uri, name };
    await copyContent(file, copy);
    return { file: copy.uri, name, isTemporary: true };
  } catch {
    // Saving tries the original again, and says what is wrong with it.
    removeIfPresent(copy);
    return { file: file.uri, name };
  }
}

/** One line for each share that was waiting. */
export const splitShares = (text) => text.split("\n").filter(Boolean);

export async function readShare(line) {
  const { type = "", text = "", title, addresses = [] } = JSON.parse(line);
  // A browser may send a picture of the page with its link.
  const isLink = type.startsWith("text/") && findLink(text);
  if (isLink || !addresses.length) return [{ text: String(text), title: String(title ?? "") }];
  const incomings = [];
  for (const address of addresses) incomings.push(await takeFile(address));
  return incomings;
}
