import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { hang, settle, status, unreachable } from "../account/scriptedDevice.js";
import { HOUR, MINUTE, openQueue, SECOND, tagged } from "./openQueue.js";

const captivePortal = () => new Response("<html>");

for (const [name, answer] of Object.entries({
  "a 500": status(500),
  "a 503": status(503, { "retry-after": "5" }),
  "an unreachable server": unreachable,
  "a reply that is not ours": captivePortal
})) {
  test(`${name}: tries at 0, 30 s and 5 min, fails, and tries once more after 1 h`, async (t) => {
    const world = await openQueue(t);
    world.answer(answer);
    await world.add();
    for (const [wait, before, after] of [
      [30 * SECOND, "pending 1", "pending 2"],
      [5 * MINUTE, "pending 2", "failed 3"],
      [HOUR, "failed 3", "failed 4"]
    ]) {
      await world.clock.advance(wait - 1);
      assert.deepEqual(await world.states(), { [before]: 1 });
      await world.clock.advance(1);
      assert.deepEqual(await world.states(), { [after]: 1 });
    }
    await world.clock.advance(48 * HOUR);
    assert.equal(world.asked().length, 4);
  });
}

test("a hanging server times out, and the last try shows no spinner", async (t) => {
  const world = await openQueue(t);
  const held = world.hold();
  await world.add();
  await world.clock.advance(3 * MINUTE + 30 * SECOND + 5 * MINUTE + HOUR);
  assert.equal(held.length, 4);
  assert.deepEqual(await world.states(), { "failed 3": 1 });
  assert.equal(await world.queue.countWaiting(), 0);
  await held[3]();
  assert.deepEqual(await world.states(), { "tagged 3": 1 });
});

test("being offline is not an attempt, before or during a request", async (t) => {
  const world = await openQueue(t);
  await world.network.set(false);
  await world.add();
  await world.clock.advance(HOUR);
  assert.deepEqual(world.backend.calls, []);
  const held = world.hold();
  await world.network.set(true);
  await world.network.set(false);
  await held[0](unreachable);
  assert.deepEqual(await world.states(), { "pending 0": 1 });
  world.answer(tagged());
  await world.network.set(true);
  assert.deepEqual(await world.states(), { "tagged 0": 1 });
});

test("having no session is not an attempt, and sign-in is tried again by itself", async (t) => {
  const world = await openQueue(t);
  const { answers } = world.backend;
  const working = answers["/auth/anonymous"];
  answers["/auth/anonymous"] = unreachable;
  await world.add({ count: 3 });
  await world.clock.advance(10 * MINUTE);
  assert.deepEqual(await world.states(), { "pending 0": 3 });
  assert.ok(world.backend.calls.length <= 2 * 21);
  answers["/auth/anonymous"] = working;
  await world.clock.advance(30 * SECOND);
  assert.deepEqual(await world.states(), { "tagged 0": 3 });
});

for (const [code, retryAfter, wait] of [
  [429, "120", 2 * MINUTE],
  [429, "Tue, 01 Jan 2030 00:10:00 GMT", 10 * MINUTE],
  [403, "", HOUR]
]) {
  test(`a ${code} with Retry-After "${retryAfter}" is limited until then`, async (t) => {
    const world = await openQueue(t);
    world.answer(status(code, { "retry-after": retryAfter }));
    await world.add();
    world.answer(tagged());
    await world.clock.advance(wait - 1);
    assert.deepEqual(await world.states(), { "limited 0": 1 });
    await world.clock.advance(1);
    assert.deepEqual(await world.states(), { "tagged 0": 1 });
  });
}

test("a backlog over quota is not uploaded item by item", async (t) => {
  const world = await openQueue(t);
  world.answer(status(429, { "retry-after": "60" }));
  await world.add({ count: 20 });
  assert.deepEqual(await world.states(), { "limited 0": 20 });
  assert.ok(world.asked().length <= 2);
  world.answer(tagged());
  await world.clock.advance(MINUTE);
  assert.deepEqual(await world.states(), { "tagged 0": 20 });
});

test("an item that can never be tagged fails at once and holds up nothing", async (t) => {
  const world = await openQueue(t);
  const { withFrames } = world.library;
  world.library.withFrames = (item, work) =>
    item.id === "item-1" ? Promise.reject(new Error("undecodable")) : withFrames(item, work);
  world.answer((init) => (init.body.get("linkTitle") === "item-2" ? status(422) : tagged())(init));
  await world.add({ count: 5 });
  await world.clock.advance(0);
  assert.deepEqual(await world.states(), { "failed 1": 2, "tagged 0": 3 });
  assert.deepEqual(await world.device.db.all("SELECT * FROM tagJobs"), []);
});

test("a backlog flies two at a time, and a new save does not wait for it", async (t) => {
  const world = await openQueue(t);
  const held = world.hold();
  await world.add({ count: 10 });
  assert.deepEqual(world.asked(), ["item-1", "item-2"]);
  await world.add({ count: 2, isBacklog: false });
  assert.deepEqual(world.asked().slice(2), ["item-11"]);
  await held[0]();
  assert.deepEqual(world.asked().slice(3), ["item-12"]);
});

