import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpBrowser } from "../support/browserApp.js";
import { drawGif, drawMany, drawMeme } from "../support/drawMeme.js";

const rig = setUpBrowser();

function replyWith(labels, extractedText = "") {
  const tags = labels.map((label) => ({ label, labelEn: label, language: "en", confidence: 0.9 }));
  rig.server.standIn.set({ mode: "ok", reply: { tags, extractedText } });
}

/** A cat photo, a dog photo and a cat GIF, oldest first. */
async function installWithPets(t) {
  const app = await rig.install(t);
  const pets = [
    [await drawMeme("cat"), ["cat", "sad"], "nobody asked for this meeting"],
    [await drawMeme("dog"), ["dog", "happy"]],
    [await drawGif("cat", "frog"), ["cat", "dancing"]]
  ];
  for (const [index, [file, labels, text]] of pets.entries()) {
    replyWith(labels, text);
    await app.importFiles(file);
    await app.untilTagged(index + 1);
  }
  return app;
}

const reasons = (app) =>
  app.byId("match-reason").evaluateAll((notes) => notes.map((note) => note.ariaLabel));

async function untilResults(app, query, count) {
  await app.search(query);
  await app.untilCount("match-reason", count);
}

test("finds by tag, text, translation and emoji with no connection, and says why", async (t) => {
  const app = await installWithPets(t);
  await app.goOffline();

  await untilResults(app, "köpek", 1);
  assert.deepEqual(await reasons(app), ["Matched tag: dog"]);
  await untilResults(app, "🐱", 2);
  await untilResults(app, "nobody asked", 1);
  assert.deepEqual(await reasons(app), ["Matched text: nobody asked"]);
  await app.search('"*( qzxwvk');
  await app.text("No match — try another word").waitFor();
});

test("filters narrow the results and the library", async (t) => {
  const app = await installWithPets(t);
  await untilResults(app, "cat", 2);
  await app.role("checkbox", "GIFs").click();
  await app.untilCount("item-tile", 1);
  assert.equal(await app.byId("badge-gif").count(), 1);

  await app.tap("Clear search");
  await app.role("checkbox", "Photos").click();
  await app.untilCount("item-tile", 2);
  await app.role("checkbox", "Videos").click();
  await app.tap("Show everything");
  await app.untilCount("item-tile", 3);
});

test("suggests tags, remembers searches that were used, and offers the most sent", async (t) => {
  const app = await installWithPets(t);
  await app.search("cat da");
  await app.role("button", "dancing").click();
  assert.equal((await app.byId("search-input").inputValue()).trim(), "cat dancing");

  await app.untilCount("match-reason", 2);
  await app.byId("tile-send").first().click();
  await app.text("Downloaded").waitFor();
  await app.tap("Clear search");
  await app.untilCount("most-sent-tile", 1);
  await app.role("button", "cat dancing").waitFor();

  await app.tap("Clear recent searches");
  await app.untilCount("recent-search", 0);
});

test("a tag chip searches for its tag, and edits to tags reach the results", async (t) => {
  const app = await installWithPets(t);
  await app.openTile(1);
  await app.role("textbox", "Add a tag").fill("Good Boy");
  await app.page.keyboard.press("Enter");
  await app.tap("Remove tag dog");
  await app.role("button", "Search for dog").waitFor({ state: "detached" });
  await app.tap("Search for good boy");

  await app.untilCount("match-reason", 1);
  assert.equal(await app.byId("search-input").inputValue(), "good boy");
});

test("results update as tags arrive", async (t) => {
  const app = await rig.install(t);
  await app.goOffline();
  await app.importFiles(await drawMeme("frog"));
  await app.untilCount("item-tile", 1);
  await app.search("frog");
  await app.text("No match — try another word").waitFor();

  replyWith(["frog"]);
  await app.goOnline();
  await app.untilCount("match-reason", 1);
});

test("results page past the first screen, newest first", async (t) => {
  const app = await rig.install(t);
  replyWith(["frog"], "the oldest");
  await app.importFiles(await drawMeme("frog"));
  await app.untilTagged(1);
  replyWith(["frog"]);
  await app.importFiles(...(await drawMany(50)));
  await app.tiles.nth(50).waitFor({ timeout: 120_000 });
  await app.untilTagged(51);

  await app.search("frog");
  await app.byId("match-reason").first().waitFor();
  const oldest = app.role("button", "Photo: the oldest");
  assert.equal(await oldest.count(), 0);
  // One leap, with no scrolling after it: the last row is drawn only when the list is at rest.
  const grid = await app.byId("item-grid").elementHandle();
  const { height } = await app.tiles.first().boundingBox();
  await grid.evaluate((list) => (list.scrollTop = list.scrollHeight));
  await app.page.waitForFunction(
    ([list, allRows]) => list.scrollHeight > allRows,
    [grid, (51 / 3) * height]
  );
  await app.page.waitForFunction(() => {
    document.querySelector('[data-testid="item-grid"]').scrollTop += 400;
    return document.querySelector('[aria-label="Photo: the oldest"]');
  });

  await app.search("frogs");
  await app.page.waitForFunction((list) => list.scrollTop === 0, grid);
});

test("a selection keeps to its item when a search moves the tiles", async (t) => {
  const app = await installWithPets(t);
  await app.longPress(app.tiles.last());
  await untilResults(app, "sad", 1);
  assert.equal(await app.tiles.getAttribute("aria-checked"), "true");
  await untilResults(app, "cat", 2);
  assert.deepEqual(await app.tiles.evaluateAll((tiles) => tiles.map((tile) => tile.ariaChecked)), [
    "false",
    "true"
  ]);
});

test("the grid never empties while a word is typed or composed", async (t) => {
  const app = await installWithPets(t);
  await app.page.evaluate(() => {
    globalThis.fewestTiles = Infinity;
    new MutationObserver(() => {
      const tiles = document.querySelectorAll('[data-testid="item-tile"]').length;
      globalThis.fewestTiles = Math.min(globalThis.fewestTiles, tiles);
    }).observe(document.body, { childList: true, subtree: true });
  });
  await app.byId("search-input").pressSequentially("dancing", { delay: 200 });
  await app.untilCount("match-reason", 1);
  await app.tap("Clear search");

  const keyboard = await app.page.context().newCDPSession(app.page);
  for (const text of ["ｎ", "ね", "ねｋ"]) {
    await keyboard.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length
    });
    await app.page.waitForTimeout(300);
  }
  await keyboard.send("Input.insertText", { text: "猫" });
  await app.untilCount("match-reason", 2);

  assert.equal(await app.byId("search-input").inputValue(), "猫");
  assert.ok((await app.page.evaluate(() => globalThis.fewestTiles)) > 0);
});
