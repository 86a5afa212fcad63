import { existsSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { downloadFile, downloadFiles } from "./downloadFile.js";
import { MODEL_FILES } from "./modelFiles.js";

// The text models are small, so they normally arrive before the picture model does.
const TEXT_MODELS_GRACE_MS = 2000;

/** Fetches what MODELS_DIR lacks. Only the standard tier's files are ever waited for at start-up. */
export function createModelStore({ modelsDir, onProgress, log, files = MODEL_FILES }) {
  const closing = new AbortController();
  const { signal } = closing;
  const missing = (list) => list.filter((file) => !existsSync(join(modelsDir, file.path)));
  const running = new Set();
  const tiers = {};

  function track(promise) {
    const settled = Promise.allSettled([promise]).then(() => running.delete(settled));
    running.add(settled);
    return promise;
  }

  function fetchTier(tier, options) {
    const download = () => downloadFiles(files[tier], modelsDir, { ...options, signal });
    tiers[tier] ??= track(download()).catch((error) => {
      delete tiers[tier];
      throw error;
    });
    return tiers[tier];
  }

  async function fetchTextModels() {
    const downloads = missing(files.text).map((file) => downloadFile(file, modelsDir, { signal }));
    await Promise.allSettled(downloads);
  }

  return {
    /** `newTextModels` settles when no more text models will come, which may be after the start. */
    async fetchForStart() {
      const isFirstStart = missing(files.standard).length > 0;
      const newTextModels = track(fetchTextModels());
      await fetchTier("standard", { onProgress });
      if (isFirstStart) {
        await Promise.race([newTextModels, sleep(TEXT_MODELS_GRACE_MS, null, { ref: false })]);
      }
      fetchTier("advanced").catch((error) => signal.aborted || log(error.message));
      return { newTextModels };
    },
    fetchTier,
    hasTier: (tier) => missing(files[tier]).length === 0,
    missingFiles: () =>
      missing(files.text).map(({ path, url }) => ({ path: join(modelsDir, path), url })),
    async close() {
      closing.abort();
      await Promise.all(running);
    }
  };
}
