import { setTimeout as sleep } from "node:timers/promises";

const PATIENCE_MS = 60_000;

/** Polls until `isDone()` gives something truthy, and returns that. */
export async function waitUntil(isDone) {
  const deadline = performance.now() + PATIENCE_MS;
  while (performance.now() < deadline) {
    const result = await isDone();
    if (result) return result;
    await sleep(5);
  }
  throw new Error(`Gave up waiting for ${isDone}`);
}
