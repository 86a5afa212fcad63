import assert from "node:assert/strict";
import { test } from "node:test";
import lexicon from "../../../lexicon/nodeLexicon.js";
import { queueForTagging } from "../../../services/library/items.js";
import { createSearch } from "../../../services/search/createSearch.js";
import { settle, status } from "../account/scriptedDevice.js";
import { openQueue, tagged } from "./openQueue.js";

test("a save is sent at once, with the tier, the app language and a neutral file name", async (t) => {
  const world = await openQueue(t);
  world.hold();
  await world.add();
  const [{ body, headers }] = world.backend.callsTo("/tag");
  assert.deepEqual(
    [body.get("tier"), body.get("maxTags"), body.get("frames").name, headers["Accept-Language"]],
    ["standard", "5", "frame-1.jpg", "tr"]
  );
  assert.deepEqual(await world.states(), { "tagging 0": 1 });
  assert.equal(await world.queue.countWaiting(), 1);
});

test("the reply is stored, announced, and searchable in both languages", async (t) => {
  const world = await openQueue(t);
  const held = world.hold();
  const [id] = await world.add();
  const announced = [];
  world.events.subscribe((event) => announced.push(event));
  const tags = [{ label: "Zıpzıp", language: "tr", labelEn: "boing", confidence: 0.8 }];
  await held[0](tagged([], { tags, language: "tr", extractedText: "pazartesi sendromu" }));

  const item = await world.library.getItem(id);
  assert.deepEqual(
    [item.tagStatus, item.modelTier, item.detectedLanguage, item.extractedText],
    ["tagged", "standard", "tr", "pazartesi sendromu"]
  );
  assert.deepEqual(announced, [{ type: "itemsChanged", ids: [id] }]);
  const search = createSearch({ ...world.device, lexicon });
  for (const query of ["zıpzıp", "boing", "sendromu"]) {
    assert.equal((await search.find({ query, limit: 9 })).results[0].id, id);
  }
  assert.equal(await world.queue.countWaiting(), 0);
});

test("a cut list is limited on the standard tier only", async (t) => {
  const world = await openQueue(t);
  world.answer(tagged([..."abcdefg"], { truncated: true }));
  const [id] = await world.add();
  assert.deepEqual(await world.states(), { "limited 0": 1 });
  assert.equal((await world.labels(id)).length, 5);
  world.tier = "advanced";
  await world.queue.retag([id]);
  assert.deepEqual(await world.states(), { "tagged 0": 1 });
  assert.equal((await world.labels(id)).length, 7);
  assert.equal(world.backend.calls.at(-1).body.get("maxTags"), "25");
});

test("Retag swaps AI tags only on success, and respects what the user did", async (t) => {
  const world = await openQueue(t);
  world.answer(tagged(["cat", "wrong", "old"]));
  const [id] = await world.add();
  const { tags } = await world.library.getItem(id);
  await world.library.removeTag(id, tags.find(({ label }) => label === "wrong").id);
  await world.library.addTag(id, "mine", "en");

  world.answer(status(500));
  await world.queue.retag([id]);
  assert.deepEqual(await world.labels(id), ["cat", "mine", "old"]);
  world.answer(tagged(["cat", "wrong", "new"]));
  await world.queue.retag([id]);
  assert.deepEqual(await world.labels(id), ["cat", "mine", "new"]);
});

test("premium ending in the middle of Retag all drops no tag", async (t) => {
  const world = await openQueue(t);
  world.tier = "advanced";
  world.answer(tagged([..."abcdefg"]));
  const [id] = await world.add();
  await world.network.set(false);
  await world.queue.retagAll();
  assert.deepEqual(await world.states(), { "pending 0": 1 });
  world.tier = "standard";
  await world.network.set(true);
  assert.deepEqual(await world.states(), { "tagged 0": 1 });
  assert.equal((await world.labels(id)).length, 7);
});

test("a Retag in mid-flight wins over the reply to the older request", async (t) => {
  const world = await openQueue(t);
  const held = world.hold();
  const [id] = await world.add();
  await world.queue.retag([id]);
  await settle();
  await held[0](tagged(["stale"]));
  assert.deepEqual(await world.states(), { "tagging 0": 1 });
  await held[1](tagged(["fresh"]));
  assert.deepEqual(await world.labels(id), ["fresh"]);
});

test("deleting an item in mid-flight cancels its request and leaves nothing", async (t) => {
  const world = await openQueue(t);
  const held = world.hold();
  const ids = await world.add({ count: 2 });
  await world.library.deleteItems([ids[0]]);
  await settle();
  assert.deepEqual(
    world.backend.callsTo("/tag").map(({ signal }) => signal.aborted),
    [true, false]
  );
  for (const answer of held) await answer();
  assert.deepEqual(await world.device.db.all("SELECT itemId FROM tags"), [{ itemId: ids[1] }]);
  assert.deepEqual(await world.states(), { "tagged 0": 1 });
});

test("a link is tagged from its preview, and from nothing when it has none", async (t) => {
  const world = await openQueue(t);
  world.library.withFrames = (item, work) => work([]);
  world.library.links = { completePreview: async (item) => item };
  await world.add({ mediaType: "link", hasTitle: false });
  world.library.links.completePreview = ({ id }) =>
    world.device.db.get("UPDATE items SET linkTitle = 'Fetched' WHERE id = ? RETURNING *", [id]);
  await world.add({ mediaType: "link", hasTitle: false });
  assert.deepEqual(world.asked(), ["Fetched"]);
  assert.deepEqual(await world.states(), { "tagged 0": 2 });
});

test("a job that the library adds for a late preview is picked up", async (t) => {
  const world = await openQueue(t);
  const [id] = await world.add();
  await world.device.db.transaction((tx) => queueForTagging(tx, id, world.clock.now(), false));
  world.answer(tagged(["dog"]));
  world.events.emit({ type: "tagJobsAdded" });
  assert.deepEqual(await world.labels(id), ["dog"]);
});

test("a preview that arrives in mid-flight is what gets tagged", async (t) => {
  const world = await openQueue(t);
  const held = world.hold();
  const [id] = await world.add();
  await world.device.db.run("UPDATE items SET linkTitle = 'Fetched'");
  await held[0](tagged(["stale"]));
  await held[1](tagged(["fresh"]));
  assert.deepEqual([world.asked(), await world.labels(id)], [[id, "Fetched"], ["fresh"]]);
});
