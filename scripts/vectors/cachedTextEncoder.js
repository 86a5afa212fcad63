import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { openTextEncoder } from "./textEncoder.js";

const CHUNK = 32;

/** Unit vectors for `texts`. Each is kept beside the model, so only new texts cost any time. */
export async function encodeTexts(texts, { onProgress, ...options }) {
  const folder = join(options.modelsDir, options.checkpoint.repository);
  mkdirSync(folder, { recursive: true });
  const cache = new Database(join(folder, `texts-${options.checkpoint.revision}.db`));
  cache.exec("CREATE TABLE IF NOT EXISTS vectors (text TEXT PRIMARY KEY, vector BLOB)");
  const select = cache.prepare("SELECT vector FROM vectors WHERE text = ?").pluck();
  const insert = cache.prepare("INSERT OR IGNORE INTO vectors VALUES (?, ?)");
  const store = cache.transaction((chunk, vectors) =>
    chunk.forEach((text, i) => insert.run(text, Buffer.from(vectors[i].buffer)))
  );

  const missing = [...new Set(texts)].filter((text) => !select.get(text));
  if (missing.length > 0) {
    const encoder = await openTextEncoder(options);
    for (let done = 0; done < missing.length; done += CHUNK) {
      const chunk = missing.slice(done, done + CHUNK);
      store(chunk, await encoder.encode(chunk));
      onProgress?.({ done: done + chunk.length, total: missing.length });
    }
    await encoder.close();
  }
  const vectors = texts.map((text) => new Float32Array(Uint8Array.from(select.get(text)).buffer));
  cache.close();
  return vectors;
}
