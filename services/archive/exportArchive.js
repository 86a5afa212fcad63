import { getItems, tagsOf } from "../library/items.js";
import { IN_LIST } from "../library/sql.js";
import { ARCHIVE_FORMAT, describeItem, isoTime, ITEMS_PER_PAGE, pageName } from "./manifest.js";
import createZipWriter from "./zipWriter.js";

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

async function writeLibrary({ db, files, clock }, zip, { onProgress, stopIfCancelled }) {
  const ids = (await db.all("SELECT id FROM items ORDER BY seq")).map(({ id }) => id);
  const pageCount = Math.max(1, Math.ceil(ids.length / ITEMS_PER_PAGE));
  let done = 0;

  for (let number = 1; number <= pageCount; number++) {
    const pageIds = ids.slice((number - 1) * ITEMS_PER_PAGE, number * ITEMS_PER_PAGE);
    const page = await db.transaction((tx) => readPage(tx, pageIds));
    const items = [];
    for (const item of page.items) {
      stopIfCancelled();
      onProgress?.({ done: done++, total: ids.length });
      // A file that is gone, with its item or otherwise, must not cost the user the rest.
      const reference = item.localPath && (await files.reference(item.localPath).catch(() => null));
      if (!reference && item.mediaType !== "link") continue;
      if (reference) await zip.addFile(item.localPath, reference, item.createdAt);
      items.push(
        describeItem(item, {
          file: reference ? item.localPath : null,
          tags: page.tags(item.id),
          removedTags: page.removedTags(item.id),
          collections: page.collections(item.id)
        })
      );
    }
    const heading = number === 1 && (await describeLibrary(db, pageCount, clock.now()));
    await zip.addText(
      pageName(number),
      JSON.stringify({ ...heading, items }, null, 2),
      clock.now()
    );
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
