import { asRefusal } from "./failures.js";

/** Enough to keep the decoder busy while another save waits for the disk. */
const SAVES_AT_ONCE = 4;

/**
 * Saves entries a few at a time, committing them in their order, and returns the summary.
 * `save(entry, beforeCommit)` resolves to `{ outcome, item }`. A refused entry stops nothing.
 */
export default async function runBatch({ entries, total, nameOf, save, isCancelled, onProgress }) {
  const summary = { savedIds: [], duplicateIds: [], refused: [], cancelled: false };
  const running = [];
  let done = 0;

  async function run(entry, previous) {
    const beforeCommit = async () => {
      await previous;
      if (isCancelled()) throw new Error("Cancelled");
    };
    const result = await save(entry, beforeCommit).catch(asRefusal);
    await previous;
    if (result.item) {
      summary[result.outcome === "saved" ? "savedIds" : "duplicateIds"].push(result.item.id);
    } else if (!isCancelled()) {
      summary.refused.push({ name: nameOf(entry), code: result.code, details: result.details });
    } else {
      return;
    }
    done += 1;
    onProgress?.({ done, total });
  }

  onProgress?.({ done, total });
  try {
    for await (const entry of entries) {
      if (isCancelled()) break;
      running.push(run(entry, running[running.length - 1]));
      if (running.length === SAVES_AT_ONCE) await running.shift();
    }
  } finally {
    await Promise.all(running);
  }
  return { ...summary, cancelled: done < total };
}
