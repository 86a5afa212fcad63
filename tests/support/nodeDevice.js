import { createHash, randomUUID } from "node:crypto";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import openNodeDatabase from "./nodeDatabase.js";
import createNodeFiles from "./nodeFiles.js";
import { pictures, videos } from "./nodeMedia.js";

function createMemoryStore() {
  const values = new Map();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    clear: async () => values.clear()
  };
}

/**
 * A device for tests and benchmarks. Without a `directory` it keeps the database in memory and
 * the files in a temporary folder, which `close()` removes.
 */
export async function openNodeDevice({ directory, ...overrides } = {}) {
  const root = directory ?? (await mkdtemp(join(tmpdir(), "meme-library-")));
  await mkdir(root, { recursive: true });
  const db = openNodeDatabase(directory && join(root, "library.db"));
  const settings = createMemoryStore();

  return {
    directory: root,
    db,
    files: createNodeFiles(join(root, "files")),
    pictures,
    videos,
    digest: async (bytes) => createHash("sha256").update(bytes).digest(),
    uuid: randomUUID,
    fetch: (...request) => fetch(...request),
    clock: {
      now: () => Date.now(),
      setTimeout: (callback, delay) => setTimeout(callback, delay),
      clearTimeout: (timer) => clearTimeout(timer)
    },
    preferences: {
      getItem: settings.get,
      setItem: settings.set,
      removeItem: settings.remove,
      clear: settings.clear
    },
    secrets: createMemoryStore(),
    network: { isOnline: async () => true, onChange: () => () => {} },
    onBackground() {},
    backendUrl: null,
    async close() {
      await db.close();
      if (!directory) await rm(root, { recursive: true, force: true });
    },
    ...overrides
  };
}
