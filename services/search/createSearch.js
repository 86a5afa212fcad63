import { cutQuery } from "./cutQuery.js";
import { planQuery } from "./query/planQuery.js";
import { explainResults } from "./reasons.js";
import { createRecentSearches } from "./recentSearches.js";
import { suggestTags } from "./suggestTags.js";
import { topItems } from "./topItems.js";

export function createSearch({ db, lexicon, clock, getLanguage = () => "en" }) {
  async function find({ query, mediaType, collectionId, limit }) {
    const plan = await planQuery(db, await lexicon.open(), cutQuery(query), getLanguage());
    const top = await topItems(db, plan, { mediaType, collectionId, count: limit + 1 });
    return {
      results: await explainResults(db, top.slice(0, limit), plan),
      hasMore: top.length > limit
    };
  }

  return {
    find,
    suggest: (query) => suggestTags(db, query),
    /** Reads the lexicon ahead of the first search. */
    async prepare() {
      await lexicon.open();
    },
    ...createRecentSearches({ db, clock })
  };
}
