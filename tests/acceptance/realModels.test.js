import assert from "node:assert/strict";
import { before, test } from "node:test";
import { setUpBrowser } from "../support/browserApp.js";
import { drawMeme } from "../support/drawMeme.js";

// The first premium request may wait for the advanced model to download.
const MODEL_WAIT_MS = 20 * 60_000;

const rig = setUpBrowser({});
const pictures = {};

before(async () => {
  pictures.cat = await drawMeme("cat", "YOU SAID FIVE MINUTES");
  pictures.pizza = await drawMeme("pizza", "DIET STARTS TOMORROW");
  pictures.turkish = await drawMeme("coffee", "BUGÜN PAZARTESİ", "YİNE ÇALIŞMAK VAR");
  pictures.busy = await drawMeme("breakfast", "MONDAY AT WORK", "DIET STARTS LATER");
});

async function saveBusyPicture(t) {
  const app = await rig.install(t);
  await app.importFiles(pictures.busy);
  await app.untilTagged(1);
  await app.openTile();
  return app;
}

test("1. a shared photo comes first with a spinner, then has 1 to 5 tags", async (t) => {
  const app = await rig.install(t);
  await app.importFiles(pictures.pizza);
  await app.untilTagged(1);

  const release = await app.holdTagging();
  await app.share({ files: [pictures.cat] });
  await app.untilCount("item-tile", 2);
  await app.tiles.first().getByTestId("tagging-spinner").waitFor();
  release();
  await app.untilTagged(2);

  await app.openTile();
  const tags = await app.tags();
  assert.ok(tags.length >= 1 && tags.length <= 5, `tags: ${tags}`);
  assert.match(await app.byId("extracted-text").innerText(), /five\s+minutes/i);
});

test('2. "cat reaction" finds the cat first', async (t) => {
  const app = await rig.install(t);
  await app.importFiles(pictures.cat, pictures.pizza);
  await app.untilTagged(2);

  await app.search("cat reaction");
  await app.byId("match-reason").first().waitFor();
  await app.openTile();
  assert.match(await app.byId("extracted-text").innerText(), /five\s+minutes/i);
  assert.match((await app.tags()).join(), /\bcat\b/);
});

test("3. a Turkish word from the caption finds the item", async (t) => {
  const app = await rig.install(t);
  await app.importFiles(pictures.turkish, pictures.cat);
  await app.untilTagged(2);

  await app.search("çalışmak");
  await app.byId("match-reason").first().waitFor();
  await app.openTile();
  assert.match(await app.byId("extracted-text").innerText(), /pazartes/i);
});

test("6. on the free tier a busy picture is limited to 5 tags, with the upgrade hint", async (t) => {
  const app = await saveBusyPicture(t);
  await app.role("button", "Upgrade for more tags").waitFor();
  assert.equal((await app.tags()).length, 5);
  const [item] = (await app.exportedLibrary()).items;
  assert.equal(item.tagStatus, "limited");
});

test("7. after a purchase, Retag gives more than 5 tags from the advanced model", async (t) => {
  const app = await saveBusyPicture(t);
  await app.tap("Upgrade for more tags");
  await app.tap("Monthly · $4.99");
  await app.tap("Retag");

  await app.byId("tag-chip").nth(5).waitFor({ timeout: MODEL_WAIT_MS });
  const [item] = (await app.exportedLibrary()).items;
  assert.equal(item.modelTier, "advanced");
  assert.equal(item.tagStatus, "tagged");
});
