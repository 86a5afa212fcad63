import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { deserialize, serialize } from "node:v8";

/** Encoding takes many minutes, so a later run encodes only the texts that `file` lacks. */
export async function cachedVectors(file, texts, encode) {
  const known = existsSync(file) ? deserialize(readFileSync(file)) : new Map();
  const missing = [...new Set(texts)].filter((text) => !known.has(text));
  if (missing.length) {
    (await encode(missing)).forEach((vector, at) => known.set(missing[at], vector));
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, serialize(known));
  }
  return texts.map((text) => known.get(text));
}
