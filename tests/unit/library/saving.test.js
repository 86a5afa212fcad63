import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { MEGABYTE } from "../../../services/media/bytes.js";
import { REFUSED_CASES, SAVED_CASES } from "../../support/pictureCases.js";
import { gifOf, numberedPicture, pngClaiming, videoFixture } from "../../support/sampleMedia.js";
import { temporaryFolder } from "../../support/temporaryFolder.js";
import { bytesOf, incomingOf, numbered, openTestLibrary } from "../../support/testLibrary.js";

const sha256 = (bytes) => createHash("sha256").update(bytes).digest();

for (const { name, make, check } of SAVED_CASES) {
  test(name, async (t) => {
    const { library, read, storedFiles } = await openTestLibrary(t);
    const bytes = await make();
    const { item } = await library.save(incomingOf(bytes));
    const frames = await library.withFrames(item, (blobs) => Promise.all(blobs.map(bytesOf)));
    await check({ item, frames, thumbnail: await read(item.thumbPath) });
    assert.deepEqual(await read(item.localPath), bytes);
    assert.deepEqual(storedFiles(), [item.localPath, item.thumbPath]);
  });
}

for (const [name, make, code, details] of REFUSED_CASES) {
  test(`${name} is refused and leaves nothing`, async (t) => {
    const { library, all, storedFiles } = await openTestLibrary(t);
    await assert.rejects(library.save(incomingOf(await make())), { code, details });
    assert.deepEqual([await all(), storedFiles()], [[], []]);
  });
}

test("a save queues the item for tagging and announces it", async (t) => {
  const { device, add, heard } = await openTestLibrary(t);
  const item = await add(1);
  assert.equal(item.tagStatus, "pending");
  assert.equal(item.fingerprint, sha256(await numberedPicture(1)).toString("hex"));
  assert.deepEqual(await device.db.all("SELECT itemId, isBacklog FROM tagJobs"), [
    { itemId: item.id, isBacklog: 0 }
  ]);
  assert.deepEqual(heard, [{ type: "itemsAdded", ids: [item.id] }]);
});

test("the same bytes again are already saved, and join the chosen collection", async (t) => {
  const { library, add } = await openTestLibrary(t);
  const first = await add(1);
  const { id: collectionId } = await library.collections.create("Work");
  const again = await library.save(incomingOf(await numberedPicture(1), "other.jpg"), {
    collectionId
  });
  assert.deepEqual(again, { outcome: "duplicate", item: first });
  assert.deepEqual(await library.listItems({ collectionId, limit: 9 }), [first]);
});

test("simultaneous saves of one file make one item", async (t) => {
  const { library, all, storedFiles } = await openTestLibrary(t);
  const incoming = await numbered(1);
  const results = await Promise.all([1, 2, 3].map(() => library.save(incoming)));
  assert.deepEqual(results.map(({ outcome }) => outcome).sort(), [
    "duplicate",
    "duplicate",
    "saved"
  ]);
  assert.equal((await all()).length, 1);
  assert.equal(storedFiles().length, 2);
});

test("a video is known by its bytes and sent under the right extension", async (t) => {
  const { library } = await openTestLibrary(t);
  const bytes = videoFixture("five-minutes.mp4");
  const { item } = await library.save(incomingOf(bytes, "holiday.jpg"));
  assert.deepEqual([item.mediaType, item.durationSec], ["video", 300]);
  const copy = await library.copyForSending(item);
  assert.match(copy.name, /^meme-\w+\.mp4$/);
  assert.equal(copy.mimeType, "video/mp4");
  assert.deepEqual(await bytesOf(copy.reference), bytes);
});

test("a GIF is sent still moving, and copied as a JPEG", async (t) => {
  const { library } = await openTestLibrary(t);
  const bytes = gifOf(8, 8, [{ colour: "red" }, { colour: "blue" }]);
  const { item } = await library.save(incomingOf(bytes));
  assert.deepEqual(await bytesOf((await library.copyForSending(item)).reference), bytes);
  const still = await library.copyForSending(item, { asStill: true });
  assert.equal(still.mimeType, "image/jpeg");
  assert.equal((await bytesOf(still.reference)).toString("hex", 0, 2), "ffd8");
});

