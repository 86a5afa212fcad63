import { cutQuery } from "./cutQuery.js";
import { createRecentSearches } from "./recentSearches.js";
import { suggestTags } from "./suggestTags.js";
import { splitWords } from "./text/splitWords.js";

export function createSearch({ db, clock }) {
  async function find({ query, mediaType = null, collectionId = null, limit }) {
    const words = splitWords(cutQuery(query));
    if (!words.length) return { results: [], hasMore: false };
    const match = words.flatMap(({ text }) => [..."wthab"].map((mark) => `"${mark}${text}"*`));
    const rows = await db.all(
      `SELECT id FROM searchIndex JOIN items ON seq = searchIndex.rowid
       WHERE searchIndex MATCH ? AND mediaType = coalesce(?, mediaType)
         AND (? IS NULL OR id IN (SELECT itemId FROM collectionItems WHERE collectionId = ?))
       ORDER BY seq DESC LIMIT ?`,
      [match.join(" OR "), mediaType, collectionId, collectionId, limit + 1]
    );
    const results = rows.slice(0, limit).map(({ id }) => ({ id, reasons: [] }));
    return { results, hasMore: rows.length > limit };
  }
  return {
    find,
    suggest: (query) => suggestTags(db, query),
    ...createRecentSearches({ db, clock })
  };
}
