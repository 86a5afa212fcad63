// The whole app as a phone runs it, with its native modules replaced and Node's device under it.
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";

import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";
import { openDevice } from "../../../platform/device";
import { createTagQueue } from "../../../services/tagging/createTagQueue.js";
import { File, pathOf, Paths, phoneRoot, resetPhone } from "../library/fakeFileSystem.js";
import { fs, load, path } from "../library/node.js";

jest.mock("../../../platform/device", () => ({ openDevice: jest.fn() }));
jest.mock("../../../services/tagging/createTagQueue.js", () => ({
  createTagQueue: jest.fn(
    jest.requireActual("../../../services/tagging/createTagQueue.js").createTagQueue
  )
}));
// Each test is a new launch, though all run in one JavaScript runtime.
jest.mock("../../../store/openOnce", () => jest.requireActual("../../../store/openStore"));
jest.mock("expo-file-system", () => require("../library/fakeFileSystem.js"));
jest.mock("expo-crypto", () => require("../library/node.js").crypto);
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: { expoConfig: require("../../../app.json").expo }
}));
jest.mock("expo-font", () => ({ useFonts: () => [true] }));
jest.mock("expo-image", () => ({ Image: "Image" }));
jest.mock("expo-video", () => ({}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-clipboard", () => ({ setImageAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-media-library", () => ({ requestPermissionsAsync: jest.fn() }));
jest.mock("react-native-share", () => ({ isPackageInstalled: jest.fn(), shareSingle: jest.fn() }));
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("@react-native-vector-icons/material-design-icons", () => ({
  MaterialDesignIcons: "Icon"
}));
jest.mock("expo-share-intent/build/ExpoShareIntentModule", () => ({
  addListener: jest.fn(() => ({ remove() {} })),
  getShareIntent: jest.fn(async () => {}),
  clearShareIntent: jest.fn()
}));

process.env.EXPO_ROUTER_IMPORT_MODE = "sync";

const { openNodeDevice } = load("./tests/support/nodeDevice.js");
const { startServer } = load("./tests/support/startServer.js");

const lexicon = load("./lexicon/nodeLexicon.js").default;

// The app never quits, so its timers are cleared for it.
const timers = [];
const startTimer = setTimeout;
globalThis.setTimeout = (...timer) => timers[timers.push(startTimer(...timer)) - 1];

configure({ asyncUtilTimeout: 20_000 });

export const press = async (text) => fireEvent.press(await screen.findByText(text));

export const SHARE_LINK = "memesearch://dataUrl=memesearchShareKey#media";

// The router's testing library has replaced expo-linking with a plain object.
export const linking = Object.assign(require("expo-linking"), {
  canOpenURL: jest.fn(),
  openURL: jest.fn()
});

let server;
let device;

beforeAll(async () => {
  server = await startServer({ standIn: true });
});
beforeEach(() => {
  jest.clearAllMocks();
  resetPhone();
});
afterEach(async () => {
  await createTagQueue.mock.results[0].value.stop();
  await device.close();
});
afterAll(async () => {
  phoneRoot.delete();
  await server.close();
  timers.forEach(clearTimeout);
});

/** Node's files, reached by address as a phone's are. */
function withAddresses(files) {
  const addressed = (name) => (blob) => Object.assign(blob, { uri: `file:///library/${name}` });
  return {
    ...files,
    withIncoming: (uri, ...rest) => files.withIncoming(pathOf(uri), ...rest),
    discard: (uri) => files.discard(pathOf(uri)),
    reference: (name) => files.reference(name).then(addressed(name)),
    lend: (name, copyName) => files.lend(name, copyName).then(addressed(copyName))
  };
}

export async function launchApp({ openedBy = null } = {}) {
  device = await openNodeDevice({ backendUrl: server.url, lexicon });
  openDevice.mockResolvedValue({ ...device, files: withAddresses(device.files) });
  Object.assign(linking, { getLinkingURL: () => openedBy });
  // Not renderRouter, whose fake timers would stall the real database and backend.
  render(<ExpoRoot context={getMockContext("./app")} location="/" />);
  // The database and the backend answer in their own time, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await screen.findByText("Start");
}

export function placeFile(folder, name, bytes) {
  const file = new File(folder, name);
  file.write(bytes);
  return file;
}

/** Hands the app a share as the module's Swift does, or as plugins/ShareHandover.kt does. */
export function deliverShare(value) {
  const [, onChange] = ShareIntentModule.addListener.mock.calls.findLast(
    ([name]) => name === "onChange"
  );
  const json = JSON.stringify(value);
  act(() => onChange({ value: Platform.OS === "ios" ? json : { text: `\n${json}` } }));
}

let sharedCount = 0;

/** Shares a picture from the iOS extension's folder, or from another Android app. */
export function sharePicture({ name, mimeType, buffer }) {
  if (Platform.OS === "ios") {
    const copy = placeFile(Paths.appleSharedContainers["group.example"], name, buffer);
    return deliverShare({
      type: "media",
      files: [{ path: copy.uri, fileName: name, mimeType, thumbnail: null }]
    });
  }
  const address = `content://provider/${++sharedCount}`;
  new File(address).write(buffer);
  return deliverShare({ type: mimeType, addresses: [address] });
}

export const strayFiles = () =>
  fs
    .readdirSync(phoneRoot.path, { recursive: true })
    .filter((name) => !name.startsWith("otherApp"))
    .filter((name) => fs.statSync(path.join(phoneRoot.path, name)).isFile());

export const backendUrl = () => server.url;
