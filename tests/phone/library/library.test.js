import { Image } from "expo-image";
import { openDatabaseAsync } from "expo-sqlite";
import { createVideoPlayer } from "expo-video";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { copy } from "../../../platform/clipboard.js";
import { openDevice } from "../../../platform/device.js";
import { createEvents } from "../../../services/events.js";
import { openLibrary } from "../../../services/library/openLibrary.js";
import { Directory, File, pathOf, Paths, phoneRoot, resetPhone } from "./fakeFileSystem.js";
import { held, writeResult } from "./fakeManipulator.js";
import { fs, load } from "./node.js";

jest.mock("expo-file-system", () => require("./fakeFileSystem.js"));
jest.mock("expo-file-system/legacy", () => require("./fakeFileSystem.js"));
jest.mock("expo-image-manipulator", () => require("./fakeManipulator.js"));
jest.mock("expo-clipboard", () => ({ setImageAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));
jest.mock("expo-video-thumbnails", () => ({ getThumbnailAsync: jest.fn() }));
jest.mock("expo-image", () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() }
}));
jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = require("./node.js").crypto;
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    digest: async (name, bytes) => new Uint8Array(createHash(name).update(bytes).digest()).buffer
  };
});
jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("../../../platform/lexicon", () => ({}));
jest.mock("../../../platform/network", () => ({
  isOnline: jest.fn(async () => false),
  onChange() {}
}));

const { REFUSED_CASES, SAVED_CASES } = load("./tests/support/pictureCases.js");
const { numberedPicture, videoFixture } = load("./tests/support/sampleMedia.js");
const { filesUnder } = load("./tests/support/testLibrary.js");
const openNodeDatabase = load("./tests/support/nodeDatabase.js").default;

let device;
let library;

async function launch() {
  device = await openDevice();
  library = await openLibrary({ device, events: createEvents() });
  await library.tidied;
}

beforeEach(async () => {
  resetPhone();
  jest.clearAllMocks();
  const db = openNodeDatabase();
  openDatabaseAsync.mockResolvedValue({
    getAllAsync: db.all,
    runAsync: db.run,
    execAsync: db.exec
  });
  await launch();
});
afterEach(() => expect(held.size).toBe(0));
afterAll(() => phoneRoot.delete());

function place(uri, bytes) {
  fs.writeFileSync(pathOf(uri), bytes);
  return uri;
}

const shared = (bytes) => ({
  file: place(`${Paths.cache.uri}shared.jpg`, bytes),
  isTemporary: true
});
const bytesOf = (file) => fs.readFileSync(file.path);
const everyFile = () => filesUnder(phoneRoot.path);
const filesOf = (item) =>
  [item.localPath, item.thumbPath].map((path) => `documents/library/${path}`);

test("the database is in the folder that is kept out of backups", () => {
  expect(openDatabaseAsync).toHaveBeenCalledWith(
    "library.db",
    { finalizeUnusedStatementsBeforeClosing: false },
    `${Paths.document.uri}library/`
  );
});

test.each(SAVED_CASES)("$name", async ({ make, check }) => {
  const bytes = await make();
  const { item } = await library.save(shared(bytes));
  const frames = await library.withFrames(item, async (files) => files.map(bytesOf));
  await check({ item, frames, thumbnail: bytesOf(await device.files.reference(item.thumbPath)) });
  expect(bytesOf(await device.files.reference(item.localPath))).toEqual(bytes);
  expect(everyFile()).toEqual(filesOf(item));
});

test.each(REFUSED_CASES)("%s is refused and leaves nothing", async (_, make, code, details) => {
  await expect(library.save(shared(await make()))).rejects.toMatchObject({ code, details });
  expect(everyFile()).toEqual([]);
});

test("a video's frames come from our copy, whose extension is right", async () => {
  const frame = await numberedPicture(1);
  getThumbnailAsync.mockImplementation(async () => writeResult("VideoThumbnails", frame));
  const { item } = await library.save(shared(videoFixture("five-minutes.mp4")));
  await library.withFrames(item, async (frames) => expect(frames).toHaveLength(3));

  const uri = `${Paths.document.uri}library/${item.localPath}`;
  expect(uri).toMatch(/\.mp4$/);
  expect(getThumbnailAsync.mock.calls).toEqual(
    [0, 0, 149950, 299900].map((time) => [uri, { time, quality: 1 }])
  );
  expect(everyFile()).toEqual(filesOf(item));
});

