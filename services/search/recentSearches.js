import { cutQuery } from "./cutQuery.js";
import { keyOf } from "./text/splitWords.js";

const MAX_RECENT_SEARCHES = 10;

const NEWEST_FIRST = "SELECT query FROM recentSearches ORDER BY searchedAt DESC, rowid DESC";

export function createRecentSearches({ db, clock }) {
  const list = async (source) => (await source.all(NEWEST_FIRST)).map((row) => row.query);

  async function rememberSearch(typed) {
    const query = cutQuery(typed).replace(/\s+/g, " ").trim();
    const key = keyOf(query);
    if (!key) return;
    await db.transaction(async (tx) => {
      const others = (await list(tx)).filter((earlier) => keyOf(earlier) !== key);
      await tx.run(
        "DELETE FROM recentSearches WHERE query NOT IN (SELECT value FROM json_each(?))",
        [JSON.stringify(others.slice(0, MAX_RECENT_SEARCHES - 1))]
      );
      await tx.run("INSERT INTO recentSearches (query, searchedAt) VALUES (?, ?)", [
        query,
        clock.now()
      ]);
    });
  }

  return {
    recentSearches: () => list(db),
    rememberSearch,
    async forgetSearches() {
      await db.run("DELETE FROM recentSearches");
    }
  };
}
