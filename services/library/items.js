import { IN_LIST } from "./sql.js";

function filterOf({ mediaType, collectionId }) {
  const conditions = [
    [mediaType, "mediaType = ?"],
    [collectionId, "id IN (SELECT itemId FROM collectionItems WHERE collectionId = ?)"]
  ].filter(([value]) => value);
  return {
    where: conditions.map(([, condition]) => condition).join(" AND ") || "1",
    values: conditions.map(([value]) => value)
  };
}

/** Newest first. The inner query skips to `offset` without reading the rows that it passes. */
export function listItems(db, { offset = 0, limit, ...filter }) {
  const { where, values } = filterOf(filter);
  return db.all(
    `SELECT * FROM items
     WHERE seq IN (SELECT seq FROM items WHERE ${where} ORDER BY seq DESC LIMIT ? OFFSET ?)
     ORDER BY seq DESC`,
    [...values, limit, offset]
  );
}

export function countItems(db, filter = {}) {
  const { where, values } = filterOf(filter);
  // Only a count with no WHERE at all is answered from an index's page headers.
  const everything = values.length === 0 ? "" : `WHERE ${where}`;
  return db.get(
    `SELECT (SELECT count(*) FROM items ${everything}) AS total,
            (SELECT count(*) FROM items WHERE tagStatus = 'failed' AND ${where}) AS failed`,
    [...values, ...values]
  );
}

export const getItems = (db, ids) =>
  db.all(
    `SELECT items.* FROM json_each(?) AS wanted CROSS JOIN items ON items.id = wanted.value
     ORDER BY wanted.key`,
    [JSON.stringify(ids)]
  );

export const findItem = (db, id) => db.get("SELECT * FROM items WHERE id = ?", [id]);

/** The item that already is this file or this link. */
export const findSame = (db, { fingerprint, linkKey = null }) =>
  db.get("SELECT * FROM items WHERE fingerprint = ? OR linkKey = ?", [fingerprint, linkKey]);

export const mostSent = (db, limit) =>
  db.all(
    "SELECT * FROM items WHERE sendCount > 0 ORDER BY sendCount DESC, lastSentAt DESC LIMIT ?",
    [limit]
  );

export async function failedItemIds(db) {
  const rows = await db.all("SELECT id FROM items WHERE tagStatus = 'failed' ORDER BY seq DESC");
  return rows.map(({ id }) => id);
}

export const tagsOf = (db, ids) =>
  db.all(`SELECT * FROM tags WHERE itemId ${IN_LIST} ORDER BY rowid`, [JSON.stringify(ids)]);

export async function getItem(db, id) {
  const [item, tags, collections] = await Promise.all([
    findItem(db, id),
    tagsOf(db, [id]),
    db.all(
      `SELECT id, name FROM collections
       WHERE id IN (SELECT collectionId FROM collectionItems WHERE itemId = ?) ORDER BY sortOrder`,
      [id]
    )
  ]);
  return item ? { ...item, tags, collections } : null;
}

export const pathsOf = (items) =>
  items.flatMap((item) => [item.localPath, item.thumbPath]).filter(Boolean);

/** Asks for the item's tags, unless that is already in hand. Says whether it added a job. */
export async function queueForTagging(tx, itemId, now, isBacklog) {
  const { changes } = await tx.run(
    "INSERT OR IGNORE INTO tagJobs (itemId, queuedAt, nextTryAt, isBacklog) VALUES (?, ?, ?, ?)",
    [itemId, now, now, isBacklog ? 1 : 0]
  );
  return changes > 0;
}
