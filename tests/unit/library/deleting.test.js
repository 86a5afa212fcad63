import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { indexItem } from "../../../services/search/searchIndex.js";
import { insertItems } from "../../support/searchLibrary.js";
import { temporaryFolder } from "../../support/temporaryFolder.js";
import { filesUnder, numbered, openTestLibrary } from "../../support/testLibrary.js";

async function openOnDisk(t, overrides) {
  const directory = await temporaryFolder(t);
  const opened = await openTestLibrary(t, { directory, ...overrides });
  function foundOnDisk(words) {
    const contents = filesUnder(directory).map((path) => readFileSync(join(directory, path)));
    return words.filter((word) => contents.some((bytes) => bytes.includes(word)));
  }
  return { ...opened, foundOnDisk };
}

test("deleting leaves none of an item's words, files or copies on the disk", async (t) => {
  const { device, library, add, tagAsAi, storedFiles, foundOnDisk } = await openOnDisk(t);
  const forget = t.mock.method(device.files, "forgetCachedPictures");
  const [kept, secret] = [await add(1), await add(2)];
  const { item: link } = await library.save({ text: "https://hushhush.example/a" });
  await tagAsAi(kept.id, ["harmless"]);
  await tagAsAi(secret.id, ["quokka"], "the zanzibar plan");
  await library.addTag(secret.id, "xylophone");
  await library.copyForSending(secret);
  await library.exportArchive();
  // Index pages store a word without the start that it shares with its neighbour.
  const words = ["uokka", "anzibar", "ylophone", "ushhush", secret.fingerprint, secret.id];
  assert.deepEqual(foundOnDisk(words), words);

  await library.deleteItems([secret.id, link.id]);
  assert.deepEqual(foundOnDisk([...words, "harmless"]), ["harmless"]);
  assert.deepEqual(storedFiles(), [kept.localPath, kept.thumbPath]);
  assert.equal(forget.mock.callCount(), 1);
});

/** Adds enough items that SQLite moves rows between pages, and returns every other one. */
async function addMany({ db }) {
  const items = Array.from({ length: 1000 }, (_, number) => {
    const word = createHash("md5").update(String(number)).digest("hex").slice(0, 12);
    return { id: word, tags: [word] };
  });
  await db.transaction(async (tx) => {
    await insertItems(tx, items);
    for (const { id } of items) await indexItem(tx, id);
  });
  return items.filter((_, number) => number % 2).map(({ id }) => id);
}

test("no stale copy of a deleted word stays in a page's unused space", async (t) => {
  const { device, library, foundOnDisk } = await openOnDisk(t);
  const words = await addMany(device);
  await library.deleteItems(words);
  assert.deepEqual(foundOnDisk(words), []);
});

test("a large database is scrubbed once the app is out of sight", async (t) => {
  let goToBackground;
  const onBackground = (listener) => (goToBackground = listener);
  const { device, library, foundOnDisk } = await openOnDisk(t, { onBackground });
  await device.db.exec("CREATE TABLE filler AS SELECT zeroblob(9e6)");
  const words = await addMany(device);
  await library.deleteItems(words);
  assert.notDeepEqual(foundOnDisk(words), []);
  await goToBackground();
  assert.deepEqual(foundOnDisk(words), []);
});

test("erasing leaves no file, row or word, and the library can be used again", async (t) => {
  const { device, library, add, tagAsAi, storedFiles, foundOnDisk } = await openOnDisk(t);
  const { id: collectionId } = await library.collections.create("Marmalade");
  const item = await add(1, { collectionId });
  await add(2);
  await tagAsAi(item.id, ["quokka", "wombat"], "zanzibar");
  await library.removeTag(item.id, (await library.getItem(item.id)).tags[1].id);
  await library.copyForSending(item);
  await device.db.run("INSERT INTO recentSearches VALUES ('xylophone', 1)");

  await library.eraseEverything();
  assert.deepEqual(storedFiles(), []);
  assert.deepEqual(foundOnDisk(["armalade", "uokka", "ombat", "anzibar", "ylophone", item.id]), []);
  assert.equal((await library.save(await numbered(1))).outcome, "saved");
});

test("erasing during an import ends it, and nothing of it appears afterwards", async (t) => {
  const { library, all, storedFiles } = await openTestLibrary(t);
  let erasing;
  const summary = await library.saveMany(await Promise.all([1, 2, 3, 4, 5, 6].map(numbered)), {
    onProgress: ({ done }) => done === 1 && (erasing = library.eraseEverything())
  });
  await erasing;
  assert.deepEqual([summary.cancelled, await all(), storedFiles()], [true, [], []]);
});

test("a save that starts while erasing is kept whole", async (t) => {
  const { library, add, storedFiles } = await openTestLibrary(t);
  await add(1);
  const incoming = await numbered(2);
  const [, { item }] = await Promise.all([library.eraseEverything(), library.save(incoming)]);
  assert.deepEqual(storedFiles(), [item.localPath, item.thumbPath]);
});

test("deleting works on a disk too full for the database's journal", async (t) => {
  const { device, library, add, all, storedFiles } = await openTestLibrary(t);
  const { id } = await add(1);
  const { transaction } = device.db;
  device.db.transaction = (work) =>
    storedFiles().length > 0
      ? Promise.reject(new Error("database or disk is full"))
      : transaction(work);
  await library.deleteItems([id]);
  assert.deepEqual([await all(), storedFiles()], [[], []]);
});
