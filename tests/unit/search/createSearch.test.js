import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MAX_QUERY_LENGTH } from "../../../constants/limits.js";
import { createSearch } from "../../../services/search/createSearch.js";
import { createLexicon } from "../../../services/search/lexicon/createLexicon.js";
import { openSearchLibrary } from "../../support/searchLibrary.js";
import * as any from "./arbitraries.js";

test("no query throws, and every result has a reason", async () => {
  const items = any.withIds(fc.sample(any.item, { seed: 3, numRuns: 60 }));
  const { search } = await openSearchLibrary(items);
  const syntax = fc.constantFrom(...`"'*^:(){}+-,\\%_\0\ud83d`, " OR ", " NOT ", "NEAR(", "\u0301");
  const queries = fc
    .array(fc.oneof(any.anyText, any.query, syntax, fc.string({ unit: "grapheme" })))
    .map((parts) => parts.join(""));
  await fc.assert(
    fc.asyncProperty(queries, async (query) => {
      const { results } = await search.find({ query, limit: 10 });
      assert.ok(results.every(({ reasons }) => reasons.length > 0));
      await search.suggest(query);
      await search.rememberSearch(query);
    }),
    { seed: 3, numRuns: 300 }
  );
});

test("an empty library has no results", async () => {
  const { idsFor } = await openSearchLibrary([]);
  for (const query of ["cat", "spongebob is", "今天不想"])
    assert.deepEqual(await idsFor(query), []);
});

test("a query is cut at its limit", async () => {
  const { idsFor } = await openSearchLibrary([{ id: "a", tags: ["owl"] }]);
  assert.deepEqual(await idsFor(`${" ".repeat(MAX_QUERY_LENGTH - 3)}owlxyzxyz`), ["a"]);
  assert.deepEqual(await idsFor(`${" ".repeat(MAX_QUERY_LENGTH)}owl`.repeat(1000)), []);
});

test("a longer page starts with the shorter one, and every completion is reached", async () => {
  const items = Array.from({ length: 150 }, (_, at) => ({ text: `chapter${at}` }));
  const { search } = await openSearchLibrary(any.withIds(items));
  const [short, whole] = await Promise.all(
    [60, 150].map((limit) => search.find({ query: "chap", limit }))
  );
  assert.deepEqual([short.hasMore, whole.hasMore, whole.results.length], [true, false, 150]);
  assert.deepEqual(short.results, whole.results.slice(0, 60));
});

test("each result says what matched, where and how", async () => {
  const { search } = await openSearchLibrary([
    { id: "a", tags: ["dog", "hot dog", "happy"], text: "Sınavdan sonra tomorrow", title: "Cats" }
  ]);
  const reasonsFor = async (query) =>
    (await search.find({ query, limit: 1 })).results[0].reasons.map(Object.values);
  assert.deepEqual(await reasonsFor("the Hot Dog"), [["hot dog", "hot dog", "tag", "literal"]]);
  assert.deepEqual(await reasonsFor("sınav"), [["sınav", "sınavdan", "text", "literal"]]);
  assert.deepEqual(await reasonsFor("köpek"), [["köpek", "dog", "tag", "translation"]]);
  assert.deepEqual(await reasonsFor("cheerful dogs tomorow cats"), [
    ["cheerful", "happy", "tag", "synonym"],
    ["dogs", "dog", "tag", "form"],
    ["tomorow", "tomorrow", "text", "typo"],
    ["cats", "cats", "title", "literal"]
  ]);
  assert.deepEqual(await reasonsFor("puppy"), [["puppy", "dog", "tag", "related"]]);
});

test("suggestions complete the last word with this library's tags", async () => {
  const tagLists = [["cartoon"], ["cat"], ["cat"], ["grumpy cat"], [["köpek", "dog"]], ["黑猫"]];
  const { search } = await openSearchLibrary(any.withIds(tagLists.map((tags) => ({ tags }))));
  const completed = async (query) => (await search.suggest(query)).map((each) => each.query);
  assert.deepEqual(await completed("sad ca"), ["sad cat", "sad cartoon", "sad grumpy cat"]);
  assert.deepEqual((await completed("grumpy c"))[0], "grumpy cat");
  assert.deepEqual(await search.suggest("KOP"), [{ label: "köpek", query: "köpek" }]);
  assert.deepEqual(await completed("黑"), ["黑猫"]);
  assert.deepEqual(await completed("cat"), ["grumpy cat"]);
  for (const query of ["", "ca ", "%", "zebra"]) assert.deepEqual(await completed(query), []);
});

test("recent searches are few, newest first and without repeats", async () => {
  const { search } = await openSearchLibrary([], { clock: { now: () => 1 } });
  for (const query of ["café", " sad   cat ", "?!", "CAFE"]) await search.rememberSearch(query);
  assert.deepEqual(await search.recentSearches(), ["CAFE", "sad cat"]);
  for (let at = 0; at < 30; at++) await search.rememberSearch(`word ${at}`);
  const recent = await search.recentSearches();
  assert.deepEqual([recent.length, recent[0]], [10, "word 29"]);
  await search.forgetSearches();
  assert.deepEqual(await search.recentSearches(), []);
});

test("without its lexicon, search finds literal matches and tries the file again", async (t) => {
  const { db } = await openSearchLibrary([{ id: "a", tags: ["owl"] }]);
  const readBytes = t.mock.fn(async () => new TextEncoder().encode("<!doctype html>"));
  const search = createSearch({ db, lexicon: createLexicon(readBytes), clock: Date });
  assert.equal(readBytes.mock.callCount(), 0);
  await search.prepare();
  assert.equal((await search.find({ query: "owls", limit: 5 })).results.length, 1);
  assert.equal(readBytes.mock.callCount(), 2);
});
