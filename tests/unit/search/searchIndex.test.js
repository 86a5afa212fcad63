import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import fc from "fast-check";
import {
  clearSearchIndex,
  ensureSearchIndex,
  indexItem,
  rebuildSearchIndex,
  unindexItem
} from "../../../services/search/searchIndex.js";
import { insertItems, openSearchLibrary } from "../../support/searchLibrary.js";
import { temporaryFolder } from "../../support/temporaryFolder.js";
import * as any from "./arbitraries.js";

async function contentsOf(db) {
  await db.exec(`
    INSERT INTO searchIndex (searchIndex) VALUES ('integrity-check');
    CREATE VIRTUAL TABLE IF NOT EXISTS temp.postings USING fts5vocab(main, searchIndex, instance)`);
  return {
    postings: await db.all("SELECT term, doc FROM postings ORDER BY term, doc"),
    terms: await db.all("SELECT * FROM searchTerms"),
    labels: await db.all("SELECT * FROM searchLabels")
  };
}

async function remove(tx, id) {
  await unindexItem(tx, id);
  await tx.run("DELETE FROM items WHERE id = ?", [id]);
}

const changing = (sql, value) => async (tx, id) => {
  await tx.run(sql, [value, id]);
  await indexItem(tx, id);
};

const edit = fc.oneof(
  any.item.map((item) => async (tx, id) => {
    await remove(tx, id);
    await insertItems(tx, [{ ...item, id }]);
    await indexItem(tx, id);
  }),
  fc.constant(remove),
  fc.constant(indexItem),
  fc
    .oneof(any.caption, any.anyText)
    .map((text) => changing("UPDATE items SET extractedText = ? WHERE id = ?", text)),
  fc.oneof(any.label, any.anyText).map((label) =>
    changing(
      `INSERT OR IGNORE INTO tags (id, itemId, label, language, origin, confidence)
       SELECT random(), id, ?, 'en', 'user', 1 FROM items WHERE id = ?`,
      label
    )
  ),
  any.label.map((label) => changing("DELETE FROM tags WHERE label > ? AND itemId = ?", label))
);

test("after any edits, the index is the one that the tables would make afresh", async () => {
  const edits = fc.array(fc.tuple(edit, fc.nat(5)), { maxLength: 30, size: "max" });
  await fc.assert(
    fc.asyncProperty(fc.array(any.item, { maxLength: 5 }), edits, async (items, steps) => {
      const { db } = await openSearchLibrary(any.withIds(items));
      for (const [apply, at] of steps) await db.transaction((tx) => apply(tx, `item${at}`));
      const edited = await contentsOf(db);
      await rebuildSearchIndex(db);
      assert.deepEqual(edited, await contentsOf(db));
      await db.close();
    }),
    { seed: 3, numRuns: 60 }
  );
});

test("deleted words leave the file, in a library that spans many index pages", async (t) => {
  const path = join(await temporaryFolder(t), "library.db");
  const wordOf = (at) => `${(at * 7919 + 50000).toString(36)}secret`;
  const items = Array.from({ length: 600 }, (_, at) => ({
    tags: [`${wordOf(at)}tag`],
    text: `common ${wordOf(at)} words`
  }));
  const { db, idsFor } = await openSearchLibrary(any.withIds(items), { path });
  await db.transaction(async (tx) => {
    for (let at = 0; at < items.length; at += 2) await remove(tx, `item${at}`);
  });
  assert.equal((await idsFor("common")).length, items.length / 2);
  // SQLite can leave a copy of a row that it moved in a page's unused space. VACUUM clears only that.
  await db.exec("VACUUM");
  await db.close();

  const bytes = readFileSync(path);
  const isInFile = (word) => bytes.includes(word) || bytes.includes([...word].reverse().join(""));
  const found = [...items.keys()].filter((at) => isInFile(wordOf(at)));
  assert.deepEqual(
    found,
    [...items.keys()].filter((at) => at % 2)
  );
});

test("clearing leaves an empty index that still works", async () => {
  const { db, idsFor, search } = await openSearchLibrary([{ id: "a", tags: ["owl"] }]);
  await db.transaction(clearSearchIndex);
  assert.deepEqual([await idsFor("owl"), await search.suggest("ow")], [[], []]);
  await db.transaction((tx) => indexItem(tx, "a"));
  assert.deepEqual(await idsFor("owl"), ["a"]);
});

const FAULTS = {
  "was made by another tokenizer": "UPDATE searchVersion SET version = 0; DELETE FROM searchTerms",
  "has lost a table": "DROP TABLE searchTerms",
  "lacks the newest item": "DELETE FROM searchIndex"
};
for (const [fault, sql] of Object.entries(FAULTS)) {
  test(`an index that ${fault} is rebuilt`, async () => {
    const { db, idsFor } = await openSearchLibrary([{ id: "a", tags: ["owl"] }]);
    await db.exec(sql);
    await ensureSearchIndex(db);
    assert.deepEqual(await idsFor("owl"), ["a"]);
  });
}

test("a sound index is left alone", async () => {
  const { db } = await openSearchLibrary([{ id: "a", tags: ["owl"] }]);
  const changes = () => db.get("SELECT total_changes()");
  const before = await changes();
  await ensureSearchIndex(db);
  assert.deepEqual(await changes(), before);
});
