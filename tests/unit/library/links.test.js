import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { findLink, linkKeyOf, plainTitleOf } from "../../../services/links/urls.js";
import { MEGABYTE } from "../../../services/media/bytes.js";
import { colourAt, drawing, gifOf, videoFixture } from "../../support/sampleMedia.js";
import { bytesOf, incomingOf, openTestLibrary } from "../../support/testLibrary.js";
import { waitUntil } from "../../support/waitUntil.js";

const LINK = "https://memes.example/post/1";
const PICTURE = "https://pictures.example/1.png";
const GIF = gifOf(8, 8, [{ colour: "red" }, { colour: "blue" }]);

const reply = (type, body, init) => () =>
  new Response(body, { headers: { "Content-Type": type }, ...init });
const page = (html) => reply("text/html", html);
const json = (value) => reply("application/json", JSON.stringify(value));
const redPicture = reply("image/png", await drawing(60, 40, "red").png().toBuffer());
const openGraph = (picture = PICTURE) =>
  page(`<title>Site</title><meta content='Tom &amp; Jerry' property=og:title>
        <meta property="og:image" content="${picture}">`);

/** `web` maps URLs to replies. No request leaves the test. */
async function openWithWeb(t, web, overrides) {
  const requests = [];
  const listeners = [];
  let isOnline = true;
  const opened = await openTestLibrary(t, {
    fetch: async (url, init) => (requests.push({ url, init }), web[url]()),
    network: { isOnline: async () => isOnline, onChange: (listener) => listeners.push(listener) },
    ...overrides
  });
  return {
    ...opened,
    requests,
    urls: () => requests.map(({ url }) => url),
    saveLink: async (text = LINK) => (await opened.library.save({ text })).item,
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener());
    }
  };
}

test("the link is found in shared text", () => {
  const cases = {
    "you have to see https://a.example/p?q=2 now": "https://a.example/p?q=2",
    "[https://a.example/p]!": "https://a.example/p",
    "(see https://a.example/wiki/Cat_(meme)).": "https://a.example/wiki/Cat_(meme)",
    "看这个HTTPS://A.example/p，哈哈": "https://a.example/p",
    "https://, then http://b.example": "http://b.example/",
    "only words": null,
    "javascript:void(0)": null,
    "file:///a.png": null,
    [`https://a.example/${"p".repeat(5000)}`]: null
  };
  for (const [text, link] of Object.entries(cases)) assert.equal(findLink(text), link, text);
});

test("any text gives a web link or nothing, and a link always has a key and a title", () => {
  const piece = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.webUrl(),
    fc.constantFrom("https://", "%", ")")
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const link = findLink(pieces.join(""));
      return (
        link === null || Boolean(/^https?:\/\//.test(link) && linkKeyOf(link) && plainTitleOf(link))
      );
    }),
    { seed: 5 }
  );
});

test("a plain title has the site and readable words, and no id or query", () => {
  assert.equal(
    plainTitleOf("https://www.a.example/m/grumpy-cat-4821.html?k=v"),
    "grumpy cat – a.example"
  );
  assert.equal(plainTitleOf("https://a.example/d/1xQz-Kq9_secret-B7?token=abc"), "a.example");
});

test("a title that is only the link's address is not kept", async (t) => {
  const { library } = await openWithWeb(t, {});
  const { item } = await library.save({
    text: `${LINK}?key=1`,
    title: "memes.example/post/1?key=1"
  });
  assert.equal(item.linkTitle, "memes.example");
});

test("text without a link cannot be saved", async (t) => {
  const { library } = await openWithWeb(t, {});
  await assert.rejects(library.save({ text: "only words" }), { code: "unsupportedType" });
  assert.deepEqual(await library.inspect({ text: `(${LINK})` }), { mediaType: "link", url: LINK });
});

test("a page's title and picture come from Open Graph, fetched anonymously", async (t) => {
  const { library, saveLink, requests, urls, read, storedFiles } = await openWithWeb(t, {
    [LINK]: openGraph("//pictures.example/1.png"),
    [PICTURE]: redPicture
  });
  const item = await saveLink();
  assert.deepEqual(
    [item.mediaType, item.linkTitle, item.sourceApp, item.sourceUrl],
    ["link", "Tom & Jerry", "memes.example", LINK]
  );
  assert.equal(await colourAt(await read(item.thumbPath)), "red");
  assert.equal(
    await library.withFrames(item, async ([frame]) => colourAt(await bytesOf(frame))),
    "red"
  );
  assert.deepEqual(urls(), [LINK, PICTURE]);
  for (const { init } of requests) {
    assert.deepEqual([init.credentials, init.referrerPolicy], ["omit", "no-referrer"]);
  }
  assert.deepEqual(storedFiles(), [item.localPath, item.thumbPath]);
});

test("the same link is already saved, whatever tracking was added", async (t) => {
  const { library, saveLink } = await openWithWeb(t, {});
  const { id } = await saveLink("https://www.youtube.com/watch?v=a&si=1");
  const outcomeOf = async (text) => (await library.save({ text })).item.id === id;
  assert.equal(await outcomeOf("http://m.youtube.com/watch?utm_source=x&v=a&si=2"), true);
  assert.equal(await outcomeOf("https://www.youtube.com/watch?v=b"), false);
});

test("oEmbed is asked only on the link's own site", async (t) => {
  const offering = (href) =>
    page(`<title>Plain</title><link type="application/json+oembed" href="${href}">`);
  const { saveLink, urls } = await openWithWeb(t, {
    [LINK]: offering("/oembed"),
    "https://memes.example/oembed": json({ title: "Embedded", thumbnail_url: PICTURE }),
    [PICTURE]: redPicture,
    "https://other.example/": offering("https://tracker.example/oembed")
  });
  const item = await saveLink();
  assert.deepEqual([item.linkTitle, item.width], ["Embedded", 60]);
  assert.equal((await saveLink("https://other.example/")).linkTitle, "Plain");
  assert.ok(!urls().some((url) => url.includes("tracker")));
});

