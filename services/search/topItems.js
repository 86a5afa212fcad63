import { createPodium, matchesClause, mostByGroup, rankOf, scoreOf, seqOf } from "./scoring.js";
import { mediaTypeToken } from "./tokens.js";

// Costs are in entries read from the index.
const COSTS = { firstRound: 3000, checkingAnItem: 40 };
const NO_LIMIT = -1;

const LISTS = `
  SELECT (SELECT json_group_array(rowid) FROM (
    SELECT rowid FROM searchIndex WHERE searchIndex MATCH list.value ORDER BY rowid DESC LIMIT ?
  )) AS seqs FROM json_each(?) AS list`;
const MEMBERS = `
  SELECT json_group_array(seq) AS seqs
  FROM collectionItems JOIN items ON items.id = itemId WHERE collectionId = ?`;
const TOKENS = `
  SELECT searchIndex.rowid AS seq, ' ' || tokens || ' ' AS tokens
  FROM json_each(?) AS wanted CROSS JOIN searchIndex ON searchIndex.rowid = wanted.value`;

const costOf = (clauses) => clauses.reduce((cost, clause) => cost + clause.count, 0);

// Tokens hold no ASCII punctuation, so within quotes nothing that was typed is syntax.
function expressionOf({ tokens, isPrefix }, mediaType) {
  const quoted = tokens.map((token) => `"${token}"${isPrefix ? "*" : ""}`);
  if (mediaType) quoted.push(`"${mediaTypeToken(mediaType)}"`);
  return quoted.join(" AND ");
}

/** Each clause with `seqs`: the items that match it, newest first. */
async function readLists(db, clauses, { mediaType, members, limit }) {
  const expressions = clauses.map((clause) => expressionOf(clause, mediaType));
  const distinct = [...new Set(expressions)];
  const rows = await db.all(LISTS, [limit, JSON.stringify(distinct)]);
  const lists = new Map(
    rows.map((row, at) => {
      const seqs = JSON.parse(row.seqs);
      return [distinct[at], members ? seqs.filter((seq) => members.has(seq)) : seqs];
    })
  );
  return clauses.map((clause, at) => ({ clause, seqs: lists.get(expressions[at]) }));
}

/** For each item in the lists: its score so far, and how far it could exceed an item in none. */
function tally(lists, unread) {
  const size = lists.reduce((most, { seqs }) => Math.max(most, seqs[0] ?? 0), 0) + 1;
  const [scores, leads, lastGroup] = [0, 1, 2].map(() => new Int32Array(size));
  const isAdmitted = new Uint8Array(size);
  const seen = [];
  const stillToGain = mostByGroup(unread);
  const entries = lists
    .flatMap(({ clause, seqs }) =>
      clause.points.map(([group, points]) => ({ group, points, seqs }))
    )
    .sort((a, b) => a.group - b.group || b.points - a.points);
  for (const { group, points, seqs } of entries) {
    const lead = Math.max(0, points - (stillToGain.get(group) ?? 0));
    for (let at = 0; at < seqs.length; at++) {
      const seq = seqs[at];
      if (lastGroup[seq] > group) continue;
      if (!lastGroup[seq]) seen.push(seq);
      lastGroup[seq] = group + 1;
      scores[seq] += points;
      leads[seq] += lead;
    }
  }
  for (const { clause, seqs } of lists) {
    if (clause.admits) for (let at = 0; at < seqs.length; at++) isAdmitted[seqs[at]] = 1;
  }
  return { seen, scores, leads, isAdmitted };
}

/** Scores a few items in full from their stored tokens. */
async function checkItems(db, seqs, clauses, count) {
  const podium = createPodium(count);
  for (const { seq, tokens } of await db.all(TOKENS, [JSON.stringify(seqs)])) {
    const matched = clauses.filter((clause) => matchesClause(tokens, clause));
    if (matched.some((clause) => clause.admits)) podium.offer(rankOf(scoreOf(matched), seq));
  }
  return podium.ranks().map(seqOf);
}

function takeWithin(clauses, budget) {
  let taken = 1;
  for (let cost = clauses[0].count; taken < clauses.length; taken++) {
    cost += clauses[taken].count;
    if (cost > budget) break;
  }
  return clauses.splice(0, taken);
}

/**
 * The `count` best items' seqs, exactly as if every item had been scored. Short lists are read first.
 * Once no item outside them can reach the top, the few that still can are checked one by one, and the
 * long lists are never read.
 */
export async function topItems(db, planned, { mediaType, collectionId, count }, costs = COSTS) {
  if (!planned.some((clause) => clause.admits)) return [];
  const members = collectionId && new Set(JSON.parse((await db.get(MEMBERS, [collectionId])).seqs));
  // With one word an item's score is that of its best clause, so each list's newest are enough.
  const isOneWord = mostByGroup(planned).size === 1;
  const clauses = isOneWord ? planned.filter((clause) => clause.admits) : planned;
  const limit = isOneWord && !members ? count : NO_LIMIT;
  const unread = [...clauses].sort((a, b) => a.count - b.count);
  const lists = [];
  for (let budget = limit === NO_LIMIT ? costs.firstRound : Infinity; ; budget *= 3) {
    lists.push(...(await readLists(db, takeWithin(unread, budget), { mediaType, members, limit })));
    const { seen, scores, leads, isAdmitted } = tally(lists, unread);
    const podium = createPodium(count);
    for (const seq of seen) if (isAdmitted[seq]) podium.offer(rankOf(scores[seq], seq));
    const ranks = podium.ranks();
    if (!unread.length) return ranks.map(seqOf);

    const toBeat = ranks[count - 1] ?? 0;
    const mostUnread = scoreOf(unread);
    const couldAdmit = unread.some((clause) => clause.admits);
    if (couldAdmit && rankOf(mostUnread + 1, 0) > toBeat) continue;
    const contenders = seen.filter(
      (seq) => (couldAdmit || isAdmitted[seq]) && rankOf(mostUnread + leads[seq], seq) >= toBeat
    );
    if (contenders.length * costs.checkingAnItem <= costOf(unread)) {
      return checkItems(db, contenders, clauses, count);
    }
  }
}