for (const isBacklog of [true, false]) {
  test(`one job probes a failing server for the waiting rest (backlog: ${isBacklog})`, async (t) => {
    const world = await openQueue(t);
    await world.network.set(false);
    await world.add({ count: 30, isBacklog });
    await world.clock.advance(SECOND);
    world.answer(status(500));
    await world.network.set(true);
    await world.clock.advance(3 * HOUR);
    // Single saves that were already in flight follow their own schedule.
    const failed = isBacklog ? 1 : 3;
    assert.deepEqual(await world.states(), { "failed 4": failed, "pending 0": 30 - failed });
    assert.ok(world.asked().length < 60);
    world.answer(tagged());
    await world.clock.advance(5 * MINUTE);
    assert.deepEqual(await world.states(), { "failed 4": failed, "tagged 0": 30 - failed });
  });
}

test("a busy server costs a backlog no attempt, and sets its pace", async (t) => {
  const world = await openQueue(t);
  world.answer(status(503, { "retry-after": "5" }));
  await world.add({ count: 10 });
  await world.clock.advance(MINUTE);
  assert.deepEqual(await world.states(), { "pending 0": 10 });
  assert.equal(world.asked().length, 2 + 12);
  world.answer(tagged());
  await world.clock.advance(5 * SECOND);
  assert.deepEqual(await world.states(), { "tagged 0": 10 });
});

test("items that break the server do not hold the backlog up, and end as failed", async (t) => {
  const world = await openQueue(t);
  const isPoison = ({ body }) => ["item-1", "item-2"].includes(body.get("linkTitle"));
  world.answer((init) => (isPoison(init) ? status(500) : tagged())(init));
  await world.add({ count: 10 });
  await world.clock.advance(MINUTE);
  assert.equal((await world.states())["tagged 0"], 8);
  await world.clock.advance(3 * HOUR);
  assert.deepEqual(await world.states(), { "failed 4": 2, "tagged 0": 8 });
});

test("stop cancels requests, counts no attempt and leaves no timer", async (t) => {
  const world = await openQueue(t);
  world.answer(hang);
  await world.add({ count: 3 });
  await world.queue.stop();
  await world.network.set(true);
  assert.deepEqual(await world.states(), { "pending 0": 3 });
  assert.deepEqual([world.clock.timers.size, world.asked().length], [0, 2]);
  world.answer(tagged());
  await world.queue.start();
  assert.deepEqual(await world.states(), { "tagged 0": 3 });
});

test("a launch frees jobs left in tagging, and ones dated by a clock since set back", async (t) => {
  const world = await openQueue(t);
  await world.network.set(false);
  await world.add();
  await world.device.db.run("UPDATE items SET tagStatus = 'tagging'");
  world.clock.jump(-1000 * HOUR);
  await world.launch();
  assert.deepEqual(await world.states(), { "pending 0": 1 });
  await world.network.set(true);
  assert.deepEqual(await world.states(), { "tagged 0": 1 });
});

test("a reply that cannot be stored is asked for again later", async (t) => {
  const world = await openQueue(t);
  const { db } = world.device;
  await db.exec("CREATE TRIGGER full BEFORE INSERT ON tags BEGIN SELECT RAISE(FAIL, 'full'); END");
  await world.add();
  assert.equal(world.asked().length, 1);
  await db.exec("DROP TRIGGER full");
  await world.clock.advance(30 * SECOND);
  assert.deepEqual(await world.states(), { "tagged 0": 1 });
});

test("whatever happens, every item ends tagged or failed once all is well", async (t) => {
  const answers = [tagged(), status(500), status(503), status(429), status(401), status(400), hang];
  const actions = [
    (world, n) => world.add({ count: 1 + (n % 4) }),
    (world, n) => world.answer(answers[n % answers.length]),
    (world, n) => world.network.set(n % 3 > 0),
    (world, n) => world.clock.advance(n * 10 * SECOND),
    (world, n) => world.queue.retag([`item-${n % 5}`]),
    (world, n) => world.library.deleteItems([`item-${n % 5}`]),
    (world) => world.queue.retagAll(),
    (world) => world.launch()
  ];
  const steps = fc.array(fc.tuple(fc.nat(actions.length - 1), fc.nat(60)), { size: "+1" });
  await fc.assert(
    fc.asyncProperty(steps, async (story) => {
      const world = await openQueue(t);
      for (const [action, n] of story) await actions[action](world, n);
      world.answer(tagged());
      await world.network.set(true);
      await settle();
      await world.clock.advance(3 * HOUR);
      for (const state of Object.keys(await world.states()))
        assert.match(state, /^(tagged|failed)/);
      assert.deepEqual(await world.device.db.all("SELECT * FROM tagJobs"), []);
    }),
    { seed: 11, numRuns: 25 }
  );
});
