import { indexItem } from "../search/searchIndex.js";
import { addToCollection } from "./collections.js";
import createMediaWriter from "./createMediaWriter.js";
import { unmarkLoose } from "./createStorage.js";
import { findSame, queueForTagging } from "./items.js";
import { insertRow } from "./sql.js";

/**
 * Adds items, each in one transaction. Both functions resolve to `{ outcome, item }` and take:
 *   collectionId, isBacklog
 *   beforeCommit()           awaited once the slow work is done, so that a batch keeps its order
 *   columns                  values for the new row
 *   complete(tx, result)     more work for the same transaction, for new and known items alike
 */
export default function createSaver({ device, events, storage }) {
  const { db, clock, uuid } = device;
  const prepareMedia = createMediaWriter(device);

  async function insertItem(tx, row, { isBacklog, columns }) {
    const now = clock.now();
    const item = await insertRow(tx, "items", { id: uuid(), createdAt: now, ...row, ...columns });
    if (item.tagStatus === "pending") await queueForTagging(tx, item.id, now, isBacklog);
    return item;
  }

  // Only here, inside the transaction, is it certain whether the item is new.
  async function commit(tx, row, paths, options) {
    const { collectionId, columns, complete } = options;
    const same = await findSame(tx, { ...row, ...columns });
    if (!same && !row.mediaType) return null;
    const item = same ?? (await insertItem(tx, row, options));
    const result = { outcome: same ? "duplicate" : "saved", item };
    if (!same && paths.length > 0) await unmarkLoose(tx, paths);
    if (collectionId) await addToCollection(tx, collectionId, [item.id], clock.now());
    await complete?.(tx, result);
    if (!same || complete) await indexItem(tx, item.id);
    return result;
  }

  function announce(result, { collectionId }) {
    const type = result.outcome === "saved" ? "itemsAdded" : "itemsChanged";
    events.emit({ type, ids: [result.item.id] });
    if (collectionId) events.emit({ type: "collectionsChanged" });
    return result;
  }

  /** For a row that needs no file. Given only a fingerprint, it finds a known item or null. */
  async function saveRow(row, options) {
    await options.beforeCommit?.();
    const result = await storage.change((tx) => commit(tx, row, [], options));
    return result && announce(result, options);
  }

  /** The duplicate's result when the library has this file, which spares copying and decoding. */
  const saveKnown = async (fingerprint, options) =>
    (await findSame(db, { fingerprint })) ? saveRow({ fingerprint }, options) : null;

  async function saveFile(reference, options) {
    const { fingerprint, paths, write } = await prepareMedia(reference);
    const known = await saveKnown(options.columns?.fingerprint ?? fingerprint, options);
    if (known) return known;
    const result = await storage.addFiles({
      paths,
      write,
      beforeCommit: options.beforeCommit,
      commit: (tx, columns) => commit(tx, { fingerprint, ...columns }, paths, options)
    });
    return announce(result, options);
  }

  return { prepareMedia, saveFile, saveKnown, saveRow };
}
