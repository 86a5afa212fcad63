import {
  deliverShare,
  launchApp,
  press,
  placeFile,
  SHARE_LINK,
  sharePicture,
  strayFiles
} from "./launchApp.js";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { requestPermissionsAsync } from "expo-media-library";
import { ShareIntentModule } from "expo-share-intent";
import { AppState, BackHandler, Linking, Platform } from "react-native";
import { redirectSystemPath } from "../../../app/+native-intent.js";
import { Directory, Paths } from "../library/fakeFileSystem.js";
import { load } from "../library/node.js";

const { drawMeme } = load("./tests/support/drawMeme.js");
const SHARE_KEY = "memesearchShareKey";
const FAILURE = "Something went wrong. Try again.";
const isIos = Platform.OS === "ios";
const untilTiles = (count) =>
  waitFor(() => expect(screen.getAllByTestId("item-tile")).toHaveLength(count));

test("check 1: a photo shared from a cold start, before the intro, is saved and tagged", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
  const inbox = new Directory(Paths.cache, "incoming");
  inbox.create();
  placeFile(inbox, "from-the-last-run.jpg", "old");
  await launchApp({ openedBy: SHARE_LINK });
  await waitFor(() =>
    expect(ShareIntentModule.getShareIntent).toHaveBeenCalledWith(isIos ? SHARE_LINK : "")
  );
  expect(redirectSystemPath({ path: SHARE_LINK, initial: true })).toBe("/");

  sharePicture({ ...(await drawMeme("cat")), name: "100% real #1.jpg" });
  expect(ShareIntentModule.clearShareIntent.mock.calls).toEqual(isIos ? [[SHARE_KEY]] : []);
  await screen.findByTestId("incoming-preview");
  await press("Save");
  await screen.findByText("Saved");
  expect(strayFiles()).toEqual([]);
  await waitFor(() => expect(exitApp).toHaveBeenCalledTimes(isIos ? 0 : 1));

  await press("Start");
  fireEvent.press(await screen.findByTestId("item-tile"));
  expect(await screen.findAllByTestId("tag-chip")).toHaveLength(5);
});

test("a second share of the same name does not replace the first, and Cancel leaves no copy", async () => {
  await launchApp();
  await press("Start");
  for (const subject of ["cat", "dog", "frog"])
    sharePicture({ ...(await drawMeme(subject)), name: "image.jpg" });

  for (const count of [1, 2]) {
    await press("Save");
    await untilTiles(count);
    await screen.findByTestId("incoming-preview");
  }
  await press("Cancel");
  await waitFor(() => expect(strayFiles()).toEqual([]));
});

test("a waiting share survives the root view being rebuilt", async () => {
  await launchApp();
  await press("Start");
  sharePicture({ ...(await drawMeme("cat")), name: "image.jpg" });
  // Loaded late: an import would copy expo-linking before launchApp has completed its mock.
  const listenForShares = require("../../../platform/listenForShares").default;
  const stopListening = listenForShares({ onShare() {}, onError() {} });
  stopListening();

  await press("Save");
  await untilTiles(1);
});

test("a share that the module cannot read is reported, and cleared so that it fails once", async () => {
  ShareIntentModule.getShareIntent.mockRejectedValueOnce(new Error("NullPointerException"));
  await launchApp({ openedBy: SHARE_LINK });
  expect(await screen.findByText(FAILURE)).toBeOnTheScreen();
  expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith(SHARE_KEY);
});

test("text without a link is refused", async () => {
  await launchApp();
  await press("Start");
  deliverShare({ type: "text", text: "just words" });
  expect(await screen.findByText("This type can't be saved")).toBeVisible();
});

test("the picker is asked for original bytes, and its copies are removed", async () => {
  const { uri } = placeFile(Paths.cache, "picked.jpg", (await drawMeme("pizza")).buffer);
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName: "pizza.jpg" }] });
  await launchApp();
  await press("Start");
  await press("Import from photos");

  await untilTiles(1);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: "current"
    })
  );
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  await waitFor(() => expect(strayFiles()).toEqual([]));
});

if (isIos) {
  test("a share whose files could not be copied is reported", async () => {
    await launchApp();
    await press("Start");
    deliverShare({ type: "media", files: [] });
    expect(await screen.findByText(FAILURE)).toBeOnTheScreen();
  });

  test("the extension's leftovers are removed, and the system's files beside them stay", async () => {
    await launchApp();
    await press("Start");
    const group = Paths.appleSharedContainers["group.example"];
    const preferences = new Directory(group, "Library");
    preferences.create();
    placeFile(preferences, "group.plist", "settings");
    placeFile(group, ".metadata.plist", "system");
    const picture = await drawMeme("cat");
    placeFile(group, "screenshot_1.png", picture.buffer);
    sharePicture({ ...picture, name: "image.jpg" });
    await press("Save");

    await untilTiles(1);
    await waitFor(() =>
      expect(strayFiles().sort()).toEqual(["shared/.metadata.plist", "shared/Library/group.plist"])
    );
  });

  test("a denied permission is explained, with a way to the system's settings", async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    await launchApp();
    await press("Start");
    await press("Import from photos");
    await press("Open settings");
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });
} else {
  test("a share that came while the app was away is asked for on its return", async () => {
    await launchApp();
    await press("Start");
    ShareIntentModule.getShareIntent.mockClear();
    const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === "change");
    for (const [state, asks] of [
      ["background", 0],
      ["active", 1]
    ]) {
      listeners.forEach(([, listener]) => listener(state));
      expect(ShareIntentModule.getShareIntent).toHaveBeenCalledTimes(asks);
    }
  });
}
