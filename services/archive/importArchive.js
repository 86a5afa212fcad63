import { LINK_PREVIEW_TRIES } from "../../constants/limits.js";
import { addToCollection, findCollection, insertCollection } from "../library/collections.js";
import { noteIfOutOfOrder, restoreOrder } from "../library/order.js";
import runBatch from "../library/runBatch.js";
import { barLabels, insertTags } from "../library/tags.js";
import { linkColumns, sourceColumns } from "../links/createLinks.js";
import openArchive from "./openArchive.js";

/** Collections are the same when their names are. */
async function ensureCollection(tx, { clock, uuid }, { name, createdAt }) {
  const found = await findCollection(tx, name);
  return found ?? insertCollection(tx, { id: uuid(), name, createdAt: createdAt ?? clock.now() });
}

/** An item that the library already has keeps its own AI tags, and gains what the user added. */
async function restoreDetails(tx, device, entry, { outcome, item }) {
  const isNew = outcome === "saved";
  const tags = entry.tags.filter((tag) => isNew || tag.origin === "user");
  await insertTags(tx, item.id, tags, device.uuid);
  if (isNew && entry.removedTags.length > 0) await barLabels(tx, item.id, entry.removedTags);
  for (const name of entry.collections) {
    const { id } = await ensureCollection(tx, device, { name });
    await addToCollection(tx, id, [item.id], device.clock.now());
  }
  if (isNew) await noteIfOutOfOrder(tx, item);
}

const restoreCover = (tx, { name, cover }) =>
  tx.run(
    `UPDATE collections SET coverItemId = items.id FROM items, collectionItems
     WHERE name = ? AND fingerprint = ? AND itemId = items.id AND collectionId = collections.id`,
    [name, cover]
  );

/** Merges an exported archive into the library, and resolves to the same summary as `saveMany`. */
export default async function importArchive(library, reference, { onProgress, signal } = {}) {
  const { device, events, storage, saver } = library;
  const { files, uuid } = device;
  const wasErased = storage.watchErasure();
  const isCancelled = () => signal?.aborted || wasErased();
  const archive = await openArchive(files, reference, isCancelled);

  async function save(entry, beforeCommit) {
    const source =
      entry.url && (entry.isLink ? linkColumns : sourceColumns)(entry.url, entry.title);
    const options = {
      isBacklog: true,
      beforeCommit,
      columns: { ...entry.columns, ...source },
      complete: (tx, result) => restoreDetails(tx, device, entry, result)
    };
    if (!entry.file) {
      return saver.saveRow({ ...source, previewTriesLeft: LINK_PREVIEW_TRIES }, options);
    }
    const known = await saver.saveKnown(entry.fingerprint, options);
    if (known) return known;

    // No name from the archive is ever part of a path.
    const path = storage.temporaryPath(uuid());
    try {
      await storage.writing(() =>
        files.writeParts(path, (append) => archive.readFile(entry, append))
      );
      return await saver.saveFile(await files.reference(path), options);
    } finally {
      await files.remove(path);
    }
  }

  const added = await storage.change(async (tx) => {
    const missing = [];
    for (const collection of isCancelled() ? [] : archive.collections) {
      if (!(await findCollection(tx, collection.name))) missing.push(collection);
      await ensureCollection(tx, device, collection);
    }
    return missing;
  });
  const summary = await runBatch({
    entries: archive.items(),
    total: archive.total,
    nameOf: (entry) => entry.file ?? entry.url,
    save,
    isCancelled,
    onProgress
  });
  await storage.change(async (tx) => {
    for (const collection of added) await restoreCover(tx, collection);
  });
  await restoreOrder(library);
  events.emit({ type: "collectionsChanged" });
  return summary;
}
