import { openLists } from "./indexLists.js";
import { clausesCovering, keepOnly, leaders, reaches, tally } from "./tally.js";

// Costs are in entries read from the index.
const COSTS = { firstRound: 1200, checkingAnItem: 40, seekingAnItem: 1, openingAList: 100 };
const GROWTH = 2;

const countOf = (clauses) => clauses.reduce((sum, clause) => sum + clause.count, 0);

/** Removes from `clauses`, which are sorted by count, the first few that fit the budget. */
function takeWithin(clauses, budget) {
  const over = clauses.findIndex((clause) => (budget -= clause.count) < 0);
  return clauses.splice(0, over < 0 ? clauses.length : over);
}

function withMatches(best, lists, size) {
  const items = new Map(best.map((seq) => [seq, { seq, matched: [] }]));
  for (const { clause, seqs } of keepOnly(best, lists, size)) {
    for (const seq of seqs) items.get(seq).matched.push(clause);
  }
  return [...items.values()];
}

/** The items older than `horizon` that could still reach the top, or null if any item could. */
function contendersFor(last, tallied, unread, horizon) {
  const { seen, scores, leads, isAdmitted, mostUnread } = tallied;
  const couldAdmit = unread.some((clause) => clause.admits);
  if (couldAdmit && reaches(mostUnread, horizon - 1, last, scores[last])) return null;
  const contenders = [];
  for (let at = 0; at < seen.length; at++) {
    const seq = seen[at];
    if (seq >= horizon || !(couldAdmit || isAdmitted[seq])) continue;
    if (reaches(mostUnread + leads[seq], seq, last, scores[last])) contenders.push(seq);
  }
  return contenders;
}

/** The cheaper way to learn which unread clauses the contenders match, as `{ cost, run }`. */
function wayToSettle(index, { contenders, lists, unread, horizon, size }, costs) {
  const among = clausesCovering(contenders, lists, size);
  const seeking = countOf(among) * costs.seekingAnItem + among.length * costs.openingAList;
  const checking = contenders.length * costs.checkingAnItem;
  if (checking <= seeking * unread.length) {
    return { cost: checking, run: () => index.check(contenders, unread) };
  }
  const ranges = unread.map((clause) => ({ clause, from: 0, to: horizon, among }));
  return { cost: seeking * unread.length, run: () => index.read(ranges) };
}

/**
 * The `count` best items as `{ seq, matched }`, exactly as if every item had been scored.
 *
 * Each round reads the shortest lists whole, and the newest part of the others, so that every item
 * from `horizon` on has its full score. Once no older item outside the lists can reach the top, only
 * the older ones that still can are settled, and the rest is never read.
 */
export async function topItems(db, { clauses, size }, { count, ...filter }, costs = COSTS) {
  if (!clauses.some((clause) => clause.admits)) return [];
  const index = await openLists(db, filter);
  const unread = [...clauses].sort((a, b) => a.count - b.count);
  const lists = [];
  let horizon = size + 1;

  for (let budget = costs.firstRound; ; budget *= GROWTH) {
    const to = horizon;
    const whole = takeWithin(unread, (3 * budget * size) / horizon);
    horizon = Math.max(0, horizon - Math.ceil((budget * size) / (countOf(unread) || 1)));
    const ranges = [
      ...whole.map((clause) => ({ clause, from: 0, to })),
      ...unread.map((clause) => ({ clause, from: horizon, to }))
    ];
    lists.push(...(await index.read(ranges)));
    const tallied = tally(lists, unread, size);
    const best = leaders(tallied, count);
    if (!unread.length || !horizon) return withMatches(best, lists, size);

    const contenders = contendersFor(best[count - 1] ?? 0, tallied, unread, horizon);
    if (!contenders) continue;
    const settle = wayToSettle(index, { contenders, lists, unread, horizon, size }, costs);
    const readingOn = Math.min((countOf(unread) * horizon) / size, 4 * GROWTH * budget);
    if (settle.cost > readingOn) continue;
    const complete = keepOnly([...best, ...contenders], [...lists, ...(await settle.run())], size);
    return withMatches(leaders(tally(complete, [], size), count), complete, size);
  }
}
