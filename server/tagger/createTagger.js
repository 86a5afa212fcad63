import "./noTelemetry.js";
import { availableParallelism } from "node:os";
import { createModelStore } from "./createModelStore.js";
import { createWorkerCaller } from "./workerCalls.js";

// One picture has too few patches to keep more threads busy.
const MOST_USEFUL_THREADS = 8;

function unlessAborted(promise, signal) {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) reject(signal.reason);
    signal?.addEventListener("abort", () => reject(signal.reason), { once: true });
    promise.then(resolve, reject);
  });
}

/** Downloads what the standard tier lacks and loads it in a worker thread. */
export async function createTagger({
  modelsDir,
  threads = Math.min(availableParallelism(), MOST_USEFUL_THREADS),
  onProgress,
  log = console.warn
}) {
  const store = createModelStore({ modelsDir, onProgress, log });
  const worker = createWorkerCaller(new URL("worker.js", import.meta.url), { modelsDir, threads });
  let unreadableScripts;
  let closed;

  async function shutDown() {
    await store.close();
    await worker.call("close").finally(worker.stop);
  }

  const whenDownloaded = (tier, signal) => unlessAborted(store.fetchTier(tier), signal);

  async function openTextReader() {
    if (!closed) unreadableScripts = await worker.call("openTextReader");
  }

  try {
    const { newTextModels } = await store.fetchForStart();
    const missingAtStart = store.missingFiles().length;
    await openTextReader();
    await worker.call("openTier", "standard");
    newTextModels
      .then(() => store.missingFiles().length < missingAtStart && openTextReader())
      .catch((error) => log(error.message));
  } catch (error) {
    await Promise.allSettled([shutDown()]);
    throw error;
  }

  return {
    concurrency: 1,
    whenDownloaded,
    async tag(request, { signal } = {}) {
      await whenDownloaded(request.tier, signal);
      if (closed) throw new Error("The tagger is closed.");
      return worker.call("tag", request, signal);
    },
    status: () => ({
      unreadableScripts,
      missingFiles: store.missingFiles(),
      isAdvancedDownloaded: store.hasTier("advanced")
    }),
    close: () => (closed ??= shutDown())
  };
}
