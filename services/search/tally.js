let scratch = new Int32Array(0);

/** Zeroed arrays indexed by seq, valid until the next call. Fresh ones cost more than the sums. */
function blankColumns(count, size) {
  const length = size + 1;
  if (scratch.length < count * length) scratch = new Int32Array(count * length);
  else scratch.fill(0, 0, count * length);
  return Array.from({ length: count }, (_, at) => scratch.subarray(at * length, (at + 1) * length));
}

/** The most points that any of these clauses gives in each group. */
function mostByGroup(clauses) {
  const most = new Map();
  for (const clause of clauses) {
    for (const [group, points] of clause.points) {
      most.set(group, Math.max(points, most.get(group) ?? 0));
    }
  }
  return most;
}

/**
 * Adds up `lists` of `{ clause, seqs }`. For each item in `seen` it gives the score so far, and the
 * most that the score could become if the item also matched every `unread` clause: `mostUnread` plus
 * the item's lead. Use the result before the next `await`.
 */
export function tally(lists, unread, size) {
  const [scores, leads, lastGroup, isAdmitted, seen] = blankColumns(5, size);
  let seenCount = 0;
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
      if (!lastGroup[seq]) seen[seenCount++] = seq;
      lastGroup[seq] = group + 1;
      scores[seq] += points;
      leads[seq] += lead;
    }
  }
  for (const { clause, seqs } of lists) {
    if (clause.admits) for (let at = 0; at < seqs.length; at++) isAdmitted[seqs[at]] = 1;
  }
  const mostUnread = [...stillToGain.values()].reduce((sum, points) => sum + points, 0);
  return { seen: seen.subarray(0, seenCount), scores, leads, isAdmitted, mostUnread };
}

/** Whether a score at `seq` ranks at or above the item `rival`. Ties go to the newest. */
export const reaches = (score, seq, rival, rivalScore) =>
  score > rivalScore || (score === rivalScore && seq >= rival);

/** The seqs of the `count` best admitted items, best first. */
export function leaders({ seen, scores, isAdmitted }, count) {
  let best = [];
  let last = 0;
  function trim() {
    best = best.sort((a, b) => scores[b] - scores[a] || b - a).slice(0, count);
    last = best[count - 1] ?? 0;
    return best;
  }
  // Lists run from old to new, so backwards the likely leaders come early and few others pass.
  for (let at = seen.length - 1; at >= 0; at--) {
    const seq = seen[at];
    if (!isAdmitted[seq] || !reaches(scores[seq], seq, last, scores[last])) continue;
    if (best.push(seq) >= 2 * count) trim();
  }
  return trim();
}

function marked(seqs, size) {
  const [isMarked] = blankColumns(1, size);
  for (let at = 0; at < seqs.length; at++) isMarked[seqs[at]] = 1;
  return isMarked;
}

/** The lists with nothing in them but these items. */
export function keepOnly(seqs, lists, size) {
  const isKept = marked(seqs, size);
  return lists.map((list) => {
    const kept = [];
    for (let at = 0; at < list.seqs.length; at++) {
      if (isKept[list.seqs[at]]) kept.push(list.seqs[at]);
    }
    return { clause: list.clause, seqs: kept };
  });
}

/** A few clauses whose lists between them hold all these items. */
export function clausesCovering(seqs, lists, size) {
  const isUncovered = marked(seqs, size);
  const covering = new Set();
  for (const list of [...lists].sort((a, b) => b.clause.quality - a.clause.quality)) {
    for (let at = 0; at < list.seqs.length; at++) {
      if (!isUncovered[list.seqs[at]]) continue;
      isUncovered[list.seqs[at]] = 0;
      covering.add(list.clause);
    }
  }
  return [...covering];
}
