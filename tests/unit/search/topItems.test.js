import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import lexicon from "../../../lexicon/nodeLexicon.js";
import { readLibraryTerms } from "../../../services/search/query/libraryTerms.js";
import { planQuery } from "../../../services/search/query/planQuery.js";
import { countTypos } from "../../../services/search/text/typos.js";
import { tokensOf } from "../../../services/search/tokens.js";
import { topItems } from "../../../services/search/topItems.js";
import { openSearchLibrary } from "../../support/searchLibrary.js";
import * as any from "./arbitraries.js";

/** Scores every item against every clause, with no index and none of the fast path's code. */
function bruteForce(items, clauses, isIncluded) {
  const scored = items.map((item, at) => {
    const tokens = tokensOf({
      ...item,
      labels: item.tags,
      text: item.text ?? "",
      title: item.title ?? ""
    });
    const has = (wanted, isPrefix) =>
      tokens.some((token) => (isPrefix ? token.startsWith(wanted) : token === wanted));
    const matched = clauses.filter((each) => each.tokens.every((t) => has(t, each.isPrefix)));
    const best = {};
    for (const [group, points] of matched.flatMap((each) => each.points)) {
      best[group] = Math.max(best[group] ?? 0, points);
    }
    return {
      seq: at + 1,
      score: Object.values(best).reduce((sum, points) => sum + points, 0),
      isResult: isIncluded(item, at) && matched.some((each) => each.admits)
    };
  });
  return scored
    .filter((each) => each.isResult)
    .sort((a, b) => b.score - a.score || b.seq - a.seq)
    .map((each) => each.seq);
}

const search = fc.record({
  query: any.query,
  count: fc.integer({ min: 1, max: 12 }),
  mediaType: fc.option(any.mediaType, { freq: 2 }),
  collectionId: fc.constantFrom(null, "odd"),
  // Small budgets make a small library take every path that a large one does.
  costs: fc.record({
    firstRound: fc.constantFrom(1, 10, 3000),
    checkingAnItem: fc.constantFrom(0, 40),
    seekingAnItem: fc.constantFrom(0, 2),
    openingAList: fc.constant(0)
  })
});

test("the fast path ranks as scoring every item does", async () => {
  const libraries = fc.array(any.item, { minLength: 1, maxLength: 80, size: "max" });
  const searches = fc.array(search, { minLength: 20, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(libraries, searches, async (items, wanted) => {
      const { db } = await openSearchLibrary(any.withIds(items));
      await db.exec(`
        INSERT INTO collections (id, name, nameKey, createdAt, sortOrder) VALUES ('odd', 'o', 'o', 0, 0);
        INSERT INTO collectionItems (collectionId, itemId, addedAt)
        SELECT 'odd', id, 0 FROM items WHERE seq % 2`);
      for (const { query, costs, ...options } of wanted) {
        const plan = await planQuery(db, await lexicon.open(), query);
        const isIncluded = (item, at) =>
          item.mediaType === (options.mediaType ?? item.mediaType) &&
          (!options.collectionId || at % 2 === 0);
        assert.deepEqual(
          (await topItems(db, plan, options, costs)).map(({ seq }) => seq),
          bruteForce(items, plan.clauses, isIncluded).slice(0, options.count)
        );
      }
      await db.close();
    }),
    { seed: 3, numRuns: 25 }
  );
});

test("the table of terms offers every word that is one slip from a typed word", async () => {
  const word = fc.stringMatching(/^[abcж]{4,9}$/);
  const slip = fc.tuple(fc.nat(8), fc.nat(2), fc.constantFrom("", "a", "z", "swap"));
  const slipped = (text, [place, removed, added]) => {
    const at = place % (text.length - 1);
    return added === "swap"
      ? text.slice(0, at) + text[at + 1] + text[at] + text.slice(at + 2)
      : text.slice(0, at + removed) + added + text.slice(at + 1 + (removed >> 1));
  };
  await fc.assert(
    fc.asyncProperty(word, fc.array(slip, { minLength: 8 }), async (typed, slips) => {
      const text = slips.map((each) => slipped(typed, each)).join(" ");
      const { db } = await openSearchLibrary([{ id: "a", text }]);
      const { similar } = await readLibraryTerms(db, { words: [], prefixes: [], near: [typed] });
      for (const { word: indexed } of await db.all("SELECT word FROM searchTerms")) {
        if (countTypos(typed, indexed) === 1) assert.ok(similar.includes(indexed), indexed);
      }
      await db.close();
    }),
    { seed: 3, numRuns: 100 }
  );
});