test("limits are checked before anything is hashed, copied or decoded", async (t) => {
  const { library } = await openTestLibrary(t, {
    digest: null,
    pictures: null,
    videos: null,
    adapt: ({ files }) => (files.copy = null)
  });
  const refusals = [
    [{ file: { size: 200 * MEGABYTE + 1 } }, "fileTooLarge", { megabytes: 200 }],
    [incomingOf(videoFixture("too-long.mp4")), "videoTooLong", { minutes: 5 }],
    [incomingOf(videoFixture("colours.mp4").subarray(0, 300)), "damagedFile", {}],
    [incomingOf(videoFixture("sound-only.m4a")), "unsupportedType", {}],
    [incomingOf(await pngClaiming(60000, 60000)), "pictureTooLarge", { megapixels: 100 }]
  ];
  for (const [incoming, code, details] of refusals) {
    await assert.rejects(library.inspect(incoming), { code, details });
    await assert.rejects(library.save(incoming), { code, details });
  }
  assert.deepEqual(await library.inspect(await numbered(1)), { mediaType: "image" });
});

test("a large video is read and hashed 16 MB at a time", async (t) => {
  const reads = [];
  const { library } = await openTestLibrary(t, {
    adapt({ files }) {
      const { read } = files;
      files.read = (source, offset, length) => (reads.push(length), read(source, offset, length));
    }
  });
  const bytes = Buffer.concat([videoFixture("colours.mp4")], 33 * MEGABYTE);
  const { item } = await library.save(incomingOf(bytes));
  const digests = [0, 16, 32].map((at) =>
    sha256(bytes.subarray(at * MEGABYTE, (at + 16) * MEGABYTE))
  );
  assert.equal(item.fingerprint, sha256(Buffer.concat(digests)).toString("hex"));
  assert.equal(Math.max(...reads), 16 * MEGABYTE);
});

test("a temporary copy is removed whether it is saved or refused, and no other file is", async (t) => {
  const { library } = await openTestLibrary(t);
  const folder = await temporaryFolder(t);
  const [saved, refused, own] = ["saved", "refused", "own"].map((name) => join(folder, name));
  writeFileSync(saved, await numberedPicture(1));
  writeFileSync(refused, "words");
  writeFileSync(own, await numberedPicture(2));
  await library.saveMany([
    { file: saved, isTemporary: true },
    { file: refused, isTemporary: true },
    { file: own }
  ]);
  assert.deepEqual([saved, refused, own].map(existsSync), [false, false, true]);
});

test("a bulk import keeps its order, reports progress and is stopped by no bad file", async (t) => {
  const { device, library, all } = await openTestLibrary(t);
  const good = await Promise.all([1, 2, 3, 4, 5].map(numbered));
  const progress = [];
  const summary = await library.saveMany(
    [good[0], incomingOf("%PDF", "paper.pdf"), good[0], ...good.slice(1), { text: "words" }],
    { onProgress: ({ done, total }) => progress.push(`${done}/${total}`) }
  );
  assert.deepEqual(summary, {
    savedIds: (await all()).map(({ id }) => id).reverse(),
    duplicateIds: [summary.savedIds[0]],
    refused: [
      { name: "paper.pdf", code: "unsupportedType", details: {} },
      { name: "words", code: "unsupportedType", details: {} }
    ],
    cancelled: false
  });
  assert.equal(progress.join(), "0/8,1/8,2/8,3/8,4/8,5/8,6/8,7/8,8/8");
  assert.equal((await device.db.all("SELECT 1 FROM tagJobs WHERE isBacklog")).length, 5);
});

test("a cancelled import keeps what it saved and leaves no other file", async (t) => {
  const { library, all, storedFiles } = await openTestLibrary(t);
  const controller = new AbortController();
  const summary = await library.saveMany(await Promise.all([1, 2, 3, 4, 5, 6, 7].map(numbered)), {
    signal: controller.signal,
    onProgress: ({ done }) => done === 2 && controller.abort()
  });
  assert.deepEqual([summary.cancelled, summary.savedIds.length, summary.refused], [true, 2, []]);
  assert.deepEqual([(await all()).length, storedFiles().length], [2, 4]);
});

test("a full disk is named as such, and the same save works once there is room", async (t) => {
  const { device, library, add, storedFiles } = await openTestLibrary(t);
  const { files, db } = device;
  const { copy } = files;
  files.copy = async (source, path) => {
    await copy(source.slice(0, 10), path);
    throw Object.assign(new Error("write failed"), { code: "ENOSPC" });
  };
  await assert.rejects(add(1), { code: "diskFull" });
  assert.deepEqual(storedFiles(), []);
  files.copy = copy;

  await db.get("PRAGMA max_page_count = 1");
  const numbers = Array.from({ length: 40 }, (_, number) => number);
  const { savedIds, refused } = await library.saveMany(await Promise.all(numbers.map(numbered)));
  assert.deepEqual([...new Set(refused.map(({ code }) => code))], ["diskFull"]);
  assert.equal(storedFiles().length, 2 * savedIds.length);

  await db.get("PRAGMA max_page_count = 100000");
  assert.equal((await library.save(await numbered(39))).outcome, "saved");
});
