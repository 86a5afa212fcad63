import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import openZip from "../../../services/archive/zipReader.js";
import createZipWriter from "../../../services/archive/zipWriter.js";
import createNodeFiles from "../../support/nodeFiles.js";
import { gifOf } from "../../support/sampleMedia.js";
import { bytesOf, incomingOf, openTestLibrary } from "../../support/testLibrary.js";

const exported = async (library) => bytesOf((await library.exportArchive()).reference);

function tickingClock(start) {
  let now = start;
  return { now: () => (now += 1000), setTimeout, clearTimeout };
}

async function openFilled(t) {
  const opened = await openTestLibrary(t, { clock: tickingClock(1e12) });
  const { library, add, tagAsAi } = opened;
  const { id: collectionId } = await library.collections.create("İş 🐱");
  await library.collections.create("Empty");
  const first = await add(1);
  await library.save(incomingOf(gifOf(8, 8, [{ colour: "red" }])), { collectionId });
  await library.collections.addItems(collectionId, [first.id]);
  const { item: link } = await library.save({ text: "https://a.example/p", title: "A page" });
  await tagAsAi(link.id, ["page"]);
  await tagAsAi(first.id, ["wrong", ["kedi", "cat"]], "pazartesi yine");
  await library.removeTag(first.id, (await library.getItem(first.id)).tags[0].id);
  await library.addTag(first.id, "mine", "en");
  await library.recordSend(first.id);
  return opened;
}

/** All that a user could notice, without the ids and paths that each library chooses itself. */
async function contentsOf({ library, all, read }) {
  const items = [];
  for (const { id } of await all()) {
    const { tags, collections, localPath, thumbPath, ...row } = await library.getItem(id);
    items.push({
      ...row,
      id: null,
      previewTriesLeft: null,
      original: localPath && (await read(localPath)),
      thumbnail: thumbPath && (await read(thumbPath)),
      tags: tags.map((tag) => ({ ...tag, id: null, itemId: null })),
      collections: collections.map(({ name }) => name)
    });
  }
  const collections = [];
  for (const { name, count, coverThumbPath } of await library.collections.list()) {
    collections.push({ name, count, cover: coverThumbPath && (await read(coverThumbPath)) });
  }
  return { items, collections };
}

function edited(zip, edit) {
  const entries = unzipSync(zip);
  const manifest = JSON.parse(strFromU8(entries["library.json"]));
  edit(entries, manifest);
  return zipSync({ ...entries, "library.json": strToU8(JSON.stringify(manifest)) });
}

test("an export is an ordinary zip of the originals and readable JSON", async (t) => {
  const { library, all, read, storedFiles } = await openFilled(t);
  const archive = await library.exportArchive();
  const entries = unzipSync(await bytesOf(archive.reference));
  const { format, items } = JSON.parse(strFromU8(entries["library.json"]));
  assert.deepEqual([archive.name, format, items.length], ["meme-library-2001-09-09.zip", 1, 3]);
  assert.deepEqual(
    [items[0].text, items[0].tags.map(({ label }) => label), items[0].collections],
    ["pazartesi yine", ["kedi", "mine"], ["İş 🐱"]]
  );
  assert.deepEqual(Buffer.from(entries[items[0].file]), await read((await all())[2].localPath));
  await archive.dispose();
  assert.equal(storedFiles().length, 4);
});

test("importing restores everything, and queues only what was never tagged", async (t) => {
  const [from, to] = [await openFilled(t), await openTestLibrary(t)];
  const summary = await to.library.importArchive(new Blob([await exported(from.library)]));
  assert.deepEqual([summary.savedIds.length, summary.refused], [3, []]);
  assert.deepEqual(await contentsOf(to), await contentsOf(from));
  assert.deepEqual(await to.device.db.all("SELECT itemId FROM tagJobs"), [
    { itemId: summary.savedIds[1] }
  ]);
  await to.tagAsAi(summary.savedIds[0], ["wrong"]);
  assert.deepEqual(await to.labelsOf(summary.savedIds[0]), ["mine"]);
  assert.equal(to.storedFiles().length, 4);
});

test("importing merges by date and by collection name, and twice changes nothing", async (t) => {
  const from = await openFilled(t);
  const to = await openTestLibrary(t, { clock: tickingClock(2e12) });
  const { id: collectionId } = await to.library.collections.create("iş 🐱");
  const [same, own] = [await to.add(1), await to.add(2, { collectionId })];
  await to.tagAsAi(same.id, ["here"]);
  const archive = new Blob([await exported(from.library)]);

  const { savedIds, duplicateIds } = await to.library.importArchive(archive);
  assert.deepEqual(duplicateIds, [same.id]);
  assert.deepEqual(
    (await to.all()).map(({ id, seq }) => [seq, id]),
    [
      [4, own.id],
      [3, same.id],
      [2, savedIds[1]],
      [1, savedIds[0]]
    ]
  );
  assert.deepEqual(await to.labelsOf(same.id), ["here", "mine"]);
  const merged = await contentsOf(to);
  assert.deepEqual(
    merged.collections.map(({ name, count }) => [name, count]),
    [
      ["iş 🐱", 3],
      ["Empty", 0]
    ]
  );

  assert.equal((await to.library.importArchive(archive)).duplicateIds.length, 3);
  assert.deepEqual(await contentsOf(to), merged);
});

test("an export that was unzipped and zipped again, in a folder, still imports", async (t) => {
  const [from, to] = [await openFilled(t), await openTestLibrary(t)];
  await to.library.importArchive(
    new Blob([zipSync({ backup: unzipSync(await exported(from.library)) })])
  );
  assert.deepEqual(await contentsOf(to), await contentsOf(from));
});