test("a page cannot send the device to a local address or a file", async (t) => {
  for (const picture of [
    "http://192.168.0.2/a.png",
    "http://printer.local/a.png",
    "file:///a.png"
  ]) {
    const { saveLink, urls } = await openWithWeb(t, { [LINK]: openGraph(picture) });
    assert.equal((await saveLink()).linkTitle, "Tom & Jerry");
    assert.deepEqual(urls(), [LINK]);
  }
});

test("a link straight to a GIF saves the GIF, once", async (t) => {
  const mirror = "https://mirror.example/a.gif";
  const { library, saveLink, read, all, storedFiles } = await openWithWeb(t, {
    [LINK]: reply("image/gif", GIF),
    [mirror]: reply("application/octet-stream", GIF)
  });
  const item = await saveLink();
  assert.deepEqual(
    [item.mediaType, item.sourceUrl, await read(item.localPath)],
    ["gif", LINK, GIF]
  );
  for (const incoming of [{ text: LINK }, { text: mirror }, incomingOf(GIF)]) {
    assert.deepEqual(await library.save(incoming), { outcome: "duplicate", item });
  }
  assert.deepEqual([await all(), storedFiles().length], [[item], 2]);
});

test("a link saved offline gets its preview later, and is tagged again", async (t) => {
  const { library, saveLink, setOnline, urls, tagAsAi, heard } = await openWithWeb(t, {
    [LINK]: openGraph(),
    [PICTURE]: redPicture
  });
  setOnline(false);
  const item = await saveLink();
  assert.deepEqual([item.linkTitle, urls()], ["memes.example", []]);
  assert.deepEqual(await library.withFrames(item, (frames) => frames), []);
  await tagAsAi(item.id, []);

  setOnline(true);
  await waitUntil(() => heard.some(({ type }) => type === "tagJobsAdded"));
  const later = await library.links.completePreview(item);
  assert.deepEqual([later.linkTitle, later.width, later.tagStatus], ["Tom & Jerry", 60, "pending"]);
  assert.deepEqual(urls(), [LINK, PICTURE]);
});

test("a link that turns out later to be a saved video stays a link, with no second copy", async (t) => {
  const video = videoFixture("colours.mp4");
  const { library, saveLink, setOnline, storedFiles } = await openWithWeb(t, {
    [LINK]: reply("video/mp4", video)
  });
  const { item } = await library.save(incomingOf(video));
  setOnline(false);
  const bare = await saveLink();
  setOnline(true);
  const link = await library.links.completePreview(bare);
  assert.equal(link.mediaType, "link");
  assert.deepEqual(storedFiles(), [item.localPath, item.thumbPath, link.thumbPath].sort());
});

test("an unreachable site is tried three times, and one that says no is tried once", async (t) => {
  const missing = "https://memes.example/missing";
  const { library, saveLink, urls } = await openWithWeb(t, {
    [missing]: reply("text/html", "<title>Not found</title>", { status: 404 })
  });
  for (const item of [await saveLink(), await saveLink(missing)]) {
    for (let round = 0; round < 5; round++) {
      assert.equal((await library.links.completePreview(item)).linkTitle, "memes.example");
    }
  }
  assert.deepEqual(urls().sort(), [missing, LINK, LINK, LINK]);
});

test("endless pages and pictures are cut off, and leave no file", async (t) => {
  let sent = 0;
  const endless = (type) => () => {
    const pull = (controller) => {
      sent += 1;
      controller.enqueue(new Uint8Array(MEGABYTE).fill(32));
    };
    return reply(type, new ReadableStream({ pull }, { highWaterMark: 0 }))();
  };
  const { library, saveLink, storedFiles } = await openWithWeb(t, {
    "https://endless.example/": endless("text/html"),
    [LINK]: openGraph(),
    [PICTURE]: endless("image/png")
  });
  await library.links.completePreview(await saveLink("https://endless.example/"));
  assert.equal(sent, 2);
  const item = await library.links.completePreview(await saveLink());
  assert.deepEqual([sent, item.linkTitle, storedFiles()], [2 + 11, "Tom & Jerry", []]);
});

test("a silent site holds up neither the save nor the tag queue", async (t) => {
  const clock = {
    now: Date.now,
    setTimeout: (callback, ms) => setTimeout(callback, ms / 100),
    clearTimeout
  };
  const { library, saveLink, requests } = await openWithWeb(
    t,
    { [LINK]: () => new Promise(() => {}) },
    { clock }
  );
  const item = await library.links.completePreview(await saveLink());
  assert.equal(item.linkTitle, "memes.example");
  assert.ok(requests.every(({ init }) => init.signal.aborted));
});

test("a link deleted while its preview is coming stays deleted", async (t) => {
  const web = { [LINK]: openGraph() };
  const { library, saveLink, all, storedFiles } = await openWithWeb(t, web);
  web[PICTURE] = async () => {
    await library.deleteItems([(await all())[0].id]);
    return redPicture();
  };
  await library.links.completePreview(await saveLink());
  assert.deepEqual([await all(), storedFiles()], [[], []]);
});

test("a page in an older encoding is read in it", async (t) => {
  const html = Buffer.from('<meta charset="iso-8859-1"><title>Café</title>', "latin1");
  const { saveLink } = await openWithWeb(t, { [LINK]: page(html) });
  assert.equal((await saveLink()).linkTitle, "Café");
});
