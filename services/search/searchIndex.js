import { readSearchableItems } from "./searchableItems.js";
import { splitWords } from "./text/splitWords.js";
import { isTerm, MARKS, TOKENIZER_VERSION, tokensOf } from "./tokens.js";

const REBUILD_BATCH = 1000;

/** A long word that hardly any caption has may be several that the text reader ran together. */
export const MAY_BE_RUN_TOGETHER = `length(word) >= 12 AND mark = '${MARKS.text.word}' AND items < 3`;

/** In characters, with the token's mark. */
export const LONGEST_INDEXED_PREFIX = 4;

const TABLES = ["searchIndex", "searchTerms", "searchLabels", "searchVersion"];
const SCHEMA = `
  ${TABLES.map((table) => `DROP TABLE IF EXISTS ${table};`).join("")}
  CREATE VIRTUAL TABLE searchIndex USING fts5(
    tokens, labels UNINDEXED, tokenize = 'ascii', detail = none, columnsize = 0, prefix = '2 3 ${LONGEST_INDEXED_PREFIX}'
  );
  INSERT INTO searchIndex (searchIndex, rank) VALUES ('secure-delete', 1);
  CREATE TABLE searchTerms (
    word TEXT NOT NULL,
    mark TEXT NOT NULL,
    backwards TEXT NOT NULL,
    items INTEGER NOT NULL,
    PRIMARY KEY (word, mark)
  ) WITHOUT ROWID;
  CREATE INDEX searchTermsForwards ON searchTerms (length(word), word);
  CREATE INDEX searchTermsBackwards ON searchTerms (length(word), backwards);
  CREATE INDEX searchTermsRunTogether ON searchTerms (word, items) WHERE ${MAY_BE_RUN_TOGETHER};
  CREATE TABLE searchLabels (
    label TEXT PRIMARY KEY,
    words TEXT NOT NULL,
    items INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE searchVersion AS SELECT ${TOKENIZER_VERSION} AS version;`;

export const backwards = (word) => Array.from(word).reverse().join("");

/** Folded words with a space before each, so that `instr` can find the start of any of them. */
export const spacedOut = (words) => words.map((word) => ` ${word.text}`).join("");

function tally(lists) {
  const counts = new Map();
  for (const list of lists) for (const key of list) counts.set(key, (counts.get(key) ?? 0) + 1);
  return [...counts];
}

async function addToIndex(tx, items) {
  const tokenLists = items.map(tokensOf);
  const documents = items.map(({ seq, labels }, at) => [seq, tokenLists[at].join(" "), labels]);
  await tx.run(
    `INSERT INTO searchIndex (rowid, tokens, labels)
     SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?)`,
    [JSON.stringify(documents)]
  );
  const terms = tally(tokenLists.map((tokens) => tokens.filter(isTerm))).map(([token, count]) => {
    const word = token.slice(1);
    return [word, token[0], backwards(word), count];
  });
  await tx.run(
    `INSERT INTO searchTerms
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET items = items + excluded.items`,
    [JSON.stringify(terms)]
  );
  const labels = tally(items.map((item) => item.labels));
  if (!labels.length) return;
  await tx.run(
    `INSERT INTO searchLabels
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET items = items + excluded.items`,
    [JSON.stringify(labels.map(([label, count]) => [label, spacedOut(splitWords(label)), count]))]
  );
}

async function countDown(tx, table, condition, keys) {
  await tx.run(`DELETE FROM ${table} WHERE ${condition} AND items = 1`, [keys]);
  await tx.run(`UPDATE ${table} SET items = items - 1 WHERE ${condition}`, [keys]);
}

/** Call before the item's row is deleted. No word that only this item had is left behind. */
export async function unindexItem(tx, itemId) {
  const document = await tx.get(
    `SELECT rowid AS seq, tokens, labels FROM searchIndex
     WHERE rowid = (SELECT seq FROM items WHERE id = ?)`,
    [itemId]
  );
  if (!document) return;
  await tx.run("DELETE FROM searchIndex WHERE rowid = ?", [document.seq]);
  await countDown(
    tx,
    "searchTerms",
    "(word, mark) IN (SELECT substr(value, 2), substr(value, 1, 1) FROM json_each(?))",
    JSON.stringify(document.tokens.split(" ").filter(isTerm))
  );
  if (document.labels === "[]") return;
  await countDown(tx, "searchLabels", "label IN (SELECT value FROM json_each(?))", document.labels);
}

/** Brings the index in step with what the tables now say of this item. */
export async function indexItem(tx, itemId) {
  await unindexItem(tx, itemId);
  await addToIndex(tx, await readSearchableItems(tx, "id = ?", [itemId]));
}

export async function clearSearchIndex(tx) {
  await tx.exec(SCHEMA);
}

/** `rebuildSearchIndex` for a caller that is already in a transaction. */
export async function indexAllItems(tx) {
  await clearSearchIndex(tx);
  const batchAfter = (seq) =>
    readSearchableItems(tx, "seq > ? ORDER BY seq LIMIT ?", [seq, REBUILD_BATCH]);
  let items = await batchAfter(-1);
  while (items.length) {
    await addToIndex(tx, items);
    items = await batchAfter(items[items.length - 1].seq);
  }
  await tx.run("INSERT INTO searchIndex (searchIndex) VALUES ('optimize')");
}

export const rebuildSearchIndex = (db) => db.transaction(indexAllItems);

/** A check that is quick enough for every launch; it reads each table but not every page. */
async function isUsable(db) {
  try {
    const found = await db.get(
      `SELECT version,
         (SELECT max(seq) FROM items) IS
           (SELECT rowid FROM searchIndex ORDER BY rowid DESC LIMIT 1) AS isInStep,
         (SELECT rowid FROM searchIndex WHERE searchIndex MATCH 'probe'),
         (SELECT 1 FROM searchTerms), (SELECT 1 FROM searchLabels)
       FROM searchVersion`
    );
    return found?.version === TOKENIZER_VERSION && found.isInStep === 1;
  } catch {
    return false;
  }
}

/** Builds the index if it is missing, damaged or was made by another tokenizer. */
export async function ensureSearchIndex(db) {
  if (!(await isUsable(db))) await rebuildSearchIndex(db);
}
