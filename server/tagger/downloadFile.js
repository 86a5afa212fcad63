import { createWriteStream, existsSync } from "node:fs";
import { appendFile, mkdir, rename, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";
import lockfile from "proper-lockfile";
import { headerLength, LENGTH_BYTES, sliceHeader } from "./siglip/safetensors.js";

const FRUITLESS_TRIES = 3;
const PAUSE_MS = 500;
const STALE_LOCK_MS = 20_000;

class Refused extends Error {}

async function request(url, range, signal) {
  const headers = { "accept-encoding": "identity", ...(range && { range: `bytes=${range}` }) };
  const response = await fetch(url, { headers, signal });
  if (response.status === (range ? 206 : 200)) return response;
  await response.body?.cancel();
  if (response.ok) throw new Refused("the server does not send byte ranges");
  throw new (response.status < 500 ? Refused : Error)(`HTTP ${response.status}`);
}

async function fetchBytes(url, start, length, signal) {
  const response = await request(url, `${start}-${start + length - 1}`, signal);
  return Buffer.from(await response.arrayBuffer());
}

async function writeBody(response, partial, { received, total }, onProgress) {
  async function* counted(chunks) {
    for await (const chunk of chunks) {
      received += chunk.length;
      onProgress({ received, total });
      yield chunk;
    }
  }
  await pipeline(response.body, counted, createWriteStream(partial, { flags: "a" }));
}

async function fetchWhole({ url }, partial, { signal, onProgress }) {
  const response = await request(url, null, signal);
  await writeFile(partial, "");
  const total = Number(response.headers.get("content-length"));
  await writeBody(response, partial, { received: 0, total }, onProgress);
}

const sizeOf = async (path) => (existsSync(path) ? (await stat(path)).size : 0);

// The revision is pinned, so the bytes that an earlier run left are still the right ones.
async function fetchTensors({ url, tensorPrefix }, partial, { signal, onProgress }) {
  const length = headerLength(await fetchBytes(url, 0, LENGTH_BYTES, signal));
  const slice = sliceHeader(await fetchBytes(url, LENGTH_BYTES, length, signal), tensorPrefix);
  await appendFile(partial, slice.header.subarray(await sizeOf(partial)));
  const received = (await sizeOf(partial)) - slice.header.length;
  if (received < slice.length) {
    const range = `${slice.start + received}-${slice.start + slice.length - 1}`;
    const response = await request(url, range, signal);
    await writeBody(response, partial, { received, total: slice.length }, onProgress);
  }
  if ((await sizeOf(partial)) !== slice.header.length + slice.length) {
    throw new Error("the reply had the wrong length");
  }
}

async function fetchPatiently(file, partial, options) {
  let furthest = 0;
  for (let fruitless = 1; ; fruitless++) {
    try {
      return await (file.tensorPrefix ? fetchTensors : fetchWhole)(file, partial, options);
    } catch (error) {
      const size = await sizeOf(partial);
      if (size > furthest) [furthest, fruitless] = [size, 0];
      if (error instanceof Refused || fruitless === FRUITLESS_TRIES) throw error;
      await sleep(PAUSE_MS * fruitless, null, { signal: options.signal });
    }
  }
}

async function waitForLock(target, signal, onCompromised) {
  for (;;) {
    try {
      return await lockfile.lock(target, { realpath: false, stale: STALE_LOCK_MS, onCompromised });
    } catch (error) {
      if (error.code !== "ELOCKED") throw error;
      await sleep(PAUSE_MS, null, { signal });
    }
  }
}

async function downloadAlone(file, target, { signal, onProgress }) {
  await mkdir(dirname(target), { recursive: true });
  const lostLock = new AbortController();
  const unlock = await waitForLock(target, signal, (error) => lostLock.abort(error));
  try {
    if (existsSync(target)) return;
    const partial = `${target}.partial`;
    await fetchPatiently(file, partial, {
      signal: AbortSignal.any([lostLock.signal, signal].filter(Boolean)),
      onProgress: (progress) => onProgress?.({ file: file.path, ...progress })
    });
    await rename(partial, target);
  } finally {
    if (!lostLock.signal.aborted) await unlock();
  }
}

/** Makes sure that a model file is in `modelsDir`, and gives its path. A file that is there is whole. */
export async function downloadFile(file, modelsDir, options = {}) {
  const target = join(modelsDir, file.path);
  try {
    if (!existsSync(target)) await downloadAlone(file, target, options);
    return target;
  } catch (cause) {
    const reason = cause.cause?.code ?? cause.message;
    throw new Error(
      `Could not download ${file.url} (${reason}). Start again to resume, or save that file as ${target}.`,
      { cause }
    );
  }
}

/** `{ name: file }` to `{ name: path }`, one file after another so that progress reads well. */
export async function downloadFiles(files, modelsDir, options) {
  const paths = {};
  for (const [name, file] of Object.entries(files)) {
    paths[name] = await downloadFile(file, modelsDir, options);
  }
  return paths;
}
