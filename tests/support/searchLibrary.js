import lexicon from "../../lexicon/nodeLexicon.js";
import migrate from "../../services/library/migrate.js";
import { createSearch } from "../../services/search/createSearch.js";
import { rebuildSearchIndex } from "../../services/search/searchIndex.js";
import openNodeDatabase from "./nodeDatabase.js";

/** Writes rows for `{ id, tags?, text?, title?, mediaType? }`; a tag may be `[label, labelEn]`. */
export async function insertItems(tx, items) {
  for (const { id, tags = [], text = null, title = null, mediaType } of items) {
    await tx.run(
      `INSERT INTO items (id, fingerprint, mediaType, extractedText, linkTitle, createdAt)
       VALUES (?, ?, ?, ?, ?, (SELECT coalesce(max(seq), 0) FROM items))`,
      [id, id, mediaType ?? (title ? "link" : "image"), text, title]
    );
    for (const [at, tag] of tags.entries()) {
      const [label, labelEn = label] = [tag].flat();
      await tx.run(
        `INSERT OR IGNORE INTO tags (id, itemId, label, labelEn, language, origin, confidence)
         VALUES (?, ?, ?, ?, 'en', 'ai', 1)`,
        [`${id} ${at}`, id, label, labelEn]
      );
    }
  }
}

/** The app's search over these items, oldest first, with no media files behind them. */
export async function openSearchLibrary(items, { path, clock = Date, getLanguage } = {}) {
  const db = openNodeDatabase(path);
  await migrate(db);
  await db.transaction((tx) => insertItems(tx, items));
  await rebuildSearchIndex(db);
  const search = createSearch({ db, lexicon, clock, getLanguage });
  async function idsFor(query, options) {
    const { results } = await search.find({ query, limit: items.length + 100, ...options });
    return results.map((result) => result.id);
  }
  return { db, search, idsFor };
}

/** What is wrong with the results of a case `{ items, query, first, never }`, or null. */
export async function faultIn({ items, query, first = [], never = [] }) {
  const { db, idsFor } = await openSearchLibrary(items);
  try {
    const ids = await idsFor(query);
    const isRight =
      first.every((id, at) => ids[at] === id) && !ids.some((id) => never.includes(id));
    return isRight ? null : `"${query}" gave [${ids}]; wanted first [${first}], never [${never}]`;
  } catch (error) {
    return `"${query}" threw ${error.stack}`;
  } finally {
    await db.close();
  }
}
