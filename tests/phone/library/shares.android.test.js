import { ShareIntentModule } from "expo-share-intent";
import app from "../../../app.json";
import listenForShares from "../../../platform/listenForShares.js";
import { MAX_FILE_BYTES } from "../../../services/media/examine.js";
import { File, pathOf, Paths, phoneRoot, resetPhone } from "./fakeFileSystem.js";
import { fs, load } from "./node.js";

jest.mock("expo-file-system", () => require("./fakeFileSystem.js"));
jest.mock("expo-file-system/legacy", () => require("./fakeFileSystem.js"));
jest.mock("expo-crypto", () => require("./node.js").crypto);
jest.mock("expo-image", () => ({}));
jest.mock("expo-linking", () => ({ getLinkingURL: () => null }));
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: { expoConfig: require("../../../app.json").expo }
}));
jest.mock("expo-share-intent/build/ExpoShareIntentModule", () => ({
  addListener: jest.fn(() => ({ remove() {} })),
  getShareIntent: jest.fn(async () => {})
}));

const { filesUnder } = load("./tests/support/testLibrary.js");
const OURS = app.expo.android.package;

let heard;

beforeEach(() => {
  jest.clearAllMocks();
  resetPhone();
  heard = [];
  listenForShares({
    onShare: ({ incomings }) => heard.push(incomings),
    onError: (error) => heard.push(error)
  });
});
afterAll(() => phoneRoot.delete());

/** One event from the module, with a line for each share, as plugins/ShareHandover.kt writes. */
function deliver(...shares) {
  const lines = shares.map((share) => (typeof share === "string" ? share : JSON.stringify(share)));
  const [, onChange] = ShareIntentModule.addListener.mock.calls[0];
  onChange({ value: { type: "text", text: `\n${lines.join("\n")}`, meta: { title: null } } });
}

const settled = () => new Promise((resolve) => setTimeout(resolve, 0));

async function share(...addresses) {
  deliver({ type: "video/*", text: "", title: "", addresses });
  await settled();
  return heard.at(-1);
}

function place(address, content) {
  new File(address).write(content);
  return address;
}

const contentOf = ({ file }) => fs.readFileSync(pathOf(file), "utf8");
const copies = () => filesUnder(Paths.cache.path);

test.each([
  ["the Files app", "content://com.android.externalstorage.documents/primary%3Acat.mp4"],
  ["a provider that streams through a pipe", "content://pipe/cat.mp4"],
  ["shared storage", "file:///storage/100%25%20cat.mp4"]
])("a video from %s is copied at once, and its original is left", async (_, address) => {
  const [incoming] = await share(place(address, "video"));
  expect(incoming).toMatchObject({ name: expect.stringMatching(/cat\.mp4$/), isTemporary: true });
  expect(contentOf({ file: address })).toBe("video");
  place(address, "the sender's next");
  expect(contentOf(incoming)).toBe("video");
});

test("shares that waited together, or come during a copy, all arrive in order", async () => {
  const [first, second] = ["a", "b"].map((name) => place(`content://provider/${name}`, name));
  deliver({ addresses: [first, second] }, { type: "text/plain", text: "One\nhttps://a.example" });
  deliver({ addresses: [second] });
  await settled();
  expect(heard.map((each) => each.map((one) => one.text ?? contentOf(one)))).toEqual([
    ["a", "b"],
    ["One\nhttps://a.example"],
    ["b"]
  ]);
});

test("an address of our own is refused, and the rest of the share is kept", async () => {
  const secret = place(`${Paths.document.uri}secret.jpg`, "private");
  place("content://provider/secret.jpg", "private");
  const forbidden = [
    secret,
    pathOf(secret),
    "file:///storage/../documents/secret.jpg",
    "file:///storage/%2e%2e/documents/secret.jpg",
    "file:///storage/..%2Fdocuments/secret.jpg",
    `content://${OURS}.FileSystemFileProvider/secret.jpg`,
    `content://0@${OURS}.SharingFileProvider/secret.jpg`,
    `content://x%2F@${OURS}.SharingFileProvider/secret.jpg`,
    `content://${OURS.replaceAll(".", "%2E")}.rnshare.fileprovider/secret.jpg`,
    "content://provider%/secret.jpg",
    "asset:///secret.jpg"
  ];
  const incomings = await share(...forbidden, place("content://provider/cat.jpg", "cat"));
  expect(contentOf(incomings.pop())).toBe("cat");
  expect(incomings).toEqual(forbidden.map(() => ({ name: "secret.jpg" })));
  expect(copies()).toHaveLength(1);
});

test("a file that is too large, gone or denied is not copied, and is left for saving to refuse", async () => {
  const [huge, gone] = [place("content://provider/huge", ""), "content://provider/gone"];
  fs.truncateSync(pathOf(huge), MAX_FILE_BYTES + 1);
  expect(await share(huge, gone, "file:///storage/denied.jpg")).toEqual([
    { file: huge, name: "huge" },
    { file: gone, name: "gone" },
    { name: "denied.jpg" }
  ]);
  expect(copies()).toEqual([]);
});

test.each([
  ["text/plain", "https://a.example", true, "text"],
  ["text/plain", "A caption", true, "file"],
  ["image/png", "https://a.example", true, "file"],
  ["image/png", "https://a.example", false, "text"],
  ["text/html", "https://a.example", false, "text"]
])("%s with %j (and a file: %s) gives the %s", async (type, text, hasFile, kept) => {
  deliver({ type, text, addresses: hasFile ? [place("content://provider/a", "a")] : [] });
  await settled();
  expect(heard).toEqual([[expect.objectContaining({ [kept]: expect.any(String) })]]);
});

test("a line that makes no sense is reported, and the next is still read", async () => {
  deliver("not JSON", { text: "https://a.example", title: "A page" });
  await settled();
  expect(heard).toEqual([expect.any(Error), [{ text: "https://a.example", title: "A page" }]]);
});
