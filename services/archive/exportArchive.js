import { getItems, tagsOf } from "../library/items.js";
import { IN_LIST } from "../library/sql.js";
import { MEGABYTE } from "../media/bytes.js";
import { ARCHIVE_FORMAT, describeItem, isoTime, ITEMS_PER_PAGE, pageName } from "./manifest.js";
import createZipWriter from "./zipWriter.js";

const FILES_OPENED_AT_ONCE = 16;

function byItem(rows, pick = (row) => row) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row.itemId)) groups.set(row.itemId, []);
    groups.get(row.itemId).push(pick(row));
  }
  return (id) => groups.get(id) ?? [];
}

async function readPage(tx, ids) {
  const list = [JSON.stringify(ids)];
  const removed = await tx.all(`SELECT * FROM removedTags WHERE itemId ${IN_LIST}`, list);
  const memberships = await tx.all(
    `SELECT itemId, name FROM collectionItems JOIN collections ON id = collectionId
     WHERE itemId ${IN_LIST} ORDER BY sortOrder`,
    list
  );
  return {
    items: await getItems(tx, ids),
    tags: byItem(await tagsOf(tx, ids)),
    removedTags: byItem(removed, (row) => row.label),
    collections: byItem(memberships, (row) => row.name)
  };
}

async function describeLibrary(db, pageCount, now) {
  const collections = await db.all(
    `SELECT name, createdAt, (SELECT fingerprint FROM items WHERE id = coverItemId) AS cover
     FROM collections ORDER BY sortOrder`
  );
  return {
    format: ARCHIVE_FORMAT,
    exportedAt: isoTime(now),
    pageCount,
    collections: collections.map((row) => ({ ...row, createdAt: isoTime(row.createdAt) }))
  };
}

/** An item's file, with its bytes if it is small. One that is gone must not cost the user the rest. */
async function openFile(files, { localPath }) {
  const reference = localPath && (await files.reference(localPath).catch(() => null));
  if (!reference) return null;
  const isSmall = reference.size <= MEGABYTE;
  return { reference, bytes: isSmall && (await files.read(reference, 0, reference.size)) };
}

/** Adds a page's files to the zip, and returns its items as the JSON has them. */
async function writeFiles(files, zip, page, beforeEach) {
  const described = [];
  for (let start = 0; start < page.items.length; start += FILES_OPENED_AT_ONCE) {
    const items = page.items.slice(start, start + FILES_OPENED_AT_ONCE);
    const opened = await Promise.all(items.map((item) => openFile(files, item)));
    for (const [index, item] of items.entries()) {
      beforeEach();
      const file = opened[index];
      if (file?.bytes) await zip.addBytes(item.localPath, file.bytes, item.createdAt);
      else if (file) await zip.addFile(item.localPath, file.reference, item.createdAt);
      else if (item.mediaType !== "link") continue;
      described.push(
        describeItem(item, {
          file: file && item.localPath,
          tags: page.tags(item.id),
          removedTags: page.removedTags(item.id),
          collections: page.collections(item.id)
        })
      );
    }
  }
  return described;
}

async function writeLibrary({ db, files, clock }, zip, { onProgress, stopIfCancelled }) {
  const ids = (await db.all("SELECT id FROM items ORDER BY seq")).map(({ id }) => id);
  const pageCount = Math.max(1, Math.ceil(ids.length / ITEMS_PER_PAGE));
  let done = 0;
  function beforeEach() {
    stopIfCancelled();
    onProgress?.({ done: done++, total: ids.length });
  }

  for (let number = 1; number <= pageCount; number++) {
    const pageIds = ids.slice((number - 1) * ITEMS_PER_PAGE, number * ITEMS_PER_PAGE);
    const page = await db.transaction((tx) => readPage(tx, pageIds));
    const items = await writeFiles(files, zip, page, beforeEach);
    const heading = number === 1 && (await describeLibrary(db, pageCount, clock.now()));
    const json = JSON.stringify({ ...heading, items }, null, 2);
    await zip.addBytes(pageName(number), new TextEncoder().encode(json), clock.now());
  }
  await zip.finish();
  onProgress?.({ done: ids.length, total: ids.length });
}

/** Writes the library to one zip. Resolves to `{ reference, name, dispose }`, or null if cancelled. */
export default async function exportArchive({ device, storage }, { onProgress, signal } = {}) {
  const { files, clock, uuid } = device;
  const name = `meme-library-${isoTime(clock.now()).slice(0, 10)}.zip`;
  const folder = storage.temporaryPath(uuid());
  const path = `${folder}/${name}`;
  const dispose = () => files.remove(folder);

  const wasErased = storage.watchErasure();
  const isCancelled = () => signal?.aborted || wasErased();
  function stopIfCancelled() {
    if (isCancelled()) throw new Error("Cancelled");
  }

  try {
    await storage.removeExports();
    await storage.writing(() =>
      files.writeParts(path, (append) =>
        writeLibrary(device, createZipWriter(files, append), { onProgress, stopIfCancelled })
      )
    );
    storage.keepExport(folder);
    return { reference: await files.reference(path), name, dispose };
  } catch (error) {
    await dispose();
    if (isCancelled()) return null;
    throw error;
  }
}
