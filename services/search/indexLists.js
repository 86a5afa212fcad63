import { mediaTypeToken } from "./tokens.js";

// A list is `{ clause, seqs }`: items that match the clause.

// FTS5 seeks to a rowid only when the bound is an integer, and JSON makes sure that it is.
const LISTS = `
  WITH list AS MATERIALIZED (
    SELECT key, value ->> 0 AS expression, value ->> 1 AS first, value ->> 2 AS beyond
    FROM json_each(?)
  )
  SELECT (
    SELECT json_group_array(rowid) FROM searchIndex
    WHERE searchIndex MATCH expression AND rowid >= first AND rowid < beyond
  ) AS seqs FROM list ORDER BY key`;
const MEMBERS = `
  SELECT json_group_array(seq) AS seqs
  FROM collectionItems JOIN items ON items.id = itemId WHERE collectionId = ?`;
const TOKENS = `
  SELECT searchIndex.rowid AS seq, ' ' || tokens || ' ' AS tokens
  FROM json_each(?) AS wanted CROSS JOIN searchIndex ON searchIndex.rowid = wanted.value`;

// Tokens hold no ASCII punctuation, so within quotes nothing that was typed is syntax.
const expressionOf = ({ tokens, isPrefix }) =>
  tokens.map((token) => `"${token}"${isPrefix ? "*" : ""}`).join(" AND ");

/** Reads lists of the items that pass a filter. */
export async function openLists(db, { mediaType, collectionId }) {
  const members = collectionId && new Set(JSON.parse((await db.get(MEMBERS, [collectionId])).seqs));

  function requestFor({ clause, from, to, among }) {
    const required = [expressionOf(clause)];
    if (mediaType) required.push(`"${mediaTypeToken(mediaType)}"`);
    if (among) required.push(`(${among.map(expressionOf).join(" OR ")})`);
    return JSON.stringify([required.join(" AND "), from, to]);
  }

  /** Each range is `{ clause, from, to }` in seqs, and may keep to items `among` other clauses. */
  async function read(ranges) {
    const requests = ranges.map(requestFor);
    const distinct = [...new Set(requests)];
    const rows = await db.all(LISTS, [`[${distinct}]`]);
    const lists = new Map(
      rows.map((row, at) => {
        const seqs = JSON.parse(row.seqs);
        return [distinct[at], members ? seqs.filter((seq) => members.has(seq)) : seqs];
      })
    );
    return ranges
      .map(({ clause }, at) => ({ clause, seqs: lists.get(requests[at]) }))
      .filter(({ seqs }) => seqs.length);
  }

  /** Lists of these few items only, from the tokens that are stored with them. */
  async function check(seqs, clauses) {
    const rows = seqs.length ? await db.all(TOKENS, [JSON.stringify(seqs)]) : [];
    return clauses.map((clause) => {
      const needles = clause.tokens.map((token) => (clause.isPrefix ? ` ${token}` : ` ${token} `));
      const matching = rows.filter((row) => needles.every((needle) => row.tokens.includes(needle)));
      return { clause, seqs: matching.map((row) => row.seq) };
    });
  }

  return { read, check };
}
