import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import * as Linking from "expo-linking";
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from "expo-share-intent";
import { AppState, Platform } from "react-native";
import { removeIfPresent } from "./folders";

const inbox = () => new Directory(Paths.cache, "incoming");

// The module names its copies after the originals, so the next "image.jpg" would overwrite this one.
function takeCopy(copy, name) {
  inbox().create({ idempotent: true });
  const target = new File(inbox(), `${randomUUID()}${copy.extension}`);
  copy.moveSync(target);
  return { file: target.uri, name, isTemporary: true };
}

function fromIosFile({ path, fileName, thumbnail }) {
  if (thumbnail) removeIfPresent(new File(thumbnail));
  return takeCopy(new File(path), fileName);
}

// `filePath` can be the user's own file, or one copy that several files of the same name overwrote.
function fromAndroidFile({ contentUri, filePath, fileName }, _, files) {
  const copy = filePath && new File(Paths.cache, filePath.split("/").pop());
  const isOurCopy = copy && decodeURIComponent(copy.uri) === `file://${filePath}`;
  const isContested = files.filter((other) => other.filePath === filePath).length > 1;
  if (isOurCopy && !isContested) return takeCopy(copy, fileName);
  if (isOurCopy) removeIfPresent(copy);
  return { file: contentUri, name: fileName };
}

function readIncomings(value) {
  const { files } = typeof value === "string" ? JSON.parse(value) : value;
  if (!files) {
    const { text, meta } = parseShareIntent(value, {});
    return [{ text: text ?? "", title: meta?.title }];
  }
  return Platform.OS === "ios"
    ? files.map(fromIosFile)
    : files.filter((file) => file.contentUri).map(fromAndroidFile);
}

/**
 * Reports each share from the system's share sheet. It listens to the module itself, because the
 * package's hook drops the content address and the video thumbnail's path.
 */
export default function listenForShares({ onShare, onError }) {
  const key = getShareExtensionKey();
  removeIfPresent(inbox());

  function receive({ value }) {
    ShareIntentModule.clearShareIntent(key);
    try {
      onShare({ incomings: readIncomings(value), isFromAnotherApp: true });
    } catch (error) {
      onError(error);
    }
  }

  function ask(url) {
    if (Platform.OS === "android") ShareIntentModule.getShareIntent("").catch(onError);
    else if (url?.includes(`dataUrl=${key}`)) ShareIntentModule.getShareIntent(url).catch(onError);
  }

  const subscriptions = [
    ShareIntentModule.addListener("onChange", receive),
    ShareIntentModule.addListener("onError", onError),
    Platform.OS === "ios"
      ? Linking.addEventListener("url", ({ url }) => ask(url))
      : AppState.addEventListener("change", (state) => state === "active" && ask())
  ];
  ask(Linking.getLinkingURL());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
