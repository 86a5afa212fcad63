// The library's web twins in Chromium, without the screens.
/* global library, device, openInPage */
import assert from "node:assert/strict";
import { test } from "node:test";
import { flattenToBmp } from "../../services/media/rawPictures.js";
import { setUpBrowser } from "../support/browserApp.js";
import { goToLibraryPage } from "../support/libraryPage.js";
import { REFUSED_CASES, SAVED_CASES } from "../support/pictureCases.js";
import { colourAt, drawing, numberedPicture, videoFixture } from "../support/sampleMedia.js";

const rig = setUpBrowser();

async function relaunch(page) {
  await goToLibraryPage(page, rig.server.url);
  await page.evaluate(() => openInPage());
}

async function openPage(t) {
  const page = await rig.browser.newPage();
  t.after(() => page.close());
  await relaunch(page);
  return page;
}

/** Resolves to `{ item, original, thumbnail, frames }`, or to `{ code, details, filesLeft }`. */
async function save(page, bytes) {
  const { pictures, ...result } = await page.evaluate(async (fileBytes) => {
    const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
    const stored = (path) => device.files.reference(path).then(bytesOf);
    try {
      const { item } = await library.save({
        file: new File([fileBytes], "a.jpg", { type: "image/jpeg" })
      });
      const frames = await library.withFrames(item, (blobs) => Promise.all(blobs.map(bytesOf)));
      return {
        item,
        pictures: [await stored(item.localPath), await stored(item.thumbPath), ...frames]
      };
    } catch ({ code, details }) {
      const lists = await Promise.all(["media", "thumbs"].map(device.files.list));
      return { code, details, filesLeft: lists.flat() };
    }
  }, new Uint8Array(bytes));
  if (!pictures) return result;
  const [original, thumbnail, ...frames] = pictures.map((picture) => Buffer.from(picture));
  return { ...result, original, thumbnail, frames };
}

const coloursOf = (pictures) => Promise.all(pictures.map((picture) => colourAt(picture)));

test("pictures", async (t) => {
  const page = await openPage(t);
  for (const { name, make, check } of SAVED_CASES) {
    await t.test(name, async () => {
      const bytes = await make();
      const saved = await save(page, bytes);
      assert.deepEqual(saved.original, bytes);
      await check(saved);
    });
  }
});

test("refusals", async (t) => {
  const page = await openPage(t);
  const video = (name, ...refusal) => [name, () => videoFixture(name), ...refusal];
  for (const [name, make, code, details] of [
    ...REFUSED_CASES,
    video("too-long.mp4", "videoTooLong", { minutes: 5 }),
    video("too-long.webm", "videoTooLong", { minutes: 5 }),
    video("too-long-fragmented.mp4", "videoTooLong", { minutes: 5 }),
    video("motion-jpeg.mov", "unsupportedFormat", { format: "MOV (Motion JPEG)" })
  ]) {
    await t.test(name, async () => {
      assert.deepEqual(await save(page, await make()), { code, details, filesLeft: [] });
    });
  }
});

test("a video that starts black gives its start, middle and end", async (t) => {
  const page = await openPage(t);
  for (const name of ["colours.mp4", "streamed.webm"]) {
    const { item, thumbnail, frames } = await save(page, videoFixture(name));
    assert.deepEqual([item.mediaType, item.width, Math.round(item.durationSec)], ["video", 96, 3]);
    assert.deepEqual(await coloursOf([thumbnail, ...frames]), ["red", "red", "lime", "blue"], name);
  }
  assert.equal((await save(page, videoFixture("five-minutes.mp4"))).item.durationSec, 300);
});

test("a large photo, decoded small, is upright in every orientation", async (t) => {
  const page = await openPage(t);
  const redCornerByOrientation = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1]
  ];
  for (const [index, corner] of redCornerByOrientation.entries()) {
    const orientation = index + 1;
    const photo = drawing(2803, 2101, "blue", ["red", 0, 0, 700, 700]).withMetadata({
      orientation
    });
    const { item, thumbnail, frames } = await save(page, await photo.jpeg().toBuffer());
    const at = corner.map((side) => 0.1 + 0.8 * side);
    const colours = [thumbnail, ...frames].flatMap((still) => [
      colourAt(still, ...at),
      colourAt(still)
    ]);
    assert.deepEqual(
      [orientation, item.width, item.height, ...(await Promise.all(colours))],
      [
        orientation,
        ...(orientation > 4 ? [2101, 2803] : [2803, 2101]),
        "red",
        "blue",
        "red",
        "blue"
      ]
    );
  }
});

test("a real decoder reads the BMPs that phones make", async (t) => {
  const [width, height] = [41, 40];
  const rgba = await drawing(width, height, null, ["red", 0, 0, 20, 20]).raw().toBuffer();
  const bmp = await flattenToBmp({ rgba, width, height }, "#000000");
  const { item, thumbnail } = await save(await openPage(t), bmp);
  assert.deepEqual([item.mimeType, item.width], ["image/bmp", width]);
  assert.deepEqual(
    [await colourAt(thumbnail, 0.2, 0.2), await colourAt(thumbnail, 0.8, 0.2)],
    ["red", "black"]
  );
});

test("a page killed in the middle of a transaction is rolled back", async (t) => {
  const page = await openPage(t);
  await page.evaluate(async () => {
    await device.db.exec(`
      CREATE TABLE filler AS
        WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 2000)
        SELECT 'before' AS state, randomblob(500) FROM n;
      PRAGMA cache_size = 5`);
    await new Promise((resolve) => {
      const neverCommit = () => new Promise(resolve);
      device.db.transaction((tx) => tx.run("UPDATE filler SET state = 'during'").then(neverCommit));
    });
  });
  await relaunch(page);
  assert.deepEqual(await page.evaluate(() => device.db.all("SELECT DISTINCT state FROM filler")), [
    { state: "before" }
  ]);
});

test("with storage full, saving says so, and the library opens and can be emptied", async (t) => {
  const page = await openPage(t);
  const padded = async (number) => Buffer.concat([await numberedPicture(number)], 4e6);
  const { item } = await save(page, await padded(1));
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Storage.overrideQuotaForOrigin", { origin: rig.server.url, quotaSize: 3e6 });
  await relaunch(page);

  const { code, filesLeft } = await save(page, await padded(2));
  assert.deepEqual([code, filesLeft.length], ["diskFull", 2]);
  await page.evaluate((id) => library.deleteItems([id]), item.id);
  assert.ok((await save(page, await numberedPicture(2))).item);
});

test("without a way to wait, a second tab is refused", async (t) => {
  const context = await rig.browser.newContext();
  t.after(() => context.close());
  await relaunch(await context.newPage());
  const second = await context.newPage();
  await goToLibraryPage(second, rig.server.url);
  assert.equal(
    await second.evaluate(() => openInPage().catch(({ code }) => code)),
    "openInAnotherTab"
  );
});
