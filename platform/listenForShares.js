import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import * as Linking from "expo-linking";
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from "expo-share-intent";
import { AppState, Platform } from "react-native";
import { removeIfPresent, removeWhatCanGo, shareExtensionCopies } from "./folders";

const inbox = () => new Directory(Paths.cache, "incoming");

// Android can rebuild the root view, and so listen anew, while shares still wait in the inbox.
let isInboxInUse = false;

// The module names its copies after the originals, so the next "image.jpg" would overwrite this one.
function takeCopy(copy, name) {
  inbox().create({ idempotent: true });
  const target = new File(inbox(), `${randomUUID()}${copy.extension}`);
  copy.moveSync(target);
  return { file: target.uri, name, isTemporary: true };
}

const fromIosFile = ({ path, fileName }) => takeCopy(new File(path), fileName);

/** The iOS extension's second copies of pictures given as data, and its shares that never arrived. */
const removeExtensionLeftovers = () => removeWhatCanGo(shareExtensionCopies());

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
  if (!files.length) throw new Error("None of the shared files could be copied");
  return Platform.OS === "ios"
    ? files.map(fromIosFile)
    : files.filter((file) => file.contentUri).map(fromAndroidFile);
}

/**
 * Reports each share from the system's share sheet. It listens to the module itself, because the
 * package's hook drops the content address. On Android a share waits in the module until it is
 * asked for: see plugins/withAndroidShareFixes.cjs.
 */
export default function listenForShares({ onShare, onError }) {
  const key = getShareExtensionKey();
  if (!isInboxInUse) removeIfPresent(inbox());
  isInboxInUse = true;

  function receive({ value }) {
    try {
      onShare({ incomings: readIncomings(value), isFromAnotherApp: true });
    } catch (error) {
      onError(error);
    }
    // Android's module has cleared this share itself, and may already hold the next.
    if (Platform.OS !== "ios") return;
    ShareIntentModule.clearShareIntent(key);
    removeExtensionLeftovers();
  }

  // The module keeps a share that it failed to read, and would fail again at every foreground.
  function giveUp(error) {
    ShareIntentModule.clearShareIntent(key);
    onError(error);
  }

  function ask(url) {
    if (Platform.OS === "android") ShareIntentModule.getShareIntent("").catch(giveUp);
    else if (url?.includes(`dataUrl=${key}`)) ShareIntentModule.getShareIntent(url).catch(giveUp);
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