test("a damaged, escaping or newer archive is refused whole", async (t) => {
  const zip = await exported((await openFilled(t)).library);
  const { library, all, storedFiles } = await openTestLibrary(t);
  const flipped = Buffer.from(zip);
  flipped[zip.indexOf("GIF89a") + 20] ^= 1;
  const escaping = (path) => edited(zip, (entries) => (entries[path] = strToU8("x")));
  const withItem = (changes) => edited(zip, (_, { items }) => Object.assign(items[1], changes));
  const archives = {
    empty: "",
    "cut short": zip.subarray(0, -30),
    "one bit wrong": flipped,
    "another zip": zipSync({ "notes.txt": strToU8("hello") }),
    "not JSON": zipSync({ "library.json": strToU8("{") }),
    "parent path": escaping("media/../../x.png"),
    "backslash path": escaping("..\\x.png"),
    "absolute path": escaping("/x.png"),
    "item outside": withItem({ file: "../library.db" }),
    "missing page": edited(zip, (_, manifest) => (manifest.pageCount = 2)),
    "script link": withItem({ url: "javascript:void(0)" }),
    "wrong type": withItem({ tags: "cat" }),
    "wrong date": withItem({ createdAt: "some day" })
  };
  for (const [name, bytes] of Object.entries(archives)) {
    await assert.rejects(
      library.importArchive(new Blob([bytes])),
      { code: "damagedArchive" },
      name
    );
  }
  const newer = edited(zip, (_, manifest) => (manifest.format = 2));
  await assert.rejects(library.importArchive(new Blob([newer])), { code: "newerArchive" });
  assert.deepEqual([await all(), await library.collections.list(), storedFiles()], [[], [], []]);
});

test("whatever byte is changed, an import is refused or restores the same library", async (t) => {
  const [from, to] = [await openFilled(t), await openTestLibrary(t)];
  const [zip, expected] = [await exported(from.library), await contentsOf(from)];
  const change = fc.record({ at: fc.nat(zip.length - 1), mask: fc.integer({ min: 1, max: 255 }) });
  await fc.assert(
    fc.asyncProperty(change, async ({ at, mask }) => {
      const bytes = Buffer.from(zip);
      bytes[at] ^= mask;
      const result = await to.library.importArchive(new Blob([bytes])).catch((error) => error);
      if (!result.savedIds) return assert.equal(result.code, "damagedArchive");
      assert.deepEqual(await contentsOf(to), expected);
      await to.library.eraseEverything();
    }),
    { seed: 5, numRuns: 150 }
  );
});

test("an entry that inflates past its stated size is refused as it does", async () => {
  const zip = Buffer.from(zipSync({ bomb: new Uint8Array(5e6) }));
  zip.writeUInt32LE(10, zip.lastIndexOf("PK\x01\x02") + 24);
  const opened = await openZip(createNodeFiles(""), new Blob([zip]));
  await assert.rejects(opened.read("bomb", assert.fail), { code: "damagedArchive" });
});

test("a file that cannot be saved here is reported, and the rest are imported", async (t) => {
  const zip = edited(await exported((await openFilled(t)).library), (entries, { items }) => {
    entries[items[1].file] = strToU8("RIFF\0\0\0\0AVI ");
  });
  const { savedIds, refused } = await (
    await openTestLibrary(t)
  ).library.importArchive(new Blob([zip]));
  assert.deepEqual([savedIds.length, refused.map(({ code }) => code)], [2, ["unsupportedFormat"]]);
});

test("a large file is exported whole, and a missing one does not stop the export", async (t) => {
  const [from, to] = [await openTestLibrary(t), await openTestLibrary(t)];
  const large = Buffer.concat([gifOf(8, 8, [{ colour: "red" }])], 3e6);
  await from.device.files.remove((await from.add(1)).localPath);
  await from.library.save(incomingOf(large));
  await to.library.importArchive(new Blob([await exported(from.library)]));
  const [item, ...others] = await to.all();
  assert.deepEqual([large.equals(await to.read(item.localPath)), others], [true, []]);
});

test("a cancelled export leaves no file", async (t) => {
  const { library, storedFiles } = await openFilled(t);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  assert.deepEqual([await library.exportArchive(options), storedFiles().length], [null, 4]);
});

test("a library of more than a thousand items is written in pages", async (t) => {
  const offline = { network: { isOnline: async () => false, onChange() {} } };
  const [from, to] = [await openTestLibrary(t, offline), await openTestLibrary(t, offline)];
  await from.library.saveMany(
    Array.from({ length: 1001 }, (_, n) => ({ text: `https://a.example/${n}` }))
  );
  const zip = await exported(from.library);
  assert.deepEqual(Object.keys(unzipSync(zip)), ["library.json", "library-2.json"]);
  assert.equal((await to.library.importArchive(new Blob([zip]))).savedIds.length, 1001);
});

test("entries past 4 GB are written and found through Zip64", async () => {
  const start = 5e9;
  const parts = [];
  const zip = createZipWriter(null, (bytes) => parts.push(bytes), start);
  await zip.addBytes("far.txt", strToU8("far away"), 0);
  await zip.finish();
  const tail = Buffer.concat(parts);
  const read = async (_, offset, length) =>
    Uint8Array.from({ length }, (__, index) => tail[offset + index - start] ?? 0);

  let text = "";
  const opened = await openZip({ read }, { size: start + tail.length });
  await opened.verify("far.txt", 99, (chunk) => (text += strFromU8(chunk)));
  assert.equal(text, "far away");
});
