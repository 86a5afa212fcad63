import { backendUrl, deliverShare, launchApp, press, linking, sharePicture } from "./launchApp.js";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import DirectShare from "react-native-share";
import { load } from "../library/node.js";

const { drawGif } = load("./tests/support/drawMeme.js");
const isIos = Platform.OS === "ios";
const A_GIF = expect.stringMatching(/^file:.*\.gif$/);

async function openSaved(share) {
  await launchApp();
  await press("Start");
  await share();
  await press("Save");
  fireEvent.press(await screen.findByTestId("item-tile"));
}

const openGif = () => openSaved(async () => sharePicture(await drawGif("cat", "dog")));

test("check 8: without the messaging app, Quick send opens the system share sheet", async () => {
  DirectShare.isPackageInstalled.mockResolvedValue({ isInstalled: false });
  await openGif();
  await press("Quick send");
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(A_GIF, { mimeType: "image/gif" }));
  expect(DirectShare.shareSingle).not.toHaveBeenCalled();
});

test("with the messaging app, Android sends a GIF straight to it and iOS through the sheet", async () => {
  DirectShare.isPackageInstalled.mockResolvedValue({ isInstalled: true });
  await openGif();
  await press("Quick send");
  await waitFor(() => expect(isIos ? shareAsync : DirectShare.shareSingle).toHaveBeenCalled());
  expect(DirectShare.shareSingle.mock.calls).toEqual(
    isIos ? [] : [[{ social: "whatsapp", url: A_GIF, type: "image/gif" }]]
  );
});

test("a link goes to the messaging app, the share sheet or the clipboard as its address", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  const url = `${backendUrl()}/post?a=1&b=2`;
  await openSaved(() =>
    deliverShare(
      isIos ? { type: "weburl", weburls: [{ url, meta: "{}" }] } : { text: `See ${url}` }
    )
  );

  linking.canOpenURL.mockResolvedValue(true);
  await press("Quick send");
  await waitFor(() =>
    expect(linking.openURL).toHaveBeenCalledWith(`whatsapp://send?text=${encodeURIComponent(url)}`)
  );

  linking.canOpenURL.mockResolvedValue(false);
  await press("Quick send");
  await waitFor(() => expect(share).toHaveBeenCalledWith(isIos ? { url } : { message: url }));

  await press("Copy");
  await screen.findByText("Link copied");
  expect(setStringAsync).toHaveBeenCalledWith(url);
});
