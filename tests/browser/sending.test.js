import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { setUpBrowser } from "../support/browserApp.js";
import { drawGif } from "../support/drawMeme.js";

const rig = setUpBrowser();
const permissions = ["clipboard-read", "clipboard-write"];

test("without a share sheet, one tap on a tile downloads the original", async (t) => {
  const app = await rig.install(t);
  const gif = await drawGif("cat", "dog");
  await app.importFiles({ ...gif, name: "misnamed.jpg" });
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.byId("tile-send").click()
  ]);
  assert.match(download.suggestedFilename(), /\.gif$/);
  assert.deepEqual(await readFile(await download.path()), gif.buffer);
});

test("Send, Quick send and Copy each count as a send, and a dismissed sheet does not", async (t) => {
  const app = await rig.install(t, { hasShareSheet: true, permissions });
  await app.importFiles(await drawGif("cat", "dog"));
  await app.openTile();
  for (const button of ["Send", "Quick send"]) {
    await app.tap(button);
    assert.equal((await app.nextShared()).type, "image/gif");
  }
  await app.page.evaluate(() => {
    navigator.share = () => Promise.reject(new DOMException("", "AbortError"));
  });
  await app.tap("Send");
  await app.tap("Copy");
  await app.text("Copied a still frame. Use Send to keep it moving.").waitFor();
  assert.deepEqual(
    await app.page.evaluate(async () => (await navigator.clipboard.read())[0].types),
    ["image/png"]
  );

  const [item] = (await app.exportedLibrary()).items;
  assert.equal(item.sendCount, 3);
  assert.ok(item.lastSentAt);
});

test("a link is sent and copied as its address", async (t) => {
  const app = await rig.install(t, { hasShareSheet: true, permissions });
  const url = `${rig.server.url}/a/post?b=1`;
  await app.share({ text: `look at this ${url}` });
  await app.openTile();
  await app.tap("Send");
  assert.deepEqual(await app.nextShared(), { url });
  await app.tap("Copy");
  await app.text("Link copied").waitFor();
  assert.equal(await app.page.evaluate(() => navigator.clipboard.readText()), url);
});
