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
import { BackHandler, Linking, Platform } from "react-native";
import { redirectSystemPath } from "../../../app/+native-intent.js";
import { Directory, Paths, phoneRoot } from "../library/fakeFileSystem.js";
import { load } from "../library/node.js";

const { drawMeme } = load("./tests/support/drawMeme.js");
const isIos = Platform.OS === "ios";
const untilTiles = (count) =>
  waitFor(() => expect(screen.getAllByTestId("item-tile")).toHaveLength(count));

test("check 1: a photo shared from a cold start, before the intro, is saved and tagged", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
  await launchApp({ openedBy: SHARE_LINK });
  await waitFor(() =>
    expect(ShareIntentModule.getShareIntent).toHaveBeenCalledWith(isIos ? SHARE_LINK : "")
  );
  expect(redirectSystemPath({ path: SHARE_LINK, initial: true })).toBe("/");

  sharePicture({ ...(await drawMeme("cat")), name: "100% real #1.jpg" });
  expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith("memesearchShareKey");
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
  test("files that share a name are all saved, and the user's originals are left alone", async () => {
    await launchApp();
    await press("Start");
    const otherApp = new Directory(phoneRoot, "otherApp");
    const files = [];
    for (const subject of ["cat", "dog", "frog"]) {
      const { buffer } = await drawMeme(subject);
      const original = placeFile(otherApp, subject, buffer);
      const filePath =
        subject === "frog" ? original.path : placeFile(Paths.cache, "image.jpg", buffer).path;
      files.push({ contentUri: `content://provider/${subject}`, filePath, fileName: "image.jpg" });
    }
    deliverShare({ type: "file", files });
    await press("Save");

    await untilTiles(3);
    expect(strayFiles()).toEqual(["otherApp/cat", "otherApp/dog", "otherApp/frog"]);
  });
}
