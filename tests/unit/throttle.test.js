import assert from "node:assert/strict";
import { test } from "node:test";
import throttle from "../../services/throttle.js";

test("a burst runs its first call at once and its last after the period", (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const seen = [];
  const run = throttle((value) => seen.push(value), 100);
  [1, 2, 3].forEach((value) => run(value));
  assert.deepEqual(seen, [1]);
  t.mock.timers.tick(100);
  t.mock.timers.tick(100);
  run(4);
  assert.deepEqual(seen, [1, 3, 4]);
});
