import { leaders, reaches, tally } from "./tally.js";
import { mediaTypeToken } from "./tokens.js";

// Costs are in entries read from the index.
const COSTS = { firstRound: 3000, checkingAnItem: 50 };
const GROWTH = 2;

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
function expressionOf({ tokens, isPrefix }, mediaType) {
  const quoted = tokens.map((token) => `"${token}"${isPrefix ? "*" : ""}`);
  if (mediaType) quoted.push(`"${mediaTypeToken(mediaType)}"`);
  return quoted.join(" AND ");
}

/** For each `{ clause, from, to }`, the items in that range of seqs that match the clause. */
async function readLists(db, ranges, { mediaType, members }) {
  const requests = ranges.map(({ clause, from, to }) =>
    JSON.stringify([expressionOf(clause, mediaType), from, to])
  );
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

/** The same lists for a few items only, from the tokens that are stored with them. */
async function checkItems(db, seqs, clauses) {
  const rows = seqs.length ? await db.all(TOKENS, [JSON.stringify(seqs)]) : [];
  return clauses.map((clause) => {
    const needles = clause.tokens.map((token) => (clause.isPrefix ? ` ${token}` : ` ${token} `));
    const matching = rows.filter((row) => needles.every((needle) => row.tokens.includes(needle)));
    return { clause, seqs: matching.map((row) => row.seq) };
  });
}

/** Removes from `clauses`, which are sorted by count, the first few that fit the budget. */
function takeWithin(clauses, budget) {
  const over = clauses.findIndex((clause) => (budget -= clause.count) < 0);
  return clauses.splice(0, over < 0 ? clauses.length : over);
}

function withMatches(seqs, lists, size) {
  const places = new Int32Array(size + 1);
  const items = seqs.map((seq, at) => {
    places[seq] = at + 1;
    return { seq, matched: [] };
  });
  for (const list of lists) {
    for (let at = 0; at < list.seqs.length; at++) {
      const place = places[list.seqs[at]];
      if (place) items[place - 1].matched.push(list.clause);
    }
  }
  return items;
}

/**
 * The `count` best items as `{ seq, matched }`, exactly as if every item had been scored.
 *
 * Each round reads the shortest lists whole, and the newest part of the others, so that every item
 * from `horizon` on has its full score. Once no older item outside the lists can reach the top, the
 * few older ones that still can are checked one by one, and the rest is never read.
 */
export async function topItems(db, { clauses, size }, options, costs = COSTS) {
  if (!clauses.some((clause) => clause.admits)) return [];
  const { mediaType, collectionId, count } = options;
  const members = collectionId && new Set(JSON.parse((await db.get(MEMBERS, [collectionId])).seqs));
  const unread = [...clauses].sort((a, b) => a.count - b.count);
  const unreadCount = () => unread.reduce((sum, clause) => sum + clause.count, 0);
  const lists = [];
  let horizon = size + 1;

  for (let budget = costs.firstRound; ; budget *= GROWTH) {
    const to = horizon;
    const whole = takeWithin(unread, (2 * budget * size) / horizon);
    horizon = Math.max(0, horizon - Math.ceil((budget * size) / (unreadCount() || 1)));
    const ranges = [
      ...whole.map((clause) => ({ clause, from: 0, to })),
      ...unread.map((clause) => ({ clause, from: horizon, to }))
    ];
    lists.push(...(await readLists(db, ranges, { mediaType, members })));
    const tallied = tally(lists, unread, size);
    const best = leaders(tallied, count);
    if (!unread.length || !horizon) return withMatches(best, lists, size);

    const { seen, leads, isAdmitted, mostUnread } = tallied;
    const last = best[count - 1] ?? 0;
    const couldAdmit = unread.some((clause) => clause.admits);
    if (couldAdmit && reaches(mostUnread, horizon - 1, last, tallied)) continue;
    const contenders = seen.filter(
      (seq) =>
        seq < horizon &&
        (couldAdmit || isAdmitted[seq]) &&
        reaches(mostUnread + leads[seq], seq, last, tallied)
    );
    const readingOn = Math.min((unreadCount() * horizon) / size, 2 * GROWTH * budget);
    if (contenders.length * costs.checkingAnItem > readingOn) continue;
    lists.push(...(await checkItems(db, contenders, unread)));
    return withMatches(leaders(tally(lists, [], size), count), lists, size);
  }
}
