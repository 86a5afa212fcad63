import { forEachChunk, MEGABYTE, readBlob } from "../services/media/bytes.js";

// The library's files in the browser's private file system. A reference is a Blob.

export const ROOT = "files";
const folders = new Map();

function split(path) {
  const slash = path.lastIndexOf("/");
  return { parent: path.slice(0, Math.max(slash, 0)), name: path.slice(slash + 1) };
}

/** Each step down costs a trip to the browser's main process, so the top folders are kept. */
async function folderAt(path, create = false) {
  if (folders.has(path)) return folders.get(path);
  const { parent, name } = split(path);
  const holder = path ? await folderAt(parent, create) : await navigator.storage.getDirectory();
  const folder = await holder.getDirectoryHandle(name || ROOT, { create });
  if (!parent) folders.set(path, folder);
  return folder;
}

async function fileAt(path, create = false) {
  const { parent, name } = split(path);
  return (await folderAt(parent, create)).getFileHandle(name, { create });
}

const unlessMissing = (fallback) => (error) => {
  if (error.name !== "NotFoundError") throw error;
  return fallback;
};

let hasAskedToPersist = false;

/** Asked at the first save, when there is something to keep, because Firefox shows a prompt. */
function askToPersist() {
  if (!hasAskedToPersist) navigator.storage.persist().catch(() => {});
  hasAskedToPersist = true;
}

async function writeParts(path, produce) {
  askToPersist();
  const stream = await (await fileAt(path, true)).createWritable();
  try {
    await produce((part) => stream.write(part));
    await stream.close();
  } catch (error) {
    await stream.abort().catch(() => {});
    throw error;
  }
}

async function list(path) {
  const names = [];
  for await (const name of (await folderAt(path)).keys()) names.push(name);
  return names;
}

async function remove(path) {
  const { parent, name } = split(path);
  await (await folderAt(parent)).removeEntry(name, { recursive: true });
  folders.delete(path);
}

const reference = async (path) => (await fileAt(path)).getFile();

export default {
  reference,
  writeParts,
  withIncoming: async (file, _maxBytes, work) => work(file),
  read: readBlob,
  write: (path, bytes) => writeParts(path, (append) => append(bytes)),
  // Given the Blob itself, Chromium can report full storage as an unreadable source.
  copy: (source, path) =>
    writeParts(path, (append) =>
      forEachChunk({ read: readBlob }, source, { chunkBytes: 4 * MEGABYTE }, append)
    ),
  list: (path) => list(path).catch(unlessMissing([])),
  remove: (path) => remove(path).catch(unlessMissing()),

  // The browser makes no copies of its own, and sends a Blob under any name.
  lend: reference,
  discard: async () => {},
  forgetCachedPictures: async () => {},
  clearCaches: async () => {}
};
