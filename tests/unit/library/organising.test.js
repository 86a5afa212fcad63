import assert from "node:assert/strict";
import { test } from "node:test";
import { gifOf } from "../../support/sampleMedia.js";
import { incomingOf, openTestLibrary } from "../../support/testLibrary.js";

const idsOf = (items) => items.map(({ id }) => id);

test("items are paged newest first, by type and by collection", async (t) => {
  const { device, library, add } = await openTestLibrary(t);
  const { id: collectionId } = await library.collections.create("Work");
  const [a, b, c] = [await add(1, { collectionId }), await add(2), await add(3, { collectionId })];
  const { item: gif } = await library.save(incomingOf(gifOf(4, 4, [{ colour: "red" }])));
  await device.db.run("UPDATE items SET tagStatus = 'failed' WHERE id = ?", [b.id]);
  const list = async (page) => idsOf(await library.listItems({ limit: 9, ...page }));

  assert.deepEqual(await list({ offset: 1, limit: 2 }), [c.id, b.id]);
  assert.deepEqual(await list({ mediaType: "gif" }), [gif.id]);
  assert.deepEqual(await list({ collectionId, mediaType: "image", offset: 1 }), [a.id]);
  assert.deepEqual(await library.countItems(), { total: 4, failed: 1 });
  assert.deepEqual(await library.countItems({ collectionId }), { total: 2, failed: 0 });
  assert.deepEqual(await library.failedItemIds(), [b.id]);
  assert.deepEqual(idsOf(await library.getItems([b.id, "gone", c.id, a.id])), [b.id, c.id, a.id]);
  assert.equal(await library.getItem("gone"), null);
});

test("sends are counted", async (t) => {
  const { library, add } = await openTestLibrary(t);
  const [once, twice] = [await add(1), await add(2), await add(3)];
  for (const { id } of [twice, twice, once]) await library.recordSend(id);
  const sent = await library.mostSent(9);
  assert.deepEqual(
    sent.map(({ id, sendCount }) => [id, sendCount]),
    [
      [twice.id, 2],
      [once.id, 1]
    ]
  );
  assert.ok(sent[0].lastSentAt >= twice.createdAt);
});

test("a typed tag is tidied, kept once and limited to 40 characters", async (t) => {
  const { library, add, labelsOf } = await openTestLibrary(t);
  const { id } = await add(1);
  for (const label of ["  Grumpy \n CAT ", "grumpy cat", "İSTANBUL", "😀".repeat(40)]) {
    await library.addTag(id, label, "en");
  }
  assert.deepEqual(await labelsOf(id), ["grumpy cat", "istanbul", "😀".repeat(40)]);
  for (const label of [" \u200b", "a".repeat(41)]) {
    await assert.rejects(library.addTag(id, label), { code: "tagLength", details: { length: 40 } });
  }
});

test("retagging keeps the user's tags and does not bring back removed ones", async (t) => {
  const { library, add, tagAsAi, labelsOf } = await openTestLibrary(t);
  const { id } = await add(1);
  await tagAsAi(id, [["kedi", "cat"], "Sofa", "sofa", "sad", "old"]);
  await library.addTag(id, "sad");
  await library.removeTag(id, (await library.getItem(id)).tags[0].id);

  await tagAsAi(id, [["gato", "cat"], "sofa", "new"]);
  assert.deepEqual(await labelsOf(id), ["sad", "sofa", "new"]);
});

test("a tag for an item that has been deleted does not bring it back", async (t) => {
  const { device, library, add } = await openTestLibrary(t);
  const { id } = await add(1);
  await library.deleteItems([id]);
  await library.addTag(id, "late");
  assert.deepEqual(await device.db.all("SELECT * FROM tags"), []);
});

test("a collection's name has 1 to 40 characters and is unique whatever the case", async (t) => {
  const { collections } = (await openTestLibrary(t)).library;
  for (const [name, clash] of [
    ["Work", " WORK "],
    ["Straße", "STRASSE"],
    ["İş", "iŞ"],
    ["é", "E\u0301"]
  ]) {
    await collections.create(name);
    await assert.rejects(collections.create(clash), {
      code: "collectionNameTaken",
      details: { name }
    });
  }
  for (const name of ["", "  ", "x".repeat(41)]) {
    await assert.rejects(collections.create(name), { code: "collectionNameLength" });
  }

  const [work] = await collections.list();
  await collections.rename(work.id, "WORK");
  await assert.rejects(collections.rename(work.id, "straße"), { code: "collectionNameTaken" });
  assert.deepEqual(
    (await collections.list()).map(({ name }) => name),
    ["WORK", "Straße", "İş", "é"]
  );
});

test("a cover that is deleted or taken out moves to the newest item", async (t) => {
  const { library, add } = await openTestLibrary(t);
  const { id } = await library.collections.create("Work");
  const items = [];
  for (const number of [0, 1, 2]) items.push(await add(number, { collectionId: id }));
  const state = async () => {
    const [{ count, coverThumbPath }] = await library.collections.list();
    return [count, items.findIndex((item) => item.thumbPath === coverThumbPath)];
  };

  assert.deepEqual(await state(), [3, 0]);
  await library.deleteItems([items[0].id]);
  assert.deepEqual(await state(), [2, 2]);
  await library.collections.removeItems(id, [items[2].id]);
  assert.deepEqual(await state(), [1, 1]);
  await library.deleteItems([items[1].id]);
  assert.deepEqual(await state(), [0, -1]);
});

test("deleting a collection keeps its items, and a save into it still saves", async (t) => {
  const { library, add, all } = await openTestLibrary(t);
  const { id } = await library.collections.create("Work");
  const item = await add(1);
  await library.collections.addItems(id, [item.id, item.id, "gone"]);
  assert.deepEqual((await library.getItem(item.id)).collections, [{ id, name: "Work" }]);

  await library.collections.remove(id);
  await add(2, { collectionId: id });
  assert.deepEqual([await library.collections.list(), (await all()).length], [[], 2]);
});
