import { File } from "expo-file-system";
import * as Linking from "expo-linking";
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from "expo-share-intent";
import { AppState, Platform } from "react-native";
import createTurns from "../services/createTurns.js";
import { readShare, splitShares } from "./androidShares.js";
import {
  inboxFile,
  inboxFolder,
  removeIfPresent,
  removeWhatCanGo,
  shareExtensionCopies
} from "./folders.js";

// Android can rebuild the root view, and so listen anew, while shares still wait in the inbox.
let isInboxInUse = false;
const inTurn = createTurns();

function takeExtensionCopy({ path, fileName }) {
  const copy = new File(path);
  const target = inboxFile(copy.extension);
  copy.moveSync(target);
  return { file: target.uri, name: fileName, isTemporary: true };
}

function readIosShare(json) {
  const { files } = JSON.parse(json);
  if (!files) {
    const { text, meta } = parseShareIntent(json, {});
    return [{ text: text ?? "", title: meta?.title }];
  }
  if (!files.length) throw new Error("None of the shared files could be copied");
  return files.map(takeExtensionCopy);
}

/**
 * Reports each share from the system's share sheet. It listens to the module itself, because the
 * package's hook keeps only the latest. A share waits in the module until it is asked for.
 */
export default function listenForShares({ onShare, onError }) {
  const key = getShareExtensionKey();
  const report = (incomings) => onShare({ incomings, isFromAnotherApp: true });
  if (!isInboxInUse) removeIfPresent(inboxFolder());
  isInboxInUse = true;

  function receiveOnIos({ value }) {
    try {
      report(readIosShare(value));
    } catch (error) {
      onError(error);
    }
    ShareIntentModule.clearShareIntent(key);
    // Second copies of pictures given as data, and shares that never arrived.
    removeWhatCanGo(shareExtensionCopies());
  }

  // The module has cleared these itself, and may already hold the next.
  function receiveOnAndroid({ value }) {
    for (const line of splitShares(value.text)) {
      inTurn(() => readShare(line).then(report)).catch(onError);
    }
  }

  // The module keeps a share that it failed to read, and would fail again at every foreground.
  function giveUp(error) {
    ShareIntentModule.clearShareIntent(key);
    onError(error);
  }

  function ask(url) {
    // The module crashes on such an address without a fragment, and any web page can open one.
    const isShare = url?.includes(`dataUrl=${key}`) && /#(media|file|weburl|text)$/.test(url);
    if (Platform.OS === "android") ShareIntentModule.getShareIntent("").catch(giveUp);
    else if (isShare) ShareIntentModule.getShareIntent(url).catch(giveUp);
  }

  const isIos = Platform.OS === "ios";
  const subscriptions = [
    ShareIntentModule.addListener("onChange", isIos ? receiveOnIos : receiveOnAndroid),
    ShareIntentModule.addListener("onError", onError),
    isIos
      ? Linking.addEventListener("url", ({ url }) => ask(url))
      : AppState.addEventListener("change", (state) => state === "active" && ask())
  ];
  ask(Linking.getLinkingURL());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
