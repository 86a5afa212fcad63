import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import fc from "fast-check";
import { createWorkQueue } from "../../../server/tagging/createWorkQueue.js";

const step = fc.record({ action: fc.constantFrom("add", "end", "fail", "abort"), which: fc.nat() });

test("jobs start in order, within the bound, and never after an abort", async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 3 }), fc.array(step, { size: "+1" }), check),
    { seed: 3, numRuns: 100 }
  );

  async function check(concurrency, steps) {
    const queue = createWorkQueue({ concurrency, length: 2 });
    const running = new Map();
    const waiting = [];
    const started = [];

    function add(job) {
      waiting.push(job);
      const work = () =>
        new Promise((end, fail) => {
          started.push([waiting.shift(), job]);
          running.set(job, { end, fail });
        });
      queue.run(work, job.signal).catch(() => {});
    }

    for (const { action, which } of steps) {
      const jobs = [...running.keys(), ...waiting];
      const job = jobs[which % jobs.length];
      if (action === "add") add(new AbortController());
      else if (action === "abort") {
        job?.abort();
        if (waiting.includes(job)) waiting.splice(waiting.indexOf(job), 1);
      } else if (running.has(job)) {
        running.get(job)[action]();
        running.delete(job);
      }
      await nextTurn();
      assert.deepEqual(queue.load(), { running: running.size, waiting: waiting.length });
      assert.equal(running.size, Math.min(concurrency, running.size + waiting.length));
      assert.equal(queue.isFull(), waiting.length >= 2);
    }
    started.forEach(([first, job]) => assert.equal(job, first));
  }
});
