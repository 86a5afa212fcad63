import * as Linking from "expo-linking";
import { ShareIntentModule } from "expo-share-intent";
import listenForShares from "../../../platform/listenForShares.js";
import { phoneRoot } from "./fakeFileSystem.js";

jest.mock("expo-file-system", () => require("./fakeFileSystem.js"));
jest.mock("expo-image", () => ({}));
jest.mock("expo-linking", () => ({ getLinkingURL: () => null, addEventListener: jest.fn() }));
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: { expoConfig: require("../../../app.json").expo }
}));
jest.mock("expo-share-intent/build/ExpoShareIntentModule", () => ({
  addListener: jest.fn(),
  getShareIntent: jest.fn(async () => {})
}));

afterAll(() => phoneRoot.delete());

test("only an address such as the extension makes reaches the module", () => {
  listenForShares({ onShare() {}, onError() {} });
  const [, onUrl] = Linking.addEventListener.mock.lastCall;
  const address = "memesearch://dataUrl=memesearchShareKey?nonce=1";
  const shares = ["media", "file", "weburl", "text"].map((kind) => `${address}#${kind}`);
  for (const url of [address, `${address}#other`, "memesearch://a#text", ...shares]) onUrl({ url });
  expect(ShareIntentModule.getShareIntent.mock.calls.flat()).toEqual(shares);
});
