import { MAX_COLLECTION_NAME_LENGTH } from "../../constants/limits.js";
import Refusal from "../Refusal.js";
import { IN_LIST, insertRow } from "./sql.js";
import { lengthOf, lowerCase, tidyLine } from "./text.js";

/** Going through upper case makes ß equal ss, ς equal σ, and Turkish ı equal I. */
const keyOf = (name) => lowerCase(lowerCase(name).toUpperCase());

function checkedName(typed) {
  const name = tidyLine(typed);
  if (!name || lengthOf(name) > MAX_COLLECTION_NAME_LENGTH) {
    throw new Refusal("collectionNameLength", { length: MAX_COLLECTION_NAME_LENGTH });
  }
  return { name, nameKey: keyOf(name) };
}

export const findCollection = (tx, name) =>
  tx.get("SELECT * FROM collections WHERE nameKey = ?", [keyOf(tidyLine(name))]);

async function freeName(tx, typed, ownId) {
  const named = checkedName(typed);
  const holder = await findCollection(tx, named.name);
  if (holder && holder.id !== ownId)
    throw new Refusal("collectionNameTaken", { name: holder.name });
  return named;
}

export async function insertCollection(tx, { id, name, createdAt }) {
  const named = await freeName(tx, name, id);
  const { last } = await tx.get("SELECT max(sortOrder) AS last FROM collections");
  return insertRow(tx, "collections", { id, ...named, createdAt, sortOrder: (last ?? -1) + 1 });
}

/** Gives each collection that has items but no cover its newest item as one. */
export const fillCovers = (tx) =>
  tx.run(
    `UPDATE collections SET coverItemId = (
       SELECT items.id FROM collectionItems CROSS JOIN items ON items.id = itemId
       WHERE collectionId = collections.id ORDER BY seq DESC LIMIT 1
     ) WHERE coverItemId IS NULL`
  );

/** An item or a collection that has been deleted meanwhile is passed over. */
export async function addToCollection(tx, collectionId, itemIds, now) {
  await tx.run(
    `INSERT OR IGNORE INTO collectionItems (collectionId, itemId, addedAt)
     SELECT collections.id, items.id, ? FROM collections, items
     WHERE collections.id = ? AND items.id ${IN_LIST}`,
    [now, collectionId, JSON.stringify(itemIds)]
  );
  await fillCovers(tx);
}

async function removeFromCollection(tx, collectionId, itemIds) {
  const values = [collectionId, JSON.stringify(itemIds)];
  await tx.run(`DELETE FROM collectionItems WHERE collectionId = ? AND itemId ${IN_LIST}`, values);
  await tx.run(
    `UPDATE collections SET coverItemId = NULL WHERE id = ? AND coverItemId ${IN_LIST}`,
    values
  );
  await fillCovers(tx);
}

export function createCollections({ device, events, storage }) {
  const { db, clock, uuid } = device;

  async function change(work, itemIds) {
    const result = await storage.change(work);
    events.emit({ type: "collectionsChanged" });
    if (itemIds) events.emit({ type: "itemsChanged", ids: itemIds });
    return result;
  }

  return {
    list: () =>
      db.all(
        `SELECT id, name,
           (SELECT count(*) FROM collectionItems WHERE collectionId = collections.id) AS count,
           (SELECT thumbPath FROM items WHERE items.id = coverItemId) AS coverThumbPath
         FROM collections ORDER BY sortOrder`
      ),

    create: (name) =>
      change((tx) => insertCollection(tx, { id: uuid(), name, createdAt: clock.now() })),

    rename: (id, typed) =>
      change(async (tx) => {
        const { name, nameKey } = await freeName(tx, typed, id);
        await tx.run("UPDATE collections SET name = ?, nameKey = ? WHERE id = ?", [
          name,
          nameKey,
          id
        ]);
      }),

    remove: async (id) =>
      void (await change((tx) => tx.run("DELETE FROM collections WHERE id = ?", [id]))),

    addItems: (id, itemIds) =>
      change((tx) => addToCollection(tx, id, itemIds, clock.now()), itemIds),

    removeItems: (id, itemIds) => change((tx) => removeFromCollection(tx, id, itemIds), itemIds)
  };
}
