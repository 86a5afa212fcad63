// An item's rank is one number: its score, and below that its place in the library.
const SEQ_RANGE = 2 ** 27;

export const rankOf = (score, seq) => score * SEQ_RANGE + seq;
export const seqOf = (rank) => rank % SEQ_RANGE;

/** `tokens` is an item's tokens with a space before and after each. */
export const matchesClause = (tokens, clause) =>
  clause.tokens.every((token) => tokens.includes(clause.isPrefix ? ` ${token}` : ` ${token} `));

/** The most points that any of these clauses gives in each group. */
export function mostByGroup(clauses) {
  const most = new Map();
  for (const clause of clauses) {
    for (const [group, points] of clause.points) {
      most.set(group, Math.max(points, most.get(group) ?? 0));
    }
  }
  return most;
}

/** The score of an item that matches these clauses. */
export function scoreOf(clauses) {
  let score = 0;
  for (const points of mostByGroup(clauses).values()) score += points;
  return score;
}

/** Keeps the `count` highest of the ranks that it is offered. */
export function createPodium(count) {
  let ranks = [];
  let lowest = -1;
  function trim() {
    ranks = ranks.sort((a, b) => b - a).slice(0, count);
    if (ranks.length === count) lowest = ranks[count - 1];
    return ranks;
  }
  return {
    offer(rank) {
      if (rank > lowest && ranks.push(rank) >= 2 * count) trim();
    },
    ranks: trim
  };
}
