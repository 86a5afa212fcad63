import assert from "node:assert/strict";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import { test } from "node:test";
import { setUpBrowser } from "../support/browserApp.js";
import driveApp from "../support/driveApp.js";
import { drawing, numberedPicture, videoFixture } from "../support/sampleMedia.js";

const rig = setUpBrowser();

const fileOf = (name, buffer, mimeType = "image/png") => ({ name, mimeType, buffer });
const picture = async (number) => fileOf(`${number}.png`, await numberedPicture(number));

/** A site of the test's own. Only its /open pages let a browser app read them. */
async function startSite(t) {
  const requests = [];
  const preview = await drawing(60, 40, "red").png().toBuffer();
  const server = createServer(({ url, headers }, response) => {
    requests.push({ url, headers });
    if (url.startsWith("/open")) response.setHeader("Access-Control-Allow-Origin", "*");
    response.setHeader("Content-Type", url.endsWith(".png") ? "image/png" : "text/html");
    response.end(
      url.endsWith(".png")
        ? preview
        : `<meta property="og:title" content="Otter news"><meta property="og:image" content="/open.png">
           <script src="/tracker.js"></script><img src="/pixel.png">`
    );
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  t.after(() => server.close().closeAllConnections());
  return { requests, url: `http://127.0.0.1:${server.address().port}` };
}

test("an import says what was saved, already saved and refused, and survives a reload", async (t) => {
  const app = await rig.install(t);
  await app.importFiles(
    await picture(1),
    fileOf("empty.png", Buffer.alloc(0)),
    fileOf("paper.png", Buffer.from("%PDF-1.4")),
    fileOf("long.mp4", videoFixture("too-long.mp4"), "video/mp4"),
    fileOf("video.jpg", videoFixture("colours.mp4"), "image/jpeg"),
    await picture(1)
  );
  assert.deepEqual((await app.byId("save-report").innerText()).split("\n"), [
    "Saved: 2 · Already saved: 1 · Not saved: 3",
    ...["This file is damaged", "empty.png"],
    ...["This type can't be saved", "paper.png"],
    ...["Videos longer than 5 minutes can't be saved", "long.mp4"]
  ]);

  await app.page.reload();
  await app.untilTagged(2);
  await app.byId("badge-video").waitFor();
  await app.search("cat");
  await app.byId("match-reason").first().waitFor();
});

test("a second tab waits, harms nothing, and carries on when the first closes", async (t) => {
  const first = await rig.install(t);
  await first.importFiles(await picture(1));
  await first.untilTagged(1);
  const second = driveApp(await first.page.context().newPage());
  await second.page.goto(rig.server.url);
  await second.text(/open in another tab/).waitFor();

  await first.share({ files: [await picture(2)] });
  await first.untilTagged(2);
  await first.page.close();
  await second.untilTagged(2);
});

test("tiles show their pictures after a reload, and the library opens even if they cannot", async (t) => {
  const app = await rig.install(t);
  await app.importFiles(await picture(1), await picture(2));
  await app.untilTagged(2);
  await app.page.reload();
  await app.page.waitForFunction(() => {
    const pictures = document.querySelectorAll('[data-testid="item-tile"] img');
    return [...pictures].filter((image) => image.naturalWidth > 0).length === 2;
  });

  await app.page.context().route("**/addressWorker.js", (route) => route.abort());
  await app.page.reload();
  await app.untilCount("item-tile", 2);
  assert.equal(await app.tiles.locator("img").count(), 0);
});

test("the browser is asked to keep the library", async (t) => {
  const beforeLoad = (page) =>
    page.addInitScript(() => {
      navigator.storage.persist = async () => (globalThis.wasAsked = true);
    });
  const app = await rig.install(t, { beforeLoad });
  await app.importFiles(await picture(1));
  await app.untilTagged(1);
  assert.equal(await app.page.evaluate(() => globalThis.wasAsked), true);
});

test("an export restores a fresh install, with no tagging", async (t) => {
  const old = await rig.install(t);
  await old.importFiles(
    await picture(1),
    fileOf("a.mp4", videoFixture("colours.mp4"), "video/mp4")
  );
  await old.untilTagged(2);
  await old.openTab("Settings");
  const [download] = await Promise.all([
    old.page.waitForEvent("download"),
    old.text("Export library").click()
  ]);
  const zip = await readFile(await download.path());

  const fresh = await rig.install(t);
  const taggings = () => rig.server.requests.filter((request) => request === "POST /tag").length;
  const taggingsBefore = taggings();
  const importZip = (bytes) =>
    fresh.chooseFiles(fresh.text("Import library"), [fileOf("a.zip", bytes, "application/zip")]);
  await fresh.openTab("Settings");
  await importZip(zip.subarray(0, 500));
  await fresh.text("This file is damaged or is not an exported library").waitFor();
  await importZip(zip);
  await fresh.text("Saved: 2").waitFor();

  await fresh.page.goto(rig.server.url);
  await fresh.search("surprised");
  await fresh.untilCount("match-reason", 2);
  assert.equal(taggings(), taggingsBefore);
});

test("a link that the browser may not read is still saved and found", async (t) => {
  const [app, site] = [await rig.install(t), await startSite(t)];
  await app.share({ text: `${site.url}/closed/sleepy-zanzibar` });
  await app.untilTagged(1);
  await app.search("zanzibar");
  await app.byId("match-reason").waitFor();
});

test("through a whole run, only frames and titles leave, and only a link's site hears of it", async (t) => {
  const site = await startSite(t);
  const requests = [];
  // Chromium does not show a test the body of an upload, so the page records its own.
  const beforeLoad = (page) => {
    page.context().on("request", (request) => requests.push(request));
    return page.addInitScript(() => {
      const { fetch } = globalThis;
      globalThis.bodies = [];
      globalThis.fetch = async (url, init) => {
        const bytes = new Uint8Array(await new Response(init?.body).arrayBuffer());
        globalThis.bodies.push(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
        return fetch(url, init);
      };
    });
  };
  const app = await rig.install(t, { beforeLoad });
  await app.page.context().addCookies([{ name: "visitor", value: "known", url: site.url }]);
  const photo = await drawing(2000, 1000, "blue")
    .withExif({ IFD0: { Artist: "private-artist" } })
    .jpeg()
    .toBuffer();
  await app.importFiles(fileOf("private-name.jpg", photo, "image/jpeg"));
  await app.untilTagged(1);
  await app.share({ text: `private-remark ${site.url}/open?key=private-key` });
  await app.untilTagged(2);
  await app.search("private-query");
  await app.text("No match — try another word").waitFor();
  await app.search("news");
  await app.untilCount("item-tile", 1);
  await app.openTile();
  await app.tap("Delete");
  await app.tapInDialog("Delete");
  await app.text("Deleted").waitFor();

  const sent = requests.filter((request) => request.url().startsWith("http"));
  const toBackend = sent.filter((request) => request.url().startsWith(`${rig.server.url}/`));
  assert.deepEqual(
    sent.filter((request) => !toBackend.includes(request)).map((request) => request.url()),
    [`${site.url}/open?key=private-key`, `${site.url}/open.png`]
  );
  assert.deepEqual(
    site.requests.flatMap(({ headers }) => headers.cookie ?? headers.referer ?? []),
    []
  );

  const lineOf = (request) => `${request.method()} ${new URL(request.url()).pathname}`;
  assert.deepEqual(
    toBackend.map(lineOf).filter((line) => !line.startsWith("GET ")),
    ["POST /auth/anonymous", "POST /tag", "POST /tag"]
  );
  const bodies = await app.page.evaluate(() => globalThis.bodies.join("\n"));
  const headers = await Promise.all(toBackend.map((request) => request.allHeaders()));
  const everything = JSON.stringify([toBackend.map((request) => request.url()), headers]) + bodies;
  assert.doesNotMatch(everything, /private-|Exif/);
  assert.deepEqual(
    Array.from(bodies.matchAll(/; name="(\w+)"/g), ([, name]) => name),
    ["tier", "maxTags", "frames", "tier", "maxTags", "linkTitle", "frames"]
  );
});