test.each([
  ["sourceLoad", { videoSource: {}, duration: 310 }, { code: "videoTooLong" }],
  ["statusChange", { error: { message: "Cannot Open" } }, { details: { format: "WebM" } }]
])("a WebM is measured by a player, which may answer with %s", async (name, event, refusal) => {
  const listeners = {};
  const player = {
    addListener: (type, listener) => (listeners[type] = listener),
    replaceAsync: async () => listeners[name](event),
    release: jest.fn()
  };
  createVideoPlayer.mockReturnValue(player);
  await expect(library.save(shared(videoFixture("too-long.webm")))).rejects.toMatchObject(refusal);
  expect(player.release).toHaveBeenCalled();
});

test("another app's content is saved, and a file that is not our copy is never deleted", async () => {
  const content = place("content://provider/a.png", await numberedPicture(1));
  const own = place(`${Paths.cache.uri}../otherApp/b.png`, await numberedPicture(2));
  const { savedIds } = await library.saveMany(
    [content, own].map((file) => ({ file, isTemporary: true }))
  );
  const saved = (await library.getItems(savedIds)).flatMap(filesOf);
  expect(everyFile()).toEqual([...saved.sort(), "otherApp/a.png", "otherApp/b.png"]);
});

test("content that comes through a pipe is saved whole", async () => {
  const bytes = await numberedPicture(1);
  const { item } = await library.save({ file: place("content://pipe/a", bytes) });
  expect(bytesOf(await device.files.reference(item.localPath))).toEqual(bytes);
});

test("a nearly full phone refuses the save and keeps no part of it", async () => {
  Paths.availableDiskSpace = 1e6;
  await expect(library.save(shared(await numberedPicture(1)))).rejects.toMatchObject({
    code: "diskFull"
  });
  expect(everyFile()).toEqual([]);
});

test("a copy for sending is in the cache, and goes with its item and cached pictures", async () => {
  const { item } = await library.save(shared(await numberedPicture(1)));
  const { reference, name } = await library.copyForSending(item);
  expect([reference.uri.startsWith(Paths.cache.uri), reference.name]).toEqual([true, name]);
  await library.deleteItems([item.id]);
  expect(everyFile()).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test("a link's page is fetched over HTTPS, and kept out of the system's cache", async () => {
  const fetch = jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("No network"));
  device.network.isOnline.mockResolvedValueOnce(true);
  await library.save({ text: "http://memes.example/1" });
  expect(fetch.mock.calls).toMatchObject([
    ["https://memes.example/1", { credentials: "omit", headers: { "Cache-Control": "no-store" } }]
  ]);
});

test("a launch clears what the last one left, but not a share that is waiting", async () => {
  const { item } = await library.save(shared(await numberedPicture(1)));
  await library.copyForSending(item);
  writeResult("ImageManipulator", "left by a kill");
  shared("waiting");
  await launch();
  expect(everyFile()).toEqual(["cache/shared.jpg", ...filesOf(item)]);
});

test("an export survives erasing everything, and imports again", async () => {
  const { item } = await library.save(shared(await numberedPicture(1)));
  const { reference } = await library.exportArchive();
  const backup = place("content://provider/backup.zip", bytesOf(reference));
  new File(Paths.appleSharedContainers["group.example"], "left.jpg").create();
  new Directory(Paths.cache, "other").create();

  await library.eraseEverything();
  expect([everyFile(), Paths.cache.list()]).toEqual([["otherApp/backup.zip"], []]);

  const { savedIds } = await library.importArchive(backup);
  expect(await library.getItems(savedIds)).toMatchObject([{ fingerprint: item.fingerprint }]);
});

test("the clipboard's copy of a picture goes with its item, and not with another", async () => {
  const { item: copied } = await library.save(shared(await numberedPicture(1)));
  const { item: other } = await library.save(shared(await numberedPicture(2)));
  await copy(await library.copyForSending(copied, { asStill: true }));
  const clipboard = new Directory(Paths.cache, ".clipboard");
  clipboard.create();
  place(`${clipboard.uri}copied_image.png`, "pixels");

  await library.deleteItems([other.id]);
  expect(clipboard.list()).toHaveLength(1);
  await library.deleteItems([copied.id]);
  expect(filesUnder(Paths.cache.path)).toEqual([]);
});
