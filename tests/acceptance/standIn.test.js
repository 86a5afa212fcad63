import assert from "node:assert/strict";
import { test } from "node:test";
import { TAG_BACKOFF_MS } from "../../constants/limits.js";
import { setUpBrowser } from "../support/browserApp.js";
import { drawGif, drawMany, drawMeme } from "../support/drawMeme.js";

const rig = setUpBrowser();

test("4. a GIF saved offline is pending, and is tagged once the connection returns", async (t) => {
  const app = await rig.install(t);
  await app.goOffline();
  await app.share({ files: [await drawGif("cat", "dog")] });
  await app.byId("badge-gif").waitFor();
  await app.openTile();
  await app.text(/^Waiting to be tagged/).waitFor();
  assert.deepEqual(await app.tags(), []);

  await app.goOnline();
  await app.untilCount("tag-chip", 5);
});

test("5. deleting a collection keeps its items", async (t) => {
  const app = await rig.install(t);
  await app.paste({ files: await drawMany(2) });
  await app.nameCollection("work");
  await app.role("checkbox", "work", app.dialog).waitFor();
  await app.tapInDialog("Save");
  await app.untilCount("item-tile", 2);

  await app.openTab("Collections");
  await app.text("2 items").waitFor();
  await app.tap("Options for work");
  await app.text("Delete").click();
  await app.tapInDialog("Delete");
  await app.untilCount("collection-row", 0);

  await app.openTab("Library");
  await app.untilCount("item-tile", 2);
  assert.equal(await app.role("checkbox", "work").count(), 0);
});

test("8. without the messaging app, Quick send opens the system share sheet", async (t) => {
  const app = await rig.install(t, { hasShareSheet: true });
  const meme = await drawMeme("frog", "IT IS WEDNESDAY");
  await app.importFiles(meme);
  await app.openTile();
  await app.tap("Quick send");
  assert.deepEqual(await app.nextShared(), { type: "image/jpeg", size: meme.buffer.length });
});

test('9. the same file again says "Already saved" and opens the item', async (t) => {
  const app = await rig.install(t);
  const meme = await drawMeme("dog", "WHO IS A GOOD BOY");
  await app.share({ files: [meme] });
  await app.untilCount("item-tile", 1);

  await app.share({ files: [{ ...meme, name: "another name.jpg" }] });
  await app.text("Already saved").waitFor();
  await app.role("button", "Retag").waitFor();
  assert.equal((await app.exportedLibrary()).items.length, 1);
});

test("10. Delete all data leaves an empty library and no files", async (t) => {
  const app = await rig.install(t);
  await app.importFiles(...(await drawMany(10)));
  await app.untilTagged(10);
  assert.ok((await app.mediaFiles()).length >= 20);

  await app.openTab("Settings");
  await app.tap("Delete all data");
  assert.ok(await app.role("button", "Delete everything").isDisabled());
  await app.role("textbox", "Type DELETE to confirm").fill("DELETE");
  await app.tap("Delete everything");

  await app.text("Nothing saved yet — share a meme to the app from any app").waitFor();
  assert.deepEqual(await app.mediaFiles(), []);
  assert.ok(rig.server.requests.includes("DELETE /account"));
});

test("11. after three failed attempts the item is failed, and Retag is offered", async (t) => {
  rig.server.standIn.set({ mode: "500" });
  const app = await rig.install(t, { beforeLoad: (page) => page.clock.install() });
  const attempts = [];
  app.page.on("response", (reply) => reply.url().endsWith("/tag") && attempts.push(reply.status()));

  let release = await app.holdTagging();
  await app.importFiles(await drawMeme("crying"));
  await app.openTile();
  for (const waitMs of TAG_BACKOFF_MS.slice(0, 2)) {
    // Only after "Tagging" does "Waiting" mean that the failure is stored, and that time may jump.
    await app.text("Tagging").waitFor();
    release();
    await app.text(/^Waiting to be tagged/).waitFor();
    release = await app.holdTagging();
    await app.page.clock.fastForward(waitMs);
  }
  release();
  await app.text("Tagging failed").waitFor();
  assert.deepEqual(attempts, [500, 500, 500]);

  rig.server.standIn.set({ mode: "ok" });
  await app.tap("Retag");
  await app.untilCount("tag-chip", 5);
});
